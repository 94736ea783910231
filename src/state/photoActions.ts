import type { RecordDraft } from '../api/types'
import { MAX_PHOTOS_PER_TOPIC } from '../notes/photo'
import type { PhotoPickResult, PhotoSource } from '../services/photoPicker'
import { deletePhotoData, findPhoto, insertPhoto, listTopicPhotos } from '../storage/photoStore'
import type { StoredPhoto } from '../storage/photoStore'
import type { Account } from './account'
import { runAction } from './runAction'

export async function addPhoto(
  account: Account,
  topicId: string,
  source: PhotoSource,
): Promise<void> {
  await runAction(account, () => ({ localState: { photoTopicId: topicId } }))
  await handlePickResult(account, topicId, account.services.photoPicker.pickPhoto(source))
}

/** Android can terminate the app while the camera is open, and keeps the photo for the next start. */
export async function recoverInterruptedPhoto(account: Account): Promise<void> {
  const topicId = account.store.getState().localState.photoTopicId
  if (topicId) await handlePickResult(account, topicId, account.services.photoPicker.recoverPhoto())
}

async function handlePickResult(
  account: Account,
  topicId: string,
  pendingResult: Promise<PhotoPickResult>,
): Promise<void> {
  const { services, store } = account
  try {
    const result = await pendingResult
    if (result.status === 'picked') await storePhoto(account, topicId, result.jpegBase64)
    if (result.status === 'permission_denied') {
      store.setState({
        snackbar: {
          title: 'Smaran cannot use the camera',
          detail: 'Allow it in your phone’s settings.',
          openSystemSettings: () => services.openSystemSettings(),
        },
      })
    }
  } catch (error) {
    console.warn(error)
    store.setState({
      snackbar: { title: 'That photo could not be read', detail: 'Try another one.' },
    })
  }
  await runAction(account, () => ({ localState: { photoTopicId: null } }))
}

export async function deletePhoto(account: Account, id: string): Promise<void> {
  await runAction(account, async ({ queries }) => {
    const photo = await findPhoto(queries, id)
    await deletePhotoData(queries, id)
    // A pending photo also gets a tombstone, because its upload may have reached the server.
    return { deletions: [photo ? createPhotoRecord(photo) : { type: 'topic_photo', id }] }
  })
  notifyPhotosChanged(account)
}

export function createPhotoRecord({ id, topicId, createdAt }: StoredPhoto): RecordDraft {
  return { type: 'topic_photo', id, data: { topicId, createdAt } }
}

/** Photo data is not a record, so its changes have to be announced to the screens. */
export function notifyPhotosChanged({ store }: Account): void {
  store.setState(({ changeCountByType }) => ({
    changeCountByType: {
      ...changeCountByType,
      topic_photo: (changeCountByType.topic_photo ?? 0) + 1,
    },
  }))
}

async function storePhoto(account: Account, topicId: string, jpegBase64: string): Promise<void> {
  await runAction(account, async ({ queries, now, createId }) => {
    const photos = await listTopicPhotos(queries, topicId)
    if (photos.length >= MAX_PHOTOS_PER_TOPIC) {
      return {
        message: {
          title: `A topic holds ${MAX_PHOTOS_PER_TOPIC} photos`,
          detail: 'Delete one to add another.',
        },
      }
    }
    await insertPhoto(queries, {
      id: createId(),
      topicId,
      createdAt: now,
      uploadStatus: 'pending',
      jpegBase64,
    })
    return {}
  })
  notifyPhotosChanged(account)
  if (account.store.getState().isOnline) account.jobs.photos.requestRun()
}
