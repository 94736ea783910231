import type { ReactNode } from 'react'

import type { DailyPlan } from '../examPlan/dailyPlan'
import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { useIsNarrow } from '../ui/useIsNarrow'

export function RevisionSummaryCard({
  plan,
  onOpen,
}: {
  plan: DailyPlan
  onOpen(): void
}): ReactNode {
  const { remainingCount, remainingMinutes, overdueCount, revisedMinutes } = plan
  const separator = useIsNarrow() ? '\n' : ' · '
  if (remainingCount === 0) {
    const detail = revisedMinutes > 0 ? 'You finished today’s list' : 'Your list is clear for today'
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="checkmark" />}
          title="No revisions due"
          detail={detail}
          hasChevron
          onPress={onOpen}
        />
      </ListCard>
    )
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="repeat" />}
        title={`${formatCount(remainingCount, 'revision')} due`}
        isEmphasized
        detail={
          plan.hasBacklog ? (
            'You need not do them all today'
          ) : (
            <AppText variant="detail" color="textSecondary">
              About {formatDuration(remainingMinutes)}
              {overdueCount > 0 && (
                <AppText variant="detail" color="danger">
                  {separator + preventLineBreaks(`${overdueCount} overdue`)}
                </AppText>
              )}
            </AppText>
          )
        }
        trailingControl={
          <Button
            size="small"
            label="Start"
            accessibilityLabel="Start revisions"
            onPress={onOpen}
          />
        }
        onPress={onOpen}
      />
    </ListCard>
  )
}
