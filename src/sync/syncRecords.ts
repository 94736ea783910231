import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import type { SyncRecord } from '../api/types'
import type { Clock } from '../services/device'
import type { Database } from '../storage/database'
import { getLocalState, updateLocalState } from '../storage/localState'
import { enqueueAllRecords } from '../storage/outbox'
import { upsertRecords } from '../storage/recordWrites'
import { pushOutbox } from './pushOutbox'

interface SyncOptions {
  api: ApiClient
  clock: Clock
  database: Database
  failureCount: number
  /** Called after each page has been committed. */
  onRecordsPulled(records: SyncRecord[]): void
}

type PageResult = 'has_more' | 'complete' | 'epoch_changed'

/** Pushes until the outbox is empty, then pulls to the last page. Run only one at a time. */
export async function syncRecords(options: SyncOptions): Promise<void> {
  await pushOutbox(options)

  let result = await pullPage(options)
  while (result === 'has_more') result = await pullPage(options)

  if (result === 'epoch_changed') await syncRecords(options)
}

async function pullPage({
  api,
  clock,
  database,
  onRecordsPulled,
}: SyncOptions): Promise<PageResult> {
  const localState = await database.read(getLocalState)
  const query = { since: localState.syncCursor }
  const page = readData(await api.GET('/sync/pull', { params: { query } }))
  const { records, cursor, hasMore, syncEpoch, premiumExpiresAt } = page

  // A new epoch means that the server may lack records which this phone still has.
  if (localState.syncEpoch !== null && localState.syncEpoch !== syncEpoch) {
    await database.write(async (queries) => {
      await updateLocalState(queries, { syncCursor: 0, syncEpoch, premiumExpiresAt })
      await enqueueAllRecords(queries, syncEpoch)
    })
    return 'epoch_changed'
  }

  const lastSyncedAt = hasMore ? localState.lastSyncedAt : clock.now()
  await database.write(async (queries) => {
    await upsertRecords(queries, records)
    await updateLocalState(queries, {
      syncCursor: cursor,
      syncEpoch,
      premiumExpiresAt,
      lastSyncedAt,
    })
  })
  onRecordsPulled(records)
  return hasMore ? 'has_more' : 'complete'
}
