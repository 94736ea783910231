import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '../theme/scales'
import type { ColorName } from '../theme/themes'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Row } from './Row'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'
import { LARGE_TEXT_WIDTH, useIsNarrow } from './useIsNarrow'

interface ListRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'accessibilityHint'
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
  /** A figure or status at the end of the row. */
  value?: ReactNode
  /** Controls with their own touch targets. */
  leadingControl?: ReactNode
  trailingControl?: ReactNode
  /** In a narrower window, `value` and `trailingControl` move below the text. */
  minInlineWidth?: number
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
  value,
  leadingControl,
  trailingControl,
  minInlineWidth = LARGE_TEXT_WIDTH,
  hasChevron,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsNarrow(minInlineWidth)
  const Content = touchableProps.onPress ? Touchable : View
  return (
    <View>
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
            {isStacked && value && <Row>{value}</Row>}
          </View>
          {trailing}
          {!isStacked && value}
          {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Content>
        {!isStacked && trailingControl}
      </Row>
      {isStacked && trailingControl && <Row style={styles.stackedControl}>{trailingControl}</Row>}
    </View>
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
  stackedControl: {
    alignSelf: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
})
