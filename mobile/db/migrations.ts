import { sql } from 'drizzle-orm'
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import bundledMigrations from '@/drizzle/migrations'
import { AppError } from '@/mobile/domain/app-error'

/** The timestamp of the newest applied migration, or 0 for a new database. */
const readSchemaVersion = async (handle: SqliteRemoteDatabase): Promise<number> => {
  const tables = await handle.values(sql`select 1 from sqlite_master where name = '__drizzle_migrations'`)
  if (tables.length === 0) return 0
  const rows = await handle.values<[number | null]>(sql`select max(created_at) from __drizzle_migrations`)
  return rows[0]?.[0] ?? 0
}

export const applyMigrations = async (handle: SqliteRemoteDatabase): Promise<void> => {
  const storedVersion = await readSchemaVersion(handle)
  const bundledVersion = Math.max(...bundledMigrations.journal.entries.map(({ when }) => when))
  if (storedVersion > bundledVersion) {
    throw new AppError('databaseNewer', `schema version ${storedVersion} is above ${bundledVersion}`)
  }
  // The migrator uses only the dialect and the session, which the proxy driver provides too.
  if (storedVersion < bundledVersion) await migrate(handle as unknown as ExpoSQLiteDatabase, bundledMigrations)
}
