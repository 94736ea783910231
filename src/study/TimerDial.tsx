import type { ReactNode } from 'react'

import type { Clock } from '../services/device'
import { formatStopwatch } from '../text/duration'
import { MS_PER_MINUTE } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { ProgressRing } from '../ui/ProgressRing'
import { Row } from '../ui/Row'
import type { StudyTimer } from './timer'
import { useElapsedMs } from './useElapsedMs'

export interface TimerDialProps {
  timer: StudyTimer
  clock: Clock
  /** Both functions are called every second. */
  target: { getRatio(elapsedMinutes: number): number; getLabel(): string }
}

export function TimerDial({ timer, clock, target }: TimerDialProps): ReactNode {
  const elapsedMs = useElapsedMs(timer, clock)
  const hasHours = elapsedMs >= 60 * MS_PER_MINUTE
  const ratio = Math.min(1, target.getRatio(elapsedMs / MS_PER_MINUTE))
  return (
    <Row justify="center">
      <ProgressRing label={`Timer, ${formatStopwatch(elapsedMs)}`} ratio={ratio} size={196}>
        <AppText variant={hasHours ? 'figureLarge' : 'display'}>
          {formatStopwatch(elapsedMs)}
        </AppText>
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {timer.runningSince === null ? 'Paused' : target.getLabel()}
        </AppText>
      </ProgressRing>
    </Row>
  )
}
