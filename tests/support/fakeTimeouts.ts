import { vi } from 'vitest'

/** Fakes `setTimeout`, and `AbortSignal.timeout`, which Node runs on a timer of its own. */
export function installFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementation((milliseconds) => {
    const controller = new AbortController()
    setTimeout(() => controller.abort(), milliseconds)
    return controller.signal
  })
  return () => {
    timeoutSpy.mockRestore()
    vi.useRealTimers()
  }
}
