import { expect, it } from 'vitest'

import { getCalendarRange, getPeriodRange, requiresPremium } from './period'

it.each([
  ['week', 0, '2027-01-03', '2027-01-09'],
  ['week', 1, '2026-12-27', '2027-01-02'],
  ['month', 0, '2026-12-11', '2027-01-09'],
  ['month', 1, '2026-11-11', '2026-12-10'],
] as const)('runs the %s at offset %i from %s to %s', (unit, offset, startDate, endDate) => {
  expect(getPeriodRange({ unit, offset }, '2027-01-09')).toEqual({ startDate, endDate })
})

it.each([
  ['week', 0, false],
  ['week', 1, true],
  ['month', 0, true],
] as const)('requires premium for the %s at offset %i: %s', (unit, offset, expected) => {
  expect(requiresPremium({ unit, offset })).toBe(expected)
})

it('extends the calendar of a week to three calendar weeks', () => {
  expect(getCalendarRange({ startDate: '2027-01-03', endDate: '2027-01-09' }).startDate).toBe(
    '2026-12-21',
  )
})

it('does not extend the calendar of a month', () => {
  expect(getCalendarRange({ startDate: '2026-12-11', endDate: '2027-01-09' }).startDate).toBe(
    '2026-12-11',
  )
})
