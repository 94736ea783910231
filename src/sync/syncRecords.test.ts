import { delay } from 'es-toolkit'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { saveRecords, writeNote } from '../../tests/support/arrangeAccount'
import {
  getPhase,
  getProgress,
  getXp,
  readNote,
  readRecords,
} from '../../tests/support/deviceState'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import {
  delayNextResponse,
  dropNextRequest,
  interceptNextRequest,
  recordRequests,
} from '../../tests/support/networkFaults'
import { createMinuteDrafts } from '../../tests/support/studyBuilders'
import { createServer, createTestServices } from '../../tests/support/testServices'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import {
  flushPromises,
  muteConsole,
  reconnectDevice,
  restartDevice,
  startAppWithoutSignIn,
  startDevice,
  syncDevices,
} from '../../tests/support/vitestDevice'
import { signInWithGoogle } from '../auth/signInRequests'
import { createImportEvent, createInitialState } from '../progress/topicEvents'
import { closeApp } from '../state/authActions'
import { completeTopics } from '../state/topicActions'

const PULL = 'GET /sync/pull'

let server, first

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  first = await startDevice({ server })
})

describe('the restore on a new phone', () => {
  let services

  beforeEach(async () => {
    await saveRecords(first, createMinuteDrafts(2500))
    await first.syncNow()
    services = createTestServices({ server })
    await signInWithGoogle(services)
  })

  function getState(app) {
    return getPhase(app).account.store.getState()
  }

  async function restoreFirstPage() {
    interceptNextRequest(services, PULL, (forward) =>
      forward().finally(() => services.network.setOnline(false)),
    )
    const app = await startAppWithoutSignIn(services)
    await flushPromises()
    return app
  }

  it('shows its progress, and is incomplete before the last page', async () => {
    const app = await restoreFirstPage()

    expect(getState(app)).toMatchObject({
      pulledRecordCount: 2000,
      localState: { lastSyncedAt: null },
    })
  })

  it('resumes after a restart with the next page', async () => {
    await closeApp(await restoreFirstPage())
    services.network.setOnline(true)
    const pulls = recordRequests(services, PULL)

    const app = await startAppWithoutSignIn(services)
    await flushPromises()

    expect(pulls[0].query.since).toBe('2000')
    expect(getState(app).studyMinutesByDate.get('2027-01-09')).toBe(2500)
  })

  it('finishes on a connection that needs 100 seconds for a full page', async () => {
    services.network.fetch = async (url, init) => {
      const page = await (await server.fetch(url, init)).json()
      await delay(page.records.length * 50, { signal: init.signal })
      return Response.json(page)
    }

    const app = await startAppWithoutSignIn(services)
    await vi.advanceTimersByTimeAsync(300_000)

    expect(getState(app).studyMinutesByDate.get('2027-01-09')).toBe(2500)
  })
})

describe('a pull', () => {
  let second

  beforeEach(async () => {
    second = await startDevice({ server })
    second.services.network.setOnline(false)
    await completeTopics(first.account, [IMPULSE])
    await first.syncNow()
  })

  it('is combined with an action that is made during it', async () => {
    const barrier = delayNextResponse(second.services, PULL)
    second.services.network.setOnline(true)
    await barrier.reached

    barrier.release()
    await completeTopics(second.account, [BUFFER_SOLUTIONS])
    await flushPromises()

    expect([getXp(first), getXp(second)]).toEqual([20, 20])
  })

  it('does not revert an edit that is made during it', async () => {
    const barrier = delayNextResponse(first.services, PULL)
    await writeNote(first, 'first')
    await barrier.reached

    await writeNote(first, 'second')
    barrier.release()
    await flushPromises()

    expect((await readNote(first)).text).toBe('second')
  })

  it('fetches a page again that could not be stored', async () => {
    muteConsole('error')
    second.services.databaseFiles.isDiskFull = true
    await reconnectDevice(second)

    second.services.databaseFiles.isDiskFull = false
    await second.syncNow()

    expect(getProgress(second).status).toBe('completed')
  })

  it('stores a record type from a later release', async () => {
    const record = { type: 'flashcard', id: 'a', updatedAt: 1, deleted: false, data: [] }
    interceptNextRequest(second.services, PULL, async (forward) => {
      const page = await (await forward()).json()
      return Response.json({ ...page, records: [record, ...page.records] })
    })

    await reconnectDevice(second)

    expect(await readRecords(await restartDevice(second), 'flashcard')).toEqual([record])
  })

  it('stores but does not count a topic from a later release', async () => {
    const data = createImportEvent(createInitialState('physics-later-topic'), '2027-01-09')
    await saveRecords(first, [{ type: 'topic_event', id: 'later-event', data }])

    await syncDevices(first, second)

    expect(await readRecords(second, 'topic_event')).toHaveLength(2)
    expect(getXp(second)).toBe(10)
  })
})

describe('a new epoch', () => {
  beforeEach(async () => {
    await completeTopics(first.account, [IMPULSE])
    await first.syncNow()
    first.services.network.setOnline(false)
    server.restoreEmptyBackup()
  })

  it('uploads the records that the server has lost', async () => {
    await reconnectDevice(first)

    expect(getXp(await startDevice({ server }))).toBe(10)
  })

  it('pulls records whose version is below the old cursor', async () => {
    const second = await startDevice({ server })
    await completeTopics(second.account, [BUFFER_SOLUTIONS])

    await syncDevices(second, first)

    expect(getXp(first)).toBe(20)
  })

  it('finishes its upload after a restart', async () => {
    dropNextRequest(first.services, 'POST /sync/push')
    first.services.network.setOnline(true)
    await flushPromises()

    await restartDevice(first)

    expect(getXp(await startDevice({ server }))).toBe(10)
  })
})
