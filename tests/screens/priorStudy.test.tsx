import { screen } from '@testing-library/react-native'

import { completeTopics } from '../../src/state/topicActions'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  doubleTapButton,
  getButton,
  getCheckbox,
  getHeading,
  pressButton,
  pressControl,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

it('records all of Class 11 and ten more chapters in 15 taps from Home', async () => {
  await renderSignedInApp()
  const taps = [
    ['button', /^Already studied/],
    ['checkbox', 'All of Class 11'],
    ['radio', 'Class 12'],
    ['button', /^Physics/],
    ['checkbox', 'Electric Charges and Fields'],
    ['checkbox', 'Current Electricity'],
    ['checkbox', 'Moving Charges and Magnetism'],
    ['checkbox', 'Magnetism and Matter'],
    ['checkbox', 'Electromagnetic Induction'],
    ['checkbox', 'Alternating Current'],
    ['checkbox', 'Electromagnetic Waves'],
    ['checkbox', 'Wave Optics'],
    ['checkbox', 'Atoms'],
    ['checkbox', 'Nuclei'],
    ['button', 'Mark 351 topics as studied'],
  ] as const

  for (const [role, name] of taps) await pressControl(role, name)

  expect(getButton('64% of the syllabus completed')).toBeOnTheScreen()
})

describe('opened from Syllabus', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderSignedInApp({
      arrange: ({ account }) => completeTopics(account, [IMPULSE]),
    })
    await pressControl('tab', 'Syllabus')
    await pressButton(/^Already studied/)
  })

  it('cannot be saved with nothing picked', () => {
    expect(getButton('Pick chapters to continue')).toBeDisabled()
  })

  it('leaves completed topics out of the count', async () => {
    await pressButton(/^Physics/)
    await pressControl('checkbox', 'Laws of Motion')

    expect(getButton('Mark 9 topics as studied')).toBeEnabled()
  })

  it('asks before it discards a selection', async () => {
    await pressControl('checkbox', 'All of Physics')

    await pressButton('Back')

    expect(getHeading('Discard your changes?')).toBeOnTheScreen()
  })

  it('records nothing when the selection is discarded', async () => {
    await pressControl('checkbox', 'All of Physics')
    await pressButton('Back')

    await pressButton('Discard')

    expect(getButton('Laws of Motion, 1 of 10 topics')).toBeOnTheScreen()
  })

  it('goes back one screen when Discard is tapped twice', async () => {
    await pressControl('checkbox', 'All of Physics')
    await pressButton('Back')

    await doubleTapButton('Discard')

    expect(getHeading('Syllabus')).toBeOnTheScreen()
  })

  it('keeps the selection when the write fails', async () => {
    allowConsoleMessage(/disk is full/)
    await pressControl('checkbox', 'All of Physics')
    services.databaseFiles.isDiskFull = true

    await pressButton(/^Mark \d+ topics/)

    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen()
    expect(getCheckbox('All of Physics')).toBeChecked()
  })
})
