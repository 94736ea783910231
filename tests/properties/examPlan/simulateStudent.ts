import { sortBy } from 'es-toolkit'
import { sample, shuffledSubarray } from 'fast-check'

import type { TopicEvent } from '../../../src/api/types'
import { planBacklog } from '../../../src/examPlan/backlog'
import { buildDailyPlan } from '../../../src/examPlan/dailyPlan'
import { getPace } from '../../../src/examPlan/pace'
import type { PlanInput } from '../../../src/examPlan/planInput'
import { DEFAULT_INTERVALS } from '../../../src/profile/profile'
import { getCompletion } from '../../../src/progress/completion'
import {
  createCompleteEvent,
  createImportEvent,
  createInitialState,
  createRescheduleEvent,
  createReviseEvent,
} from '../../../src/progress/topicEvents'
import type { Schedule } from '../../../src/progress/topicEvents'
import {
  buildTopicProgress,
  listCompletedTopics,
  listRemainingTopics,
} from '../../../src/progress/topicProgress'
import type { CompletedTopic, TopicProgress } from '../../../src/progress/topicProgress'
import { listDueRevisions } from '../../../src/revisions/dueRevisions'
import { CHAPTERS, listTopics } from '../../../src/syllabus/syllabus'
import type { Topic } from '../../../src/syllabus/syllabus'
import { addDays } from '../../../src/time/localDate'
import type { LocalDate } from '../../../src/time/localDate'
import { DAILY_GOAL_MINUTES, LIMIT_MINUTES } from './students'
import type { Student } from './students'

export const EXAM_DATE = '2028-05-07'

/** `intervals_only` is plain 1-7-30: prior study is ticked, and only due topics are revised. */
export type Strategy = 'intervals_only' | 'exam_plan'

export interface SimulationResult {
  startDate: LocalDate
  completedTopics: CompletedTopic[]
}

interface SimulationState extends Schedule {
  /** In the order in which the student learns them. */
  topics: Topic[]
  progressByTopicId: Map<string, TopicProgress>
  /** The fraction of a topic that carries over to the next day. */
  partialTopicCount: number
}

/** Runs the app's rules for each day up to the exam. `seed` sets the order of the chapters. */
export function simulateStudent(
  student: Student,
  strategy: Strategy,
  seed: number,
): SimulationResult {
  const { dayCount, priorStudyRatio, absence } = student
  const startDate = addDays(EXAM_DATE, -dayCount)
  const state: SimulationState = {
    today: startDate,
    intervals: DEFAULT_INTERVALS,
    topics: shuffleTopics(seed),
    progressByTopicId: new Map(),
    partialTopicCount: 0,
  }

  const priorTopics = state.topics.slice(0, Math.round(state.topics.length * priorStudyRatio))
  if (strategy === 'exam_plan') importTopics(state, priorTopics)
  else completeTopics(state, priorTopics)

  for (let day = 1; day <= dayCount; day += 1) {
    if (absence && day >= absence.firstDay && day <= absence.lastDay) continue
    state.today = addDays(startDate, day - 1)
    if (strategy === 'exam_plan') followDailyPlan(state)
    else
      completeRevisions(state, listDueRevisions(getPlanInput(state).completedTopics, state.today))
    learnAtRequiredPace(state)
  }
  return { startDate, completedTopics: listCompletedTopics(state.progressByTopicId) }
}

/** Class 11 comes before Class 12, and a chapter's topics stay together. */
function shuffleTopics(seed: number): Topic[] {
  const permutations = shuffledSubarray(CHAPTERS, { minLength: CHAPTERS.length })
  const chapters = sample(permutations, { seed, numRuns: 1, unbiased: true }).flat()
  return listTopics(sortBy(chapters, ['classLevel']))
}

function followDailyPlan(state: SimulationState): void {
  if (buildDailyPlan(getPlanInput(state)).hasBacklog) {
    for (const { progress, assignedDate } of planBacklog(getPlanInput(state)).assignments) {
      applyEvent(state, createRescheduleEvent(progress, state.today, assignedDate))
    }
  }
  const { dueRevisions, extraRevisions } = buildDailyPlan(getPlanInput(state))
  completeRevisions(state, [...dueRevisions, ...extraRevisions])
}

function learnAtRequiredPace(state: SimulationState): void {
  const { progressByTopicId, topics } = state
  const completion = getCompletion(progressByTopicId, topics)
  const pace = getPace(getPlanInput(state), completion, DAILY_GOAL_MINUTES)
  if (!('requiredTopicsPerDay' in pace)) return

  const topicCount = state.partialTopicCount + pace.requiredTopicsPerDay
  const remainingTopics = listRemainingTopics(progressByTopicId, topics)
  completeTopics(state, remainingTopics.slice(0, Math.floor(topicCount)))
  state.partialTopicCount = topicCount % 1
}

function importTopics(state: SimulationState, topics: Topic[]): void {
  for (const { id } of topics) {
    applyEvent(state, createImportEvent(createInitialState(id), state.today))
  }
}

function completeTopics(state: SimulationState, topics: Topic[]): void {
  for (const { id } of topics) applyEvent(state, createCompleteEvent(createInitialState(id), state))
}

function completeRevisions(state: SimulationState, revisions: CompletedTopic[]): void {
  for (const { progress } of revisions) applyEvent(state, createReviseEvent(progress, state))
}

function applyEvent({ progressByTopicId }: SimulationState, data: TopicEvent): void {
  const events = progressByTopicId.get(data.topicId)?.events ?? []
  const progress = buildTopicProgress([
    ...events,
    { type: 'topic_event', id: String(events.length), updatedAt: 0, deleted: false, data },
  ])
  if (progress) progressByTopicId.set(data.topicId, progress)
}

function getPlanInput({ today, progressByTopicId }: SimulationState): PlanInput {
  return {
    today,
    examDate: EXAM_DATE,
    limitMinutes: LIMIT_MINUTES,
    completedTopics: listCompletedTopics(progressByTopicId),
    pendingTests: [],
  }
}
