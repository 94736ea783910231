import { expect, it } from 'vitest'

import { createSession } from '../../tests/support/studyBuilders'
import { createSessionRecords, listSessionKeys } from './studySession'

const records = createSessionRecords({ id: 'session-1', ...createSession('2027-01-09', 45) })

it('writes the minutes as a separate record under the session id', () => {
  expect(records).toContainEqual({
    type: 'study_minutes',
    id: 'session-1',
    data: { recordedOn: '2027-01-09', minutes: 45 },
  })
})

it('lists the key of every record of a session', () => {
  expect(listSessionKeys('session-1')).toEqual([
    { type: 'study_session', id: 'session-1' },
    { type: 'study_minutes', id: 'session-1' },
  ])
})
