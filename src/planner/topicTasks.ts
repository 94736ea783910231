import type { RecordDraft } from '../api/types'
import { isCompleted } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { findTopic } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import type { Timestamp } from '../time/localDate'
import type { Task } from './task'

type TopicActivity = 'Study' | 'Revise'

export function formatTopicTaskTitle(
  activity: TopicActivity,
  { title }: Pick<Topic, 'title'>,
): string {
  return `${activity}: ${title}`
}

/** True for a finished "Study" task whose topic is not completed. */
export function awaitsTopicCompletion(task: Task, progressByTopicId: ProgressByTopicId): boolean {
  const topic = findTopic(task.topicId)
  if (!topic || task.status !== 'done') return false
  return (
    task.title === formatTopicTaskTitle('Study', topic) &&
    !isCompleted(progressByTopicId.get(topic.id))
  )
}

/** Completes each open task that asks for nothing but `activity` on one of `topics`. */
export function createTopicTaskCompletions(
  tasks: Task[],
  { activity, topics, now }: { activity: TopicActivity; topics: Topic[]; now: Timestamp },
): RecordDraft[] {
  const titles = new Set(topics.map((topic) => formatTopicTaskTitle(activity, topic)))
  return tasks
    .filter(({ status, title }) => status === 'open' && titles.has(title))
    .map(({ id }) => ({ type: 'task_status', id, data: { status: 'done', doneAt: now } }))
}

/** Reopens each "Study" task that was completed together with `topic`, at `completedAt`. */
export function createTopicTaskReopenings(
  tasks: Task[],
  topic: Topic,
  completedAt: Timestamp | null,
): RecordDraft[] {
  const studyTitle = formatTopicTaskTitle('Study', topic)
  return tasks
    .filter(
      ({ title, doneAt }) => title === studyTitle && doneAt !== null && doneAt === completedAt,
    )
    .map(({ id }) => ({ type: 'task_status', id, data: { status: 'open', doneAt: null } }))
}
