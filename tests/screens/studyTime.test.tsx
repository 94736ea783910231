import { addStudySession } from '../support/arrangeAccount'
import { getButton, pressButton, typeText } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'

it('edits a study session that is dated tomorrow, as after a change of day start', async () => {
  await renderSignedInApp({ arrange: (device) => addStudySession(device, '2027-01-10', 45) })
  await pressButton(/^Studied today/)
  await pressButton(/^General study/)

  await typeText('Minutes', '30')
  await pressButton('Save')

  expect(getButton(/^General study.*30 min/)).toBeOnTheScreen()
})
