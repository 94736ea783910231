import { describe, expect, it } from 'vitest'

import { indexProgress, replayTopic } from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { getActiveDates, getCurrentStreak, getLongestStreak } from './streak'

describe('getActiveDates', () => {
  it.each([
    [14, false],
    [15, true],
  ])('counts a date with %i study minutes: %s', (minutes, expected) => {
    const activeDates = getActiveDates(new Map(), new Map([['2027-01-09', minutes]]))

    expect(activeDates.has('2027-01-09')).toBe(expected)
  })

  it.each([
    ['revise', ['2027-01-09']],
    ['reset', ['2027-01-09']],
    ['reschedule', []],
  ] as const)('after a completion and a %s gives %j', (action, expectedDates) => {
    const topic = replayTopic(IMPULSE, ['complete', '2027-01-08'], [action, '2027-01-09'])

    expect([...getActiveDates(indexProgress([topic]), new Map())]).toEqual(expectedDates)
  })
})

describe('getCurrentStreak', () => {
  const activeDates = new Set(['2026-12-28', '2026-12-30', '2026-12-31', '2027-01-01'])

  it('counts back from an active today to the first gap', () => {
    expect(getCurrentStreak(activeDates, '2027-01-01')).toBe(3)
  })

  it('continues through a today without activity', () => {
    expect(getCurrentStreak(activeDates, '2027-01-02')).toBe(3)
  })

  it('is 0 after a whole day without activity', () => {
    expect(getCurrentStreak(activeDates, '2027-01-03')).toBe(0)
  })
})

describe('getLongestStreak', () => {
  it('finds an earlier, longer run', () => {
    expect(getLongestStreak(new Set(['2027-01-09', '2027-01-02', '2027-01-01']))).toBe(2)
  })

  it('is 0 without activity', () => {
    expect(getLongestStreak(new Set())).toBe(0)
  })
})
