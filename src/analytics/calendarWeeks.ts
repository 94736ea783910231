import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { chunk } from 'es-toolkit'

import { addDays, listDates, toLocalDate } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'

/** Consecutive active days within one week. */
interface ActiveRun {
  startIndex: number
  dayCount: number
}

/** The whole Monday-to-Sunday weeks that cover `range`. */
export function listCalendarWeeks(range: DateRange): LocalDate[][] {
  const startDate = getWeekStart(range.startDate)
  const endDate = addDays(getWeekStart(range.endDate), 6)
  return chunk(listDates({ startDate, endDate }), 7)
}

export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)).getTime())
}

export function listActiveRuns(
  week: LocalDate[],
  activeDates: ReadonlySet<LocalDate>,
): ActiveRun[] {
  const runs: ActiveRun[] = []
  for (const [index, date] of week.entries()) {
    if (!activeDates.has(date)) continue
    const lastRun = runs.at(-1)
    if (lastRun && lastRun.startIndex + lastRun.dayCount === index) lastRun.dayCount += 1
    else runs.push({ startIndex: index, dayCount: 1 })
  }
  return runs
}
