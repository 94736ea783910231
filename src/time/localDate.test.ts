import { afterEach, describe, expect, it, vi } from 'vitest'

import {
  addDays,
  countDaysBetween,
  isInRange,
  listDates,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from './localDate'

afterEach(() => vi.unstubAllEnvs())

describe('addDays', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate)
  })

  it('moves one date over a 25-hour day', () => {
    vi.stubEnv('TZ', 'America/New_York')

    expect(addDays('2027-11-07', 1)).toBe('2027-11-08')
  })
})

describe('countDaysBetween', () => {
  it.each([
    ['2027-05-02', 113],
    ['2027-01-09', 0],
    ['2027-01-08', -1],
  ])('counts from 9 January to %s as %i', (endDate, expectedCount) => {
    expect(countDaysBetween('2027-01-09', endDate)).toBe(expectedCount)
  })

  it('counts a 23-hour day as one day', () => {
    vi.stubEnv('TZ', 'America/New_York')

    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1)
  })
})

describe('date ranges', () => {
  const range = { startDate: '2027-01-30', endDate: '2027-02-01' }

  it('lists both ends', () => {
    expect(listDates(range)).toEqual(['2027-01-30', '2027-01-31', '2027-02-01'])
  })

  it.each([
    ['2027-01-29', false],
    ['2027-01-30', true],
    ['2027-02-01', true],
    ['2027-02-02', false],
  ])('reports %s as in range: %s', (date, expected) => {
    expect(isInRange(date, range)).toBe(expected)
  })
})

describe('timestamps in Asia/Kolkata', () => {
  const timestamp = Date.parse('2027-01-09T23:30:00Z')

  it('gives the local date while UTC is a day behind', () => {
    expect(toLocalDate(timestamp)).toBe('2027-01-10')
  })

  it('gives the local time', () => {
    expect(toLocalTime(timestamp)).toBe('05:00')
  })

  it('reads a date and time as local', () => {
    expect(toTimestamp('2027-01-10', '05:00')).toBe(timestamp)
  })
})
