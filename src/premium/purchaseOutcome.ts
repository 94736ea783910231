import type { BillingFailure } from '../services/billing'

/** `unverified` means paid for, with the server's confirmation still to come. */
export type PurchaseOutcome =
  BillingFailure | 'verified' | 'unverified' | 'invalid' | 'other_account'
