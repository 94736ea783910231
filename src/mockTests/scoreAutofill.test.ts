import { describe, expect, it } from 'vitest'

import { toAnswerCountValues } from './answerCounts'
import { getEnteredValues, resolveScoreValues } from './scoreAutofill'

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

  it.each([
    ['46', '120', { score: '', maxScore: '' }],
    ['50', '120', { score: '50', maxScore: '120' }],
    ['46', '720', { score: '', maxScore: '720' }],
  ])('getEnteredValues reads a saved %s of %s as %j', (score, maxScore, expectedValues) => {
    expect(getEnteredValues({ score, maxScore, answerCounts })).toEqual(expectedValues)
  })
})
