export type SqlValue = string | number | null

export const COPY_NAMES = ['latestCopy', 'earlierCopy'] as const
export type CopyName = (typeof COPY_NAMES)[number]

export const DATABASE_NAMES = ['live', ...COPY_NAMES] as const
export type DatabaseName = (typeof DATABASE_NAMES)[number]

export type SqlConnection = {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  executeSql: (query: string, params: SqlValue[]) => Promise<unknown[][]>
}

export type MemoryConnection = SqlConnection & {
  /** Replaces every page of the file `name`, atomically. */
  saveAs: (name: DatabaseName) => Promise<void>
  close: () => Promise<void>
}

export type SqlDriver = {
  /** The process's one connection to the live file. */
  openConnection: () => Promise<SqlConnection>
  /** Copies the pages of `source` into an in-memory database, which is empty for null and for a missing file. */
  openInMemory: (source: DatabaseName | null) => Promise<MemoryConnection>
  /** Closes the connection, and keeps the live file under a new name. */
  setAsideLiveFile: () => Promise<void>
  deleteCopy: (name: CopyName) => Promise<void>
  /** Closes the connection. Deletes the copies and the files that were set aside, and the live file last. */
  deleteAllFiles: () => Promise<void>
}
