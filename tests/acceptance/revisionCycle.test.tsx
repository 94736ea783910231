import { screen } from '@testing-library/react-native'

import { completeTopicsOn } from '../support/arrangeAccount'
import { getButton, getCheckbox, pressButton, pressControl } from '../support/interactions'
import { openImpulseTopic, openLawsOfMotionChapter } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

describe('ticking a Physics topic on 1 March', () => {
  beforeEach(async () => {
    await renderSignedInApp({ date: '2027-03-01' })
    await openLawsOfMotionChapter()
    await pressControl('checkbox', 'Impulse')
  })

  it('shows it completed, with its next revision on 2 March', () => {
    expect(getCheckbox('Impulse')).toBeChecked()
    expect(getButton(/^Impulse.*Revise tomorrow, 2 Mar/)).toBeOnTheScreen()
  })

  it('raises XP by 10', async () => {
    await pressControl('tab', 'Home')

    expect(getButton('Level 1, 10 XP, 90 XP to level 2')).toBeOnTheScreen()
  })
})

it('moves a stage 0 topic to stage 1, due 7 days later, when Done is tapped', async () => {
  await renderSignedInApp({
    date: '2027-03-02',
    arrange: (device) => completeTopicsOn(device, '2027-03-01', [IMPULSE]),
  })
  await pressControl('tab', 'Revisions')

  await pressButton('Done: Impulse')

  await openImpulseTopic()
  expect(screen.getByText('Revision 2 of 3')).toBeOnTheScreen()
  expect(screen.getByText('Due Tue 9 Mar')).toBeOnTheScreen()
})
