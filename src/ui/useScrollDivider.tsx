import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

import { useTheme } from '../theme/useTheme'

type DividerProps = Pick<ScrollViewProps, 'style' | 'scrollEventThrottle' | 'onScroll'>

/** Props for a scroll view that draw a line along its top edge while content is cut off there. */
export function useScrollDivider(): DividerProps {
  const { colors } = useTheme()
  const [isScrolled, setIsScrolled] = useState(false)
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.track : 'transparent' },
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  }
}
