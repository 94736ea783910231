import { beforeEach, expect, it, vi } from 'vitest'

import { createTestServices } from '../../tests/support/testServices'
import { getLocalState, initializeLocalState } from '../storage/localState'
import { deleteLocalAccount, listLocalAccountIds, openAccountDatabase } from './localAccounts'

let services

beforeEach(async () => {
  services = createTestServices()
  await loadInstallId('account-a', 'original')
})

/** Resolves to `newInstallId` only when the account's database is new. */
async function loadInstallId(accountId, newInstallId = 'new') {
  const database = await openAccountDatabase(services, accountId)
  await database.write((queries) => initializeLocalState(queries, newInstallId))
  const { installId } = await database.read(getLocalState)
  await database.close()
  return installId
}

it('opens the same database for the same account', async () => {
  expect(await loadInstallId('account-a')).toBe('original')
})

it('opens a separate database for another account', async () => {
  expect(await loadInstallId('account-b')).toBe('new')
})

it('keeps a 256-bit key in the secure store', () => {
  expect(services.secureStorage.items.get('databaseKey.account-a')).toMatch(/^[0-9a-f]{64}$/)
})

it('gives each account its own key', async () => {
  await loadInstallId('account-b')

  const { items } = services.secureStorage
  expect(items.get('databaseKey.account-b')).not.toBe(items.get('databaseKey.account-a'))
})

it('replaces a database whose key is absent', async () => {
  services.secureStorage.items.delete('databaseKey.account-a')

  expect(await loadInstallId('account-a')).toBe('new')
})

it('keeps the database when the secure store fails to answer', async () => {
  vi.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'))

  await expect(loadInstallId('account-a')).rejects.toThrow('keychain is locked')

  expect(await loadInstallId('account-a')).toBe('original')
})

it('deletes one account and keeps the other', async () => {
  await loadInstallId('account-b')

  await deleteLocalAccount(services, 'account-b')

  expect(await listLocalAccountIds(services)).toEqual(['account-a'])
  expect([...services.databaseFiles.filesByName.keys()]).toEqual(['account-a.db'])
  expect([...services.secureStorage.items.keys()]).toEqual(['accountIds', 'databaseKey.account-a'])
})
