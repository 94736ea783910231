import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { nativeNetwork } from './nativeNetwork'

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))

const initialOfflineState = Promise.resolve({ isConnected: false })
const stateListeners = new Set()
const listener = jest.fn()

function emitState(state) {
  stateListeners.forEach((stateListener) => stateListener(state))
}

beforeEach(() => {
  listener.mockClear()
  stateListeners.clear()
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialOfflineState)
  jest.mocked(addNetworkStateListener).mockImplementation((stateListener) => {
    stateListeners.add(stateListener)
    return { remove: () => stateListeners.delete(stateListener) }
  })
})

it('reports the initial connectivity without an event', async () => {
  nativeNetwork.subscribe(listener)
  await initialOfflineState

  expect(listener.mock.calls).toEqual([[false]])
})

it('reports a repeated state once', async () => {
  nativeNetwork.subscribe(listener)
  await initialOfflineState

  emitState({ isConnected: true })
  emitState({ isConnected: true })

  expect(listener.mock.calls).toEqual([[false], [true]])
})

it('ignores an initial state that arrives after an event', async () => {
  nativeNetwork.subscribe(listener)

  emitState({ isConnected: true })
  await initialOfflineState

  expect(listener.mock.calls).toEqual([[true]])
})

it('reports nothing after unsubscribing', async () => {
  const unsubscribe = nativeNetwork.subscribe(listener)

  unsubscribe()
  await initialOfflineState
  emitState({ isConnected: true })

  expect(listener).not.toHaveBeenCalled()
})
