import { differenceBy, differenceWith, isEqual } from 'es-toolkit'

import type { Notifier, Reminder } from '../services/notifier'
import type { Timestamp } from '../time/localDate'

/** Cancels what `reminders` omits, and schedules each future reminder that is new or changed. */
export async function reconcileReminders(
  notifier: Notifier,
  reminders: Reminder[],
  now: Timestamp,
): Promise<void> {
  const pendingReminders = await notifier.listScheduled()
  for (const { id } of differenceBy(pendingReminders, reminders, (reminder) => reminder.id)) {
    await notifier.cancel(id)
  }
  for (const { id, at, title, body } of differenceWith(reminders, pendingReminders, isEqual)) {
    if (at > now) await notifier.schedule(id, at, title, body)
  }
}
