import { union, without } from 'es-toolkit'

import type { Services } from '../services/services'
import { openDatabase } from '../storage/database'
import type { Database } from '../storage/database'

const ACCOUNT_IDS_KEY = 'accountIds'
const KEY_BYTE_COUNT = 32

type StorageServices = Pick<Services, 'databaseFiles' | 'random' | 'secureStorage'>

/** The accounts that have a database on this phone. */
export async function listLocalAccountIds({ secureStorage }: StorageServices): Promise<string[]> {
  const accountIds = await secureStorage.getItem(ACCOUNT_IDS_KEY)
  return accountIds ? accountIds.split(',') : []
}

export async function openAccountDatabase(
  services: StorageServices,
  accountId: string,
): Promise<Database> {
  const { databaseFiles, secureStorage } = services
  const key =
    (await secureStorage.getItem(getKeyName(accountId))) ??
    (await createDatabaseKey(services, accountId))
  return openDatabase(await databaseFiles.open(getFileName(accountId), key))
}

/** The database must be closed. */
export async function deleteLocalAccount(
  services: StorageServices,
  accountId: string,
): Promise<void> {
  await services.databaseFiles.delete(getFileName(accountId))
  await services.secureStorage.deleteItem(getKeyName(accountId))
  await saveLocalAccountIds(services, without(await listLocalAccountIds(services), accountId))
}

async function createDatabaseKey(services: StorageServices, accountId: string): Promise<string> {
  // A file whose key is gone can never be read again. The first sync refills the new one.
  await services.databaseFiles.delete(getFileName(accountId))
  await saveLocalAccountIds(services, union(await listLocalAccountIds(services), [accountId]))

  const bytes = await services.random.createBytes(KEY_BYTE_COUNT)
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
  await services.secureStorage.setItem(getKeyName(accountId), key)
  return key
}

function saveLocalAccountIds(
  { secureStorage }: StorageServices,
  accountIds: string[],
): Promise<void> {
  if (accountIds.length === 0) return secureStorage.deleteItem(ACCOUNT_IDS_KEY)
  return secureStorage.setItem(ACCOUNT_IDS_KEY, accountIds.join(','))
}

function getKeyName(accountId: string): string {
  return `databaseKey.${accountId}`
}

function getFileName(accountId: string): string {
  return `${accountId}.db`
}
