import { describe, expect, it } from 'vitest'

import {
  createImportedTopic,
  createMasteredTopic,
  indexProgress,
} from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { getLevel, getLevelProgress, getTotalXp } from './xp'

describe('getTotalXp', () => {
  it('gives 10 for a topic and 5 for each of its revisions', () => {
    const progressByTopicId = indexProgress([createMasteredTopic(IMPULSE, '2027-01-09')])

    expect(getTotalXp(progressByTopicId, new Map())).toBe(25)
  })

  it('gives 10 for prior study', () => {
    expect(getTotalXp(indexProgress([createImportedTopic(IMPULSE)]), new Map())).toBe(10)
  })

  it.each([
    [9, 0],
    [10, 1],
    [75, 7],
  ])('converts %i study minutes to %i XP', (minutes, expectedXp) => {
    expect(getTotalXp(new Map(), new Map([['2027-01-09', minutes]]))).toBe(expectedXp)
  })

  it('sums the minutes of all dates before rounding', () => {
    const minutesByDate = new Map(Object.entries({ '2027-01-08': 15, '2027-01-09': 15 }))

    expect(getTotalXp(new Map(), minutesByDate)).toBe(3)
  })
})

describe('levels', () => {
  it.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [399, 2],
    [400, 3],
  ])('puts %i XP at level %i', (totalXp, expectedLevel) => {
    expect(getLevel(totalXp)).toBe(expectedLevel)
  })

  it('measures progress from the start of the current level', () => {
    expect(getLevelProgress(250)).toEqual({ level: 2, nextLevelXp: 400, ratio: 0.5 })
  })
})
