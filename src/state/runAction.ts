import { isEqual } from 'es-toolkit'

import type { Queries } from '../storage/database'
import { updateLocalState } from '../storage/localState'
import type { LocalState } from '../storage/localState'
import { saveChanges } from '../storage/recordWrites'
import type { RecordChanges } from '../storage/recordWrites'
import { SAVE_FAILED_MESSAGE } from '../text/saveFailedMessage'
import type { LocalDate, Timestamp } from '../time/localDate'
import type { Account, AccountState, SnackbarMessage } from './account'
import { findMilestone } from './findMilestone'
import { selectIntervals, selectTimer, selectToday } from './selectors'
import { readStateChanges } from './stateChanges'

export interface ActionContext {
  state: AccountState
  queries: Queries
  now: Timestamp
  today: LocalDate
  intervals: number[]
  createId(): string
}

export interface ActionResult extends RecordChanges {
  localState?: Partial<LocalState>
  /** Shown in the snackbar, with Undo when the action changed records or the timer. */
  message?: Omit<SnackbarMessage, 'undo'>
}

/** Returns `null` when there is nothing to do, as on the second tap of a double tap. */
type Action = (context: ActionContext) => ActionResult | null | Promise<ActionResult | null>

/**
 * Runs one user action as one transaction, and updates the store only after it commits.
 * Resolves to `false`, and tells the student, when the write fails.
 */
export function runAction(account: Account, action: Action): Promise<boolean> {
  const { database, jobs, mutex, services, store } = account
  return mutex.runExclusive(async () => {
    // An upload or a verification can end after sign-out. The next sign-in repeats it.
    if (database.isClosed()) return false
    try {
      const changes = await database.write((queries) => applyAction(account, queries, action))
      // The clock is read again, because the date can change during the write.
      store.setState({ ...changes, now: services.clock.now() })
    } catch (error) {
      console.error(error)
      // A new object restarts the snackbar's timeout.
      store.setState({ snackbar: { ...SAVE_FAILED_MESSAGE } })
      return false
    }
    const { isOnline, pendingActionCount } = store.getState()
    if (isOnline && pendingActionCount > 0) jobs.sync.requestRun()
    return true
  })
}

async function applyAction(
  account: Account,
  queries: Queries,
  action: Action,
): Promise<Partial<AccountState>> {
  const { clock, random } = account.services
  const now = clock.now()
  const state = { ...account.store.getState(), now }
  const createId = (): string => random.createUuid()
  const result = await action({
    state,
    queries,
    now,
    today: selectToday(state),
    intervals: selectIntervals(state),
    createId,
  })
  if (!result) return {}

  const { savedRecords, previousRecords, inverseChanges } = await saveChanges(queries, result, {
    actionId: createId(),
    now,
  })
  const changes = await readStateChanges(queries, state, savedRecords, previousRecords)

  if (result.localState) {
    await updateLocalState(queries, result.localState)
    changes.localState = { ...state.localState, ...result.localState }
  }
  if (result.message) {
    const nextState = { ...state, ...changes }
    const undo = (): Promise<boolean> => undoAction(account, inverseChanges, state, nextState)
    const canUndo = savedRecords.length > 0 || selectTimer(nextState) !== selectTimer(state)
    changes.snackbar = canUndo ? { ...result.message, undo } : result.message
    changes.milestone = findMilestone(state, nextState, savedRecords)
  }
  return changes
}

/** Also restores a timer that the action replaced, unless the timer has changed again since. */
function undoAction(
  account: Account,
  inverseChanges: RecordChanges,
  previousState: AccountState,
  nextState: AccountState,
): Promise<boolean> {
  return runAction(account, ({ state }) =>
    isEqual(selectTimer(state), selectTimer(nextState))
      ? { ...inverseChanges, localState: { timer: selectTimer(previousState) } }
      : inverseChanges,
  )
}
