import { expect, it } from 'vitest'

import { getBackoffMs, getTransferLimit } from './backoff'

it('doubles the delay with each failure', () => {
  expect([1, 2, 3].map((failureCount) => getBackoffMs(failureCount, 1))).toEqual([2000, 4000, 8000])
})

it('caps the delay at five minutes', () => {
  expect(getBackoffMs(5000, 1)).toBe(300_000)
})

it('lets jitter shorten the delay by at most half', () => {
  expect(getBackoffMs(3, 0)).toBe(4000)
})

it('halves the transfer limit with each timeout', () => {
  expect([0, 1, 2].map((timeoutCount) => getTransferLimit(2000, timeoutCount))).toEqual([
    2000, 1000, 500,
  ])
})

it('stops halving the transfer limit after six timeouts', () => {
  expect(getTransferLimit(2000, 100)).toBe(32)
})
