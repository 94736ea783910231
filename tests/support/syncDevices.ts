import { noop, range } from 'es-toolkit'
import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { onTestFinished, vi } from 'vitest'

import { createFakeClock } from '../../dev/fakes/fakeClock'
import { createInMemoryServer } from '../../dev/inMemoryServer'
import type { RecordDraft, RecordType } from '../../src/api/types'
import { mergeNoteRecords } from '../../src/notes/topicNote'
import { createAppInstance } from '../../src/state/app'
import type { AppInstance } from '../../src/state/app'
import { closeApp, restoreSignIn } from '../../src/state/authActions'
import { saveNote } from '../../src/state/noteActions'
import { addPhoto } from '../../src/state/photoActions'
import { runAction } from '../../src/state/runAction'
import { selectTotalXp } from '../../src/state/selectors'
import { listTopicPhotos } from '../../src/storage/photoStore'
import { listRecords } from '../../src/storage/recordQueries'
import { records as recordTable } from '../../src/storage/schema'
import { openDevice } from './testDevice'
import type { TestDevice } from './testDevice'
import { createTestServices, SAMPLE_JPEG_BASE64 } from './testServices'
import type { TestServiceOptions, TestServices } from './testServices'
import { IMPULSE } from './topics'

export function createServer() {
  return createInMemoryServer(createFakeClock('2027-01-09'))
}

/** Like `openDevice`, and closes the app when the test ends. */
export async function launchDevice(services: TestServices) {
  const device = await openDevice(services)
  onTestFinished(device.close)
  return device
}

export function startDevice(options?: TestServiceOptions) {
  return launchDevice(createTestServices(options))
}

export async function restartDevice(device: TestDevice) {
  await device.close()
  return launchDevice(device.services)
}

/** Starts the app, and neither signs in nor waits for a sync. */
export async function launchApp(services: TestServices) {
  const app = createAppInstance(services)
  onTestFinished(() => closeApp(app))
  await restoreSignIn(app)
  return app
}

export function getPhase(app: AppInstance) {
  return app.store.getState().phase
}

/** Lets all work finish that needs no timer. The in-memory server and sql.js need none. */
export function flushPromises() {
  return setImmediate()
}

export async function reconnectDevice(device: TestDevice) {
  device.services.network.setOnline(true)
  await device.syncNow()
}

/** Afterwards each device has the changes of all the others. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await reconnectDevice(device)
  for (const device of devices) await device.syncNow()
}

export function muteConsole(method: 'error' | 'warn') {
  const spy = vi.spyOn(console, method).mockImplementation(noop)
  onTestFinished(() => spy.mockRestore())
  return spy
}

export function getXp(device: TestDevice) {
  return selectTotalXp(device.getState())
}

export function getProgress(device: TestDevice, topic = IMPULSE) {
  return device.getState().progressByTopicId.get(topic.id)
}

export function undoLastAction(device: TestDevice) {
  return device.getState().snackbar!.undo!()
}

export function readRecords<Type extends RecordType>({ account }: TestDevice, type: Type) {
  return account.database.read((queries) => listRecords(queries, type))
}

/** Ordered by key, with tombstones. */
export async function readAllRecords({ account }: TestDevice) {
  const { type, id, body } = recordTable
  const rows = await account.database.read((queries) =>
    queries.select({ body }).from(recordTable).orderBy(type, id),
  )
  return rows.map((row) => row.body)
}

export function saveRecords({ account }: TestDevice, upserts: RecordDraft[]) {
  return runAction(account, () => ({ upserts }))
}

/** Records of one minute each, on 9 January. */
export function createMinuteDrafts(count: number): RecordDraft[] {
  const data = { recordedOn: '2027-01-09', minutes: 1 }
  return range(count).map(() => ({ type: 'study_minutes', id: randomUUID(), data }))
}

export async function readNote(device: TestDevice, topic = IMPULSE) {
  const records = await readRecords(device, 'topic_note')
  return mergeNoteRecords(records.filter(({ data }) => data.topicId === topic.id))
}

export async function writeNote(device: TestDevice, text: string, topic = IMPULSE) {
  return saveNote(device.account, topic.id, { ...(await readNote(device, topic)), text })
}

export function readPhotos({ account }: TestDevice, topic = IMPULSE) {
  return account.database.read((queries) => listTopicPhotos(queries, topic.id))
}

export function pickPhoto(device: TestDevice, jpegBase64 = SAMPLE_JPEG_BASE64, topic = IMPULSE) {
  device.services.photoPicker.pickPhoto = async () => ({ status: 'picked', jpegBase64 })
  return addPhoto(device.account, topic.id, 'gallery')
}

/** The sample JPEG, padded to `byteCount` with every byte value. */
export function createJpegBase64(byteCount: number) {
  const bytes = Buffer.alloc(byteCount, Buffer.from(range(256)))
  bytes.write(SAMPLE_JPEG_BASE64, 'base64')
  return bytes.toString('base64')
}
