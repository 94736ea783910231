import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'

interface StatCardProps {
  label: string
  value: string
  unit: string
  /** A screen reader still reads it. */
  isUnitHidden?: boolean
  ratio: number
  /** What is left until the bar is full. */
  caption: string
  /** A separate control in the top corner. */
  action?: ReactNode
  onPress(): void
}

export function StatCard({
  label,
  value,
  unit,
  isUnitHidden,
  ratio,
  caption,
  action,
  onPress,
}: StatCardProps): ReactNode {
  return (
    <>
      <GlassCard
        accessibilityLabel={`${label}, ${value} ${unit}, ${caption}`}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.figure}>
          <Figure label={label} value={value} unit={isUnitHidden ? '' : unit} />
        </View>
        <ProgressBar ratio={ratio} />
        <AppText variant="detail" color="textSecondary">
          {caption}
        </AppText>
      </GlassCard>
      {action && <View style={styles.action}>{action}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, paddingBottom: 10 },
  figure: { flexGrow: 1 },
  action: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm + 2 },
})
