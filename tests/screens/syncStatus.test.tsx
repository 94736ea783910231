import { addTask } from '../support/arrangeAccount'
import {
  getButton,
  getCheckbox,
  pressControl,
  pullToRefresh,
  runAndSettle,
} from '../support/interactions'
import { interceptRoute } from '../support/networkFaults'
import { renderSignedInApp } from '../support/renderApp'
import { createDevice } from '../support/testDevice'
import { createServer } from '../support/testServices'

it.each(['Syllabus', 'Revisions', 'Home', 'Planner', 'Progress'])(
  'syncs when %s is pulled down',
  async (tabName) => {
    const services = await renderSignedInApp()
    await pressControl('tab', tabName)
    const handlePull = jest.fn((forward) => forward())
    interceptRoute(services, 'GET /sync/pull', handlePull)

    await pullToRefresh()

    expect(handlePull).toHaveBeenCalledTimes(1)
  },
)

it('shows a change from another phone without being asked', async () => {
  const server = createServer()
  const otherDevice = await createDevice({ server })
  await renderSignedInApp({ server })

  await runAndSettle(() => addTask(otherDevice, { title: 'Read NCERT' }))

  expect(getCheckbox('Read NCERT')).toBeOnTheScreen()
  await otherDevice.close()
})

it('shows the pending badge while the server fails', async () => {
  const services = await renderSignedInApp({
    arrange: (device) => addTask(device, { title: 'Read NCERT' }),
  })
  interceptRoute(services, 'POST /sync/push', async () => new Response('', { status: 503 }))

  await pressControl('checkbox', 'Read NCERT')

  expect(getButton('1 pending change')).toBeOnTheScreen()
})
