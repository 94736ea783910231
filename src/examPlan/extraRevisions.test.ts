import { describe, expect, it } from 'vitest'

import {
  createImportedTopic,
  createLastStageTopic,
  createMasteredTopic,
  createPlanInput,
  createUpcomingTest,
  listTitles,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import type { CompletedTopic } from '../progress/topicProgress'
import { listExtraRevisions } from './extraRevisions'
import type { PlanInput } from './planInput'

// 10, 10 and 15 minutes, from chapters with 7, 10 and 20 past questions.
const IMPORTED_TOPICS = [IMPULSE, BUFFER_SOLUTIONS, DNA_REPLICATION].map(createImportedTopic)

/** Why `topic` is an extra revision on 9 January, or `null` when it is not one. */
function findReason(topic: CompletedTopic, overrides?: Partial<PlanInput>) {
  const input = createPlanInput({ completedTopics: [topic], ...overrides })
  return listExtraRevisions(input, 180)[0]?.reason.kind ?? null
}

describe('before the final round', () => {
  it('offers prior study at once', () => {
    expect(findReason(createImportedTopic(IMPULSE), { today: '2027-01-01' })).toBe('stale')
  })

  it('offers a topic reviewed 75 days ago', () => {
    expect(findReason(createMasteredTopic(IMPULSE, '2026-10-26'))).toBe('stale')
  })

  it('omits a topic reviewed 74 days ago', () => {
    expect(findReason(createMasteredTopic(IMPULSE, '2026-10-27'))).toBeNull()
  })
})

describe('the final round', () => {
  it.each([
    ['in 61 days', '2027-03-11', null],
    ['in 60 days', '2027-03-10', 'final_round'],
    ['tomorrow', '2027-01-10', 'final_round'],
    ['today', '2027-01-09', null],
    ['yesterday', '2027-01-08', null],
  ])(
    'with the exam %s (%s) gives a week-old topic the reason %s',
    (_, examDate, expectedReason) => {
      expect(findReason(createMasteredTopic(IMPULSE, '2027-01-02'), { examDate })).toBe(
        expectedReason,
      )
    },
  )

  it('omits a topic reviewed 6 days ago', () => {
    const topic = createMasteredTopic(IMPULSE, '2027-01-03')

    expect(findReason(topic, { examDate: '2027-01-20' })).toBeNull()
  })

  it('omits a topic that is due before the exam', () => {
    const topic = createLastStageTopic(IMPULSE, '2027-01-19')

    expect(findReason(topic, { examDate: '2027-01-20' })).toBeNull()
  })

  it('offers a topic that is due on exam day', () => {
    const topic = createLastStageTopic(IMPULSE, '2027-01-20')

    expect(findReason(topic, { examDate: '2027-01-20' })).toBe('final_round')
  })
})

describe('an upcoming test', () => {
  function findReasonWithTest(topic: CompletedTopic, scheduledOn: string) {
    return findReason(topic, {
      pendingTests: [createUpcomingTest(scheduledOn, [IMPULSE.chapterId])],
    })
  }

  it.each([
    ['in 11 days', '2027-01-20', null],
    ['in 10 days', '2027-01-19', 'upcoming_test'],
    ['tomorrow', '2027-01-10', 'upcoming_test'],
    ['today', '2027-01-09', null],
  ])('%s (%s) gives its topic the reason %s', (_, scheduledOn, expectedReason) => {
    const topic = createMasteredTopic(IMPULSE, '2026-12-01')

    expect(findReasonWithTest(topic, scheduledOn)).toBe(expectedReason)
  })

  it('omits a topic that is ready', () => {
    expect(findReasonWithTest(createMasteredTopic(IMPULSE, '2027-01-01'), '2027-01-11')).toBeNull()
  })

  it('omits a topic that is due before the test', () => {
    expect(findReasonWithTest(createLastStageTopic(IMPULSE, '2027-01-14'), '2027-01-15')).toBeNull()
  })

  it('offers a topic that is due on the day of the test', () => {
    const topic = createLastStageTopic(IMPULSE, '2027-01-15')

    expect(findReasonWithTest(topic, '2027-01-15')).toBe('upcoming_test')
  })

  it('omits a topic of another chapter', () => {
    const topic = createMasteredTopic(BUFFER_SOLUTIONS, '2026-12-01')

    expect(findReasonWithTest(topic, '2027-01-15')).toBeNull()
  })
})

describe('allocation', () => {
  it('lists the earlier test, then the later test, then other topics', () => {
    const pendingTests = [
      createUpcomingTest('2027-01-12', [IMPULSE.chapterId]),
      createUpcomingTest('2027-01-15', [IMPULSE.chapterId, BUFFER_SOLUTIONS.chapterId]),
    ]
    const input = createPlanInput({ completedTopics: IMPORTED_TOPICS, pendingTests })

    const revisions = listExtraRevisions(input, 180)

    expect(listTitles(revisions)).toEqual(['Impulse', 'Buffer solutions', 'DNA replication'])
  })

  it('fills the free minutes exactly', () => {
    const revisions = listExtraRevisions(createPlanInput({ completedTopics: IMPORTED_TOPICS }), 25)

    expect(listTitles(revisions)).toEqual(['DNA replication', 'Buffer solutions'])
  })

  it('stops at the first topic that does not fit', () => {
    expect(listExtraRevisions(createPlanInput({ completedTopics: IMPORTED_TOPICS }), 14)).toEqual(
      [],
    )
  })
})
