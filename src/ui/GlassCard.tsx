import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { Touchable } from './Touchable'

interface GlassCardProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
  accessibilityLabel?: string
  onPress?(): void
}

export function GlassCard({
  style,
  children,
  accessibilityLabel,
  onPress,
}: GlassCardProps): ReactNode {
  const { colors } = useTheme()
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.cardBorder },
    style,
  ]
  if (!onPress) return <View style={cardStyle}>{children}</View>
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.edge, borderWidth: 1, borderRadius: RADII.card },
})
