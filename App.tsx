import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AppNavigator } from './src/navigation/AppNavigator'
import { ThemeProvider } from './src/navigation/ThemeProvider'
import { ErrorScreen } from './src/screens/ErrorScreen'
import type { Services } from './src/services/services'
import { createAppInstance } from './src/state/app'
import { closeApp, restoreSignIn } from './src/state/authActions'
import { AppContext } from './src/state/hooks'
import { FONT_ASSETS } from './src/theme/fonts'
import { DateTimePickerContext } from './src/ui/fields/dateTimePickerContext'

// The splash screen stays until the fonts and the account's theme have loaded.
void SplashScreen.preventAutoHideAsync()

export function App({ services }: { services: Services }): ReactNode {
  const [app] = useState(() => createAppInstance(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isStarting = useStore(app.store, ({ phase }) => phase.name === 'starting')
  const canRender = areFontsLoaded || fontError !== null

  useEffect(() => {
    void restoreSignIn(app)
    return () => void closeApp(app)
  }, [app])

  useEffect(() => {
    if (canRender && !isStarting) SplashScreen.hide()
  }, [canRender, isStarting])

  if (!canRender) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={app}>
            <DateTimePickerContext value={services}>
              <ThemeProvider>
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <ErrorScreen title="Something went wrong" onRetry={resetErrorBoundary} />
                  )}
                >
                  <AppNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </DateTimePickerContext>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
