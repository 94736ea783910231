import { uniq } from 'es-toolkit'

import type { SyncRecord } from '../api/types'
import type { Queries } from '../storage/database'
import { getOutboxCounts } from '../storage/outbox'
import type { AccountState } from './account'
import { reloadReadModels } from './readModels'

/** The parts of the state that `changedRecords` make stale, read again from the database. */
export async function readStateChanges(
  queries: Queries,
  state: AccountState,
  changedRecords: SyncRecord[],
  previousRecords?: SyncRecord[],
): Promise<Partial<AccountState>> {
  const changeCountByType = { ...state.changeCountByType }
  for (const type of uniq(changedRecords.map((record) => record.type))) {
    changeCountByType[type] = (changeCountByType[type] ?? 0) + 1
  }
  return {
    ...(await reloadReadModels(queries, state, changedRecords, previousRecords)),
    ...(await getOutboxCounts(queries)),
    changeCountByType,
  }
}
