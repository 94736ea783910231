import { isEqual } from 'es-toolkit'

import { hasStatus, logUnexpectedError, readData } from '../api/apiError'
import type { PurchaseOutcome } from '../premium/purchaseOutcome'
import type { BillingResult, PurchaseReceipt } from '../services/billing'
import type { LocalState } from '../storage/localState'
import type { Account } from './account'
import { runAction } from './runAction'

export function buyPremium(account: Account): Promise<PurchaseOutcome> {
  return completePurchase(account, () => account.services.billing.buy())
}

export function restorePremium(account: Account): Promise<PurchaseOutcome> {
  return completePurchase(account, () => account.services.billing.restore())
}

/** The attempt that the purchase job repeats until the server gives a final answer. */
export async function verifyStoredReceipt(account: Account): Promise<void> {
  const receipt = account.store.getState().localState.unverifiedReceipt
  if (receipt) await verifyReceipt(account, receipt)
}

async function completePurchase(
  account: Account,
  requestPurchase: () => Promise<BillingResult>,
): Promise<PurchaseOutcome> {
  let result: BillingResult
  try {
    result = await requestPurchase()
  } catch (error) {
    console.warn(error)
    return 'unavailable'
  }
  if (!result.isPremium) return result.reason

  // The student has paid, so the receipt is stored before any request can fail.
  await runAction(account, () => ({ localState: { unverifiedReceipt: result.receipt } }))
  try {
    return await verifyReceipt(account, result.receipt)
  } catch (error) {
    logUnexpectedError(error)
    account.jobs.purchase.requestRun()
    return 'unverified'
  }
}

async function verifyReceipt(account: Account, receipt: PurchaseReceipt): Promise<PurchaseOutcome> {
  try {
    const { premiumExpiresAt } = readData(
      await account.api.POST('/premium/verify', { body: receipt }),
    )
    await finishVerification(account, receipt, { premiumExpiresAt })
    // The upgrade changed the epoch, so this sync uploads the history that was trimmed.
    void account.jobs.sync.runNow()
    return premiumExpiresAt === null ? 'not_found' : 'verified'
  } catch (error) {
    if (!hasStatus(error, 400, 409, 422)) throw error
    await finishVerification(account, receipt)
    return hasStatus(error, 409) ? 'other_account' : 'invalid'
  }
}

/** Keeps a different receipt, which a purchase stored during the request. */
async function finishVerification(
  account: Account,
  receipt: PurchaseReceipt,
  entitlement?: Pick<LocalState, 'premiumExpiresAt'>,
): Promise<void> {
  await runAction(account, ({ state }) => {
    const storedReceipt = state.localState.unverifiedReceipt
    const unverifiedReceipt = isEqual(storedReceipt, receipt) ? null : storedReceipt
    return { localState: { ...entitlement, unverifiedReceipt } }
  })
}
