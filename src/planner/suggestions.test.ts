import { describe, expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  indexProgress,
  listTitles,
} from '../../tests/support/planBuilders'
import { createTask } from '../../tests/support/studyBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import type { SuggestionResponse } from '../api/types'
import {
  getChapter,
  getTopic,
  listChaptersForClass,
  listTopics,
  TOPICS_BY_SUBJECT_ID,
} from '../syllabus/syllabus'
import { createSuggestedTask, listSuggestions } from './suggestions'
import type { Suggestion } from './suggestions'

const TODAY = '2027-01-09'

// Two revisions are overdue, and Impulse is the latest completion.
const input: Parameters<typeof listSuggestions>[0] = {
  today: TODAY,
  classLevel: '12',
  progressByTopicId: indexProgress([
    createDueTopic(BUFFER_SOLUTIONS, '2027-01-08'),
    createDueTopic(DNA_REPLICATION, '2027-01-05'),
    createDueTopic(IMPULSE, TODAY),
  ]),
  rankedSubjectIds: ['chemistry', 'zoology'],
  tasks: [],
  responses: [],
}

function createResponse({ kind, topic }: Suggestion, response: SuggestionResponse['response']) {
  return { kind, response, topicId: topic.id, recordedOn: TODAY }
}

function listTitlesOfKind(kind: Suggestion['kind'], overrides: Partial<typeof input>) {
  return listTitles(
    listSuggestions({ ...input, ...overrides }).filter((item) => item.kind === kind),
  )
}

it('offers one of each kind in order when all three exist', () => {
  expect(listSuggestions(input).map(({ kind, topic }) => [kind, topic.title])).toEqual([
    ['overdue_revision', 'DNA replication'],
    ['weakest_subject', 'Matter and its measurement'],
    ['next_topic', "Newton's third law and momentum conservation"],
  ])
})

it('fills all three from the weakest subject for a new student', () => {
  expect(listTitles(listSuggestions({ ...input, progressByTopicId: new Map() }))).toEqual([
    'Matter and its measurement',
    'Laws of chemical combination',
    'Atomic and molecular masses',
  ])
})

it('offers a Class 11 student no Class 12 topic of the weakest subject', () => {
  const progressByTopicId = indexProgress(
    listTopics(listChaptersForClass('11')).map(createImportedTopic),
  )

  expect(listSuggestions({ ...input, classLevel: '11', progressByTopicId })).toEqual([])
})

it('does not treat a revision due today as overdue', () => {
  const progressByTopicId = indexProgress([createDueTopic(IMPULSE, TODAY)])

  expect(listTitlesOfKind('overdue_revision', { progressByTopicId })).toEqual([])
})

describe('existing tasks', () => {
  it.each([{ topicId: DNA_REPLICATION.id }, { title: 'Revise: DNA replication' }])(
    'skips a suggestion that matches the open task %o',
    (fields) => {
      expect(listTitlesOfKind('overdue_revision', { tasks: [createTask(fields)] })).toEqual([
        'Buffer solutions',
      ])
    },
  )

  it('skips a suggestion that repeats a task finished today', () => {
    const tasks = [createTask({ title: 'Revise: DNA replication', status: 'done' })]

    expect(listTitlesOfKind('overdue_revision', { tasks })).toEqual(['Buffer solutions'])
  })

  it('offers a topic whose other task is done', () => {
    const tasks = [createTask({ topicId: DNA_REPLICATION.id, status: 'done' })]

    expect(listTitlesOfKind('overdue_revision', { tasks })).toEqual(['DNA replication'])
  })
})

describe('the daily limit', () => {
  it.each(['added', 'dismissed'] as const)(
    'does not replace a suggestion that was %s',
    (response) => {
      const responses = [
        createResponse({ kind: 'overdue_revision', topic: DNA_REPLICATION }, response),
      ]

      expect(listSuggestions({ ...input, responses }).map(({ kind }) => kind)).toEqual([
        'weakest_subject',
        'next_topic',
      ])
    },
  )

  it.each([3, 4])('offers nothing after %i responses', (responseCount) => {
    const responses = getChapter(IMPULSE.chapterId)
      .topics.slice(0, responseCount)
      .map((topic) => createResponse({ kind: 'weakest_subject', topic }, 'dismissed'))

    expect(listSuggestions({ ...input, responses })).toEqual([])
  })
})

describe('the next topic', () => {
  it('wraps to the start of the chapter after its last topic', () => {
    const progressByTopicId = indexProgress([
      createDueTopic(getTopic('physics-laws-of-motion-circular-dynamics'), TODAY),
    ])

    expect(listTitlesOfKind('next_topic', { progressByTopicId })).toEqual([
      "Inertia and Newton's first law",
    ])
  })

  it('ignores prior study', () => {
    const progressByTopicId = indexProgress([createImportedTopic(IMPULSE)])

    expect(listTitlesOfKind('next_topic', { progressByTopicId })).toEqual([])
  })

  it('is not repeated as a topic of the weakest subject', () => {
    const progressByTopicId = indexProgress([
      createDueTopic(getTopic('chemistry-basic-concepts-matter'), TODAY),
    ])

    expect(listTitles(listSuggestions({ ...input, progressByTopicId }))).toEqual([
      'Atomic and molecular masses',
      'Mole concept and molar mass',
      'Laws of chemical combination',
    ])
  })

  it('leaves the other suggestions of its chapter unchanged when it is added', () => {
    const progressByTopicId = indexProgress([
      createDueTopic(getTopic('chemistry-basic-concepts-matter'), TODAY),
    ])
    const nextSuggestion = listSuggestions({ ...input, progressByTopicId })[2]
    const responses = [createResponse(nextSuggestion, 'added')]

    expect(listTitles(listSuggestions({ ...input, progressByTopicId, responses }))).toEqual([
      'Atomic and molecular masses',
      'Mole concept and molar mass',
    ])
  })
})

it.each([
  ['overdue_revision', { title: 'Revise: DNA replication', priority: 'high', estMinutes: 15 }],
  ['next_topic', { title: 'Study: DNA replication', priority: 'medium', estMinutes: 90 }],
] as const)('creates the task for a suggestion of kind %s', (kind, expected) => {
  expect(createSuggestedTask({ kind, topic: DNA_REPLICATION }, TODAY)).toMatchObject(expected)
})

it('moves on to the next weakest subject when the weakest is complete', () => {
  const progressByTopicId = indexProgress(TOPICS_BY_SUBJECT_ID.chemistry.map(createImportedTopic))

  const [suggestion] = listSuggestions({ ...input, progressByTopicId })

  expect(suggestion?.topic.subjectId).toBe('zoology')
})
