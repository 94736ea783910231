import { beforeEach, describe, expect, it, vi } from 'vitest'

import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import {
  delayNextResponse,
  dropNextResponse,
  failNextRequest,
  recordRequests,
} from '../../tests/support/networkFaults'
import { createServer } from '../../tests/support/testServices'
import {
  flushPromises,
  muteConsole,
  restartDevice,
  startDevice,
  startDeviceFromServices,
} from '../../tests/support/vitestDevice'
import { buyPremium, restorePremium } from './premiumActions'
import { saveSetting } from './profileActions'
import { selectIsPremium } from './selectors'

const VERIFY = 'POST /premium/verify'
const FORGED_PURCHASE = {
  isPremium: true,
  expiresAt: Date.parse('2099-01-01'),
  receipt: { store: 'google_play', purchaseToken: 'forged' },
}

let server, device, account, services

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  device = await startDevice({ server })
  account = device.account
  services = device.services
})

function isPremium({ getState }) {
  return selectIsPremium(getState())
}

it('grants premium when the server confirms the purchase', async () => {
  expect(await buyPremium(account)).toBe('verified')
  expect(isPremium(device)).toBe(true)
})

it.each(['cancelled', 'refused', 'unavailable'])(
  'reports a purchase that is %s',
  async (failure) => {
    services.billing.failure = failure

    expect(await buyPremium(account)).toBe(failure)
  },
)

it('reports billing that throws as unavailable', async () => {
  muteConsole('warn')
  vi.spyOn(services.billing, 'buy').mockRejectedValue(new Error('billing is disconnected'))

  expect(await buyPremium(account)).toBe('unavailable')
})

it('grants nothing for a forged billing result', async () => {
  services.billing.purchase = FORGED_PURCHASE

  expect(await restorePremium(account)).toBe('invalid')
  expect(isPremium(device)).toBe(false)
})

it("refuses another account's purchase", async () => {
  const owner = await startDevice({ server, accountName: 'Second account' })
  await buyPremium(owner.account)
  services.billing.purchase = owner.services.billing.purchase

  expect(await restorePremium(account)).toBe('other_account')
})

it.each([400, 409, 422])('does not retry a receipt after a %d', async (status) => {
  failNextRequest(services, VERIFY, status)
  const requests = recordRequests(services, VERIFY)
  await buyPremium(account)

  await restartDevice(device)

  expect(requests).toHaveLength(1)
})

it('reports a purchase as unverified when the server fails', async () => {
  failNextRequest(services, VERIFY, 503)

  expect(await buyPremium(account)).toBe('unverified')
})

it('grants premium once a retry of the verification succeeds', async () => {
  failNextRequest(services, VERIFY, 503)
  dropNextResponse(services, VERIFY)
  await buyPremium(account)

  await vi.advanceTimersByTimeAsync(2000)

  expect(isPremium(device)).toBe(true)
})

it('verifies a stored receipt after a restart', async () => {
  services.network.setOnline(false)
  await buyPremium(account)
  await device.close()

  services.network.setOnline(true)
  const restartedDevice = await startDeviceFromServices(services)
  await flushPromises()

  expect(isPremium(restartedDevice)).toBe(true)
})

it('keeps a new receipt when the refusal of an older one arrives', async () => {
  services.billing.purchase = FORGED_PURCHASE
  const barrier = delayNextResponse(services, VERIFY)
  const restoration = restorePremium(account)
  await barrier.reached
  services.network.setOnline(false)
  await buyPremium(account)

  barrier.release()
  await restoration
  services.network.setOnline(true)
  await flushPromises()

  expect(isPremium(device)).toBe(true)
})

it('keeps premium when a pull from before the purchase arrives after it', async () => {
  const barrier = delayNextResponse(services, 'GET /sync/pull')
  void device.syncNow()
  await barrier.reached
  await buyPremium(account)

  services.network.setOnline(false)
  barrier.release()
  await flushPromises()

  expect(isPremium(device)).toBe(true)
})

it('opens the Paywall after a 403', async () => {
  failNextRequest(services, 'GET /sync/pull', 403)

  await device.syncNow()

  expect(device.getState().requestedScreen).toBe('Paywall')
})

describe('after a purchase', () => {
  beforeEach(async () => {
    await buyPremium(account)
    await saveSetting(account, { name: 'intervals', value: [2, 5, 9] })
    await device.syncNow()
    services.network.setOnline(false)
  })

  it('grants premium on a second phone', async () => {
    expect(isPremium(await startDevice({ server }))).toBe(true)
  })

  it('keeps premium offline until it expires', async () => {
    services.clock.setTime('2028-01-08')

    expect(isPremium(await restartDevice(device))).toBe(true)
  })

  it('ends premium offline when it expires', async () => {
    services.clock.setTime('2028-01-10')

    expect(isPremium(await restartDevice(device))).toBe(false)
  })
})
