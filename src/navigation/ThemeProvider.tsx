import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { createStore, useStore } from 'zustand'

import { DEFAULT_PROFILE } from '../profile/profile'
import { useApp } from '../state/hooks'
import { DARK_THEME, LIGHT_THEME } from '../theme/themes'
import { ThemeContext } from '../theme/useTheme'

const signedOutStore = createStore(() => ({ profile: DEFAULT_PROFILE }))

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { services, store } = useApp()
  const { phase } = useStore(store)
  const profileStore = phase.name === 'signed_in' ? phase.account.store : signedOutStore
  const preference = useStore(profileStore, (state) => state.profile.theme)
  const systemScheme = useColorScheme()
  const colorScheme = preference === 'system' ? systemScheme : preference
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME

  useEffect(() => services.appearance.setColorScheme(preference), [services, preference])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.statusBarStyle} />
      {children}
    </ThemeContext>
  )
}
