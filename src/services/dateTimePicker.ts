import type { ComponentType } from 'react'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** The accessibility label. */
  label: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onChange(value: Date): void
  /** The picker has finished and should be unmounted. */
  onClose(): void
}

/** Open while mounted: as a dialog on Android, and inline below its field on iOS. */
export type DateTimePicker = ComponentType<DateTimePickerProps>
