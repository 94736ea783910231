import { describe, expect, it } from 'vitest'

import { toTimestamp } from './localDate'
import { getNextDayStart, getStudyDate } from './studyDay'

describe('getStudyDate', () => {
  it.each([
    ['00:00', '00:00', '2027-01-10'],
    ['23:59', '00:00', '2027-01-10'],
    ['03:59', '04:00', '2027-01-09'],
    ['04:00', '04:00', '2027-01-10'],
  ])('assigns 10 January %s with day start %s to %s', (time, dayStartTime, expectedDate) => {
    expect(getStudyDate(toTimestamp('2027-01-10', time), dayStartTime)).toBe(expectedDate)
  })
})

describe('getNextDayStart', () => {
  it('is on the same calendar date before the day start', () => {
    const timestamp = getNextDayStart(toTimestamp('2027-01-10', '01:00'), '04:00')

    expect(timestamp).toBe(toTimestamp('2027-01-10', '04:00'))
  })

  it('is a full day later at the day start itself', () => {
    const timestamp = getNextDayStart(toTimestamp('2027-01-10', '00:00'), '00:00')

    expect(timestamp).toBe(toTimestamp('2027-01-11', '00:00'))
  })
})
