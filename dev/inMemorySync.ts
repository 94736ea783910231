import { sortBy } from 'es-toolkit'

import type { components } from '../src/api/schema.generated'
import type { RecordType, SyncRecord } from '../src/api/types'
import type { ServerAccount } from './inMemoryAccount'
import { createErrorResponse } from './inMemoryErrors'

type Schemas = components['schemas']

export const CHANGED_MESSAGE = '{"type":"changed"}'

const MAX_RECORD_COUNT = 2000
const RECORD_TYPES = new Set<RecordType>([
  'mock_test',
  'profile_setting',
  'revision_log',
  'study_minutes',
  'study_session',
  'suggestion_response',
  'task',
  'task_status',
  'topic_event',
  'topic_note',
  'topic_photo',
  'upcoming_test',
])

/** Checks each record's `type`. Only the Rust server validates `data`. */
export function pushRecords(account: ServerAccount, { records }: Schemas['PushRequest']): Response {
  if (records.length > MAX_RECORD_COUNT) {
    const message = `records must have at most ${MAX_RECORD_COUNT} items, got ${records.length}`
    return createErrorResponse('payload_too_large', message)
  }

  const previousCursor = account.version
  const rejectedRecords: Schemas['RejectedRecord'][] = []
  for (const [index, record] of records.entries()) {
    if (RECORD_TYPES.has(record.type)) storeRecord(account, record)
    else rejectedRecords.push({ index, reason: `unknown type ${record.type}` })
  }
  account.sockets.forEach((socket) => socket.onMessage(CHANGED_MESSAGE))
  const body: Schemas['PushResponse'] = { rejectedRecords, previousCursor, cursor: account.version }
  return Response.json(body)
}

export function pullRecords(account: ServerAccount, query: URLSearchParams): Response {
  const since = Number(query.get('since') ?? NaN)
  const limit = Number(query.get('limit') ?? MAX_RECORD_COUNT)
  if (!Number.isInteger(since) || since < 0) {
    const message = `since must be a non-negative integer, got ${query.get('since')}`
    return createErrorResponse('invalid_request', message)
  }

  const rows = [...account.rowsByKey.values()].filter(({ version }) => version > since)
  const page = sortBy(rows, ['version']).slice(0, limit)
  const body: Schemas['PullResponse'] = {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.version ?? since,
    hasMore: rows.length > limit,
    syncEpoch: account.syncEpoch,
    premiumExpiresAt: account.premiumExpiresAt,
  }
  return Response.json(body)
}

function storeRecord(account: ServerAccount, record: SyncRecord): void {
  const key = `${record.type}/${record.id}`
  account.version += 1
  if (record.updatedAt <= (account.rowsByKey.get(key)?.record.updatedAt ?? -Infinity)) return

  account.rowsByKey.set(key, { version: account.version, record })
  if (record.type === 'topic_photo' && record.deleted) account.photosById.delete(record.id)
}
