import { and, eq, inArray, not } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import { sortBy, unionBy } from 'es-toolkit'

import type { Photo, UploadStatus } from '../notes/photo'
import type { Queries } from './database'
import { listRecords } from './recordQueries'
import { photos, records } from './schema'

export type StoredPhoto = typeof photos.$inferSelect

/** Photos on this phone, and synced ones that have not been downloaded yet. Oldest first. */
export async function listTopicPhotos(queries: Queries, topicId: string): Promise<Photo[]> {
  const storedPhotos: Photo[] = await queries
    .select()
    .from(photos)
    .where(and(eq(photos.topicId, topicId), not(buildTombstoneCondition(queries))))
  const photoRecords = await listRecords(queries, 'topic_photo', { topicIds: [topicId] })
  const syncedPhotos = photoRecords.map(({ id, data }): Photo => ({
    id,
    ...data,
    uploadStatus: 'uploaded',
    jpegBase64: null,
  }))
  return sortBy(
    unionBy(storedPhotos, syncedPhotos, (photo) => photo.id),
    ['createdAt'],
  )
}

/** Oldest first, without the image data. */
export function listPhotoStatuses(
  queries: Queries,
): Promise<Pick<StoredPhoto, 'id' | 'uploadStatus'>[]> {
  return queries
    .select({ id: photos.id, uploadStatus: photos.uploadStatus })
    .from(photos)
    .orderBy(photos.createdAt)
}

export async function findPhoto(queries: Queries, id: string): Promise<StoredPhoto | undefined> {
  const [photo] = await queries.select().from(photos).where(eq(photos.id, id))
  return photo
}

export async function insertPhoto(queries: Queries, photo: StoredPhoto): Promise<void> {
  await queries.insert(photos).values(photo)
}

export async function setUploadStatus(
  queries: Queries,
  id: string,
  uploadStatus: UploadStatus,
): Promise<void> {
  await queries.update(photos).set({ uploadStatus }).where(eq(photos.id, id))
}

export async function requeueUploadedPhotos(queries: Queries): Promise<void> {
  await queries
    .update(photos)
    .set({ uploadStatus: 'pending' })
    .where(eq(photos.uploadStatus, 'uploaded'))
}

export async function deletePhotoData(queries: Queries, id: string): Promise<void> {
  await queries.delete(photos).where(eq(photos.id, id))
}

export async function deleteTombstonedPhotoData(queries: Queries): Promise<void> {
  await queries.delete(photos).where(buildTombstoneCondition(queries))
}

function buildTombstoneCondition(queries: Queries): SQL {
  const tombstoneIds = queries
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.type, 'topic_photo'), eq(records.deleted, true)))
  return inArray(photos.id, tombstoneIds)
}
