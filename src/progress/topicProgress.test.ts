import { describe, expect, it } from 'vitest'

import { createEventRecords, replayTopic } from '../../tests/support/planBuilders'
import type { TopicStep } from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { buildTopicProgress, canRevise, getDueDate, getLastReviewDate } from './topicProgress'

function createProgress(...steps: TopicStep[]) {
  return replayTopic(IMPULSE, ...steps).progress
}

/** Two offline devices act on a topic that was completed on 1 January. */
function mergeSteps(firstStep: TopicStep, secondStep: TopicStep) {
  const earlierRecords = createEventRecords(IMPULSE, [['complete', '2027-01-01']])
  return buildTopicProgress([
    ...createEventRecords(IMPULSE, [firstStep], { earlierRecords }),
    ...createEventRecords(IMPULSE, [secondStep], { earlierRecords, idPrefix: 'b' }).slice(1),
  ])
}

describe('buildTopicProgress', () => {
  it('is undefined without events', () => {
    expect(buildTopicProgress([])).toBeUndefined()
  })

  it('prefers a revision to a later reschedule of the previous stage', () => {
    const progress = mergeSteps(['revise', '2027-01-02'], ['reschedule', '2027-01-03'])

    expect(progress).toMatchObject({ stage: 1, nextReviewOn: '2027-01-09' })
  })

  it('prefers a new cycle to a higher stage', () => {
    const progress = mergeSteps(['clear', '2027-01-02'], ['revise', '2027-01-03'])

    expect(progress?.status).toBe('not_started')
  })

  it('breaks a tie by the greater id', () => {
    const progress = mergeSteps(['revise', '2027-01-03'], ['revise', '2027-01-02'])

    expect(progress?.nextReviewOn).toBe('2027-01-09')
  })

  it('lists two revisions on one date once', () => {
    const progress = mergeSteps(['revise', '2027-01-02'], ['reset', '2027-01-02'])

    expect(progress?.revisionDates).toEqual(['2027-01-02'])
  })
})

describe('getDueDate', () => {
  it('keeps a schedule recorded tomorrow', () => {
    expect(getDueDate(createProgress(['complete', '2027-01-10']), '2027-01-09')).toBe('2027-01-11')
  })

  it('is today for a schedule recorded after tomorrow', () => {
    expect(getDueDate(createProgress(['complete', '2027-01-11']), '2027-01-09')).toBe('2027-01-09')
  })

  it('is null for prior study recorded after tomorrow', () => {
    expect(getDueDate(createProgress(['import', '2030-01-09']), '2027-01-09')).toBeNull()
  })
})

describe('getLastReviewDate', () => {
  it.each([
    ['revise', '2027-01-02'],
    ['reset', '2027-01-02'],
    ['reschedule', '2027-01-01'],
  ] as const)('after a completion and a %s is %s', (action, expectedDate) => {
    const progress = createProgress(['complete', '2027-01-01'], [action, '2027-01-02'])

    expect(getLastReviewDate(progress, '2027-01-09')).toBe(expectedDate)
  })

  it('is null for prior study', () => {
    expect(getLastReviewDate(createProgress(['import', '2027-01-01']), '2027-01-09')).toBeNull()
  })

  it('keeps a review when a later day start moves today back', () => {
    const progress = createProgress(['import', '2027-01-01'], ['revise', '2027-01-10'])

    expect(getLastReviewDate(progress, '2027-01-09')).toBe('2027-01-10')
  })

  it('ignores a review recorded after tomorrow', () => {
    const progress = createProgress(['complete', '2027-01-01'], ['revise', '2030-01-09'])

    expect(getLastReviewDate(progress, '2027-01-09')).toBe('2027-01-01')
  })
})

describe('canRevise', () => {
  it('allows a revision before the due date', () => {
    const progress = createProgress(['complete', '2027-01-07'], ['revise', '2027-01-08'])

    expect(canRevise(progress, '2027-01-09')).toBe(true)
  })

  it.each(['revise', 'reset', 'clear'] as const)('refuses on the date of a %s', (action) => {
    const progress = createProgress(['complete', '2027-01-08'], [action, '2027-01-09'])

    expect(canRevise(progress, '2027-01-09')).toBe(false)
  })
})
