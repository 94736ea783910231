import { expect, it } from 'vitest'

import { toTimestamp } from '../time/localDate'
import { createTimer, pauseTimer, resumeTimer } from './timer'
import type { StudyTimer } from './timer'
import { listTimerSessions } from './timerSessions'

function startTimerAt(time: string) {
  return createTimer(null, toTimestamp('2027-01-09', time))
}

function getMinutesByDate(timer: StudyTimer, stopDate: string, stopTime: string, options = {}) {
  const stop = { now: toTimestamp(stopDate, stopTime), dayStartTime: '00:00', ...options }
  return Object.fromEntries(
    listTimerSessions(timer, stop).map(({ recordedOn, minutes }) => [recordedOn, minutes]),
  )
}

it('returns no session for a run under a minute', () => {
  expect(getMinutesByDate(startTimerAt('10:00'), '2027-01-09', '10:00:59')).toEqual({})
})

it('counts only whole minutes', () => {
  expect(getMinutesByDate(startTimerAt('10:00'), '2027-01-09', '10:01:59')).toEqual({
    '2027-01-09': 1,
  })
})

it('loses no minute to rounding at midnight', () => {
  const minutesByDate = getMinutesByDate(startTimerAt('23:49:20'), '2027-01-10', '00:10:40')

  expect(minutesByDate).toEqual({ '2027-01-09': 11, '2027-01-10': 10 })
})

it('returns no empty session for a few seconds before midnight', () => {
  const minutesByDate = getMinutesByDate(startTimerAt('23:59:50'), '2027-01-10', '00:20')

  expect(minutesByDate).toEqual({ '2027-01-10': 20 })
})

it('splits at the configured day start instead of midnight', () => {
  const minutesByDate = getMinutesByDate(startTimerAt('23:30'), '2027-01-10', '04:15', {
    dayStartTime: '04:00',
  })

  expect(minutesByDate).toEqual({ '2027-01-09': 270, '2027-01-10': 15 })
})

it('skips a date on which the timer stayed paused', () => {
  const pausedTimer = pauseTimer(startTimerAt('22:00'), toTimestamp('2027-01-09', '22:20'))
  const timer = resumeTimer(pausedTimer, toTimestamp('2027-01-11', '07:00'))

  expect(getMinutesByDate(timer, '2027-01-11', '07:40')).toEqual({
    '2027-01-09': 20,
    '2027-01-11': 40,
  })
})

it('keeps the first 10 hours of a timer left running for days', () => {
  const minutesByDate = getMinutesByDate(startTimerAt('20:00'), '2027-01-14', '09:00')

  expect(minutesByDate).toEqual({ '2027-01-09': 240, '2027-01-10': 360 })
})

it('counts corrected minutes from the start of the run', () => {
  const minutesByDate = getMinutesByDate(startTimerAt('23:00'), '2027-01-10', '18:00', {
    correctedMinutes: 90,
  })

  expect(minutesByDate).toEqual({ '2027-01-09': 60, '2027-01-10': 30 })
})
