import { randomUUID } from 'node:crypto'

import type { RecordDraft } from '../../src/api/types'
import type { MockTestInput } from '../../src/mockTests/mockTest'
import type { TaskInput } from '../../src/planner/task'
import { saveMockTest, saveUpcomingTest } from '../../src/state/mockTestActions'
import { saveNote } from '../../src/state/noteActions'
import { addPhoto } from '../../src/state/photoActions'
import { buyPremium } from '../../src/state/premiumActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { runAction } from '../../src/state/runAction'
import { saveStudySession } from '../../src/state/studyActions'
import { saveTask } from '../../src/state/taskActions'
import { completeTopics } from '../../src/state/topicActions'
import type { Topic } from '../../src/syllabus/syllabus'
import { toLocalDate, toLocalTime } from '../../src/time/localDate'
import { readNote } from './deviceState'
import {
  createMockTestInput,
  createSession,
  createTaskInput,
  SAMPLE_JPEG_BASE64,
} from './studyBuilders'
import type { TestDevice } from './testDevice'
import { IMPULSE } from './topics'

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
    ...createSession(recordedOn, minutes, topic),
  })
}

/** Resolves to the id of the task, which is due on 9 January unless `fields` say otherwise. */
export async function addTask({ account }: TestDevice, fields?: Partial<TaskInput>) {
  const id = randomUUID()
  await saveTask(account, id, createTaskInput(fields))
  return id
}

export function addMockTest({ account }: TestDevice, fields?: Partial<MockTestInput>) {
  return saveMockTest(account, randomUUID(), createMockTestInput(fields))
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
export async function addUploadedPhoto({ account }: TestDevice, topic: Topic) {
  await addPhoto(account, topic.id, 'camera')
  await account.jobs.photos.runNow()
}

export function upgradeToPremium({ account }: TestDevice) {
  return buyPremium(account)
}

export async function writeNote(device: TestDevice, text: string, topic = IMPULSE) {
  return saveNote(device.account, topic.id, { ...(await readNote(device, topic)), text })
}

export function saveRecords({ account }: TestDevice, upserts: RecordDraft[]) {
  return runAction(account, () => ({ upserts }))
}

export function undoLastAction(device: TestDevice) {
  return device.getState().snackbar!.undo!()
}

export function addPhotoFromGallery(
  device: TestDevice,
  jpegBase64 = SAMPLE_JPEG_BASE64,
  topic = IMPULSE,
) {
  device.services.photoPicker.pickPhoto = async () => ({ status: 'picked', jpegBase64 })
  return addPhoto(device.account, topic.id, 'gallery')
}

/** Moves the clock and brings the app to the foreground. */
export function resumeOn({ services }: TestDevice, date: string, time?: string) {
  services.clock.setTime(date, time)
  services.lifecycle.emit(true)
}

/** Completes `topic` on 9 January and revises it on time. Ends on 17 January, due 16 February. */
export async function advanceToStageTwo(device: TestDevice, topic: Topic) {
  await completeTopics(device.account, [topic])
  for (const date of ['2027-01-10', '2027-01-17']) {
    resumeOn(device, date)
    await completeRevisions(device.account, [topic])
  }
}
