import { expect, it } from 'vitest'

import { formatCount, formatNumber, formatPercent, getRatio } from './formatNumber'

it('groups digits in lakhs', () => {
  expect(formatNumber(123456)).toBe('1,23,456')
})

it.each([
  [0, '0 topics'],
  [1, '1 topic'],
  [1200, '1,200 topics'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'topic')).toBe(expected)
})

it('rounds a ratio to a whole percent', () => {
  expect(formatPercent(1 / 3)).toBe('33%')
})

it('rounds exactly half a percent up despite floating-point error', () => {
  expect(formatPercent(23 / 40)).toBe('58%')
})

it('returns a ratio of 0 for a total of 0', () => {
  expect(getRatio(0, 0)).toBe(0)
})
