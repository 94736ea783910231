import type { ReactNode } from 'react'

import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { ChipGroup } from '../ui/ChipGroup'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { getPeriodRange } from './period'
import type { Period } from './period'

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const

interface PeriodPickerProps {
  period: Period
  today: LocalDate
  onChange(period: Period): void
}

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps): ReactNode {
  const { unit, offset } = period
  const { startDate, endDate } = getPeriodRange(period, today)
  return (
    <Row justify="space-between" canWrap>
      <ChipGroup
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(value) => onChange({ unit: value, offset: 0 })}
      />
      <Row gap="xs">
        <IconButton
          icon="chevron-back"
          size={18}
          label={`Earlier ${unit}`}
          onPress={() => onChange({ unit, offset: offset + 1 })}
        />
        <AppText variant="label">
          {formatShortDate(startDate, today)} – {formatShortDate(endDate, today)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={18}
          label={`Later ${unit}`}
          isDisabled={offset === 0}
          onPress={() => onChange({ unit, offset: offset - 1 })}
        />
      </Row>
    </Row>
  )
}
