import { Mutex } from 'async-mutex'
import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'

import type { Services } from '../services/services'
import type { Account } from './account'

export type SignOutReason =
  'server_unreachable' | 'sign_in_failed' | 'refresh_refused' | 'account_deleted'

export type AppPhase =
  | { name: 'starting' }
  | { name: 'storage_failed' }
  | { name: 'signed_out'; reason: SignOutReason | null }
  | { name: 'signing_in' }
  | { name: 'signing_out' }
  | { name: 'signed_in'; account: Account }

/** The state that exists with or without an account. */
export interface AppInstance {
  services: Services
  store: StoreApi<{ phase: AppPhase }>
  /** Held while an account opens or closes, so at most one is ever open. */
  mutex: Mutex
}

export function createAppInstance(services: Services): AppInstance {
  return {
    services,
    store: createStore<{ phase: AppPhase }>(() => ({ phase: { name: 'starting' } })),
    mutex: new Mutex(),
  }
}
