import { describe, expect, it } from 'vitest'

import { createImportedTopic, indexProgress } from '../../tests/support/planBuilders'
import {
  createMockTest,
  createResult,
  createTestWithResults,
} from '../../tests/support/studyBuilders'
import { getChapter, TOPICS } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { listReportedWeakAreas, listWeakAreas } from './weakAreas'

// Each chapter has 10 topics. Past papers ask more about inheritance.
const MOTION_TOPICS = getChapter('physics-laws-of-motion').topics
const INHERITANCE_TOPICS = getChapter('botany-inheritance').topics

function completeAllExcept(remainingTopics: Topic[]) {
  return indexProgress(
    TOPICS.filter((topic) => !remainingTopics.includes(topic)).map(createImportedTopic),
  )
}

function listAreaIds(...parameters: Parameters<typeof listWeakAreas>) {
  return listWeakAreas(...parameters).map(({ id }) => id)
}

describe('subjects', () => {
  const test = createTestWithResults(createResult('chemistry', 20, 20))

  it('lists Chemistry first after three tests at 50% with every chapter at 0%', () => {
    const [firstArea] = listWeakAreas([test, test, test], new Map(), '12')

    expect(firstArea).toMatchObject({
      title: 'Chemistry',
      reason: '50% accuracy in your last 3 tests',
    })
  })

  it('says how many of the recent tests have answers in the subject', () => {
    const [firstArea] = listWeakAreas([test, createMockTest()], new Map(), '12')

    expect(firstArea?.reason).toBe('50% accuracy in your last test with Chemistry answers')
  })

  it('does not round 59.7% up to the threshold', () => {
    const closeTest = createTestWithResults(createResult('physics', 43, 29))

    expect(listWeakAreas([closeTest], new Map(), '12')[0]?.reason).toMatch(/^Just under 60%/)
  })

  it('counts a subject towards the limit of 5', () => {
    expect(listWeakAreas([test], new Map(), '12')).toHaveLength(5)
  })

  it('names a single test in the reason', () => {
    expect(listWeakAreas([test], new Map(), '12')[0]?.reason).toBe('50% accuracy in your last test')
  })

  it('lists the lowest accuracy first', () => {
    const tests = [
      createTestWithResults(createResult('physics', 59, 41), createResult('zoology', 10, 30)),
    ]

    expect(listAreaIds(tests, completeAllExcept([]), '12')).toEqual(['zoology', 'physics'])
  })

  it('leaves out a subject at exactly 60%', () => {
    const tests = [createTestWithResults(createResult('physics', 27, 18))]

    expect(listAreaIds(tests, completeAllExcept([]), '12')).toEqual([])
  })
})

describe('chapters', () => {
  it('leaves out a chapter at exactly 30%', () => {
    expect(listAreaIds([], completeAllExcept(MOTION_TOPICS.slice(3)), '12')).toEqual([])
  })

  it('lists the least complete first', () => {
    const progress = completeAllExcept([...MOTION_TOPICS.slice(1), ...INHERITANCE_TOPICS.slice(2)])

    expect(listAreaIds([], progress, '12')).toEqual([
      'physics-laws-of-motion',
      'botany-inheritance',
    ])
  })

  it('breaks a tie by past-paper question count', () => {
    const progress = completeAllExcept([...MOTION_TOPICS, ...INHERITANCE_TOPICS])

    expect(listAreaIds([], progress, '12')).toEqual([
      'botany-inheritance',
      'physics-laws-of-motion',
    ])
  })

  it('shows a Class 11 student no Class 12 chapter', () => {
    expect(listAreaIds([], completeAllExcept(INHERITANCE_TOPICS), '11')).toEqual([])
  })

  it('gives the completion as the reason', () => {
    const [area] = listWeakAreas([], completeAllExcept(MOTION_TOPICS.slice(2)), '12')

    expect(area?.reason).toBe('Physics · 20% complete')
  })

  it('offers the first remaining topic as the task', () => {
    const [area] = listWeakAreas([], completeAllExcept(MOTION_TOPICS.slice(2)), '12')

    expect(area?.task).toEqual({
      title: 'Study: Impulse',
      topicId: 'physics-laws-of-motion-impulse',
      estMinutes: 45,
    })
  })
})

it('offers a practice task for each known chapter that a result names as weak', () => {
  const test = createMockTest({ weakChapterIds: ['unknown-chapter', 'chemistry-equilibrium'] })

  expect(listReportedWeakAreas(test).map(({ task }) => task.title)).toEqual([
    'Practise Chemistry: Equilibrium',
  ])
})
