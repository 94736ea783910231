import { Children, isValidElement } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated'

import { useTheme } from '../theme/useTheme'
import { FADE_OUT, MOVE } from './animations'

/** Separates its children with lines. A removed child fades out as the others close the gap. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false}>
        {rows.map((row, index) => (
          <Animated.View
            key={row.key}
            exiting={FADE_OUT}
            layout={MOVE}
            style={index > 0 && [styles.divided, { borderColor: colors.divider }]}
          >
            {row}
          </Animated.View>
        ))}
      </View>
    </LayoutAnimationConfig>
  )
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
})
