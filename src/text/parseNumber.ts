import { cleanText } from './cleanText'

const DEVANAGARI_DIGITS = '०१२३४५६७८९'

/** Removes differences that keyboards and pasting introduce: digit forms, dashes and spaces. */
export function normalizeInput(text: string): string {
  return cleanText(text.normalize('NFKC').replace(/\u200C|\u200D/g, ''))
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
}

/** Accepts `1200`, `1,200` and `1200.0`. Returns `NaN` for anything else. */
export function parseInteger(text: string): number {
  const input = normalizeInput(text)
  const isInteger = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.0{0,2})?$/.test(input)
  return isInteger ? Number(input.replaceAll(',', '')) : NaN
}

/** Accepts `98.5` and `98,5`. Returns `NaN` for anything else. */
export function parseDecimal(text: string): number {
  const input = normalizeInput(text).replace(',', '.')
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(input) ? Number(input) : NaN
}
