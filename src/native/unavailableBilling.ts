import type { Billing, BillingResult } from '../services/billing'

const UNAVAILABLE: BillingResult = { isPremium: false, expiresAt: null, reason: 'unavailable' }

/** The app has no store billing library. An entitlement that the server holds still applies. */
export const unavailableBilling: Billing = {
  getOffer: async () => null,
  buy: async () => UNAVAILABLE,
  restore: async () => UNAVAILABLE,
}
