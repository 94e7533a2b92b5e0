export type SqlValue = string | number | null

export type SqlConnection = {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  executeSql: (query: string, params: SqlValue[]) => Promise<unknown[][]>
}

export type SqlDriver = {
  openConnection: () => Promise<SqlConnection>
}
