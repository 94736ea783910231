import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { completeTopics } from '../../src/state/topicActions'
import { addTask } from '../support/arrangeAccount'
import {
  advanceTimers,
  getCheckbox,
  getHeading,
  pickDateTime,
  pressButton,
  pressControl,
  resumeApp,
  runAndSettle,
  typeText,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

async function tapNextReminder({ notifier }: TestServices) {
  const [reminder] = await notifier.listScheduled()
  await runAndSettle(() => notifier.emitTap(reminder.id))
}

describe('a tap on a notification', () => {
  it('opens Revisions for the daily reminder', async () => {
    const services = await renderSignedInApp({
      arrange: ({ account }) => completeTopics(account, [IMPULSE]),
    })

    await tapNextReminder(services)

    expect(getHeading('Revisions')).toBeOnTheScreen()
  })

  it('opens Planner for a task, also from a screen that covers the tabs', async () => {
    const services = await renderSignedInApp({
      arrange: (device) => addTask(device, { dueTime: '18:00' }),
    })
    await pressButton(/^Already studied/)

    await tapNextReminder(services)

    expect(getHeading('Planner')).toBeOnTheScreen()
  })

  it('waits until an open form is saved', async () => {
    const services = await renderSignedInApp({
      arrange: (device) => addTask(device, { title: 'Read NCERT', dueTime: '18:00' }),
    })
    await pressButton(/^Read NCERT/)
    await typeText('Title', 'Read NCERT twice')

    await tapNextReminder(services)
    await pressButton('Save task')

    expect(getHeading('Planner')).toBeOnTheScreen()
    expect(getCheckbox('Read NCERT twice')).toBeOnTheScreen()
  })

  it('opens its screen when it launches the app', async () => {
    await renderSignedInApp({
      arrange({ services }) {
        services.notifier.subscribeToTaps = (listener) => {
          listener('revisions:2027-01-09')
          return noop
        }
      },
    })

    expect(getHeading('Revisions')).toBeOnTheScreen()
  })
})

it('moves the daily reminder to the time picked in Settings', async () => {
  const { notifier } = await renderSignedInApp({
    arrange: ({ account }) => completeTopics(account, [IMPULSE]),
  })
  await pressButton('Settings')
  await pressButton(/^Reminder/)

  await pickDateTime('Time', '2027-01-09T06:30')
  await pressButton('Save')
  await advanceTimers(1000)

  const [reminder] = await notifier.listScheduled()
  expect(new Date(reminder.at)).toEqual(new Date('2027-01-10T06:30'))
})

describe('the permission banner', () => {
  async function renderRevisions(permission: 'denied' | 'undetermined') {
    const services = await renderSignedInApp({
      arrange(device) {
        device.services.notifier.currentPermission = permission
        device.services.openSystemSettings = jest.fn()
      },
    })
    await pressControl('tab', 'Revisions')
    return services
  }

  it('goes once the student allows notifications at the prompt', async () => {
    await renderRevisions('undetermined')

    await pressButton('Turn on')

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen()
  })

  it('opens the system settings when no prompt is possible', async () => {
    const { openSystemSettings } = await renderRevisions('denied')

    await pressButton('Open settings')

    expect(openSystemSettings).toHaveBeenCalledTimes(1)
  })

  it('goes when the student returns with notifications allowed', async () => {
    const services = await renderRevisions('denied')
    services.notifier.currentPermission = 'granted'

    await resumeApp(services, '2027-01-09')

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen()
  })
})
