import { chunk } from 'es-toolkit'

import { addDays, listDates } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'

/** The whole Monday-to-Sunday weeks that cover `range`. */
export function listCalendarWeeks(range: DateRange): LocalDate[][] {
  const startDate = getWeekStart(range.startDate)
  const endDate = addDays(getWeekStart(range.endDate), 6)
  return chunk(listDates({ startDate, endDate }), 7)
}

export function getWeekStart(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7
  return addDays(date, -daysSinceMonday)
}
