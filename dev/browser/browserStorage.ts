import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import type { DatabaseFiles } from '../../src/services/databaseFiles'
import { createSqlConnection } from '../../src/services/native/sqlConnection'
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
