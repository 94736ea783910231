import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { PurchasePanel } from '../../src/premium/PurchasePanel'
import { allowConsoleMessage } from '../support/consoleGuard'
import { doubleTapButton, getButton, listAnnouncements, pressButton } from '../support/interactions'
import { renderComponent } from '../support/renderApp'

const BUY_LABEL = 'Upgrade for ₹499 a year'

async function renderPurchasePanel({
  getOffer = async () => ({ price: '₹499', period: 'year' }),
  onBuy = jest.fn(),
  onRestore = jest.fn(),
}) {
  await renderComponent(
    <PurchasePanel
      billing={{ getOffer }}
      isOnline
      hasUnverifiedPurchase={false}
      onBuy={onBuy}
      onRestore={onRestore}
    />,
  )
}

it('shows that the price is loading', async () => {
  await renderPurchasePanel({ getOffer: () => new Promise(noop) })

  expect(getButton('Getting the price')).toBeBusy()
})

it.each([
  ['has no offer', () => Promise.resolve(null)],
  ['fails', () => Promise.reject(new Error('billing is disconnected'))],
])('says that purchases are unavailable when the store %s', async (_description, getOffer) => {
  allowConsoleMessage(/billing is disconnected/)
  await renderPurchasePanel({ getOffer })

  expect(screen.getByText(/^The (App|Play) Store is not available/)).toBeOnTheScreen()
})

it('starts one purchase on a double tap', async () => {
  const onBuy = jest.fn().mockResolvedValue('cancelled')
  await renderPurchasePanel({ onBuy })

  await doubleTapButton(BUY_LABEL)

  expect(onBuy).toHaveBeenCalledTimes(1)
})

it('blocks Restore while a purchase is in progress', async () => {
  await renderPurchasePanel({ onBuy: () => new Promise(noop) })

  await pressButton(BUY_LABEL)

  expect(getButton('Restore purchase')).toBeDisabled()
})

it.each([
  ['cancelled', /^Purchase cancelled/],
  ['refused', /^The (App|Play) Store declined the payment/],
  ['unavailable', /^The (App|Play) Store is not available/],
  ['invalid', /could not confirm this purchase/],
  ['other_account', /belongs to another Smaran account/],
])('shows and announces the outcome %s', async (outcome, message) => {
  await renderPurchasePanel({ onBuy: async () => outcome })

  await pressButton(BUY_LABEL)

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(listAnnouncements()).toContainEqual(expect.stringMatching(message))
})

it('says when there is nothing to restore', async () => {
  await renderPurchasePanel({ onRestore: async () => 'not_found' })

  await pressButton('Restore purchase')

  expect(screen.getByText(/^There is no purchase to restore/)).toBeOnTheScreen()
})
