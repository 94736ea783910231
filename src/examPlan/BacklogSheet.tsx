import { useState } from 'react'
import type { ReactNode } from 'react'

import { describeDueDate } from '../progress/topicLabels'
import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import { Figure } from '../ui/Figure'
import { Sheet } from '../ui/sheets/Sheet'
import { useSheet } from '../ui/sheets/useSheet'
import { planBacklog } from './backlog'
import { ForecastChart } from './ForecastChart'
import type { PlanInput } from './planInput'

interface BacklogSheetProps {
  input: PlanInput
  onConfirm(): void
  onClose(): void
}

export function BacklogSheet({ input, onConfirm, onClose }: BacklogSheetProps): ReactNode {
  const { today, examDate, limitMinutes } = input
  const sheet = useSheet(onClose)
  const [{ assignments, todayCount, extraCount, revisedMinutes, lastDate, forecast }] = useState(
    () => planBacklog(input),
  )
  const lateCount = assignments.filter(({ assignedDate }) => assignedDate >= examDate).length

  function confirmPlan(): void {
    sheet.close()
    onConfirm()
  }

  return (
    <Sheet
      title="Catch up"
      controller={sheet}
      footer={<Button label="Spread my revisions" onPress={confirmPlan} />}
    >
      <Figure
        label="Spread within your daily limit"
        value={`${todayCount} ${revisedMinutes > 0 ? 'more today' : 'today'}`}
        unit={`back on track by ${describeDueDate(lastDate, today)}`}
      />
      <ForecastChart forecast={forecast} limitMinutes={limitMinutes} today={today} height={120} />
      {today < examDate && lateCount > 0 && (
        <Callout
          tone="warning"
          icon="information-circle-outline"
          message={`At this limit, ${formatCount(lateCount, 'revision')} would not fit before your exam. You can raise the limit in Settings.`}
        />
      )}
      <AppText color="textSecondary">
        {revisedMinutes > 0 &&
          `You have already revised for ${formatDuration(revisedMinutes)} today. `}
        First revisions come first. Every topic keeps its progress, and you can undo this.
        {extraCount > 0 && ` Today also has room for ${formatCount(extraCount, 'extra revision')}.`}
      </AppText>
    </Sheet>
  )
}
