import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import { createSqlConnection } from '../../src/native/sqlConnection'
import type { DatabaseFiles } from '../../src/services/databaseFiles'
import type { SecureStorage } from '../../src/services/secureStorage'

export const browserDatabaseFiles: DatabaseFiles = {
  open: async (fileName) => createSqlConnection(await openDatabaseAsync(fileName)),
  delete: (fileName) => deleteDatabaseAsync(fileName),
}

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
}
