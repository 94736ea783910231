import type { components } from '../src/api/schema.generated'
import type { ErrorBody } from '../src/api/types'
import type { Clock } from '../src/services/device'
import type { Socket, SocketHandlers } from '../src/services/network'
import type { Transport } from './fakes/fakeNetwork'
import { createServerAccount, grantPremium, pullRecords, pushRecords } from './inMemoryAccount'
import type { ServerAccount } from './inMemoryAccount'

type Schemas = components['schemas']

export interface InMemoryServer extends Transport {
  apiUrl: string
  /** What `POST /suggest/rephrase` answers. `null` turns the route off. */
  suggestionNote: string | null
  expireAccessTokens(): void
  revokeRefreshTokens(): void
}

/** The server's routes as a `fetch` function, for tests that need no Rust or PostgreSQL. */
export function createInMemoryServer(clock: Clock): InMemoryServer {
  const accounts: ServerAccount[] = []
  const accountsByAccessToken = new Map<string, ServerAccount>()
  const accountsByRefreshToken = new Map<string, ServerAccount>()

  function issueTokens(account: ServerAccount): { accessToken: string; refreshToken: string } {
    const tokens = { accessToken: crypto.randomUUID(), refreshToken: crypto.randomUUID() }
    accountsByAccessToken.set(tokens.accessToken, account)
    accountsByRefreshToken.set(tokens.refreshToken, account)
    return tokens
  }

  function signIn({ idToken, localAccountIds = [] }: Schemas['SignInRequest']): Response {
    if (!idToken.startsWith('dev:')) return createErrorResponse(401, 'unauthorized')
    const displayName = idToken.slice('dev:'.length)
    let account = accounts.find(({ name, isDeleted }) => name === displayName && !isDeleted)
    if (!account) accounts.push((account = createServerAccount(displayName)))

    const deletedAccountIds = accounts
      .filter(({ id, isDeleted }) => isDeleted && localAccountIds.includes(id))
      .map(({ id }) => id)
    const body: Schemas['SignInResponse'] = {
      accountId: account.id,
      displayName,
      email: null,
      deletedAccountIds,
      ...issueTokens(account),
    }
    return Response.json(body)
  }

  function refreshTokens({ refreshToken }: { refreshToken: string }): Response {
    const account = accountsByRefreshToken.get(refreshToken)
    if (!account) return createErrorResponse(401, 'unauthorized')
    if (account.isDeleted) return createErrorResponse(410, 'account_deleted', account.id)
    return Response.json(issueTokens(account))
  }

  function handleAuthenticated(
    account: ServerAccount,
    route: string,
    url: URL,
    body: string,
  ): Response {
    switch (route) {
      case 'POST /sync/push':
        return Response.json(pushRecords(account, JSON.parse(body)))
      case 'GET /sync/pull':
        return Response.json(pullRecords(account, Number(url.searchParams.get('since'))))
      case 'POST /premium/verify':
        return Response.json(grantPremium(account, clock.now()))
      case 'POST /suggest/rephrase':
        return server.suggestionNote
          ? Response.json({ note: server.suggestionNote })
          : createErrorResponse(503, 'service_unavailable')
      case 'DELETE /account':
        account.isDeleted = true
        account.sockets.forEach((socket) => socket.onClose(4410))
        return new Response(null, { status: 204 })
      default:
        return createErrorResponse(404, 'not_found')
    }
  }

  const server: InMemoryServer = {
    apiUrl: 'http://localhost',
    suggestionNote: null,
    expireAccessTokens: () => accountsByAccessToken.clear(),
    revokeRefreshTokens: () => accountsByRefreshToken.clear(),

    async fetch(input, init) {
      const url = new URL(input)
      const route = `${init.method} ${url.pathname}`
      const body = String(init.body)
      if (route === 'POST /auth/google') return signIn(JSON.parse(body))
      if (route === 'POST /auth/refresh') return refreshTokens(JSON.parse(body))
      if (route === 'POST /auth/sign-out') {
        accountsByRefreshToken.delete(JSON.parse(body).refreshToken)
        return new Response(null, { status: 204 })
      }

      const accessToken = new Headers(init.headers).get('authorization')?.replace('Bearer ', '')
      const account = accountsByAccessToken.get(accessToken ?? '')
      if (!account) return createErrorResponse(401, 'unauthorized')
      if (account.isDeleted) return createErrorResponse(410, 'account_deleted', account.id)
      return handleAuthenticated(account, route, url, body)
    },

    openSocket(_url: string, handlers: SocketHandlers): Socket {
      let account: ServerAccount | undefined
      void Promise.resolve().then(handlers.onOpen)
      return {
        send(message) {
          account = accountsByAccessToken.get(JSON.parse(message).accessToken)
          if (account) account.sockets.add(handlers)
          else handlers.onClose(4401)
        },
        close: () => account?.sockets.delete(handlers),
      }
    },
  }
  return server
}

function createErrorResponse(
  status: number,
  code: ErrorBody['code'],
  accountId?: string,
): Response {
  const body: ErrorBody = { code, message: code, accountId }
  return Response.json(body, { status })
}
