import { saveNote } from '../../../src/state/noteActions'
import { saveSetting } from '../../../src/state/profileActions'
import {
  completeRevisions,
  resetRevisionCycle,
  snoozeRevision,
} from '../../../src/state/revisionActions'
import { deleteStudySession, saveStudySession } from '../../../src/state/studyActions'
import { clearTopic, completeTopics, recordPriorStudy } from '../../../src/state/topicActions'
import type { Topic } from '../../../src/syllabus/syllabus'
import { toLocalDate } from '../../../src/time/localDate'
import { readNote, readRecords } from '../../support/deviceState'
import {
  delayNextRequest,
  delayNextResponse,
  dropNextRequest,
  dropNextResponse,
} from '../../support/networkFaults'
import { createDeviceFromServices } from '../../support/testDevice'
import type { TestDevice } from '../../support/testDevice'
import { recordSessionWrite } from './expectedState'
import type { Client, Simulation } from './simulation'

/** Each step reads the generated parameters that it needs. */
interface StepContext {
  simulation: Simulation
  client: Client
  topic: Topic
  route: string
  choice: number
  clockOffsetMinutes: number
}

type Step = (context: StepContext) => unknown

export const STEPS = {
  completeTopic: createTopicStep((account, topic) => completeTopics(account, [topic])),
  recordPriorStudy: createTopicStep((account, topic) => recordPriorStudy(account, [topic])),
  clearTopic: createTopicStep(clearTopic),
  snoozeRevision: createTopicStep(snoozeRevision),
  completeRevision: createTopicStep((account, topic) => completeRevisions(account, [topic]), {
    isRevision: true,
  }),
  resetRevisionCycle: createTopicStep(resetRevisionCycle, { isRevision: true }),

  async appendToNote({ simulation, client, topic, choice }) {
    const openDraft = choice % 2 === 0 ? client.draftsByTopicId.get(topic.id) : undefined
    const note = openDraft ?? (await readNote(client.device, topic))
    const word = `word${++simulation.counter}`
    const draft = { ...note, text: `${note.text} ${word}` }
    client.draftsByTopicId.set(topic.id, draft)
    simulation.expected.noteWords.push({ topicId: topic.id, word })
    await saveNote(client.device.account, topic.id, draft)
  },
  addSession(context) {
    const counter = ++context.simulation.counter
    return writeSession(context, `session-${counter}`, counter)
  },
  editSession: async (context) =>
    writeSession(context, await pickSessionId(context), ++context.simulation.counter),
  deleteSession: async (context) => writeSession(context, await pickSessionId(context), null),
  changeSetting: ({ client, choice }) =>
    saveSetting(client.device.account, { name: 'dailyGoalMin', value: 30 + choice }),
  async undoAction({ client }) {
    await client.undo?.()
    client.undo = undefined
  },

  moveClock: ({ client, clockOffsetMinutes }) =>
    client.device.services.clock.advanceMinutes(clockOffsetMinutes),
  toggleNetwork: ({ client: { device } }) =>
    device.services.network.setOnline(!device.getState().isOnline),
  requestSync: ({ client }) => void client.device.syncNow(),
  async restartApp({ client }) {
    const { services, getState, close } = client.device
    const { isOnline } = getState()
    await close()
    // Online, `createDeviceFromServices` would wait for a sync that a later step has to release.
    services.network.setOnline(false)
    client.device = await createDeviceFromServices(services)
    services.network.setOnline(isOnline)
    client.draftsByTopicId.clear()
    client.undo = undefined
  },

  dropRequest: ({ client, route }) => dropNextRequest(client.device.services, route),
  dropResponse: ({ client, route }) => dropNextResponse(client.device.services, route),
  delayRequest: ({ simulation, client, route }) =>
    simulation.barriers.push(delayNextRequest(client.device.services, route)),
  delayResponse: ({ simulation, client, route }) =>
    simulation.barriers.push(delayNextResponse(client.device.services, route)),
  endDelay: ({ simulation }) => simulation.barriers.shift()?.release(),
  async repeatPush({ simulation: { server, sentPushes }, choice }) {
    const request = sentPushes[choice % sentPushes.length]
    if (request) await server.fetch(...request)
  },
  expireAccessTokens: ({ simulation }) => simulation.server.expireAccessTokens(),
  restoreEmptyBackup: ({ simulation }) => simulation.server.restoreEmptyBackup(),
} satisfies Record<string, Step>

export async function readSessionMinutes(device: TestDevice, id: string) {
  const records = await readRecords(device, 'study_session')
  return records.find((record) => record.id === id)?.data.minutes ?? null
}

/** An action counts as done when the app confirms it in the snackbar. */
function createTopicStep(
  runAction: (account: TestDevice['account'], topic: Topic) => Promise<boolean>,
  { isRevision = false } = {},
): Step {
  return async ({ simulation: { expected }, client, topic }) => {
    const { account, getState, services } = client.device
    const previousSnackbar = getState().snackbar
    await runAction(account, topic)
    const { snackbar } = getState()
    if (snackbar === previousSnackbar) return

    const action = {
      topicId: topic.id,
      revisedOn: isRevision ? toLocalDate(services.clock.now()) : null,
    }
    expected.topicActions.add(action)
    client.undo = async () => {
      expected.topicActions.delete(action)
      await snackbar!.undo!()
    }
  }
}

async function pickSessionId({ client, choice }: StepContext) {
  const records = await readRecords(client.device, 'study_session')
  return records[choice % records.length]?.id
}

async function writeSession(
  { simulation, client }: StepContext,
  id: string | undefined,
  minutes: number | null,
) {
  if (id === undefined) return
  const { device, index: deviceIndex } = client
  const previousMinutes = await readSessionMinutes(device, id)
  const details = {
    topicId: null,
    source: 'manual',
    startedAt: 0,
    recordedOn: '2027-01-09',
  } as const
  recordSessionWrite(simulation.expected, id, { deviceIndex, minutes }, previousMinutes)
  if (minutes === null) await deleteStudySession(device.account, id)
  else await saveStudySession(device.account, { ...details, id, minutes })

  const { snackbar } = device.getState()
  client.undo = async () => {
    const write = { deviceIndex, minutes: previousMinutes }
    recordSessionWrite(simulation.expected, id, write, await readSessionMinutes(device, id))
    await snackbar!.undo!()
  }
}
