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
  /** Converts the body of a successful response to text. The default decodes UTF-8. */
  readBody?: (response: Response) => Promise<string>
}

export type SendRequest = (request: HttpRequest) => Promise<Response>

/** Reads the whole body, so a timeout or a disconnect after the headers is also a `NetworkError`. */
export async function sendRequest(network: Network, request: HttpRequest): Promise<Response> {
  const { url, timeoutMs = REQUEST_TIMEOUT_MS, readBody, ...init } = request
  const signal = AbortSignal.timeout(timeoutMs)
  try {
    const response = await network.fetch(url, { ...init, signal })
    const text = await (readBody && response.ok ? readBody(response) : response.text())
    return new Response(text || null, { status: response.status, headers: response.headers })
  } catch (error) {
    throw new NetworkError(url, { cause: error, isTimeout: signal.aborted })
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
