import { beforeEach, describe, expect, it, vi } from 'vitest'

import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import {
  createBarrier,
  delayNextResponse,
  dropNextResponse,
  failNextRequest,
  interceptNextRequest,
  recordRequests,
  waitForAbort,
} from '../../tests/support/networkFaults'
import { createServer, createTestServices } from '../../tests/support/testServices'
import { flushPromises } from '../../tests/support/vitestDevice'
import { createAuthenticator } from './authenticator'
import { loadCredentials } from './credentials'
import { signInWithGoogle } from './signInRequests'

const PULL = 'GET /sync/pull'
const REFRESH = 'POST /auth/refresh'

let server, services, credentials, listeners, authenticator

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  services = createTestServices({ server })
  await signInWithGoogle(services)
  credentials = await loadCredentials(services.secureStorage)
  listeners = { onRefreshRefused: vi.fn(), onAccountDeleted: vi.fn(), onPremiumRequired: vi.fn() }
  authenticator = createAuthenticator(services, credentials, listeners)
})

/** Resolves to the response or the error. */
function sendPull() {
  const request = { url: 'http://localhost/sync/pull?since=0', method: 'GET' }
  return authenticator.send(request).catch((error) => error)
}

it('reports a 403 as a missing premium plan', async () => {
  failNextRequest(services, PULL, 403)

  await sendPull()

  expect(listeners.onPremiumRequired).toHaveBeenCalledOnce()
})

it('ignores a 403 from a proxy', async () => {
  interceptNextRequest(services, PULL, () => new Response('Forbidden', { status: 403 }))

  await sendPull()

  expect(listeners.onPremiumRequired).not.toHaveBeenCalled()
})

it('returns a 410 whose body is not JSON as a failed response', async () => {
  interceptNextRequest(services, PULL, () => new Response('Gone', { status: 410 }))

  expect((await sendPull()).status).toBe(410)
})

describe('with an expired access token', () => {
  beforeEach(() => server.expireAccessTokens())

  it('repeats the request with a new token', async () => {
    expect((await sendPull()).status).toBe(200)
  })

  it('stores the new tokens', async () => {
    await sendPull()

    expect(await loadCredentials(services.secureStorage)).toEqual(authenticator.getCredentials())
  })

  it('shares one refresh between concurrent requests', async () => {
    const refreshes = recordRequests(services, REFRESH)

    const responses = await Promise.all([sendPull(), sendPull(), sendPull()])

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200])
    expect(refreshes).toHaveLength(1)
  })

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const refreshes = recordRequests(services, REFRESH)
    const barrier = delayNextResponse(services, PULL)
    const slowPull = sendPull()
    await sendPull()

    barrier.release()
    await slowPull

    expect(refreshes).toHaveLength(1)
  })

  it('returns a second 401 without signing out', async () => {
    failNextRequest(services, PULL, 401)
    failNextRequest(services, PULL, 401)

    expect((await sendPull()).status).toBe(401)
    expect(listeners.onRefreshRefused).not.toHaveBeenCalled()
  })

  it('recovers from a lost refresh response', async () => {
    dropNextResponse(services, REFRESH)
    await sendPull()

    expect((await sendPull()).status).toBe(200)
  })

  it('does not use tokens that it could not store', async () => {
    vi.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('keychain is locked'))

    await sendPull()

    expect(authenticator.getCredentials()).toEqual(credentials)
  })

  it('signs out when the refresh token is refused', async () => {
    server.revokeRefreshTokens()

    await sendPull()

    expect(listeners.onRefreshRefused).toHaveBeenCalledOnce()
  })

  it.each([400, 403, 404, 429, 500, 503])(
    'stays signed in when the refresh answers %d',
    async (status) => {
      failNextRequest(services, REFRESH, status)

      expect(await sendPull()).toMatchObject({ name: 'ApiError', status })
      expect(listeners.onRefreshRefused).not.toHaveBeenCalled()
    },
  )

  it('stays signed in when the refresh times out', async () => {
    interceptNextRequest(services, REFRESH, (_forward, init) => waitForAbort(init))

    const result = sendPull()
    await vi.advanceTimersByTimeAsync(15_000)

    expect(await result).toMatchObject({ isTimeout: true })
    expect(listeners.onRefreshRefused).not.toHaveBeenCalled()
  })

  it.each([PULL, REFRESH])(
    'reports a deletion when a 410 from %s names the account',
    async (route) => {
      failNextRequest(services, route, 410, { accountId: credentials.accountId })

      await sendPull()

      expect(listeners.onAccountDeleted).toHaveBeenCalledOnce()
    },
  )

  it.each([
    [PULL, {}],
    [PULL, { accountId: 'another-account' }],
    [REFRESH, {}],
    [REFRESH, { accountId: 'another-account' }],
  ])('ignores a 410 from %s with the body %j', async (route, body) => {
    failNextRequest(services, route, 410, body)

    expect((await sendPull()).status).toBe(410)
    expect(listeners.onAccountDeleted).not.toHaveBeenCalled()
  })

  it('stores no tokens that arrive after it has closed', async () => {
    const barrier = delayNextResponse(services, REFRESH)
    const result = sendPull()
    await barrier.reached

    await authenticator.close()
    barrier.release()
    await result

    expect(await loadCredentials(services.secureStorage)).toEqual(credentials)
  })

  it('does not finish closing while it is storing tokens', async () => {
    const barrier = createBarrier()
    vi.spyOn(services.secureStorage, 'setItem').mockImplementation(barrier.wait)
    const onClosed = vi.fn()
    sendPull()
    await barrier.reached

    authenticator.close().then(onClosed)
    await flushPromises()

    expect(onClosed).not.toHaveBeenCalled()
  })
})
