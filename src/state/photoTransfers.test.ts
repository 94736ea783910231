import { beforeEach, describe, expect, it, vi } from 'vitest'

import { addPhotoFromGallery } from '../../tests/support/arrangeAccount'
import { getXp, readPhotos } from '../../tests/support/deviceState'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import {
  delayNextRequest,
  delayNextResponse,
  dropNextResponse,
  failNextRequest,
  recordRequests,
} from '../../tests/support/networkFaults'
import { createJpegBase64, SAMPLE_JPEG_BASE64 } from '../../tests/support/studyBuilders'
import { createServer } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import { flushPromises, startDevice } from '../../tests/support/vitestDevice'
import { TOPICS } from '../syllabus/syllabus'
import { deletePhoto } from './photoActions'
import { buyPremium } from './premiumActions'
import { completeTopics } from './topicActions'

const UPLOAD = 'PUT /photos'

let server, first, second

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  first = await startDevice({ server })
  second = await startDevice({ server })
})

async function addPhotoAndSync(jpegBase64?: string) {
  await addPhotoFromGallery(first, jpegBase64)
  await flushPromises()
  return (await readPhotos(first))[0]
}

it('shows a photo on a second phone only after its upload', async () => {
  delayNextRequest(first.services, UPLOAD)

  await addPhotoAndSync()

  expect(await readPhotos(second)).toEqual([])
})

it('retries a failed upload', async () => {
  failNextRequest(first.services, UPLOAD, 503)
  await addPhotoAndSync()

  await vi.advanceTimersByTimeAsync(2000)

  expect(await readPhotos(second)).toMatchObject([{ jpegBase64: SAMPLE_JPEG_BASE64 }])
})

it.each([
  ['stalled', delayNextRequest],
  ['failed', dropNextResponse],
])('syncs records at once despite a %s upload', async (_name, injectFault) => {
  injectFault(first.services, UPLOAD)
  await addPhotoAndSync()

  await completeTopics(first.account, [IMPULSE])
  await flushPromises()

  expect(getXp(second)).toBe(10)
})

it('keeps a photo over 1 MiB on the phone without sending it', async () => {
  const uploads = recordRequests(first.services, UPLOAD)

  const photo = await addPhotoAndSync(createJpegBase64(1_048_577))

  expect(photo.uploadStatus).toBe('rejected')
  expect(uploads).toHaveLength(0)
})

it('uploads a photo again that the server has lost', async () => {
  await addPhotoAndSync()

  server.restoreEmptyBackup()
  await first.syncNow()
  const newDevice = await startDevice({ server })
  await flushPromises()

  expect(await readPhotos(newDevice)).toMatchObject([{ jpegBase64: SAMPLE_JPEG_BASE64 }])
})

it('does not upload a stored photo again after an upgrade', async () => {
  await addPhotoAndSync()
  const uploads = recordRequests(first.services, UPLOAD)

  await buyPremium(first.account)
  await flushPromises()

  expect(uploads).toEqual([])
  expect(await readPhotos(first)).toMatchObject([{ uploadStatus: 'uploaded' }])
})

describe('a deleted photo', () => {
  it('leaves the server when it is deleted during its upload', async () => {
    const barrier = delayNextRequest(first.services, UPLOAD)
    const { id } = await addPhotoAndSync()

    await deletePhoto(first.account, id)
    await first.syncNow()
    barrier.release()
    await flushPromises()

    expect(await first.account.photoApi.hasPhoto(id)).toBe(false)
    expect(await readPhotos(second)).toEqual([])
  })

  it('leaves the server when the response to its upload was lost', async () => {
    dropNextResponse(first.services, UPLOAD)
    const { id } = await addPhotoAndSync()

    await deletePhoto(first.account, id)
    await first.syncNow()

    expect(await first.account.photoApi.hasPhoto(id)).toBe(false)
  })

  it('does not return when it is deleted during its download', async () => {
    const barrier = delayNextResponse(second.services, 'GET /photos')
    const { id } = await addPhotoAndSync()
    second.services.network.setOnline(false)

    await deletePhoto(second.account, id)
    barrier.release()
    await flushPromises()

    expect(await readPhotos(second)).toEqual([])
  })

  it('disappears from a second phone whose own upload is stalled', async () => {
    const { id } = await addPhotoAndSync()
    delayNextRequest(second.services, UPLOAD)
    await addPhotoFromGallery(second)

    await deletePhoto(first.account, id)
    await flushPromises()

    expect(await readPhotos(second)).toMatchObject([{ uploadStatus: 'pending' }])
  })
})

describe('the 51st photo of a free account', () => {
  const topics = TOPICS.slice(-50)

  beforeEach(async () => {
    await second.close()
    for (const topic of topics) await addPhotoFromGallery(first, SAMPLE_JPEG_BASE64, topic)
    await flushPromises()
    await addPhotoAndSync()
  })

  it('stays on the phone, marked as over the quota', async () => {
    expect(await readPhotos(first)).toMatchObject([
      { uploadStatus: 'over_quota', jpegBase64: SAMPLE_JPEG_BASE64 },
    ])
  })

  it('is not sent again by the next sync', async () => {
    const uploads = recordRequests(first.services, UPLOAD)

    await first.syncNow()
    await flushPromises()

    expect(uploads).toEqual([])
  })

  it('is uploaded after another photo is deleted', async () => {
    const [photo] = await readPhotos(first, topics[0])

    await deletePhoto(first.account, photo.id)
    await flushPromises()

    expect(await readPhotos(first)).toMatchObject([{ uploadStatus: 'uploaded' }])
  })

  it('is uploaded after an upgrade', async () => {
    await buyPremium(first.account)
    await flushPromises()

    expect(await readPhotos(first)).toMatchObject([{ uploadStatus: 'uploaded' }])
  })
})
