import * as fc from 'fast-check'

import type { RecordOf, TopicEvent } from '../../src/api/types'
import type { PlanInput } from '../../src/examPlan/planInput'
import { listPendingTests } from '../../src/examPlan/upcomingTests'
import { buildTopicProgress, listCompletedTopics } from '../../src/progress/topicProgress'
import { CHAPTERS, listTopics } from '../../src/syllabus/syllabus'
import type { Topic } from '../../src/syllabus/syllabus'
import { addDays } from '../../src/time/localDate'
import { createEventRecords, createPlanInput } from './planBuilders'
import type { TopicStep } from './planBuilders'

interface PlanState extends Pick<PlanInput, 'examDate' | 'limitMinutes' | 'pendingTests'> {
  records: RecordOf<'topic_event'>[]
}

// Three of these chapters have the same `pastQuestionCount`, so ties occur.
const SAMPLE_CHAPTERS = CHAPTERS.slice(0, 5)
// Adding these makes a test one of over 20 chapters.
const OTHER_CHAPTERS = CHAPTERS.slice(5, 26)

function createDateArbitrary(minOffset: number, maxOffset: number) {
  return fc
    .integer({ min: minOffset, max: maxOffset })
    .map((offset) => addDays('2027-01-09', offset))
}

// Includes today, tomorrow and the dates of a wrong clock.
const eventDateArbitrary = fc.oneof(
  { weight: 3, arbitrary: createDateArbitrary(-120, 0) },
  { weight: 1, arbitrary: createDateArbitrary(-8, 2) },
)

const laterActionsArbitrary = fc.array(
  fc.constantFrom<TopicEvent['action']>(
    'revise',
    'revise',
    'revise',
    'revise',
    'reschedule',
    'reset',
  ),
  { maxLength: 4 },
)

const stepsArbitrary = fc
  .tuple(
    fc.constantFrom<TopicEvent['action']>('import', 'import', 'complete'),
    laterActionsArbitrary,
    fc.array(eventDateArbitrary, { minLength: 5, maxLength: 5 }),
  )
  .map(([firstAction, laterActions, dates]) => {
    const actions = [firstAction, ...laterActions]
    const sortedDates = dates.slice(0, actions.length).sort()
    return actions.map((action, index): TopicStep => [action, sortedDates[index]])
  })

/** The events of one device, and sometimes those of a second one that was offline throughout. */
function createRecordsArbitrary(topic: Topic) {
  const secondStepsArbitrary = fc.oneof({ weight: 4, arbitrary: fc.constant([]) }, stepsArbitrary)
  return fc
    .tuple(stepsArbitrary, secondStepsArbitrary)
    .map(([firstSteps, secondSteps]) => [
      ...createEventRecords(topic, firstSteps),
      ...createEventRecords(topic, [...secondSteps], { idPrefix: 'b' }),
    ])
}

const testsArbitrary = fc
  .array(fc.tuple(createDateArbitrary(-1, 12), fc.subarray(SAMPLE_CHAPTERS), fc.boolean()), {
    maxLength: 3,
  })
  .map((tests) =>
    tests.map(([scheduledOn, chapters, isLarge], index) => ({
      id: `test-${index}`,
      name: 'Unit test',
      scheduledOn,
      chapterIds: [...chapters, ...(isLarge ? OTHER_CHAPTERS : [])].map(({ id }) => id),
    })),
  )

export const planStateArbitrary: fc.Arbitrary<PlanState> = fc.record({
  examDate: createDateArbitrary(-2, 120),
  limitMinutes: fc.integer({ min: 20, max: 300 }),
  pendingTests: testsArbitrary.map((tests) => listPendingTests(tests, [])),
  records: fc
    .subarray(listTopics(SAMPLE_CHAPTERS))
    .chain((topics) => fc.tuple(...topics.map(createRecordsArbitrary)))
    .map((recordsByTopic) => recordsByTopic.flat()),
})

export function toPlanInput({ records, ...settings }: PlanState): PlanInput {
  const recordsByTopicId = Map.groupBy(records, ({ data }) => data.topicId)
  const progressByTopicId = new Map(
    [...recordsByTopicId].map(([topicId, events]) => [topicId, buildTopicProgress(events)!]),
  )
  return createPlanInput({ ...settings, completedTopics: listCompletedTopics(progressByTopicId) })
}
