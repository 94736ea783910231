import type { AdSlot } from '../services/adSlot'

/** The app has no advertising SDK. */
export const emptyAdSlot: AdSlot = {
  loadAd: async () => null,
}
