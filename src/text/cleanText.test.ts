import { expect, it } from 'vitest'

import { cleanText } from './cleanText'

it.each([
  ['surrounding spaces', '  Ray optics '],
  ['a non-breaking space', 'Ray\u00A0optics'],
  ['a line break', 'Ray\r\noptics\n'],
  ['a tab', 'Ray\toptics'],
  ['a control character', 'Ray\u0000optics'],
  ['a zero-width space', 'Ray \u200B optics'],
  ['direction marks', '\u202ARay optics\u202C'],
  ['a soft hyphen', 'Ray op\u00ADtics'],
  ['an unpaired surrogate', 'Ray optics\uD83D'],
])('cleans text with %s', (_, text) => {
  expect(cleanText(text)).toBe('Ray optics')
})

it.each([
  ['zero-width spaces', '\u200B\u2060'],
  ['joiners', '\u200D \u200C'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
])('treats only %s as empty', (_, text) => {
  expect(cleanText(text)).toBe('')
})

it.each(['क्\u200Dष', '👩\u200D⚕️', 'v² = u² + 2as', 'H₂SO₄', '<b>Newton’s</b>'])(
  'keeps %s unchanged',
  (text) => {
    expect(cleanText(text)).toBe(text)
  },
)
