import { AppState } from 'react-native'

import type { AppLifecycle } from '../services/device'

export const nativeLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState === 'active'
    // iOS's `inactive` counts as leaving, because the app switcher can end the app in that state.
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active'
      if (isForeground === wasForeground) return
      wasForeground = isForeground
      listener(isForeground)
    })
    return () => subscription.remove()
  },
}
