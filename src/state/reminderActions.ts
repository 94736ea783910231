import { reconcileReminders } from '../reminders/reconcileReminders'
import { listReminders } from '../reminders/reminderSchedule'
import type { Account } from './account'
import { selectReminderInput } from './selectors'

/** The attempt of the reminders job. It also rereads the permission, which the student can change. */
export async function updateReminders({ services, store }: Account): Promise<void> {
  const { clock, notifier } = services
  const notificationPermission = await notifier.permission()
  store.setState({ notificationPermission })
  if (notificationPermission !== 'granted') return
  const now = clock.now()
  const reminders = listReminders(selectReminderInput(store.getState()), now)
  await reconcileReminders(notifier, reminders, now)
}

/** Prompts only when the system still allows a prompt. */
export async function promptForNotifications({ services, jobs }: Account): Promise<void> {
  if ((await services.notifier.permission()) !== 'undetermined') return
  await services.notifier.requestPermission()
  await jobs.reminders.runNow()
}

export function enableNotifications(account: Account): Promise<void> {
  const isDenied = account.store.getState().notificationPermission === 'denied'
  return isDenied ? account.services.openSystemSettings() : promptForNotifications(account)
}
