import { clamp, sumBy } from 'es-toolkit'

import { isDue, wasRevisedOn } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import type { Topic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'

const STUDY_TO_REVISION_RATIO = 6
const REVISION_STEP_MINUTES = 5
const MIN_REVISION_MINUTES = 5
const MAX_REVISION_MINUTES = 20

export function getRevisionMinutes({ estMinutes }: Pick<Topic, 'estMinutes'>): number {
  const stepCount = Math.round(estMinutes / STUDY_TO_REVISION_RATIO / REVISION_STEP_MINUTES)
  return clamp(stepCount * REVISION_STEP_MINUTES, MIN_REVISION_MINUTES, MAX_REVISION_MINUTES)
}

export function sumRevisionMinutes(items: { topic: Topic }[]): number {
  return sumBy(items, ({ topic }) => getRevisionMinutes(topic))
}

/** A topic that is due again counts as due work instead, so that it takes its minutes once. */
export function sumMinutesRevisedOn(completedTopics: CompletedTopic[], date: LocalDate): number {
  return sumRevisionMinutes(
    completedTopics.filter(
      ({ progress }) => wasRevisedOn(progress, date) && !isDue(progress, date),
    ),
  )
}
