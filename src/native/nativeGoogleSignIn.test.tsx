import { createHash } from 'node:crypto'
import { openAuthSessionAsync } from 'expo-web-browser'

import { createNativeGoogleSignIn } from './nativeGoogleSignIn'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  }
})

const network = { fetch: jest.fn() }
const googleSignIn = createNativeGoogleSignIn('https://api.example.test', network)

function mockRedirect(parameters) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state')
    return {
      type: 'success',
      url: `smaran://auth?${new URLSearchParams({ state, ...parameters })}`,
    }
  })
}

function getAuthorizationParameter(name) {
  const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall
  return new URL(url).searchParams.get(name)
}

beforeEach(() => {
  mockRedirect({ code: 'authorization-code' })
  network.fetch.mockImplementation(async () => Response.json({ idToken: 'id-token' }))
})

it('opens the authorization endpoint of the server', async () => {
  await googleSignIn.requestCredential()

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining('https://api.example.test/auth/google/authorize?'),
    'smaran://auth',
    {},
  )
})

it('returns the ID token with the nonce of the authorization request', async () => {
  const credential = await googleSignIn.requestCredential()

  expect(credential).toEqual({ idToken: 'id-token', nonce: getAuthorizationParameter('nonce') })
})

it('exchanges the code with the verifier of the S256 challenge', async () => {
  await googleSignIn.requestCredential()

  const { code, codeVerifier } = await new Request(...network.fetch.mock.lastCall).json()
  expect(code).toBe('authorization-code')
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    getAuthorizationParameter('code_challenge'),
  )
})

it('uses a new nonce for each attempt', async () => {
  const firstCredential = await googleSignIn.requestCredential()
  const secondCredential = await googleSignIn.requestCredential()

  expect(secondCredential.nonce).not.toBe(firstCredential.nonce)
})

it.each(['cancel', 'dismiss'])('returns null when the browser closes with %s', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type })

  expect(await googleSignIn.requestCredential()).toBeNull()
})

it('returns null when the student declines consent', async () => {
  mockRedirect({ error: 'access_denied' })

  expect(await googleSignIn.requestCredential()).toBeNull()
})

it('rejects a redirect with another state', async () => {
  mockRedirect({ code: 'authorization-code', state: 'another-state' })

  await expect(googleSignIn.requestCredential()).rejects.toThrow('state_mismatch')
})

it('rejects when the code exchange fails', async () => {
  network.fetch.mockResolvedValue(
    Response.json({ code: 'unavailable', message: 'Google is unreachable' }, { status: 503 }),
  )

  await expect(googleSignIn.requestCredential()).rejects.toMatchObject({ status: 503 })
})
