import { difference, memoize } from 'es-toolkit'

import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { ProgressByTopicId } from './topicProgress'

export const MIN_STREAK_MINUTES = 15

// A streak is recounted after every action, so each of its dates is parsed only once.
const getPreviousDate = memoize((date: LocalDate) => addDays(date, -1))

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
  return countRunEndingOn(activeDates, activeDates.has(today) ? today : getPreviousDate(today))
}

export function getLongestStreak(activeDates: ReadonlySet<LocalDate>): number {
  const dates = [...activeDates]
  const runEndDates = difference(dates, dates.map(getPreviousDate))
  return Math.max(0, ...runEndDates.map((date) => countRunEndingOn(activeDates, date)))
}

function countRunEndingOn(activeDates: ReadonlySet<LocalDate>, endDate: LocalDate): number {
  let dayCount = 0
  for (let date = endDate; activeDates.has(date); date = getPreviousDate(date)) dayCount += 1
  return dayCount
}
