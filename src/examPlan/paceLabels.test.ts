import { describe, expect, it } from 'vitest'

import { createPlanInput, indexProgress, replayTopic } from '../../tests/support/planBuilders'
import { getCompletion } from '../progress/completion'
import { TOPICS } from '../syllabus/syllabus'
import { getPace } from './pace'
import { describePace, describePaceBasis, describeProjection, getRequiredRate } from './paceLabels'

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
    ['nothing completed', {}, 'Aim for 5 topics a day'],
    ['a student who has paused', { completedCount: 400 }, 'Aim for 3 topics a day'],
    [
      'a student on pace',
      { completedCount: 140, completedOn: '2027-01-03' },
      'On pace to finish by\u00A029\u00A0Jan',
    ],
    ['an exam next year', { examDate: '2028-05-07' }, 'Aim for 9–10 topics a week'],
    ['a whole daily rate', { completedCount: 446 }, 'Aim for 2 topics a day'],
    ['the last topic', { completedCount: 551 }, 'Just 1 topic to go'],
    ['3 topics in 4 days', { completedCount: 549, examDate: '2027-01-13' }, 'Just 3 topics to go'],
    ['everything completed', { completedCount: 552 }, 'Syllabus done, now revise'],
    ['a 30-minute goal', { dailyGoalMin: 30 }, 'Syllabus can reach 9%'],
    ['a goal that almost fits', { dailyGoalMin: 306 }, 'Syllabus can reach 99%'],
    [
      'a goal that covers under 1%',
      { dailyGoalMin: 30, examDate: '2027-01-14' },
      'Every topic you finish counts',
    ],
    ['an exam tomorrow', { examDate: '2027-01-10' }, 'Revise lightly, then sleep well'],
    ['an exam today', { examDate: '2027-01-09' }, 'Your plan is complete'],
  ])('describes %s', (_, options, expectedText) => {
    expect(describePace(createPace(options), createPlanInput({}))).toBe(expectedText)
  })

  it('gives the year of a finish date before the year of the exam', () => {
    const examDate = '2028-05-07'
    const pace = createPace({ completedCount: 140, completedOn: '2027-01-03', examDate })

    expect(describePace(pace, createPlanInput({ examDate }))).toMatch(/29\sJan\s2027$/)
  })
})

it('gives 80 topics in 100 days as exactly 5.6 a week', () => {
  expect(getRequiredRate(createPace({ completedCount: 472, examDate: '2027-06-18' }))).toBe(5.6)
})

describe('describePaceBasis', () => {
  it.each([
    [{}, 'To finish by\u00A01\u00A0May, before your exam'],
    [{ dailyGoalMin: 30 }, 'If your whole daily goal goes to new topics'],
    [{ completedCount: 400 }, 'To finish by\u00A02\u00A0Mar, before the final round'],
    [{ completedCount: 140, completedOn: '2027-01-03' }, 'If you keep going like this'],
    [{ completedCount: 552 }, 'Every topic is covered'],
  ])('describes %j as %j', (options, expectedText) => {
    expect(describePaceBasis(createPace(options), createPlanInput({}))).toBe(expectedText)
  })
})

describe('describeProjection', () => {
  it('gives the finish date to a student who is behind', () => {
    const pace = createPace({ completedCount: 28, completedOn: '2027-01-03' })

    expect(describeProjection(pace, createPlanInput({}))).toMatch(
      /you finish by\s19\sMay, after the exam\./,
    )
  })

  it('gives no finish date that is years after the exam', () => {
    const pace = createPace({ completedCount: 1, completedOn: '2027-01-03' })

    expect(describeProjection(pace, createPlanInput({}))).toMatch(/topics will be left on exam day/)
  })

  it('does not repeat the finish date of a student on pace', () => {
    const pace = createPace({ completedCount: 140, completedOn: '2027-01-03' })

    expect(describeProjection(pace, createPlanInput({}))).toBeNull()
  })
})
