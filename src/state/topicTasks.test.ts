import { expect, it } from 'vitest'

import { addTask } from '../../tests/support/arrangeAccount'
import { IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { setTaskDone } from './taskActions'
import { clearTopic, completeTopics } from './topicActions'

it('reopens the task that a topic completed when the topic is cleared', async () => {
  const device = await startDevice()
  const id = await addTask(device, { title: 'Study: Impulse' })
  await completeTopics(device.account, [IMPULSE])
  device.services.clock.advanceMinutes(1)

  await clearTopic(device.account, IMPULSE)

  expect(device.getState().tasksById.get(id).status).toBe('open')
})

it('keeps a task that was completed separately when its topic is cleared', async () => {
  const device = await startDevice()
  const id = await addTask(device, { title: 'Study: Impulse' })
  await setTaskDone(device.account, id, true)
  device.services.clock.advanceMinutes(1)
  await completeTopics(device.account, [IMPULSE])

  await clearTopic(device.account, IMPULSE)

  expect(device.getState().tasksById.get(id).status).toBe('done')
})
