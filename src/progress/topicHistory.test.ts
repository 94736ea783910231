import { expect, it } from 'vitest'

import {
  createDueTopic,
  createEventRecords,
  createImportedTopic,
  replayTopic,
} from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { listHistoryEntries } from './topicHistory'
import { buildTopicProgress } from './topicProgress'

it('lists the next revision before past events', () => {
  const { progress } = createDueTopic(IMPULSE, '2027-01-10')

  expect(listHistoryEntries(progress, '2027-01-09', 3)).toMatchObject([
    { title: 'Revision 1 of 3', detail: 'Due tomorrow' },
    { title: 'Completed', detail: 'Today' },
  ])
})

it('marks an overdue revision', () => {
  const { progress } = createDueTopic(IMPULSE, '2027-01-05')

  const [entry] = listHistoryEntries(progress, '2027-01-09', 3)

  expect(entry).toMatchObject({ detail: 'Was due Tue 5 Jan', tone: 'warning' })
})

it('lists no next revision for prior study', () => {
  const entries = listHistoryEntries(createImportedTopic(IMPULSE).progress, '2027-01-09', 3)

  expect(entries).toMatchObject([{ title: 'Marked as studied earlier' }])
})

it('orders the events of two devices by date', () => {
  const progress = buildTopicProgress([
    ...createEventRecords(IMPULSE, [
      ['complete', '2027-01-01'],
      ['revise', '2027-01-02'],
    ]),
    ...createEventRecords(IMPULSE, [['import', '2027-01-05']], { idPrefix: 'b' }),
  ])!

  const details = listHistoryEntries(progress, '2027-01-09', 3).map(({ detail }) => detail)

  expect(details).toEqual(['Due today', 'Tue 5 Jan', 'Sat 2 Jan', 'Fri 1 Jan'])
})

it('gives the new date of a moved revision', () => {
  const { progress } = replayTopic(
    IMPULSE,
    ['complete', '2027-01-08'],
    ['reschedule', '2027-01-09'],
  )

  expect(listHistoryEntries(progress, '2027-01-09', 3)[1]?.title).toBe('Revision moved to 10 Jan')
})
