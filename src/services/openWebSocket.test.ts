import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { openWebSocket } from './openWebSocket'

const FakeWebSocket = vi.fn(
  class {
    send = vi.fn()
  },
)
const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn() }
let socket
let webSocket

beforeEach(() => {
  vi.clearAllMocks()
  vi.stubGlobal('WebSocket', FakeWebSocket)
  socket = openWebSocket('wss://api.example.test/sync/live', handlers)
  webSocket = FakeWebSocket.mock.instances[0]
})

afterEach(() => vi.unstubAllGlobals())

it('sends a message', () => {
  socket.send('token')

  expect(webSocket.send).toHaveBeenCalledWith('token')
})

it('reports only text messages', () => {
  webSocket.onmessage({ data: new ArrayBuffer(1) })
  webSocket.onmessage({ data: 'changed' })

  expect(handlers.onMessage.mock.calls).toEqual([['changed']])
})

it('reports the close code', () => {
  webSocket.onclose({ code: 1006 })

  expect(handlers.onClose).toHaveBeenCalledWith(1006)
})
