import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'

import bundledMigrations from '@/drizzle/migrations'
import { AppError } from '@/mobile/domain/app-error'

import { createHandle, type ExecuteSql } from './sql-executor'

/** The timestamp of the newest applied migration, or 0 for a new database. */
const readSchemaVersion = async (executeSql: ExecuteSql): Promise<number> => {
  const tables = await executeSql(`select 1 from sqlite_master where name = '__drizzle_migrations'`)
  if (tables.length === 0) return 0
  const rows = await executeSql('select max(created_at) from __drizzle_migrations')
  return Number(rows[0]?.[0] ?? 0)
}

const assertForeignKeys = async (executeSql: ExecuteSql): Promise<void> => {
  const violations = await executeSql('pragma foreign_key_check')
  if (violations.length > 0) {
    throw new AppError('databaseCorrupt', `foreign_key_check found ${violations.length} violations`)
  }
}

/**
 * Applies every pending migration in one transaction, and may leave `foreign_keys` off. A migration that rebuilds a
 * table drops it, which would cascade to its children, and the pragma has no effect inside a transaction.
 */
export const applyMigrations = async (executeSql: ExecuteSql, migrations = bundledMigrations): Promise<void> => {
  const storedVersion = await readSchemaVersion(executeSql)
  const bundledVersion = Math.max(...migrations.journal.entries.map(({ when }) => when))
  if (storedVersion > bundledVersion) {
    throw new AppError('databaseNewer', `schema version ${storedVersion} is above ${bundledVersion}`)
  }
  if (storedVersion === bundledVersion) return
  await executeSql('pragma foreign_keys = off')
  const handle = createHandle(async (query, params) => {
    if (query === 'commit') await assertForeignKeys(executeSql)
    return executeSql(query, params)
  })
  // The migrator uses only the dialect and the session, which the proxy driver provides too.
  await migrate(handle as unknown as ExpoSQLiteDatabase, migrations)
}
