import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { ProgressByTopicId } from './topicProgress'

export const MIN_STREAK_MINUTES = 15

/** The dates that count towards a streak. */
export function getActiveDates(
  progressByTopicId: ProgressByTopicId,
  studyMinutesByDate: ReadonlyMap<LocalDate, number>,
): ReadonlySet<LocalDate> {
  const activeDates = new Set<LocalDate>()
  for (const [date, minutes] of studyMinutesByDate) {
    if (minutes >= MIN_STREAK_MINUTES) activeDates.add(date)
  }
  for (const { revisionDates } of progressByTopicId.values()) {
    for (const date of revisionDates) activeDates.add(date)
  }
  return activeDates
}

/** Today is not over, so an inactive today does not end the streak. */
export function getCurrentStreak(activeDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  return countRunEndingOn(activeDates, activeDates.has(today) ? today : addDays(today, -1))
}

export function getLongestStreak(activeDates: ReadonlySet<LocalDate>): number {
  const runEndDates = [...activeDates].filter((date) => !activeDates.has(addDays(date, 1)))
  return Math.max(0, ...runEndDates.map((date) => countRunEndingOn(activeDates, date)))
}

function countRunEndingOn(activeDates: ReadonlySet<LocalDate>, endDate: LocalDate): number {
  let dayCount = 0
  while (activeDates.has(addDays(endDate, -dayCount))) dayCount += 1
  return dayCount
}
