import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../theme/scales'

interface RowProps extends ComponentProps<typeof View> {
  gap?: keyof typeof SPACING
  justify?: 'center' | 'space-between'
  align?: 'center' | 'baseline'
  canWrap?: boolean
}

export function Row({
  gap = 'sm',
  justify,
  align = 'center',
  canWrap,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap], justifyContent: justify, alignItems: align },
        canWrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs },
})
