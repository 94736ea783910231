import type { ReactNode } from 'react'

import { formatDuration } from '../text/duration'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import type { DailyPlan } from './dailyPlan'
import type { PlanInput } from './planInput'

interface DueStatusProps {
  input: PlanInput
  plan: DailyPlan
  onOpenSyllabus(): void
}

/** Explains a list that has no due revisions. */
export function DueStatus({ input, plan, onOpenSyllabus }: DueStatusProps): ReactNode {
  if (plan.extraRevisions.length > 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="checkmark" />}
          title={
            plan.revisedMinutes > 0 ? 'Only extra revisions left' : 'Only extra revisions today'
          }
          detail={`These extras fit within your ${formatDuration(input.limitMinutes)} limit`}
        />
      </ListCard>
    )
  }

  const title = plan.revisedMinutes > 0 ? 'Everything due is done' : 'Nothing is due today'
  const hasProgress = input.completedTopics.length > 0
  return (
    <EmptyState
      illustration="revisions"
      title={hasProgress ? title : 'No revisions yet'}
      message={
        hasProgress
          ? 'Study a chapter, or take a break.'
          : 'Tick a topic, and it comes back before you forget it.'
      }
      action={<Button icon="library-outline" label="Open syllabus" onPress={onOpenSyllabus} />}
    />
  )
}
