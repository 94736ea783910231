import { addDays, toLocalDate, toLocalTime, toTimestamp } from './localDate'
import type { LocalDate, LocalTime, Timestamp } from './localDate'

/** The date that an action belongs to. Hours before `dayStartTime` count for the previous date. */
export function getStudyDate(timestamp: Timestamp, dayStartTime: LocalTime): LocalDate {
  const calendarDate = toLocalDate(timestamp)
  return toLocalTime(timestamp) < dayStartTime ? addDays(calendarDate, -1) : calendarDate
}

export function getNextDayStart(timestamp: Timestamp, dayStartTime: LocalTime): Timestamp {
  return toTimestamp(addDays(getStudyDate(timestamp, dayStartTime), 1), dayStartTime)
}
