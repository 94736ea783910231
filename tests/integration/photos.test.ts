import { beforeEach, expect, it } from 'vitest'

import { deletePhoto } from '../../src/state/photoActions'
import { addPhotoFromGallery } from '../support/arrangeAccount'
import { readPhotos } from '../support/deviceState'
import { createJpegBase64, SAMPLE_JPEG_BASE64 } from '../support/studyBuilders'
import { createDeviceFactory, startSharedServer, waitUntil } from './sharedServer'

const server = await startSharedServer()

let first, second

beforeEach(async () => {
  const addDevice = createDeviceFactory({ server })
  first = await addDevice()
  second = await addDevice()
})

function waitForPhotos(device, expectedPhotos) {
  return waitUntil(async () => expect(await readPhotos(device)).toMatchObject(expectedPhotos))
}

it('delivers a 1 MiB photo, added offline, to a second device unchanged', async () => {
  const jpegBase64 = createJpegBase64(1_048_576)
  first.services.network.setOnline(false)
  await addPhotoFromGallery(first, jpegBase64)

  first.services.network.setOnline(true)

  await waitForPhotos(second, [{ jpegBase64 }])
})

it('deletes a photo from the server and from the device that added it', async () => {
  await addPhotoFromGallery(first)
  await waitForPhotos(second, [{ jpegBase64: SAMPLE_JPEG_BASE64 }])
  const [{ id }] = await readPhotos(second)

  await deletePhoto(second.account, id)

  await waitForPhotos(first, [])
  expect(await first.account.photoApi.hasPhoto(id)).toBe(false)
})

it.each([
  ['an oversized photo', createJpegBase64(3_000_000)],
  ['a file that is not an image', btoa('%PDF-1.7')],
])('marks %s as not backed up, and uploads the next photo', async (_name, content) => {
  await addPhotoFromGallery(first, content)
  first.services.clock.advanceMinutes(1)

  await addPhotoFromGallery(first)

  await waitForPhotos(first, [{ uploadStatus: 'rejected' }, { uploadStatus: 'uploaded' }])
  await waitForPhotos(second, [{ jpegBase64: SAMPLE_JPEG_BASE64 }])
})
