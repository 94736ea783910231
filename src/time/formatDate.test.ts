import { describe, expect, it } from 'vitest'

import { formatRelativeDate, formatShortDate, formatTime } from './formatDate'

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09', 'Today'],
    ['2027-01-10', 'Tomorrow'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-11', 'Mon 11 Jan'],
    ['2026-01-09', '9 Jan 2026'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText)
  })
})

describe('formatShortDate', () => {
  it('omits the year 300 days ahead', () => {
    expect(formatShortDate('2027-11-05', '2027-01-09')).toBe('5 Nov')
  })

  it('adds the year 301 days ahead', () => {
    expect(formatShortDate('2027-11-06', '2027-01-09')).toBe('6 Nov 2027')
  })
})

describe('formatTime', () => {
  it.each([
    ['00:00', '12:00 am'],
    ['12:00', '12:00 pm'],
    ['20:05', '8:05 pm'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(formatTime(time)).toBe(expectedText)
  })
})
