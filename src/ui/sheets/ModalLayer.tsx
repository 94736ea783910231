import { useMemo } from 'react'
import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { getSurfaceTheme } from '../../theme/themes'
import { ThemeContext, useTheme } from '../../theme/useTheme'

interface ModalLayerProps {
  children: ReactNode
  /** Called by Android's Back button. */
  onRequestClose(): void
}

export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactNode {
  const theme = useTheme()
  const surfaceTheme = useMemo(() => getSurfaceTheme(theme), [theme])
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        <ThemeContext value={surfaceTheme}>{children}</ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  )
}
