import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import type { ImagePickerResult } from 'expo-image-picker'

import { MAX_PHOTO_BYTES } from '../services/photoPicker'
import type { PhotoPicker, PhotoPickResult } from '../services/photoPicker'

interface JpegOptions {
  maxEdgePixels: number
  quality: number
}

// Tried in order. Quality drops before resolution, which matters more for small handwriting.
const JPEG_ATTEMPTS: JpegOptions[] = [
  { maxEdgePixels: 2048, quality: 0.7 },
  { maxEdgePixels: 2048, quality: 0.5 },
  { maxEdgePixels: 1600, quality: 0.5 },
  { maxEdgePixels: 1024, quality: 0.5 },
]

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The gallery is the system's photo picker, which needs no permission.
    if (source === 'camera') {
      const { granted } = await requestCameraPermissionsAsync()
      if (!granted) return { status: 'permission_denied' }
    }

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
    return readPickerResult(await launchPicker({ mediaTypes: 'images' }))
  },

  async recoverPhoto() {
    const result = await getPendingResultAsync()
    return result && 'assets' in result ? readPickerResult(result) : { status: 'cancelled' }
  },
}

async function readPickerResult({ assets }: ImagePickerResult): Promise<PhotoPickResult> {
  const asset = assets?.[0]
  if (!asset) return { status: 'cancelled' }

  try {
    return { status: 'picked', jpegBase64: await encodeJpegBase64(asset.uri) }
  } finally {
    // `asset.uri` is the picker's copy in the cache, never the gallery's original.
    new File(asset.uri).delete()
  }
}

async function encodeJpegBase64(sourceUri: string): Promise<string> {
  for (const options of JPEG_ATTEMPTS) {
    const file = await saveJpeg(sourceUri, options)
    try {
      if (file.size <= MAX_PHOTO_BYTES) return await file.base64()
    } finally {
      file.delete()
    }
  }
  throw new Error(`JPEG exceeds ${MAX_PHOTO_BYTES} bytes at the lowest resolution`)
}

/** Encodes the decoded pixels, which applies the EXIF orientation and drops all metadata. */
async function saveJpeg(sourceUri: string, { maxEdgePixels, quality }: JpegOptions): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  })
  const image = await context.renderAsync().finally(() => context.release())
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release())
  return new File(uri)
}
