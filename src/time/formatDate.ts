import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

import { countDaysBetween, toTimestamp } from './localDate'
import type { LocalDate, LocalTime, Timestamp } from './localDate'

const DATE_PATTERNS = {
  weekday: 'EEE', // Sat
  weekdayName: 'EEEE', // Saturday
  dayOfMonth: 'd', // 9
  dayMonth: 'd MMM', // 9 Jan
  monthYear: 'MMMM yyyy', // January 2027
  weekdayDayMonth: 'EEE d MMM', // Sat 9 Jan
  dayMonthYear: 'd MMM yyyy', // 9 Jan 2027
  full: 'EEEE d MMMM yyyy', // Saturday 9 January 2027
}
const TIME_PATTERN = 'h:mm aaa'

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style])
}

/** `9 Jan`, with the year when the date is far enough from `today` to be ambiguous. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isDistantDate(date, today) ? 'dayMonthYear' : 'dayMonth')
}

/** `Today`, `Tomorrow`, `Yesterday`, `Sat 9 Jan` or, for a distant date, `9 Jan 2026`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date)
  if (dayOffset === 0) return 'Today'
  if (dayOffset === 1) return 'Tomorrow'
  if (dayOffset === -1) return 'Yesterday'
  return formatDate(date, isDistantDate(date, today) ? 'dayMonthYear' : 'weekdayDayMonth')
}

/** `6:00 pm` */
export function formatTime(time: LocalTime): string {
  return format(toTimestamp('2000-01-01', time), TIME_PATTERN)
}

/** `Sat 9 Jan, 6:00 pm` */
export function formatTimestamp(timestamp: Timestamp): string {
  return format(timestamp, `${DATE_PATTERNS.weekdayDayMonth}, ${TIME_PATTERN}`)
}

function isDistantDate(date: LocalDate, today: LocalDate): boolean {
  return Math.abs(countDaysBetween(today, date)) > 300
}
