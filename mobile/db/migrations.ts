import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'

import bundledMigrations from '@/drizzle/migrations'
import { AppError } from '@/mobile/domain/app-error'

import { createHandle, type ExecuteSql } from './sql-executor'

type MigrationOptions = {
  migrations?: typeof bundledMigrations
  /** Called only when a migration is pending. `isEmpty` means that none has been applied. */
  beforeMigration?: (isEmpty: boolean) => Promise<void>
}

/** The timestamp of the newest applied migration, or 0 for a new database. */
const readSchemaVersion = async (executeSql: ExecuteSql): Promise<number> => {
  const tables = await executeSql(`select 1 from sqlite_master where name = '__drizzle_migrations'`)
  if (tables.length === 0) return 0
  const rows = await executeSql('select max(created_at) from __drizzle_migrations')
  return Number(rows[0]?.[0] ?? 0)
}

export const countOrphanRows = async (executeSql: ExecuteSql): Promise<number> =>
  (await executeSql('pragma foreign_key_check')).length

const runMigrator = async (executeSql: ExecuteSql, migrations: typeof bundledMigrations): Promise<void> => {
  // Rebuilding a table drops it, which would cascade to its children. The pragma has no effect inside a transaction.
  await executeSql('pragma foreign_keys = off')
  const initialOrphanCount = await countOrphanRows(executeSql)
  const handle = createHandle(async (query, params) => {
    if (query === 'commit' && (await countOrphanRows(executeSql)) > initialOrphanCount) {
      throw new AppError('unexpected', 'a migration violates a foreign key')
    }
    return executeSql(query, params)
  })
  // The migrator uses only the dialect and the session, which the proxy driver provides too.
  await migrate(handle as unknown as ExpoSQLiteDatabase, migrations)
}

/** Applies every pending migration in one transaction, then turns `foreign_keys` on. */
export const applyMigrations = async (
  executeSql: ExecuteSql,
  { migrations = bundledMigrations, beforeMigration }: MigrationOptions = {}
): Promise<void> => {
  const storedVersion = await readSchemaVersion(executeSql)
  const bundledVersion = Math.max(...migrations.journal.entries.map(({ when }) => when))
  if (storedVersion > bundledVersion) {
    throw new AppError('databaseNewer', `schema version ${storedVersion} is above ${bundledVersion}`)
  }
  if (storedVersion < bundledVersion) {
    await beforeMigration?.(storedVersion === 0)
    await runMigrator(executeSql, migrations)
  }
  await executeSql('pragma foreign_keys = on')
}
