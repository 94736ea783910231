import { screen } from '@testing-library/react-native'

import {
  advanceTimers,
  doubleTapButton,
  getButton,
  pressButton,
  pressControl,
  resumeApp,
  typeText,
} from '../support/interactions'
import { openImpulseTopic } from '../support/openScreens'
import { renderApp, renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'

let services: TestServices

async function advanceMinutes(minutes: number) {
  services.clock.advanceMinutes(minutes)
  await advanceTimers(1000)
}

beforeEach(async () => {
  services = await renderSignedInApp()
  await pressButton('Start timer')
})

it('stays visible on another tab', async () => {
  await advanceMinutes(25)

  await pressControl('tab', 'Revisions')

  expect(getButton('Open timer for General study')).toHaveTextContent(/25:00/)
})

it('says on Home that the running time is not counted yet', () => {
  expect(getButton(/^Studied today, 0 min.*Goal 6 h · timer on$/)).toBeOnTheScreen()
})

it('counts down to the daily goal on its dial', async () => {
  await advanceMinutes(25)

  await pressButton(/^Studied today/)

  expect(screen.getByText('5 h 35 m to goal')).toBeOnTheScreen()
})

describe('the goal of a day that began while the timer ran', () => {
  beforeEach(async () => {
    await pressButton('Pause timer')
    await resumeApp(services, '2027-01-09', '23:00')
    await pressButton('Resume timer')
    await resumeApp(services, '2027-01-10', '00:25')
    await pressButton(/^Studied today/)
  })

  it('falls only by the time after midnight', () => {
    expect(screen.getByText('5 h 35 m to goal')).toBeOnTheScreen()
  })

  it('fills the ring only with the time after midnight', () => {
    expect(screen.getByRole('progressbar', { name: /^Timer/ })).toHaveAccessibilityValue({
      text: '7%',
    })
  })
})

it('keeps counting while the app is closed', async () => {
  await screen.unmount()
  services.clock.advanceMinutes(45)
  await renderApp(services)

  await pressButton('Stop timer')

  expect(getButton(/^Studied today, 45 min of 6 h/)).toBeOnTheScreen()
})

it('leaves a pause out of the saved time', async () => {
  await advanceMinutes(20)
  await pressButton('Pause timer')
  await advanceMinutes(60)
  await pressButton('Resume timer')
  await advanceMinutes(10)

  await pressButton('Stop timer')

  expect(getButton(/^Studied today, 30 min of 6 h/)).toBeOnTheScreen()
})

it('saves one study session when Stop is tapped twice', async () => {
  await pressButton('Open timer for General study')
  await advanceMinutes(20)

  await doubleTapButton('Stop')

  expect(screen.getAllByRole('button', { name: /Timer from 10:00 am 20 min/ })).toHaveLength(1)
})

describe('starting the timer of a topic while another runs', () => {
  beforeEach(async () => {
    await advanceMinutes(20)
    await openImpulseTopic()
    await pressButton('Start timer')
  })

  it('saves the earlier timer first', () => {
    expect(screen.getByRole('alert', { name: /^General study.*20 min saved/ })).toBeOnTheScreen()
  })

  it('records the later time for the topic', async () => {
    await advanceMinutes(35)

    await pressButton('Stop')

    expect(screen.getByLabelText('35 min in all · estimate 45 min')).toBeOnTheScreen()
  })
})

describe('a timer left running for 12 hours', () => {
  beforeEach(() => advanceMinutes(720))

  it('says when it was started', () => {
    expect(screen.getByText('Started Sat 9 Jan, 10:00 am')).toBeOnTheScreen()
  })

  it('saves 10 hours once the student confirms', async () => {
    await pressButton('Save')

    expect(getButton(/^Studied today, 10 h of 6 h/)).toBeOnTheScreen()
  })

  it('saves the time that the student corrects it to', async () => {
    await typeText('How long did you study?', '2 h')
    await pressButton('Save')

    expect(getButton(/^Studied today, 2 h of 6 h/)).toBeOnTheScreen()
  })

  it('can be discarded', async () => {
    await pressButton('Discard this timer')

    expect(getButton(/^Studied today, 0 min of 6 h/)).toBeOnTheScreen()
    expect(getButton('Start timer')).toBeOnTheScreen()
  })
})
