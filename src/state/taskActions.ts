import { omit } from 'es-toolkit'

import type { RecordDraft, SuggestionResponse } from '../api/types'
import { createSuggestedTask } from '../planner/suggestions'
import type { Suggestion } from '../planner/suggestions'
import { hasOpenTask, isOverdue } from '../planner/task'
import type { TaskInput, TaskTemplate } from '../planner/task'
import { listRecords } from '../storage/recordQueries'
import { formatCount } from '../text/formatNumber'
import type { Account } from './account'
import { isUnchanged } from './isUnchanged'
import { runAction } from './runAction'
import type { ActionContext, ActionResult } from './runAction'
import { selectActiveTasks } from './selectors'

/** The caller supplies the id, so saving twice writes one task. */
export function saveTask(account: Account, id: string, input: TaskInput): Promise<boolean> {
  return runAction(account, ({ state, now }) => {
    const task = state.tasksById.get(id)
    if (isUnchanged(task, input)) return null
    const { suggested = false, createdAt = now } = task ?? {}
    return { upserts: [{ type: 'task', id, data: { ...input, suggested, createdAt } }] }
  })
}

export function setTaskDone(account: Account, id: string, isDone: boolean): Promise<boolean> {
  return runAction(account, ({ state, now }) => {
    const task = state.tasksById.get(id)
    const status = isDone ? 'done' : 'open'
    if (!task || task.status === status) return null
    return {
      upserts: [{ type: 'task_status', id, data: { status, doneAt: isDone ? now : null } }],
      message: { title: task.title, detail: isDone ? 'Task done' : 'Task reopened' },
    }
  })
}

export function deleteTask(account: Account, id: string): Promise<boolean> {
  return runAction(account, ({ state }) => {
    const task = state.tasksById.get(id)
    if (!task) return null
    return {
      deletions: [{ type: 'task', id }],
      message: { title: task.title, detail: 'Task deleted' },
    }
  })
}

export function rescheduleOverdueTasks(account: Account): Promise<boolean> {
  return runAction(account, ({ state, today }) => {
    const tasks = selectActiveTasks(state).filter((task) => isOverdue(task, today))
    if (tasks.length === 0) return null
    return {
      upserts: tasks.map((task) => ({
        type: 'task',
        id: task.id,
        data: { ...omit(task, ['id', 'status', 'doneAt']), dueOn: today },
      })),
      message: { title: formatCount(tasks.length, 'task'), detail: 'Moved to today' },
    }
  })
}

/** Adds a task for today, unless the same one is already open. */
export function addTaskForToday(account: Account, task: TaskTemplate): Promise<boolean> {
  return runAction(account, (context) =>
    createSuggestedTaskResult(context, {
      ...task,
      dueOn: context.today,
      dueTime: null,
      priority: 'high',
    }),
  )
}

export function acceptSuggestion(account: Account, suggestion: Suggestion): Promise<boolean> {
  return runAction(account, (context) => {
    const responseRecord = createResponseRecord(context, suggestion, 'added')
    return createSuggestedTaskResult(context, createSuggestedTask(suggestion, context.today), [
      responseRecord,
    ])
  })
}

export function dismissSuggestion(account: Account, suggestion: Suggestion): Promise<boolean> {
  return runAction(account, async (context) => {
    const record = createResponseRecord(context, suggestion, 'dismissed')
    const [response] = await listRecords(context.queries, record.type, { ids: [record.id] })
    if (response) return null
    return {
      upserts: [record],
      message: { title: suggestion.topic.title, detail: 'Hidden for today' },
    }
  })
}

function createSuggestedTaskResult(
  { state, now, createId }: ActionContext,
  input: TaskInput,
  relatedRecords: RecordDraft[] = [],
): ActionResult | null {
  if (hasOpenTask(selectActiveTasks(state), input.title)) return null
  const data = { ...input, suggested: true, createdAt: now }
  return {
    upserts: [{ type: 'task', id: createId(), data }, ...relatedRecords],
    message: { title: input.title, detail: 'Added to today’s tasks' },
  }
}

function createResponseRecord(
  { today }: ActionContext,
  { kind, topic }: Suggestion,
  response: SuggestionResponse['response'],
): RecordDraft {
  const data = { topicId: topic.id, recordedOn: today, kind, response }
  return { type: 'suggestion_response', id: `${today}:${topic.id}`, data }
}
