import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADII, SPACING } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'
import { AppText } from '../AppText'
import { Blur } from '../Blur'
import { IconButton } from '../IconButton'
import { Row } from '../Row'
import { ScrollArea } from '../ScrollArea'
import type { SheetController } from './useSheet'
import { useSheetMotion } from './useSheetMotion'

export interface SheetPanelProps {
  title: string
  controller: SheetController
  /** A full-height panel scrolls its fields clear of the keyboard. A short one moves as a whole. */
  isFullHeight?: boolean
  isCovered?: boolean
  footer?: ReactNode
  children: ReactNode
}

export function SheetPanel({
  title,
  controller,
  isFullHeight = false,
  isCovered,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { scrimStyle, panelStyle, dragGesture } = useSheetMotion(controller)
  const surfaceStyle = {
    backgroundColor: colors.surface,
    paddingBottom: footer ? 0 : insets.bottom + SPACING.md,
  }

  return (
    <View
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, controller.isClosing && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Blur intensity={12} fill="scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        enabled={!isFullHeight}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={controller.close}
          style={[!isFullHeight && styles.container, { minHeight: insets.top + SPACING.md }]}
        />
        <Animated.View
          style={[styles.panel, isFullHeight && styles.container, surfaceStyle, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.track }]} />
              <Row gap="md" justify="space-between">
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={controller.close} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollArea avoidsKeyboard={isFullHeight} footer={footer} footerColor={colors.surface}>
            {children}
          </ScrollArea>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { gap: SPACING.lg, padding: SPACING.edge, paddingTop: SPACING.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADII.full },
})
