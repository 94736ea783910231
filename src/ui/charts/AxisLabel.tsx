import type { ReactNode } from 'react'
import { Text } from 'react-native-svg'

import { TEXT_STYLES } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'

interface AxisLabelProps {
  x: number
  y: number
  anchor: 'start' | 'middle' | 'end'
  text: string | undefined
}

export function AxisLabel({ x, y, anchor, text }: AxisLabelProps): ReactNode {
  const { colors } = useTheme()
  const { fontFamily, fontSize } = TEXT_STYLES.caption
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.textSecondary}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {text}
    </Text>
  )
}
