import type { ReactNode } from 'react'

import type { Clock } from '../services/device'
import { formatStopwatch } from '../text/duration'
import { MS_PER_MINUTE } from '../time/localDate'
import type { Timestamp } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { ProgressRing } from '../ui/ProgressRing'
import { Row } from '../ui/Row'
import type { StudyTimer } from './timer'
import type { TimerProgress } from './timerProgress'
import { useElapsedMs } from './useElapsedMs'

export interface TimerDialProps {
  timer: StudyTimer
  clock: Clock
  /** Called every second. */
  getProgress(timer: StudyTimer, now: Timestamp): TimerProgress
}

export function TimerDial({ timer, clock, getProgress }: TimerDialProps): ReactNode {
  const elapsedMs = useElapsedMs(timer, clock)
  const hasHours = elapsedMs >= 60 * MS_PER_MINUTE
  const { ratio, label } = getProgress(timer, clock.now())
  return (
    <Row justify="center">
      <ProgressRing
        label={`Timer, ${formatStopwatch(elapsedMs)}`}
        ratio={Math.min(1, ratio)}
        size={196}
      >
        <AppText variant={hasHours ? 'figureLarge' : 'display'}>
          {formatStopwatch(elapsedMs)}
        </AppText>
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {timer.runningSince === null ? 'Paused' : label}
        </AppText>
      </ProgressRing>
    </Row>
  )
}
