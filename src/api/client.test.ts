import { beforeEach, expect, it, vi } from 'vitest'

import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import { waitForAbort } from '../../tests/support/networkFaults'
import { ApiError, readData } from './apiError'
import { createPublicClient } from './client'

beforeEach(installFakeTimeouts)

function requestHealth(fetch) {
  return createPublicClient({ apiUrl: 'http://localhost', network: { fetch } }).GET('/health')
}

it('keeps waiting for a response until 15 seconds have passed', async () => {
  const onError = vi.fn()
  requestHealth((_url, init) => waitForAbort(init)).catch(onError)

  await vi.advanceTimersByTimeAsync(14_999)

  expect(onError).not.toHaveBeenCalled()
})

it('times out after 15 seconds without a response', async () => {
  const result = requestHealth((_url, init) => waitForAbort(init)).catch((error) => error)

  await vi.advanceTimersByTimeAsync(15_000)

  expect(await result).toMatchObject({ name: 'NetworkError', isTimeout: true })
})

it('times out when the body stalls after the headers', async () => {
  const result = requestHealth(
    async (_url, init) => new Response(new ReadableStream({ pull: () => waitForAbort(init) })),
  ).catch((error) => error)

  await vi.advanceTimersByTimeAsync(15_000)

  expect(await result).toMatchObject({ name: 'NetworkError', isTimeout: true })
})

it('tells a refused connection from a timeout', async () => {
  const result = requestHealth(() => Promise.reject(new TypeError('connection refused')))

  await expect(result).rejects.toMatchObject({ name: 'NetworkError', isTimeout: false })
})

it('reports the status of an error page that is not JSON', async () => {
  const result = await requestHealth(
    async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  )

  expect(() => readData(result)).toThrow('request failed with status 502')
})

it.each([
  ['30', 30_000],
  ['9999999999', 3_600_000],
  ['-1', 0],
  ['Sat, 09 Jan 2027 10:00:00 GMT', 0],
])('reads Retry-After %s as %d ms', (header, expectedMs) => {
  const response = new Response(null, { status: 429, headers: { 'Retry-After': header } })

  expect(new ApiError(response).retryAfterMs).toBe(expectedMs)
})
