import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { RADII, TEXT_STYLES } from '../theme/scales'
import type { ColorName, Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Row } from './Row'

const DOT_SIZE = 8

interface DotLabelProps {
  label: ReactNode
  /** Without a tone there is no dot. */
  tone: Tone | undefined
  variant?: 'label' | 'detail' | 'bodyMedium' | 'rowTitle'
  color?: ColorName
}

export function DotLabel({
  label,
  tone,
  variant = 'label',
  color = 'textSecondary',
}: DotLabelProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  // Centres the dot on the first line of the label.
  const marginTop = (TEXT_STYLES[variant].lineHeight * fontScale - DOT_SIZE) / 2
  return (
    <Row style={styles.row}>
      {tone && <View style={[styles.dot, { marginTop, backgroundColor: colors[tone] }]} />}
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, alignItems: 'flex-start', columnGap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
})
