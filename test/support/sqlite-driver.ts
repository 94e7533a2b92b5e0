import Sqlite from 'better-sqlite3'

import type { CopyName, SqlDriver, SqlValue } from '@/mobile/services/sql-driver/sql-driver'

/** Runs before each statement on the live file. An error that it throws becomes the statement's error. */
type StatementHook = (query: string, params: SqlValue[]) => void

/** Runs before each call that changes a file: a commit, a save, a rename or a deletion. */
type WriteHook = (operation: string) => void

export type TestSqlDriver = SqlDriver & {
  readonly connection: Sqlite.Database
  copyFiles: Map<CopyName, Buffer>
  /** Connections to the files that were set aside. */
  setAsideFiles: Sqlite.Database[]
  setStatementHook: (hook: StatementHook | null) => void
  setWriteHook: (hook: WriteHook | null) => void
  /** An open transaction is lost, and the calls of earlier connections never settle. */
  killProcess: () => void
  /** The rows of every table of the app, by table name. */
  dumpTables: () => Record<string, unknown[]>
}

const runStatement = (connection: Sqlite.Database, query: string, params: SqlValue[]) => {
  const statement = connection.prepare<[SqlValue[]], unknown[]>(query)
  if (statement.reader) return statement.raw().all(params)
  statement.run(params)
  return []
}

/** Like SQLite's backup API, it rejects a damaged header and copies any other page as it is. */
const readPages = (connection: Sqlite.Database) => {
  connection.pragma('schema_version')
  return connection.serialize()
}

/** Real SQLite on a file path or a serialized database. The copies and a replaced live file are held in memory. */
export const createSqliteDriver = (
  source: string | Buffer = ':memory:',
  initialCopies?: TestSqlDriver['copyFiles']
): TestSqlDriver => {
  let connection = new Sqlite(source)
  const copyFiles = new Map(initialCopies)
  const setAsideFiles: Sqlite.Database[] = []
  let statementHook: StatementHook | null = null
  let writeHook: WriteHook | null = null
  let processNumber = 0

  /** Never settles if the hook kills the process. */
  const runWrite = async <Result>(operation: string, write: () => Result): Promise<Result> => {
    const ownProcessNumber = processNumber
    writeHook?.(operation)
    return ownProcessNumber === processNumber ? write() : new Promise(() => {})
  }

  return {
    get connection() {
      return connection
    },
    copyFiles,
    setAsideFiles,
    setStatementHook: hook => {
      statementHook = hook
    },
    setWriteHook: hook => {
      writeHook = hook
    },
    killProcess: () => {
      processNumber += 1
      if (connection.inTransaction) connection.exec('rollback')
    },
    dumpTables: () => {
      const query = `select name from sqlite_master where type = 'table' and name not glob '__*' and name != 'sqlite_sequence'`
      const tableNames = connection.prepare<[], string>(query).pluck().all()
      return Object.fromEntries(tableNames.map(name => [name, connection.prepare(`select * from ${name}`).all()]))
    },
    openConnection: async () => {
      const ownProcessNumber = processNumber
      // expo-sqlite's default, which better-sqlite3 overrides.
      connection.pragma('foreign_keys = off')
      return {
        executeSql: async (query, params) => {
          if (ownProcessNumber !== processNumber) return new Promise(() => {})
          statementHook?.(query, params)
          const run = () => runStatement(connection, query, params)
          return query === 'commit' ? runWrite(query, run) : run()
        },
      }
    },
    openInMemory: async sourceName => {
      const bytes = sourceName === 'live' ? readPages(connection) : sourceName && copyFiles.get(sourceName)
      const memory = new Sqlite(bytes?.length ? bytes : ':memory:')
      memory.pragma('foreign_keys = off')
      return {
        executeSql: async (query, params) => runStatement(memory, query, params),
        saveAs: name =>
          runWrite(`save ${name}`, () => {
            if (name === 'live') return void (connection = new Sqlite(memory.serialize()))
            const replacedBytes = copyFiles.get(name)
            if (replacedBytes?.[0] === 0) throw new Error('file is not a database')
            copyFiles.set(name, memory.serialize())
          }),
        close: async () => void memory.close(),
      }
    },
    setAsideLiveFile: () =>
      runWrite('set aside', () => {
        setAsideFiles.push(connection)
        connection = new Sqlite()
      }),
    deleteCopy: name => runWrite(`delete ${name}`, () => void copyFiles.delete(name)),
    deleteAllFiles: async () => {
      await runWrite('delete copies', () => {
        copyFiles.clear()
        setAsideFiles.length = 0
      })
      await runWrite('delete live', () => {
        connection.close()
        connection = new Sqlite()
      })
    },
  }
}
