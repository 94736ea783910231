import { and, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm'

import type { RecordKey, SyncRecord } from '../api/types'
import type { Queries } from './database'
import { selectKeys } from './recordQueries'
import { outbox, photos, records } from './schema'

export interface OutboxEntry {
  sequence: number
  record: SyncRecord
  byteCount: number
}

export interface OutboxCounts {
  pendingActionCount: number
  rejectedRecordCount: number
}

/** Queuing a record again gives it a new sequence number, so a push in flight cannot dequeue it. */
export async function enqueueRecords(
  queries: Queries,
  keys: RecordKey[],
  actionId: string,
): Promise<void> {
  await queries.run(sql`
    REPLACE INTO ${outbox} (type, id, action_id) SELECT type, id, ${actionId} FROM (${selectKeys(keys)})`)
}

export async function enqueueAllRecords(queries: Queries, actionId: string): Promise<void> {
  await queries.run(sql`
    REPLACE INTO ${outbox} (type, id, action_id) SELECT type, id, ${actionId} FROM ${records}`)
}

export function listOutboxEntries(queries: Queries, limit: number): Promise<OutboxEntry[]> {
  return queries
    .select({
      sequence: outbox.sequence,
      record: records.body,
      byteCount: sql<number>`octet_length(${records.body})`,
    })
    .from(outbox)
    .innerJoin(records, and(eq(records.type, outbox.type), eq(records.id, outbox.id)))
    .where(isNull(outbox.rejectionReason))
    .orderBy(outbox.sequence)
    .limit(limit)
}

export async function markEntryRejected(
  queries: Queries,
  sequence: number,
  rejectionReason: string,
): Promise<void> {
  await queries.update(outbox).set({ rejectionReason }).where(eq(outbox.sequence, sequence))
}

export async function deleteAcceptedEntries(queries: Queries, lastSequence: number): Promise<void> {
  await queries
    .delete(outbox)
    .where(and(lte(outbox.sequence, lastSequence), isNull(outbox.rejectionReason)))
}

export async function requeueRejectedEntries(queries: Queries): Promise<void> {
  await queries
    .update(outbox)
    .set({ rejectionReason: null })
    .where(isNotNull(outbox.rejectionReason))
}

/** A photo enters the outbox only after its upload, so until then it counts as one action. */
export async function getOutboxCounts(queries: Queries): Promise<OutboxCounts> {
  const queuedActionCount = sql`count(DISTINCT ${outbox.actionId}) FILTER (WHERE ${isNull(outbox.rejectionReason)})`
  const pendingPhotoCount = sql`(SELECT count(*) FROM ${photos} WHERE ${eq(photos.uploadStatus, 'pending')})`
  const [counts] = await queries
    .select({
      pendingActionCount: sql<number>`${queuedActionCount} + ${pendingPhotoCount}`,
      rejectedRecordCount: sql<number>`count(${outbox.rejectionReason})`,
    })
    .from(outbox)
  return counts ?? { pendingActionCount: 0, rejectedRecordCount: 0 }
}
