import type { TopicEvent } from '../api/types'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

export interface Schedule {
  today: LocalDate
  intervals: number[]
}

export type TopicState = Omit<TopicEvent, 'action' | 'recordedOn'>

export function createInitialState(topicId: string): TopicState {
  return { topicId, completedOn: null, cycleIndex: 0, stage: 0, sequence: 0, nextReviewOn: null }
}

export function createCompleteEvent(state: TopicState, schedule: Schedule): TopicEvent {
  return {
    ...createNextEvent(state, 'complete', schedule.today),
    stage: 0,
    nextReviewOn: getReviewDate(0, schedule),
    completedOn: schedule.today,
  }
}

export function createImportEvent(state: TopicState, today: LocalDate): TopicEvent {
  return {
    ...createNextEvent(state, 'import', today),
    stage: 0,
    nextReviewOn: null,
    completedOn: null,
  }
}

export function createReviseEvent(state: TopicState, schedule: Schedule): TopicEvent {
  const stage = state.stage + 1
  return {
    ...createNextEvent(state, 'revise', schedule.today),
    stage,
    nextReviewOn: state.nextReviewOn === null ? null : getReviewDate(stage, schedule),
  }
}

export function createRescheduleEvent(
  state: TopicState,
  today: LocalDate,
  nextReviewOn: LocalDate,
): TopicEvent {
  return { ...createNextEvent(state, 'reschedule', today), nextReviewOn }
}

export function createResetEvent(state: TopicState, schedule: Schedule): TopicEvent {
  return {
    ...createNextEvent(state, 'reset', schedule.today),
    cycleIndex: state.cycleIndex + 1,
    stage: 0,
    nextReviewOn: getReviewDate(0, schedule),
  }
}

export function createClearEvent(state: TopicState, today: LocalDate): TopicEvent {
  return {
    ...createNextEvent(state, 'clear', today),
    cycleIndex: state.cycleIndex + 1,
    stage: 0,
    nextReviewOn: null,
    completedOn: null,
  }
}

/** `null` when `stage` is past the last interval. */
export function getReviewDate(stage: number, { today, intervals }: Schedule): LocalDate | null {
  const interval = intervals[stage]
  return interval === undefined ? null : addDays(today, interval)
}

function createNextEvent(
  { topicId, completedOn, cycleIndex, stage, sequence, nextReviewOn }: TopicState,
  action: TopicEvent['action'],
  recordedOn: LocalDate,
): TopicEvent {
  return {
    topicId,
    action,
    recordedOn,
    completedOn,
    cycleIndex,
    stage,
    sequence: sequence + 1,
    nextReviewOn,
  }
}
