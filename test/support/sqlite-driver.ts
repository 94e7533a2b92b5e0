import Sqlite from 'better-sqlite3'

import type { SqlDriver, SqlValue } from '@/mobile/services/sql-driver/sql-driver'

/** Runs before each statement. An error that it throws becomes the statement's error. */
type StatementHook = (query: string, params: SqlValue[]) => void

export type TestSqlDriver = SqlDriver & {
  connection: Sqlite.Database
  setStatementHook: (hook: StatementHook | null) => void
  /** The rows of every table of the app, by table name. */
  dumpTables: () => Record<string, unknown[]>
}

/**
 * Real SQLite on a file path or a serialised database. Each `openConnection` acts as a new process: an open transaction
 * is lost, and the statements of earlier connections never settle.
 */
export const createSqliteDriver = (source: string | Buffer = ':memory:'): TestSqlDriver => {
  const connection = new Sqlite(source)
  let statementHook: StatementHook | null = null
  let connectionCount = 0

  return {
    connection,
    setStatementHook: hook => {
      statementHook = hook
    },
    dumpTables: () => {
      const query = `select name from sqlite_master where type = 'table' and name not glob '__*'`
      const tableNames = connection.prepare<[], string>(query).pluck().all()
      return Object.fromEntries(tableNames.map(name => [name, connection.prepare(`select * from ${name}`).all()]))
    },
    openConnection: async () => {
      const connectionNumber = ++connectionCount
      if (connection.inTransaction) connection.exec('rollback')
      // expo-sqlite's default, which better-sqlite3 overrides.
      connection.pragma('foreign_keys = off')
      return {
        executeSql: async (query, params) => {
          if (connectionNumber !== connectionCount) return new Promise(() => {})
          statementHook?.(query, params)
          const statement = connection.prepare<[SqlValue[]], unknown[]>(query)
          if (statement.reader) return statement.raw().all(params)
          statement.run(params)
          return []
        },
      }
    },
  }
}
