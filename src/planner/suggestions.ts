import { difference, maxBy, sortBy } from 'es-toolkit'

import type { ClassLevel, SuggestionKind, SuggestionResponse } from '../api/types'
import { listCompletedTopics, listRemainingTopics } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { listDueRevisions } from '../revisions/dueRevisions'
import { getRevisionMinutes } from '../revisions/revisionMinutes'
import { getChapter, listChaptersForClass, listTopics } from '../syllabus/syllabus'
import type { SubjectId, Topic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'
import type { Task, TaskInput } from './task'
import { formatTopicTaskTitle } from './topicTasks'

const MAX_SUGGESTIONS_PER_DAY = 3
const KIND_ORDER: SuggestionKind[] = ['overdue_revision', 'weakest_subject', 'next_topic']

export interface Suggestion {
  kind: SuggestionKind
  topic: Topic
}

interface SuggestionInput {
  today: LocalDate
  classLevel: ClassLevel
  progressByTopicId: ProgressByTopicId
  /** Weakest first. */
  rankedSubjectIds: SubjectId[]
  /** Open, or finished today. */
  tasks: Task[]
  /** The suggestions added or dismissed today. */
  responses: SuggestionResponse[]
}

/** Takes one suggestion of each kind before a second of any kind. */
export function listSuggestions(input: SuggestionInput): Suggestion[] {
  const topicsByKind = listCandidateTopics(input)
  const candidates = KIND_ORDER.flatMap((kind) => {
    const responseCount = input.responses.filter((response) => response.kind === kind).length
    return topicsByKind[kind]
      .slice(0, MAX_SUGGESTIONS_PER_DAY)
      .map((topic, index) => ({ kind, topic, rank: responseCount + index }))
  })
  const availableCount = Math.max(0, MAX_SUGGESTIONS_PER_DAY - input.responses.length)
  const selectedCandidates = sortBy(candidates, ['rank']).slice(0, availableCount)
  return candidates
    .filter((candidate) => selectedCandidates.includes(candidate))
    .map(({ kind, topic }) => ({ kind, topic }))
}

export function getSuggestionMinutes({ kind, topic }: Suggestion): number {
  return kind === 'overdue_revision' ? getRevisionMinutes(topic) : topic.estMinutes
}

export function createSuggestedTask(suggestion: Suggestion, today: LocalDate): TaskInput {
  return {
    title: getTaskTitle(suggestion),
    topicId: suggestion.topic.id,
    dueOn: today,
    dueTime: null,
    priority: suggestion.kind === 'overdue_revision' ? 'high' : 'medium',
    estMinutes: getSuggestionMinutes(suggestion),
  }
}

function getTaskTitle({ kind, topic }: Suggestion): string {
  return formatTopicTaskTitle(kind === 'overdue_revision' ? 'Revise' : 'Study', topic)
}

function listCandidateTopics(input: SuggestionInput): Record<SuggestionKind, Topic[]> {
  const { today, classLevel, progressByTopicId, rankedSubjectIds, tasks, responses } = input
  const openTasks = tasks.filter((task) => task.status === 'open')
  const taskTitles = new Set(tasks.map(({ title }) => title))
  const excludedIds = new Set([...openTasks, ...responses].map(({ topicId }) => topicId))
  function filterAvailable(kind: SuggestionKind, topics: Topic[]): Topic[] {
    return topics.filter(
      (topic) => !excludedIds.has(topic.id) && !taskTitles.has(getTaskTitle({ kind, topic })),
    )
  }

  const overdueTopics = listDueRevisions(listCompletedTopics(progressByTopicId), today)
    .filter(({ dueOn }) => dueOn < today)
    .map(({ topic }) => topic)
  const nextTopics = filterAvailable('next_topic', listNextTopics(progressByTopicId)).slice(0, 1)
  const remainingTopics = listRemainingTopics(
    progressByTopicId,
    listTopics(listChaptersForClass(classLevel)),
  )
  const weakestSubjectId = rankedSubjectIds.find((id) =>
    remainingTopics.some(({ subjectId }) => subjectId === id),
  )
  // A topic of both kinds is the next topic until one has been taken, so no card is replaced.
  const reservedTopics = responses.some(({ kind }) => kind === 'next_topic') ? [] : nextTopics
  const weakestSubjectTopics = remainingTopics.filter(
    (topic) => topic.subjectId === weakestSubjectId && !reservedTopics.includes(topic),
  )
  return {
    overdue_revision: filterAvailable('overdue_revision', overdueTopics),
    weakest_subject: filterAvailable('weakest_subject', weakestSubjectTopics),
    next_topic: difference(nextTopics, weakestSubjectTopics),
  }
}

/** What remains of the chapter with the latest completion, starting after that topic. */
function listNextTopics(progressByTopicId: ProgressByTopicId): Topic[] {
  const studiedTopics = listCompletedTopics(progressByTopicId).filter(
    ({ progress }) => progress.completedAt !== null,
  )
  const latestTopic = maxBy(studiedTopics, ({ progress }) => progress.completedAt ?? 0)?.topic
  if (!latestTopic) return []

  const remainingTopics = listRemainingTopics(
    progressByTopicId,
    getChapter(latestTopic.chapterId).topics,
  )
  return sortBy(remainingTopics, [(topic) => topic.order < latestTopic.order])
}
