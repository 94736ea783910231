import { sumBy } from 'es-toolkit'

import type { StudySessionDetails } from '../../src/api/types'
import { getRevisionMinutes } from '../../src/revisions/revisionMinutes'
import type { Account } from '../../src/state/account'
import { runAction } from '../../src/state/runAction'
import { createSessionRecords } from '../../src/study/studySession'
import type { Topic } from '../../src/syllabus/syllabus'
import { MS_PER_MINUTE, toTimestamp } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'

const START_INTERVAL_MS = 135 * MS_PER_MINUTE

export interface SampleDay {
  date: LocalDate
  newTopics: Topic[]
  revisedTopics: Topic[]
}

/** Writes every study session in one action, since an action for each is slow in the browser. */
export async function recordSampleSessions(account: Account, days: SampleDay[]): Promise<void> {
  await runAction(account, ({ createId }) => ({
    upserts: days
      .flatMap(listDaySessions)
      .flatMap((session) => createSessionRecords({ id: createId(), ...session })),
  }))
}

function listDaySessions({ date, newTopics, revisedTopics }: SampleDay): StudySessionDetails[] {
  return [
    ...newTopics.map((topic) => ({ topicId: topic.id, minutes: topic.estMinutes + 10 })),
    { topicId: null, minutes: sumBy(revisedTopics, getRevisionMinutes) },
  ]
    .filter(({ minutes }) => minutes > 0)
    .map((session, index) => ({
      ...session,
      source: 'timer',
      recordedOn: date,
      startedAt: toTimestamp(date, '06:30') + index * START_INTERVAL_MS,
    }))
}
