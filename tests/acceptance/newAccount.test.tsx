import { screen } from '@testing-library/react-native'

import { getButton } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'

describe('Home for a new student with nothing recorded', () => {
  beforeEach(() => renderSignedInApp())

  it('shows 0% on every ring', () => {
    const rings = screen.getAllByRole('progressbar', { value: { text: '0%' } })

    expect(rings.map(({ props }) => props['aria-label'])).toEqual([
      'Syllabus',
      'Physics',
      'Chemistry',
      'Biology',
    ])
  })

  it('counts the 113 days from 9 January to the exam on 2 May', () => {
    expect(getButton(/2 May.*113 days to go/)).toBeOnTheScreen()
  })

  it('shows no error', () => {
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})
