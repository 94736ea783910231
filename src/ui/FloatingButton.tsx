import { use } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { BottomOverlayContext } from './bottomOverlay'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const { colors, floatingShadow } = useTheme()
  const bottom = use(BottomOverlayContext) + SPACING.md
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.accent, boxShadow: floatingShadow }]}
    >
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.edge,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: RADII.full,
  },
})
