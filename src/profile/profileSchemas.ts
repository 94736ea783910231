import { object, string } from 'yup'
import type { ObjectSchema, StringSchema } from 'yup'

import type { ClassLevel } from '../api/types'
import { createDurationSchema, createFieldSchema } from '../text/fieldSchemas'
import type { LocalDate } from '../time/localDate'
import { DAILY_GOAL_LIMITS } from './profile'

export interface OnboardingValues {
  classLevel: ClassLevel
  examDate: LocalDate
  dailyGoal: string
}

export function createExamDateSchema(today: LocalDate): StringSchema<string> {
  return createFieldSchema((date) => (date > today ? null : 'Pick an exam date after today.'))
}

export function createOnboardingSchema(today: LocalDate): ObjectSchema<OnboardingValues> {
  return object({
    classLevel: string<ClassLevel>().defined(),
    examDate: createExamDateSchema(today),
    dailyGoal: createDurationSchema(DAILY_GOAL_LIMITS),
  })
}
