import type { RecordDraft, TopicEvent } from '../api/types'
import { createTopicTaskCompletions, createTopicTaskReopenings } from '../planner/topicTasks'
import {
  createClearEvent,
  createCompleteEvent,
  createImportEvent,
  createInitialState,
} from '../progress/topicEvents'
import type { TopicState } from '../progress/topicEvents'
import { describeOutcome, describeTopics } from '../progress/topicLabels'
import { isCompleted, listRemainingTopics } from '../progress/topicProgress'
import { XP_PER_TOPIC } from '../progress/xp'
import type { Topic } from '../syllabus/syllabus'
import type { Account } from './account'
import { runAction } from './runAction'
import type { ActionContext } from './runAction'
import { selectActiveTasks } from './selectors'

/** Skips topics that are already completed. */
export function completeTopics(account: Account, topics: Topic[]): Promise<boolean> {
  return runAction(account, (context) => {
    const { progressByTopicId } = context.state
    const remainingTopics = listRemainingTopics(progressByTopicId, topics)
    if (remainingTopics.length === 0) return null

    const events = remainingTopics.map((topic) =>
      createCompleteEvent(getTopicState(context, topic), context),
    )
    const xp = remainingTopics.filter(({ id }) => !progressByTopicId.has(id)).length * XP_PER_TOPIC
    const taskRecords = createTopicTaskCompletions(selectActiveTasks(context.state), {
      activity: 'Study',
      topics: remainingTopics,
      now: context.now,
    })
    return {
      upserts: [...createEventRecords(context, events), ...taskRecords],
      message: {
        title: describeTopics(remainingTopics),
        detail: describeOutcome('Completed', xp, events),
      },
    }
  })
}

export function clearTopic(account: Account, topic: Topic): Promise<boolean> {
  return runAction(account, (context) => {
    const progress = context.state.progressByTopicId.get(topic.id)
    if (!progress || !isCompleted(progress)) return null

    const tasks = selectActiveTasks(context.state)
    const taskRecords = createTopicTaskReopenings(tasks, topic, progress.completedAt)
    const event = createClearEvent(getTopicState(context, topic), context.today)
    return {
      upserts: [...createEventRecords(context, [event]), ...taskRecords],
      message: { title: topic.title, detail: 'Unticked · revisions cleared' },
    }
  })
}

export function setTopicCompleted(
  account: Account,
  topic: Topic,
  isChecked: boolean,
): Promise<boolean> {
  return isChecked ? completeTopics(account, [topic]) : clearTopic(account, topic)
}

/** Skips topics that are already completed. */
export function recordPriorStudy(account: Account, topics: Topic[]): Promise<boolean> {
  return runAction(account, (context) => {
    const remainingTopics = listRemainingTopics(context.state.progressByTopicId, topics)
    if (remainingTopics.length === 0) return null

    const events = remainingTopics.map((topic) =>
      createImportEvent(getTopicState(context, topic), context.today),
    )
    return {
      upserts: createEventRecords(context, events),
      message: { title: describeTopics(remainingTopics), detail: 'Marked as studied earlier' },
    }
  })
}

function getTopicState({ state }: ActionContext, topic: Topic): TopicState {
  return state.progressByTopicId.get(topic.id) ?? createInitialState(topic.id)
}

function createEventRecords({ createId }: ActionContext, events: TopicEvent[]): RecordDraft[] {
  return events.map((data) => ({ type: 'topic_event', id: createId(), data }))
}
