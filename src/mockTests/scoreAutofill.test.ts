import { describe, expect, it } from 'vitest'

import { toAnswerCountValues } from './answerCounts'
import { resolveScoreValues, toEnteredValues } from './scoreAutofill'

describe('with answers that total 46 of 120', () => {
  const answerCounts = toAnswerCountValues([
    { subjectId: 'physics', correct: 14, incorrect: 10, unattempted: 6 },
  ])

  it.each([
    ['fills both blank fields', '', '', { score: '46', maxScore: '120' }],
    ['fills the maximum of a matching score', '46', '', { score: '46', maxScore: '120' }],
    ['keeps another score out of 720', '480', '', { score: '480', maxScore: '720' }],
    ['keeps an entered maximum', '', '180', { score: '46', maxScore: '180' }],
  ])('resolveScoreValues %s', (_, score, maxScore, expectedValues) => {
    expect(resolveScoreValues({ score, maxScore }, answerCounts)).toEqual(expectedValues)
  })

  it('keeps the saved maximum of a matching score', () => {
    const saved = { score: '46', maxScore: '720' }

    expect(resolveScoreValues(toEnteredValues(saved), answerCounts)).toEqual(saved)
  })
})
