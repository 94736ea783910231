import { range } from 'es-toolkit'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { addPhotoFromGallery } from '../../tests/support/arrangeAccount'
import { readPhotos } from '../../tests/support/deviceState'
import { SAMPLE_JPEG_BASE64 } from '../../tests/support/studyBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { muteConsole, restartDevice, startDevice } from '../../tests/support/vitestDevice'
import { addPhoto, deletePhoto } from './photoActions'

let device

beforeEach(async () => {
  device = await startDevice()
  device.services.network.setOnline(false)
})

it('keeps a photo that is added offline across a restart', async () => {
  await addPhotoFromGallery(device)

  expect(await readPhotos(await restartDevice(device))).toMatchObject([
    { uploadStatus: 'pending', jpegBase64: SAMPLE_JPEG_BASE64 },
  ])
})

it('refuses a seventh photo on a topic', async () => {
  await Promise.all(range(7).map(() => addPhotoFromGallery(device)))

  expect(await readPhotos(device)).toHaveLength(6)
  expect(device.getState().snackbar.title).toBe('A topic holds 6 photos')
})

it('deletes a photo offline', async () => {
  await addPhotoFromGallery(device)
  const [photo] = await readPhotos(device)

  await deletePhoto(device.account, photo.id)

  expect(await readPhotos(device)).toEqual([])
})

describe('a denied camera permission', () => {
  beforeEach(async () => {
    vi.spyOn(device.services.photoPicker, 'pickPhoto').mockResolvedValue({
      status: 'permission_denied',
    })
    await addPhoto(device.account, IMPULSE.id, 'camera')
  })

  it('is explained', () => {
    expect(device.getState().snackbar.title).toBe('Smaran cannot use the camera')
  })

  it('offers the system settings', async () => {
    const openSystemSettings = vi.spyOn(device.services, 'openSystemSettings')

    await device.getState().snackbar.openSystemSettings()

    expect(openSystemSettings).toHaveBeenCalledOnce()
  })
})

it('explains an unreadable image', async () => {
  muteConsole('warn')
  vi.spyOn(device.services.photoPicker, 'pickPhoto').mockRejectedValue(new Error('cannot decode'))

  await addPhoto(device.account, IMPULSE.id, 'gallery')

  expect(device.getState().snackbar.title).toBe('That photo could not be read')
})

it('counts a photo that is waiting to upload as a pending change', async () => {
  await addPhotoFromGallery(device)

  expect(device.getState().pendingActionCount).toBe(1)
})

it('keeps a photo that was taken while the system terminated the app', async () => {
  const { photoPicker } = device.services
  photoPicker.pickPhoto = () => new Promise(() => {})
  photoPicker.recoverPhoto = async () => ({ status: 'picked', jpegBase64: SAMPLE_JPEG_BASE64 })
  void addPhoto(device.account, IMPULSE.id, 'camera')

  const restartedDevice = await restartDevice(device)

  await expect.poll(() => readPhotos(restartedDevice)).toHaveLength(1)
})
