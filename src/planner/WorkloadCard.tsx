import type { ReactNode } from 'react'

import { formatCompactDuration, formatDuration } from '../text/duration'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'
import type { DayWorkload } from './taskSections'

export function WorkloadCard({
  workload,
  goalMinutes,
}: {
  workload: DayWorkload
  goalMinutes: number
}): ReactNode {
  const { plannedMinutes, doneCount, taskCount } = workload
  const excessMinutes = plannedMinutes - goalMinutes
  return (
    <GlassCard>
      <Row justify="space-between" align="baseline" canWrap>
        <Figure
          value={formatCompactDuration(plannedMinutes)}
          unit={excessMinutes > 0 ? 'planned' : `planned of ${formatDuration(goalMinutes)}`}
        />
        {taskCount > 0 && (
          <AppText variant="detail" color="textSecondary">
            {doneCount} of {taskCount} done
          </AppText>
        )}
      </Row>
      <ProgressBar
        ratio={plannedMinutes / goalMinutes}
        tone={excessMinutes > 0 ? 'warning' : 'accent'}
      />
      {excessMinutes > 0 && (
        <AppText variant="detail" color="warning">
          {formatDuration(excessMinutes)} more than your {formatDuration(goalMinutes)} goal
        </AppText>
      )}
    </GlassCard>
  )
}
