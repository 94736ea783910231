import { sql } from 'drizzle-orm'
import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core'

import type { RecordType, SyncRecord } from '../api/types'
import type { UploadStatus } from '../notes/photo'
import type { PurchaseReceipt } from '../services/billing'
import type { StudyTimer } from '../study/timer'

/** `body` is the whole record as it is synced. The other columns exist for queries. */
export const records = sqliteTable(
  'records',
  {
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    body: text('body', { mode: 'json' }).$type<SyncRecord>().notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).generatedAlwaysAs(sql`body ->> '$.deleted'`, {
      mode: 'stored',
    }),
    recordedOn: text('recorded_on').generatedAlwaysAs(sql`body ->> '$.data.recordedOn'`, {
      mode: 'stored',
    }),
    topicId: text('topic_id').generatedAlwaysAs(sql`body ->> '$.data.topicId'`, { mode: 'stored' }),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('records_by_date').on(table.type, table.recordedOn),
    index('records_by_topic').on(table.type, table.topicId),
  ],
)

/** One row per record that the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    actionId: text('action_id').notNull(),
    rejectionReason: text('rejection_reason'),
  },
  (table) => [unique('outbox_by_record').on(table.type, table.id)],
)

/** A single row of values that belong to this install and are never synced. */
export const localState = sqliteTable('local_state', {
  installId: text('install_id').primaryKey(),
  syncCursor: integer('sync_cursor').notNull().default(0),
  syncEpoch: text('sync_epoch'),
  lastSyncedAt: integer('last_synced_at'),
  premiumExpiresAt: integer('premium_expires_at'),
  unverifiedReceipt: text('unverified_receipt', { mode: 'json' }).$type<PurchaseReceipt>(),
  /** The topic that the open photo picker adds to. */
  photoTopicId: text('photo_topic_id'),
  timer: text('timer', { mode: 'json' }).$type<StudyTimer>(),
})

export const photos = sqliteTable('photos', {
  id: text('id').primaryKey(),
  topicId: text('topic_id').notNull(),
  createdAt: integer('created_at').notNull(),
  uploadStatus: text('upload_status').$type<UploadStatus>().notNull(),
  jpegBase64: text('jpeg_base64').notNull(),
})
