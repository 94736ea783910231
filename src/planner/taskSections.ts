import { groupBy, intersection, orderBy, sortBy, sumBy } from 'es-toolkit'

import type { TaskPriority } from '../api/types'
import { formatDate, formatRelativeDate } from '../time/formatDate'
import { toTimestamp } from '../time/localDate'
import type { LocalDate, LocalTime } from '../time/localDate'
import { getStudyDate } from '../time/studyDay'
import { isOverdue } from './task'
import type { Task } from './task'

const PRIORITY_RANKS: Record<TaskPriority, number> = { high: 0, medium: 1, low: 2 }

interface TaskSection {
  title: string
  tasks: Task[]
}

export interface DayWorkload {
  plannedMinutes: number
  doneCount: number
  taskCount: number
}

/** Open tasks, and those done today: a completed task keeps its position until the day ends. */
export function listActiveTasks(tasks: Task[], today: LocalDate, dayStartTime: LocalTime): Task[] {
  const dayStart = toTimestamp(today, dayStartTime)
  return sortBy(
    tasks.filter(({ doneAt }) => doneAt === null || doneAt >= dayStart),
    [
      (task) => task.dueOn ?? '',
      // A time before `dayStartTime` falls in the night at the end of its date.
      (task) => task.dueTime === null || task.dueTime < dayStartTime,
      (task) => task.dueTime ?? '24:00',
      (task) => PRIORITY_RANKS[task.priority],
      'createdAt',
    ],
  )
}

export function listTasksDueBy(activeTasks: Task[], date: LocalDate): Task[] {
  return activeTasks.filter(({ dueOn }) => dueOn !== null && dueOn <= date)
}

/** Keeps the order of `tasks`. Drops done tasks first, then the longest overdue. */
export function limitTasks(tasks: Task[], maxCount: number): Task[] {
  const rankedTasks = orderBy(tasks, [(task) => task.status === 'done', 'dueOn'], ['asc', 'desc'])
  return intersection(tasks, rankedTasks.slice(0, maxCount))
}

export function listActiveSections(activeTasks: Task[], today: LocalDate): TaskSection[] {
  const hasOverdueTask = activeTasks.some((task) => isOverdue(task, today))
  const datedFirstTasks = sortBy(activeTasks, [(task) => task.dueOn === null])
  return groupIntoSections(datedFirstTasks, ({ dueOn }) => {
    if (dueOn === null) return 'No date'
    if (dueOn < today) return hasOverdueTask ? 'Overdue' : 'Caught up today'
    if (dueOn === today) return `Today · ${formatDate(today, 'weekdayDayMonth')}`
    return formatRelativeDate(dueOn, today)
  })
}

/** Tasks done before today, latest first. */
export function listDoneSections(
  tasks: Task[],
  today: LocalDate,
  dayStartTime: LocalTime,
): TaskSection[] {
  const dayStart = toTimestamp(today, dayStartTime)
  const doneTasks = tasks.filter(({ doneAt }) => doneAt !== null && doneAt < dayStart)
  const tasksByDate = groupBy(orderBy(doneTasks, ['doneAt'], ['desc']), ({ doneAt }) =>
    getStudyDate(doneAt ?? dayStart, dayStartTime),
  )
  return Object.entries(tasksByDate).map(([date, dateTasks]) => ({
    title: `Done · ${formatRelativeDate(date, today)}`,
    tasks: dateTasks,
  }))
}

export function getDayWorkload(tasks: Task[]): DayWorkload {
  return {
    plannedMinutes: sumBy(tasks, (task) => task.estMinutes ?? 0),
    doneCount: tasks.filter((task) => task.status === 'done').length,
    taskCount: tasks.length,
  }
}

function groupIntoSections(tasks: Task[], getTitle: (task: Task) => string): TaskSection[] {
  return Object.entries(groupBy(tasks, getTitle)).map(([title, sectionTasks]) => ({
    title,
    tasks: sectionTasks,
  }))
}
