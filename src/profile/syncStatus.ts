import { formatCount } from '../text/formatNumber'
import { formatRelativeDate, formatTime } from '../time/formatDate'
import { toLocalDate, toLocalTime } from '../time/localDate'
import type { Timestamp } from '../time/localDate'
import type { IconName } from '../ui/Icon'

interface SyncSnapshot {
  now: Timestamp
  isOnline: boolean
  hasSyncFailed: boolean
  pendingActionCount: number
  rejectedRecordCount: number
}

interface SyncDescription {
  icon: IconName
  title: string
  detail: string
}

export function describeSyncStatus(
  snapshot: SyncSnapshot,
  lastSyncedAt: Timestamp | null,
): SyncDescription {
  const { now, isOnline, hasSyncFailed, pendingActionCount, rejectedRecordCount } = snapshot
  const detail =
    pendingActionCount > 0
      ? `${formatCount(pendingActionCount, 'change')} waiting, safe on this phone`
      : describeLastSync(lastSyncedAt ?? now, now)

  if (!isOnline) return { icon: 'cloud-offline-outline', title: 'You are offline', detail }
  if (hasSyncFailed) return { icon: 'cloud-offline-outline', title: 'Trying to connect', detail }
  if (pendingActionCount > 0) return { icon: 'cloud-upload-outline', title: 'Backing up', detail }
  if (rejectedRecordCount > 0) {
    return {
      icon: 'alert-circle-outline',
      title: `${formatCount(rejectedRecordCount, 'item')} not backed up`,
      detail: 'Safe on this phone. We try again when you next open Smaran.',
    }
  }
  return { icon: 'cloud-done-outline', title: 'Backed up', detail }
}

function describeLastSync(lastSyncedAt: Timestamp, now: Timestamp): string {
  const date = formatRelativeDate(toLocalDate(lastSyncedAt), toLocalDate(now))
  return `Last sync: ${date}, ${formatTime(toLocalTime(lastSyncedAt))}`
}
