import { beforeEach, expect, it } from 'vitest'

import { resumeOn } from '../../tests/support/arrangeAccount'
import type { TestDevice } from '../../tests/support/testDevice'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { getChapter } from '../syllabus/syllabus'
import { completeRevisions, snoozeRevision } from './revisionActions'
import { completeTopics, recordPriorStudy } from './topicActions'

const THREE_TOPIC_CHAPTER = getChapter('physics-atoms')

let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
})

it('reports a chapter when its last topic is completed', async () => {
  await completeTopics(device.account, THREE_TOPIC_CHAPTER.topics.slice(0, 2))

  await completeTopics(device.account, THREE_TOPIC_CHAPTER.topics.slice(2))

  expect(device.getState().milestone).toEqual({ kind: 'chapter', chapter: THREE_TOPIC_CHAPTER })
})

it('reports nothing while a topic of the chapter remains', async () => {
  await completeTopics(device.account, THREE_TOPIC_CHAPTER.topics.slice(0, 2))

  expect(device.getState().milestone).toBeNull()
})

it('reports no chapter for prior study', async () => {
  await recordPriorStudy(device.account, THREE_TOPIC_CHAPTER.topics)

  expect(device.getState().milestone).toBeNull()
})

it('reports the level when one action also completes a chapter', async () => {
  await completeTopics(device.account, getChapter(IMPULSE.chapterId).topics)

  expect(device.getState().milestone).toEqual({ kind: 'level', level: 2 })
})

it("reports the day's revisions when the last one is done", async () => {
  await completeTopics(device.account, [IMPULSE])
  resumeOn(device, '2027-01-10')

  await completeRevisions(device.account, [IMPULSE])

  expect(device.getState().milestone).toEqual({ kind: 'daily_revisions' })
})

it('reports nothing while an extra revision remains', async () => {
  await recordPriorStudy(device.account, [IMPULSE, BUFFER_SOLUTIONS])

  await completeRevisions(device.account, [IMPULSE])

  expect(device.getState().milestone).toBeNull()
})

it('reports nothing when the last revision is snoozed', async () => {
  await completeTopics(device.account, [IMPULSE])
  resumeOn(device, '2027-01-10')

  await snoozeRevision(device.account, IMPULSE)

  expect(device.getState().milestone).toBeNull()
})

it('reports nothing for an early revision on a day with an empty list', async () => {
  await completeTopics(device.account, [IMPULSE])

  await completeRevisions(device.account, [IMPULSE])

  expect(device.getState().milestone).toBeNull()
})
