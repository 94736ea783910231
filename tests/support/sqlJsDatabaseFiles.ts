import initSqlJs from 'sql.js'
import type { Database } from 'sql.js'

import type { DatabaseFiles } from '../../src/services/databaseFiles'

interface SqlJsDatabaseFiles extends DatabaseFiles {
  filesByName: Map<string, { key: string; database: Database; connectionCount: number }>
  /** Makes every commit fail, as a full disk does. */
  isDiskFull: boolean
}

/** Real SQLite in memory. A file outlives its connection, and opens only with its own key. */
export function createSqlJsDatabaseFiles(): SqlJsDatabaseFiles {
  const files: SqlJsDatabaseFiles = {
    filesByName: new Map(),
    isDiskFull: false,

    async open(fileName, key) {
      const { Database } = await initSqlJs()
      const file = files.filesByName.get(fileName) ?? {
        key,
        database: new Database(),
        connectionCount: 0,
      }
      if (file.key !== key) throw new Error(`file is not a database: ${fileName}`)
      files.filesByName.set(fileName, file)
      file.connectionCount += 1

      let isOpen = true
      return {
        async execute(sql, parameters) {
          if (!isOpen) throw new Error(`the connection to ${fileName} is closed`)
          if (files.isDiskFull && sql === 'commit') throw new Error('database or disk is full')
          return file.database.exec(sql, parameters)[0]?.values ?? []
        },
        async close() {
          isOpen = false
          file.connectionCount -= 1
        },
      }
    },

    async delete(fileName) {
      const file = files.filesByName.get(fileName)
      if (file?.connectionCount) throw new Error(`cannot delete the open database ${fileName}`)
      file?.database.close()
      files.filesByName.delete(fileName)
    },
  }
  return files
}
