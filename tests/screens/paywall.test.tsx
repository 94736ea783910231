import { screen } from '@testing-library/react-native'

import {
  advanceTimers,
  getHeading,
  pressButton,
  pressControl,
  setOnline,
} from '../support/interactions'
import { interceptRoute, makeRouteUnreachable } from '../support/networkFaults'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'

const BUY_LABEL = 'Upgrade for ₹499 a year'

let services: TestServices

beforeEach(async () => {
  services = await renderSignedInApp()
  await pressButton('Settings')
})

it('opens in place of Export on the free plan', async () => {
  await pressButton(/^Export/)

  expect(getHeading('Smaran Premium')).toBeOnTheScreen()
})

it('opens when the server answers 403', async () => {
  interceptRoute(services, 'POST /suggest/rephrase', async () => Response.json({}, { status: 403 }))

  await pressControl('tab', 'Planner')

  expect(getHeading('Smaran Premium')).toBeOnTheScreen()
})

describe('with an offer', () => {
  beforeEach(() => pressButton('Upgrade'))

  it('welcomes the student after a purchase', async () => {
    await pressButton(BUY_LABEL)

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })

  it('shows the expiry date to a student who is already premium', async () => {
    await pressButton(BUY_LABEL)
    await pressButton('Continue')

    await pressButton('View plan')

    expect(getHeading('You have Premium')).toBeOnTheScreen()
    expect(screen.getByText(/^Paid until 9 Jan 2028/)).toBeOnTheScreen()
  })

  it('restores an earlier purchase', async () => {
    await services.billing.buy()

    await pressButton('Restore purchase')

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })

  it('says that buying needs a connection', async () => {
    await setOnline(services, false)

    expect(screen.getByText(/^You are offline\. Connect to buy/)).toBeOnTheScreen()
  })

  it('offers no second payment while a purchase waits for verification', async () => {
    makeRouteUnreachable(services, 'POST /premium/verify')

    await pressButton(BUY_LABEL)

    expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen()
  })

  it('verifies a waiting purchase by itself once the server answers', async () => {
    const endInterception = makeRouteUnreachable(services, 'POST /premium/verify')
    await pressButton(BUY_LABEL)

    endInterception()
    await advanceTimers(10_000)

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })
})
