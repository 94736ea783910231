import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { SPACING } from '../theme/scales'
import { MOVE } from './animations'
import { BottomSpacer } from './BottomSpacer'
import { ScreenFrame } from './ScreenFrame'
import type { ScreenHeaderProps } from './ScreenFrame'
import { useRefreshControl } from './useRefreshControl'
import { useScrollDivider } from './useScrollDivider'

// Leaves room for a floating button.
const END_CLEARANCE = 72

interface ListScreenProps<Item> extends ScreenHeaderProps {
  items: Item[]
  /** Scrolls with the list, above the first item. */
  children?: ReactNode
  /** Sheets and other content outside the list. */
  overlay?: ReactNode
  getKey(item: Item): string
  renderItem(item: Item, index: number): ReactElement
  onRefresh?(): Promise<void>
  onEndReached?(): void
}

/** A screen whose content is a virtualised list. */
export function ListScreen<Item>({
  items,
  children,
  overlay,
  getKey,
  renderItem,
  onRefresh,
  onEndReached,
  ...headerProps
}: ListScreenProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh)
  const { divider, onScroll } = useScrollDivider()
  return (
    <ScreenFrame {...headerProps}>
      {divider}
      <Animated.FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={styles.block}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={<View style={styles.block}>{children}</View>}
        ListFooterComponent={<BottomSpacer extraHeight={END_CLEARANCE} />}
        itemLayoutAnimation={MOVE}
        windowSize={7}
        // Android would detach the header once it scrolls away, with its focused input or open sheet.
        removeClippedSubviews={false}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
      />
      {overlay}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.edge, paddingTop: SPACING.xs },
  block: { gap: SPACING.md, paddingBottom: SPACING.md },
})
