import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { createFormScroller, FormScrollerContext } from './formScroller'
import { useScrollDivider } from './useScrollDivider'

// Leaves room for a field's error message above the keyboard.
const FIELD_CLEARANCE = 56

interface ScrollAreaProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  footer?: ReactNode
  footerColor: string
  /** Off when an ancestor already moves clear of the keyboard. */
  avoidsKeyboard?: boolean
}

/** Scrolling content and a fixed footer. The focused field and the footer stay above the keyboard. */
export function ScrollArea({
  footer,
  footerColor,
  avoidsKeyboard = true,
  refreshControl,
  children,
}: ScrollAreaProps): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const [formScroller] = useState(createFormScroller)
  const { setScrollView, setContentView } = formScroller
  const { divider, onScroll } = useScrollDivider()
  return (
    <FormScrollerContext value={formScroller}>
      {divider}
      <KeyboardAwareScrollView
        ref={setScrollView}
        enabled={avoidsKeyboard}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
      >
        <View ref={setContentView} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          enabled={avoidsKeyboard}
          offset={{ opened: insets.bottom }}
          style={{
            paddingBottom: insets.bottom,
            backgroundColor: footerColor,
            borderColor: colors.divider,
            borderTopWidth: avoidsKeyboard ? 1 : 0,
          }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </FormScrollerContext>
  )
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.edge, paddingVertical: SPACING.md },
})
