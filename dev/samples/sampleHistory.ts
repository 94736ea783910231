import { sortBy } from 'es-toolkit'

import { estimateExamDate } from '../../src/profile/examDate'
import type { Account } from '../../src/state/account'
import { saveNote } from '../../src/state/noteActions'
import { completeOnboarding } from '../../src/state/profileActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { selectDailyPlan } from '../../src/state/selectors'
import { startTimer, stopTimer } from '../../src/state/studyActions'
import { completeTopics, recordPriorStudy } from '../../src/state/topicActions'
import { CHAPTERS, listTopics } from '../../src/syllabus/syllabus'
import type { Topic } from '../../src/syllabus/syllabus'
import { addDays } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'
import type { FakeClock } from '../fakes/fakeClock'
import { recordSampleTasks } from './sampleTasks'
import { recordSampleTests } from './sampleTests'

const HISTORY_DAYS = 90
const PRIOR_CHAPTER_COUNT = 12
const REST_DAY_OFFSETS = [13, 37, 38, 61, 76]
const TOPICS_PER_DAY = [2, 3, 2, 4, 3, 3, 4, 2, 3]

/** A steady student's last three months, recorded through the app's own actions. */
export async function recordSampleHistory(
  account: Account,
  clock: FakeClock,
  today: LocalDate,
): Promise<void> {
  const chapters = sortBy(CHAPTERS, ['order'])
  const remainingTopics = listTopics(chapters.slice(PRIOR_CHAPTER_COUNT))

  clock.setTime(addDays(today, -HISTORY_DAYS))
  await completeOnboarding(account, {
    classLevel: 'repeat',
    examDate: estimateExamDate('repeat', today),
    dailyGoalMin: 360,
  })
  await recordPriorStudy(account, listTopics(chapters.slice(0, PRIOR_CHAPTER_COUNT)))

  for (let dayOffset = HISTORY_DAYS; dayOffset >= 0; dayOffset -= 1) {
    if (REST_DAY_OFFSETS.includes(dayOffset)) continue
    clock.setTime(addDays(today, -dayOffset), '06:30')
    await studyTopics(
      account,
      clock,
      remainingTopics.splice(0, TOPICS_PER_DAY[dayOffset % TOPICS_PER_DAY.length]),
    )
    if (dayOffset > 0) await reviseTopics(account, clock, dayOffset % 3 === 1 ? 2 : 0)
  }

  await recordSampleTests(account, today)
  await recordSampleTasks(account, today)
  await saveNote(account, 'botany-molecular-basis-dna-replication', {
    text: 'Helicase unwinds, primase lays an RNA primer, and polymerase extends it 5′→3′. Ligase seals the Okazaki fragments.',
    sourceVersions: {},
  })
}

async function studyTopics(account: Account, clock: FakeClock, topics: Topic[]): Promise<void> {
  for (const topic of topics) await runTimer(account, clock, topic.id, topic.estMinutes + 10)
  await completeTopics(account, topics)
}

async function reviseTopics(
  account: Account,
  clock: FakeClock,
  skippedCount: number,
): Promise<void> {
  const { dueRevisions, extraRevisions, remainingMinutes } = selectDailyPlan(
    account.store.getState(),
  )
  const revisions = [...dueRevisions.slice(skippedCount), ...extraRevisions]
  await runTimer(account, clock, null, remainingMinutes)
  await completeRevisions(
    account,
    revisions.map(({ topic }) => topic),
  )
}

async function runTimer(
  account: Account,
  clock: FakeClock,
  topicId: string | null,
  minutes: number,
): Promise<void> {
  await startTimer(account, topicId)
  clock.advanceMinutes(minutes)
  await stopTimer(account)
  clock.advanceMinutes(20)
}
