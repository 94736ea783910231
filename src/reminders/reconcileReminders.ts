import { differenceBy, differenceWith, isEqual } from 'es-toolkit'

import type { Notifier, ScheduledNotification } from '../services/notifier'

/** Makes the pending notifications equal `reminders`, touching only those that differ. */
export async function reconcileReminders(
  notifier: Notifier,
  reminders: ScheduledNotification[],
): Promise<void> {
  const pendingReminders = await notifier.listScheduled()
  for (const { id } of differenceBy(pendingReminders, reminders, (reminder) => reminder.id)) {
    await notifier.cancel(id)
  }
  for (const { id, at, title, body } of differenceWith(reminders, pendingReminders, isEqual)) {
    await notifier.schedule(id, at, title, body)
  }
}
