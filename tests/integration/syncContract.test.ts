import { range } from 'es-toolkit'
import { beforeEach, describe, expect, it } from 'vitest'

import { createJpegBase64, SAMPLE_JPEG_BASE64 } from '../support/studyBuilders'
import {
  createRecord,
  recordSocketEvents,
  signInClient,
  startContractServers,
} from './contractClient'
import { waitUntil } from './sharedServer'

describe.each(await startContractServers())('%s', (_name, server) => {
  let client

  beforeEach(async () => {
    client = await signInClient(server)
  })

  describe('records', () => {
    it('returns an empty page for a new account', async () => {
      expect(await client.pullPage()).toEqual({
        records: [],
        cursor: 0,
        hasMore: false,
        syncEpoch: expect.any(String),
        premiumExpiresAt: null,
      })
    })

    it('returns a pushed record unchanged', async () => {
      const record = createRecord('a', 1000, 'प्रकाश, "λ" \u0000 🧬')

      await client.pushRecords(record)

      expect((await client.pullPage()).records).toEqual([record])
    })

    it.each([
      ['ignores an older', 999, 'stored'],
      ['ignores an equally old', 1000, 'stored'],
      ['stores a newer', 1001, 'incoming'],
    ])('%s version and reports success', async (_case, updatedAt, expectedText) => {
      await client.pushRecords(createRecord('a', 1000, 'stored'))

      const response = await client.pushRecords(createRecord('a', updatedAt, 'incoming'))

      expect(response).toMatchObject({ status: 200, body: { rejectedRecords: [] } })
      expect((await client.pullPage()).records).toMatchObject([{ data: { text: expectedText } }])
    })

    it('reports the cursor before and after the batch', async () => {
      await client.pushRecords(createRecord('a', 1000, 'first'))

      const { body } = await client.pushRecords(createRecord('b', 1000, 'second'))

      expect(body).toMatchObject({ previousCursor: 1, cursor: 2 })
    })

    it('keeps the newest of duplicate keys in a batch', async () => {
      await client.pushRecords(createRecord('a', 1), createRecord('a', 3), createRecord('a', 2))

      expect((await client.pullPage()).records).toMatchObject([{ updatedAt: 3 }])
    })

    it('returns a tombstone after the cursor of its record', async () => {
      await client.pushRecords(createRecord('a'), createRecord('b'))
      const { cursor } = await client.pullPage()

      await client.pushRecords({ ...createRecord('a', 1001), deleted: true })

      const page = await client.pullPage(`since=${cursor}`)
      expect(page.records).toMatchObject([{ id: 'a', deleted: true }])
    })

    it('continues a page that ends inside a batch', async () => {
      await client.pushRecords(...['a', 'b', 'c', 'd'].map((id) => createRecord(id)))

      const firstPage = await client.pullPage('since=0&limit=2')
      const lastPage = await client.pullPage(`since=${firstPage.cursor}&limit=2`)

      expect(firstPage).toMatchObject({ records: [{ id: 'a' }, { id: 'b' }], hasMore: true })
      expect(lastPage).toMatchObject({ records: [{ id: 'c' }, { id: 'd' }], hasMore: false })
    })

    it('rejects a record of an unknown type and stores the rest', async () => {
      const { body } = await client.pushRecords(createRecord('a'), {
        ...createRecord('b'),
        type: 'flashcard',
      })

      expect(body.rejectedRecords).toEqual([
        { index: 1, reason: expect.stringContaining('flashcard') },
      ])
      expect((await client.pullPage()).records).toMatchObject([{ id: 'a' }])
    })

    it("returns none of another account's records", async () => {
      await client.pushRecords(createRecord('a'))

      const otherClient = await signInClient(server)

      expect((await otherClient.pullPage()).records).toEqual([])
    })

    it('refuses a batch of 2,001 records', async () => {
      const response = await client.pushRecords(
        ...range(2001).map((index) => createRecord(`${index}`)),
      )

      expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
    })

    it.each([
      ['POST /sync/push', '{"records": ['],
      ['GET /sync/pull', undefined],
      ['GET /sync/pull?since=-1', undefined],
      ['GET /sync/pull?since=2027-01-09', undefined],
    ])('answers a malformed %s with an error body', async (route, body) => {
      expect(await client.send(route, body)).toEqual({
        status: 400,
        body: { code: 'invalid_request', message: expect.any(String) },
      })
    })
  })

  describe('live updates', () => {
    it('announces changes on connecting and after a push', async () => {
      const events = recordSocketEvents(server, client.accessToken)
      await waitUntil(() => expect(events).toEqual(['changed']))

      await client.pushRecords(createRecord('a'))

      await waitUntil(() => expect(events).toEqual(['changed', 'changed']))
    })

    it('closes with 4401 for an invalid token', async () => {
      const events = recordSocketEvents(server, 'invalid')

      await waitUntil(() => expect(events).toEqual([4401]))
    })

    it('closes with 4410 when the account is deleted', async () => {
      const events = recordSocketEvents(server, client.accessToken)
      await waitUntil(() => expect(events).toEqual(['changed']))

      await client.send('DELETE /account')

      await waitUntil(() => expect(events).toEqual(['changed', 4410]))
    })
  })

  describe('photos', () => {
    const data = { topicId: 'topic', createdAt: 1 }
    const tombstone = { type: 'topic_photo', id: 'photo', updatedAt: 1, deleted: true, data }

    beforeEach(() => client.photoApi.uploadPhoto('photo', SAMPLE_JPEG_BASE64))

    it('returns an uploaded photo', async () => {
      expect(await client.photoApi.downloadPhoto('photo')).toBe(SAMPLE_JPEG_BASE64)
    })

    it('answers HEAD for an uploaded photo', async () => {
      expect(await client.photoApi.hasPhoto('photo')).toBe(true)
    })

    it('hides a photo from another account', async () => {
      const { photoApi } = await signInClient(server)

      await expect(photoApi.downloadPhoto('photo')).rejects.toMatchObject({ status: 404 })
    })

    it('deletes a photo on its tombstone', async () => {
      await client.pushRecords(tombstone)

      expect(await client.photoApi.hasPhoto('photo')).toBe(false)
    })

    it('discards an upload that arrives after its tombstone', async () => {
      await client.pushRecords(tombstone)

      await client.photoApi.uploadPhoto('photo', SAMPLE_JPEG_BASE64)

      expect(await client.photoApi.hasPhoto('photo')).toBe(false)
    })

    it.each([
      ['over 1 MiB', 413, createJpegBase64(1_048_577)],
      ['that is not an image', 415, btoa('%PDF-1.7')],
    ])('refuses an upload %s with %d', async (_case, status, content) => {
      await expect(client.photoApi.uploadPhoto('refused', content)).rejects.toMatchObject({
        status,
      })
    })
  })
})
