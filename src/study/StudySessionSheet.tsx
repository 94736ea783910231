import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { TopicField } from '../syllabus/TopicField'
import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { FormSheet } from '../ui/sheets/FormSheet'
import type { StudySession } from './studySession'
import { createStudySessionSchema } from './studySessionForm'
import type { StudySessionValues } from './studySessionForm'

interface StudySessionSheetProps {
  session: StudySession | undefined
  /** The topic that a new study session starts with. */
  topicId: string | null
  today: LocalDate
  onSave(values: StudySessionValues): Promise<boolean>
  onDelete(): void
  onClose(): void
}

export function StudySessionSheet({
  session,
  topicId,
  today,
  onSave,
  onDelete,
  onClose,
}: StudySessionSheetProps): ReactNode {
  const form = useForm<StudySessionValues>({
    defaultValues: session
      ? {
          minutes: String(session.minutes),
          recordedOn: session.recordedOn,
          topicId: session.topicId,
        }
      : { minutes: '', recordedOn: today, topicId },
    resolver: yupResolver(createStudySessionSchema(today)),
  })
  return (
    <FormSheet
      title={session ? 'Edit study time' : 'Log study time'}
      form={form}
      initialFocusName={session ? undefined : 'minutes'}
      isFullHeight
      onSubmit={onSave}
      onDelete={session && onDelete}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="minutes"
        label="Minutes"
        placeholder="e.g. 45"
        keyboardType="number-pad"
      />
      <TopicField form={form} name="topicId" label="Topic (optional)" />
      <PickerField
        form={form}
        name="recordedOn"
        label="Date"
        mode="date"
        maximumDate={today}
        formatValue={(date) => formatRelativeDate(date, today)}
      />
    </FormSheet>
  )
}
