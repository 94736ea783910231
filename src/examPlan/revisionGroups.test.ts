import { expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  createLastStageTopic,
  createMasteredTopic,
  createPlanInput,
  createUpcomingTest,
  listTitles,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, FRICTION, IMPULSE } from '../../tests/support/topics'
import { CHAPTERS, getTopic } from '../syllabus/syllabus'
import { buildDailyPlan } from './dailyPlan'
import type { PlanInput } from './planInput'
import { listRevisionGroups } from './revisionGroups'

/** Each group as its section title, then its topic titles. */
function describeGroups(overrides: Partial<PlanInput>) {
  const groups = listRevisionGroups(buildDailyPlan(createPlanInput(overrides)), '2027-01-09')
  return groups.map(({ sectionTitle, items }) => [sectionTitle, ...listTitles(items)])
}

it('groups the topics of a chapter that share a due date', () => {
  const completedTopics = [IMPULSE, FRICTION, BUFFER_SOLUTIONS].map((topic) =>
    createDueTopic(topic, '2027-01-09'),
  )

  expect(describeGroups({ completedTopics })).toEqual([
    ['Today', 'Impulse', 'Static, kinetic and rolling friction'],
    ['Today', 'Buffer solutions'],
  ])
})

it('splits a chapter by due date, oldest first', () => {
  const completedTopics = [
    createDueTopic(IMPULSE, '2027-01-09'),
    createDueTopic(FRICTION, '2027-01-08'),
  ]

  expect(describeGroups({ completedTopics })).toEqual([
    ['Overdue · Fri 8 Jan', 'Static, kinetic and rolling friction'],
    ['Today', 'Impulse'],
  ])
})

it('names the final round as a reason', () => {
  const groups = describeGroups({
    completedTopics: [createImportedTopic(IMPULSE)],
    examDate: '2027-02-01',
  })

  expect(groups).toEqual([['Final round before your exam', 'Impulse']])
})

it('keeps apart the groups of two tests with the same name and date', () => {
  const pendingTests = [
    createUpcomingTest(
      '2027-01-15',
      CHAPTERS.map(({ id }) => id),
    ),
    { ...createUpcomingTest('2027-01-15', [IMPULSE.chapterId]), id: 'second-test' },
  ]
  const completedTopics = [
    createImportedTopic(IMPULSE),
    createMasteredTopic(FRICTION, '2026-12-20'),
  ]

  expect(describeGroups({ completedTopics, pendingTests })).toHaveLength(2)
})

// The worked example of docs/scheduling.md.
it('lists due revisions, then test topics, then the oldest topics up to the limit', () => {
  const groups = describeGroups({
    limitMinutes: 60,
    pendingTests: [createUpcomingTest('2027-01-15', ['physics-atoms'])],
    completedTopics: [
      createDueTopic(IMPULSE, '2027-01-09'),
      createMasteredTopic(FRICTION, '2026-10-01'),
      createMasteredTopic(getTopic('physics-atoms-spectral-series'), '2026-12-20'),
      createLastStageTopic(BUFFER_SOLUTIONS, '2027-01-07'),
      createImportedTopic(getTopic('botany-living-world-categories')),
      createImportedTopic(DNA_REPLICATION),
    ],
  })

  expect(groups).toEqual([
    ['Overdue · Thu 7 Jan', 'Buffer solutions'],
    ['Today', 'Impulse'],
    ['For Unit test on Fri 15 Jan', 'Spectral series of hydrogen'],
    ['Not revised for a while', 'DNA replication'],
    ['Not revised for a while', 'Taxonomic categories'],
  ])
})
