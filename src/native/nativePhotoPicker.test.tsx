import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { nativePhotoPicker } from './nativePhotoPicker'

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

const SMALL_JPEG = Uint8Array.of(0xff, 0xd8, 0xff)
const SMALL_JPEG_RESULT = { status: 'picked', jpegBase64: '/9j/' }
const OVERSIZED_JPEG = new Uint8Array(1024 * 1024 + 1)
const picker = jest.mocked(ImagePicker)
const encodeJpeg = jest.fn()

async function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName)
  await file.write(content)
  return { uri: file.uri }
}

async function pickOriginal() {
  return { canceled: false, assets: [await writeCacheFile('original.heic', 'pixels and EXIF')] }
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete())
  encodeJpeg.mockReset().mockResolvedValue(SMALL_JPEG)
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  picker.launchCameraAsync.mockImplementation(pickOriginal)
  picker.launchImageLibraryAsync.mockReset()
  const image = {
    saveAsync: async () => writeCacheFile('encoded.jpg', await encodeJpeg()),
    release: jest.fn(),
  }
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => image, release: jest.fn() })
})

it('returns the re-encoded JPEG, not the original', async () => {
  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual(SMALL_JPEG_RESULT)
})

it('limits the longer edge to 2048 pixels', async () => {
  await nativePhotoPicker.pickPhoto('camera')

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String), {
    maxWidth: 2048,
    maxHeight: 2048,
  })
})

it('encodes again when the JPEG exceeds 1 MiB', async () => {
  encodeJpeg.mockResolvedValueOnce(OVERSIZED_JPEG)

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual(SMALL_JPEG_RESULT)
})

it('rejects when no encoding fits in 1 MiB', async () => {
  encodeJpeg.mockResolvedValue(OVERSIZED_JPEG)

  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toThrow('exceeds 1048576 bytes')
})

it('leaves no file in the cache', async () => {
  encodeJpeg.mockResolvedValueOnce(OVERSIZED_JPEG)

  await nativePhotoPicker.pickPhoto('camera')

  expect(Paths.cache.list()).toEqual([])
})

it('leaves no file in the cache when encoding fails', async () => {
  encodeJpeg.mockRejectedValue(new Error('image is corrupt'))

  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toThrow('image is corrupt')

  expect(Paths.cache.list()).toEqual([])
})

it('reports a cancelled picker', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: 'cancelled' })
})

it('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: 'permission_denied' })
})

it('picks from the gallery without the camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  picker.launchImageLibraryAsync.mockImplementation(pickOriginal)

  expect(await nativePhotoPicker.pickPhoto('gallery')).toEqual(SMALL_JPEG_RESULT)
})

it('recovers the photo that Android kept', async () => {
  picker.getPendingResultAsync.mockImplementation(pickOriginal)

  expect(await nativePhotoPicker.recoverPhoto()).toEqual(SMALL_JPEG_RESULT)
})

it('recovers nothing without a pending result', async () => {
  picker.getPendingResultAsync.mockResolvedValue(null)

  expect(await nativePhotoPicker.recoverPhoto()).toEqual({ status: 'cancelled' })
})
