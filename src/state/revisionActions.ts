import type { TopicEvent } from '../api/types'
import { planBacklog } from '../examPlan/backlog'
import { createTopicTaskCompletions } from '../planner/topicTasks'
import { createRescheduleEvent, createResetEvent, createReviseEvent } from '../progress/topicEvents'
import type { Schedule, TopicState } from '../progress/topicEvents'
import { describeOutcome, describeTopics } from '../progress/topicLabels'
import { isDue, listRevisableTopics, wasRevisedOn } from '../progress/topicProgress'
import { XP_PER_REVISION } from '../progress/xp'
import { createRevisionRecords } from '../revisions/revisionRecords'
import type { Topic } from '../syllabus/syllabus'
import { formatCount } from '../text/formatNumber'
import { addDays } from '../time/localDate'
import type { Account } from './account'
import { runAction } from './runAction'
import type { ActionContext, ActionResult } from './runAction'
import { selectActiveTasks, selectPlanInput } from './selectors'

/** Skips topics that cannot take a revision today. */
export function completeRevisions(account: Account, topics: Topic[]): Promise<boolean> {
  return runAction(account, (context) =>
    createRevisionResult(context, topics, createReviseEvent, 'Revised'),
  )
}

export function resetRevisionCycle(account: Account, topic: Topic): Promise<boolean> {
  return runAction(account, (context) =>
    createRevisionResult(context, [topic], createResetEvent, 'Starting again'),
  )
}

export function snoozeRevision(account: Account, topic: Topic): Promise<boolean> {
  return runAction(account, (context) => {
    const { state, today } = context
    const progress = state.progressByTopicId.get(topic.id)
    if (!progress || !isDue(progress, today)) return null

    const event = createRescheduleEvent(progress, today, addDays(today, 1))
    return {
      upserts: createRevisionRecords(progress, event, context),
      message: { title: topic.title, detail: 'Snoozed until tomorrow' },
    }
  })
}

export function rescheduleBacklog(account: Account): Promise<boolean> {
  return runAction(account, (context) => {
    const { assignments, todayCount, extraCount } = planBacklog(selectPlanInput(context.state))
    const moves = assignments.filter(({ dueOn, assignedDate }) => assignedDate !== dueOn)
    if (moves.length === 0) return null

    return {
      upserts: moves.flatMap(({ progress, assignedDate }) =>
        createRevisionRecords(
          progress,
          createRescheduleEvent(progress, context.today, assignedDate),
          context,
        ),
      ),
      message: {
        title: `${formatCount(assignments.length, 'revision')} spread out`,
        detail: `${todayCount} for today${extraCount > 0 ? `, plus ${extraCount} extra` : ''}`,
      },
    }
  })
}

function createRevisionResult(
  context: ActionContext,
  topics: Topic[],
  createEvent: (state: TopicState, schedule: Schedule) => TopicEvent,
  summary: string,
): ActionResult | null {
  const { state, today } = context
  const revisions = listRevisableTopics(state.progressByTopicId, topics, today).map(
    ({ topic, progress }) => ({ topic, progress, event: createEvent(progress, context) }),
  )
  if (revisions.length === 0) return null

  const xp =
    revisions.filter(({ progress }) => !wasRevisedOn(progress, today)).length * XP_PER_REVISION
  const isLastRevision = revisions.every(
    ({ progress, event }) => progress.nextReviewOn !== null && event.nextReviewOn === null,
  )
  const revisedTopics = revisions.map(({ topic }) => topic)
  const revisionRecords = revisions.flatMap(({ progress, event }) =>
    createRevisionRecords(progress, event, context),
  )
  const taskRecords = createTopicTaskCompletions(selectActiveTasks(state), {
    activity: 'Revise',
    topics: revisedTopics,
    now: context.now,
  })
  return {
    upserts: [...revisionRecords, ...taskRecords],
    message: {
      title: describeTopics(revisedTopics),
      detail: describeOutcome(
        isLastRevision ? 'Mastered' : summary,
        xp,
        revisions.map(({ event }) => event),
      ),
    },
  }
}
