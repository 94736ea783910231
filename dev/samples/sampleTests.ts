import type { SubjectResult } from '../../src/api/types'
import { sumMarks } from '../../src/mockTests/mockTest'
import type { Account } from '../../src/state/account'
import { saveMockTest, saveUpcomingTest } from '../../src/state/mockTestActions'
import { CHAPTERS, SUBJECT_IDS } from '../../src/syllabus/syllabus'
import { addDays } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'

const QUESTIONS_PER_SUBJECT = 45
const FIRST_CORRECT_COUNTS = { physics: 26, chemistry: 20, botany: 35, zoology: 34 }
const CORRECT_COUNT_GAINS = [0, 2, 1, 4, 5, 7]

export async function recordSampleTests(account: Account, today: LocalDate): Promise<void> {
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

  const chapterIds = CHAPTERS.filter(({ order }) => order === 6).map(({ id }) => id)
  await saveUpcomingTest(account, random.createUuid(), {
    name: 'Part test 7',
    scheduledOn: addDays(today, 8),
    chapterIds,
  })
}
