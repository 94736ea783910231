import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'

import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'

/** Decorative: the text beside it states the value. */
export function ProgressBar({ ratio, tone = 'accent' }: { ratio: number; tone?: Tone }): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Bar
        animated={!useReducedMotion()}
        progress={ratio}
        width={null}
        height={6}
        color={colors[tone]}
        unfilledColor={colors.track}
        borderWidth={0}
      />
    </View>
  )
}
