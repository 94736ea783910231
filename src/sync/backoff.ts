const INITIAL_DELAY_MS = 2000
const MAX_DELAY_MS = 5 * 60_000
const MAX_HALVING_COUNT = 6

/** Doubles with each failure. `jitter`, from 0 to 1, keeps phones from retrying together. */
export function getBackoffMs(failureCount: number, jitter: number = Math.random()): number {
  const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1))
  return (maxDelayMs * (1 + jitter)) / 2
}

/** Halves with each timeout, until a request is small enough to finish on a slow connection. */
export function getTransferLimit(maxLimit: number, timeoutCount: number): number {
  return Math.ceil(maxLimit / 2 ** Math.min(timeoutCount, MAX_HALVING_COUNT))
}
