import { formatDuration } from '../../text/duration'
import { formatDate, formatRelativeDate } from '../../time/formatDate'
import type { LocalDate } from '../../time/localDate'

/** A chart needs this many points. With fewer, its card explains how to get them. */
export const MIN_CHART_POINTS = 2

export interface ChartPoint {
  value: number
  /** Shown on touch and read by a screen reader, such as `Sat 9 Jan: 3 h`. */
  description: string
  axisLabel: string
}

export function createDurationPoint(
  { date, minutes }: { date: LocalDate; minutes: number },
  today: LocalDate,
): ChartPoint {
  return {
    value: minutes,
    description: `${formatRelativeDate(date, today)}: ${formatDuration(minutes)}`,
    axisLabel: date === today ? 'Today' : formatDate(date, 'weekday'),
  }
}
