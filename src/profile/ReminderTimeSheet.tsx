import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { formatTime } from '../time/formatDate'
import type { LocalTime } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { PickerField } from '../ui/fields/PickerField'
import { FormSheet } from '../ui/sheets/FormSheet'

interface ReminderTimeSheetProps {
  reminderTime: LocalTime
  onSave(reminderTime: LocalTime): Promise<boolean>
  onClose(): void
}

export function ReminderTimeSheet({
  reminderTime,
  onSave,
  onClose,
}: ReminderTimeSheetProps): ReactNode {
  const form = useForm({ defaultValues: { reminderTime } })
  return (
    <FormSheet
      title="Daily reminder"
      form={form}
      onSubmit={(values) => onSave(values.reminderTime)}
      onClose={onClose}
    >
      <AppText color="textSecondary">It comes only on days when revisions are due.</AppText>
      <PickerField
        form={form}
        name="reminderTime"
        label="Time"
        mode="time"
        formatValue={formatTime}
      />
    </FormSheet>
  )
}
