import { parseInteger } from '../text/parseNumber'
import { toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import { getAnswerTotal } from './answerTotals'
import { hasEverySubject } from './mockTest'
import { DEFAULT_MAX_SCORE_TEXT } from './mockTestForm'
import type { MockTestValues } from './mockTestForm'
import { parseScore } from './scoreText'

export type ScoreValues = Pick<MockTestValues, 'score' | 'maxScore'>

// Three questions awarded after being marked incorrect.
const MAX_BONUS_MARKS = 15

/** `entered` holds what the student entered. Its blanks are filled from `answerCounts`. */
export function resolveScoreValues(
  entered: ScoreValues,
  answerCounts: AnswerCountValues,
): ScoreValues {
  const derived = deriveScoreValues(answerCounts)
  const score = entered.score || derived.score
  // A score far from the total of the counts includes subjects that they leave out.
  const matchesCounts =
    Math.abs(parseScore(score).score - parseInteger(derived.score)) <= MAX_BONUS_MARKS
  const maxScore = matchesCounts ? derived.maxScore : DEFAULT_MAX_SCORE_TEXT
  return { score, maxScore: entered.maxScore || maxScore }
}

/** A saved score counts as entered, and so does its maximum. */
export function toEnteredValues({ score, maxScore }: ScoreValues): ScoreValues {
  return { score, maxScore: score === '' ? '' : maxScore }
}

function deriveScoreValues(answerCounts: AnswerCountValues): ScoreValues {
  const total = getAnswerTotal(answerCounts)
  // The total of some subjects, with no maximum of its own, would be saved as a score out of 720.
  const isFullTest = hasEverySubject(toSubjectResults(answerCounts))
  return {
    score: total && (total.maxScore || isFullTest) ? String(total.score) : '',
    maxScore: total?.maxScore ? String(total.maxScore) : DEFAULT_MAX_SCORE_TEXT,
  }
}
