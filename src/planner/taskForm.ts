import { object, string } from 'yup'
import type { ObjectSchema } from 'yup'

import { parseDuration } from '../text/duration'
import { createDurationSchema, createNameSchema } from '../text/fieldSchemas'
import type { LocalDate } from '../time/localDate'
import type { Task, TaskInput } from './task'

export interface TaskValues extends Omit<TaskInput, 'estMinutes'> {
  estimate: string
}

export const taskSchema: ObjectSchema<TaskValues> = object({
  title: createNameSchema(120, 'Give the task a title.'),
  topicId: string().nullable().defined(),
  dueOn: string()
    .nullable()
    .defined()
    .when('dueTime', {
      is: null,
      otherwise: (schema) => schema.nonNullable('Pick a date for this time.'),
    }),
  dueTime: string().nullable().defined(),
  priority: string<TaskValues['priority']>().defined(),
  estimate: createDurationSchema({ min: 1, max: 600, isOptional: true }),
})

export function toTaskValues(task: Task | undefined, today: LocalDate): TaskValues {
  if (!task) {
    return {
      title: '',
      topicId: null,
      dueOn: today,
      dueTime: null,
      priority: 'medium',
      estimate: '',
    }
  }
  const { title, topicId, dueOn, dueTime, priority, estMinutes } = task
  const estimate = estMinutes === null ? '' : String(estMinutes)
  return { title, topicId, dueOn, dueTime, priority, estimate }
}

export function toTaskInput({ estimate, ...fields }: TaskValues): TaskInput {
  return { ...fields, estMinutes: estimate === '' ? null : parseDuration(estimate) }
}
