// Soft hyphens, zero-width spaces, direction marks and unpaired surrogates. Joiners are not
// listed, because they shape Hindi conjuncts and emoji.
const FORMAT_CHARACTER_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\p{Cs}]/gu
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu
const VISIBLE_CHARACTER_PATTERN = /[^\s\u2800\p{Default_Ignorable_Code_Point}]/u

/** Reduces typed or pasted text to one trimmed line, which is empty when nothing is visible. */
export function cleanText(text: string): string {
  const line = text.replace(FORMAT_CHARACTER_PATTERN, '').replace(WHITESPACE_PATTERN, ' ').trim()
  return VISIBLE_CHARACTER_PATTERN.test(line) ? line : ''
}
