import { expect, it } from 'vitest'

import { getWeekStart, listCalendarWeeks } from './calendarWeeks'

it.each(['2027-01-04', '2027-01-10'])('starts the week of %s on Monday 4 January', (date) => {
  expect(getWeekStart(date)).toBe('2027-01-04')
})

it('covers a range with whole weeks across a year boundary', () => {
  const weeks = listCalendarWeeks({ startDate: '2027-01-03', endDate: '2027-01-09' })

  expect(weeks.map((week) => [week[0], week[6]])).toEqual([
    ['2026-12-28', '2027-01-03'],
    ['2027-01-04', '2027-01-10'],
  ])
})
