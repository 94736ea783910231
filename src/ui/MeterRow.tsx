import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatPercent } from '../text/formatNumber'
import type { Tone } from '../theme/themes'
import { AppText } from './AppText'
import { ProgressBar } from './ProgressBar'
import { Row } from './Row'

const LABEL_WIDTH = 76
const PERCENT_WIDTH = 40

interface MeterRowProps {
  label: string
  ratio: number
  /** Replaces the percentage. */
  value?: string
  tone?: Tone
}

export function MeterRow({ label, ratio, value, tone }: MeterRowProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  const valueText = value ?? formatPercent(ratio)
  return (
    <Row accessible aria-label={`${label}, ${valueText}`} canWrap>
      <AppText style={{ minWidth: LABEL_WIDTH * fontScale }}>{label}</AppText>
      <View style={styles.bar}>
        <ProgressBar ratio={ratio} tone={tone} />
      </View>
      <AppText
        variant="bodyStrong"
        style={[styles.value, { minWidth: (value ? LABEL_WIDTH : PERCENT_WIDTH) * fontScale }]}
      >
        {valueText}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 40 },
  value: { textAlign: 'right' },
})
