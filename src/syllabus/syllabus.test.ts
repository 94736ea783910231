import { countBy, meanBy, sumBy, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import content from '../../assets/syllabus.json'
import {
  CHAPTERS,
  findChapters,
  findTopic,
  getTopic,
  listChaptersForClass,
  SUBJECT_IDS,
  TOPICS,
} from './syllabus'

describe('the bundled syllabus', () => {
  const ids = [...CHAPTERS, ...TOPICS].map(({ id }) => id)

  it('has 85 chapters in four subjects', () => {
    const counts = countBy(CHAPTERS, (chapter) => chapter.subjectId)

    expect(counts).toEqual({ physics: 30, chemistry: 23, botany: 17, zoology: 15 })
  })

  it('has 552 topics', () => {
    expect(TOPICS).toHaveLength(552)
  })

  it('assigns every topic to a chapter that exists', () => {
    expect(content.topics.filter(({ id }) => !findTopic(id))).toEqual([])
  })

  it('has at least three topics in each chapter', () => {
    expect(CHAPTERS.filter(({ topics }) => topics.length < 3)).toEqual([])
  })

  it.each(SUBJECT_IDS)('covers both classes of %s', (subjectId) => {
    const chapters = CHAPTERS.filter((chapter) => chapter.subjectId === subjectId)

    expect(uniq(chapters.map(({ classLevel }) => classLevel))).toEqual([11, 12])
  })

  it('has unique ids', () => {
    expect(uniq(ids)).toEqual(ids)
  })

  it('has ids that are slugs of at most 80 characters', () => {
    expect(ids.filter((id) => !/^[a-z0-9-]{1,80}$/.test(id))).toEqual([])
  })

  it('numbers the topics of each chapter from 1', () => {
    const misnumberedTopics = CHAPTERS.flatMap(({ topics }) =>
      topics.filter(({ order }, index) => order !== index + 1),
    )

    expect(misnumberedTopics).toEqual([])
  })

  it('has unique topic titles', () => {
    const titles = TOPICS.map(({ title }) => title)

    expect(uniq(titles)).toEqual(titles)
  })

  it('has no template title', () => {
    expect(TOPICS.filter(({ title }) => /^introduction|\bpart \d/i.test(title))).toEqual([])
  })

  it('estimates each topic at 20 to 150 minutes', () => {
    expect(TOPICS.filter(({ estMinutes }) => estMinutes < 20 || estMinutes > 150)).toEqual([])
  })

  it('has a mean estimate of 60 to 70 minutes', () => {
    const meanMinutes = meanBy(TOPICS, (topic) => topic.estMinutes)

    expect(meanMinutes).toSatisfy((minutes) => minutes >= 60 && minutes <= 70)
  })

  it('has 3 to 8 keywords for each topic', () => {
    expect(TOPICS.filter(({ keywords }) => keywords.length < 3 || keywords.length > 8)).toEqual([])
  })

  it('repeats no keyword within a topic', () => {
    expect(TOPICS.filter(({ keywords }) => uniq(keywords).length < keywords.length)).toEqual([])
  })

  it('assigns all 740 past questions to chapters', () => {
    expect(sumBy(CHAPTERS, (chapter) => chapter.pastQuestionCount)).toBe(740)
  })
})

describe('lookups', () => {
  it('finds no topic for an id from another release', () => {
    expect(findTopic('physics-removed')).toBeUndefined()
  })

  it('names the id of a required topic that is missing', () => {
    expect(() => getTopic('physics-removed')).toThrow('physics-removed')
  })

  it('finds known chapters in syllabus order', () => {
    const chapters = findChapters(['botany-cell', 'physics-removed', 'physics-atoms'])

    expect(chapters.map(({ id }) => id)).toEqual(['physics-atoms', 'botany-cell'])
  })

  it.each([
    ['11', [11]],
    ['12', [11, 12]],
    ['repeat', [11, 12]],
  ] as const)('gives class level %s the chapters of %j', (classLevel, expectedLevels) => {
    const chapters = listChaptersForClass(classLevel)

    expect(uniq(chapters.map((chapter) => chapter.classLevel))).toEqual(expectedLevels)
  })
})
