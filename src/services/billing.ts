import type { Timestamp } from '../time/localDate'

export interface Offer {
  /** As the store formats it, currency included. */
  price: string
  period: 'month' | 'year'
}

/** What the server needs to confirm a purchase with the store. */
export interface PurchaseReceipt {
  store: 'google_play' | 'app_store'
  purchaseToken: string
}

export type BillingFailure = 'cancelled' | 'refused' | 'not_found' | 'unavailable'

/** `isPremium` is only the device's claim. The server grants premium from `receipt`. */
export type BillingResult =
  | { isPremium: true; expiresAt: Timestamp; receipt: PurchaseReceipt }
  | { isPremium: false; expiresAt: null; reason: BillingFailure }

export interface Billing {
  /** Resolves to `null` when purchases are unavailable. */
  getOffer(): Promise<Offer | null>
  buy(): Promise<BillingResult>
  restore(): Promise<BillingResult>
}
