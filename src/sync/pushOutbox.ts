import { takeWhile } from 'es-toolkit'

import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import type { Database } from '../storage/database'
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
  const rejectedRecords = await sendBatch(api, batch)
  await database.write(async (queries) => {
    for (const { index, reason } of rejectedRecords) {
      const entry = batch[index]
      if (entry) await markEntryRejected(queries, entry.sequence, reason)
    }
    await deleteAcceptedEntries(queries, Math.max(...batch.map((entry) => entry.sequence)))
  })
}

/** Resolves to the records that the server did not store. */
async function sendBatch(
  api: ApiClient,
  batch: OutboxEntry[],
): Promise<{ index: number; reason: string }[]> {
  const result = await api.POST('/sync/push', {
    body: { records: batch.map((entry) => entry.record) },
  })
  // Retrying cannot help a full account, and would keep it from ever pulling.
  if (result.error?.code === 'record_quota_exceeded') {
    const reason = result.error.message
    return batch.map((_entry, index) => ({ index, reason }))
  }
  return readData(result).rejectedRecords
}
