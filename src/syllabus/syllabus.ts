import { groupBy, invariant } from 'es-toolkit'

import content from '../../assets/syllabus.json'
import type { ClassLevel, TestSubjectId } from '../api/types'

export const SUBJECT_IDS = ['physics', 'chemistry', 'botany', 'zoology'] as const
export type SubjectId = (typeof SUBJECT_IDS)[number]

export const SUBJECT_NAMES: Record<TestSubjectId, string> = {
  physics: 'Physics',
  chemistry: 'Chemistry',
  botany: 'Botany',
  zoology: 'Zoology',
  biology: 'Biology',
}

export interface Topic {
  id: string
  chapterId: string
  subjectId: SubjectId
  title: string
  estMinutes: number
  order: number
  keywords: string[]
}

export interface Chapter {
  id: string
  subjectId: SubjectId
  classLevel: number
  title: string
  order: number
  ncertChapterNumber: number | null
  pastQuestionCount: number
  topics: Topic[]
}

export const SYLLABUS_EDITION: string = content.edition
export const CLASS_OPTIONS = [11, 12].map((value) => ({ value, label: `Class ${value}` }))
export const CHAPTERS: Chapter[] = buildChapters()
export const TOPICS: Topic[] = listTopics(CHAPTERS)

const chaptersById = new Map(CHAPTERS.map((chapter) => [chapter.id, chapter]))
const topicsById = new Map(TOPICS.map((topic) => [topic.id, topic]))
export const TOPICS_BY_SUBJECT_ID = groupBy(TOPICS, (topic) => topic.subjectId)

/** A record from another release can name a topic that this syllabus does not have. */
export function findTopic(topicId: string | null): Topic | undefined {
  return topicId === null ? undefined : topicsById.get(topicId)
}

export function getTopic(topicId: string): Topic {
  const topic = topicsById.get(topicId)
  invariant(topic, `topicId is not in the syllabus: ${topicId}`)
  return topic
}

export function getChapter(chapterId: string): Chapter {
  const chapter = chaptersById.get(chapterId)
  invariant(chapter, `chapterId is not in the syllabus: ${chapterId}`)
  return chapter
}

/** In syllabus order, without unknown ids. */
export function findChapters(chapterIds: string[]): Chapter[] {
  return CHAPTERS.filter((chapter) => chapterIds.includes(chapter.id))
}

export function listTopics(chapters: Chapter[]): Topic[] {
  return chapters.flatMap((chapter) => chapter.topics)
}

/** A Class 11 student has not reached the Class 12 chapters. */
export function listChaptersForClass(classLevel: ClassLevel): Chapter[] {
  return classLevel === '11' ? CHAPTERS.filter((chapter) => chapter.classLevel === 11) : CHAPTERS
}

function buildChapters(): Chapter[] {
  const topicsByChapterId = groupBy(content.topics, (topic) => topic.chapterId)
  return SUBJECT_IDS.flatMap((subjectId) =>
    content.chapters
      .filter((chapter) => chapter.subjectId === subjectId)
      .map((chapter) => ({
        ...chapter,
        subjectId,
        topics: (topicsByChapterId[chapter.id] ?? []).map((topic) => ({ ...topic, subjectId })),
      })),
  )
}
