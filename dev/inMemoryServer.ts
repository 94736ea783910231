import { isJSON } from 'es-toolkit'

import type { Clock } from '../src/services/device'
import type { Socket, SocketHandlers } from '../src/services/network'
import type { Transport } from './fakes/fakeNetwork'
import { clearExpiredPremium, resetAccountData, verifyPurchase } from './inMemoryAccount'
import type { ServerAccount } from './inMemoryAccount'
import { refreshTokens, signIn, signOut } from './inMemoryAuth'
import type { AuthState } from './inMemoryAuth'
import {
  createDeletedResponse,
  createErrorResponse,
  createUnauthorizedResponse,
} from './inMemoryErrors'
import { downloadPhoto, uploadPhoto } from './inMemoryPhotos'
import { CHANGED_MESSAGE, pullRecords, pushRecords } from './inMemorySync'

const UNAUTHORIZED_CLOSE_CODE = 4401
const ACCOUNT_DELETED_CLOSE_CODE = 4410

interface InMemoryServer extends Transport {
  apiUrl: string
  /** What `POST /suggest/rephrase` answers. `null` means that rephrasing is off. */
  suggestionNote: string | null
  expireAccessTokens(): void
  revokeRefreshTokens(): void
  /** Drops every record and photo and replaces each sync epoch. Sign-ins stay valid. */
  restoreEmptyBackup(): void
}

/** The server's routes as a `fetch` function, for tests that need no Rust or PostgreSQL. */
export function createInMemoryServer(clock: Clock): InMemoryServer {
  const state: AuthState = { accounts: [], accountsByAccessToken: new Map(), tokenFamilies: [] }

  function handleJsonRoute(
    account: ServerAccount,
    route: string,
    url: URL,
    json: string,
  ): Response {
    switch (route) {
      case 'POST /sync/push':
        return pushRecords(account, JSON.parse(json))
      case 'GET /sync/pull':
        return pullRecords(account, url.searchParams)
      case 'POST /premium/verify':
        return verifyPurchase(account, JSON.parse(json).purchaseToken, {
          accounts: state.accounts,
          now: clock.now(),
        })
      case 'POST /suggest/rephrase':
        return Response.json({ note: server.suggestionNote })
      case 'DELETE /account':
        account.isDeleted = true
        account.purchaseTokens.clear()
        account.sockets.forEach((socket) => socket.onClose(ACCOUNT_DELETED_CLOSE_CODE))
        return new Response(null, { status: 204 })
      default:
        return createErrorResponse('not_found', `route ${route} not found`)
    }
  }

  const server: InMemoryServer = {
    apiUrl: 'http://localhost',
    suggestionNote: null,
    expireAccessTokens: () => state.accountsByAccessToken.clear(),
    revokeRefreshTokens: () => (state.tokenFamilies = []),
    restoreEmptyBackup: () => state.accounts.forEach(resetAccountData),
    openSocket: (_url, handlers) => openSocket(state, handlers),

    async fetch(input, { method, headers, body }) {
      const url = new URL(input)
      const route = `${method} ${url.pathname}`
      const json = typeof body === 'string' ? body : ''
      if (method === 'POST' && !isJSON(json)) {
        return createErrorResponse('invalid_request', 'the request body is not JSON')
      }
      if (route === 'POST /auth/google') return signIn(state, JSON.parse(json))
      if (route === 'POST /auth/refresh') return refreshTokens(state, JSON.parse(json))
      if (route === 'POST /auth/sign-out') return signOut(state, JSON.parse(json))

      const accessToken = new Headers(headers).get('authorization')?.replace('Bearer ', '')
      const account = state.accountsByAccessToken.get(accessToken ?? '')
      if (!account) return createUnauthorizedResponse('accessToken')
      if (account.isDeleted) return createDeletedResponse(account.id)
      clearExpiredPremium(account, clock.now())

      const photoId = url.pathname.match(/^\/photos\/(.+)/)?.[1]
      if (!photoId) return handleJsonRoute(account, route, url, json)
      if (body instanceof Uint8Array) return uploadPhoto(account, photoId, body)
      return downloadPhoto(account, photoId)
    },
  }
  return server
}

function openSocket(state: AuthState, handlers: SocketHandlers): Socket {
  let account: ServerAccount | undefined
  let isClosed = false
  void Promise.resolve().then(() => {
    if (!isClosed) handlers.onOpen()
  })
  return {
    send(message) {
      account = state.accountsByAccessToken.get(JSON.parse(message).accessToken)
      if (!account) return handlers.onClose(UNAUTHORIZED_CLOSE_CODE)
      if (account.isDeleted) return handlers.onClose(ACCOUNT_DELETED_CLOSE_CODE)
      account.sockets.add(handlers)
      handlers.onMessage(CHANGED_MESSAGE)
    },
    close() {
      isClosed = true
      account?.sockets.delete(handlers)
    },
  }
}
