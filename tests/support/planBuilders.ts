import type { RecordOf, TopicEvent } from '../../src/api/types'
import type { PlanInput } from '../../src/examPlan/planInput'
import type { UpcomingTest } from '../../src/examPlan/upcomingTests'
import {
  createClearEvent,
  createCompleteEvent,
  createImportEvent,
  createInitialState,
  createRescheduleEvent,
  createResetEvent,
  createReviseEvent,
} from '../../src/progress/topicEvents'
import type { TopicState } from '../../src/progress/topicEvents'
import { buildTopicProgress } from '../../src/progress/topicProgress'
import type { CompletedTopic } from '../../src/progress/topicProgress'
import type { Topic } from '../../src/syllabus/syllabus'
import { addDays, toTimestamp } from '../../src/time/localDate'

/** An action and its date. `reschedule` moves the topic to the next day. */
export type TopicStep = [action: TopicEvent['action'], date: string]

/** Applies `steps` under 1-7-30, after `earlierRecords`. `idPrefix` tells two devices apart. */
export function createEventRecords(
  topic: Topic,
  steps: TopicStep[],
  { earlierRecords = [] as RecordOf<'topic_event'>[], idPrefix = 'a' } = {},
) {
  const records = [...earlierRecords]
  for (const step of steps) {
    records.push({
      type: 'topic_event',
      id: `${idPrefix}${records.length}`,
      updatedAt: toTimestamp(step[1], '10:00'),
      deleted: false,
      data: createEvent(buildTopicProgress(records) ?? createInitialState(topic.id), step),
    })
  }
  return records
}

export function replayTopic(topic: Topic, ...steps: TopicStep[]): CompletedTopic {
  return { topic, progress: buildTopicProgress(createEventRecords(topic, steps))! }
}

/** At stage 0. */
export function createDueTopic(topic: Topic, dueOn: string) {
  return replayTopic(topic, ['complete', addDays(dueOn, -1)])
}

/** At stage 2, last revised 30 days before `dueOn`. */
export function createLastStageTopic(topic: Topic, dueOn: string) {
  return replayTopic(
    topic,
    ['complete', addDays(dueOn, -38)],
    ['revise', addDays(dueOn, -37)],
    ['revise', addDays(dueOn, -30)],
  )
}

export function createMasteredTopic(topic: Topic, lastRevisedOn: string) {
  return appendStep(createLastStageTopic(topic, lastRevisedOn), ['revise', lastRevisedOn])
}

export function createImportedTopic(topic: Topic) {
  return replayTopic(topic, ['import', '2027-01-01'])
}

/** 9 January 2027, with the exam on 2 May and a 180-minute limit. */
export function createPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    today: '2027-01-09',
    examDate: '2027-05-02',
    limitMinutes: 180,
    completedTopics: [],
    pendingTests: [],
    ...overrides,
  }
}

/** The same input after Done on each of `revisions`. */
export function applyRevisions(input: PlanInput, revisions: { topic: Topic }[]): PlanInput {
  const topicIds = new Set(revisions.map(({ topic }) => topic.id))
  const completedTopics = input.completedTopics.map((item) =>
    topicIds.has(item.topic.id) ? appendStep(item, ['revise', input.today]) : item,
  )
  return { ...input, completedTopics }
}

export function createUpcomingTest(scheduledOn: string, chapterIds: string[]): UpcomingTest {
  return { id: `test-${scheduledOn}`, name: 'Unit test', scheduledOn, chapterIds }
}

export function indexProgress(items: CompletedTopic[]) {
  return new Map(items.map(({ topic, progress }) => [topic.id, progress]))
}

export function listTitles(items: { topic: Topic }[]) {
  return items.map(({ topic }) => topic.title)
}

function appendStep({ topic, progress }: CompletedTopic, step: TopicStep): CompletedTopic {
  const records = createEventRecords(topic, [step], { earlierRecords: progress.events })
  return { topic, progress: buildTopicProgress(records)! }
}

function createEvent(state: TopicState, [action, today]: TopicStep) {
  const schedule = { today, intervals: [1, 7, 30] }
  switch (action) {
    case 'complete':
      return createCompleteEvent(state, schedule)
    case 'import':
      return createImportEvent(state, today)
    case 'revise':
      return createReviseEvent(state, schedule)
    case 'reschedule':
      return createRescheduleEvent(state, today, addDays(today, 1))
    case 'reset':
      return createResetEvent(state, schedule)
    case 'clear':
      return createClearEvent(state, today)
  }
}
