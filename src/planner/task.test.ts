import { omit } from 'es-toolkit'
import { expect, it } from 'vitest'

import { createTask } from '../../tests/support/studyBuilders'
import type { RecordOf } from '../api/types'
import { buildTasks, getDueTimestamp, hasOpenTask } from './task'

const metadata = { id: 'task-1', updatedAt: 1, deleted: false }
const taskRecord: RecordOf<'task'> = {
  ...metadata,
  type: 'task',
  data: omit(createTask(), ['id', 'status', 'doneAt']),
}
const statusRecord: RecordOf<'task_status'> = {
  ...metadata,
  type: 'task_status',
  data: { status: 'done', doneAt: 5 },
}

it('treats a task without a status record as open', () => {
  expect(buildTasks([taskRecord], [])).toMatchObject([{ status: 'open', doneAt: null }])
})

it('applies the status record with the same id', () => {
  expect(buildTasks([taskRecord], [statusRecord])).toMatchObject([{ status: 'done', doneAt: 5 }])
})

it('ignores a status record whose task has not arrived', () => {
  expect(buildTasks([], [statusRecord])).toEqual([])
})

it('reads the due time in the local time zone', () => {
  expect(getDueTimestamp(createTask({ dueTime: '18:00' }), '00:00')).toBe(
    Date.parse('2027-01-09T18:00+05:30'),
  )
})

it('has no due timestamp without a time', () => {
  expect(getDueTimestamp(createTask({ dueTime: null }), '00:00')).toBeNull()
})

it.each([
  ['open', true],
  ['done', false],
] as const)('matches the title of a task with status %s: %s', (status, expected) => {
  expect(hasOpenTask([createTask({ title: 'Optics', status })], 'Optics')).toBe(expected)
})

it('is due after midnight when its time is before the day start', () => {
  const task = createTask({ dueOn: '2027-01-09', dueTime: '02:00' })

  expect(getDueTimestamp(task, '04:00')).toBe(Date.parse('2027-01-10T02:00+05:30'))
})
