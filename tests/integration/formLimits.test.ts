import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect, it } from 'vitest'

import { toAnswerCountValues } from '../../src/mockTests/answerCounts'
import {
  createMockTestSchema,
  createMockTestValues,
  toMockTestInput,
} from '../../src/mockTests/mockTestForm'
import { taskSchema, toTaskInput, toTaskValues } from '../../src/planner/taskForm'
import { DAILY_GOAL_LIMITS } from '../../src/profile/profile'
import { saveSetting } from '../../src/state/profileActions'
import { selectMinutesToday, selectTasks } from '../../src/state/selectors'
import { MAX_SESSION_MINUTES } from '../../src/study/studySession'
import { CHAPTERS, SUBJECT_IDS } from '../../src/syllabus/syllabus'
import { addMockTest, addStudySession, addTask } from '../support/arrangeAccount'
import { startDevServer } from '../support/devServer'
import type { DevServer } from '../support/devServer'
import { createResult } from '../support/studyBuilders'
import type { TestDevice } from '../support/testDevice'
import { startDevice } from '../support/vitestDevice'

const TODAY = '2027-01-09'
let server: DevServer

beforeAll(async () => {
  server = await startDevServer()
})

afterAll(() => server.stop())

/** Runs `action` on one device, and returns the state that a second device pulls. */
async function pullStateAfter(action: (device: TestDevice) => Promise<unknown>) {
  const options = { server, accountName: randomUUID() }
  const device = await startDevice(options)
  await action(device)
  await device.syncNow()
  return (await startDevice(options)).getState()
}

it.each([
  ['the shortest title and estimate', { title: 'a', estimate: '1' }],
  [
    '120 Hindi characters and the longest estimate',
    { title: 'प्रकाश'.repeat(20), estimate: '10 h' },
  ],
  ['60 emoji', { title: '🙂'.repeat(60) }],
  ['a pasted NUL and an unpaired surrogate', { title: 'Ray\u0000optics\uD83D' }],
])('syncs a task with %s', async (_, values) => {
  const input = toTaskInput(
    taskSchema.validateSync({ ...toTaskValues(undefined, TODAY), ...values }),
  )

  const state = await pullStateAfter((device) => addTask(device, input))

  expect(selectTasks(state)).toMatchObject([input])
})

it.each([
  ['minimum', { name: 'a', score: '0', maxScore: '1', percentile: '0' }, 0],
  ['maximum', { name: 'क'.repeat(80), score: '2000', maxScore: '2000', percentile: '100' }, 500],
])('syncs a mock test with every field at its %s', async (_, fields, count) => {
  const values = createMockTestSchema(TODAY).validateSync({
    ...createMockTestValues(TODAY),
    ...fields,
    answerCounts: toAnswerCountValues(
      SUBJECT_IDS.map((id) => createResult(id, count, count, count)),
    ),
    weakChapterIds: CHAPTERS.slice(0, count).map(({ id }) => id),
  })
  const input = toMockTestInput(values)

  const state = await pullStateAfter((device) => addMockTest(device, input))

  expect(state.mockTests).toMatchObject([input])
})

it.each([1, MAX_SESSION_MINUTES])('syncs a study session of %i minutes', async (minutes) => {
  const state = await pullStateAfter((device) => addStudySession(device, TODAY, minutes))

  expect(selectMinutesToday(state)).toBe(minutes)
})

it.each(Object.values(DAILY_GOAL_LIMITS))('syncs a daily goal of %i minutes', async (value) => {
  const state = await pullStateAfter(({ account }) =>
    saveSetting(account, { name: 'dailyGoalMin', value }),
  )

  expect(state.profile.dailyGoalMin).toBe(value)
})
