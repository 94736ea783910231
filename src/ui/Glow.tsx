import { useId } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

interface GlowProps {
  /** `#RRGGBBAA` */
  color: string
  /** Percentages of the parent's size. */
  area: { cx: string; cy: string; r: string }
}

export function Glow({ color, area }: GlowProps): ReactNode {
  const gradientId = useId()
  // Native gradient stops ignore the alpha of `stopColor`.
  const opaqueColor = color.slice(0, 7)
  const opacity = parseInt(color.slice(7), 16) / 255
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} {...area}>
          <Stop offset={0} stopColor={opaqueColor} stopOpacity={opacity} />
          <Stop offset={1} stopColor={opaqueColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  )
}
