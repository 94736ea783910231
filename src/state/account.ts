import type { Mutex } from 'async-mutex'
import type { StoreApi } from 'zustand/vanilla'

import type { ApiClient } from '../api/client'
import type { PhotoApi } from '../api/photoApi'
import type { RecordType } from '../api/types'
import type { Authenticator } from '../auth/authenticator'
import type { Milestone } from '../progress/milestone'
import type { NotificationPermission } from '../services/notifier'
import type { Services } from '../services/services'
import type { Database } from '../storage/database'
import type { LocalState } from '../storage/localState'
import type { StudyTimer } from '../study/timer'
import type { OutboxCounts } from '../storage/outbox'
import type { RetryingJob } from '../sync/retryingJob'
import type { Timestamp } from '../time/localDate'
import type { ReadModels } from './readModels'

export interface SnackbarMessage {
  title: string
  detail?: string
  undo?: () => Promise<unknown>
  openSystemSettings?: () => Promise<void>
}

export interface AccountState extends ReadModels, OutboxCounts {
  /** Read at each action, at each day boundary and on resume. */
  now: Timestamp
  localState: LocalState
  /** Increases when a record of that type changes, so that database queries run again. */
  changeCountByType: Partial<Record<RecordType, number>>
  isOnline: boolean
  isSyncing: boolean
  hasSyncFailed: boolean
  pulledRecordCount: number
  notificationPermission: NotificationPermission | null
  snackbar: SnackbarMessage | null
  milestone: Milestone | null
  /** A capped timer, for as long as the sheet that asks for its time is open. */
  timerToConfirm: StudyTimer | null
  /** Set by a notification tap or a 403. The navigator opens the screen and clears it. */
  requestedScreen: 'Revisions' | 'Planner' | 'Paywall' | null
}

/** A signed-in account with its database open. Every action takes one as its first argument. */
export interface Account {
  services: Services
  store: StoreApi<AccountState>
  database: Database
  authenticator: Authenticator
  api: ApiClient
  photoApi: PhotoApi
  /** Held from reading the state to publishing the result, so each action sees the one before. */
  mutex: Mutex
  jobs: Record<'sync' | 'photos' | 'purchase' | 'reminders', RetryingJob>
  /** Stops all background work and closes the database. */
  close(): Promise<void>
}
