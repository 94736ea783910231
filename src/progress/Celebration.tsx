import { useEffect } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { FADE_IN, FADE_OUT, ZOOM_IN } from '../ui/animations'
import { AppText } from '../ui/AppText'
import { playSuccessHaptic } from '../ui/haptics'
import { HeroCard } from '../ui/HeroCard'
import { Icon } from '../ui/Icon'
import type { IconName } from '../ui/Icon'
import { Row } from '../ui/Row'
import { useAnnouncement } from '../ui/useAnnouncement'
import { useTimeout } from '../ui/useTimeout'
import type { Milestone } from './milestone'

const VISIBLE_MS = 2400

export function Celebration({
  milestone,
  onEnd,
}: {
  milestone: Milestone
  onEnd(): void
}): ReactNode {
  const { colors, floatingShadow } = useTheme()
  const { top } = useSafeAreaInsets()
  const { icon, title, message } = describeMilestone(milestone)
  useAnnouncement(title)
  useTimeout(onEnd, VISIBLE_MS, milestone)
  useEffect(playSuccessHaptic, [milestone])

  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[styles.banner, { top, boxShadow: floatingShadow }]}
    >
      <HeroCard style={[styles.card, { borderColor: colors.heroTrack }]}>
        <Row gap="md">
          <Animated.View entering={ZOOM_IN}>
            <Icon name={icon} size={28} color="onHero" />
          </Animated.View>
          <View style={styles.text}>
            <AppText variant="heading" color="onHero">
              {title}
            </AppText>
            <AppText variant="detail" color="onHero">
              {message}
            </AppText>
          </View>
        </Row>
      </HeroCard>
    </Animated.View>
  )
}

function describeMilestone(milestone: Milestone): {
  icon: IconName
  title: string
  message: string
} {
  switch (milestone.kind) {
    case 'level':
      return {
        icon: 'sparkles',
        title: `You reached level ${milestone.level}`,
        message: 'Your work is adding up.',
      }
    case 'chapter':
      return { icon: 'ribbon', title: 'Chapter complete', message: milestone.chapter.title }
    case 'daily_revisions':
      return {
        icon: 'trophy',
        title: 'Today’s revisions are done',
        message: 'Those topics will stay with you longer.',
      }
  }
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.edge,
    right: SPACING.edge,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  // As tall as the header that it covers.
  card: { paddingVertical: SPACING.sm - 1, borderWidth: 1 },
  text: { flex: 1 },
})
