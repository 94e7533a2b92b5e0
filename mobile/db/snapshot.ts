import { AppError } from '@/mobile/domain/app-error'
import type { CopyName, DatabaseName, MemoryConnection, SqlDriver } from '@/mobile/services/sql-driver/sql-driver'

import { countOrphanRows } from './migrations'
import { createExecutor, createHandle, type DatabaseHandle, type ExecuteSql } from './sql-executor'
import { ignoreCorruption, isCorruptionError, throwStorageError } from './storage-error'

/** A database in memory. Checking, migrating or changing it leaves its source file as it is. */
export type Snapshot = { executeSql: ExecuteSql; handle: DatabaseHandle; saveAs: (name: DatabaseName) => Promise<void> }

/** Exists only in a copy, and holds its time. */
const COPY_TABLE = '__device_copy'

/** Runs `operation` on the result of `SqlDriver.openInMemory`, then frees it. */
export const withSnapshot = async <Result>(
  request: Promise<MemoryConnection>,
  operation: (snapshot: Snapshot) => Promise<Result>
): Promise<Result> => {
  const connection = await request.catch(throwStorageError)
  const executeSql = createExecutor(connection)
  const saveAs: Snapshot['saveAs'] = name => connection.saveAs(name).catch(throwStorageError)
  return operation({ executeSql, handle: createHandle(executeSql), saveAs }).finally(connection.close)
}

/** Reads every page, so it also finds the damage that queries do not report, such as an index that lacks rows. */
export const assertIntegrity = async ({ executeSql }: Snapshot): Promise<void> => {
  const rows = await executeSql('pragma integrity_check(1)')
  if (rows[0]?.[0] !== 'ok') throw new AppError('databaseCorrupt', 'integrity_check failed')
  if ((await countOrphanRows(executeSql)) > 0) throw new AppError('databaseCorrupt', 'foreign_key_check failed')
}

/** Null when `snapshot` does not come from a copy. */
export const readCopyTime = async ({ executeSql }: Snapshot): Promise<number | null> => {
  const tables = await executeSql('select 1 from sqlite_master where name = ?', [COPY_TABLE])
  const rows = tables.length > 0 ? await executeSql(`select created_at from ${COPY_TABLE}`) : []
  return rows[0] ? Number(rows[0][0]) : null
}

/** Null when the copy is missing or cannot be opened. */
export const findCopyTime = (sqlDriver: SqlDriver, name: CopyName): Promise<number | null> =>
  withSnapshot(sqlDriver.openInMemory(name), readCopyTime).catch(ignoreCorruption)

/** A snapshot of another copy keeps that copy's time. */
export const saveCopy = async (
  sqlDriver: SqlDriver,
  snapshot: Snapshot,
  name: CopyName,
  now: number
): Promise<void> => {
  await snapshot.executeSql(`create table if not exists ${COPY_TABLE} as select ? as created_at`, [now])
  try {
    await snapshot.saveAs(name)
  } catch (error) {
    if (!isCorruptionError(error)) throw error
    // SQLite does not overwrite a file whose header is damaged.
    await sqlDriver.deleteCopy(name).catch(throwStorageError)
    await snapshot.saveAs(name)
  }
}

export const saveAsLiveFile = async (snapshot: Snapshot): Promise<void> => {
  await snapshot.executeSql(`drop table if exists ${COPY_TABLE}`)
  await snapshot.saveAs('live')
}
