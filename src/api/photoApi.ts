import { range } from 'es-toolkit'

import { assertSuccess } from './apiError'
import type { SendRequest } from './client'

// A 1 MiB photo needs longer than a JSON request on a slow connection.
const PHOTO_TIMEOUT_MS = 90_000
// Well below the limit on the arguments of one call.
const CHUNK_BYTES = 8192

export interface PhotoApi {
  hasPhoto(id: string): Promise<boolean>
  uploadPhoto(id: string, jpegBase64: string): Promise<void>
  downloadPhoto(id: string): Promise<string>
}

export function createPhotoApi(apiUrl: string, send: SendRequest): PhotoApi {
  return {
    async hasPhoto(id) {
      const response = await send({ url: `${apiUrl}/photos/${id}`, method: 'HEAD' })
      if (response.status !== 404) assertSuccess({ response })
      return response.ok
    },

    async uploadPhoto(id, jpegBase64) {
      const response = await send({
        url: `${apiUrl}/photos/${id}`,
        method: 'PUT',
        headers: { 'content-type': `multipart/form-data; boundary=${id}` },
        body: encodeMultipartBody(jpegBase64, id),
        timeoutMs: PHOTO_TIMEOUT_MS,
      })
      assertSuccess({ response })
    },

    async downloadPhoto(id) {
      const response = await send({
        url: `${apiUrl}/photos/${id}`,
        method: 'GET',
        timeoutMs: PHOTO_TIMEOUT_MS,
        readBody: readBase64,
      })
      assertSuccess({ response })
      return response.text()
    },
  }
}

async function readBase64(response: Response): Promise<string> {
  const bytes = new Uint8Array(await response.arrayBuffer())
  const chunks = range(0, bytes.length, CHUNK_BYTES).map((offset): string =>
    Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTES)),
  )
  return btoa(chunks.join(''))
}

// On the phone, FormData takes only a file, which would put the photo on disk unencrypted.
function encodeMultipartBody(jpegBase64: string, boundary: string): Uint8Array<ArrayBuffer> {
  const lines = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="photo"; filename="photo.jpg"',
    'Content-Type: image/jpeg',
    '',
    atob(jpegBase64),
    `--${boundary}--`,
    '',
  ]
  const body = lines.join('\r\n')
  const bytes = new Uint8Array(body.length)
  for (let index = 0; index < body.length; index += 1) bytes[index] = body.charCodeAt(index)
  return bytes
}
