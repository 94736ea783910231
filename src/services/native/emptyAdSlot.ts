import type { AdSlot } from '../adSlot'

/** The app has no advertising SDK. */
export const emptyAdSlot: AdSlot = {
  loadAd: async () => null,
}
