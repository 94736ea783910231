import { screen } from '@testing-library/react-native'

import { setTaskDone } from '../../src/state/taskActions'
import { addTask, runOnDate } from '../support/arrangeAccount'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  doubleTapButton,
  getCheckbox,
  pressButton,
  pressControl,
  triggerAccessibilityAction,
  typeText,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

async function renderPlanner(arrange?: RenderOptions['arrange']) {
  const services = await renderSignedInApp({ arrange })
  await pressControl('tab', 'Planner')
  return services
}

function listSectionTitles() {
  return screen.getAllByRole('heading').map(({ children }) => children.join(''))
}

it('says what to do when there are no tasks', async () => {
  await renderPlanner()

  expect(screen.getByText('No tasks — add one or take a suggestion')).toBeOnTheScreen()
})

describe('a finished Study task', () => {
  beforeEach(async () => {
    await renderPlanner((device) =>
      addTask(device, { title: 'Study: Impulse', topicId: IMPULSE.id }),
    )
    await pressControl('checkbox', 'Study: Impulse')
    await pressButton('Tick topic: Impulse')
  })

  it('completes its topic on request', () => {
    expect(screen.getByRole('alert', { name: /^Impulse Completed/ })).toBeOnTheScreen()
  })

  it('has no button once its topic is completed', () => {
    expect(screen.queryByText('Tick topic')).not.toBeOnTheScreen()
  })
})

it('groups tasks as overdue, today, upcoming, undated and done', async () => {
  await renderPlanner(async (device) => {
    for (const dueOn of [null, '2027-01-10', '2027-01-09', '2027-01-07']) {
      await addTask(device, { dueOn })
    }
    const doneTaskId = await addTask(device)
    await runOnDate(device, '2027-01-08', () => setTaskDone(device.account, doneTaskId, true))
  })

  expect(listSectionTitles().slice(-5)).toEqual([
    'Overdue',
    'Today · Sat 9 Jan',
    'Tomorrow',
    'No date',
    'Done · Yesterday',
  ])
})

it('warns when the planned time exceeds the daily goal', async () => {
  await renderPlanner((device) => addTask(device, { estMinutes: 390 }))

  expect(screen.getByText('30 min more than your 6 h goal')).toBeOnTheScreen()
})

describe('adding a task', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderPlanner()
    await pressButton('Add task')
    await typeText('Title', 'Read NCERT')
  })

  it('saves one task on a double tap', async () => {
    await doubleTapButton('Save task')

    expect(screen.getAllByRole('checkbox', { name: 'Read NCERT' })).toHaveLength(1)
  })

  it('keeps the form open and lists nothing when the write fails', async () => {
    allowConsoleMessage(/disk is full/)
    services.databaseFiles.isDiskFull = true

    await pressButton('Save task')

    expect(screen.getByText(/^That could not be saved\. /)).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read NCERT')
    expect(screen.queryByRole('checkbox', { name: 'Read NCERT' })).not.toBeOnTheScreen()
  })
})

describe('an open task', () => {
  beforeEach(() => renderPlanner((device) => addTask(device, { title: 'Read NCERT' })))

  it('is completed by its accessibility action', async () => {
    await triggerAccessibilityAction('Read NCERT', 'toggle')

    expect(getCheckbox('Read NCERT')).toBeChecked()
  })

  it('is deleted by its accessibility action', async () => {
    await triggerAccessibilityAction('Read NCERT', 'delete')

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen()
  })

  it('comes back when its deletion is undone', async () => {
    await triggerAccessibilityAction('Read NCERT', 'delete')

    await pressButton('Undo')

    expect(getCheckbox('Read NCERT')).not.toBeChecked()
  })

  it('is edited in place', async () => {
    await pressButton('Read NCERT')

    await typeText('Title', 'Read NCERT twice')
    await pressButton('Save task')

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Read NCERT twice')
  })
})

it('opens the topic of a task', async () => {
  await renderPlanner((device) => addTask(device, { title: 'Read notes', topicId: IMPULSE.id }))
  await pressButton(/^Read notes/)

  await pressButton('Open topic')

  expect(screen.getByRole('heading', { name: 'Impulse' })).toBeOnTheScreen()
})

it('starts the timer for the topic of a task', async () => {
  await renderPlanner((device) => addTask(device, { title: 'Read notes', topicId: IMPULSE.id }))

  await pressButton('Start timer: Read notes')

  expect(screen.getByRole('button', { name: 'Open timer for Impulse' })).toBeOnTheScreen()
})

it('names the time of the reminder in the task form', async () => {
  await renderPlanner((device) => addTask(device, { title: 'Read notes', dueTime: '18:00' }))

  await pressButton(/^Read notes/)

  expect(screen.getByText('Reminder on Sat 9 Jan, 5:30 pm')).toBeOnTheScreen()
})

it('promises no reminder while notifications are denied', async () => {
  await renderPlanner(async (device) => {
    device.services.notifier.currentPermission = 'denied'
    await addTask(device, { title: 'Read notes', dueTime: '18:00' })
  })

  await pressButton(/^Read notes/)

  expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen()
})

it('gives the time of a task from last night, not a day of delay', async () => {
  await renderPlanner((device) => addTask(device, { dueOn: '2027-01-08', dueTime: '23:30' }))

  expect(screen.getByText('Due yesterday, 11:30 pm')).toBeOnTheScreen()
})

describe('moving overdue tasks to today', () => {
  beforeEach(async () => {
    await renderPlanner(async (device) => {
      for (const dueOn of ['2027-01-02', '2027-01-07', '2027-01-10'])
        await addTask(device, { dueOn })
    })
    await pressButton('Move to today')
  })

  it('leaves later tasks on their dates', () => {
    expect(listSectionTitles().slice(-3)).toEqual(['Suggestions', 'Today · Sat 9 Jan', 'Tomorrow'])
  })

  it('is reverted by Undo', async () => {
    await pressButton('Undo')

    expect(screen.getByText('7 days late')).toBeOnTheScreen()
  })
})
