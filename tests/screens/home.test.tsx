import { screen } from '@testing-library/react-native'

import { completeTopics, recordPriorStudy } from '../../src/state/topicActions'
import { TOPICS } from '../../src/syllabus/syllabus'
import { addStudySession, addTask, completeTopicsOn } from '../support/arrangeAccount'
import {
  advanceTimers,
  getButton,
  getCheckbox,
  getHeading,
  pickDateTime,
  pressButton,
  pressControl,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'

describe('Home for a new student', () => {
  beforeEach(() => renderSignedInApp())

  it.each([
    [/113 days to go/, 'Exam plan'],
    ['0% of the syllabus completed', 'Syllabus'],
    [/^Tick your first topic/, 'Syllabus'],
    [/^Already studied/, 'Already studied'],
    [/^Studied today/, 'Study time'],
    [/^Level 1/, 'Progress'],
    [/^Streak/, 'Progress'],
    [/^Plan your day/, 'Planner'],
  ])('opens from %s the screen %s', async (buttonName, title) => {
    await pressButton(buttonName)

    expect(getHeading(title)).toBeOnTheScreen()
  })

  it('opens Syllabus on the subject of a ring', async () => {
    await pressButton('Chemistry, 0%')

    expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked()
  })

  it('shows the quote of the day', () => {
    expect(screen.getByText(/The numerical that took twenty minutes today/)).toBeOnTheScreen()
  })
})

it('opens Revisions from the count of revisions due', async () => {
  await renderSignedInApp({
    arrange: (device) => completeTopicsOn(device, '2027-01-08', [IMPULSE, BUFFER_SOLUTIONS]),
  })

  await pressButton(/^2 revisions due/)

  expect(getHeading('Revisions')).toBeOnTheScreen()
})

it('counts Botany and Zoology together in the Biology ring', async () => {
  const botanyTopics = TOPICS.filter(({ subjectId }) => subjectId === 'botany')

  await renderSignedInApp({ arrange: ({ account }) => recordPriorStudy(account, botanyTopics) })

  expect(getButton('Biology, 50%')).toBeOnTheScreen()
})

it.each([
  [190, 'Studied today, 3 h 10 m of 6 h, 2 h 50 m to goal'],
  [360, 'Studied today, 6 h of 6 h, Goal reached'],
])('compares %i minutes with the daily goal', async (minutes, expectedLabel) => {
  await renderSignedInApp({ arrange: (device) => addStudySession(device, '2027-01-09', minutes) })

  expect(getButton(expectedLabel)).toBeOnTheScreen()
})

it('completes a task of today in place', async () => {
  await renderSignedInApp({ arrange: (device) => addTask(device, { title: 'Read NCERT' }) })

  await pressControl('checkbox', 'Read NCERT')

  expect(getCheckbox('Read NCERT')).toBeChecked()
})

it('moves to the next date at midnight, without a restart', async () => {
  const { clock } = await renderSignedInApp({
    time: '23:59',
    arrange: ({ account }) => completeTopics(account, [IMPULSE]),
  })

  clock.advanceMinutes(1)
  await advanceTimers(60_000)

  expect(getButton(/112 days to go/)).toBeOnTheScreen()
  expect(getButton(/^1 revision due/)).toBeOnTheScreen()
})

it.each(['2027-05-01', '2027-05-02'])('sets no goal on %s for an exam on 2 May', async (date) => {
  await renderSignedInApp({ arrange: ({ services }) => services.clock.setTime(date) })

  expect(screen.getByText('No goal today')).toBeOnTheScreen()
})

describe('Home after the exam date', () => {
  beforeEach(() =>
    renderSignedInApp({ arrange: ({ services }) => services.clock.setTime('2027-05-03') }),
  )

  it('asks for a new date', () => {
    expect(screen.getByText('Exam day passed — update date')).toBeOnTheScreen()
  })

  it('counts down to the date that the student picks', async () => {
    await pressButton(/Exam day passed/)
    await pickDateTime('Exam date', '2027-05-13T12:00')
    await pressButton('Save')

    expect(getButton(/10 days to go/)).toBeOnTheScreen()
  })
})
