// The phone cannot read the migration files, so their statements are bundled as JSON.
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { writeFileSync } from 'node:fs'

const migrations = readMigrationFiles({ migrationsFolder: 'src/storage/migrations' })
const statementLists = migrations.map(({ sql }) => sql.map((statement) => statement.trim()))

writeFileSync(
  'src/storage/migrations.generated.json',
  `${JSON.stringify(statementLists, null, 2)}\n`,
)
