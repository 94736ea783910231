import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

/** A date on the student's calendar, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string

/** A wall-clock time, as 24-hour `HH:mm`. String order is time order. */
export type LocalTime = string

/** Milliseconds since the Unix epoch. */
export type Timestamp = number

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate
  endDate: LocalDate
}

export const MS_PER_MINUTE = 60_000
const MS_PER_DAY = 86_400_000

// `Date.parse` reads a date-only string as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10)
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index))
}

export function toLocalDate(timestamp: Timestamp): LocalDate {
  return formatISO(timestamp, { representation: 'date' })
}

export function toLocalTime(timestamp: Timestamp): LocalTime {
  return formatISO(timestamp, { representation: 'time' }).slice(0, 5)
}

export function toTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return parseISO(`${date}T${time}`).getTime()
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate
}
