import { addDays } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'
import { getWeekStart } from './calendarWeeks'

export const DAYS_PER_PERIOD = { week: 7, month: 30 }

export interface Period {
  unit: 'week' | 'month'
  /** 0 ends today, 1 is the period before it, and so on. */
  offset: number
}

export const CURRENT_WEEK: Period = { unit: 'week', offset: 0 }
export const CURRENT_MONTH: Period = { unit: 'month', offset: 0 }

export function getPeriodRange({ unit, offset }: Period, today: LocalDate): DateRange {
  const dayCount = DAYS_PER_PERIOD[unit]
  const endDate = addDays(today, -offset * dayCount)
  return { startDate: addDays(endDate, 1 - dayCount), endDate }
}

export function requiresPremium({ unit, offset }: Period): boolean {
  return unit !== 'week' || offset > 0
}

/** Extends a short period backwards, so that the streak calendar shows at least three weeks. */
export function getCalendarRange({ startDate, endDate }: DateRange): DateRange {
  const minimumStartDate = getWeekStart(addDays(endDate, -14))
  return { startDate: startDate < minimumStartDate ? startDate : minimumStartDate, endDate }
}
