import { expect, it } from 'vitest'

import { createUpcomingTest } from '../../tests/support/planBuilders'
import {
  createMockTest,
  createMockTestInput,
  createResult,
} from '../../tests/support/studyBuilders'
import { getValidationErrors } from '../../tests/support/validationErrors'
import { toAnswerCountValues } from './answerCounts'
import {
  createMockTestSchema,
  createMockTestValues,
  toMockTestInput,
  toMockTestValues,
} from './mockTestForm'
import type { MockTestValues } from './mockTestForm'

const TODAY = '2027-01-09'
const schema = createMockTestSchema(TODAY)
const values = toMockTestValues(createMockTest(), [])

function submitForm(overrides: Partial<MockTestValues>) {
  return toMockTestInput(schema.validateSync({ ...values, ...overrides }))
}

it('defaults a new test to today, out of 720', () => {
  expect(createMockTestValues(TODAY, [])).toMatchObject({ takenOn: '2027-01-09', maxScore: '720' })
})

it('prefills the result of an upcoming test', () => {
  expect(createMockTestValues(TODAY, [], createUpcomingTest('2027-01-07', []))).toMatchObject({
    name: 'Unit test',
    takenOn: '2027-01-07',
    upcomingTestId: 'test-2027-01-07',
  })
})

it('dates the result today when an upcoming test was taken early', () => {
  expect(createMockTestValues(TODAY, [], createUpcomingTest('2027-01-12', [])).takenOn).toBe(
    '2027-01-09',
  )
})

it('keeps Biology combined after a test without Biology', () => {
  const tests = ['biology', 'physics'].map((id) =>
    createMockTest({ subjects: [createResult(id, 1, 1)] }),
  )

  expect(createMockTestValues(TODAY, tests).answerCounts.isBiologyCombined).toBe(true)
})

it('reopens a test without counts with the Biology layout last used', () => {
  const subjects = [{ subjectId: 'biology', correct: 70, incorrect: 5, unattempted: 15 }]

  const { answerCounts } = toMockTestValues(createMockTest(), [createMockTest({ subjects })])

  expect(answerCounts.isBiologyCombined).toBe(true)
})

it.each([
  [0, '0'],
  [null, ''],
])('reopens an unattempted count of %j as %j', (unattempted, expectedText) => {
  const subjects = [{ subjectId: 'physics', correct: 30, incorrect: 5, unattempted }]

  const { answerCounts } = toMockTestValues(createMockTest({ subjects, score: 115 }), [])

  expect(answerCounts.physics.unattempted).toBe(expectedText)
})

it('saves values pasted from a result sheet as clean values', () => {
  const input = submitForm({
    name: 'Full\u00A0test 6\n',
    score: '548/720',
    percentile: '94.2 %ile',
  })

  expect(input).toMatchObject({ name: 'Full test 6', score: 548, maxScore: 720, percentile: 94.2 })
})

it('saves a blank percentile as null', () => {
  expect(submitForm({ percentile: ' ' }).percentile).toBeNull()
})

it('accepts a score that differs from the total of the answer counts', () => {
  const answerCounts = toAnswerCountValues([createResult('physics', 30, 10)])

  expect(submitForm({ answerCounts, score: '114' }).score).toBe(114)
})

it.each([
  [{ score: '720', maxScore: '700' }, { score: 'Score can’t be more than the maximum of 700.' }],
  [{ maxScore: '0' }, { maxScore: 'Enter a whole number between 1 and 2,000.' }],
  [{ maxScore: '2001' }, { maxScore: 'Enter a whole number between 1 and 2,000.' }],
  [{ percentile: '101' }, { percentile: 'Enter a percentile between 0 and 100, like 94.2.' }],
  [{ takenOn: '2027-01-10' }, { takenOn: 'Pick today or an earlier date.' }],
  [{ name: ' ' }, { name: 'Give the test a name.' }],
  [{ name: 'a'.repeat(81) }, { name: 'Keep it to 80 characters. This has 81.' }],
])('refuses %j beside that field', (overrides, expectedErrors) => {
  expect(getValidationErrors(schema, { ...values, ...overrides })).toEqual(expectedErrors)
})

it.each([null, 0, 0.0000001, 99.1234567])(
  'changes nothing when a test with percentile %s is submitted unedited',
  (percentile) => {
    const input = createMockTestInput({
      percentile,
      subjects: [createResult('botany', 40, 3, 2)],
      weakChapterIds: ['botany-cell'],
    })

    expect(submitForm(toMockTestValues(createMockTest(input), []))).toEqual(input)
  },
)
