import { normalizeInput, parseDecimal } from './parseNumber'

const MINUTES_PATTERN = /^(\d+)(?:\.0)? ?(?:m|mins?|minutes?|मिनट)?\.?$/
const HOURS_PATTERN = /^(\d+|\d*[.,]\d\d?) ?(?:hours?|hrs?|h|घंटा|घंटे)[., ]*(?:and )?(.*)$/
const CLOCK_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)? ?(?:hours?|hrs?|h)?$/
const AMBIGUOUS_PATTERN = /^\d+[.,](?!00|25)[0-5]\d(?!\d)/

/** `45 min`, `6 h`, `1 h 25 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** `3 h 10 m`, for large figures with little room. */
export function formatCompactDuration(totalMinutes: number): string {
  const duration = formatDuration(totalMinutes)
  return totalMinutes > 60 ? duration.replace('min', 'm') : duration
}

/** `42:18`, `1:02:05` */
export function formatStopwatch(elapsedMs: number): string {
  const time = new Date(elapsedMs).toISOString().slice(11, 19)
  return time.replace(/^(00:|0)/, '')
}

/** Reads `90`, `90 min`, `1.5 h`, `1 h 30` and `1:30` as minutes. Returns `NaN` otherwise. */
export function parseDuration(text: string): number {
  if (isAmbiguousDuration(text)) return NaN
  const input = normalizeInput(text).toLowerCase()

  const [, clockHours, clockMinutes] = CLOCK_PATTERN.exec(input) ?? []
  if (clockHours) return Number(clockHours) * 60 + Number(clockMinutes)

  const [, hours, remainder] = HOURS_PATTERN.exec(input) ?? []
  if (hours) return Math.round(parseDecimal(hours) * 60) + parseMinutes(remainder || '0')

  return parseMinutes(input)
}

/** `1.30 hrs` is 78 minutes as a decimal, but is also a common way to write 1 h 30 min. */
export function isAmbiguousDuration(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(normalizeInput(text))
}

export function isTypedInMinutes(text: string): boolean {
  return MINUTES_PATTERN.test(normalizeInput(text).toLowerCase())
}

function parseMinutes(input: string): number {
  return Number(MINUTES_PATTERN.exec(input)?.[1])
}
