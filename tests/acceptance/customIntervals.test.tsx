import { screen } from '@testing-library/react-native'

import { upgradeToPremium } from '../support/arrangeAccount'
import { getHeading, pressButton, pressControl, typeText } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'

it('shows the Paywall when a free student opens the interval settings', async () => {
  await renderSignedInApp()
  await pressControl('tab', 'Revisions')

  await pressButton('Revision intervals')

  expect(getHeading('Smaran Premium')).toBeOnTheScreen()
})

it('tells a premium student who enters [2,5,5] that the values must increase', async () => {
  await renderSignedInApp({ arrange: upgradeToPremium })
  await pressControl('tab', 'Revisions')
  await pressButton('Revision intervals')

  await typeText('Days between revisions', '[2,5,5]')
  await pressButton('Save intervals')

  expect(screen.getByRole('alert', { name: /values must increase/ })).toBeOnTheScreen()
})
