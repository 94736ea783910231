import { Children } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING } from '../theme/scales'

const MIN_COLUMN_WIDTH = 120

/** Equal columns, which stack when large text no longer fits side by side. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
})
