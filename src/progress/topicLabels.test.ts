import { describe, expect, it } from 'vitest'

import {
  createImportedTopic,
  createMasteredTopic,
  replayTopic,
} from '../../tests/support/planBuilders'
import type { TopicStep } from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import {
  describeDelay,
  describeDueDate,
  describeLastReview,
  describeOutcome,
  describeStage,
  describeTopicStatus,
} from './topicLabels'

describe('describeTopicStatus', () => {
  it.each([
    [[], 'Not started'],
    [['complete'], 'Completed'],
    [['complete', 'clear'], 'Not started'],
    [['complete', 'revise', 'revise'], 'Completed'],
    [['complete', 'revise', 'revise', 'revise'], 'Mastered'],
    [['complete', 'revise', 'revise', 'revise', 'reset'], 'Completed'],
    [['import'], 'Studied earlier'],
    [['import', 'revise', 'revise', 'revise'], 'Studied earlier'],
    [['complete', 'clear', 'import', 'revise'], 'Studied earlier'],
    [['import', 'reset', 'revise', 'revise', 'revise'], 'Mastered'],
  ] as const)('describes %j as %s', (actions, expectedText) => {
    const { progress } = replayTopic(
      IMPULSE,
      ...actions.map((action): TopicStep => [action, '2027-01-09']),
    )

    expect(describeTopicStatus(progress)).toBe(expectedText)
  })
})

describe('describeLastReview', () => {
  it.each([
    ['2027-01-10', 'Revised today'],
    ['2027-01-09', 'Revised today'],
    ['2027-01-08', 'Revised yesterday'],
    ['2026-12-27', 'Revised 13 days ago'],
    ['2026-12-26', 'Revised 2 weeks ago'],
    ['2026-10-11', 'Revised 3 months ago'],
  ])('describes a revision on %s as %j', (date, expectedText) => {
    const { progress } = createMasteredTopic(IMPULSE, date)

    expect(describeLastReview(progress, '2027-01-09')).toBe(expectedText)
  })

  it('describes a completion as study', () => {
    const { progress } = replayTopic(IMPULSE, ['complete', '2027-01-08'])

    expect(describeLastReview(progress, '2027-01-09')).toBe('Studied yesterday')
  })

  it('gives prior study no age', () => {
    const { progress } = createImportedTopic(IMPULSE)

    expect(describeLastReview(progress, '2027-01-09')).toBe('Studied earlier')
  })
})

describe('schedule labels', () => {
  it.each([
    ['2027-01-09', 'today'],
    ['2027-01-10', 'tomorrow'],
    ['2027-01-11', '11 Jan'],
  ])('describes the due date %s as %j', (dueOn, expectedText) => {
    expect(describeDueDate(dueOn, '2027-01-09')).toBe(expectedText)
  })

  it('counts the days of a delay', () => {
    expect(describeDelay('2027-01-08', '2027-01-09')).toBe('1 day late')
  })

  it('numbers stages from 1', () => {
    expect(describeStage(0, 3)).toBe('Revision 1 of 3')
  })

  it('describes a stage beyond a shortened schedule as the last', () => {
    expect(describeStage(4, 3)).toBe('Revision 5 of 5')
  })
})

describe('describeOutcome', () => {
  const { progress: event } = replayTopic(IMPULSE, ['complete', '2027-01-09'])

  it('omits XP when none was earned', () => {
    expect(describeOutcome('Completed', 0, [event])).toBe('Completed · revise\u00A0tomorrow')
  })

  it('omits the date when the events have different due dates', () => {
    const events = [event, { ...event, nextReviewOn: '2027-01-16' }]

    expect(describeOutcome('Revised', 10, events)).toBe('Revised · +10 XP')
  })
})
