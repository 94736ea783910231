import { range, sortBy } from 'es-toolkit'

import { buildDailyPlan } from '../examPlan/dailyPlan'
import type { PlanInput } from '../examPlan/planInput'
import { getDueTimestamp } from '../planner/task'
import type { Task } from '../planner/task'
import type { Reminder } from '../services/notifier'
import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { formatTime } from '../time/formatDate'
import { addDays, toLocalDate, toLocalTime, toTimestamp } from '../time/localDate'
import type { LocalTime, Timestamp } from '../time/localDate'
import { getStudyDate } from '../time/studyDay'
import { getTaskReminderTime } from './taskReminder'

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60
const DAILY_REMINDER_DAYS = 15
const TASK_ID_PREFIX = 'task:'

export interface ReminderInput {
  planInput: PlanInput
  tasks: Task[]
  reminderTime: LocalTime
  dayStartTime: LocalTime
}

/** Every reminder that should be pending, assuming that the app is not opened again. */
export function listReminders(input: ReminderInput, now: Timestamp): Reminder[] {
  const dailyReminders = listDailyReminders(input, now).filter(({ at }) => at > now)
  return [...dailyReminders, ...listTaskReminders(input, now)].slice(0, MAX_REMINDER_COUNT)
}

export function isTaskReminder(reminderId: string): boolean {
  return reminderId.startsWith(TASK_ID_PREFIX)
}

function listDailyReminders(input: ReminderInput, now: Timestamp): Reminder[] {
  return range(DAILY_REMINDER_DAYS).flatMap((dayOffset) => {
    const date = addDays(toLocalDate(now), dayOffset)
    const at = toTimestamp(date, input.reminderTime)
    const plan = buildDailyPlan({ ...input.planInput, today: getStudyDate(at, input.dayStartTime) })
    if (plan.remainingCount === 0) return []
    return {
      id: `revisions:${date}`,
      at,
      title: `${formatCount(plan.remainingCount, 'revision')} due`,
      body: plan.hasBacklog
        ? 'You need not do them all today. Catch up spreads them out.'
        : `About ${formatDuration(plan.remainingMinutes)} keeps what you learnt fresh.`,
    }
  })
}

// Android can deliver late, so a reminder stays listed until its task is due, and its text names
// the clock time instead of the time left.
function listTaskReminders({ tasks, dayStartTime }: ReminderInput, now: Timestamp): Reminder[] {
  const reminders = tasks.flatMap((task) => {
    const dueAt = getDueTimestamp(task, dayStartTime)
    if (task.status === 'done' || dueAt === null || dueAt <= now) return []
    return {
      id: TASK_ID_PREFIX + task.id,
      at: getTaskReminderTime(dueAt),
      title: task.title,
      body: `Due at ${formatTime(toLocalTime(dueAt))}`,
    }
  })
  return sortBy(reminders, ['at'])
}
