import { uniq } from 'es-toolkit'

import type { SubjectResult } from '../../src/api/types'
import { sumMarks } from '../../src/mockTests/mockTest'
import type { Account } from '../../src/state/account'
import { saveMockTest, saveUpcomingTest } from '../../src/state/mockTestActions'
import { SUBJECT_IDS } from '../../src/syllabus/syllabus'
import type { Topic } from '../../src/syllabus/syllabus'
import { addDays } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'

const QUESTIONS_PER_SUBJECT = 45
const FIRST_CORRECT_COUNTS = { physics: 26, chemistry: 20, botany: 35, zoology: 34 }
const CORRECT_COUNT_GAINS = [0, 2, 1, 4, 5, 7]

/** Six results, and an upcoming test on the chapters of `recentTopics`. */
export async function recordSampleTests(
  account: Account,
  today: LocalDate,
  recentTopics: Topic[],
): Promise<void> {
  const { random } = account.services
  for (const [index, gain] of CORRECT_COUNT_GAINS.entries()) {
    const subjects = SUBJECT_IDS.map((subjectId): SubjectResult => {
      const correct = FIRST_CORRECT_COUNTS[subjectId] + gain
      const unattempted = subjectId === 'physics' ? 6 : 1
      return {
        subjectId,
        correct,
        unattempted,
        incorrect: QUESTIONS_PER_SUBJECT - correct - unattempted,
      }
    })
    await saveMockTest(account, random.createUuid(), {
      name: `Full test ${index + 1}`,
      takenOn: addDays(today, index * 14 - 76),
      score: sumMarks(subjects),
      maxScore: 720,
      percentile: 82 + gain * 1.75,
      subjects,
      upcomingTestId: null,
      weakChapterIds: ['chemistry-equilibrium', 'physics-rotational-motion'],
    })
  }

  const chapterIds = uniq(recentTopics.map((topic) => topic.chapterId))
  await saveUpcomingTest(account, random.createUuid(), {
    name: 'Part test 7',
    scheduledOn: addDays(today, 4),
    chapterIds,
  })
}
