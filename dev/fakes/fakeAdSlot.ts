import type { Ad, AdSlot } from '../../src/services/adSlot'

interface FakeAdSlot extends AdSlot {
  ad: Ad | null
}

export function createFakeAdSlot(): FakeAdSlot {
  const adSlot: FakeAdSlot = {
    ad: { title: 'Sample advertisement', body: 'Shown on the free plan' },
    loadAd: async () => adSlot.ad,
  }
  return adSlot
}
