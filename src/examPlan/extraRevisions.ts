import { sortBy, uniqBy } from 'es-toolkit'

import {
  buildTopicProgress,
  getDueDate,
  getLastReviewDate,
  isRevision,
  wasRevisedOn,
} from '../progress/topicProgress'
import type { CompletedTopic, TopicProgress } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/dueRevisions'
import { groupByChapter } from '../syllabus/groupByChapter'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { getFinalRoundStartDate } from './finalRound'
import type { PlanInput } from './planInput'
import { getReadinessStartDate, isInPreparationPeriod } from './upcomingTests'
import type { UpcomingTest } from './upcomingTests'

const MIN_DAYS_SINCE_REVIEW = 7
const STALE_AFTER_DAYS = 75

// These sort before and after every real date.
const NEVER_REVIEWED = '0000-00-00'
const NEVER_DUE = '9999-99-99'

export type ExtraReason =
  { kind: 'upcoming_test'; test: UpcomingTest } | { kind: 'final_round' } | { kind: 'stale' }

export interface ExtraRevision extends CompletedTopic {
  reason: ExtraReason
}

interface Candidate extends CompletedTopic {
  lastReviewedOn: LocalDate
  dueOn: LocalDate
}

/** Ranks the eligible topics, then takes them in order until the next one does not fit. */
export function listExtraRevisions(input: PlanInput, freeMinutes: number): ExtraRevision[] {
  const { today, examDate, pendingTests } = input
  if (today >= examDate || freeMinutes <= 0) return []

  const candidates = listCandidates(input)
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

// Candidates ignore today's revisions, so that completing one never reorders the others.
function listCandidates({ completedTopics, today }: PlanInput): Candidate[] {
  const latestReviewDate = addDays(today, -MIN_DAYS_SINCE_REVIEW)
  return completedTopics
    .map(({ topic, progress }) => {
      const earlierProgress = omitRevisionsOn(progress, today)
      const lastReviewedOn = getLastReviewDate(earlierProgress, today) ?? NEVER_REVIEWED
      return {
        topic,
        progress,
        lastReviewedOn,
        dueOn: getDueDate(earlierProgress, today) ?? NEVER_DUE,
      }
    })
    .filter(({ lastReviewedOn }) => lastReviewedOn <= latestReviewDate)
}

function omitRevisionsOn(progress: TopicProgress, date: LocalDate): TopicProgress {
  if (!wasRevisedOn(progress, date)) return progress
  const events = progress.events.filter(({ data }) => !isRevision(data) || data.recordedOn !== date)
  return buildTopicProgress(events) ?? progress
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
  return rankByChapter(unreadyCandidates, { kind: 'upcoming_test', test })
}

function rankForExam(candidates: Candidate[], { today, examDate }: PlanInput): ExtraRevision[] {
  const unscheduledCandidates = candidates.filter(({ dueOn }) => dueOn >= examDate)
  if (today >= getFinalRoundStartDate(examDate)) {
    return rankByChapter(unscheduledCandidates, { kind: 'final_round' })
  }
  const staleDate = addDays(today, -STALE_AFTER_DAYS)
  const staleCandidates = unscheduledCandidates.filter(
    ({ lastReviewedOn }) => lastReviewedOn <= staleDate,
  )
  return rankByChapter(staleCandidates, { kind: 'stale' })
}

/** The chapter with the oldest review comes first. Ties go to the chapter asked most often. */
function rankByChapter(candidates: Candidate[], reason: ExtraReason): ExtraRevision[] {
  const groups = groupByChapter(candidates).map(({ chapter, items }) => ({
    items,
    oldestReviewDate: items.map((item) => item.lastReviewedOn).sort()[0],
    pastQuestionCount: chapter.pastQuestionCount,
  }))
  return sortBy(groups, ['oldestReviewDate', (group) => -group.pastQuestionCount]).flatMap(
    ({ items }) => items.map(({ topic, progress }) => ({ topic, progress, reason })),
  )
}
