import { expect, it } from 'vitest'

import { createSession } from '../../tests/support/studyBuilders'
import { getValidationErrors } from '../../tests/support/validationErrors'
import { applySessionValues, createStudySessionSchema } from './studySessionForm'

const schema = createStudySessionSchema('2027-01-09')
const values = { minutes: '45', recordedOn: '2027-01-09', topicId: null }
const session = { id: 'session-1', ...createSession('2027-01-09', 60) }

it.each(['1', '600', '10 h'])('accepts %j without a topic', (minutes) => {
  expect(getValidationErrors(schema, { ...values, minutes })).toEqual({})
})

it.each(['0', '601'])('refuses %j with the allowed range', (minutes) => {
  expect(getValidationErrors(schema, { ...values, minutes })).toEqual({
    minutes: 'Enter between 1 and 600 minutes.',
  })
})

it('refuses a future date', () => {
  expect(getValidationErrors(schema, { ...values, recordedOn: '2027-01-10' })).toEqual({
    recordedOn: 'Pick today or an earlier date.',
  })
})

it('changes only the minutes when only the duration is edited', () => {
  expect(applySessionValues(session, { ...values, minutes: '1.5 hrs' })).toEqual({
    ...session,
    minutes: 90,
  })
})

it('keeps the time of day when the session moves to an earlier date', () => {
  expect(applySessionValues(session, { ...values, recordedOn: '2027-01-07' })).toMatchObject({
    recordedOn: '2027-01-07',
    startedAt: Date.parse('2027-01-07T08:00+05:30'),
  })
})
