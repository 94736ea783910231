import { groupBy, sortBy } from 'es-toolkit'

import { estimateExamDate } from '../../src/profile/examDate'
import type { Account } from '../../src/state/account'
import { saveNote } from '../../src/state/noteActions'
import { completeOnboarding } from '../../src/state/profileActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { selectDailyPlan } from '../../src/state/selectors'
import { completeTopics, recordPriorStudy } from '../../src/state/topicActions'
import { CHAPTERS, listTopics } from '../../src/syllabus/syllabus'
import type { Topic } from '../../src/syllabus/syllabus'
import { addDays } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'
import type { FakeClock } from '../fakes/fakeClock'
import { recordSampleSessions } from './sampleSessions'
import type { SampleDay } from './sampleSessions'
import { recordSampleTasks } from './sampleTasks'
import { recordSampleTests } from './sampleTests'

const HISTORY_DAYS = 90
const PRIOR_CHAPTER_COUNT = 8
const REST_DAY_OFFSETS = [13, 37, 38, 61, 76]
const TOPICS_PER_DAY = [2, 4, 3, 4, 4, 3, 4, 5, 5]
const RELATIVE_RATES = { physics: 0.9, chemistry: 0.75, botany: 1.15, zoology: 1.1 }
const TESTED_DAY_COUNT = 4

/** A steady student's last three months, recorded through the app's own actions. */
export async function recordSampleHistory(
  account: Account,
  clock: FakeClock,
  today: LocalDate,
): Promise<void> {
  const chapters = sortBy(CHAPTERS, ['order'])
  const remainingTopics = interleaveSubjects(listTopics(chapters.slice(PRIOR_CHAPTER_COUNT)))
  const days: SampleDay[] = []

  clock.setTime(addDays(today, -HISTORY_DAYS))
  await completeOnboarding(account, {
    classLevel: 'repeat',
    examDate: estimateExamDate('repeat', today),
    dailyGoalMin: 360,
  })
  await recordPriorStudy(account, listTopics(chapters.slice(0, PRIOR_CHAPTER_COUNT)))

  for (let dayOffset = HISTORY_DAYS; dayOffset >= 0; dayOffset -= 1) {
    if (REST_DAY_OFFSETS.includes(dayOffset)) continue
    const date = addDays(today, -dayOffset)
    clock.setTime(date)
    const newTopics = remainingTopics.splice(0, TOPICS_PER_DAY[dayOffset % TOPICS_PER_DAY.length])
    await completeTopics(account, newTopics)
    const revisedTopics = listTopicsToRevise(account, dayOffset)
    await completeRevisions(account, revisedTopics)
    days.push({ date, newTopics, revisedTopics })
  }

  const recentTopics = days.slice(-TESTED_DAY_COUNT).flatMap((day) => day.newTopics)
  await recordSampleSessions(account, days)
  await recordSampleTests(account, today, recentTopics)
  await recordSampleTasks(account, today)
  await saveNote(account, 'botany-molecular-basis-dna-replication', {
    text: 'Helicase unwinds, primase lays an RNA primer, and polymerase extends it 5′→3′. Ligase seals the Okazaki fragments.',
    sourceVersions: {},
  })
}

/** Keeps each subject's order, and advances all four together at `RELATIVE_RATES`. */
function interleaveSubjects(topics: Topic[]): Topic[] {
  const topicsBySubjectId = groupBy(topics, (topic) => topic.subjectId)
  return sortBy(topics, [
    (topic) => {
      const subjectTopics = topicsBySubjectId[topic.subjectId]
      return subjectTopics.indexOf(topic) / subjectTopics.length / RELATIVE_RATES[topic.subjectId]
    },
  ])
}

function listTopicsToRevise(account: Account, dayOffset: number): Topic[] {
  if (dayOffset === 0) return []
  const { dueRevisions, extraRevisions } = selectDailyPlan(account.store.getState())
  const skippedCount = dayOffset % 3 === 1 ? 2 : 0
  return [...dueRevisions.slice(skippedCount), ...extraRevisions.slice(0, 1)].map(
    ({ topic }) => topic,
  )
}
