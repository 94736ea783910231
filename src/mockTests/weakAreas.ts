import { sortBy } from 'es-toolkit'

import type { ClassLevel } from '../api/types'
import type { TaskTemplate } from '../planner/task'
import { formatTopicTaskTitle } from '../planner/topicTasks'
import { getCompletion } from '../progress/completion'
import { listRemainingTopics } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import {
  findChapters,
  listChaptersForClass,
  SUBJECT_IDS,
  SUBJECT_NAMES,
} from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { formatPercent } from '../text/formatNumber'
import { getRecentAccuracy, RECENT_TEST_COUNT } from './mockTest'
import type { MockTest } from './mockTest'

const MAX_WEAK_AREA_COUNT = 5
export const WEAK_ACCURACY_RATIO = 0.6
const WEAK_COMPLETION_RATIO = 0.3
const PRACTICE_MINUTES = 60

export interface WeakArea {
  id: string
  subjectId: SubjectId
  title: string
  reason: string
  task: TaskTemplate
}

export function listWeakAreas(
  tests: MockTest[],
  progressByTopicId: ProgressByTopicId,
  classLevel: ClassLevel,
): WeakArea[] {
  const weakAreas = [...listWeakSubjects(tests), ...listWeakChapters(progressByTopicId, classLevel)]
  return weakAreas.slice(0, MAX_WEAK_AREA_COUNT)
}

/** The chapters that the student named as weak when recording `test`. */
export function listReportedWeakAreas(test: MockTest): WeakArea[] {
  return findChapters(test.weakChapterIds).map(({ id, subjectId, title, classLevel }) => ({
    id,
    subjectId,
    title,
    reason: `${SUBJECT_NAMES[subjectId]} · Class ${classLevel}`,
    task: createPracticeTask(`${SUBJECT_NAMES[subjectId]}: ${title}`),
  }))
}

function listWeakSubjects(tests: MockTest[]): WeakArea[] {
  const subjects = SUBJECT_IDS.flatMap((subjectId) => {
    const accuracy = getRecentAccuracy(tests, subjectId)
    return accuracy !== null && accuracy < WEAK_ACCURACY_RATIO ? [{ subjectId, accuracy }] : []
  })
  return sortBy(subjects, ['accuracy']).map(({ subjectId, accuracy }) => ({
    id: subjectId,
    subjectId,
    title: SUBJECT_NAMES[subjectId],
    reason: `${describeWeakAccuracy(accuracy)} accuracy in ${describeAccuracySource(tests, subjectId)}`,
    task: createPracticeTask(`${SUBJECT_NAMES[subjectId]} questions`),
  }))
}

function describeWeakAccuracy(accuracy: number): string {
  const percent = formatPercent(accuracy)
  return percent === formatPercent(WEAK_ACCURACY_RATIO) ? `Just under ${percent}` : percent
}

function describeAccuracySource(tests: MockTest[], subjectId: SubjectId): string {
  const recentTests = tests.slice(-RECENT_TEST_COUNT)
  const testCount = recentTests.filter(
    (test) => getRecentAccuracy([test], subjectId) !== null,
  ).length
  const period = testCount === 1 ? 'your last test' : `your last ${testCount} tests`
  return testCount < recentTests.length
    ? `${period} with ${SUBJECT_NAMES[subjectId]} answers`
    : period
}

function listWeakChapters(
  progressByTopicId: ProgressByTopicId,
  classLevel: ClassLevel,
): WeakArea[] {
  const chapters = listChaptersForClass(classLevel)
    .map((chapter) => ({ chapter, ratio: getCompletion(progressByTopicId, chapter.topics).ratio }))
    .filter(({ ratio }) => ratio < WEAK_COMPLETION_RATIO)

  return sortBy(chapters, ['ratio', ({ chapter }) => -chapter.pastQuestionCount]).map(
    ({ chapter, ratio }) => {
      const [nextTopic] = listRemainingTopics(progressByTopicId, chapter.topics)
      return {
        id: chapter.id,
        subjectId: chapter.subjectId,
        title: chapter.title,
        reason: `${SUBJECT_NAMES[chapter.subjectId]} · ${formatPercent(ratio)} complete`,
        task: {
          title: formatTopicTaskTitle('Study', nextTopic ?? chapter),
          topicId: nextTopic?.id ?? null,
          estMinutes: nextTopic?.estMinutes ?? null,
        },
      }
    },
  )
}

function createPracticeTask(subject: string): WeakArea['task'] {
  return { title: `Practise ${subject}`, topicId: null, estMinutes: PRACTICE_MINUTES }
}
