import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { connectLiveUpdates } from './liveUpdates'

const ABNORMAL_CLOSE_CODE = 1006
const MESSAGE = '{"type":"changed"}'

let sockets, accessToken, syncJob, disconnect

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  vi.spyOn(Math, 'random').mockReturnValue(1)
  sockets = []
  accessToken = 'first'
  syncJob = { requestRun: vi.fn(), runNow: vi.fn() }
  disconnect = connectLiveUpdates({
    apiUrl: 'https://localhost',
    network: { openSocket },
    getAccessToken: () => accessToken,
    syncJob,
  })
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

function openSocket(url, handlers) {
  sockets.push({ ...handlers, url, openedAt: Date.now(), send: vi.fn(), close: vi.fn() })
  return sockets.at(-1)
}

function dropConnection() {
  sockets.at(-1).onClose(ABNORMAL_CLOSE_CODE)
  vi.runAllTimers()
}

it('connects over TLS, without the token in the URL', () => {
  expect(sockets[0].url).toBe('wss://localhost/sync/live')
})

it('authenticates each connection with the current access token', () => {
  accessToken = 'second'
  dropConnection()

  sockets[1].onOpen()

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"second"}')
})

it('requests a sync on a message', () => {
  sockets[0].onMessage(MESSAGE)

  expect(syncJob.requestRun).toHaveBeenCalledOnce()
})

it('skips the sync backoff only on the first message after a reconnect', () => {
  dropConnection()

  sockets[1].onMessage(MESSAGE)
  sockets[1].onMessage(MESSAGE)

  expect(syncJob.runNow).toHaveBeenCalledOnce()
})

it('reconnects with a doubling delay', () => {
  dropConnection()
  dropConnection()

  expect(sockets.map((socket) => socket.openedAt)).toEqual([0, 2000, 6000])
})

it('resets the delay after a message', () => {
  dropConnection()
  sockets[1].onMessage(MESSAGE)

  dropConnection()

  expect(sockets.map((socket) => socket.openedAt)).toEqual([0, 2000, 4000])
})

it.each([4401, 4410])('syncs at once after close code %d', (code) => {
  sockets[0].onClose(code)

  expect(syncJob.runNow).toHaveBeenCalledOnce()
})

it('does not reconnect after it has disconnected', () => {
  disconnect()

  dropConnection()

  expect(sockets).toHaveLength(1)
})

it('cancels a waiting reconnect when it disconnects', () => {
  sockets[0].onClose(ABNORMAL_CLOSE_CODE)

  disconnect()
  vi.runAllTimers()

  expect(sockets).toHaveLength(1)
})
