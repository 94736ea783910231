import { debounce } from 'es-toolkit'

import { isTaskReminder } from '../reminders/reminderSchedule'
import type { Unsubscribe } from '../services/device'
import { connectLiveUpdates } from '../sync/liveUpdates'
import { getNextDayStart } from '../time/studyDay'
import type { Account } from './account'
import { selectReminderInput } from './selectors'

// Keeps the derivation of 15 daily plans out of startup and the render after an action.
const REMINDER_DEBOUNCE_MS = 500

/** Connects an account to the clock, the network and notifications. */
export function startSubscriptions(account: Account): Unsubscribe {
  return combineSubscriptions([
    subscribeToClock(account),
    subscribeToReminders(account),
    // Last, so an account that fails to open sends no request.
    subscribeToNetwork(account),
  ])
}

function subscribeToClock({ services, store }: Account): Unsubscribe {
  const { clock, lifecycle } = services
  let timer: ReturnType<typeof setTimeout> | undefined

  function refreshClock(): void {
    const now = clock.now()
    clearTimeout(timer)
    timer = setTimeout(
      refreshClock,
      getNextDayStart(now, store.getState().profile.dayStartTime) - now,
    )
    store.setState({ now })
  }

  refreshClock()
  return combineSubscriptions([
    lifecycle.subscribe(refreshClock),
    store.subscribe(({ profile }, previousState) => {
      if (profile.dayStartTime !== previousState.profile.dayStartTime) refreshClock()
    }),
    () => clearTimeout(timer),
  ])
}

function subscribeToNetwork({ authenticator, jobs, services, store }: Account): Unsubscribe {
  const { apiUrl, lifecycle, network } = services
  let isForeground = true
  let disconnect: Unsubscribe | undefined

  function updateConnection(): void {
    disconnect?.()
    disconnect = undefined
    if (!isForeground || !store.getState().isOnline) return

    for (const job of [jobs.sync, jobs.purchase, jobs.photos]) void job.runNow()
    disconnect = connectLiveUpdates({
      apiUrl,
      network,
      getAccessToken: () => authenticator.getCredentials().accessToken,
      syncJob: jobs.sync,
    })
  }

  return combineSubscriptions([
    network.subscribe((isOnline) => {
      store.setState({ isOnline })
      updateConnection()
    }),
    lifecycle.subscribe((isNowForeground) => {
      isForeground = isNowForeground
      updateConnection()
    }),
    () => disconnect?.(),
  ])
}

function subscribeToReminders({ jobs, services, store }: Account): Unsubscribe {
  const requestDebouncedUpdate = debounce(() => jobs.reminders.requestRun(), REMINDER_DEBOUNCE_MS)

  requestDebouncedUpdate()
  return combineSubscriptions([
    store.subscribe((state, previousState) => {
      if (selectReminderInput(state) !== selectReminderInput(previousState))
        requestDebouncedUpdate()
    }),
    services.lifecycle.subscribe(() => void jobs.reminders.runNow()),
    services.notifier.subscribeToTaps((id) => {
      store.setState({ requestedScreen: isTaskReminder(id) ? 'Planner' : 'Revisions' })
    }),
    requestDebouncedUpdate.cancel,
  ])
}

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
