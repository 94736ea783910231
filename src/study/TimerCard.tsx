import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'
import { GlassCard } from '../ui/GlassCard'
import { TextButton } from '../ui/TextButton'
import { getStudyTitle } from './studyTitle'
import type { StudyTimer } from './timer'
import { TimerDial } from './TimerDial'
import type { TimerDialProps } from './TimerDial'

interface TimerCardProps extends Omit<TimerDialProps, 'timer'> {
  /** The account's one timer, which may belong to another topic. */
  timer: StudyTimer | null
  topicId: string | null
  onStart(): void
  onSetPaused(isPaused: boolean): void
  onStop(): void
  onLogMinutes(): void
}

export function TimerCard({
  topicId,
  timer,
  clock,
  getProgress,
  onStart,
  onSetPaused,
  onStop,
  onLogMinutes,
}: TimerCardProps): ReactNode {
  const topicTimer = timer?.topicId === topicId ? timer : null
  const isPaused = topicTimer?.runningSince === null
  return (
    <GlassCard style={styles.card}>
      {topicTimer ? (
        <>
          <TimerDial timer={topicTimer} clock={clock} getProgress={getProgress} />
          <Columns>
            <Button
              variant={isPaused ? 'primary' : 'tonal'}
              icon={isPaused ? 'play' : 'pause'}
              label={isPaused ? 'Resume' : 'Pause'}
              onPress={() => onSetPaused(!isPaused)}
            />
            <Button
              variant={isPaused ? 'tonal' : 'primary'}
              icon="stop"
              label="Stop"
              onPress={onStop}
            />
          </Columns>
        </>
      ) : (
        <Button icon="play" label="Start timer" onPress={onStart} />
      )}
      {timer && !topicTimer && (
        <AppText variant="detail" color="textSecondary" isCentered>
          This first saves your time for {getStudyTitle(timer.topicId)}.
        </AppText>
      )}
      <TextButton
        label={topicTimer ? 'Log other study time' : 'Log minutes instead'}
        onPress={onLogMinutes}
      />
    </GlassCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})
