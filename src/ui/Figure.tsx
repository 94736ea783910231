import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'

interface FigureProps {
  label?: string
  value: string
  unit: string
  /** Puts the unit below the value, where it otherwise goes only when it does not fit. */
  isStacked?: boolean
}

/** The one large number that a card states. */
export function Figure({ label, value, unit, isStacked }: FigureProps): ReactNode {
  return (
    <View style={styles.figure}>
      {label && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View accessible aria-label={`${value} ${unit}`} style={!isStacked && styles.valueRow}>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="detail" color="textSecondary">
          {unit}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, gap: 2 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
})
