import { takeWhile } from 'es-toolkit'

import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import type { Database, Queries } from '../storage/database'
import { getLocalState, updateLocalState } from '../storage/localState'
import { deleteAcceptedEntries, listOutboxEntries, markEntryRejected } from '../storage/outbox'
import type { OutboxEntry } from '../storage/outbox'
import { getTransferLimit } from './backoff'

const MAX_BATCH_RECORDS = 2000
const MAX_BATCH_BYTES = 512 * 1024

interface PushOptions {
  api: ApiClient
  database: Database
  timeoutCount: number
}

export async function pushOutbox({ api, database, timeoutCount }: PushOptions): Promise<void> {
  const maxByteCount = getTransferLimit(MAX_BATCH_BYTES, timeoutCount)
  let batch = await readBatch(database, maxByteCount)
  while (batch.length > 0) {
    await pushBatch(api, database, batch)
    batch = await readBatch(database, maxByteCount)
  }
}

/** Holds at least one entry unless the outbox is empty. */
async function readBatch(database: Database, maxByteCount: number): Promise<OutboxEntry[]> {
  const entries = await database.read((queries) => listOutboxEntries(queries, MAX_BATCH_RECORDS))
  let byteCount = 0
  return takeWhile(entries, (entry, index) => {
    byteCount += entry.byteCount
    return index === 0 || byteCount <= maxByteCount
  })
}

async function pushBatch(api: ApiClient, database: Database, batch: OutboxEntry[]): Promise<void> {
  const result = await api.POST('/sync/push', {
    body: { records: batch.map((entry) => entry.record) },
  })
  // Retrying cannot help a full account, and would keep it from ever pulling.
  if (result.error?.code === 'record_quota_exceeded') {
    const reason = result.error.message
    const rejectedRecords = batch.map((_entry, index) => ({ index, reason }))
    return database.write((queries) => dequeueBatch(queries, batch, rejectedRecords))
  }

  const { rejectedRecords, previousCursor, cursor } = readData(result)
  await database.write(async (queries) => {
    await dequeueBatch(queries, batch, rejectedRecords)
    // A device that has pulled everything before this batch need not download the batch again.
    const { syncCursor, syncEpoch } = await getLocalState(queries)
    if (syncEpoch !== null && syncCursor === previousCursor) {
      await updateLocalState(queries, { syncCursor: cursor })
    }
  })
}

async function dequeueBatch(
  queries: Queries,
  batch: OutboxEntry[],
  rejectedRecords: { index: number; reason: string }[],
): Promise<void> {
  for (const { index, reason } of rejectedRecords) {
    const entry = batch[index]
    if (entry) await markEntryRejected(queries, entry.sequence, reason)
  }
  await deleteAcceptedEntries(queries, Math.max(...batch.map((entry) => entry.sequence)))
}
