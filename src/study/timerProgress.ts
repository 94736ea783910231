import { MS_PER_MINUTE } from '../time/localDate'
import type { LocalTime, Timestamp } from '../time/localDate'
import { getStudyDate } from '../time/studyDay'
import { describeGoalRemainder } from './goalRemainder'
import { sumMinutes } from './studySession'
import { getElapsedMs } from './timer'
import type { StudyTimer } from './timer'
import { listTimerSessions } from './timerSessions'

export interface TimerProgress {
  /** Can exceed 1. */
  ratio: number
  label: string
}

interface DailyGoal {
  savedMinutes: number
  dailyGoalMin: number
  dayStartTime: LocalTime
}

export function getEstimateProgress(
  timer: StudyTimer,
  now: Timestamp,
  estMinutes: number,
): TimerProgress {
  return {
    ratio: getElapsedMs(timer, now) / MS_PER_MINUTE / estMinutes,
    label: `of about ${estMinutes} min`,
  }
}

/** Adds only today's part of the timer to `savedMinutes`. */
export function getGoalProgress(
  timer: StudyTimer,
  now: Timestamp,
  { savedMinutes, dailyGoalMin, dayStartTime }: DailyGoal,
): TimerProgress {
  const today = getStudyDate(now, dayStartTime)
  const sessions = listTimerSessions(timer, { now, dayStartTime })
  const minutes =
    savedMinutes + sumMinutes(sessions.filter(({ recordedOn }) => recordedOn === today))
  return {
    ratio: minutes / dailyGoalMin,
    label: describeGoalRemainder(dailyGoalMin - minutes),
  }
}
