import { groupBy } from 'es-toolkit'

import type { StudySessionDetails } from '../api/types'
import { MS_PER_MINUTE } from '../time/localDate'
import type { LocalTime, Timestamp } from '../time/localDate'
import { getNextDayStart, getStudyDate } from '../time/studyDay'
import { getElapsedMs, listSpans, sumSpanMs } from './timer'
import type { StudyTimer, TimerSpan } from './timer'

interface TimerStop {
  now: Timestamp
  dayStartTime: LocalTime
  /** Keeps only this many minutes from the start of the run. */
  correctedMinutes?: number
}

/** One study session per date that the timer ran on. A run under a minute gives none. */
export function listTimerSessions(timer: StudyTimer, stop: TimerStop): StudySessionDetails[] {
  const { now, dayStartTime, correctedMinutes } = stop
  const totalMinutes = correctedMinutes ?? Math.floor(getElapsedMs(timer, now) / MS_PER_MINUTE)
  const spans = listSpans(timer, now).flatMap((span) => splitAtDayStarts(span, dayStartTime))
  const spansByDate = groupBy(spans, (span) => getStudyDate(span.startedAt, dayStartTime))

  const sessions: StudySessionDetails[] = []
  let elapsedMs = 0
  let assignedMinutes = 0
  for (const [recordedOn, dateSpans] of Object.entries(spansByDate)) {
    // Rounding the running total, not each date, makes the sessions add up to `totalMinutes`.
    elapsedMs += sumSpanMs(dateSpans)
    const minutes = Math.min(Math.round(elapsedMs / MS_PER_MINUTE), totalMinutes) - assignedMinutes
    if (minutes === 0) continue
    assignedMinutes += minutes
    const startedAt = Math.min(...dateSpans.map((span) => span.startedAt))
    sessions.push({ topicId: timer.topicId, source: 'timer', startedAt, recordedOn, minutes })
  }
  return sessions
}

function splitAtDayStarts(span: TimerSpan, dayStartTime: LocalTime): TimerSpan[] {
  const spans: TimerSpan[] = []
  let { startedAt } = span
  while (startedAt < span.endedAt) {
    const endedAt = Math.min(span.endedAt, getNextDayStart(startedAt, dayStartTime))
    spans.push({ startedAt, endedAt })
    startedAt = endedAt
  }
  return spans
}
