import { invariant } from 'es-toolkit'
import { createContext, use, useState, useSyncExternalStore } from 'react'

import type { Unsubscribe } from '../services/device'
import type { Account, AccountState } from './account'
import type { AppInstance } from './app'

export const AppContext = createContext<AppInstance | null>(null)
export const AccountContext = createContext<Account | null>(null)
/** Replaces `store.subscribe` for the components below its provider. */
export const StoreSubscriptionContext = createContext<
  ((listener: () => void) => Unsubscribe) | null
>(null)

export function useApp(): AppInstance {
  const app = use(AppContext)
  invariant(app, 'useApp requires an AppContext provider')
  return app
}

export function useAccount(): Account {
  const account = use(AccountContext)
  invariant(account, 'useAccount requires an AccountContext provider')
  return account
}

export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  const { store } = useAccount()
  const subscribe = use(StoreSubscriptionContext) ?? store.subscribe
  return useSyncExternalStore(subscribe, () => selector(store.getState()))
}

/** One id for the lifetime of a form, so that submitting it twice writes one record. */
export function useRecordId(existingId: string | undefined): string {
  const { random } = useAccount().services
  const [id] = useState(() => existingId ?? random.createUuid())
  return id
}
