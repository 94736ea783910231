import { ApiError, logUnexpectedError, NetworkError } from '../api/apiError'
import { getBackoffMs } from './backoff'

/** Background work that runs one at a time and retries with backoff. Its promises never reject. */
export interface RetryingJob {
  /** Runs the job, unless a retry is already waiting. */
  requestRun(): void
  /** Skips the backoff, but not a server's `Retry-After`. Resolves when the job is idle again. */
  runNow(): Promise<void>
  /** Resolves when the attempt in progress has ended. */
  stop(): Promise<void>
}

/** `runAttempt` receives the number of timeouts since the last successful attempt. */
export function createRetryingJob(
  runAttempt: (timeoutCount: number) => Promise<void>,
): RetryingJob {
  let activeRun: Promise<void> | null = null
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  // An `immediate` attempt also follows a failed one, because the network may just have returned.
  let nextAttempt: 'none' | 'after_success' | 'immediate' = 'none'
  let failureCount = 0
  let timeoutCount = 0
  let isThrottled = false
  let isStopped = false

  async function runNow(): Promise<void> {
    if (isStopped || isThrottled) return
    nextAttempt = 'immediate'
    activeRun ??= runWhileRequested()
    await activeRun
  }

  async function runWhileRequested(): Promise<void> {
    while (nextAttempt !== 'none' && !isStopped) {
      clearTimeout(retryTimer)
      retryTimer = undefined
      nextAttempt = 'none'
      await runAttempt(timeoutCount).then(resetBackoff, scheduleRetry)
    }
    activeRun = null
  }

  function resetBackoff(): void {
    failureCount = 0
    timeoutCount = 0
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return
    logUnexpectedError(error)
    failureCount += 1
    if (error instanceof NetworkError && error.isTimeout) timeoutCount += 1

    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0
    isThrottled = retryAfterMs > 0
    if (isThrottled || nextAttempt === 'after_success') nextAttempt = 'none'
    retryTimer = setTimeout(
      () => {
        isThrottled = false
        void runNow()
      },
      retryAfterMs || getBackoffMs(failureCount),
    )
  }

  return {
    runNow,
    requestRun() {
      if (retryTimer !== undefined) return
      if (!activeRun) void runNow()
      else if (nextAttempt === 'none') nextAttempt = 'after_success'
    },
    async stop() {
      isStopped = true
      clearTimeout(retryTimer)
      await activeRun
    },
  }
}
