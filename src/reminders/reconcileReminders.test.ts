import { expect, it, vi } from 'vitest'

import { createFakeNotifier } from '../../dev/fakes/fakeNotifier'
import { reconcileReminders } from './reconcileReminders'

const NOW = 0
const REMINDER = { id: 'revisions:2027-01-10', at: 1000, title: '1 revision due', body: 'Body' }

async function createNotifierWithReminder() {
  const notifier = createFakeNotifier()
  await reconcileReminders(notifier, [REMINDER], NOW)
  return notifier
}

it('schedules a new reminder', async () => {
  const notifier = await createNotifierWithReminder()

  expect(await notifier.listScheduled()).toEqual([REMINDER])
})

it('cancels a reminder that is no longer listed', async () => {
  const notifier = await createNotifierWithReminder()

  await reconcileReminders(notifier, [], NOW)

  expect(await notifier.listScheduled()).toEqual([])
})

it('replaces a reminder whose text changed', async () => {
  const notifier = await createNotifierWithReminder()

  await reconcileReminders(notifier, [{ ...REMINDER, title: '2 revisions due' }], NOW)

  expect(await notifier.listScheduled()).toMatchObject([{ title: '2 revisions due' }])
})

it('does not schedule an unchanged reminder again', async () => {
  const notifier = await createNotifierWithReminder()
  const schedule = vi.spyOn(notifier, 'schedule')

  await reconcileReminders(notifier, [{ ...REMINDER }], NOW)

  expect(schedule).not.toHaveBeenCalled()
})

it('keeps a pending reminder that the system has not delivered on time', async () => {
  const notifier = createFakeNotifier()
  await reconcileReminders(notifier, [REMINDER], NOW)

  await reconcileReminders(notifier, [REMINDER], REMINDER.at + 1)

  expect(await notifier.listScheduled()).toEqual([REMINDER])
})

it('does not schedule a reminder whose time has passed', async () => {
  const notifier = createFakeNotifier()

  await reconcileReminders(notifier, [REMINDER], REMINDER.at)

  expect(await notifier.listScheduled()).toEqual([])
})
