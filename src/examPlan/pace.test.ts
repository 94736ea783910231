import { describe, expect, it } from 'vitest'

import { createImportedTopic, createPlanInput, replayTopic } from '../../tests/support/planBuilders'
import { TOPICS } from '../syllabus/syllabus'
import { getPace } from './pace'
import type { PlanInput } from './planInput'

/** 40 of 100 topics remain, which is 10 days of the daily goal. */
function getPaceWith(overrides: Partial<PlanInput>) {
  const completion = { completedCount: 60, totalCount: 100, ratio: 0.6, remainingMinutes: 2400 }
  return getPace(createPlanInput(overrides), completion, 240)
}

function getPaceAfterCompletions(...dates: string[]) {
  const completedTopics = dates.map((date, index) => replayTopic(TOPICS[index], ['complete', date]))
  return getPaceWith({ completedTopics })
}

describe('the required pace', () => {
  it('targets the day before the final round when the goal allows', () => {
    expect(getPaceWith({ examDate: '2027-03-20' })).toMatchObject({
      status: 'before_final_round',
      targetDate: '2027-01-18',
      requiredTopicsPerDay: 4,
    })
  })

  it('targets the day before the exam when the goal is a day short', () => {
    expect(getPaceWith({ examDate: '2027-03-19' })).toMatchObject({
      status: 'before_exam',
      targetDate: '2027-03-18',
    })
  })

  it('targets the day before the exam once the final round has begun', () => {
    expect(getPaceWith({ examDate: '2027-01-19' })).toMatchObject({
      status: 'before_exam',
      targetDate: '2027-01-18',
      requiredTopicsPerDay: 4,
    })
  })

  it('gives the share that the goal covers when it meets neither target', () => {
    expect(getPaceWith({ examDate: '2027-01-14' })).toMatchObject({
      status: 'partial',
      requiredTopicsPerDay: 4,
      coverageRatio: 0.8,
    })
  })

  it.each([
    [2, 4.2],
    [20, 40 / 9],
  ])('after %i completions today is %d', (completedCount, requiredTopicsPerDay) => {
    const completedTopics = TOPICS.slice(0, completedCount).map((topic) =>
      replayTopic(topic, ['complete', '2027-01-09']),
    )

    expect(getPaceWith({ examDate: '2027-03-20', completedTopics })).toMatchObject({
      requiredTopicsPerDay,
    })
  })

  it.each(['2027-01-09', '2027-01-08'])('is absent with an exam on %s', (examDate) => {
    expect(getPaceWith({ examDate })).toEqual({ status: 'exam_reached' })
  })
})

describe('the actual pace', () => {
  it('is unknown with 6 days of history', () => {
    const pace = getPaceAfterCompletions('2027-01-04')

    expect(pace).toMatchObject({ actualTopicsPerDay: null, projectedFinishDate: null })
  })

  it('averages over 7 days of history', () => {
    expect(getPaceAfterCompletions('2027-01-03')).toMatchObject({ actualTopicsPerDay: 1 / 7 })
  })

  it('counts only the 14 days ending today', () => {
    const pace = getPaceAfterCompletions('2026-12-26', '2026-12-27', '2027-01-09', '2030-01-09')

    expect(pace).toMatchObject({ actualTopicsPerDay: 2 / 14 })
  })

  it('does not fall before the first completion of today', () => {
    const pace = getPaceAfterCompletions('2026-12-26', '2027-01-08')

    expect(pace).toMatchObject({ actualTopicsPerDay: 2 / 14 })
  })

  it.each([
    ['2027-01-03', 7],
    ['2026-12-01', 14],
  ])('with history since %s is measured over %i days', (date, measuredDayCount) => {
    expect(getPaceAfterCompletions(date)).toMatchObject({ measuredDayCount })
  })

  it('projects the remaining topics from tomorrow once today has its share', () => {
    const dates = [3, 4, 5, 6, 7, 8, 9].map((day) => `2027-01-0${day}`)

    expect(getPaceAfterCompletions(...dates)).toMatchObject({ projectedFinishDate: '2027-02-18' })
  })

  it('ignores prior study', () => {
    const pace = getPaceWith({ completedTopics: TOPICS.slice(0, 60).map(createImportedTopic) })

    expect(pace).toMatchObject({ actualTopicsPerDay: null })
  })

  it('projects 40 topics at 2 a day to finish on the 20th day', () => {
    const pace = getPaceAfterCompletions(...Array(14).fill('2027-01-03'))

    expect(pace).toMatchObject({ projectedFinishDate: '2027-01-28' })
  })

  it('projects no date after 14 days without a completion', () => {
    const pace = getPaceAfterCompletions('2026-12-01')

    expect(pace).toMatchObject({ actualTopicsPerDay: 0, projectedFinishDate: null })
  })
})
