import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import type { SQLiteDatabase } from 'expo-sqlite'

import type { DatabaseFiles } from '../services/databaseFiles'
import { createSqlConnection } from './sqlConnection'

const RAW_KEY_PATTERN = /^[0-9a-f]{64}$/i

export const nativeDatabaseFiles: DatabaseFiles = {
  async open(fileName, key) {
    if (!RAW_KEY_PATTERN.test(key)) {
      throw new Error(`key must be 64 hexadecimal digits, got ${key.length} characters`)
    }

    const database = await openDatabaseAsync(fileName)
    try {
      await applyKey(database, key)
      // This is the first read of the file, so a wrong key fails here.
      await database.execAsync('PRAGMA journal_mode = WAL')
    } catch (error) {
      await database.closeAsync()
      throw error
    }
    return createSqlConnection(database)
  },

  async delete(fileName) {
    // `deleteDatabaseAsync` rejects for an absent file, on iOS with the same code as for a real
    // failure. Opening creates the file, so every remaining rejection is a failure.
    const database = await openDatabaseAsync(fileName)
    await database.closeAsync()
    // Also deletes the -wal, -shm and -journal files.
    await deleteDatabaseAsync(fileName)
  },
}

async function applyKey(database: SQLiteDatabase, key: string): Promise<void> {
  // The x'…' form is a raw key, which skips SQLCipher's slow passphrase derivation.
  await database.execAsync(`PRAGMA key = "x'${key}'"`)

  // Plain SQLite ignores `PRAGMA key` and would write an unencrypted file.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('PRAGMA cipher_version returned no row: build expo-sqlite with useSQLCipher')
  }
}
