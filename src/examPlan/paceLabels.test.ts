import { describe, expect, it } from 'vitest'

import { createPlanInput, indexProgress, replayTopic } from '../../tests/support/planBuilders'
import { getCompletion } from '../progress/completion'
import { TOPICS } from '../syllabus/syllabus'
import { getPace } from './pace'
import { describePace, describePaceBasis } from './paceLabels'

function createPace({
  completedCount = 0,
  completedOn = '2026-06-01',
  examDate = '2027-05-02',
  dailyGoalMin = 360,
}) {
  const completedTopics = TOPICS.slice(0, completedCount).map((topic) =>
    replayTopic(topic, ['complete', completedOn]),
  )
  const completion = getCompletion(indexProgress(completedTopics), TOPICS)
  return getPace(createPlanInput({ completedTopics, examDate }), completion, dailyGoalMin)
}

describe('describePace', () => {
  it.each([
    ['nothing completed', {}, '5 topics a day finishes by 1 May'],
    ['a student who has paused', { completedCount: 400 }, '3 topics a day finishes by 2 Mar'],
    [
      'a student on pace',
      { completedCount: 140, completedOn: '2027-01-03' },
      'On pace to finish by 29 Jan',
    ],
    ['an exam next year', { examDate: '2028-05-07' }, '10 topics a week finishes by 7 Mar 2028'],
    ['the last topic', { completedCount: 551 }, 'Just 1 topic to go by 2 Mar'],
    [
      '3 topics in 4 days',
      { completedCount: 549, examDate: '2027-01-13' },
      'Just 3 topics to go by 12 Jan',
    ],
    ['everything completed', { completedCount: 552 }, 'Syllabus done, now revise'],
    ['a 30-minute goal', { dailyGoalMin: 30 }, 'You can cover 9% of topics'],
    ['a goal that almost fits', { dailyGoalMin: 306 }, 'You can cover 99% of topics'],
    [
      'a goal that covers under 1%',
      { dailyGoalMin: 30, examDate: '2027-01-14' },
      'Every topic you finish counts',
    ],
    ['an exam tomorrow', { examDate: '2027-01-10' }, 'Revise lightly, then sleep well'],
    ['an exam today', { examDate: '2027-01-09' }, 'Your plan is complete'],
  ])('describes %s', (_, options, expectedText) => {
    const text = describePace(createPace(options), '2027-01-09')

    expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText)
  })

  it('allows no line break inside the deadline', () => {
    expect(describePace(createPace({}), '2027-01-09')).toContain('by\u00A01\u00A0May')
  })
})

describe('describePaceBasis', () => {
  it.each([
    [{}, 'With your daily goal and the days left'],
    [{ completedCount: 400 }, 'To finish before the final round'],
    [{ completedCount: 140, completedOn: '2027-01-03' }, 'At your recent pace'],
    [{ completedCount: 552 }, 'Every topic is covered'],
  ])('describes %j as %j', (options, expectedText) => {
    expect(describePaceBasis(createPace(options))).toBe(expectedText)
  })
})
