import { uniqBy } from 'es-toolkit'

import { wasRevisedOn } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/dueRevisions'
import { addDays } from '../time/localDate'
import { listCandidates, rankByChapter } from './candidates'
import type { Candidate } from './candidates'
import { getFinalRoundStartDate } from './finalRound'
import type { PlanInput } from './planInput'
import { getReadinessStartDate, isInPreparationPeriod } from './upcomingTests'
import type { UpcomingTest } from './upcomingTests'

const MIN_DAYS_SINCE_REVIEW = 7
const STALE_AFTER_DAYS = 75

export type ExtraReason =
  { kind: 'upcoming_test'; test: UpcomingTest } | { kind: 'final_round' } | { kind: 'stale' }

export interface ExtraRevision extends CompletedTopic {
  reason: ExtraReason
}

/** Ranks the eligible topics, then takes them in order until the next one does not fit. */
export function listExtraRevisions(input: PlanInput, freeMinutes: number): ExtraRevision[] {
  const { today, examDate, pendingTests } = input
  if (today >= examDate || freeMinutes <= 0) return []

  const latestReviewDate = addDays(today, -MIN_DAYS_SINCE_REVIEW)
  const candidates = listCandidates(input).filter(
    ({ lastReviewedOn }) => lastReviewedOn <= latestReviewDate,
  )
  const testRevisions = pendingTests
    .filter((test) => test.scheduledOn > today && isInPreparationPeriod(test, today))
    .flatMap((test) => rankForTest(candidates, test))
  const queue = uniqBy([...testRevisions, ...rankForExam(candidates, input)], ({ topic }) => topic)

  const revisions: ExtraRevision[] = []
  let usedMinutes = 0
  for (const revision of queue) {
    if (wasRevisedOn(revision.progress, today)) continue
    usedMinutes += getRevisionMinutes(revision.topic)
    if (usedMinutes > freeMinutes) break
    revisions.push(revision)
  }
  return revisions
}

function rankForTest(candidates: Candidate[], test: UpcomingTest): ExtraRevision[] {
  const chapterIds = new Set(test.chapterIds)
  const readinessStartDate = getReadinessStartDate(test)
  const unreadyCandidates = candidates.filter(
    ({ topic, lastReviewedOn, dueOn }) =>
      chapterIds.has(topic.chapterId) &&
      lastReviewedOn < readinessStartDate &&
      dueOn >= test.scheduledOn,
  )
  return rankWithReason(unreadyCandidates, { kind: 'upcoming_test', test })
}

function rankForExam(candidates: Candidate[], { today, examDate }: PlanInput): ExtraRevision[] {
  const unscheduledCandidates = candidates.filter(({ dueOn }) => dueOn >= examDate)
  if (today >= getFinalRoundStartDate(examDate)) {
    return rankWithReason(unscheduledCandidates, { kind: 'final_round' })
  }
  const staleDate = addDays(today, -STALE_AFTER_DAYS)
  const staleCandidates = unscheduledCandidates.filter(
    ({ lastReviewedOn }) => lastReviewedOn <= staleDate,
  )
  return rankWithReason(staleCandidates, { kind: 'stale' })
}

function rankWithReason(candidates: Candidate[], reason: ExtraReason): ExtraRevision[] {
  return rankByChapter(candidates).map(({ topic, progress }) => ({ topic, progress, reason }))
}
