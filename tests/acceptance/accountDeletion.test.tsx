import { screen } from '@testing-library/react-native'

import { completeTopics } from '../../src/state/topicActions'
import { addStudySession, addTask } from '../support/arrangeAccount'
import { getButton, pressButton, typeText } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

describe('Delete my data, with records in place', () => {
  beforeEach(async () => {
    await renderSignedInApp({
      async arrange(device) {
        await completeTopics(device.account, [IMPULSE])
        await addStudySession(device, '2027-01-09', 30)
        await addTask(device, { title: 'Solve 40 questions' })
        await device.syncNow()
      },
    })
    await pressButton('Settings')
    await pressButton('Delete my data')
    await typeText('Type DELETE to confirm', 'DELETE')
    await pressButton('Delete everything')
  })

  it('signs the student out', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your account and its data have been deleted.',
    )
    expect(getButton('Continue with Google')).toBeOnTheScreen()
  })

  it('gives an empty app at the next sign-in', async () => {
    await pressButton('Continue with Google')
    await pressButton('Save and start')

    expect(getButton('Physics, 0%')).toBeOnTheScreen()
    expect(getButton(/^Studied today, 0 min/)).toBeOnTheScreen()
    expect(screen.queryByText('Solve 40 questions')).not.toBeOnTheScreen()
  })
})
