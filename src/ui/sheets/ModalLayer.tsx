import { useEffect, useMemo } from 'react'
import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { getSurfaceTheme } from '../../theme/themes'
import { ThemeContext, useTheme } from '../../theme/useTheme'
import { BlurTargetContext } from '../blurTarget'
import { modalCountStore } from './modalCount'

interface ModalLayerProps {
  children: ReactNode
  /** Called by Android's Back button. */
  onRequestClose(): void
}

export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactNode {
  const theme = useTheme()
  const surfaceTheme = useMemo(() => getSurfaceTheme(theme), [theme])

  useEffect(() => {
    modalCountStore.setState((count) => count + 1)
    return () => modalCountStore.setState((count) => count - 1)
  }, [])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        {/* On Android a modal is a separate window from the screen's blur target. */}
        <BlurTargetContext value={undefined}>
          <ThemeContext value={surfaceTheme}>{children}</ThemeContext>
        </BlurTargetContext>
      </GestureHandlerRootView>
    </Modal>
  )
}
