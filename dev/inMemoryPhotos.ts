import { FREE_PHOTO_QUOTA } from '../src/notes/photo'
import type { ServerAccount } from './inMemoryAccount'
import { createErrorResponse } from './inMemoryErrors'

const MAX_PHOTO_BYTES = 1024 * 1024
const JPEG_SIGNATURE = 'ffd8ff'
const HEADER_TERMINATOR = '\r\n\r\n'

/** `multipartBody` must have exactly one part. */
export function uploadPhoto(
  account: ServerAccount,
  id: string,
  multipartBody: Uint8Array,
): Response {
  const body = Buffer.from(multipartBody)
  const startIndex = body.indexOf(HEADER_TERMINATOR) + HEADER_TERMINATOR.length
  const photo = body.subarray(startIndex, body.lastIndexOf('\r\n--'))
  const { photosById, premiumExpiresAt, rowsByKey } = account

  if (photo.length > MAX_PHOTO_BYTES) {
    return createErrorResponse(
      'payload_too_large',
      `photo must be at most ${MAX_PHOTO_BYTES} bytes`,
    )
  }
  if (photo.toString('hex', 0, 3) !== JPEG_SIGNATURE) {
    return createErrorResponse('unsupported_media_type', 'photo must be a JPEG image')
  }
  if (premiumExpiresAt === null && photosById.size >= FREE_PHOTO_QUOTA && !photosById.has(id)) {
    const message = `a free account can store at most ${FREE_PHOTO_QUOTA} photos`
    return createErrorResponse('photo_quota_exceeded', message)
  }
  if (!rowsByKey.get(`topic_photo/${id}`)?.record.deleted) photosById.set(id, photo)
  return new Response(null, { status: 204 })
}

export function downloadPhoto(account: ServerAccount, id: string): Response {
  const photo = account.photosById.get(id)
  return photo ? new Response(photo) : createErrorResponse('not_found', 'photo not found')
}
