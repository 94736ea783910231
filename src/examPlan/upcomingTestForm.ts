import { array, object, string } from 'yup'
import type { ObjectSchema } from 'yup'

import type { UpcomingTestDetails } from '../api/types'
import { testNameSchema } from '../mockTests/mockTestForm'
import { createFieldSchema } from '../text/fieldSchemas'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

export function getDefaultTestDate(today: LocalDate): LocalDate {
  return addDays(today, 7)
}

export function createUpcomingTestSchema(
  minimumDate: LocalDate,
): ObjectSchema<UpcomingTestDetails> {
  return object({
    name: testNameSchema,
    scheduledOn: createFieldSchema((date) =>
      date >= minimumDate ? null : 'Pick today or a later date.',
    ),
    chapterIds: array(string().defined()).defined().min(1, 'Pick at least one chapter.'),
  })
}
