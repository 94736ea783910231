import { expect, it } from 'vitest'

import { describeQuestionFrequency } from './questionFrequency'

it.each([
  [3, 'Up to 1 question a paper'],
  [4, '1–2 questions a paper'],
  [7, '1–2 questions a paper'],
  [8, '2–3 questions a paper'],
  [12, '3–5 questions a paper'],
  [19, '3–5 questions a paper'],
  [20, '5+ questions a paper'],
])('describes %i questions in four papers as %j', (pastQuestionCount, expectedText) => {
  expect(describeQuestionFrequency({ pastQuestionCount })).toBe(expectedText)
})
