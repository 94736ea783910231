import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { formatCompactDuration, formatDuration, formatStopwatch, parseDuration } from './duration'

describe('parseDuration', () => {
  it.each([
    '90',
    '90.0',
    '90m',
    '90 mins.',
    '90\u00A0Minutes',
    '९०',
    '९० मिनट',
    '1.5 hrs',
    '1,5 h',
    '1h30',
    '1 h 30 min',
    '1 hr, 30 min',
    '1 hour and 30 minutes',
    '1 घंटा 30 मिनट',
    '1:30',
    '1:30 hrs',
    '01:30:00',
  ])('reads %j as 90 minutes', (text) => {
    expect(parseDuration(text)).toBe(90)
  })

  it.each([
    ['.5 h', 30],
    ['0.75 h', 45],
    ['1.25 h', 75],
    ['2.00 hrs', 120],
  ])('reads the decimal hours %j as %i minutes', (text, expected) => {
    expect(parseDuration(text)).toBe(expected)
  })

  it.each(['', 'h', '1.5', '1.30 hrs', '2.15 h', '1,000 h', '2-3 h', '1½ h', '1:75', '-5', '45 s'])(
    'rejects %j',
    (text) => {
      expect(parseDuration(text)).toBeNaN()
    },
  )

  it.each([formatDuration, formatCompactDuration])('reads back the output of %o', (format) => {
    const durations = range(961)

    expect(durations.map(format).map(parseDuration)).toEqual(durations)
  })
})

it.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [85, '1 h 25 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected)
})

it.each([
  [45, '45 min'],
  [190, '3 h 10 m'],
])('formats %i minutes compactly as %s', (minutes, expected) => {
  expect(formatCompactDuration(minutes)).toBe(expected)
})

it.each([
  [999, '00:00'],
  [3_599_000, '59:59'],
  [3_725_000, '1:02:05'],
  [36_000_000, '10:00:00'],
])('formats %i ms on the stopwatch as %s', (elapsedMs, expected) => {
  expect(formatStopwatch(elapsedMs)).toBe(expected)
})
