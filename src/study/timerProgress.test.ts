import { expect, it } from 'vitest'

import { toTimestamp } from '../time/localDate'
import { getEstimateProgress, getGoalProgress } from './timerProgress'

const timer = { topicId: null, finishedSpans: [], runningSince: toTimestamp('2027-01-09', '10:00') }
const now = toTimestamp('2027-01-09', '11:30')

it('measures a timer against the estimate of its topic', () => {
  expect(getEstimateProgress(timer, now, 60).ratio).toBe(1.5)
})

it('adds the timer to the saved minutes of the goal', () => {
  const goal = { savedMinutes: 180, dailyGoalMin: 360, dayStartTime: '00:00' }

  expect(getGoalProgress(timer, now, goal).ratio).toBe(0.75)
})
