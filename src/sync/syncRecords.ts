import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import type { SyncRecord } from '../api/types'
import type { Clock } from '../services/device'
import type { Database } from '../storage/database'
import { getLocalState, updateLocalState } from '../storage/localState'
import { enqueueAllRecords } from '../storage/outbox'
import { requeueUploadedPhotos } from '../storage/photoStore'
import { upsertRecords } from '../storage/recordWrites'
import { getTransferLimit } from './backoff'
import { pushOutbox } from './pushOutbox'

const MAX_PAGE_RECORDS = 2000

interface SyncOptions {
  api: ApiClient
  clock: Clock
  database: Database
  timeoutCount: number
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

async function pullPage(options: SyncOptions): Promise<PageResult> {
  const { api, clock, database, timeoutCount, onRecordsPulled } = options
  const initialState = await database.read(getLocalState)
  const limit = getTransferLimit(MAX_PAGE_RECORDS, timeoutCount)
  const query = { since: initialState.syncCursor, limit }
  const page = readData(await api.GET('/sync/pull', { params: { query } }))
  const { records, cursor, hasMore, syncEpoch, premiumExpiresAt } = page
  const hasEpochChanged = initialState.syncEpoch !== null && initialState.syncEpoch !== syncEpoch

  await database.write(async (queries) => {
    // A purchase that was verified during the request is newer than this page.
    const currentState = await getLocalState(queries)
    const isPageCurrent = currentState.premiumExpiresAt === initialState.premiumExpiresAt
    const accountState = isPageCurrent ? { syncEpoch, premiumExpiresAt } : { syncEpoch }

    if (hasEpochChanged) {
      // The server may lack records and photos that this phone still has.
      await enqueueAllRecords(queries, syncEpoch)
      await requeueUploadedPhotos(queries)
      await updateLocalState(queries, { ...accountState, syncCursor: 0 })
    } else {
      const lastSyncedAt = hasMore ? initialState.lastSyncedAt : clock.now()
      await upsertRecords(queries, records)
      await updateLocalState(queries, { ...accountState, syncCursor: cursor, lastSyncedAt })
    }
  })

  if (hasEpochChanged) return 'epoch_changed'
  onRecordsPulled(records)
  return hasMore ? 'has_more' : 'complete'
}
