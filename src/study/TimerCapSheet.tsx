import type { ReactNode } from 'react'

import { formatTimestamp } from '../time/formatDate'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { DurationSheet } from '../ui/sheets/DurationSheet'
import { MAX_SESSION_MINUTES } from './studySession'
import { getStudyTitle } from './studyTitle'
import type { StudyTimer } from './timer'

interface TimerCapSheetProps {
  timer: StudyTimer
  onSave(minutes: number): Promise<boolean>
  onDiscard(): void
  onClose(): void
}

export function TimerCapSheet({
  timer,
  onSave,
  onDiscard,
  onClose,
}: TimerCapSheetProps): ReactNode {
  const startedAt = timer.finishedSpans[0]?.startedAt ?? timer.runningSince
  return (
    <DurationSheet
      title="How long did you study?"
      summary={
        <ListCard>
          <ListRow
            leading={<IconTile icon="stopwatch-outline" />}
            title={getStudyTitle(timer.topicId)}
            detail={startedAt !== null && `Started ${formatTimestamp(startedAt)}`}
          />
        </ListCard>
      }
      message="The timer stopped after 10 hours. If it was left running, correct the time before you save."
      minutes={MAX_SESSION_MINUTES}
      limits={{ min: 1, max: MAX_SESSION_MINUTES }}
      step={30}
      presets={[30, 60, 120, 240]}
      onSave={onSave}
      onClose={onClose}
    >
      <Button
        variant="dangerText"
        size="small"
        icon="trash-outline"
        label="Discard this timer"
        onPress={onDiscard}
      />
    </DurationSheet>
  )
}
