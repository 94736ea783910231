import { describe, expect, it } from 'vitest'

import { createMockTest, createResult } from '../../tests/support/studyBuilders'
import { toAnswerCountValues } from './answerCounts'
import { describeAnswerMismatch, getAnswerTotal } from './answerTotals'

function getPhysicsTotal(correct: string, incorrect: string, unattempted: string) {
  return getAnswerTotal({
    ...toAnswerCountValues([]),
    physics: { correct, incorrect, unattempted },
  })
}

describe('getAnswerTotal', () => {
  it('gives the maximum of a test in one subject', () => {
    expect(getPhysicsTotal('14', '10', '6')).toMatchObject({ score: 46, maxScore: 120 })
  })

  it('gives no maximum without the unattempted count', () => {
    expect(getPhysicsTotal('14', '10', '')).toMatchObject({ score: 46, maxScore: null })
  })

  it.each(['', 'six'])('is null when the only count is %j', (unattempted) => {
    expect(getPhysicsTotal('', '', unattempted)).toBeNull()
  })
})

describe('describeAnswerMismatch', () => {
  const subjects = [{ subjectId: 'physics', correct: 14, incorrect: 10, unattempted: 0 }]

  it('is null when the answers account for the result', () => {
    expect(describeAnswerMismatch(createMockTest({ subjects, score: 46, maxScore: 96 }))).toBeNull()
  })

  it('is null for a score of 0 whose answers total below zero', () => {
    const test = createMockTest({
      subjects: [createResult('physics', 1, 10, 34)],
      score: 0,
      maxScore: 180,
    })

    expect(describeAnswerMismatch(test)).toBeNull()
  })

  it('questions a maximum that complete answers do not reach', () => {
    const test = createMockTest({ subjects, score: 46, maxScore: 120 })

    expect(describeAnswerMismatch(test)).toMatch(
      /worth 96 marks. Edit the test if its maximum of 120/,
    )
  })

  it('asks for a blank unattempted count', () => {
    const subjects = [createResult('physics', 14, 10, null)]

    expect(describeAnswerMismatch(createMockTest({ subjects, score: 46 }))).toMatch(
      /left unattempted/,
    )
  })

  it('questions a score that complete answers do not give', () => {
    const test = createMockTest({ subjects, score: 50, maxScore: 96 })

    expect(describeAnswerMismatch(test)).toMatch(/^Your answers add up to 46, which differs/)
  })

  it('questions a score when every subject lacks only its unattempted count', () => {
    const subjects = ['physics', 'chemistry', 'biology'].map((id) => createResult(id, 40, 0, null))

    expect(describeAnswerMismatch(createMockTest({ subjects, score: 48 }))).toMatch(
      /up to 480, which differs/,
    )
  })
})
