import { expect, it } from 'vitest'

import { createTask } from '../../tests/support/studyBuilders'
import { toTimestamp } from '../time/localDate'
import type { Task } from './task'
import {
  getDayWorkload,
  limitTasks,
  listActiveSections,
  listActiveTasks,
  listDoneSections,
  listTasksDueBy,
} from './taskSections'

const TODAY = '2027-01-09'

function createDoneTask(date: string, time: string) {
  return createTask({ id: `${date} ${time}`, status: 'done', doneAt: toTimestamp(date, time) })
}

function listIds(tasks: Task[]) {
  return tasks.map(({ id }) => id)
}

it('orders tasks by date, then time, then priority', () => {
  const tasks = [
    createTask({ id: 'tomorrow', dueOn: '2027-01-10', dueTime: '06:00' }),
    createTask({ id: 'low', priority: 'low' }),
    createTask({ id: 'high', priority: 'high' }),
    createTask({ id: 'evening', dueTime: '18:00' }),
    createTask({ id: 'morning', dueTime: '07:00', priority: 'low' }),
  ]

  expect(listIds(listActiveTasks(tasks, TODAY, '00:00'))).toEqual([
    'morning',
    'evening',
    'high',
    'low',
    'tomorrow',
  ])
})

it('orders a time before the day start after the evening', () => {
  const tasks = [null, '01:00', '21:00'].map((dueTime) => createTask({ dueTime }))

  const dueTimes = listActiveTasks(tasks, TODAY, '04:00').map(({ dueTime }) => dueTime)

  expect(dueTimes).toEqual(['21:00', '01:00', null])
})

it('keeps a done task active until the next day starts', () => {
  const tasks = [createDoneTask(TODAY, '03:59'), createDoneTask(TODAY, '04:00')]

  expect(listIds(listActiveTasks(tasks, TODAY, '04:00'))).toEqual(['2027-01-09 04:00'])
})

it('orders sections as overdue, today, upcoming and undated', () => {
  const tasks = [null, '2027-01-12', '2027-01-10', TODAY, '2027-01-08', '2027-01-01'].map((dueOn) =>
    createTask({ dueOn }),
  )

  const sections = listActiveSections(listActiveTasks(tasks, TODAY, '00:00'), TODAY)

  expect(sections.map(({ title }) => title)).toEqual([
    'Overdue',
    'Today · Sat 9 Jan',
    'Tomorrow',
    'Tue 12 Jan',
    'No date',
  ])
})

it('does not call a section overdue once all its tasks are done', () => {
  const task = { ...createDoneTask(TODAY, '19:00'), dueOn: '2027-01-07' }

  expect(listActiveSections([task], TODAY)[0]?.title).toBe('Caught up today')
})

it('groups tasks done before today by study date, latest first', () => {
  const tasks = [
    createDoneTask('2027-01-05', '12:00'),
    createDoneTask(TODAY, '01:00'),
    createDoneTask(TODAY, '09:00'),
  ]

  const sections = listDoneSections(tasks, TODAY, '04:00')

  expect(sections.map(({ title }) => title)).toEqual(['Done · Yesterday', 'Done · Tue 5 Jan'])
})

it('counts overdue tasks as due, but not undated or later ones', () => {
  const tasks = [null, '2027-01-08', TODAY, '2027-01-10'].map((dueOn) => createTask({ dueOn }))

  expect(listTasksDueBy(tasks, TODAY).map(({ dueOn }) => dueOn)).toEqual([
    '2027-01-08',
    '2027-01-09',
  ])
})

it('drops done tasks first when limiting a list', () => {
  const tasks = [
    createDoneTask(TODAY, '07:00'),
    createDoneTask(TODAY, '08:00'),
    createTask({ id: 'open' }),
  ]

  expect(listIds(limitTasks(tasks, 2))).toEqual(['2027-01-09 07:00', 'open'])
})

it('drops the longest overdue open task when limiting a list', () => {
  const tasks = ['2027-01-02', '2027-01-08', TODAY].map((dueOn) => createTask({ id: dueOn, dueOn }))

  expect(listIds(limitTasks(tasks, 2))).toEqual(['2027-01-08', '2027-01-09'])
})

it('totals the workload over open and done tasks', () => {
  const tasks = [
    createTask({ estMinutes: 45 }),
    createTask({ estMinutes: 30, status: 'done' }),
    createTask(),
  ]

  expect(getDayWorkload(tasks)).toEqual({ plannedMinutes: 75, doneCount: 1, taskCount: 3 })
})
