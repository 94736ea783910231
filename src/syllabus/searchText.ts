import { compact, deburr, uniq } from 'es-toolkit'

import { normalizeInput } from '../text/parseNumber'

// The syllabus uses British spelling, and many keyboards correct to American.
const AMERICAN_SPELLINGS: [british: RegExp, american: string][] = [
  [/([iy])s(e|ing|ation)/g, '$1z$2'],
  [/[ao]e/g, 'e'],
  [/(\w{3})our/g, '$1or'],
  [/([bt])re(s?)\b/g, '$1er$2'],
  [/sulph/g, 'sulf'],
  [/mould/g, 'mold'],
  [/aluminium/g, 'aluminum'],
]

/**
 * Every form of each word in `text`: hyphenated words split and joined, in both spellings.
 * A space precedes each, so that `includes(term)` is a prefix match.
 */
export function toIndexText(text: string): string {
  const words = normalizeWords(text)
  const britishText = joinDistinct([words.replaceAll('-', ''), words.replaceAll('-', ' ')])
  return ` ${joinDistinct([britishText, toAmericanSpelling(britishText)])}`
}

/** The terms of each reading of `query`: as one word, with hyphens removed, and split at hyphens. */
export function listQueryForms(query: string): string[][] {
  const words = normalizeWords(query)
  return uniq([words.replace(/[ -]/g, ''), words.replaceAll('-', ''), words.replaceAll('-', ' ')])
    .map(splitIntoTerms)
    .filter((terms) => terms.length > 0)
}

/** Each term starts with a space, as each word of the index text does. */
function splitIntoTerms(form: string): string[] {
  return compact(form.split(' ')).map((word) => ` ${removeFinalS(word)}`)
}

function normalizeWords(text: string): string {
  return deburr(normalizeInput(text))
    .toLowerCase()
    .replace(/['‘’`]/g, '')
    .replaceAll('&', ' and ')
    .replace(/[\s.,:;?!()/"“”]+/g, ' ')
}

function joinDistinct(texts: string[]): string {
  return uniq(texts).join(' ')
}

function toAmericanSpelling(britishText: string): string {
  let text = britishText
  for (const [british, american] of AMERICAN_SPELLINGS) text = text.replace(british, american)
  return text
}

// Lets `bohrs` match `bohr`. Short words keep the letter, or `lens` would match `length`.
function removeFinalS(term: string): string {
  return term.replace(/(\w{3}[^sui])s$/, '$1')
}
