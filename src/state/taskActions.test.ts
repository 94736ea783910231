import { beforeEach, describe, expect, it, vi } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import type { Suggestion } from '../planner/suggestions'
import type { TaskInput } from '../planner/task'
import { selectTasks } from './selectors'
import {
  acceptSuggestion,
  addTaskForToday,
  deleteTask,
  dismissSuggestion,
  saveTask,
  setTaskDone,
} from './taskActions'

let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
})

function listTasks() {
  return selectTasks(device.getState())
}

describe('a saved task', () => {
  const id = 'task-1'
  const input: TaskInput = {
    title: 'Solve 40 questions',
    topicId: IMPULSE.id,
    dueOn: '2027-01-09',
    dueTime: '18:00',
    priority: 'high',
    estMinutes: 60,
  }

  beforeEach(async () => {
    await saveTask(device.account, id, input)
  })

  it('is not written again by a double tap', async () => {
    const records = await readRecords(device, 'task')

    await saveTask(device.account, id, input)

    expect(await readRecords(device, 'task')).toEqual(records)
  })

  it('stays done when it is edited', async () => {
    await setTaskDone(device.account, id, true)

    await saveTask(device.account, id, { ...input, title: 'Solve 50 questions' })

    expect(listTasks()).toMatchObject([{ title: 'Solve 50 questions', status: 'done' }])
  })

  it('does not complete or revise its topic when it is done', async () => {
    await setTaskDone(device.account, id, true)

    expect(await readRecords(device, 'topic_event')).toEqual([])
  })

  it('loses its completion time when it is reopened', async () => {
    await setTaskDone(device.account, id, true)

    await setTaskDone(device.account, id, false)

    expect(listTasks()).toMatchObject([{ status: 'open', doneAt: null }])
  })

  it('reopens on Undo after a double tap on done', async () => {
    await Promise.all([
      setTaskDone(device.account, id, true),
      setTaskDone(device.account, id, true),
    ])

    await undoLastAction(device)

    expect(listTasks()).toMatchObject([{ status: 'open' }])
  })

  it('has its reminder again when its deletion is undone', async () => {
    await deleteTask(device.account, id)
    await device.account.jobs.reminders.runNow()
    const schedule = vi.spyOn(device.services.notifier, 'schedule')

    await undoLastAction(device)
    await device.account.jobs.reminders.runNow()

    expect(schedule.mock.calls.map(([reminderId]) => reminderId)).toEqual(['task:task-1'])
  })

  it('leaves the list when it is deleted', async () => {
    await deleteTask(device.account, id)

    expect(listTasks()).toEqual([])
  })

  it('is named in the snackbar when it is deleted', async () => {
    await deleteTask(device.account, id)

    expect(device.getState().snackbar?.title).toBe('Solve 40 questions')
  })

  it('returns with its status when its deletion is undone', async () => {
    await setTaskDone(device.account, id, true)
    await deleteTask(device.account, id)

    await undoLastAction(device)

    expect(listTasks()).toMatchObject([{ ...input, status: 'done' }])
  })
})

describe('a suggestion', () => {
  const suggestion: Suggestion = { kind: 'next_topic', topic: IMPULSE }

  it('becomes one task for today on a double tap', async () => {
    await Promise.all([
      acceptSuggestion(device.account, suggestion),
      acceptSuggestion(device.account, suggestion),
    ])

    expect(listTasks()).toMatchObject([
      { title: 'Study: Impulse', topicId: IMPULSE.id, dueOn: '2027-01-09', suggested: true },
    ])
  })

  it.each([
    ['added', acceptSuggestion],
    ['dismissed', dismissSuggestion],
  ])('is recorded as %s for today', async (response, action) => {
    await action(device.account, suggestion)

    expect(await readRecords(device, 'suggestion_response')).toMatchObject([
      { data: { response, recordedOn: '2027-01-09', topicId: IMPULSE.id } },
    ])
  })

  it.each([acceptSuggestion, dismissSuggestion])(
    'leaves no record when a double tap of %o is undone',
    async (action) => {
      await Promise.all([action(device.account, suggestion), action(device.account, suggestion)])

      await undoLastAction(device)

      expect(await readRecords(device, 'suggestion_response')).toEqual([])
      expect(listTasks()).toEqual([])
    },
  )
})

describe('a one-tap task', () => {
  const task = { title: 'Practise Chemistry questions', topicId: null, estMinutes: 60 }

  it('is added once on a double tap', async () => {
    await Promise.all([
      addTaskForToday(device.account, task),
      addTaskForToday(device.account, task),
    ])

    expect(listTasks()).toMatchObject([{ ...task, dueOn: '2027-01-09' }])
  })

  it('can be added again once it is done', async () => {
    await addTaskForToday(device.account, task)
    await setTaskDone(device.account, listTasks()[0]!.id, true)

    await addTaskForToday(device.account, task)

    expect(listTasks()).toHaveLength(2)
  })
})
