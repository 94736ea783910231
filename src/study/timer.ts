import { sumBy } from 'es-toolkit'

import { MS_PER_MINUTE } from '../time/localDate'
import type { Timestamp } from '../time/localDate'
import { MAX_SESSION_MINUTES } from './studySession'

export const MAX_ELAPSED_MS = MAX_SESSION_MINUTES * MS_PER_MINUTE

export interface TimerSpan {
  startedAt: Timestamp
  endedAt: Timestamp
}

/** Holds only timestamps, so it keeps counting while the app is closed. */
export interface StudyTimer {
  topicId: string | null
  finishedSpans: TimerSpan[]
  /** `null` while paused. */
  runningSince: Timestamp | null
}

export function createTimer(topicId: string | null, now: Timestamp): StudyTimer {
  return { topicId, finishedSpans: [], runningSince: now }
}

export function pauseTimer(timer: StudyTimer, now: Timestamp): StudyTimer {
  return { ...timer, finishedSpans: listSpans(timer, now), runningSince: null }
}

export function resumeTimer(timer: StudyTimer, now: Timestamp): StudyTimer {
  return { ...timer, runningSince: timer.runningSince ?? now }
}

export function getElapsedMs(timer: StudyTimer, now: Timestamp): number {
  return Math.min(sumSpanMs(listSpans(timer, now)), MAX_ELAPSED_MS)
}

export function isTimerCapped(timer: StudyTimer, now: Timestamp): boolean {
  return getElapsedMs(timer, now) === MAX_ELAPSED_MS
}

export function listSpans(
  { finishedSpans, runningSince }: StudyTimer,
  now: Timestamp,
): TimerSpan[] {
  // `now` precedes `runningSince` when the device clock has been set back.
  if (runningSince === null || now <= runningSince) return finishedSpans
  return [...finishedSpans, { startedAt: runningSince, endedAt: now }]
}

export function sumSpanMs(spans: TimerSpan[]): number {
  return sumBy(spans, (span) => span.endedAt - span.startedAt)
}
