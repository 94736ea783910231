import type { Unsubscribe } from '../services/device'
import type { Network, Socket } from '../services/network'
import { getBackoffMs } from './backoff'
import type { RetryingJob } from './retryingJob'

const TOKEN_EXPIRED_CLOSE_CODE = 4401
const ACCOUNT_DELETED_CLOSE_CODE = 4410

interface LiveUpdateOptions {
  apiUrl: string
  network: Network
  getAccessToken(): string
  syncJob: Pick<RetryingJob, 'requestRun' | 'runNow'>
}

/** Keeps a socket open, over which the server announces that there are changes to pull. */
export function connectLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  const { apiUrl, network, getAccessToken, syncJob } = options
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isStopped = false
  let socket = openSocket()

  function openSocket(): Socket {
    return network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`, {
      onOpen: () => socket.send(JSON.stringify({ accessToken: getAccessToken() })),
      onMessage() {
        // Only a reconnect skips the backoff: a failing sync is notified of its own pushes.
        if (failureCount > 0) void syncJob.runNow()
        else syncJob.requestRun()
        failureCount = 0
      },
      onClose(code) {
        if (isStopped) return
        // The sync request refreshes the token, or confirms the deletion.
        if (code === TOKEN_EXPIRED_CLOSE_CODE || code === ACCOUNT_DELETED_CLOSE_CODE) {
          void syncJob.runNow()
        }
        failureCount += 1
        reconnectTimer = setTimeout(() => (socket = openSocket()), getBackoffMs(failureCount))
      },
    })
  }

  return () => {
    isStopped = true
    clearTimeout(reconnectTimer)
    socket.close()
  }
}
