import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactNode } from 'react'

import { StoreSubscriptionContext, useAccount } from '../state/hooks'

/**
 * Holds back store updates from a screen until it has focus, so an action renders only what is
 * visible. With the navigator's `freezeOnBlur`, react-native-progress would miss those updates.
 */
export function FocusedUpdates({ children }: { children: ReactNode }): ReactNode {
  const { store } = useAccount()
  const navigation = useNavigation()
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener)
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener()
      })
      return () => {
        unsubscribeFromFocus()
        unsubscribeFromStore()
      }
    },
    [navigation, store],
  )
  return (
    <StoreSubscriptionContext value={subscribeWhileFocused}>{children}</StoreSubscriptionContext>
  )
}
