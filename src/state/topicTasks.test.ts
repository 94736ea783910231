import { beforeEach, expect, it } from 'vitest'

import { addTask, completeTopicsOn, undoLastAction } from '../../tests/support/arrangeAccount'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { completeRevisions } from './revisionActions'
import { selectTasks } from './selectors'
import { acceptSuggestion, addTaskForToday, setTaskDone } from './taskActions'
import { clearTopic, completeTopics } from './topicActions'

let device

beforeEach(async () => {
  device = await startDevice()
})

function listTaskStatuses() {
  return selectTasks(device.getState()).map(({ status }) => status)
}

it('completes a suggested study task with its topic', async () => {
  await acceptSuggestion(device.account, { kind: 'next_topic', topic: IMPULSE })

  await completeTopics(device.account, [IMPULSE])

  expect(listTaskStatuses()).toEqual(['done'])
})

it('completes a suggested revision task with its revision', async () => {
  await completeTopicsOn(device, '2027-01-05', [IMPULSE])
  await acceptSuggestion(device.account, { kind: 'overdue_revision', topic: IMPULSE })

  await completeRevisions(device.account, [IMPULSE])

  expect(listTaskStatuses()).toEqual(['done'])
})

it('reopens the task when the topic’s completion is undone', async () => {
  await acceptSuggestion(device.account, { kind: 'next_topic', topic: IMPULSE })
  await completeTopics(device.account, [IMPULSE])

  await undoLastAction(device)

  expect(listTaskStatuses()).toEqual(['open'])
})

it('leaves the task of another topic open', async () => {
  await acceptSuggestion(device.account, { kind: 'next_topic', topic: BUFFER_SOLUTIONS })

  await completeTopics(device.account, [IMPULSE])

  expect(listTaskStatuses()).toEqual(['open'])
})

it('leaves other work on the same topic open', async () => {
  await addTaskForToday(device.account, {
    title: 'Solve 40 questions',
    topicId: IMPULSE.id,
    estMinutes: 60,
  })

  await completeTopics(device.account, [IMPULSE])

  expect(listTaskStatuses()).toEqual(['open'])
})

it('reopens the task that a topic completed when the topic is cleared', async () => {
  const id = await addTask(device, { title: 'Study: Impulse' })
  await completeTopics(device.account, [IMPULSE])
  device.services.clock.advanceMinutes(1)

  await clearTopic(device.account, IMPULSE)

  expect(device.getState().tasksById.get(id).status).toBe('open')
})

it('keeps a task that was completed separately when its topic is cleared', async () => {
  const id = await addTask(device, { title: 'Study: Impulse' })
  await setTaskDone(device.account, id, true)
  device.services.clock.advanceMinutes(1)
  await completeTopics(device.account, [IMPULSE])

  await clearTopic(device.account, IMPULSE)

  expect(device.getState().tasksById.get(id).status).toBe('done')
})
