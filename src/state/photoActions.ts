import { MAX_PHOTOS_PER_TOPIC } from '../notes/photo'
import type { PhotoSource } from '../services/photoPicker'
import { deletePhotoData, insertPhoto, listTopicPhotos } from '../storage/photoStore'
import type { Account } from './account'
import { runAction } from './runAction'

export async function addPhoto(
  account: Account,
  topicId: string,
  source: PhotoSource,
): Promise<void> {
  const { services, store } = account
  try {
    const result = await services.photoPicker.pickPhoto(source)
    if (result.status === 'picked') await storePhoto(account, topicId, result.jpegBase64)
    if (result.status === 'permission_denied') {
      const detail = 'Allow it for Smaran in your phone’s settings, or choose from your gallery.'
      store.setState({ snackbar: { title: 'The camera is turned off', detail } })
    }
  } catch (error) {
    console.warn(error)
    store.setState({
      snackbar: { title: 'That photo could not be read', detail: 'Try another one.' },
    })
  }
}

export async function deletePhoto(account: Account, id: string): Promise<void> {
  await runAction(account, async ({ queries }) => {
    await deletePhotoData(queries, id)
    return { deletions: [{ type: 'topic_photo', id }] }
  })
  notifyPhotosChanged(account)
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
  if (account.store.getState().isOnline) account.jobs.photos.request()
}
