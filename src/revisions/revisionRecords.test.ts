import { expect, it } from 'vitest'

import { createDueTopic, createImportedTopic, replayTopic } from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { createRevisionRecords } from './revisionRecords'

const CONTEXT = { now: 1000, createId: () => 'id' }

it.each([
  ['revise', 'done', 1000],
  ['reset', 'done', 1000],
  ['reschedule', 'snoozed', null],
] as const)('logs a %s as %s against the previous due date', (action, result, doneAt) => {
  const { progress } = createDueTopic(IMPULSE, '2027-01-05')
  const event = replayTopic(IMPULSE, ['complete', '2027-01-04'], [action, '2027-01-09']).progress

  const [, log] = createRevisionRecords(progress, event, CONTEXT)

  expect(log.data).toMatchObject({ dueOn: '2027-01-05', recordedOn: '2027-01-09', result, doneAt })
})

it('writes no log for a topic without a due date', () => {
  const { progress } = createImportedTopic(IMPULSE)
  const event = replayTopic(IMPULSE, ['import', '2027-01-01'], ['revise', '2027-01-09']).progress

  expect(createRevisionRecords(progress, event, CONTEXT)).toMatchObject([{ type: 'topic_event' }])
})
