import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'

import { RADII, SPACING } from '../theme/scales'
import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'

const PANEL_WIDTH = 112

export interface SwipeAction {
  label: string
  icon: IconName
  tone: Tone
  onTrigger(): void
}

interface SwipeActionPanelProps {
  action: SwipeAction
  side: 'left' | 'right'
  progress: SharedValue<number>
}

/** Slides in beside the row. Rows are translucent, so it would be visible underneath. */
export function SwipeActionPanel({ action, side, progress }: SwipeActionPanelProps): ReactNode {
  const backgroundColor = useTheme().colors[action.tone]
  const hiddenOffset = side === 'left' ? -PANEL_WIDTH : PANEL_WIDTH
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hiddenOffset * (1 - progress.get()) }],
  }))
  return (
    <Animated.View aria-hidden style={[styles.panel, slideStyle]}>
      <View style={[styles.button, { backgroundColor }]}>
        <Icon name={action.icon} color="onAccent" />
        <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.5}>
          {action.label}
        </AppText>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.medium },
})
