import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import type { CopyName, SqlConnection, SqlDriver } from '../sql-driver'

export const LIVE_FILE_NAME = 'upfold.db'

/** The file operations that expo-sqlite lacks. The live file is closed before it is set aside or deleted. */
export type DatabaseFiles = Pick<SqlDriver, 'setAsideLiveFile' | 'deleteCopy' | 'deleteAllFiles'> & {
  loadCopy: (name: CopyName, destination: SQLiteDatabase) => Promise<void>
  saveCopy: (name: CopyName, source: SQLiteDatabase) => Promise<void>
}

/** By default Android shares one native handle among wrappers, and closes it when any of them is collected. */
export const openDatabaseFile = (fileName: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(fileName, { useNewConnection: true })

const createConnection = (database: SQLiteDatabase): SqlConnection => ({
  executeSql: async (query, params) => {
    const statement = await database.prepareAsync(query)
    try {
      return await (await statement.executeForRawResultAsync(params)).getAllAsync()
    } finally {
      // Finalizing repeats the statement's error in a vaguer form, which would mask the original.
      await statement.finalizeAsync().catch(() => {})
    }
  },
})

/** Calls that touch the live file must not overlap. */
export const createSqlDriver = (files: DatabaseFiles): SqlDriver => {
  let liveDatabase: SQLiteDatabase | null = null
  const openLiveFile = async (): Promise<SQLiteDatabase> => (liveDatabase ??= await openDatabaseFile(LIVE_FILE_NAME))
  const closeLiveFile = async (): Promise<void> => {
    const database = liveDatabase
    liveDatabase = null
    await database?.closeAsync()
  }

  return {
    openConnection: () => openLiveFile().then(createConnection),
    openInMemory: async source => {
      const database = await openDatabaseFile(':memory:')
      try {
        if (source === 'live') {
          await backupDatabaseAsync({ sourceDatabase: await openLiveFile(), destDatabase: database })
        } else if (source) {
          await files.loadCopy(source, database)
        }
      } catch (error) {
        await database.closeAsync()
        throw error
      }
      return {
        ...createConnection(database),
        saveAs: async name =>
          name === 'live'
            ? backupDatabaseAsync({ sourceDatabase: database, destDatabase: await openLiveFile() })
            : files.saveCopy(name, database),
        close: () => database.closeAsync(),
      }
    },
    setAsideLiveFile: () => closeLiveFile().then(files.setAsideLiveFile),
    deleteCopy: files.deleteCopy,
    deleteAllFiles: () => closeLiveFile().then(files.deleteAllFiles),
  }
}
