import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ViewProps } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { HeroBackdrop } from './HeroBackdrop'

export function HeroCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <View style={[styles.card, style]}>
      <HeroBackdrop />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card, overflow: 'hidden' },
})
