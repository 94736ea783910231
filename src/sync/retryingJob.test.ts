import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { ApiError, NetworkError } from '../api/apiError'
import { createRetryingJob } from './retryingJob'

const CONNECTION_ERROR = new NetworkError('/sync/pull', { cause: null, isTimeout: false })
const TIMEOUT_ERROR = new NetworkError('/sync/pull', { cause: null, isTimeout: true })
const RATE_LIMIT_ERROR = new ApiError(
  new Response(null, { status: 429, headers: { 'Retry-After': '60' } }),
)

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  vi.spyOn(Math, 'random').mockReturnValue(1)
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

/** Each attempt throws the next of `errors`, and succeeds when that is `null` or absent. */
function createJob(...errors) {
  const attemptTimes = []
  const timeoutCounts = []
  const job = createRetryingJob(async (timeoutCount) => {
    attemptTimes.push(Date.now())
    timeoutCounts.push(timeoutCount)
    const error = errors.shift()
    if (error) throw error
  })
  return { job, attemptTimes, timeoutCounts }
}

it('merges the requests made during an attempt into one more attempt', async () => {
  const { job, attemptTimes } = createJob()

  job.requestRun()
  job.requestRun()
  job.requestRun()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 0])
})

it('retries with a doubling delay until an attempt succeeds', async () => {
  const { job, attemptTimes } = createJob(CONNECTION_ERROR, CONNECTION_ERROR, CONNECTION_ERROR)

  job.requestRun()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 2000, 6000, 14_000])
})

it('resets the delay after a success', async () => {
  const { job, attemptTimes } = createJob(CONNECTION_ERROR, null, CONNECTION_ERROR)
  job.requestRun()
  await vi.runAllTimersAsync()

  job.requestRun()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 2000, 2000, 4000])
})

it('keeps the delay when more work is requested', async () => {
  const { job, attemptTimes } = createJob(CONNECTION_ERROR)

  job.requestRun()
  job.requestRun()
  await vi.advanceTimersByTimeAsync(500)
  job.requestRun()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 2000])
})

it('skips the delay on runNow', async () => {
  const { job, attemptTimes } = createJob(CONNECTION_ERROR)
  job.requestRun()
  await vi.advanceTimersByTimeAsync(500)

  await job.runNow()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 500])
})

it('skips the delay when runNow is called during the failing attempt', async () => {
  const { job, attemptTimes } = createJob(CONNECTION_ERROR)
  job.requestRun()

  await job.runNow()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 0])
})

it('waits for Retry-After even on runNow', async () => {
  const { job, attemptTimes } = createJob(RATE_LIMIT_ERROR)
  job.requestRun()

  await job.runNow()
  await job.runNow()
  await vi.runAllTimersAsync()

  expect(attemptTimes).toEqual([0, 60_000])
})

it('counts only the timeouts since the last success', async () => {
  const { job, timeoutCounts } = createJob(TIMEOUT_ERROR, CONNECTION_ERROR, TIMEOUT_ERROR)

  job.requestRun()
  await vi.runAllTimersAsync()
  await job.runNow()

  expect(timeoutCounts).toEqual([0, 1, 1, 2, 0])
})

it('logs only errors that are not request failures', async () => {
  const logError = vi.spyOn(console, 'error').mockReturnValue()
  const defect = new RangeError('index is out of range')
  const { job } = createJob(CONNECTION_ERROR, RATE_LIMIT_ERROR, defect)

  job.requestRun()
  await vi.runAllTimersAsync()

  expect(logError.mock.calls).toEqual([[defect]])
})

it('cancels a waiting retry when it stops', async () => {
  const { job } = createJob(CONNECTION_ERROR)
  await job.runNow()

  await job.stop()

  expect(vi.getTimerCount()).toBe(0)
})

it('schedules no retry for an attempt that fails after it stops', async () => {
  const { job } = createJob(CONNECTION_ERROR)
  job.requestRun()

  await job.stop()

  expect(vi.getTimerCount()).toBe(0)
})
