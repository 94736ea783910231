import { expect, it } from 'vitest'

import { createResult } from '../../tests/support/studyBuilders'
import { getValidationErrors } from '../../tests/support/validationErrors'
import { answerCountsSchema, toAnswerCountValues, toSubjectResults } from './answerCounts'

const blankValues = toAnswerCountValues([])

function createRow(correct: string) {
  return { correct, incorrect: '', unattempted: '' }
}

it.each(['', ' ', '\u200B'])('leaves out a row that holds only %j', (text) => {
  expect(toSubjectResults({ ...blankValues, physics: createRow(text) })).toEqual([])
})

it('reads a blank incorrect count as 0 and a blank unattempted count as unknown', () => {
  expect(toSubjectResults({ ...blankValues, physics: createRow('35') })).toEqual([
    { subjectId: 'physics', correct: 35, incorrect: 0, unattempted: null },
  ])
})

it.each(['', '0', '500', '३५'])('accepts the count %j', (text) => {
  expect(answerCountsSchema.isValidSync({ ...blankValues, physics: createRow(text) })).toBe(true)
})

it.each(['-1', '501', '3.5', '35/45'])('refuses the count %j', (text) => {
  expect(
    getValidationErrors(answerCountsSchema, { ...blankValues, botany: createRow(text) }),
  ).toEqual({ 'botany.correct': 'Enter a whole number between 0 and 500.' })
})

it.each([
  [true, 'biology'],
  [false, 'botany'],
])('with isBiologyCombined %s saves only the %s row', (isBiologyCombined, subjectId) => {
  const values = {
    ...blankValues,
    isBiologyCombined,
    botany: createRow('40'),
    biology: createRow('80'),
  }

  expect(toSubjectResults(values)).toMatchObject([{ subjectId }])
})

it.each([
  [true, 'zoology'],
  [false, 'biology'],
])(
  'with isBiologyCombined %s does not validate the hidden %s row',
  (isBiologyCombined, subjectId) => {
    const values = { ...blankValues, isBiologyCombined, [subjectId]: createRow('-1') }

    expect(getValidationErrors(answerCountsSchema, values)).toEqual({})
  },
)

it('restores saved results, including zeros and combined Biology', () => {
  const results = [createResult('physics', 0, 0, 45), createResult('biology', 80, 5, 5)]

  expect(toSubjectResults(toAnswerCountValues(results))).toEqual(results)
})
