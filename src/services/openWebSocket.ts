import type { Socket, SocketHandlers } from './network'

/** Uses only the standard `WebSocket`, so that it also runs in Node and in a browser. */
export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url)
  webSocket.onopen = () => handlers.onOpen()
  webSocket.onmessage = ({ data }) => {
    if (typeof data === 'string') handlers.onMessage(data)
  }
  // A `close` event follows every `error` event, so errors need no handler of their own.
  webSocket.onclose = ({ code }) => handlers.onClose(code)

  return {
    send: (message) => webSocket.send(message),
    close: () => webSocket.close(),
  }
}
