import { AppState } from 'react-native'

import { nativeLifecycle } from './nativeLifecycle'

const stateListeners = new Set()
const listener = jest.fn()

function emitStates(...states) {
  for (const state of states) stateListeners.forEach((stateListener) => stateListener(state))
}

beforeEach(() => {
  listener.mockClear()
  stateListeners.clear()
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, stateListener) => {
    stateListeners.add(stateListener)
    return { remove: () => stateListeners.delete(stateListener) }
  })
})

it('reports leaving once when the app passes through inactive', () => {
  nativeLifecycle.subscribe(listener)

  emitStates('inactive', 'background')

  expect(listener.mock.calls).toEqual([[false]])
})

it('reports the return to the foreground', () => {
  nativeLifecycle.subscribe(listener)

  emitStates('background', 'active')

  expect(listener).toHaveBeenLastCalledWith(true)
})

it('reports nothing after unsubscribing', () => {
  const unsubscribe = nativeLifecycle.subscribe(listener)

  unsubscribe()
  emitStates('background')

  expect(listener).not.toHaveBeenCalled()
})
