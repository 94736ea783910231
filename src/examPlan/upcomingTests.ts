import { compact, difference, sortBy } from 'es-toolkit'

import type { MockTestDetails, UpcomingTestDetails } from '../api/types'
import { listCompletedTopics, wasReviewedSince } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { findChapters, listTopics } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { addDays, countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

export interface UpcomingTest extends UpcomingTestDetails {
  id: string
}

export interface Readiness {
  readyTopicCount: number
  topicCount: number
}

const TEST_PREPARATION_DAYS = 10
// Under a week, so that a weekly test that repeats its name is not matched to the next result.
const MAX_RESULT_DELAY_DAYS = 6
const LARGE_TEST_CHAPTER_COUNT = 20
const LARGE_TEST_READINESS_DAYS = 60

export function getReadinessDayCount(test: UpcomingTest): number {
  const isLarge = test.chapterIds.length > LARGE_TEST_CHAPTER_COUNT
  return isLarge ? LARGE_TEST_READINESS_DAYS : TEST_PREPARATION_DAYS
}

/** A topic reviewed on or after this date is ready for `test`. */
export function getReadinessStartDate(test: UpcomingTest): LocalDate {
  return addDays(test.scheduledOn, -getReadinessDayCount(test))
}

export function isInPreparationPeriod(test: UpcomingTest, today: LocalDate): boolean {
  const dayCount = countDaysBetween(today, test.scheduledOn)
  return dayCount >= 0 && dayCount <= TEST_PREPARATION_DAYS
}

export function describeCountdown(test: UpcomingTest, today: LocalDate): string {
  const dayCount = countDaysBetween(today, test.scheduledOn)
  if (dayCount === 0) return 'Today'
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`
}

export function listUnreadyTopics(
  test: UpcomingTest,
  progressByTopicId: ProgressByTopicId,
  today: LocalDate,
  topics: Topic[],
): Topic[] {
  const startDate = getReadinessStartDate(test)
  const readyTopics = listCompletedTopics(progressByTopicId, topics)
    .filter(({ progress }) => wasReviewedSince(progress, startDate, today))
    .map(({ topic }) => topic)
  return difference(topics, readyTopics)
}

export function getReadiness(
  test: UpcomingTest,
  progressByTopicId: ProgressByTopicId,
  today: LocalDate,
): Readiness {
  const topics = listTopics(findChapters(test.chapterIds))
  const unreadyTopics = listUnreadyTopics(test, progressByTopicId, today, topics)
  return { readyTopicCount: topics.length - unreadyTopics.length, topicCount: topics.length }
}

/** Tests without a recorded result, earliest first. A past one is waiting for its score. */
export function listPendingTests(
  upcomingTests: UpcomingTest[],
  results: MockTestDetails[],
): UpcomingTest[] {
  return sortBy(
    upcomingTests.filter((test) => !results.some((result) => isResultOf(result, test))),
    ['scheduledOn', 'id'],
  )
}

/** A result entered with "Add test" has no `upcomingTestId`, so its date and name identify it. */
export function isResultOf(result: MockTestDetails, test: UpcomingTest): boolean {
  if (result.upcomingTestId !== null) return result.upcomingTestId === test.id
  if (result.name.toLowerCase() !== test.name.toLowerCase()) return false
  const delayDays = countDaysBetween(test.scheduledOn, result.takenOn)
  return delayDays >= 0 && delayDays <= MAX_RESULT_DELAY_DAYS
}

/** The latest test that still needs its score, and the next one to come. */
export function listNextTests(pendingTests: UpcomingTest[], today: LocalDate): UpcomingTest[] {
  return compact([
    pendingTests.findLast((test) => test.scheduledOn < today),
    pendingTests.find((test) => test.scheduledOn >= today),
  ])
}
