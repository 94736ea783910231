import { screen } from '@testing-library/react-native'

import { completeTopics } from '../../src/state/topicActions'
import {
  getButton,
  getCheckbox,
  getHeading,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

beforeEach(async () => {
  await renderSignedInApp({ arrange: ({ account }) => completeTopics(account, [IMPULSE]) })
  await pressControl('tab', 'Syllabus')
})

it('shows the progress of each chapter', () => {
  expect(getButton('Laws of Motion, 1 of 10 topics')).toBeOnTheScreen()
})

it.each([
  ['Chemistry', /^Equilibrium/],
  ['Botany', /^The Living World/],
  ['Zoology', /^Animal Kingdom/],
])('lists only the chapters of %s on its tab', async (subjectName, chapterName) => {
  await pressControl('radio', subjectName)

  expect(getButton(chapterName)).toBeOnTheScreen()
  expect(screen.queryByText('Laws of Motion')).not.toBeOnTheScreen()
})

it('filters the chapters by class', async () => {
  await pressControl('radio', 'Class 12')

  expect(getButton(/^Current Electricity/)).toBeOnTheScreen()
  expect(screen.queryByText('Laws of Motion')).not.toBeOnTheScreen()
})

describe('search', () => {
  beforeEach(() => pressButton('Search'))

  it('finds a topic by a keyword that is not in its title', async () => {
    await typeText('Search topics', ' okazaki ')

    expect(getButton(/^DNA replication.*Okazaki fragments/)).toBeOnTheScreen()
  })

  it('empties the field with its Clear button', async () => {
    await typeText('Search topics', 'okazaki')

    await pressButton('Clear')

    expect(screen.getByLabelText('Search topics')).toHaveDisplayValue('')
  })

  it('ticks a topic in the results', async () => {
    await typeText('Search topics', 'buffer solutions')

    await pressControl('checkbox', 'Buffer solutions')

    expect(getCheckbox('Buffer solutions')).toBeChecked()
  })

  it('opens a topic in the results', async () => {
    await typeText('Search topics', 'buffer solutions')

    await pressButton(/^Buffer solutions/)

    expect(getHeading('Buffer solutions')).toBeOnTheScreen()
  })

  it('says when nothing matches', async () => {
    await typeText('Search topics', '(qqq*')

    expect(getHeading('No topic matches')).toBeOnTheScreen()
  })
})
