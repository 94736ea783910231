import { useEffect, useEffectEvent } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { Clock } from '../services/device'
import { formatStopwatch } from '../text/duration'
import { SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { HeroCard } from '../ui/HeroCard'
import { IconButton } from '../ui/IconButton'
import { modalCountStore } from '../ui/sheets/modalCount'
import { Touchable } from '../ui/Touchable'
import { useIsLargeText } from '../ui/useIsNarrow'
import { getStudyTitle } from './studyTitle'
import { MAX_ELAPSED_MS } from './timer'
import type { StudyTimer } from './timer'
import { useElapsedMs } from './useElapsedMs'

interface TimerBarProps {
  timer: StudyTimer
  clock: Clock
  isHidden: boolean
  onOpen(): void
  onSetPaused(isPaused: boolean): void
  onStop(): void
}

/** Calls `onStop` by itself when the timer reaches its cap. */
export function TimerBar({
  timer,
  clock,
  isHidden,
  onOpen,
  onSetPaused,
  onStop,
}: TimerBarProps): ReactNode {
  const { floatingShadow } = useTheme()
  const isLargeText = useIsLargeText()
  const elapsedMs = useElapsedMs(timer, clock)
  const isCapped = elapsedMs === MAX_ELAPSED_MS
  const isPaused = timer.runningSince === null
  const title = getStudyTitle(timer.topicId)
  const handleCap = useEffectEvent(onStop)

  useEffect(() => {
    // iOS cannot present a second modal. With one open, the confirmation waits for Stop.
    if (isCapped && modalCountStore.getState() === 0) handleCap()
  }, [isCapped])

  if (isHidden) return null
  return (
    <HeroCard style={[styles.bar, { boxShadow: floatingShadow }]}>
      <Touchable aria-label={`Open timer for ${title}`} onPress={onOpen} style={styles.summary}>
        <AppText variant="heading" color="onHero" style={styles.time}>
          {formatStopwatch(elapsedMs)}
        </AppText>
        {!isLargeText && (
          <AppText color="onHero" numberOfLines={1}>
            {isPaused ? `Paused · ${title}` : title}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        color="onHero"
        label={isPaused ? 'Resume timer' : 'Pause timer'}
        onPress={() => onSetPaused(!isPaused)}
      />
      <IconButton icon="stop" color="onHero" label="Stop timer" onPress={onStop} />
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingVertical: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
  },
  time: { flexShrink: 0 },
})
