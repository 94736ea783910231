import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import type { UpcomingTestDetails } from '../api/types'
import { ChaptersField } from '../syllabus/ChaptersField'
import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { FormSheet } from '../ui/sheets/FormSheet'
import { createUpcomingTestSchema, getDefaultTestDate } from './upcomingTestForm'

interface UpcomingTestSheetProps {
  test: UpcomingTestDetails | undefined
  today: LocalDate
  onSave(test: UpcomingTestDetails): Promise<boolean>
  onClose(): void
}

export function UpcomingTestSheet({
  test,
  today,
  onSave,
  onClose,
}: UpcomingTestSheetProps): ReactNode {
  const { name = '', scheduledOn = getDefaultTestDate(today), chapterIds = [] } = test ?? {}
  // A test whose date has passed may keep that date.
  const minimumDate = scheduledOn < today ? scheduledOn : today
  const form = useForm<UpcomingTestDetails>({
    defaultValues: { name, scheduledOn, chapterIds },
    resolver: yupResolver(createUpcomingTestSchema(minimumDate)),
  })
  return (
    <FormSheet
      title={test ? 'Edit upcoming test' : 'Add upcoming test'}
      submitLabel="Save test"
      form={form}
      isFullHeight
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="e.g. Part test 1" multiline />
      <PickerField
        form={form}
        name="scheduledOn"
        label="Date"
        mode="date"
        minimumDate={minimumDate}
        formatValue={(date) => formatRelativeDate(date, today)}
      />
      <ChaptersField form={form} name="chapterIds" label="Chapters" canSelectAll />
    </FormSheet>
  )
}
