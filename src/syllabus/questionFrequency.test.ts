import { expect, it } from 'vitest'

import { describeQuestionFrequency } from './questionFrequency'

it.each([
  [3, 'Up to 1 question a paper'],
  [4, 'About 1–2 questions a paper'],
  [7, 'About 1–2 questions a paper'],
  [8, 'About 2–3 questions a paper'],
  [12, 'About 3–5 questions a paper'],
  [19, 'About 3–5 questions a paper'],
  [20, 'About 5 or more questions a paper'],
])('describes %i questions in four papers as %j', (pastQuestionCount, expectedText) => {
  expect(describeQuestionFrequency({ pastQuestionCount })).toBe(expectedText)
})
