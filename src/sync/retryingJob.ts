import { ApiError, logUnexpectedError } from '../api/apiError'
import { getBackoffMs } from './backoff'

/** Background work that runs one at a time and retries with backoff. Its promises never reject. */
export interface RetryingJob {
  /** Runs the job, unless a retry is already waiting. */
  request(): void
  /** Skips the backoff, but not a server's `Retry-After`. Resolves when the job is idle again. */
  runNow(): Promise<void>
  /** Resolves when the attempt in progress has ended. */
  stop(): Promise<void>
}

export function createRetryingJob(
  runAttempt: (failureCount: number) => Promise<void>,
): RetryingJob {
  let activeRun: Promise<void> | null = null
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isRunRequested = false
  let isThrottled = false
  let isStopped = false

  async function runNow(): Promise<void> {
    if (isStopped || isThrottled) return
    clearTimeout(retryTimer)
    retryTimer = undefined
    isRunRequested = true
    activeRun ??= runWhileRequested()
    await activeRun
  }

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested && !isStopped) {
        isRunRequested = false
        await runAttempt(failureCount)
        failureCount = 0
      }
    } catch (error) {
      if (!isStopped) scheduleRetry(error)
    }
    activeRun = null
  }

  function scheduleRetry(error: unknown): void {
    logUnexpectedError(error)
    failureCount += 1
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0
    isThrottled = retryAfterMs > 0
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
    request() {
      if (retryTimer === undefined) void runNow()
    },
    async stop() {
      isStopped = true
      clearTimeout(retryTimer)
      await activeRun
    },
  }
}
