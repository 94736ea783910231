import { expect, it } from 'vitest'

import quotes from '../../assets/quotes.json'
import { addDays } from '../time/localDate'
import { getDailyQuote } from './dailyQuote'

it('shows every quote before repeating one', () => {
  const dailyQuotes = quotes.map((_, index) => getDailyQuote(addDays('2027-01-09', index)))

  expect(new Set(dailyQuotes).size).toBe(76)
})

it('bundles only complete sentences of at most 90 characters', () => {
  expect(quotes.filter((quote) => !/^[A-Z].{1,88}\.$/.test(quote))).toEqual([])
})
