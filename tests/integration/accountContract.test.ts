import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'

import { sendJson, signInClient, startContractServers } from './contractClient'

function createError(status, code, fields = {}) {
  return { status, body: { code, message: expect.any(String), ...fields } }
}

describe.each(await startContractServers())('%s', (_name, server) => {
  let client

  beforeEach(async () => {
    client = await signInClient(server)
  })

  function refreshTokens(refreshToken = client.refreshToken, accountId = client.accountId) {
    return sendJson(server, 'POST /auth/refresh', { accountId, refreshToken })
  }

  function verifyPurchase(purchaseToken = `dev:${client.name}`, { send } = client) {
    return send('POST /premium/verify', { store: 'google_play', purchaseToken })
  }

  describe('sign-in', () => {
    it('returns the same account for the same identity', async () => {
      expect((await signInClient(server, client.name)).accountId).toBe(client.accountId)
    })

    it('refuses an invalid ID token', async () => {
      const response = await sendJson(server, 'POST /auth/google', {
        idToken: 'invalid',
        nonce: 'dev',
      })

      expect(response).toEqual(createError(401, 'unauthorized'))
    })

    it.each([undefined, 'invalid'])('refuses the access token %s', async (token) => {
      const response = await sendJson(server, 'GET /sync/pull?since=0', undefined, token)

      expect(response).toEqual(createError(401, 'unauthorized'))
    })
  })

  describe('refresh tokens', () => {
    it('accepts a token again while its successor is unused', async () => {
      await refreshTokens()

      expect((await refreshTokens()).status).toBe(200)
    })

    it('refuses a token whose successor has been used', async () => {
      const { body } = await refreshTokens()
      await refreshTokens(body.refreshToken)

      expect(await refreshTokens()).toEqual(createError(401, 'unauthorized'))
    })

    it('revokes the successor too at sign-out', async () => {
      const { accountId, refreshToken } = client
      const { body } = await refreshTokens()

      await sendJson(server, 'POST /auth/sign-out', { accountId, refreshToken })

      expect((await refreshTokens(body.refreshToken)).status).toBe(401)
    })

    it('answers 401, not 410, for an unknown account', async () => {
      expect((await refreshTokens(client.refreshToken, randomUUID())).status).toBe(401)
    })
  })

  describe('a deleted account', () => {
    let deletionError

    beforeEach(async () => {
      await client.send('DELETE /account')
      deletionError = createError(410, 'account_deleted', { accountId: client.accountId })
    })

    it('is named by an authenticated route', async () => {
      expect(await client.send('GET /sync/pull?since=0')).toEqual(deletionError)
    })

    it('is named by a refresh, whatever the token', async () => {
      expect(await refreshTokens('invalid')).toEqual(deletionError)
    })

    it('is named by a sign-in that lists it', async () => {
      const { deletedAccountIds } = await signInClient(server, client.name, [
        client.accountId,
        randomUUID(),
      ])

      expect(deletedAccountIds).toEqual([client.accountId])
    })

    it('is replaced by a new account at the next sign-in', async () => {
      expect((await signInClient(server, client.name)).accountId).not.toBe(client.accountId)
    })
  })

  describe('purchases', () => {
    it('reports the verified expiry in each pull', async () => {
      const { body } = await verifyPurchase()

      expect(body).toEqual({ premiumExpiresAt: expect.any(Number) })
      expect(await client.pullPage()).toMatchObject(body)
    })

    it('replaces the epoch on an upgrade', async () => {
      const { syncEpoch } = await client.pullPage()

      await verifyPurchase()

      expect((await client.pullPage()).syncEpoch).not.toBe(syncEpoch)
    })

    it('keeps the epoch when the verification is repeated', async () => {
      await verifyPurchase()
      const { syncEpoch } = await client.pullPage()

      await verifyPurchase()

      expect((await client.pullPage()).syncEpoch).toBe(syncEpoch)
    })

    it('refuses a token that the store does not confirm', async () => {
      expect(await verifyPurchase('forged')).toEqual(createError(422, 'purchase_not_confirmed'))
    })

    it("refuses another account's token", async () => {
      await verifyPurchase(`dev:${client.name}`, await signInClient(server))

      expect(await verifyPurchase()).toEqual(createError(409, 'purchase_already_claimed'))
    })
  })

  it('returns no suggestion note when rephrasing is off', async () => {
    const body = { kind: 'next_topic', topicTitle: 'Impulse', chapterTitle: 'Laws of Motion' }

    expect(await client.send('POST /suggest/rephrase', body)).toEqual({
      status: 200,
      body: { note: null },
    })
  })
})
