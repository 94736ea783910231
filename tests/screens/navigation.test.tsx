import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import {
  doubleTapButton,
  getHeading,
  pressButton,
  pressControl,
  pressSystemBack,
} from '../support/interactions'
import { openLawsOfMotionChapter } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip

beforeEach(() => renderSignedInApp())

it('keeps the open screen of a tab while another tab is shown', async () => {
  await pressButton('Settings')

  await pressControl('tab', 'Revisions')
  await pressControl('tab', 'Home')

  expect(getHeading('Settings')).toBeOnTheScreen()
})

it('returns to the first screen every time the current tab is selected again', async () => {
  await pressButton(/^Studied today/)
  await pressControl('tab', 'Home')
  await pressButton(/^Studied today/)

  await pressControl('tab', 'Home')

  expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
})

it('keeps the subject when the Syllabus tab is selected again', async () => {
  await pressButton('Chemistry, 0%')
  await pressButton(/^Equilibrium/)

  await pressControl('tab', 'Syllabus')

  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked()
})

it('opens the subject of a ring again after the student has chosen another', async () => {
  await pressButton('Chemistry, 0%')
  await pressControl('radio', 'Zoology')
  await pressControl('tab', 'Home')

  await pressButton('Chemistry, 0%')

  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked()
})

it('opens one screen on a double tap', async () => {
  await doubleTapButton('Settings')

  await pressButton('Back')

  expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
})

it('goes back one screen when Back is tapped twice', async () => {
  await openLawsOfMotionChapter()

  await doubleTapButton('Back')

  expect(getHeading('Syllabus')).toBeOnTheScreen()
})

describeOnAndroid('the Back button of Android', () => {
  it('returns to Home from another tab', async () => {
    await pressControl('tab', 'Revisions')

    await pressSystemBack()

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('closes a sheet and stays on its screen', async () => {
    await pressButton('Settings')
    await pressButton('Sign out')

    await pressSystemBack()

    expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen()
    expect(getHeading('Settings')).toBeOnTheScreen()
  })

  it('asks before it leaves a changed screen', async () => {
    await pressButton(/^Already studied/)
    await pressControl('checkbox', 'All of Class 11')

    await pressSystemBack()

    expect(getHeading('Discard your changes?')).toBeOnTheScreen()
  })
})
