import type { Timestamp } from '../time/localDate'

export const MAX_PHOTOS_PER_TOPIC = 6
export const FREE_PHOTO_QUOTA = 50

/** `over_quota` and `rejected` photos exist only on this phone. */
export type UploadStatus = 'pending' | 'uploaded' | 'over_quota' | 'rejected'

export interface Photo {
  id: string
  topicId: string
  createdAt: Timestamp
  uploadStatus: UploadStatus
  /** `null` until a photo from another device has been downloaded. */
  jpegBase64: string | null
}

export function toDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`
}

/** `null` when the photo is both on this phone and backed up. */
export function describeBackup({
  uploadStatus,
  jpegBase64,
}: Photo): { label: string; explanation: string } | null {
  if (jpegBase64 === null) {
    return { label: 'Not downloaded', explanation: 'This photo downloads when you are online.' }
  }
  switch (uploadStatus) {
    case 'uploaded':
      return null
    case 'pending':
      return {
        label: 'Backup pending',
        explanation: 'This photo will be backed up once you are online.',
      }
    case 'over_quota':
      return {
        label: 'On this phone only',
        explanation: `The free plan backs up ${FREE_PHOTO_QUOTA} photos. This one stays on this phone.`,
      }
    case 'rejected':
      return {
        label: 'On this phone only',
        explanation: 'This photo could not be backed up. Try adding it again.',
      }
  }
}
