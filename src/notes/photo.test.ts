import { expect, it } from 'vitest'

import { describeBackup } from './photo'
import type { Photo } from './photo'

const photo: Photo = {
  id: 'photo-1',
  topicId: 'topic',
  createdAt: 0,
  uploadStatus: 'uploaded',
  jpegBase64: '/9j/',
}

it('has no label for a photo that is stored and backed up', () => {
  expect(describeBackup(photo)).toBeNull()
})

it('labels a photo without bytes as not downloaded', () => {
  expect(describeBackup({ ...photo, jpegBase64: null })?.label).toBe('Not downloaded')
})

it.each([
  ['pending', 'Backup pending'],
  ['over_quota', 'On this phone only'],
  ['rejected', 'On this phone only'],
] as const)('labels the upload status %s as %j', (uploadStatus, expected) => {
  expect(describeBackup({ ...photo, uploadStatus })?.label).toBe(expected)
})
