import { invariant } from 'es-toolkit'
import { use } from 'react'
import type { ReactNode } from 'react'

import { toLocalDate, toLocalTime, toTimestamp } from '../../time/localDate'
import type { LocalDate, LocalTime } from '../../time/localDate'
import { DateTimePickerContext } from './dateTimePickerContext'

export interface LocalPickerProps {
  mode: 'date' | 'time'
  label: string
  value: LocalDate | LocalTime
  minimumDate?: LocalDate
  maximumDate?: LocalDate
  onChange(value: LocalDate | LocalTime): void
  onClose(): void
}

/** The platform's picker, reading and writing local dates and times. */
export function LocalPicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: LocalPickerProps): ReactNode {
  const services = use(DateTimePickerContext)
  invariant(services, 'LocalPicker requires a DateTimePickerContext provider')
  const isDate = mode === 'date'
  return (
    <services.DateTimePicker
      mode={mode}
      label={label}
      value={new Date(isDate ? toTimestamp(value, '12:00') : toTimestamp('2000-01-01', value))}
      minimumDate={minimumDate ? new Date(toTimestamp(minimumDate, '00:00')) : undefined}
      maximumDate={maximumDate ? new Date(toTimestamp(maximumDate, '23:59')) : undefined}
      onChange={(date) =>
        onChange(isDate ? toLocalDate(date.getTime()) : toLocalTime(date.getTime()))
      }
      onClose={onClose}
    />
  )
}
