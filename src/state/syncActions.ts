import type { SyncRecord } from '../api/types'
import { getLocalState } from '../storage/localState'
import { syncRecords } from '../sync/syncRecords'
import type { Account } from './account'
import { readStateChanges } from './stateChanges'

/** The attempt of the sync job. Pages pulled before a failure still reach the store. */
export async function syncAccount(account: Account, timeoutCount: number): Promise<void> {
  const { api, database, jobs, services, store } = account
  const pulledRecords: SyncRecord[] = []
  function onRecordsPulled(records: SyncRecord[]): void {
    pulledRecords.push(...records)
    store.setState((state) => ({ pulledRecordCount: state.pulledRecordCount + records.length }))
  }

  let hasSyncFailed = true
  store.setState({ isSyncing: true })
  try {
    await syncRecords({ api, clock: services.clock, database, timeoutCount, onRecordsPulled })
    hasSyncFailed = false
  } finally {
    await publishSyncResult(account, pulledRecords, hasSyncFailed)
  }

  // After a complete sync, only photos can still be pending.
  const { changeCountByType, pendingActionCount } = store.getState()
  if (changeCountByType.topic_photo || pendingActionCount > 0) jobs.photos.requestRun()
}

function publishSyncResult(
  { database, mutex, store }: Account,
  pulledRecords: SyncRecord[],
  hasSyncFailed: boolean,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const changes = await database.read(async (queries) => ({
      ...(await readStateChanges(queries, store.getState(), pulledRecords)),
      localState: await getLocalState(queries),
    }))
    store.setState({ ...changes, hasSyncFailed, isSyncing: false })
  })
}
