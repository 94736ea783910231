import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { useTheme } from '../theme/useTheme'

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" stroke={colors.onHero} strokeWidth={8} strokeLinecap="round">
          <Path d="M50 6A44 44 0 1 1 8.65 34.95" />
          <Path d="M50 22A28 28 0 1 1 36 74.25" opacity={0.7} />
        </G>
        <Circle cx={50} cy={50} r={9.5} fill={colors.onHero} />
      </Svg>
    </View>
  )
}
