import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'

export function Spinner({ label }: { label: string }): ReactNode {
  const { colors } = useTheme()
  return <ActivityIndicator aria-label={label} color={colors.accent} style={styles.spinner} />
}

const styles = StyleSheet.create({
  spinner: { margin: SPACING.lg },
})
