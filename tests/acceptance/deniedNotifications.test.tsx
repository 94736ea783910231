import { screen } from '@testing-library/react-native'

import { completeTopicsOn } from '../support/arrangeAccount'
import { getHeading, pressButton, pressControl } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

describe('Revisions with notifications denied', () => {
  beforeEach(async () => {
    await renderSignedInApp({
      async arrange(device) {
        device.services.notifier.currentPermission = 'denied'
        await completeTopicsOn(device, '2027-01-08', [IMPULSE])
      },
    })
    await pressControl('tab', 'Revisions')
  })

  it('shows a banner that explains how to allow them', () => {
    expect(screen.getByText('Allow notifications in your phone’s settings.')).toBeOnTheScreen()
  })

  it('still completes a revision', async () => {
    await pressButton('Done: Impulse')

    expect(getHeading('Everything due is done')).toBeOnTheScreen()
  })
})
