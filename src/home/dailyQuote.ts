import quotes from '../../assets/quotes.json'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

export function getDailyQuote(today: LocalDate): string {
  return quotes.at(countDaysBetween('1970-01-01', today) % quotes.length) ?? ''
}
