import { describe, expect, it } from 'vitest'

import { getPercentileError, getScoreError, parsePercentile, parseScore } from './scoreText'

describe('the score', () => {
  it.each(['548', '548.0', '548/720', '548\u00A0/ 720', '548 out of 720', '548 Marks', '५४८/७२०'])(
    'reads %j as 548',
    (text) => {
      expect(parseScore(text).score).toBe(548)
    },
  )

  it.each(['0', '720', '720/720'])('accepts %j of 720', (text) => {
    expect(getScoreError(text, 720)).toBeNull()
  })

  it.each([
    ['721', 'Score can’t be more than the maximum of 720.'],
    ['148/180', 'This score is out of 180, but the maximum is 720.'],
    ['76%', 'Enter your marks, not a percentage.'],
  ])('refuses %j with its cause', (text, expected) => {
    expect(getScoreError(text, 720)).toBe(expected)
  })

  it.each(['', '-1', '548.5', '5 48', '548/720/2', 'absent'])(
    'refuses %j with the range',
    (text) => {
      expect(getScoreError(text, 720)).toBe('Enter a whole number between 0 and 720.')
    },
  )
})

describe('the percentile', () => {
  it.each(['94.2', '94,2', '94.2%', '94.2 %ile', '94.2%tile', '94.2 Percentile', '९४.२'])(
    'reads %j as 94.2',
    (text) => {
      expect(parsePercentile(text)).toBe(94.2)
    },
  )

  it('reads an ordinal', () => {
    expect(parsePercentile('94th percentile')).toBe(94)
  })

  it('keeps 7 decimals', () => {
    expect(parsePercentile('99.123456749')).toBe(99.1234567)
  })

  it.each(['', '0', '100'])('accepts %j', (text) => {
    expect(getPercentileError(text)).toBeNull()
  })

  it.each(['-0.1', '100.0000001', '%', 'n/a', '94-95'])('refuses %j', (text) => {
    expect(getPercentileError(text)).toBe('Enter a percentile between 0 and 100, like 94.2.')
  })
})
