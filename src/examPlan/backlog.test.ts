import { expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  createLastStageTopic,
  createMasteredTopic,
  createPlanInput,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/revisionMinutes'
import { getTopic, TOPICS } from '../syllabus/syllabus'
import { planBacklog } from './backlog'

// 5 minutes. IMPULSE and BUFFER_SOLUTIONS take 10, and DNA_REPLICATION 15.
const TAXONOMY = getTopic('botany-living-world-categories')

/** The assigned date by topic title, under a 20-minute limit. */
function assignDates(...completedTopics: CompletedTopic[]) {
  const { assignments } = planBacklog(createPlanInput({ completedTopics, limitMinutes: 20 }))
  return Object.fromEntries(
    assignments.map(({ topic, assignedDate }) => [topic.title, assignedDate]),
  )
}

it('assigns the lowest stage first, whatever is most overdue', () => {
  const dates = assignDates(
    createLastStageTopic(IMPULSE, '2027-01-01'),
    createDueTopic(DNA_REPLICATION, '2027-01-09'),
  )

  expect(dates).toEqual({ 'DNA replication': '2027-01-09', Impulse: '2027-01-10' })
})

it('assigns the oldest due date first within a stage', () => {
  const dates = assignDates(
    createDueTopic(IMPULSE, '2027-01-09'),
    createDueTopic(DNA_REPLICATION, '2027-01-08'),
  )

  expect(dates).toEqual({ 'DNA replication': '2027-01-09', Impulse: '2027-01-10' })
})

it('counts the extra revisions that fit in the rest of today', () => {
  const completedTopics = [
    createDueTopic(DNA_REPLICATION, '2027-01-08'),
    createDueTopic(IMPULSE, '2027-01-09'),
    createImportedTopic(TAXONOMY),
  ]

  expect(planBacklog(createPlanInput({ completedTopics, limitMinutes: 20 })).extraCount).toBe(1)
})

it('leaves finished revisions out of the forecast for today', () => {
  const completedTopics = [
    createDueTopic(IMPULSE, '2027-01-09'),
    createMasteredTopic(DNA_REPLICATION, '2027-01-09'),
  ]

  const { forecast } = planBacklog(createPlanInput({ completedTopics, limitMinutes: 20 }))

  expect(forecast[0].minutes).toBe(0)
})

it('counts the minutes revised today', () => {
  const dates = assignDates(
    createDueTopic(IMPULSE, '2027-01-09'),
    createMasteredTopic(DNA_REPLICATION, '2027-01-09'),
  )

  expect(dates).toEqual({ Impulse: '2027-01-10' })
})

it('skips a date whose scheduled revisions leave too few minutes', () => {
  const dates = assignDates(
    createDueTopic(IMPULSE, '2027-01-09'),
    createDueTopic(BUFFER_SOLUTIONS, '2027-01-10'),
    createDueTopic(DNA_REPLICATION, '2027-01-09'),
  )

  expect(dates).toEqual({ Impulse: '2027-01-09', 'DNA replication': '2027-01-11' })
})

it('assigns a short revision to an earlier date that still has minutes', () => {
  const dates = assignDates(
    createDueTopic(IMPULSE, '2027-01-07'),
    createDueTopic(DNA_REPLICATION, '2027-01-08'),
    createDueTopic(TAXONOMY, '2027-01-09'),
  )

  expect(dates).toMatchObject({
    'DNA replication': '2027-01-10',
    'Taxonomic categories': '2027-01-09',
  })
})

it('spreads 54 revisions of 10 minutes over five days at a 120-minute limit', () => {
  const topics = TOPICS.filter((topic) => getRevisionMinutes(topic) === 10).slice(0, 54)
  const completedTopics = topics.map((topic) => createDueTopic(topic, '2027-01-09'))

  const plan = planBacklog(createPlanInput({ completedTopics, limitMinutes: 120 }))

  expect(plan).toMatchObject({
    todayCount: 12,
    lastDate: '2027-01-13',
    forecast: [120, 120, 120, 120, 60, 0, 0].map((minutes) => ({ minutes })),
  })
})
