import { describe, expect, it } from 'vitest'

import { buildProfile, DEFAULT_PROFILE, getDailyRevisionLimit, getFirstName } from './profile'

describe('buildProfile', () => {
  it('uses the default of each setting that is not stored', () => {
    expect(buildProfile([{ name: 'theme', value: 'dark' }])).toMatchObject({
      theme: 'dark',
      reminderTime: '20:00',
      dayStartTime: '00:00',
      intervals: [1, 7, 30],
    })
  })
})

describe('getDailyRevisionLimit', () => {
  it.each([
    [360, 180],
    [45, 23],
    [30, 20],
  ])('derives from a goal of %i minutes a limit of %i', (dailyGoalMin, expectedMinutes) => {
    expect(getDailyRevisionLimit({ ...DEFAULT_PROFILE, dailyGoalMin })).toBe(expectedMinutes)
  })

  it('prefers a stored limit', () => {
    expect(getDailyRevisionLimit({ ...DEFAULT_PROFILE, dailyRevisionLimitMin: 60 })).toBe(60)
  })
})

describe('getFirstName', () => {
  it.each([
    ['First Last', 'First'],
    ['K. S. First', 'First'],
    ['K.S.First', 'First'],
    ['K S', 'K S'],
    [null, null],
  ])('reads %j as %j', (displayName, expectedName) => {
    expect(getFirstName({ displayName })).toBe(expectedName)
  })
})
