import { screen } from '@testing-library/react-native'

import { addMockTest } from '../support/arrangeAccount'
import { getHeading, pressButton, typeText } from '../support/interactions'
import { openMockTests } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'

it('refuses a score of 720 with a maximum of 700, with an inline error', async () => {
  await renderSignedInApp()
  await openMockTests()
  await pressButton('Add test')
  await typeText('Name', 'Full test 1')
  await typeText('Total score', '720')
  await typeText('Maximum score', '700')

  await pressButton('Save test')

  expect(screen.getByRole('alert', { name: /more than the maximum of 700/ })).toBeOnTheScreen()
  expect(getHeading('Add your first mock test')).toBeOnTheScreen()
})

it('lists Chemistry in Weak areas after three tests at 50% accuracy', async () => {
  const subjects = [{ subjectId: 'chemistry', correct: 20, incorrect: 20, unattempted: 5 }]
  await renderSignedInApp({
    async arrange(device) {
      await addMockTest(device, { takenOn: '2027-01-01', subjects })
      await addMockTest(device, { takenOn: '2027-01-03', subjects })
      await addMockTest(device, { takenOn: '2027-01-05', subjects })
    },
  })

  await openMockTests()

  expect(getHeading('Weak areas')).toBeOnTheScreen()
  expect(screen.getByText('Chemistry')).toBeOnTheScreen()
  expect(screen.getByText('50% accuracy in your last 3 tests')).toBeOnTheScreen()
})
