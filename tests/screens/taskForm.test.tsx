import { fireEvent, screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { TaskSheet } from '../../src/planner/TaskSheet'
import { toTimestamp } from '../../src/time/localDate'
import {
  getHeading,
  listAnnouncements,
  pickDateTime,
  pressButton,
  pressControl,
  pressSystemBack,
  typeText,
} from '../support/interactions'
import { renderComponent } from '../support/renderApp'
import { DNA_REPLICATION } from '../support/topics'

const onSave = jest.fn()
const onClose = jest.fn()

beforeEach(async () => {
  onSave.mockReset().mockResolvedValue(true)
  onClose.mockReset()
  await renderComponent(
    <TaskSheet
      task={undefined}
      today="2027-01-09"
      now={toTimestamp('2027-01-09', '10:00')}
      dayStartTime="00:00"
      getReminderHint={jest.fn()}
      onSave={onSave}
      onDelete={noop}
      onClose={onClose}
    />,
  )
})

it('saves every field', async () => {
  await typeText('Title', '  Read NCERT ')
  await pickDateTime('Due date', '2027-01-12T12:00')
  await pickDateTime('Due time', '2027-01-09T17:30')
  await pressControl('radio', 'High')
  await typeText('Estimated minutes (optional)', '45')

  await pressButton('Save task')

  expect(onSave).toHaveBeenCalledWith({
    title: 'Read NCERT',
    topicId: null,
    dueOn: '2027-01-12',
    dueTime: '17:30',
    priority: 'high',
    estMinutes: 45,
  })
})

it('links a topic that is found by searching', async () => {
  await typeText('Title', 'Read NCERT')
  await pressButton(/^Topic/)
  await typeText('Search topics', 'okazaki')
  await pressButton(/^DNA replication/)

  await pressButton('Save task')

  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ topicId: DNA_REPLICATION.id }))
})

it('accepts a title of 120 Hindi characters', async () => {
  await typeText('Title', 'क'.repeat(120))

  await pressButton('Save task')

  expect(onSave).toHaveBeenCalledTimes(1)
})

it.each([
  ['a blank title', 'Title', '  ', 'Give the task a title.'],
  ['a long title', 'Title', 'a'.repeat(121), 'Keep it to 120 characters. This has 121.'],
  ['an estimate of 0', 'Estimated minutes (optional)', '0', 'Enter between 1 and 600 minutes.'],
])('refuses %s and keeps what was typed', async (_description, label, text, message) => {
  await typeText('Title', 'Read NCERT')
  await typeText(label, text)

  await pressButton('Save task')

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText(label)).toHaveProp('value', text)
  expect(onSave).not.toHaveBeenCalled()
})

describe('a time that has passed today', () => {
  it('moves a new task to tomorrow', async () => {
    await pickDateTime('Due time', '2027-01-09T08:00')

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen()
  })

  it('is back on today once it is changed to a later one', async () => {
    await pickDateTime('Due time', '2027-01-09T08:00')

    await fireEvent(
      screen.getByLabelText('Due time picker'),
      'change',
      new Date('2027-01-09T20:00'),
    )

    expect(screen.getByText('Today')).toBeOnTheScreen()
  })

  it('keeps a picked tomorrow when a passed time is cleared', async () => {
    await pickDateTime('Due date', '2027-01-10T12:00')
    await pickDateTime('Due time', '2027-01-09T08:00')

    await pressButton('Clear Due time')

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen()
  })

  it('leaves a picked date alone', async () => {
    await pickDateTime('Due date', '2027-01-12T12:00')

    await pickDateTime('Due time', '2027-01-09T08:00')

    expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen()
  })
})

it('refuses a time without a date', async () => {
  await pickDateTime('Due time', '2027-01-09T17:30')
  await pressButton('Clear Due date')

  await pressButton('Save task')

  expect(screen.getByText('Pick a date for this time.')).toBeOnTheScreen()
})

it('leaves the time empty when its dialog is cancelled', async () => {
  await pressButton('Due time, Add one to get a reminder')

  await fireEvent(screen.getByLabelText('Due time picker'), 'close')

  expect(screen.getByText('Add one to get a reminder')).toBeOnTheScreen()
})

it('announces an error', async () => {
  await pressButton('Save task')

  expect(listAnnouncements()).toContain('Give the task a title.')
})

describe('the system Back button', () => {
  it('closes an unchanged form', async () => {
    await pressSystemBack()

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('asks before it closes a changed form', async () => {
    await typeText('Title', 'Read NCERT')

    await pressSystemBack()

    expect(getHeading('Discard your changes?')).toBeOnTheScreen()
    expect(onClose).not.toHaveBeenCalled()
  })

  it('returns to the typed text on Keep editing', async () => {
    await typeText('Title', 'Read NCERT')
    await pressSystemBack()

    await pressButton('Keep editing')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read NCERT')
  })

  it('closes without saving on Discard', async () => {
    await typeText('Title', 'Read NCERT')
    await pressSystemBack()

    await pressButton('Discard')

    expect(onClose).toHaveBeenCalledTimes(1)
    expect(onSave).not.toHaveBeenCalled()
  })
})
