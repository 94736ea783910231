import { describe, expect, it } from 'vitest'

import {
  createImportedTopic,
  createMasteredTopic,
  createUpcomingTest,
  indexProgress,
  replayTopic,
} from '../../tests/support/planBuilders'
import { createMockTest } from '../../tests/support/studyBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { CHAPTERS } from '../syllabus/syllabus'
import { addDays } from '../time/localDate'
import { getReadiness, listPendingTests } from './upcomingTests'

const TEST = createUpcomingTest('2027-01-15', [IMPULSE.chapterId])

describe('getReadiness for a test on 15 January', () => {
  it.each([
    [20, '2027-01-05', 1],
    [20, '2027-01-04', 0],
    [21, '2026-11-16', 1],
    [21, '2026-11-15', 0],
  ])('with %i chapters counts a review on %s as %i', (chapterCount, date, expectedCount) => {
    const test = { ...TEST, chapterIds: CHAPTERS.slice(0, chapterCount).map(({ id }) => id) }
    const progressByTopicId = indexProgress([createMasteredTopic(IMPULSE, date)])

    expect(getReadiness(test, progressByTopicId, '2027-01-09').readyTopicCount).toBe(expectedCount)
  })

  it('includes topics that are not started in the total', () => {
    expect(getReadiness(TEST, new Map(), '2027-01-09').topicCount).toBe(10)
  })

  it.each([
    ['prior study', createImportedTopic(IMPULSE)],
    ['a cleared topic', replayTopic(IMPULSE, ['complete', '2027-01-08'], ['clear', '2027-01-08'])],
  ])('does not count %s as ready', (_, topic) => {
    expect(getReadiness(TEST, indexProgress([topic]), '2027-01-09').readyTopicCount).toBe(0)
  })
})

describe('listPendingTests', () => {
  it('lists the earliest test first', () => {
    const earlierTest = createUpcomingTest('2027-01-03', [IMPULSE.chapterId])

    expect(listPendingTests([TEST, earlierTest], [])).toEqual([earlierTest, TEST])
  })

  it('omits a test that has a result', () => {
    expect(listPendingTests([TEST], [createMockTest({ upcomingTestId: TEST.id })])).toEqual([])
  })

  it.each([
    [-1, true],
    [0, false],
    [6, false],
    [7, true],
  ])('given a result of the same name %i days later, keeps the test: %s', (dayCount, isPending) => {
    const takenOn = addDays(TEST.scheduledOn, dayCount)
    const result = createMockTest({ name: TEST.name.toUpperCase(), takenOn })

    expect(listPendingTests([TEST], [result]).includes(TEST)).toBe(isPending)
  })
})
