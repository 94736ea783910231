/** The largest JPEG that the server accepts. */
export const MAX_PHOTO_BYTES = 1024 * 1024

export type PhotoSource = 'camera' | 'gallery'

export type PhotoPickResult =
  | { status: 'picked'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'permission_denied' }

export interface PhotoPicker {
  /** The JPEG is downscaled and has no metadata. No copy stays outside the app's database. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>
  /** The result of a `pickPhoto` call during which Android terminated the app. */
  recoverPhoto(): Promise<PhotoPickResult>
}
