import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import type { NetworkState } from 'expo-network'

import type { Network } from '../services/network'
import { openWebSocket } from '../services/openWebSocket'

export const nativeNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket: openWebSocket,

  subscribe(listener) {
    let wasOnline: boolean | undefined
    let isSubscribed = true

    // Android repeats the state whenever signal strength or bandwidth changes.
    function reportChange({ isConnected = true }: NetworkState): void {
      if (isConnected === wasOnline) return
      wasOnline = isConnected
      listener(isConnected)
    }

    const subscription = addNetworkStateListener(reportChange)
    // Android emits no initial event. An event that arrives first is newer than this result.
    void getNetworkStateAsync().then((state) => {
      if (isSubscribed && wasOnline === undefined) reportChange(state)
    })

    return () => {
      isSubscribed = false
      subscription.remove()
    }
  },
}
