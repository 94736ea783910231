import { hasStatus } from '../api/apiError'
import type { UploadStatus } from '../notes/photo'
import {
  deleteTombstonedPhotoData,
  findPhoto,
  insertPhoto,
  listPhotoStatuses,
  setUploadStatus,
} from '../storage/photoStore'
import type { StoredPhoto } from '../storage/photoStore'
import { FREE_PHOTO_QUOTA } from '../notes/photo'
import { listRecords } from '../storage/recordQueries'
import type { Account } from './account'
import { notifyPhotosChanged } from './photoActions'
import { runAction } from './runAction'
import { selectIsPremium } from './selectors'

/** Runs as its own job, so a slow or failed transfer never delays record sync. */
export async function transferPhotos(account: Account): Promise<void> {
  await account.database.write(deleteTombstonedPhotoData)
  await uploadPhotos(account)
  await downloadPhotos(account)
}

async function uploadPhotos(account: Account): Promise<void> {
  for (const { id, uploadStatus } of await account.database.read(listPhotoStatuses)) {
    const canRetry = uploadStatus === 'over_quota' && (await hasFreeQuota(account))
    if (uploadStatus === 'pending' || canRetry) await uploadPhoto(account, id)
  }
}

async function hasFreeQuota({ database, store }: Account): Promise<boolean> {
  const records = await database.read((queries) => listRecords(queries, 'topic_photo'))
  return selectIsPremium(store.getState()) || records.length < FREE_PHOTO_QUOTA
}

async function uploadPhoto(account: Account, id: string): Promise<void> {
  const photo = await account.database.read((queries) => findPhoto(queries, id))
  if (!photo) return
  const uploadStatus = await sendPhoto(account, photo)

  await runAction(account, async ({ queries }) => {
    const wasDeleted = !(await findPhoto(queries, id))
    if (wasDeleted) return null
    await setUploadStatus(queries, id, uploadStatus)
    const data = { topicId: photo.topicId, createdAt: photo.createdAt }
    return { upserts: uploadStatus === 'uploaded' ? [{ type: 'topic_photo', id, data }] : [] }
  })
  notifyPhotosChanged(account)
}

async function sendPhoto({ photoApi }: Account, photo: StoredPhoto): Promise<UploadStatus> {
  try {
    await photoApi.uploadPhoto(photo.id, photo.jpegBase64)
    return 'uploaded'
  } catch (error) {
    if (hasStatus(error, 409)) return 'over_quota'
    if (hasStatus(error, 413, 415)) return 'rejected'
    throw error
  }
}

async function downloadPhotos(account: Account): Promise<void> {
  const { database, photoApi } = account
  const storedIds = new Set((await database.read(listPhotoStatuses)).map((photo) => photo.id))
  const records = await database.read((queries) => listRecords(queries, 'topic_photo'))

  for (const { id, data } of records.filter((record) => !storedIds.has(record.id))) {
    try {
      const jpegBase64 = await photoApi.downloadPhoto(id)
      await database.write((queries) =>
        insertPhoto(queries, { id, ...data, uploadStatus: 'uploaded', jpegBase64 }),
      )
      notifyPhotosChanged(account)
    } catch (error) {
      // Another device has deleted this photo, and its tombstone has not arrived yet.
      if (!hasStatus(error, 404)) throw error
    }
  }
}
