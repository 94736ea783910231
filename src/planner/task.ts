import type { RecordOf, TaskDetails, TaskStatus } from '../api/types'
import { toTimestamp } from '../time/localDate'
import type { Timestamp } from '../time/localDate'

export interface Task extends TaskDetails, TaskStatus {
  id: string
}

/** The fields that the student edits. */
export type TaskInput = Omit<TaskDetails, 'suggested' | 'createdAt'>

const OPEN_STATUS: TaskStatus = { status: 'open', doneAt: null }

/** A task without a status record is open. */
export function buildTasks(
  taskRecords: RecordOf<'task'>[],
  statusRecords: RecordOf<'task_status'>[],
): Task[] {
  const statusById = new Map(statusRecords.map(({ id, data }) => [id, data]))
  return taskRecords.map(({ id, data }) => ({
    id,
    ...data,
    ...(statusById.get(id) ?? OPEN_STATUS),
  }))
}

/** `null` unless the task has both a date and a time. */
export function getDueTimestamp({ dueOn, dueTime }: Task): Timestamp | null {
  return dueOn !== null && dueTime !== null ? toTimestamp(dueOn, dueTime) : null
}

export function hasOpenTask(tasks: Task[], title: string): boolean {
  return tasks.some((task) => task.status === 'open' && task.title === title)
}
