import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { DividedList } from './DividedList'
import { GlassCard } from './GlassCard'

export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <GlassCard style={styles.card}>
      <DividedList>{children}</DividedList>
    </GlassCard>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, overflow: 'hidden' },
})
