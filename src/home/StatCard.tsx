import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'

interface StatCardProps {
  label: string
  value: string
  unit: string
  ratio: number
  /** A separate control in the top corner. */
  action?: ReactNode
  onPress(): void
}

export function StatCard({ label, value, unit, ratio, action, onPress }: StatCardProps): ReactNode {
  return (
    <>
      <GlassCard
        accessibilityLabel={`${label}, ${value}, ${unit}`}
        onPress={onPress}
        style={styles.card}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="figure">{value}</AppText>
        <ProgressBar ratio={ratio} />
        <AppText variant="detail" color="textSecondary">
          {unit}
        </AppText>
      </GlassCard>
      {action && <View style={styles.action}>{action}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, paddingBottom: 10 },
  action: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm + 2 },
})
