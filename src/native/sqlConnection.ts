import type { SQLiteDatabase } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '../services/databaseFiles'

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql)
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
        return await result.getAllAsync()
      } finally {
        await statement.finalizeAsync()
      }
    },
    close: () => database.closeAsync(),
  }
}
