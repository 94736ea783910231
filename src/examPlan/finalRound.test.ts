import { describe, expect, it } from 'vitest'

import {
  applyRevisions,
  createDueTopic,
  createImportedTopic,
  createMasteredTopic,
  createPlanInput,
  listTitles,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { getChapter, TOPICS } from '../syllabus/syllabus'
import { addDays } from '../time/localDate'
import { buildDailyPlan } from './dailyPlan'
import {
  countRecentlyReviewedTopics,
  countRoundDays,
  findRoundShortfall,
  getFinalRoundStartDate,
} from './finalRound'
import type { PlanInput } from './planInput'

// 10, 10 and 15 minutes.
const IMPORTED_TOPICS = [IMPULSE, BUFFER_SOLUTIONS, DNA_REPLICATION].map(createImportedTopic)
const LAST_DAY_INPUT = createPlanInput({
  completedTopics: IMPORTED_TOPICS,
  examDate: '2027-01-10',
  limitMinutes: 20,
})

/** The topics that are never revised when each day's extra revisions are done. */
function listMissedTitles(initialInput: PlanInput) {
  let input = initialInput
  while (input.today < input.examDate) {
    const { extraRevisions } = buildDailyPlan(input)
    input = { ...applyRevisions(input, extraRevisions), today: addDays(input.today, 1) }
  }
  return listTitles(input.completedTopics.filter(({ progress }) => progress.stage === 0))
}

describe('the final round', () => {
  it('starts 60 days before the exam', () => {
    expect(getFinalRoundStartDate('2027-05-02')).toBe('2027-03-03')
  })

  it('reaches the last topic of a chapter that takes over a week', () => {
    const completedTopics = getChapter(IMPULSE.chapterId).topics.map(createImportedTopic)
    const input = createPlanInput({ completedTopics, examDate: '2027-02-09', limitMinutes: 20 })

    expect(listMissedTitles(input)).toEqual([])
  })
})

describe('countRoundDays', () => {
  it.each([
    [35, 1],
    [34, 2],
  ])('fits 35 minutes at a limit of %i into %i days', (limitMinutes, expectedCount) => {
    expect(countRoundDays(IMPORTED_TOPICS, limitMinutes)).toBe(expectedCount)
  })

  it('never splits a revision across days', () => {
    const items = [IMPULSE, DNA_REPLICATION, BUFFER_SOLUTIONS].map((topic) => ({ topic }))

    expect(countRoundDays(items, 20)).toBe(3)
  })

  it('is 0 without topics', () => {
    expect(countRoundDays([], 20)).toBe(0)
  })
})

describe('countRecentlyReviewedTopics', () => {
  it.each([
    [60, '2026-11-10', 1],
    [61, '2026-11-09', 0],
  ])('counts a review %i days ago (%s) as %i', (_, date, expectedCount) => {
    const topics = [createMasteredTopic(IMPULSE, date)]

    expect(countRecentlyReviewedTopics(topics, '2027-01-09')).toBe(expectedCount)
  })

  it('does not count prior study', () => {
    expect(countRecentlyReviewedTopics(IMPORTED_TOPICS, '2027-01-09')).toBe(0)
  })
})

describe('findRoundShortfall', () => {
  it('offers the lowest multiple of 10 minutes that fits', () => {
    expect(findRoundShortfall(LAST_DAY_INPUT)).toEqual({
      availableDayCount: 1,
      requiredDayCount: 2,
      requiredLimitMinutes: 40,
    })
  })

  it("offers the same limit after today's list is done", () => {
    const input = applyRevisions(LAST_DAY_INPUT, buildDailyPlan(LAST_DAY_INPUT).extraRevisions)

    expect(findRoundShortfall(input)?.requiredLimitMinutes).toBe(40)
  })

  it('counts the due revision of a topic that the round has already covered', () => {
    const completedTopics = [
      createImportedTopic(IMPULSE),
      createDueTopic(DNA_REPLICATION, '2027-01-09'),
    ]

    expect(findRoundShortfall({ ...LAST_DAY_INPUT, completedTopics })?.requiredLimitMinutes).toBe(
      30,
    )
  })

  it('offers a limit at which the plan reaches every topic', () => {
    const completedTopics = TOPICS.slice(0, 330).map(createImportedTopic)
    const input = createPlanInput({ completedTopics, examDate: '2027-02-21', limitMinutes: 20 })

    const limitMinutes = findRoundShortfall(input)!.requiredLimitMinutes!

    expect(listMissedTitles({ ...input, limitMinutes })).toEqual([])
  })

  it('offers no limit when even the highest is too low', () => {
    const input = { ...LAST_DAY_INPUT, completedTopics: TOPICS.map(createImportedTopic) }

    expect(findRoundShortfall(input)).toMatchObject({ requiredLimitMinutes: null })
  })

  it('has 60 days available before the round starts', () => {
    const input = createPlanInput({
      completedTopics: TOPICS.map(createImportedTopic),
      limitMinutes: 20,
    })

    expect(findRoundShortfall(input)?.availableDayCount).toBe(60)
  })

  it.each<[string, Partial<PlanInput>]>([
    ['the round fits', { limitMinutes: 35 }],
    ['nothing is completed', { completedTopics: [] }],
    ['the exam is today', { examDate: '2027-01-09' }],
    ['the exam has passed', { examDate: '2027-01-01' }],
  ])('is null when %s', (_, overrides) => {
    expect(findRoundShortfall({ ...LAST_DAY_INPUT, ...overrides })).toBeNull()
  })
})
