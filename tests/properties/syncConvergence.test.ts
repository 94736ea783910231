import { pick, range } from 'es-toolkit'
import * as fc from 'fast-check'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { isRevision } from '../../src/progress/topicProgress'
import { getProgress, getXp, readAllRecords, readNote } from '../support/deviceState'
import type { TestDevice } from '../support/testDevice'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'
import { flushPromises } from '../support/vitestDevice'
import {
  getExpectedXp,
  listAllowedMinutes,
  listNoteWords,
  listRevisionDates,
} from './sync/expectedState'
import type { ExpectedState } from './sync/expectedState'
import {
  addClient,
  closeSimulation,
  createSimulation,
  DEVICE_COUNT,
  recoverNetwork,
} from './sync/simulation'
import { readSessionMinutes, STEPS } from './sync/steps'

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30)
const SEED = Number(process.env.PROPERTY_SEED ?? 1)
const TOPICS = [IMPULSE, BUFFER_SOLUTIONS]
const MINUTES_PER_DAY = 1440

const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  completeTopic: 8,
  recordPriorStudy: 2,
  clearTopic: 2,
  snoozeRevision: 3,
  completeRevision: 10,
  resetRevisionCycle: 3,
  appendToNote: 18,
  addSession: 6,
  editSession: 10,
  deleteSession: 3,
  changeSetting: 5,
  undoAction: 10,
  moveClock: 10,
  toggleNetwork: 10,
  requestSync: 6,
  restartApp: 3,
  dropRequest: 3,
  dropResponse: 5,
  delayRequest: 4,
  delayResponse: 6,
  endDelay: 6,
  repeatPush: 4,
  expireAccessTokens: 2,
  restoreEmptyBackup: 1,
}

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  clientIndex: fc.constantFrom(...range(DEVICE_COUNT)),
  topicIndex: fc.constantFrom(...TOPICS.keys()),
  route: fc.constantFrom('POST /sync/push', 'GET /sync/pull', 'POST /'),
  choice: fc.nat(99),
  clockOffsetMinutes: fc.constantFrom(
    1,
    -90,
    MINUTES_PER_DAY,
    7 * MINUTES_PER_DAY,
    -3 * MINUTES_PER_DAY,
    1095 * MINUTES_PER_DAY,
  ),
})

// Retry timers never fire, so only the generated steps decide the order of events.
// `installFakeTimeouts` would retain a timer and a signal for every request of a long run.
beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }))
afterEach(() => vi.useRealTimers())

it('converges and loses no note, study session, revision or XP', { timeout: 0 }, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' })

  await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
  })
})

async function runScenario(steps) {
  const simulation = createSimulation()
  const { clients, expected } = simulation
  try {
    while (clients.length < DEVICE_COUNT) await addClient(simulation)
    for (const { name, clientIndex, topicIndex, ...parameters } of steps) {
      await STEPS[name]({
        ...parameters,
        simulation,
        client: clients[clientIndex],
        topic: TOPICS[topicIndex],
      })
      await flushPromises()
    }
    await recoverNetwork(simulation)
    // A new phone shows what the server holds.
    await addClient(simulation)

    const restoredDevice = clients.at(-1).device
    const restoredSnapshot = await readSnapshot(restoredDevice)
    for (const { device } of clients) expect(await readSnapshot(device)).toEqual(restoredSnapshot)
    await assertExpectedState(restoredDevice, expected)
  } finally {
    await closeSimulation(simulation)
  }
}

async function readSnapshot(device: TestDevice) {
  return {
    ...pick(device.getState(), [
      'profile',
      'progressByTopicId',
      'studyMinutesByDate',
      'pendingActionCount',
    ]),
    records: await readAllRecords(device),
  }
}

async function assertExpectedState(device: TestDevice, expected: ExpectedState) {
  for (const topic of TOPICS) {
    const { text } = await readNote(device, topic)
    expect(new Set(text.match(/\w+/g))).toEqual(new Set(listNoteWords(expected, topic.id)))

    const events = getProgress(device, topic)?.events.map(({ data }) => data) ?? []
    const revisionDates = events.filter(isRevision).map((event) => event.recordedOn)
    expect(revisionDates.sort()).toEqual(listRevisionDates(expected, topic.id))
  }

  const sessionMinutes = []
  for (const id of expected.writesBySessionId.keys()) {
    const minutes = await readSessionMinutes(device, id)
    expect(listAllowedMinutes(expected, id)).toContain(minutes)
    sessionMinutes.push(minutes ?? 0)
  }
  expect(getXp(device)).toBe(getExpectedXp(expected, sessionMinutes))
}
