import { object } from 'yup'

import { createFieldSchema } from '../text/fieldSchemas'
import { normalizeInput } from '../text/parseNumber'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

export const MAX_INTERVAL_COUNT = 8
const MAX_INTERVAL_DAYS = 365

export const intervalsSchema = object({ intervals: createFieldSchema(getIntervalsError) })

/** `2, 5, 9`, `2 5 9`, `2-5-9` and `[2,5,9]` are the same intervals. */
export function parseIntervals(text: string): number[] {
  return splitIntervals(text).map(Number)
}

export function getIntervalsError(text: string): string | null {
  const invalidPart = splitIntervals(text).find((part) => !/^-?\d+$/.test(part))
  if (invalidPart) return `“${invalidPart}” is not a whole number of days.`

  const intervals = parseIntervals(text)
  if (intervals.length === 0) return 'Enter at least one number of days, like 1, 7, 30.'
  if (intervals.length > MAX_INTERVAL_COUNT) {
    return `Use up to ${MAX_INTERVAL_COUNT} values. This has ${intervals.length}.`
  }
  if (intervals.some((days) => days < 1 || days > MAX_INTERVAL_DAYS)) {
    return `Each value must be between 1 and ${MAX_INTERVAL_DAYS} days.`
  }
  const unorderedIndex = intervals.findIndex((days, index) => days <= (intervals[index - 1] ?? 0))
  if (unorderedIndex !== -1) {
    return `The values must increase: ${intervals[unorderedIndex]} comes after ${intervals[unorderedIndex - 1]}.`
  }
  return null
}

/** The revision dates of a topic completed on `completedOn` and always revised on time. */
export function listRevisionDates(intervals: number[], completedOn: LocalDate): LocalDate[] {
  const dates: LocalDate[] = []
  for (const interval of intervals) dates.push(addDays(dates.at(-1) ?? completedOn, interval))
  return dates
}

// A dash after a digit separates values. Any other dash is a minus sign.
function splitIntervals(text: string): string[] {
  return normalizeInput(text)
    .replace(/(\d)\s*-/g, '$1 ')
    .split(/[\s,;/·[\]]+/)
    .filter((part) => part !== '')
}
