import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import pLimit from 'p-limit'

import type { SqlDriver } from '@/mobile/services/sql-driver/sql-driver'

import { applyMigrations } from './migrations'
import { createExecutor, createHandle, type ExecuteSql } from './sql-executor'
import { throwStorageError } from './storage-error'

/** The handle that every DAO function takes. It is valid only inside `runTransaction`. */
export type Transaction = SqliteRemoteDatabase

type Operation<Result> = (transaction: Transaction) => Promise<Result>

export type Database = {
  /** Runs `operation` atomically, after every earlier transaction. Awaiting a nested call deadlocks. */
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>
}

const READ_STATEMENT_PATTERN = /^\s*select\b/i

/**
 * Sends `begin` only before the first write. The queue already isolates operations on the one connection, and each
 * statement costs a round trip to another thread.
 */
const runAtomically = async <Result>(executeSql: ExecuteSql, operation: Operation<Result>): Promise<Result> => {
  let beginRequest: Promise<unknown> | undefined
  const handle = createHandle(async (query, params) => {
    if (!READ_STATEMENT_PATTERN.test(query)) await (beginRequest ??= executeSql('begin'))
    return executeSql(query, params)
  })
  try {
    const result = await operation(handle)
    if (beginRequest) await executeSql('commit')
    return result
  } catch (error) {
    if (beginRequest) await executeSql('rollback')
    throw error
  }
}

/** Opens and migrates the database. Rejects with an `AppError` and leaves the file as it was when it cannot. */
export const openDatabase = async (sqlDriver: SqlDriver): Promise<Database> => {
  const executeSql = createExecutor(await sqlDriver.openConnection().catch(throwStorageError))
  // Overwrites deleted rows, so that "Delete all data" leaves nothing readable in the file.
  await executeSql('pragma secure_delete = on')
  await applyMigrations(executeSql)
  await executeSql('pragma foreign_keys = on')

  const enqueueTask = pLimit(1)
  return { runTransaction: operation => enqueueTask(() => runAtomically(executeSql, operation)) }
}
