import { isEqual } from 'es-toolkit'

import type { StudySessionDetails } from '../api/types'
import { DEFAULT_PROFILE } from '../profile/profile'
import { listRecords } from '../storage/recordQueries'
import { createSessionRecords, listSessionKeys, sumMinutes } from '../study/studySession'
import type { StudySession } from '../study/studySession'
import { getStudyTitle } from '../study/studyTitle'
import { createTimer, isTimerCapped, pauseTimer, resumeTimer } from '../study/timer'
import type { StudyTimer } from '../study/timer'
import { listTimerSessions } from '../study/timerSessions'
import { formatDuration } from '../text/duration'
import { formatDate } from '../time/formatDate'
import type { LocalDate, LocalTime } from '../time/localDate'
import type { Account } from './account'
import { runAction } from './runAction'
import type { ActionContext, ActionResult } from './runAction'
import { selectTimer } from './selectors'

/** Saves a timer for another topic in the same transaction. A capped one is confirmed instead. */
export async function startTimer(account: Account, topicId: string | null): Promise<void> {
  if (hasCappedTimer(account)) return stopTimer(account)
  await runAction(account, (context) => {
    const previousTimer = selectTimer(context.state)
    if (previousTimer?.topicId === topicId) return null
    return {
      ...(previousTimer && createStopResult(context, previousTimer)),
      localState: { timer: createTimer(topicId, context.now) },
    }
  })
}

export function setTimerPaused(account: Account, isPaused: boolean): Promise<boolean> {
  return runAction(account, ({ state, now }) => {
    const timer = selectTimer(state)
    if (!timer) return null
    return { localState: { timer: isPaused ? pauseTimer(timer, now) : resumeTimer(timer, now) } }
  })
}

/** A timer that has reached its cap is saved only after the student confirms the time. */
export async function stopTimer(account: Account): Promise<void> {
  if (hasCappedTimer(account)) {
    account.store.setState((state) => ({ timerToConfirm: selectTimer(state) }))
  } else {
    await saveTimer(account)
  }
}

export function saveTimer(account: Account, correctedMinutes?: number): Promise<boolean> {
  return runAction(account, (context) => {
    const timer = selectTimer(context.state)
    return timer && createStopResult(context, timer, correctedMinutes)
  })
}

export function discardTimer(account: Account): Promise<boolean> {
  return runAction(account, ({ state }) => {
    const timer = selectTimer(state)
    if (!timer) return null
    return {
      localState: { timer: null },
      message: { title: getStudyTitle(timer.topicId), detail: 'Timer discarded' },
    }
  })
}

/** The caller supplies the id, so saving twice writes one study session. */
export function saveStudySession(account: Account, session: StudySession): Promise<boolean> {
  return runAction(account, async ({ queries, state, today }) => {
    const { id, ...details } = session
    const [record] = await listRecords(queries, 'study_session', { ids: [id] })
    if (isEqual(record?.data, details)) return null
    return {
      upserts: createSessionRecords(session),
      message: {
        title: getStudyTitle(session.topicId),
        detail: describeSavedSessions([session], today, state.profile.dayStartTime),
      },
    }
  })
}

export function deleteStudySession(account: Account, id: string): Promise<boolean> {
  return runAction(account, async ({ queries }) => {
    const [record] = await listRecords(queries, 'study_session', { ids: [id] })
    if (!record) return null
    const { topicId, minutes } = record.data
    return {
      deletions: listSessionKeys(id),
      message: { title: getStudyTitle(topicId), detail: `${formatDuration(minutes)} deleted` },
    }
  })
}

function hasCappedTimer({ services, store }: Account): boolean {
  const timer = selectTimer(store.getState())
  return timer !== null && isTimerCapped(timer, services.clock.now())
}

function createStopResult(
  { state, now, today, createId }: ActionContext,
  timer: StudyTimer,
  correctedMinutes?: number,
): ActionResult {
  const { dayStartTime } = state.profile
  const sessions = listTimerSessions(timer, { now, dayStartTime, correctedMinutes })
  return {
    upserts: sessions.flatMap((session) => createSessionRecords({ id: createId(), ...session })),
    localState: { timer: null },
    message: {
      title: getStudyTitle(timer.topicId),
      detail: describeSavedSessions(sessions, today, dayStartTime),
    },
  }
}

function describeSavedSessions(
  sessions: StudySessionDetails[],
  today: LocalDate,
  dayStartTime: LocalTime,
): string {
  const [session] = sessions
  if (!session) return 'Under a minute, so nothing was saved'
  const summary = `${formatDuration(sumMinutes(sessions))} saved`
  if (sessions.length === 1) {
    if (session.recordedOn === today) return summary
    return `${summary} for ${formatDate(session.recordedOn, 'weekdayDayMonth')}`
  }
  const splitSummary = `${summary} over ${sessions.length} days`
  return dayStartTime === DEFAULT_PROFILE.dayStartTime
    ? `${splitSummary}. You can change when your day starts in Settings.`
    : splitSummary
}
