import { object, string } from 'yup'
import type { ObjectSchema } from 'yup'

import { parseDuration } from '../text/duration'
import { createDurationSchema, createPastDateSchema } from '../text/fieldSchemas'
import { toLocalTime, toTimestamp } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { MAX_SESSION_MINUTES } from './studySession'
import type { StudySession } from './studySession'

export interface StudySessionValues {
  minutes: string
  recordedOn: LocalDate
  topicId: string | null
}

export function createStudySessionSchema(maximumDate: LocalDate): ObjectSchema<StudySessionValues> {
  return object({
    minutes: createDurationSchema({ min: 1, max: MAX_SESSION_MINUTES }),
    recordedOn: createPastDateSchema(maximumDate),
    topicId: string().nullable().defined(),
  })
}

export function applySessionValues(
  session: Omit<StudySession, 'minutes' | 'topicId'>,
  { minutes, recordedOn, topicId }: StudySessionValues,
): StudySession {
  const startedAt =
    recordedOn === session.recordedOn
      ? session.startedAt
      : toTimestamp(recordedOn, toLocalTime(session.startedAt))
  return { ...session, startedAt, recordedOn, topicId, minutes: parseDuration(minutes) }
}
