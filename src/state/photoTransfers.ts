import { hasStatus } from '../api/apiError'
import { FREE_PHOTO_QUOTA } from '../notes/photo'
import type { UploadStatus } from '../notes/photo'
import { MAX_PHOTO_BYTES } from '../services/photoPicker'
import {
  deleteTombstonedPhotoData,
  findPhoto,
  insertPhoto,
  listPhotoStatuses,
  setUploadStatus,
} from '../storage/photoStore'
import type { StoredPhoto } from '../storage/photoStore'
import { findRecordsByKey, listRecords } from '../storage/recordQueries'
import type { Account } from './account'
import { createPhotoRecord, notifyPhotosChanged } from './photoActions'
import { runAction } from './runAction'
import { selectIsPremium } from './selectors'

/** Runs as its own job, so a slow or failed transfer never delays record sync. */
export async function transferPhotos(account: Account): Promise<void> {
  await account.database.write(deleteTombstonedPhotoData)
  try {
    await uploadPhotos(account)
  } finally {
    await downloadPhotos(account)
  }
}

async function uploadPhotos(account: Account): Promise<void> {
  for (const { id, uploadStatus } of await account.database.read(listPhotoStatuses)) {
    const canRetry = uploadStatus === 'over_quota' && (await hasRemainingQuota(account))
    if (uploadStatus === 'pending' || canRetry) await uploadPhoto(account, id)
  }
}

async function hasRemainingQuota({ database, store }: Account): Promise<boolean> {
  const records = await database.read((queries) => listRecords(queries, 'topic_photo'))
  return selectIsPremium(store.getState()) || records.length < FREE_PHOTO_QUOTA
}

async function uploadPhoto(account: Account, id: string): Promise<void> {
  const photo = await account.database.read((queries) => findPhoto(queries, id))
  if (!photo) return
  const uploadStatus = await sendPhoto(account, photo)

  await runAction(account, async ({ queries }) => {
    const draft = createPhotoRecord(photo)
    // A tombstone, written during the upload, must not be replaced.
    const [record] = await findRecordsByKey(queries, [draft])
    await setUploadStatus(queries, id, uploadStatus)
    return { upserts: uploadStatus === 'uploaded' && !record ? [draft] : [] }
  })
  notifyPhotosChanged(account)
}

async function sendPhoto({ photoApi }: Account, photo: StoredPhoto): Promise<UploadStatus> {
  // The server can close the connection on a large body, which would hide its 413 from the phone.
  if (atob(photo.jpegBase64).length > MAX_PHOTO_BYTES) return 'rejected'
  // Usually true after an epoch change or a lost response.
  if (await photoApi.hasPhoto(photo.id)) return 'uploaded'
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
