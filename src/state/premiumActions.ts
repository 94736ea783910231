import { hasStatus, logUnexpectedError, readData } from '../api/apiError'
import type { PurchaseOutcome } from '../premium/purchaseOutcome'
import type { BillingResult, PurchaseReceipt } from '../services/billing'
import type { Account } from './account'
import { runAction } from './runAction'
import { selectIsPremium } from './selectors'

export function buyPremium(account: Account): Promise<PurchaseOutcome> {
  return completePurchase(account, account.services.billing.buy())
}

export function restorePremium(account: Account): Promise<PurchaseOutcome> {
  return completePurchase(account, account.services.billing.restore())
}

/** The attempt that the purchase job repeats until the server gives a final answer. */
export async function verifyStoredReceipt(account: Account): Promise<void> {
  const receipt = account.store.getState().localState.unverifiedReceipt
  if (receipt) await verifyReceipt(account, receipt)
}

async function completePurchase(
  account: Account,
  pendingResult: Promise<BillingResult>,
): Promise<PurchaseOutcome> {
  const result = await pendingResult
  if (!result.isPremium) return result.reason

  // The student has paid, so the receipt is stored before any request can fail.
  await runAction(account, () => ({ localState: { unverifiedReceipt: result.receipt } }))
  try {
    return await verifyReceipt(account, result.receipt)
  } catch (error) {
    logUnexpectedError(error)
    account.jobs.purchase.request()
    return 'unverified'
  }
}

async function verifyReceipt(account: Account, receipt: PurchaseReceipt): Promise<PurchaseOutcome> {
  try {
    const { premiumExpiresAt } = readData(
      await account.api.POST('/premium/verify', { body: receipt }),
    )
    await runAction(account, () => ({ localState: { premiumExpiresAt, unverifiedReceipt: null } }))
    // The upgrade changed the epoch, so this sync uploads the history that was trimmed.
    account.jobs.sync.request()
    return selectIsPremium(account.store.getState()) ? 'verified' : 'not_found'
  } catch (error) {
    if (!hasStatus(error, 409, 422)) throw error
    await runAction(account, () => ({ localState: { unverifiedReceipt: null } }))
    return hasStatus(error, 409) ? 'other_account' : 'invalid'
  }
}
