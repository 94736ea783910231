import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../theme/scales'
import { AppText } from './AppText'
import { Backdrop } from './Backdrop'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Row'
import { useIsNarrow } from './useIsNarrow'

const MAX_LARGE_TITLE_LENGTH = 28

export interface ScreenHeaderProps {
  title?: string
  icon?: IconName
  actions?: ReactNode
  onBack?(): void
}

/** The backdrop and the header. */
export function ScreenFrame({
  title,
  icon,
  actions,
  onBack,
  children,
}: ScreenHeaderProps & { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <Backdrop />
      <Row gap="md" style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {icon && !isNarrow && <Icon name={icon} size={22} />}
        <View style={styles.title}>
          {title && (
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={icon ? 1 : 3}
              adjustsFontSizeToFit={icon !== undefined}
              minimumFontScale={0.75}
            >
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </Row>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACING.edge, paddingVertical: SPACING.xs },
  title: { flex: 1 },
})
