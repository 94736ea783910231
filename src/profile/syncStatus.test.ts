import { expect, it } from 'vitest'

import { toTimestamp } from '../time/localDate'
import { describeSyncStatus } from './syncStatus'

const LAST_SYNCED_AT = toTimestamp('2027-01-08', '21:15')
const SNAPSHOT = {
  now: toTimestamp('2027-01-09', '10:00'),
  isOnline: true,
  hasSyncFailed: false,
  pendingActionCount: 0,
  rejectedRecordCount: 0,
}

it.each([
  [{}, 'Backed up'],
  [{ pendingActionCount: 3 }, 'Backing up'],
  [{ rejectedRecordCount: 1 }, '1 item not backed up'],
  [{ hasSyncFailed: true, pendingActionCount: 3 }, 'Trying to connect'],
  [{ isOnline: false, hasSyncFailed: true }, 'You are offline'],
])('titles %j as %j', (overrides, expectedTitle) => {
  const { title } = describeSyncStatus({ ...SNAPSHOT, ...overrides }, LAST_SYNCED_AT)

  expect(title).toBe(expectedTitle)
})

it('counts pending changes', () => {
  const { detail } = describeSyncStatus({ ...SNAPSHOT, pendingActionCount: 3 }, LAST_SYNCED_AT)

  expect(detail).toBe('3 changes waiting, safe on this phone')
})

it('gives the time of the last sync when nothing is pending', () => {
  expect(describeSyncStatus(SNAPSHOT, LAST_SYNCED_AT).detail).toBe('Last sync: Yesterday, 9:15 pm')
})
