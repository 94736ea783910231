import { useTransition } from 'react'
import { RefreshControl } from 'react-native'
import type { ScrollViewProps } from 'react-native'

import { useTheme } from '../theme/useTheme'

export function useRefreshControl(
  onRefresh: (() => Promise<void>) | undefined,
): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme()
  const [isRefreshing, startRefresh] = useTransition()
  if (!onRefresh) return undefined
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => startRefresh(onRefresh)}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
