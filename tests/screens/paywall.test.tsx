import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { allowConsoleMessage } from '../support/consoleGuard'
import {
  advanceTimers,
  doubleTapButton,
  getButton,
  getHeading,
  listAnnouncements,
  pressButton,
  pressControl,
  setOnline,
} from '../support/interactions'
import { interceptRoute, makeRouteUnreachable } from '../support/interceptRoute'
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
  const body = { code: 'premium_required', message: 'this route requires premium' }
  interceptRoute(services, '/suggest/rephrase', async () => Response.json(body, { status: 403 }))

  await pressControl('tab', 'Planner')

  expect(getHeading('Smaran Premium')).toBeOnTheScreen()
})

it('shows that the price is loading', async () => {
  services.billing.getOffer = () => new Promise(noop)

  await pressButton('Upgrade')

  expect(getButton('Getting the price')).toBeBusy()
})

it('says when purchases are unavailable', async () => {
  services.billing.offer = null

  await pressButton('Upgrade')

  expect(screen.getByText(/^Purchases are not available/)).toBeOnTheScreen()
})

describe('with an offer', () => {
  beforeEach(() => pressButton('Upgrade'))

  it('welcomes the student after a purchase', async () => {
    await pressButton(BUY_LABEL)

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })

  it('starts one purchase on a double tap', async () => {
    const buy = jest.spyOn(services.billing, 'buy')

    await doubleTapButton(BUY_LABEL)

    expect(buy).toHaveBeenCalledTimes(1)
  })

  it('shows the expiry date to a student who is already premium', async () => {
    await pressButton(BUY_LABEL)
    await pressButton('Continue')

    await pressButton('Your plan')

    expect(getHeading('You have Premium')).toBeOnTheScreen()
    expect(screen.getByText(/^Active until 9 Jan 2028/)).toBeOnTheScreen()
  })

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['refused', /^The store declined the payment/],
  ] as const)('shows and announces a %s purchase', async (failure, message) => {
    services.billing.failure = failure

    await pressButton(BUY_LABEL)

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(listAnnouncements()).toContainEqual(expect.stringMatching(message))
  })

  it('can be tried again after the store throws', async () => {
    allowConsoleMessage(/billing disconnected/)
    services.billing.buy = () => Promise.reject(new Error('billing disconnected'))

    await pressButton(BUY_LABEL)

    expect(getButton(BUY_LABEL)).toBeEnabled()
  })

  it('restores an earlier purchase', async () => {
    await services.billing.buy()

    await pressButton('Restore purchase')

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    await pressButton('Restore purchase')

    expect(screen.getByText(/^There is no purchase to restore/)).toBeOnTheScreen()
  })

  it('says that buying needs a connection', async () => {
    await setOnline(services, false)

    expect(screen.getByText(/^You are offline\. Connect to buy/)).toBeOnTheScreen()
  })

  it.each([
    [409, /belongs to another Smaran account/],
    [422, /could not confirm this purchase/],
  ])('explains a verification that the server refuses with %d', async (status, message) => {
    interceptRoute(services, '/premium/verify', async () => Response.json({}, { status }))

    await pressButton(BUY_LABEL)

    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  it('offers no second payment while a purchase waits for verification', async () => {
    makeRouteUnreachable(services, '/premium/verify')

    await pressButton(BUY_LABEL)

    expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen()
  })

  it('verifies a waiting purchase by itself once the server answers', async () => {
    const endInterception = makeRouteUnreachable(services, '/premium/verify')
    await pressButton(BUY_LABEL)

    endInterception()
    await advanceTimers(10_000)

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen()
  })
})
