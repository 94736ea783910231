import createClient from 'openapi-fetch'
import type { Client } from 'openapi-fetch'

import type { Network } from '../services/network'
import { NetworkError } from './apiError'
import type { paths } from './schema.generated'

const REQUEST_TIMEOUT_MS = 15_000

export type ApiClient = Client<paths>

export interface HttpRequest {
  url: string
  method: string
  headers?: Record<string, string>
  body?: string | Uint8Array<ArrayBuffer>
  timeoutMs?: number
}

export type SendRequest = (request: HttpRequest) => Promise<Response>

export async function sendRequest(network: Network, request: HttpRequest): Promise<Response> {
  const { url, timeoutMs = REQUEST_TIMEOUT_MS, ...init } = request
  try {
    return await network.fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) })
  } catch (error) {
    throw new NetworkError(url, error)
  }
}

/** A typed client for the JSON routes. */
export function createApiClient(apiUrl: string, send: SendRequest): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) =>
      send({
        url: request.url,
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
      }),
  })
}

/** For the routes that need no access token. */
export function createPublicClient({
  apiUrl,
  network,
}: {
  apiUrl: string
  network: Network
}): ApiClient {
  return createApiClient(apiUrl, (request) => sendRequest(network, request))
}
