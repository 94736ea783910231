import type { Unsubscribe } from './device'

export interface SocketHandlers {
  onOpen(): void
  onMessage(message: string): void
  /** Also called when the connection attempt fails. */
  onClose(code: number): void
}

export interface Socket {
  send(message: string): void
  close(): void
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>
  openSocket(url: string, handlers: SocketHandlers): Socket
  /** Reports the current connectivity soon after the call, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
