import { expect, it } from 'vitest'

import { createTimer, getElapsedMs, isTimerCapped, pauseTimer, resumeTimer } from './timer'

const runningTimer = createTimer(null, 1000)
const pausedTimer = pauseTimer(runningTimer, 4000)

it('counts from its start time', () => {
  expect(getElapsedMs(runningTimer, 6000)).toBe(5000)
})

it('does not count while paused', () => {
  expect(getElapsedMs(pausedTimer, 90_000)).toBe(3000)
})

it('continues from the paused time when resumed', () => {
  expect(getElapsedMs(resumeTimer(pausedTimer, 10_000), 12_000)).toBe(5000)
})

it('ignores a pause while paused', () => {
  expect(pauseTimer(pausedTimer, 9000)).toEqual(pausedTimer)
})

it('ignores a resume while running', () => {
  expect(resumeTimer(runningTimer, 9000)).toEqual(runningTimer)
})

it('keeps finished spans when the clock is set back', () => {
  expect(getElapsedMs(resumeTimer(pausedTimer, 10_000), 0)).toBe(3000)
})

it('stops counting at 10 hours', () => {
  expect(getElapsedMs(runningTimer, 99_000_000)).toBe(36_000_000)
})

it.each([
  [35_999_999, false],
  [36_000_000, true],
])('after %i ms reports capped as %s', (now, expected) => {
  expect(isTimerCapped(createTimer(null, 0), now)).toBe(expected)
})

it('does not reach the cap through paused time', () => {
  expect(isTimerCapped(pausedTimer, 99_000_000)).toBe(false)
})
