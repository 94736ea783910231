import { round } from 'es-toolkit'

const NUMBER_FORMAT = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 })

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value)
}

export function pluralize(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`
}

/** `1 topic`, `1,200 topics` */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralize(count, noun)}`
}

export function formatPercent(ratio: number): string {
  // The inner rounding removes floating-point error: 23 / 40 * 100 is 57.49999999999999.
  return `${Math.round(round(ratio * 100, 6))}%`
}

/** 0 when `total` is 0. */
export function getRatio(part: number, total: number): number {
  return total === 0 ? 0 : part / total
}
