import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatCount } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { formatDate } from '../time/formatDate'
import { addDays, countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { LocalPicker } from '../ui/fields/LocalPicker'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'

interface ExamDateCardProps {
  examDate: LocalDate
  today: LocalDate
  isEstimate: boolean
  onChange(examDate: LocalDate): void
}

export function ExamDateCard({
  examDate,
  today,
  isEstimate,
  onChange,
}: ExamDateCardProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const dayCount = countDaysBetween(today, examDate)
  const title = formatDate(examDate, 'full')
  const detail = joinDetails([
    dayCount > 0 && `${formatCount(dayCount, 'day')} to go`,
    isEstimate && 'our estimate',
  ])
  return (
    <>
      <ListCard>
        <ListRow
          aria-label={`Exam date, ${title}`}
          leading={<IconTile icon="calendar-outline" />}
          title={title}
          detail={detail}
          accessibilityHint={detail}
          hasChevron
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ListCard>
      {isPickerOpen && (
        <LocalPicker
          mode="date"
          label="Exam date"
          value={examDate}
          minimumDate={addDays(today, 1)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
