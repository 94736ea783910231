import { completeTopicsOn } from '../support/arrangeAccount'
import { getButton, pressControl } from '../support/interactions'
import { makeRouteUnreachable } from '../support/networkFaults'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

it('shows rule-based suggestions in Planner while the AI service is unreachable', async () => {
  const services = await renderSignedInApp({
    arrange: (device) => completeTopicsOn(device, '2027-01-05', [IMPULSE]),
  })
  makeRouteUnreachable(services, 'POST /suggest/rephrase')

  await pressControl('tab', 'Planner')

  expect(getButton('Add Impulse')).toBeOnTheScreen()
  expect(getButton('Add Matter and its measurement')).toBeOnTheScreen()
  expect(getButton("Add Newton's third law and momentum conservation")).toBeOnTheScreen()
})
