import { addStudySession } from '../support/arrangeAccount'
import { getButton, resumeApp } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'

describe('Home after 15 minutes a day from 5 to 9 January', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderSignedInApp({
      async arrange(device) {
        for (const day of [5, 6, 7, 8, 9]) await addStudySession(device, `2027-01-0${day}`, 15)
      },
    })
  })

  it('shows a streak of 5', () => {
    expect(getButton('Streak: 5 days')).toBeOnTheScreen()
  })

  it('shows a streak of 0 once a day is skipped', async () => {
    await resumeApp(services, '2027-01-11')

    expect(getButton('Streak: 0 days')).toBeOnTheScreen()
  })
})
