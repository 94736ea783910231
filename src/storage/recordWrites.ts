import { sql } from 'drizzle-orm'
import { cloneDeepWith, compact } from 'es-toolkit'

import type { RecordDraft, RecordKey, SyncRecord } from '../api/types'
import type { Timestamp } from '../time/localDate'
import type { Queries } from './database'
import { enqueueRecords } from './outbox'
import { findRecordsByKey } from './recordQueries'
import { records } from './schema'

// With the `u` flag, a surrogate pair is one code point outside this range.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu

export interface RecordChanges {
  upserts?: RecordDraft[]
  /** A key that is not stored is skipped. A draft always leaves a tombstone. */
  deletions?: (RecordKey | RecordDraft)[]
}

interface SavedChanges {
  savedRecords: SyncRecord[]
  /** The stored versions that `savedRecords` replaced. */
  previousRecords: SyncRecord[]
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

  function findDeletedRecord(key: RecordKey | RecordDraft): RecordDraft | undefined {
    const draft = 'data' in key ? key : undefined
    return previousByKey.get(formatKey(key)) ?? draft
  }

  const deletedRecords = compact(deletions.map(findDeletedRecord))
  const savedRecords: SyncRecord[] = [
    ...upserts.map((draft) => ({
      ...replaceLoneSurrogates(draft),
      updatedAt: getUpdatedAt(draft),
      deleted: false,
    })),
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
  return { savedRecords, previousRecords, inverseChanges }
}

/** Last write wins. A tie goes to the incoming record, so devices adopt the server's choice. */
export async function upsertRecords(
  queries: Queries,
  incomingRecords: SyncRecord[],
): Promise<void> {
  if (incomingRecords.length === 0) return
  await queries.run(sql`
    INSERT INTO ${records} (type, id, body)
    SELECT value ->> 'type', value ->> 'id', value FROM json_each(${JSON.stringify(incomingRecords)})
    WHERE true
    ON CONFLICT (type, id) DO UPDATE SET body = excluded.body
    WHERE excluded.body ->> 'updatedAt' >= body ->> 'updatedAt'`)
}

/** Half of an emoji is not valid UTF-8, so the server would reject its record on every push. */
function replaceLoneSurrogates(draft: RecordDraft): RecordDraft {
  return cloneDeepWith(draft, (value) =>
    typeof value === 'string' ? value.replace(LONE_SURROGATE_PATTERN, '\uFFFD') : undefined,
  )
}

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`
}
