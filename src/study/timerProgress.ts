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

/** Counts only today's part of the timer. `remainingMinutes` is the goal minus the saved time. */
export function getGoalProgress(
  timer: StudyTimer,
  now: Timestamp,
  { remainingMinutes, dayStartTime }: { remainingMinutes: number; dayStartTime: LocalTime },
): TimerProgress {
  const today = getStudyDate(now, dayStartTime)
  const sessions = listTimerSessions(timer, { now, dayStartTime })
  const minutes = sumMinutes(sessions.filter(({ recordedOn }) => recordedOn === today))
  return {
    ratio: minutes / Math.max(1, remainingMinutes),
    label: describeGoalRemainder(remainingMinutes - minutes),
  }
}
