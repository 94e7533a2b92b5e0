import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import Sqlite from 'better-sqlite3'

import { sandboxDirectory } from './file-system'

type Handle = { databasePath: string; connection: Sqlite.Database; referenceCount: number }

const databaseDirectory = path.join(sandboxDirectory, 'files/SQLite')
const wrappers: NativeDatabase[] = []

/** `SQLiteModule.kt`: without `useNewConnection`, every wrapper of a path shares one handle. */
class NativeDatabase {
  handle: Handle

  constructor(databasePath: string, { useNewConnection = false }) {
    const sharedHandle = useNewConnection ? undefined : listOpenWrappers(databasePath)[0]?.handle
    this.handle = sharedHandle ?? { databasePath, connection: new Sqlite(databasePath), referenceCount: 0 }
    this.handle.referenceCount++
    // SQLite's own default, which better-sqlite3 changes.
    if (!sharedHandle) this.handle.connection.pragma('foreign_keys = OFF')
    wrappers.push(this)
  }

  async initAsync() {}

  async closeAsync() {
    if (--this.handle.referenceCount === 0) this.handle.connection.close()
  }

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.prepared = this.handle.connection.prepare(source)
  }
}

/** `runAsync` steps once, and `getAllAsync` returns the remaining rows. */
class NativeStatement {
  prepared!: Sqlite.Statement
  rows: unknown[] = []

  async runAsync(_database: NativeDatabase, params: Record<number, unknown>) {
    if (this.prepared.reader) this.rows = this.prepared.raw().all(Object.values(params))
    else this.prepared.run(Object.values(params))
    return { firstRowValues: this.rows.shift() ?? [] }
  }

  async getAllAsync() {
    return this.rows.splice(0)
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : []
  }

  async finalizeAsync() {}
}

const listOpenWrappers = (databasePath: string) =>
  wrappers.filter(({ handle }) => handle.databasePath === databasePath && handle.connection.open)

/** better-sqlite3 cannot back up into an open connection, so `handle` gets a new one with the same settings. */
const replacePages = (handle: Handle, pages: Buffer) => {
  const { connection, databasePath } = handle
  const foreignKeys = connection.pragma('foreign_keys', { simple: true })
  connection.close()
  if (!connection.memory) writeFileSync(databasePath, pages)
  handle.connection = new Sqlite(connection.memory ? pages : databasePath)
  handle.connection.pragma(`foreign_keys = ${foreignKeys}`)
}

const APP_DATABASE_PATH = path.join(databaseDirectory, 'upfold.db')

export const sqliteModule = {
  defaultDatabaseDirectory: databaseDirectory,
  ensureDatabasePathExistsAsync: async () => void mkdirSync(databaseDirectory, { recursive: true }),
  backupDatabaseAsync: async (destination: NativeDatabase, _schemaName: string, source: NativeDatabase) => {
    // The backup API starts by reading both headers.
    for (const { handle } of [source, destination]) handle.connection.pragma('schema_version')
    replacePages(destination.handle, source.handle.connection.serialize())
  },
  NativeDatabase,
  NativeStatement,
}

export const getOpenConnectionCount = () => listOpenWrappers(APP_DATABASE_PATH).length

/** `NativeDatabase.kt`: a collected wrapper closes its handle whatever the reference count. The newest is retained. */
export const collectDatabaseWrappers = () => {
  for (const { handle } of listOpenWrappers(APP_DATABASE_PATH).slice(0, -1)) handle.connection.close()
}

/** Reads committed rows through a connection of its own. */
export const queryDatabase = (query: string) => {
  const connection = new Sqlite(APP_DATABASE_PATH, { readonly: true })
  try {
    return connection.prepare(query).all()
  } finally {
    connection.close()
  }
}

export const zeroDatabaseHeader = () => writeFileSync(APP_DATABASE_PATH, Buffer.alloc(100), { flag: 'r+' })

export const findFilesContaining = (text: string) =>
  readdirSync(databaseDirectory).filter(name => readFileSync(path.join(databaseDirectory, name)).includes(text))

export const closeDatabases = () => {
  for (const { handle } of wrappers) handle.connection.close()
}
