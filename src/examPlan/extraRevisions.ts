import { wasRevisedOn } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/revisionMinutes'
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

interface CandidateGroup {
  reason: ExtraReason
  candidates: Candidate[]
}

/** Ranks the eligible topics, then takes them in order until the next one does not fit. */
export function listExtraRevisions(input: PlanInput, availableMinutes: number): ExtraRevision[] {
  const { today, examDate, pendingTests } = input
  if (today >= examDate || availableMinutes <= 0) return []

  const latestReviewDate = addDays(today, -MIN_DAYS_SINCE_REVIEW)
  const candidates = listCandidates(input).filter(
    ({ lastReviewedOn }) => lastReviewedOn <= latestReviewDate,
  )
  const testGroups = pendingTests
    .filter((test) => test.scheduledOn > today && isInPreparationPeriod(test, today))
    .map((test) => filterForTest(candidates, test))

  const revisions: ExtraRevision[] = []
  let usedMinutes = 0
  for (const group of [...testGroups, filterForExam(candidates, input)]) {
    for (const { topic, progress } of rankByChapter(group.candidates)) {
      const isListed = revisions.some((revision) => revision.topic === topic)
      if (isListed || wasRevisedOn(progress, today)) continue
      usedMinutes += getRevisionMinutes(topic)
      if (usedMinutes > availableMinutes) return revisions
      revisions.push({ topic, progress, reason: group.reason })
    }
  }
  return revisions
}

function filterForTest(candidates: Candidate[], test: UpcomingTest): CandidateGroup {
  const chapterIds = new Set(test.chapterIds)
  const readinessStartDate = getReadinessStartDate(test)
  const unreadyCandidates = candidates.filter(
    ({ topic, lastReviewedOn, dueOn }) =>
      chapterIds.has(topic.chapterId) &&
      lastReviewedOn < readinessStartDate &&
      dueOn >= test.scheduledOn,
  )
  return { reason: { kind: 'upcoming_test', test }, candidates: unreadyCandidates }
}

function filterForExam(candidates: Candidate[], { today, examDate }: PlanInput): CandidateGroup {
  const unscheduledCandidates = candidates.filter(({ dueOn }) => dueOn >= examDate)
  if (today >= getFinalRoundStartDate(examDate)) {
    return { reason: { kind: 'final_round' }, candidates: unscheduledCandidates }
  }
  const staleDate = addDays(today, -STALE_AFTER_DAYS)
  const staleCandidates = unscheduledCandidates.filter(
    ({ lastReviewedOn }) => lastReviewedOn <= staleDate,
  )
  return { reason: { kind: 'stale' }, candidates: staleCandidates }
}
