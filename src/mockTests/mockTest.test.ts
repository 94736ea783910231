import { describe, expect, it } from 'vitest'

import {
  createMockTest,
  createResult,
  createTestWithResults,
} from '../../tests/support/studyBuilders'
import {
  getAccuracy,
  getLostMarks,
  getMarksRatio,
  getRecentAccuracy,
  getScoreChange,
  sortMockTests,
  sumMarks,
} from './mockTest'

it('sorts tests by date, then by creation time', () => {
  const tests = [
    createMockTest({ id: 'a', takenOn: '2027-01-05', createdAt: 2 }),
    createMockTest({ id: 'b', takenOn: '2027-01-05', createdAt: 1 }),
    createMockTest({ id: 'c', takenOn: '2027-01-01', createdAt: 3 }),
  ]

  expect(sortMockTests(tests).map(({ id }) => id)).toEqual(['c', 'b', 'a'])
})

it('adds 4 marks per correct answer and subtracts 1 per incorrect answer', () => {
  expect(sumMarks([createResult('physics', 30, 10, 5), createResult('biology', 80, 5)])).toBe(425)
})

it('counts 5 lost marks per incorrect answer and 4 per unattempted question', () => {
  expect(getLostMarks([createResult('physics', 30, 10, 5)])).toEqual({
    incorrect: 50,
    unattempted: 20,
  })
})

describe('accuracy', () => {
  it('ignores unattempted questions', () => {
    expect(getAccuracy([createResult('physics', 30, 10, 5)])).toBe(0.75)
  })

  it('is null when nothing was attempted', () => {
    expect(getAccuracy([createResult('physics', 0, 0, 45)])).toBeNull()
  })

  it('pools the answers of the last 3 tests', () => {
    const tests = [
      createTestWithResults(createResult('physics', 0, 45)),
      createTestWithResults(createResult('physics', 10, 0)),
      createTestWithResults(createResult('physics', 10, 30)),
      createTestWithResults(createResult('chemistry', 45, 0)),
    ]

    expect(getRecentAccuracy(tests, 'physics')).toBe(0.4)
  })

  it.each([
    ['botany', 0.8],
    ['zoology', 0.8],
    ['physics', null],
  ] as const)('from combined Biology counts is, for %s, %s', (subjectId, expected) => {
    const tests = [createTestWithResults(createResult('biology', 72, 18))]

    expect(getRecentAccuracy(tests, subjectId)).toBe(expected)
  })
})

describe('the change since the previous test', () => {
  it('is in marks for the same maximum', () => {
    const change = getScoreChange(createMockTest({ score: 548 }), createMockTest({ score: 530 }))

    expect(change).toEqual({ isImprovement: false, description: '18 marks' })
  })

  it('is in percentages for different maximums', () => {
    const change = getScoreChange(
      createMockTest({ score: 360 }),
      createMockTest({ score: 135, maxScore: 180 }),
    )

    expect(change).toEqual({ isImprovement: true, description: 'from 50% to 75%' })
  })

  it.each([{ score: 361 }, { score: 90, maxScore: 180 }])(
    'is null from 361 of 720 to %j',
    (test) => {
      expect(getScoreChange(createMockTest({ score: 361 }), createMockTest(test))).toBeNull()
    },
  )
})

it.each([
  [{ correct: 33, incorrect: 6, unattempted: 6 }, 0.7],
  [{ correct: 0, incorrect: 45, unattempted: 0 }, 0],
])('gives %j a marks ratio of %d', (counts, expectedRatio) => {
  expect(getMarksRatio({ subjectId: 'physics', ...counts })).toBe(expectedRatio)
})
