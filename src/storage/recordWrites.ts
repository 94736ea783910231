import { sql } from 'drizzle-orm'

import type { RecordDraft, RecordKey, SyncRecord } from '../api/types'
import type { Timestamp } from '../time/localDate'
import type { Queries } from './database'
import { enqueueRecords } from './outbox'
import { findRecordsByKey } from './recordQueries'
import { records } from './schema'

export interface RecordChanges {
  upserts?: RecordDraft[]
  deletions?: RecordKey[]
}

export interface SavedChanges {
  savedRecords: SyncRecord[]
  /** Saving these restores the state from before. */
  inverseChanges: RecordChanges
}

/** Stores one user action and queues it for sync. */
export async function saveChanges(
  queries: Queries,
  { upserts = [], deletions = [] }: RecordChanges,
  { actionId, now }: { actionId: string; now: Timestamp },
): Promise<SavedChanges> {
  const previousRecords = await findRecordsByKey(queries, [...upserts, ...deletions])
  const previousByKey = new Map(previousRecords.map((record) => [formatKey(record), record]))

  // An edit must win over the version that it replaces, even when this device's clock is behind.
  function getUpdatedAt(key: RecordKey): Timestamp {
    return Math.max(now, (previousByKey.get(formatKey(key))?.updatedAt ?? 0) + 1)
  }

  const deletedRecords = deletions.flatMap((key) => previousByKey.get(formatKey(key)) ?? [])
  const savedRecords: SyncRecord[] = [
    ...upserts.map((draft) => ({ ...draft, updatedAt: getUpdatedAt(draft), deleted: false })),
    ...deletedRecords.map((record) => ({
      ...record,
      updatedAt: getUpdatedAt(record),
      deleted: true,
    })),
  ]
  await upsertRecords(queries, savedRecords)
  await enqueueRecords(queries, savedRecords, actionId)

  const inverseChanges = {
    upserts: previousRecords.filter((record) => !record.deleted),
    deletions: upserts.filter((draft) => previousByKey.get(formatKey(draft))?.deleted ?? true),
  }
  return { savedRecords, inverseChanges }
}

/** Last write wins. A tie goes to the incoming record, so devices adopt the server's choice. */
export async function upsertRecords(
  queries: Queries,
  incomingRecords: SyncRecord[],
): Promise<void> {
  await queries.run(sql`
    INSERT INTO ${records} (type, id, body)
    SELECT value ->> 'type', value ->> 'id', value FROM json_each(${JSON.stringify(incomingRecords)})
    WHERE true
    ON CONFLICT (type, id) DO UPDATE SET body = excluded.body
    WHERE excluded.body ->> 'updatedAt' >= body ->> 'updatedAt'`)
}

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`
}
