import type { ErrorBody } from '../src/api/types'

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  photo_quota_exceeded: 409,
  purchase_already_claimed: 409,
  account_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  purchase_not_confirmed: 422,
}

export function createErrorResponse(
  code: keyof typeof STATUS_BY_CODE,
  message: string,
  accountId?: string,
): Response {
  const body: ErrorBody = { code, message, accountId }
  return Response.json(body, { status: STATUS_BY_CODE[code] })
}

export function createUnauthorizedResponse(tokenName: string): Response {
  return createErrorResponse('unauthorized', `${tokenName} is missing, invalid or expired`)
}

export function createDeletedResponse(accountId: string): Response {
  return createErrorResponse('account_deleted', `account ${accountId} was deleted`, accountId)
}
