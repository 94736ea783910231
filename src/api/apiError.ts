import { clamp } from 'es-toolkit'

import type { ErrorBody } from './types'

const MAX_RETRY_AFTER_SECONDS = 3600

/** No complete response arrived: the connection failed, or the request timed out. */
export class NetworkError extends Error {
  readonly isTimeout: boolean

  constructor(url: string, { cause, isTimeout }: { cause: unknown; isTimeout: boolean }) {
    super(`no response from ${url}`, { cause })
    this.name = 'NetworkError'
    this.isTimeout = isTimeout
  }
}

export class ApiError extends Error {
  readonly status: number
  /** 0 without a `Retry-After` header in seconds. */
  readonly retryAfterMs: number

  constructor(response: Response, body?: ErrorBody) {
    super(`request failed with status ${response.status}: ${body?.message ?? 'no message'}`)
    this.name = 'ApiError'
    this.status = response.status
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0
    this.retryAfterMs = clamp(retryAfterSeconds, 0, MAX_RETRY_AFTER_SECONDS) * 1000
  }
}

interface ApiResult<Data> {
  data?: Data
  error?: ErrorBody
  response: Response
}

export function assertSuccess({ response, error }: ApiResult<unknown>): void {
  if (!response.ok) throw new ApiError(response, error)
}

export function readData<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (data === undefined) throw new ApiError(response, error)
  return data
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status)
}

/** Request failures are expected on a phone, and shown in the interface. Anything else is a defect. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) console.error(error)
}
