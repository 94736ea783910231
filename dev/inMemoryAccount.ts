import type { SyncRecord } from '../src/api/types'
import type { SocketHandlers } from '../src/services/network'
import type { Timestamp } from '../src/time/localDate'
import { SUBSCRIPTION_PERIOD_MS } from './fakes/fakeBilling'
import { createErrorResponse } from './inMemoryErrors'

export interface ServerAccount {
  id: string
  name: string
  isDeleted: boolean
  version: number
  syncEpoch: string
  premiumExpiresAt: Timestamp | null
  purchaseTokens: Set<string>
  rowsByKey: Map<string, { version: number; record: SyncRecord }>
  photosById: Map<string, Uint8Array<ArrayBuffer>>
  sockets: Set<SocketHandlers>
}

export function createServerAccount(name: string): ServerAccount {
  return {
    id: crypto.randomUUID(),
    name,
    isDeleted: false,
    version: 0,
    syncEpoch: crypto.randomUUID(),
    premiumExpiresAt: null,
    purchaseTokens: new Set(),
    rowsByKey: new Map(),
    photosById: new Map(),
    sockets: new Set(),
  }
}

/** Confirms the token `dev:<anything>` for one year, as the dev server does. */
export function verifyPurchase(
  account: ServerAccount,
  purchaseToken: string,
  { accounts, now }: { accounts: ServerAccount[]; now: Timestamp },
): Response {
  if (!purchaseToken.startsWith('dev:')) {
    return createErrorResponse('purchase_not_confirmed', 'purchaseToken has no subscription')
  }
  if (accounts.some((other) => other !== account && other.purchaseTokens.has(purchaseToken))) {
    return createErrorResponse('purchase_already_claimed', 'purchaseToken has another owner')
  }
  if (account.premiumExpiresAt === null) account.syncEpoch = crypto.randomUUID()
  account.purchaseTokens.add(purchaseToken)
  account.premiumExpiresAt = now + SUBSCRIPTION_PERIOD_MS
  return Response.json({ premiumExpiresAt: account.premiumExpiresAt })
}

export function clearExpiredPremium(account: ServerAccount, now: Timestamp): void {
  if (account.premiumExpiresAt !== null && account.premiumExpiresAt <= now) {
    account.premiumExpiresAt = null
  }
}

/** The state after an operator restores a backup from before the account's first push. */
export function resetAccountData(account: ServerAccount): void {
  account.version = 0
  account.syncEpoch = crypto.randomUUID()
  account.rowsByKey.clear()
  account.photosById.clear()
}
