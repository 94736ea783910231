import { unavailableBilling } from './unavailableBilling'

it('has no offer', async () => {
  expect(await unavailableBilling.getOffer()).toBeNull()
})

it.each(['buy', 'restore'])('reports %s as unavailable', async (methodName) => {
  expect(await unavailableBilling[methodName]()).toEqual({
    isPremium: false,
    expiresAt: null,
    reason: 'unavailable',
  })
})
