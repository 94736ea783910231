import { yupResolver } from '@hookform/resolvers/yup'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { useController, useForm, useFormState, useWatch } from 'react-hook-form'

import { findTopic } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { TopicField } from '../syllabus/TopicField'
import { formatRelativeDate, formatTime } from '../time/formatDate'
import { addDays } from '../time/localDate'
import type { LocalDate, LocalTime, Timestamp } from '../time/localDate'
import { Field } from '../ui/fields/Field'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { SegmentedControl } from '../ui/SegmentedControl'
import { FormSheet } from '../ui/sheets/FormSheet'
import { TextButton } from '../ui/TextButton'
import { getDueTimestamp } from './task'
import type { Task, TaskInput } from './task'
import { taskSchema, toTaskInput, toTaskValues } from './taskForm'
import type { TaskValues } from './taskForm'

const PRIORITY_OPTIONS = [
  { value: 'high', label: 'High' },
  { value: 'medium', label: 'Medium' },
  { value: 'low', label: 'Low' },
]

interface TaskSheetProps {
  task: Task | undefined
  today: LocalDate
  now: Timestamp
  dayStartTime: LocalTime
  getReminderHint(dueAt: Timestamp): string | undefined
  onSave(input: TaskInput): Promise<boolean>
  onDelete(): void
  onOpenTopic(topic: Topic): void
  onClose(): void
}

export function TaskSheet({
  task,
  today,
  now,
  dayStartTime,
  getReminderHint,
  onSave,
  onDelete,
  onOpenTopic,
  onClose,
}: TaskSheetProps): ReactNode {
  const form = useForm<TaskValues>({
    defaultValues: toTaskValues(task, today),
    resolver: yupResolver(taskSchema),
  })
  const { field: priority } = useController({ control: form.control, name: 'priority' })
  const { isDirty } = useFormState({ control: form.control })
  const [dueOn, dueTime] = useWatch({ control: form.control, name: ['dueOn', 'dueTime'] })
  const dueAt = getDueTimestamp({ dueOn, dueTime }, dayStartTime)
  const topic = task && findTopic(task.topicId)
  const [isDatePicked, setIsDatePicked] = useState(task !== undefined)

  // As with an alarm, a new task is due when its time next comes, unless a date has been picked.
  function updateDueDate(time: LocalTime | null): void {
    if (isDatePicked) return
    const todayAt = getDueTimestamp({ dueOn: today, dueTime: time }, dayStartTime)
    form.setValue('dueOn', todayAt !== null && todayAt <= now ? addDays(today, 1) : today)
  }

  return (
    <FormSheet
      title={task ? 'Edit task' : 'Add task'}
      submitLabel="Save task"
      form={form}
      initialFocusName={task ? undefined : 'title'}
      isFullHeight
      onSubmit={(values) => onSave(toTaskInput(values))}
      onDelete={task && onDelete}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Optics MCQs"
        multiline
        nextName="estimate"
      />
      <TopicField
        form={form}
        name="topicId"
        label="Topic (optional)"
        action={
          topic && !isDirty && <TextButton label="Open topic" onPress={() => onOpenTopic(topic)} />
        }
      />
      <PickerField
        form={form}
        name="dueOn"
        label="Due date"
        mode="date"
        optional={{ placeholder: 'No date', initialValue: today }}
        formatValue={(date) => formatRelativeDate(date, today)}
        onValueChange={() => setIsDatePicked(true)}
      />
      <PickerField
        form={form}
        name="dueTime"
        label="Due time"
        mode="time"
        optional={{ placeholder: 'Add one to get a reminder', initialValue: '18:00' }}
        hint={dueAt === null ? undefined : getReminderHint(dueAt)}
        formatValue={formatTime}
        onValueChange={updateDueDate}
      />
      <Field label="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <TextField
        form={form}
        name="estimate"
        label="Estimated minutes (optional)"
        keyboardType="number-pad"
      />
    </FormSheet>
  )
}
