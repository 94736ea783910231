import { sortBy } from 'es-toolkit'

import {
  buildTopicProgress,
  getDueDate,
  getLastReviewDate,
  isRevision,
  wasRevisedOn,
} from '../progress/topicProgress'
import type { CompletedTopic, TopicProgress } from '../progress/topicProgress'
import { groupByChapter } from '../syllabus/groupByChapter'
import type { LocalDate } from '../time/localDate'
import type { PlanInput } from './planInput'

// These sort before and after every real date.
const NEVER_REVIEWED = '0000-00-00'
const NEVER_DUE = '9999-99-99'

/** A completed topic with the dates by which the plan selects and ranks it. */
export interface Candidate extends CompletedTopic {
  lastReviewedOn: LocalDate
  dueOn: LocalDate
}

/** The dates ignore today's revisions, so that completing one never reorders the others. */
export function listCandidates({ completedTopics, today }: PlanInput): Candidate[] {
  return completedTopics.map(({ topic, progress }) => {
    const earlierProgress = omitRevisionsOn(progress, today)
    return {
      topic,
      progress,
      lastReviewedOn: getLastReviewDate(earlierProgress, today) ?? NEVER_REVIEWED,
      dueOn: getDueDate(earlierProgress, today) ?? NEVER_DUE,
    }
  })
}

/**
 * Chapters by their oldest review, then by `pastQuestionCount`. Topics within a chapter are also
 * oldest first; otherwise a chapter that takes over a week would restart before its last topic.
 */
export function rankByChapter(candidates: Candidate[]): Candidate[] {
  const groups = groupByChapter(candidates).map(({ chapter, items }) => ({
    chapter,
    items: sortBy(items, [({ lastReviewedOn }) => lastReviewedOn]),
  }))
  return sortBy(groups, [
    ({ items }) => items[0]?.lastReviewedOn,
    ({ chapter }) => -chapter.pastQuestionCount,
  ]).flatMap(({ items }) => items)
}

function omitRevisionsOn(progress: TopicProgress, date: LocalDate): TopicProgress {
  if (!wasRevisedOn(progress, date)) return progress
  const events = progress.events.filter(({ data }) => !isRevision(data) || data.recordedOn !== date)
  return buildTopicProgress(events) ?? progress
}
