import { screen } from '@testing-library/react-native'

import { upgradeToPremium } from '../support/arrangeAccount'
import { pressControl } from '../support/interactions'
import { openMockTests } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'

async function listTabsWithAd() {
  const tabNames = []
  for (const tabName of ['Syllabus', 'Revisions', 'Home', 'Planner', 'Progress']) {
    await pressControl('tab', tabName)
    if (screen.queryByRole('button', { name: 'Remove ads' })) tabNames.push(tabName)
  }
  return tabNames
}

it('shows a free student the banner on Syllabus and Analytics only', async () => {
  await renderSignedInApp()

  expect(await listTabsWithAd()).toEqual(['Syllabus', 'Progress'])
})

it('shows no banner on Mock tests, which shares its tab with Analytics', async () => {
  await renderSignedInApp()
  await openMockTests()

  expect(screen.queryByText('Sample advertisement')).not.toBeOnTheScreen()
})

it('shows a premium student no banner', async () => {
  await renderSignedInApp({ arrange: upgradeToPremium })

  expect(await listTabsWithAd()).toEqual([])
})

it('shows no empty banner when there is no ad', async () => {
  const { adSlot } = await renderSignedInApp()
  adSlot.ad = null

  await pressControl('tab', 'Syllabus')

  expect(screen.queryByRole('button', { name: 'Remove ads' })).not.toBeOnTheScreen()
})
