import { screen } from '@testing-library/react-native'

import {
  getButton,
  getCheckbox,
  pressButton,
  pressControl,
  setOnline,
  typeText,
} from '../support/interactions'
import { openImpulseTopic } from '../support/openScreens'
import { renderApp, renderSignedInApp } from '../support/renderApp'
import { createServer, createTestServices } from '../support/testServices'
import type { TestServices } from '../support/testServices'

describe('adding a task, logging 30 minutes and ticking a topic in flight mode', () => {
  let server
  let services: TestServices

  beforeEach(async () => {
    server = createServer()
    services = await renderSignedInApp({ server })
    await setOnline(services, false)

    await pressControl('tab', 'Planner')
    await pressButton('Add task')
    await typeText('Title', 'Solve 40 questions')
    await pressButton('Save task')

    await openImpulseTopic()
    await pressButton(/^Log minutes/)
    await typeText('Minutes', '30')
    await pressButton('Save')

    await pressControl('checkbox', 'Mark completed')
    await pressControl('tab', 'Home')
  })

  it('shows all three at once, with a pending badge of 3', () => {
    expectChangesOnHome()
    expect(getButton('3 pending changes')).toBeOnTheScreen()
  })

  it('clears the badge once the phone is online', async () => {
    await setOnline(services, true)

    expect(screen.queryByRole('button', { name: /pending change/ })).not.toBeOnTheScreen()
  })

  it('shows all three on a second phone once the first is online', async () => {
    await setOnline(services, true)
    await screen.unmount()

    await renderApp(createTestServices({ server }))
    await pressButton('Continue with Google')

    expectChangesOnHome()
  })
})

function expectChangesOnHome() {
  expect(getCheckbox('Solve 40 questions')).toBeOnTheScreen()
  expect(getButton(/^Studied today, 30 min of 6 h/)).toBeOnTheScreen()
  expect(getButton('Physics, 1%')).toBeOnTheScreen()
}
