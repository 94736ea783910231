import { describe, expect, it } from 'vitest'

import { createDueTopic, createImportedTopic, listTitles } from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { listDueRevisions } from './dueRevisions'

describe('listDueRevisions', () => {
  it('lists the oldest due date first', () => {
    const topics = [
      createDueTopic(IMPULSE, '2027-01-09'),
      createDueTopic(BUFFER_SOLUTIONS, '2027-01-08'),
    ]

    expect(listTitles(listDueRevisions(topics, '2027-01-09'))).toEqual([
      'Buffer solutions',
      'Impulse',
    ])
  })

  it('omits a topic due tomorrow', () => {
    expect(listDueRevisions([createDueTopic(IMPULSE, '2027-01-10')], '2027-01-09')).toEqual([])
  })

  it('omits a topic without a due date', () => {
    expect(listDueRevisions([createImportedTopic(IMPULSE)], '2027-01-09')).toEqual([])
  })
})
