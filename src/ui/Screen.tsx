import type { ReactNode } from 'react'

import { useTheme } from '../theme/useTheme'
import { BottomSpacer } from './BottomSpacer'
import { ScreenFrame } from './ScreenFrame'
import type { ScreenHeaderProps } from './ScreenFrame'
import { ScrollArea } from './ScrollArea'
import { useRefreshControl } from './useRefreshControl'

interface ScreenLayoutProps extends ScreenHeaderProps {
  footer?: ReactNode
  /** Sheets and other content outside the scrolling area. */
  overlay?: ReactNode
  children: ReactNode
  onRefresh?(): Promise<void>
}

export function Screen({
  footer,
  overlay,
  children,
  onRefresh,
  ...headerProps
}: ScreenLayoutProps): ReactNode {
  const { colors } = useTheme()
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <ScreenFrame {...headerProps}>
      <ScrollArea
        footer={footer}
        footerColor={colors.backgroundEnd}
        refreshControl={refreshControl}
      >
        {children}
        <BottomSpacer />
      </ScrollArea>
      {overlay}
    </ScreenFrame>
  )
}
