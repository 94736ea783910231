import type { Network } from '../../src/services/network'
import { createEmitter } from './emitter'

export type Transport = Pick<Network, 'fetch' | 'openSocket'>

interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void
}

/** Adds flight mode to a transport. */
export function createFakeNetwork(transport: Transport): FakeNetwork {
  const changes = createEmitter<boolean>()
  let isOnline = true
  return {
    async fetch(url, init) {
      if (!isOnline) throw new TypeError(`the network is offline: ${url}`)
      return transport.fetch(url, init)
    },
    openSocket: (url, handlers) => transport.openSocket(url, handlers),
    subscribe(listener) {
      listener(isOnline)
      return changes.subscribe(listener)
    },
    setOnline(value) {
      isOnline = value
      changes.emit(value)
    },
  }
}
