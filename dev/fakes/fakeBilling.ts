import type { Billing, BillingFailure, BillingResult, Offer } from '../../src/services/billing'
import type { Services } from '../../src/services/services'

export const SUBSCRIPTION_PERIOD_MS = 365 * 86_400_000

export interface FakeBilling extends Billing {
  offer: Offer | null
  /** Makes `buy` fail for this reason. */
  failure: BillingFailure | null
  /** What `restore` finds. */
  purchase: BillingResult | null
}

export function createFakeBilling({
  clock,
  random,
}: Pick<Services, 'clock' | 'random'>): FakeBilling {
  const billing: FakeBilling = {
    offer: { price: '₹499', period: 'year' },
    failure: null,
    purchase: null,
    getOffer: async () => billing.offer,
    async buy() {
      if (billing.failure) return { isPremium: false, expiresAt: null, reason: billing.failure }
      const receipt = { store: 'google_play', purchaseToken: `dev:${random.createUuid()}` } as const
      billing.purchase = {
        isPremium: true,
        expiresAt: clock.now() + SUBSCRIPTION_PERIOD_MS,
        receipt,
      }
      return billing.purchase
    },
    restore: async () =>
      billing.purchase ?? { isPremium: false, expiresAt: null, reason: 'not_found' },
  }
  return billing
}
