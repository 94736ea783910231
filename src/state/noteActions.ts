import { createNoteRecord } from '../notes/topicNote'
import type { Note } from '../notes/topicNote'
import { listRecords } from '../storage/recordQueries'
import type { Account } from './account'
import { runAction } from './runAction'

export function saveNote(account: Account, topicId: string, note: Note): Promise<boolean> {
  return runAction(account, async ({ state, queries }) => {
    const records = await listRecords(queries, 'topic_note', { topicIds: [topicId] })
    const { installId } = state.localState
    return { upserts: [createNoteRecord(note, { topicId, installId, records })] }
  })
}
