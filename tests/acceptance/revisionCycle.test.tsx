import { screen } from '@testing-library/react-native'

import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp'

describe('ticking a Physics topic on 1 March', () => {
  beforeEach(async () => {
    await renderSignedInApp({ date: '2027-03-01' })
    await pressControl('tab', 'Syllabus')
    await pressButton(/^Laws of Motion/)
    await pressControl('checkbox', 'Impulse')
  })

  it('shows the topic as completed', () => {
    expect(screen.getByRole('checkbox', { name: 'Impulse' })).toBeChecked()
  })

  it('raises XP by 10', async () => {
    await pressControl('tab', 'Home')

    expect(screen.getByRole('button', { name: 'Level 1, 10 of 100 XP' })).toBeOnTheScreen()
  })
})
