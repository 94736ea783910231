import { range } from 'es-toolkit'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { saveRecords, writeNote } from '../../tests/support/arrangeAccount'
import { readNote, readRecords } from '../../tests/support/deviceState'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import {
  delayNextResponse,
  dropNextResponse,
  failNextRequest,
  interceptNextRequest,
  recordRequests,
  waitForAbort,
} from '../../tests/support/networkFaults'
import { createMinuteDrafts } from '../../tests/support/studyBuilders'
import { createNoteDraft } from '../../tests/support/testDatabase'
import { createServer } from '../../tests/support/testServices'
import { flushPromises, restartDevice, startDevice } from '../../tests/support/vitestDevice'

const PUSH = 'POST /sync/push'
const INVALID_DRAFT = { type: 'flashcard', id: 'invalid', data: {} }
// 2,000 characters and 6,000 bytes each.
const LONG_NOTES = range(100).map((index) => createNoteDraft(`note-${index}`, 'क'.repeat(2000)))

let server, device

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  device = await startDevice({ server })
})

function listBatchSizes(pushes) {
  return pushes.map(({ body }) => body.records.length)
}

it('sends at most 2,000 records in a batch', async () => {
  const pushes = recordRequests(device.services, PUSH)

  await saveRecords(device, createMinuteDrafts(4001))
  await device.syncNow()

  expect(listBatchSizes(pushes)).toEqual([2000, 2000, 1])
})

it('sends at most 512 KiB of UTF-8 in a batch', async () => {
  const pushes = recordRequests(device.services, PUSH)

  await saveRecords(device, LONG_NOTES)
  await device.syncNow()

  expect(listBatchSizes(pushes)).toEqual([85, 15])
})

it('sends a record that exceeds the byte limit alone', async () => {
  const pushes = recordRequests(device.services, PUSH)

  await saveRecords(device, [createNoteDraft('a', 'x'.repeat(600_000)), createNoteDraft('b')])
  await device.syncNow()

  expect(listBatchSizes(pushes)).toEqual([1, 1])
})

it('halves the batch after a timeout', async () => {
  interceptNextRequest(device.services, PUSH, (_forward, init) => waitForAbort(init))
  const pushes = recordRequests(device.services, PUSH)

  await saveRecords(device, LONG_NOTES)
  await vi.advanceTimersByTimeAsync(20_000)

  expect(listBatchSizes(pushes)).toEqual([85, 42, 42, 16])
})

it('keeps a change pending after a server error', async () => {
  failNextRequest(device.services, PUSH, 500)

  await writeNote(device, 'first')
  await flushPromises()

  expect(device.getState()).toMatchObject({ pendingActionCount: 1, hasSyncFailed: true })
})

it('stores a record once when a lost response repeats its push', async () => {
  dropNextResponse(device.services, PUSH)

  await saveRecords(device, createMinuteDrafts(1))
  await vi.advanceTimersByTimeAsync(2000)

  expect(device.getState().pendingActionCount).toBe(0)
  expect(await readRecords(await startDevice({ server }), 'study_minutes')).toHaveLength(1)
})

it('backs off although the socket announces the push whose response was lost', async () => {
  dropNextResponse(device.services, PUSH)
  const pushes = recordRequests(device.services, PUSH)

  await writeNote(device, 'first')
  await flushPromises()

  expect(pushes).toHaveLength(1)
})

it('sends an edit that is made during the push of the same record', async () => {
  const barrier = delayNextResponse(device.services, PUSH)
  await writeNote(device, 'first')
  await barrier.reached

  await writeNote(device, 'second')
  barrier.release()
  await flushPromises()

  expect((await readNote(await startDevice({ server }))).text).toBe('second')
})

it('reports the records that a full account refuses, and completes the sync', async () => {
  failNextRequest(device.services, PUSH, 413, { code: 'record_quota_exceeded', message: 'full' })

  await saveRecords(device, createMinuteDrafts(2))
  await flushPromises()

  expect(device.getState()).toMatchObject({ rejectedRecordCount: 2, hasSyncFailed: false })
})

describe('a record that the server rejects', () => {
  beforeEach(async () => {
    await saveRecords(device, [INVALID_DRAFT, ...createMinuteDrafts(1)])
    await device.syncNow()
  })

  it('does not block the rest of its batch', async () => {
    expect(await readRecords(await startDevice({ server }), 'study_minutes')).toHaveLength(1)
  })

  it('is reported, and leaves the pending badge', () => {
    expect(device.getState()).toMatchObject({ pendingActionCount: 0, rejectedRecordCount: 1 })
  })

  it('is not sent again by the next sync', async () => {
    const pushes = recordRequests(device.services, PUSH)

    await device.syncNow()

    expect(pushes).toEqual([])
  })

  it('is sent again at the next start', async () => {
    const pushes = recordRequests(device.services, PUSH)

    await restartDevice(device)

    expect(pushes).toMatchObject([{ body: { records: [INVALID_DRAFT] } }])
  })
})
