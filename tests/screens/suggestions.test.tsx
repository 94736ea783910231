import { screen } from '@testing-library/react-native'
import { delay } from 'es-toolkit'

import { completeTopicsOn } from '../support/arrangeAccount'
import {
  advanceTimers,
  doubleTapButton,
  getButton,
  pressButton,
  pressControl,
  resumeApp,
  setOnline,
} from '../support/interactions'
import { interceptRoute } from '../support/networkFaults'
import { renderSignedInApp, restartApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

const NOTE = 'Ten minutes now saves an hour later.'

let services: TestServices

function answerWithNoteAfter(delayMs: number) {
  interceptRoute(services, 'POST /suggest/rephrase', async () => {
    await delay(delayMs)
    return Response.json({ note: NOTE })
  })
}

beforeEach(async () => {
  services = await renderSignedInApp({
    arrange: (device) => completeTopicsOn(device, '2027-01-05', [IMPULSE]),
  })
})

it('adds one task for a suggestion that is tapped twice', async () => {
  await pressControl('tab', 'Planner')

  await doubleTapButton('Add Impulse')

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Revise: Impulse')
})

describe('a dismissed suggestion', () => {
  beforeEach(async () => {
    await pressControl('tab', 'Planner')
    await pressButton('Dismiss Impulse')
  })

  it('stays hidden for the day, and is not replaced', async () => {
    await restartApp(services)
    await pressControl('tab', 'Planner')

    expect(screen.queryByRole('button', { name: 'Add Impulse' })).not.toBeOnTheScreen()
    expect(screen.getAllByRole('button', { name: /^Dismiss / })).toHaveLength(2)
  })

  it('returns the next day', async () => {
    await resumeApp(services, '2027-01-10')

    expect(getButton('Add Impulse')).toBeOnTheScreen()
  })
})

describe('the AI note', () => {
  it('does not hold up the suggestions', async () => {
    answerWithNoteAfter(2000)

    await pressControl('tab', 'Planner')

    expect(getButton('Add Impulse')).toBeOnTheScreen()
  })

  it('is added to each suggestion when it arrives', async () => {
    answerWithNoteAfter(2000)
    await pressControl('tab', 'Planner')

    await advanceTimers(3000)

    expect(screen.getAllByText(NOTE)).toHaveLength(3)
  })

  it('is ignored when it takes more than 5 seconds', async () => {
    answerWithNoteAfter(6000)
    await pressControl('tab', 'Planner')

    await advanceTimers(7000)

    expect(screen.queryAllByText(NOTE)).toEqual([])
  })

  it('is requested once the phone is back online', async () => {
    answerWithNoteAfter(0)
    await setOnline(services, false)
    await pressControl('tab', 'Planner')

    await setOnline(services, true)

    expect(await screen.findAllByText(NOTE)).toHaveLength(3)
  })

  it('shows no error when the server fails', async () => {
    interceptRoute(
      services,
      'POST /suggest/rephrase',
      async () => new Response('', { status: 502 }),
    )

    await pressControl('tab', 'Planner')

    expect(getButton('Add Impulse')).toBeOnTheScreen()
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})
