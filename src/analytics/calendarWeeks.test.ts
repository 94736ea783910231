import { expect, it } from 'vitest'

import { getWeekStart, listActiveRuns, listCalendarWeeks } from './calendarWeeks'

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

it('ends a run of active days at an inactive day', () => {
  const week = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07']

  const runs = listActiveRuns(week, new Set(['2027-01-04', '2027-01-05', '2027-01-07']))

  expect(runs).toEqual([
    { startIndex: 0, dayCount: 2 },
    { startIndex: 3, dayCount: 1 },
  ])
})
