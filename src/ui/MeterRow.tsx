import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatPercent } from '../text/formatNumber'
import type { ColorName } from '../theme/themes'
import { AppText } from './AppText'
import { ProgressBar } from './ProgressBar'
import { Row } from './Row'
import { useIsLargeText } from './useIsNarrow'

const LABEL_WIDTH = 76
const PERCENT_WIDTH = 40

interface MeterRowProps {
  label: string
  ratio: number
  /** Replaces the percentage. */
  value?: string
  tone?: ColorName
}

export function MeterRow({ label, ratio, value, tone }: MeterRowProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  const valueText = value ?? formatPercent(ratio)
  const isStacked = useIsLargeText()
  const labelColumnStyle = { minWidth: LABEL_WIDTH * fontScale }
  const valueColumnStyle = { minWidth: (value ? LABEL_WIDTH : PERCENT_WIDTH) * fontScale }
  const bar = <ProgressBar ratio={ratio} tone={tone} />
  return (
    <View accessible aria-label={`${label}, ${valueText}`}>
      <Row>
        <AppText style={!isStacked && labelColumnStyle}>{label}</AppText>
        <View style={styles.bar}>{!isStacked && bar}</View>
        <AppText variant="bodyStrong" style={[styles.value, !isStacked && valueColumnStyle]}>
          {valueText}
        </AppText>
      </Row>
      {isStacked && bar}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  value: { textAlign: 'right' },
})
