import { fireEvent, screen } from '@testing-library/react-native'

import { completeRevisions } from '../../src/state/revisionActions'
import {
  addStudySession,
  completeTopicsOn,
  runOnDate,
  upgradeToPremium,
} from '../support/arrangeAccount'
import { getButton, getHeading, pressButton, pressControl } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import type { TestDevice } from '../support/testDevice'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'

async function renderAnalytics(arrange?: RenderOptions['arrange']) {
  await renderSignedInApp({ arrange })
  await pressControl('tab', 'Progress')
}

async function recordHistory(device: TestDevice) {
  await addStudySession(device, '2026-12-30', 95)
  await addStudySession(device, '2026-12-31', 40)
  await addStudySession(device, '2027-01-08', 120, IMPULSE)
  await addStudySession(device, '2027-01-09', 45, BUFFER_SOLUTIONS)
  await completeTopicsOn(device, '2027-01-06', [IMPULSE, BUFFER_SOLUTIONS])
  await runOnDate(device, '2027-01-07', () => completeRevisions(device.account, [IMPULSE]))
}

function getChart(name: RegExp) {
  return screen.getByRole('img', { name })
}

it('offers the syllabus to a student with nothing recorded', async () => {
  await renderAnalytics()

  expect(screen.getByRole('button', { name: 'Open syllabus' })).toBeOnTheScreen()
})

it('explains each chart that has fewer than 2 points instead of drawing it', async () => {
  await renderAnalytics((device) => addStudySession(device, '2027-01-09', 45))

  expect(
    screen.getByText('Your chart appears after two days of study in this period.'),
  ).toBeOnTheScreen()
  expect(screen.getByText('This trend starts the day after your first topic.')).toBeOnTheScreen()
  expect(screen.queryAllByRole('img', { name: /by day/ })).toEqual([])
})

describe('on the free plan', () => {
  beforeEach(() => renderAnalytics(recordHistory))

  it.each([
    ['study time', /^Study time by day\. Sun 3 Jan: 0 min.*Today: 45 min$/],
    ['completion', /^Syllabus completion by day.*Today: 2 of 552 topics$/],
    ['streak', /^Streak days.*6 Jan: not counted. Thu 7 Jan: counted/],
  ])('gives the %s chart a text alternative', (_chartName, expectedLabel) => {
    expect(getChart(expectedLabel)).toBeOnTheScreen()
  })

  it('shows the value of the bar under a touch', async () => {
    const chart = getChart(/^Study time by day/)
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 350, height: 130 } } })

    await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 250 } })

    expect(screen.getByText('Yesterday: 2 h')).toBeOnTheScreen()
  })

  it('says how many days the average covers', () => {
    expect(screen.getByLabelText('24 min a day over 7 days')).toBeOnTheScreen()
  })

  it('splits study time by subject', () => {
    expect(screen.getByLabelText('Physics, 2 h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Chemistry, 45 min')).toBeOnTheScreen()
  })

  it('counts an overdue revision against adherence', () => {
    expect(screen.getByText(/^1 of 2 in this period/)).toBeOnTheScreen()
  })

  it('breaks proficiency down into its three parts', async () => {
    await pressButton('Show breakdown')

    expect(
      screen.getByText('1% completed · 100% on time · no recent test answers, so 0%'),
    ).toBeOnTheScreen()
  })

  it.each([
    ['radio', 'Month'],
    ['button', 'Earlier week'],
  ] as const)('renders no older day behind the lock of the %s %s', async (role, name) => {
    await pressControl(role, name)

    expect(getButton('Unlock with Premium')).toBeOnTheScreen()
    expect(screen.queryAllByLabelText(/30 Dec/, { includeHiddenElements: true })).toEqual([])
  })

  it('opens the Paywall from the lock', async () => {
    await pressControl('radio', 'Month')

    await pressButton('Unlock with Premium')

    expect(getHeading('Smaran Premium')).toBeOnTheScreen()
  })
})

describe('on the premium plan', () => {
  it.each([
    ['radio', 'Month'],
    ['button', 'Earlier week'],
  ] as const)('shows older days with the %s %s', async (role, name) => {
    await renderAnalytics(async (device) => {
      await upgradeToPremium(device)
      await recordHistory(device)
    })

    await pressControl(role, name)

    expect(getChart(/Wed 30 Dec: 1 h 35 min/)).toBeOnTheScreen()
  })
})
