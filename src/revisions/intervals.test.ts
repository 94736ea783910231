import { describe, expect, it } from 'vitest'

import { getIntervalsError, listRevisionDates, parseIntervals } from './intervals'

describe('parseIntervals', () => {
  it.each(['2, 5, 9', '2 5 9', '2-5-9', '2 – 5 – 9', '[2,5,9]', ' 2,5,9, ', '२, ५, ९'])(
    'reads %j as 2, 5 and 9',
    (text) => {
      expect(parseIntervals(text)).toEqual([2, 5, 9])
    },
  )
})

describe('getIntervalsError', () => {
  it.each(['1', '365', '1 2 3 4 5 6 7 8'])('accepts %j', (text) => {
    expect(getIntervalsError(text)).toBeNull()
  })

  it.each([
    [' ', 'Enter at least one number of days, like 1, 7, 30.'],
    ['1 2 3 4 5 6 7 8 9', 'Use up to 8 values. This has 9.'],
    ['0, 7', 'Each value must be between 1 and 365 days.'],
    ['1, 366', 'Each value must be between 1 and 365 days.'],
    ['1, -7', 'Each value must be between 1 and 365 days.'],
    ['[2,5,5]', 'The values must increase: 5 comes after 5.'],
    ['7, 1', 'The values must increase: 1 comes after 7.'],
    ['1.5, 7', '“1.5” is not a whole number of days.'],
    ['1, week', '“week” is not a whole number of days.'],
  ])('refuses %j with its cause', (text, expectedMessage) => {
    expect(getIntervalsError(text)).toBe(expectedMessage)
  })
})

describe('listRevisionDates', () => {
  it('counts each interval from the previous revision', () => {
    const dates = listRevisionDates([1, 7, 30], '2027-01-09')

    expect(dates).toEqual(['2027-01-10', '2027-01-17', '2027-02-16'])
  })
})
