import { round } from 'es-toolkit'

import { normalizeInput, parseDecimal, parseInteger } from '../text/parseNumber'

const PERCENTILE_DECIMALS = 7
const SCORE_PATTERN = /^([+-]?[\d.,]+)(?: ?(?:\/|out of|of) ?([\d,]+))?(?: ?marks?)?$/i
const PERCENTILE_SUFFIX_PATTERN = /(?:st|nd|rd|th)? ?(?:percentile|% ?t?ile|%)?$/i

/** Reads `548`, `548 marks`, `548/720` and `548 out of 720`. `score` is `NaN` otherwise. */
export function parseScore(text: string): { score: number; denominator: number | null } {
  const [, scoreText = '', denominatorText] = SCORE_PATTERN.exec(normalizeInput(text)) ?? []
  return {
    score: parseInteger(scoreText),
    denominator: denominatorText ? Number(denominatorText.replaceAll(',', '')) : null,
  }
}

export function getScoreError(text: string, maxScore: number): string | null {
  const { score, denominator } = parseScore(text)
  if (denominator !== null && denominator !== maxScore) {
    return `This score is out of ${denominator}, but the maximum is ${maxScore}.`
  }
  if (text.includes('%')) return 'Enter your marks, not a percentage.'
  if (score > maxScore) return `Score can’t be more than the maximum of ${maxScore}.`
  return score >= 0 ? null : `Enter a whole number between 0 and ${maxScore}.`
}

/** Reads `94.2`, `94,2`, `94.2 %ile` and `94th percentile`. Returns `NaN` otherwise. */
export function parsePercentile(text: string): number {
  const percentile = parseDecimal(normalizeInput(text).replace(PERCENTILE_SUFFIX_PATTERN, ''))
  return round(percentile, PERCENTILE_DECIMALS)
}

export function formatPercentile(percentile: number): string {
  return percentile.toLocaleString('en-IN', { maximumFractionDigits: PERCENTILE_DECIMALS })
}

export function getPercentileError(text: string): string | null {
  const percentile = parsePercentile(text)
  const isValid = text === '' || (percentile >= 0 && percentile <= 100)
  return isValid ? null : 'Enter a percentile between 0 and 100, like 94.2.'
}

export function formatMarks(marks: number): string {
  return String(marks).replace('-', '−')
}
