import type { ReactNode } from 'react'

import type { ProgressByTopicId } from '../progress/topicProgress'
import { formatCount, getRatio } from '../text/formatNumber'
import { formatDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'
import { ProgressRing } from '../ui/ProgressRing'
import { describeCountdown, getReadiness, isInPreparationPeriod } from './upcomingTests'
import type { UpcomingTest } from './upcomingTests'

interface UpcomingTestRowProps {
  test: UpcomingTest
  progressByTopicId: ProgressByTopicId
  today: LocalDate
  onOpen(): void
  onAddScore(): void
}

export function UpcomingTestRow({
  test,
  progressByTopicId,
  today,
  onOpen,
  onAddScore,
}: UpcomingTestRowProps): ReactNode {
  const dayCount = countDaysBetween(today, test.scheduledOn)
  const date = formatDate(test.scheduledOn, 'weekdayDayMonth')
  const icon = <IconTile icon="document-text-outline" />

  if (dayCount < 0) {
    const button = <Button variant="tonal" size="small" label="Add score" onPress={onAddScore} />
    return (
      <ListRow
        leading={icon}
        title={`How was ${test.name}?`}
        detail={date}
        trailingControl={button}
        onPress={onOpen}
      />
    )
  }

  if (!isInPreparationPeriod(test, today)) {
    const detail = `${date} · ${formatCount(test.chapterIds.length, 'chapter')}`
    return <ListRow leading={icon} title={test.name} detail={detail} hasChevron onPress={onOpen} />
  }

  const { readyTopicCount, topicCount } = getReadiness(test, progressByTopicId, today)
  return (
    <ListRow
      leading={
        <ProgressRing label="Ready" ratio={getRatio(readyTopicCount, topicCount)} size={36}>
          <Icon name="document-text-outline" size={16} color="accent" />
        </ProgressRing>
      }
      title={test.name}
      detail={`${describeCountdown(test, today)} · ${readyTopicCount} of ${topicCount} topics ready`}
      hasChevron
      onPress={onOpen}
    />
  )
}
