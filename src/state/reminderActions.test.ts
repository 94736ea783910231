import { beforeEach, describe, expect, it, vi } from 'vitest'

import { addTask, resumeOn, undoLastAction } from '../../tests/support/arrangeAccount'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import type { TestDevice } from '../../tests/support/testDevice'
import { IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { toLocalDate, toLocalTime } from '../time/localDate'
import { saveSetting } from './profileActions'
import { enableNotifications } from './reminderActions'
import { completeRevisions } from './revisionActions'
import { setTaskDone } from './taskActions'
import { clearTopic, completeTopics } from './topicActions'

let device: TestDevice

beforeEach(installFakeTimeouts)

beforeEach(async () => {
  device = await startDevice()
})

/** The pending notifications as `YYYY-MM-DD HH:mm`, once the debounced update has run. */
async function listReminderTimes() {
  await vi.advanceTimersByTimeAsync(1000)
  const reminders = await device.services.notifier.listScheduled()
  return reminders.map(({ at }) => `${toLocalDate(at)} ${toLocalTime(at)}`).sort()
}

describe('reminders for a topic completed on 9 January', () => {
  let initialTimes: string[]

  beforeEach(async () => {
    await completeTopics(device.account, [IMPULSE])
    initialTimes = await listReminderTimes()
  })

  it('fire daily at 20:00 from 10 to 23 January', () => {
    expect(initialTimes).toHaveLength(14)
    expect(initialTimes[0]).toBe('2027-01-10 20:00')
    expect(initialTimes.at(-1)).toBe('2027-01-23 20:00')
  })

  it('extend to 14 days ahead on resume', async () => {
    resumeOn(device, '2027-01-20')

    expect((await listReminderTimes()).at(-1)).toBe('2027-02-03 20:00')
  })

  it('start at the next due date after the revision', async () => {
    resumeOn(device, '2027-01-10')

    await completeRevisions(device.account, [IMPULSE])

    expect((await listReminderTimes())[0]).toBe('2027-01-17 20:00')
  })

  it('follow a new reminder time', async () => {
    await saveSetting(device.account, { name: 'reminderTime', value: '21:30' })

    expect((await listReminderTimes())[0]).toBe('2027-01-10 21:30')
  })

  it('are cancelled when the topic is cleared', async () => {
    await clearTopic(device.account, IMPULSE)

    expect(await listReminderTimes()).toEqual([])
  })

  it('return when clearing is undone', async () => {
    await clearTopic(device.account, IMPULSE)
    await device.account.jobs.reminders.runNow()

    await undoLastAction(device)

    expect(await listReminderTimes()).toEqual(initialTimes)
  })
})

describe('the reminder for a task', () => {
  it('fires 30 minutes before the due time', async () => {
    await addTask(device, { dueTime: '18:00' })

    expect(await listReminderTimes()).toEqual(['2027-01-09 17:30'])
  })

  it('is cancelled when the task is done', async () => {
    const taskId = await addTask(device, { dueTime: '18:00' })
    await device.account.jobs.reminders.runNow()

    await setTaskDone(device.account, taskId, true)

    expect(await listReminderTimes()).toEqual([])
  })
})

describe('tapping a reminder', () => {
  it.each([
    ['revisions:2027-01-10', 'Revisions'],
    ['task:1', 'Planner'],
  ])('with the id %s requests %s', (id, expectedScreen) => {
    device.services.notifier.emitTap(id)

    expect(device.getState().requestedScreen).toBe(expectedScreen)
  })
})

describe('without notification permission', () => {
  async function completeTopicWithPermission(permission: 'denied' | 'undetermined') {
    device.services.notifier.currentPermission = permission
    await completeTopics(device.account, [IMPULSE])
    await device.account.jobs.reminders.runNow()
  }

  it('schedules nothing', async () => {
    await completeTopicWithPermission('denied')

    expect(await listReminderTimes()).toEqual([])
  })

  it('never prompts during an update', async () => {
    await completeTopicWithPermission('undetermined')

    expect(device.services.notifier.promptCount).toBe(0)
  })

  it('schedules reminders once the prompt is accepted', async () => {
    await completeTopicWithPermission('undetermined')

    await enableNotifications(device.account)

    expect(await listReminderTimes()).toHaveLength(14)
  })

  it('opens the system settings when a prompt is no longer allowed', async () => {
    await completeTopicWithPermission('denied')
    const openSystemSettings = vi.spyOn(device.services, 'openSystemSettings')

    await enableNotifications(device.account)

    expect(openSystemSettings).toHaveBeenCalledOnce()
  })

  it('schedules reminders on resume after permission is granted in the system settings', async () => {
    await completeTopicWithPermission('denied')
    device.services.notifier.currentPermission = 'granted'

    resumeOn(device, '2027-01-09')

    expect(await listReminderTimes()).toHaveLength(14)
  })
})
