import pLimit from 'p-limit'

import { AppError } from '@/mobile/domain/app-error'
import type { Services } from '@/mobile/services/services'
import { COPY_NAMES, type DatabaseName } from '@/mobile/services/sql-driver/sql-driver'

import { applyMigrations } from './migrations'
import { assertIntegrity, findCopyTime, saveAsLiveFile, saveCopy, withSnapshot, type Snapshot } from './snapshot'
import { createExecutor, createHandle, type DatabaseHandle } from './sql-executor'
import { throwStorageError } from './storage-error'

/** The handle that every DAO function takes. It is valid only inside `runTransaction` or `withSnapshot`. */
export type Transaction = DatabaseHandle

export type Database = {
  /** Runs `operation` atomically, after every earlier transaction. Awaiting a nested call deadlocks. */
  runTransaction: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>
  /** A null `source` is an empty database. Transactions wait only while the live file's pages are read. */
  withSnapshot: <Result>(
    source: DatabaseName | null,
    operation: (snapshot: Snapshot) => Promise<Result>
  ) => Promise<Result>
  /** Sets the live file aside, and writes `snapshot` as the new one. */
  replaceLiveFile: (snapshot: Snapshot) => Promise<void>
  deleteAllFiles: () => Promise<void>
}

type DatabaseServices = Pick<Services, 'clock' | 'crashReporter' | 'sqlDriver'>

/** An empty live file beside a copy has been lost, or its replacement was interrupted. It is not a new install. */
const assertNoCopies = async ({ sqlDriver }: DatabaseServices): Promise<void> => {
  for (const name of COPY_NAMES) {
    if ((await findCopyTime(sqlDriver, name)) !== null) {
      throw new AppError('databaseCorrupt', `the live file is empty, but ${name} exists`)
    }
  }
}

/** A failure does not stop the migration, which is atomic without the copy. */
const saveUnmigratedCopy = ({ clock, crashReporter, sqlDriver }: DatabaseServices): Promise<void> =>
  withSnapshot(sqlDriver.openInMemory('live'), async snapshot => {
    await assertIntegrity(snapshot)
    await saveCopy(sqlDriver, snapshot, 'earlierCopy', clock.getTime())
  }).catch((error: unknown) => crashReporter.reportError(error, 'database.saveUnmigratedCopy'))

const openLiveFile = async (services: DatabaseServices): Promise<DatabaseHandle> => {
  const executeSql = createExecutor(await services.sqlDriver.openConnection().catch(throwStorageError))
  // Overwrites deleted rows, so that a deleted session is not readable in the file or in later copies.
  await executeSql('pragma secure_delete = on')
  await applyMigrations(executeSql, {
    beforeMigration: isEmpty => (isEmpty ? assertNoCopies(services) : saveUnmigratedCopy(services)),
  })
  return createHandle(executeSql)
}

/** The first transaction opens and migrates the live file. When that fails, the next one tries again. */
export const createDatabase = (services: DatabaseServices): Database => {
  const { sqlDriver } = services
  const enqueueTask = pLimit(1)
  let handle: DatabaseHandle | null = null

  return {
    runTransaction: operation =>
      enqueueTask(async () => (handle ??= await openLiveFile(services)).transaction(operation)),
    withSnapshot: (source, operation) =>
      withSnapshot(
        source === 'live' ? enqueueTask(() => sqlDriver.openInMemory(source)) : sqlDriver.openInMemory(source),
        operation
      ),
    replaceLiveFile: snapshot =>
      enqueueTask(async () => {
        handle = null
        await sqlDriver.setAsideLiveFile().catch(throwStorageError)
        await saveAsLiveFile(snapshot)
      }),
    deleteAllFiles: () =>
      enqueueTask(() => {
        handle = null
        return sqlDriver.deleteAllFiles().catch(throwStorageError)
      }),
  }
}
