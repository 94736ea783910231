import { randomUUID } from 'node:crypto'

import type { MockTestInput } from '../../src/mockTests/mockTest'
import type { TaskInput } from '../../src/planner/task'
import { saveMockTest, saveUpcomingTest } from '../../src/state/mockTestActions'
import { addPhoto } from '../../src/state/photoActions'
import { buyPremium } from '../../src/state/premiumActions'
import { saveStudySession } from '../../src/state/studyActions'
import { saveTask } from '../../src/state/taskActions'
import { completeTopics } from '../../src/state/topicActions'
import type { Topic } from '../../src/syllabus/syllabus'
import { toLocalDate, toLocalTime, toTimestamp } from '../../src/time/localDate'
import type { TestDevice } from './testDevice'

/** Runs `action` with the clock on `date`, then sets the clock back. */
export async function runOnDate({ services }: TestDevice, date: string, action: () => unknown) {
  const now = services.clock.now()
  services.clock.setTime(date)
  await action()
  services.clock.setTime(toLocalDate(now), toLocalTime(now))
}

export function completeTopicsOn(device: TestDevice, date: string, topics: Topic[]) {
  return runOnDate(device, date, () => completeTopics(device.account, topics))
}

export function addStudySession(
  { account }: TestDevice,
  recordedOn: string,
  minutes: number,
  topic?: Topic,
) {
  return saveStudySession(account, {
    id: randomUUID(),
    topicId: topic?.id ?? null,
    source: 'manual',
    startedAt: toTimestamp(recordedOn, '08:00'),
    recordedOn,
    minutes,
  })
}

/** Resolves to the id of the task, which is due on 9 January unless `fields` say otherwise. */
export async function addTask({ account }: TestDevice, fields?: Partial<TaskInput>) {
  const id = randomUUID()
  await saveTask(account, id, {
    title: 'Solve 40 questions',
    topicId: null,
    dueOn: '2027-01-09',
    dueTime: null,
    priority: 'medium',
    estMinutes: null,
    ...fields,
  })
  return id
}

export function addMockTest({ account }: TestDevice, fields?: Partial<MockTestInput>) {
  return saveMockTest(account, randomUUID(), {
    name: 'Full test 1',
    takenOn: '2027-01-03',
    score: 480,
    maxScore: 720,
    percentile: null,
    subjects: [],
    weakChapterIds: [],
    upcomingTestId: null,
    ...fields,
  })
}

/** Adds "Part test 1", on Laws of Motion. */
export function addUpcomingTest({ account }: TestDevice, scheduledOn: string) {
  return saveUpcomingTest(account, randomUUID(), {
    name: 'Part test 1',
    scheduledOn,
    chapterIds: ['physics-laws-of-motion'],
  })
}

/** Resolves once the photo is backed up. */
export async function addTopicPhoto({ account }: TestDevice, topic: Topic) {
  await addPhoto(account, topic.id, 'camera')
  await account.jobs.photos.runNow()
}

export function upgradeToPremium({ account }: TestDevice) {
  return buyPremium(account)
}
