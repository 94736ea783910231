import type { ReactNode } from 'react'

import type { DateTimePickerProps } from '../../src/services/dateTimePicker'
import { toLocalDate, toLocalTime, toTimestamp } from '../../src/time/localDate'

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const parts = { date: toLocalDate(value.getTime()), time: toLocalTime(value.getTime()) }

  function changePart(text: string): void {
    const nextParts = { ...parts, [mode]: text }
    if (text !== '') onChange(new Date(toTimestamp(nextParts.date, nextParts.time)))
  }

  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  )
}
