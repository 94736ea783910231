import { randomUUID } from 'node:crypto'
import { onTestFinished } from 'vitest'

import { createDevCredential } from '../../dev/fakes/fakeGoogleSignIn'
import { sendRequest } from '../../src/api/client'
import { createPhotoApi } from '../../src/api/photoApi'
import { createNoteDraft } from '../support/testDatabase'
import { createServer } from '../support/testServices'
import type { TestServer } from '../support/testServices'
import { startSharedServer } from './sharedServer'

/** The rows for `describe.each`. */
export async function startContractServers(): Promise<[string, TestServer][]> {
  return [
    ['the in-memory server', createServer()],
    ['the Rust server', await startSharedServer()],
  ]
}

/** A string `body` is sent as it is. */
export async function sendJson(server: TestServer, route: string, body?: unknown, token?: string) {
  const [method, path] = route.split(' ')
  const response = await server.fetch(`${server.apiUrl}${path}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  })
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') }
}

export async function signInClient(server: TestServer, name = randomUUID(), localAccountIds = []) {
  const request = { ...createDevCredential(name), localAccountIds }
  const { body: credentials } = await sendJson(server, 'POST /auth/google', request)
  const authorization = `Bearer ${credentials.accessToken}`
  const send = (route: string, body?: unknown) =>
    sendJson(server, route, body, credentials.accessToken)
  return {
    ...credentials,
    name,
    send,
    pushRecords: (...records: unknown[]) => send('POST /sync/push', { records }),
    pullPage: async (query = 'since=0') => (await send(`GET /sync/pull?${query}`)).body,
    photoApi: createPhotoApi(server.apiUrl, ({ headers, ...rest }) =>
      sendRequest(server, { ...rest, headers: { ...headers, authorization } }),
    ),
  }
}

/** The returned array grows with each message, and ends with the close code. */
export function recordSocketEvents(server: TestServer, accessToken: string) {
  const events: (string | number)[] = []
  const socket = server.openSocket(`${server.apiUrl.replace('http', 'ws')}/sync/live`, {
    onOpen: () => socket.send(JSON.stringify({ accessToken })),
    onMessage: (message) => events.push(JSON.parse(message).type),
    onClose: (code) => events.push(code),
  })
  onTestFinished(() => socket.close())
  return events
}

export function createRecord(id: string, updatedAt = 1000, text?: string) {
  return { ...createNoteDraft(id, text), updatedAt, deleted: false }
}
