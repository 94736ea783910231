import { sumBy } from 'es-toolkit'

import type { Topic } from '../syllabus/syllabus'
import { getRatio } from '../text/formatNumber'
import { listRemainingTopics } from './topicProgress'
import type { ProgressByTopicId } from './topicProgress'

export interface Completion {
  completedCount: number
  totalCount: number
  ratio: number
  remainingMinutes: number
}

export function getCompletion(progressByTopicId: ProgressByTopicId, topics: Topic[]): Completion {
  const remainingTopics = listRemainingTopics(progressByTopicId, topics)
  const completedCount = topics.length - remainingTopics.length
  return {
    completedCount,
    totalCount: topics.length,
    ratio: getRatio(completedCount, topics.length),
    remainingMinutes: sumBy(remainingTopics, (topic) => topic.estMinutes),
  }
}
