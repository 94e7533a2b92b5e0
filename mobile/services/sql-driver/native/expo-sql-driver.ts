import { Directory, File, Paths } from 'expo-file-system'
import { backupDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import type { CopyName } from '../sql-driver'
import { createSqlDriver, LIVE_FILE_NAME, openDatabaseFile } from './create-sql-driver'

/** expo-sqlite's `defaultDatabaseDirectory`, which is a bare path that expo-file-system does not accept. */
const DIRECTORY_NAME = 'SQLite'
/** Starts the name of every database file but the live one. */
const FILE_PREFIX = 'upfold-'

const COPY_FILE_NAMES: Record<CopyName, string> = {
  latestCopy: `${FILE_PREFIX}latest-copy.db`,
  earlierCopy: `${FILE_PREFIX}earlier-copy.db`,
}

/**
 * The database precedes its journal, in case the process ends between the two operations on them: SQLite discards a
 * journal with no database, but cannot roll back a database with no journal.
 */
const listDatabaseFiles = (fileName: string): File[] =>
  [fileName, `${fileName}-journal`]
    .map(name => new File(Paths.document, DIRECTORY_NAME, name))
    .filter(({ exists }) => exists)

const withCopyFile = async (name: CopyName, operation: (database: SQLiteDatabase) => Promise<void>): Promise<void> => {
  const database = await openDatabaseFile(COPY_FILE_NAMES[name])
  await operation(database).finally(() => database.closeAsync())
}

export const expoSqlDriver = createSqlDriver({
  loadCopy: (name, destDatabase) =>
    withCopyFile(name, sourceDatabase => backupDatabaseAsync({ sourceDatabase, destDatabase })),
  saveCopy: (name, sourceDatabase) =>
    withCopyFile(name, destDatabase => backupDatabaseAsync({ sourceDatabase, destDatabase })),
  setAsideLiveFile: async () => {
    const newName = `${FILE_PREFIX}damaged-${Date.now()}.db`
    for (const file of listDatabaseFiles(LIVE_FILE_NAME)) file.rename(file.name.replace(LIVE_FILE_NAME, newName))
  },
  deleteCopy: async name => {
    for (const file of listDatabaseFiles(COPY_FILE_NAMES[name])) file.delete()
  },
  deleteAllFiles: async () => {
    const entries = new Directory(Paths.document, DIRECTORY_NAME).list()
    for (const entry of entries) if (entry.name.startsWith(FILE_PREFIX)) entry.delete()
    for (const file of listDatabaseFiles(LIVE_FILE_NAME)) file.delete()
  },
})
