import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII } from '../theme/scales'
import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Row } from './Row'

interface DotLabelProps {
  label: string
  /** Without a tone there is no dot. */
  tone: Tone | undefined
  variant?: 'label' | 'detail'
}

export function DotLabel({ label, tone, variant = 'label' }: DotLabelProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Row style={styles.row}>
      {tone && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <AppText variant={variant} color="textSecondary">
        {label}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, columnGap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
})
