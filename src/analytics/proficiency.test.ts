import { expect, it } from 'vitest'

import { createImportedTopic, indexProgress } from '../../tests/support/planBuilders'
import { createResult, createTestWithResults } from '../../tests/support/studyBuilders'
import { TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import type { RevisionOutcome } from './adherence'
import { listProficiencies, rankSubjects } from './proficiency'

const physicsProgress = indexProgress(TOPICS_BY_SUBJECT_ID.physics.map(createImportedTopic))
const outcomes: RevisionOutcome[] = [
  { subjectId: 'physics', isOnTime: true },
  { subjectId: 'physics', isOnTime: false },
  { subjectId: 'chemistry', isOnTime: true },
]
const tests = [
  createTestWithResults(createResult('physics', 10, 30), createResult('botany', 40, 0)),
]

it('weights completion by 0.5, adherence by 0.3 and accuracy by 0.2', () => {
  const [physics] = listProficiencies(physicsProgress, outcomes, tests)

  expect(physics).toEqual({
    subjectId: 'physics',
    completion: 1,
    adherence: 0.5,
    accuracy: 0.25,
    score: expect.closeTo(0.7, 10),
  })
})

it('reports a part without data as null and counts it as 0', () => {
  const [physics] = listProficiencies(physicsProgress, [], [])

  expect(physics).toMatchObject({ adherence: null, accuracy: null, score: 0.5 })
})

it('selects the lowest proficiency as the weakest subject', () => {
  expect(rankSubjects(listProficiencies(physicsProgress, outcomes, tests))[0]).toBe('zoology')
})

it('breaks a tie for the weakest subject by syllabus order', () => {
  expect(rankSubjects(listProficiencies(physicsProgress, [], []))[0]).toBe('chemistry')
})
