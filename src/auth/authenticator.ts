import { Mutex } from 'async-mutex'
import { attemptAsync } from 'es-toolkit'

import { readData } from '../api/apiError'
import { createPublicClient, sendRequest } from '../api/client'
import type { HttpRequest, SendRequest } from '../api/client'
import type { ErrorBody } from '../api/types'
import type { Services } from '../services/services'
import { saveCredentials } from './credentials'
import type { Credentials } from './credentials'

export interface AuthListeners {
  onRefreshRefused(): void
  onAccountDeleted(): void
  /** Called for a 403 with a JSON body. No route of the server sends one. */
  onPremiumRequired(): void
}

export interface Authenticator {
  /** Adds the access token. After a 401, refreshes it and sends the request once more. */
  send: SendRequest
  getCredentials(): Credentials
  /** Once this resolves, a late response can neither store tokens nor call a listener. */
  close(): Promise<void>
}

export function createAuthenticator(
  services: Pick<Services, 'apiUrl' | 'network' | 'secureStorage'>,
  initialCredentials: Credentials,
  listeners: AuthListeners,
): Authenticator {
  const publicClient = createPublicClient(services)
  const storageMutex = new Mutex()
  let credentials = initialCredentials
  let pendingRefresh: Promise<void> | null = null
  let isClosed = false

  async function send(request: HttpRequest): Promise<Response> {
    const { accessToken } = credentials
    const response = await sendWithToken(request)
    if (response.status !== 401 || isClosed) return response

    // Concurrent requests share one refresh, which may already have replaced the token.
    if (credentials.accessToken === accessToken) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null))
      await pendingRefresh
    }
    return isClosed ? response : sendWithToken(request)
  }

  async function sendWithToken(request: HttpRequest): Promise<Response> {
    const headers = { ...request.headers, authorization: `Bearer ${credentials.accessToken}` }
    const response = await sendRequest(services.network, { ...request, headers })
    if (response.status === 403 && (await readErrorBody(response)) && !isClosed) {
      listeners.onPremiumRequired()
    }
    if (response.status === 410) reportDeletion((await readErrorBody(response))?.accountId)
    return response
  }

  async function refreshTokens(): Promise<void> {
    const { accountId, refreshToken } = credentials
    const result = await publicClient.POST('/auth/refresh', { body: { accountId, refreshToken } })
    if (isClosed) return
    if (result.response.status === 401) listeners.onRefreshRefused()
    if (result.response.status === 410) reportDeletion(result.error?.accountId)

    // Using the new refresh token revokes the old one, so it must be stored before it is used.
    const refreshedCredentials = { ...credentials, ...readData(result) }
    await storageMutex.runExclusive(() =>
      saveCredentials(services.secureStorage, refreshedCredentials),
    )
    credentials = refreshedCredentials
  }

  // Deletion removes the local database, so a 410 without this `accountId` is a failed request.
  function reportDeletion(accountId: string | undefined): void {
    if (accountId === credentials.accountId && !isClosed) listeners.onAccountDeleted()
  }

  return {
    send,
    getCredentials: () => credentials,
    close() {
      isClosed = true
      return storageMutex.waitForUnlock()
    },
  }
}

/** `null` when the body is not JSON, as in a response from a proxy. */
async function readErrorBody(response: Response): Promise<Partial<ErrorBody> | null> {
  const [, body] = await attemptAsync<Partial<ErrorBody>, unknown>(() => response.clone().json())
  return body
}
