import type { RecordType } from '../../src/api/types'
import { mergeNoteRecords } from '../../src/notes/topicNote'
import type { AppInstance } from '../../src/state/app'
import { selectTotalXp } from '../../src/state/selectors'
import { listTopicPhotos } from '../../src/storage/photoStore'
import { listRecords } from '../../src/storage/recordQueries'
import { records as recordTable } from '../../src/storage/schema'
import type { TestDevice } from './testDevice'
import { IMPULSE } from './topics'

export function getPhase(app: AppInstance) {
  return app.store.getState().phase
}

export function getXp(device: TestDevice) {
  return selectTotalXp(device.getState())
}

export function getProgress(device: TestDevice, topic = IMPULSE) {
  return device.getState().progressByTopicId.get(topic.id)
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

export async function readNote(device: TestDevice, topic = IMPULSE) {
  const records = await readRecords(device, 'topic_note')
  return mergeNoteRecords(records.filter(({ data }) => data.topicId === topic.id))
}

export function readPhotos({ account }: TestDevice, topic = IMPULSE) {
  return account.database.read((queries) => listTopicPhotos(queries, topic.id))
}
