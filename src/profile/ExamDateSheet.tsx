import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { object } from 'yup'

import { formatDate } from '../time/formatDate'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { PickerField } from '../ui/fields/PickerField'
import { FormSheet } from '../ui/sheets/FormSheet'
import { estimateExamDate } from './examDate'
import { createExamDateSchema } from './profileSchemas'

interface ExamDateSheetProps {
  examDate: LocalDate
  today: LocalDate
  onSave(examDate: LocalDate): Promise<boolean>
  onClose(): void
}

export function ExamDateSheet({ examDate, today, onSave, onClose }: ExamDateSheetProps): ReactNode {
  const form = useForm({
    defaultValues: { examDate: examDate > today ? examDate : estimateExamDate('repeat', today) },
    resolver: yupResolver(object({ examDate: createExamDateSchema(today) })),
  })
  return (
    <FormSheet
      title="When is your exam?"
      form={form}
      onSubmit={(values) => onSave(values.examDate)}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        NEET is usually on the first Sunday of May. Your plan follows the date you pick.
      </AppText>
      <PickerField
        form={form}
        name="examDate"
        label="Exam date"
        mode="date"
        minimumDate={addDays(today, 1)}
        formatValue={(date) => formatDate(date, 'full')}
      />
    </FormSheet>
  )
}
