import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '../theme/scales'
import type { ColorName } from '../theme/themes'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Row } from './Row'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

interface ListRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  title: string
  titleColor?: ColorName
  /** For a row that is the headline of its card. */
  isEmphasized?: boolean
  isStruckThrough?: boolean
  detail?: ReactNode
  /** Decoration inside the row's touch target. */
  leading?: ReactNode
  trailing?: ReactNode
  /** Controls with their own touch targets. */
  leadingControl?: ReactNode
  trailingControl?: ReactNode
  hasChevron?: boolean
  onPress?(): void
  onLongPress?(): void
}

export function ListRow({
  title,
  titleColor,
  isEmphasized,
  isStruckThrough,
  detail,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron,
  ...touchableProps
}: ListRowProps): ReactNode {
  const Content = touchableProps.onPress ? Touchable : View
  return (
    <Row>
      {leadingControl}
      <Content style={styles.content} {...touchableProps}>
        {leading}
        <View style={styles.text}>
          <AppText
            variant={isEmphasized ? 'rowTitleStrong' : 'rowTitle'}
            color={titleColor}
            style={isStruckThrough && styles.struckThrough}
          >
            {title}
          </AppText>
          {typeof detail === 'string' ? (
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          ) : (
            detail
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Content>
      {trailingControl}
    </Row>
  )
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  struckThrough: { textDecorationLine: 'line-through' },
})
