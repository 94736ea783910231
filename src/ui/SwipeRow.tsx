import { useRef } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { SPACING } from '../theme/scales'
import { playLightHaptic } from './haptics'
import { SwipeActionPanel } from './SwipeActionPanel'
import type { SwipeAction } from './SwipeActionPanel'

interface SwipeRowProps {
  /** Revealed by a swipe to the right. */
  leftAction: SwipeAction
  rightAction: SwipeAction
  children: ReactNode
}

/** A row of a `ListCard` whose action runs when a swipe is released past half its panel. */
export function SwipeRow({ leftAction, rightAction, children }: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null)

  function runSwipeAction(direction: SwipeDirection): void {
    const action = direction === SwipeDirection.RIGHT ? leftAction : rightAction
    playLightHaptic()
    swipeableRef.current?.close()
    action.onTrigger()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(progress) => (
        <SwipeActionPanel action={leftAction} side="left" progress={progress} />
      )}
      renderRightActions={(progress) => (
        <SwipeActionPanel action={rightAction} side="right" progress={progress} />
      )}
      onSwipeableWillOpen={runSwipeAction}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACING.edge },
  content: { paddingHorizontal: SPACING.edge },
})
