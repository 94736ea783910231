import { formatTimestamp } from '../time/formatDate'
import { MS_PER_MINUTE } from '../time/localDate'
import type { Timestamp } from '../time/localDate'

const LEAD_MINUTES = 30

export function getTaskReminderTime(dueAt: Timestamp): Timestamp {
  return dueAt - LEAD_MINUTES * MS_PER_MINUTE
}

/** Names the calendar date, which after midnight can differ from the task's "Today". */
export function describeTaskReminder(dueAt: Timestamp, now: Timestamp): string {
  const remindAt = getTaskReminderTime(dueAt)
  if (dueAt <= now) return `No reminder: ${formatTimestamp(dueAt)} has passed.`
  if (remindAt <= now) return `No reminder: this is due within ${LEAD_MINUTES} minutes.`
  return `Reminder on ${formatTimestamp(remindAt)}`
}
