import type { RecordOf, TaskDetails, TaskStatus } from '../api/types'
import { addDays, toTimestamp } from '../time/localDate'
import type { LocalDate, LocalTime, Timestamp } from '../time/localDate'

export interface Task extends TaskDetails, TaskStatus {
  id: string
}

/** The fields that the student edits. */
export type TaskInput = Omit<TaskDetails, 'suggested' | 'createdAt'>

/** A task that has no date or priority yet. */
export type TaskTemplate = Pick<TaskInput, 'title' | 'topicId' | 'estMinutes'>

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

/** `null` without a date and a time. A time before `dayStartTime` falls at the end of `dueOn`. */
export function getDueTimestamp(
  { dueOn, dueTime }: Pick<Task, 'dueOn' | 'dueTime'>,
  dayStartTime: LocalTime,
): Timestamp | null {
  if (dueOn === null || dueTime === null) return null
  return toTimestamp(dueTime < dayStartTime ? addDays(dueOn, 1) : dueOn, dueTime)
}

export function isOverdue({ status, dueOn }: Task, today: LocalDate): boolean {
  return status === 'open' && dueOn !== null && dueOn < today
}

export function hasOpenTask(tasks: Task[], title: string): boolean {
  return tasks.some((task) => task.status === 'open' && task.title === title)
}
