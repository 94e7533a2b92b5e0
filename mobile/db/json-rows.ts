import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Transaction } from './database'

// Drizzle and the native bridge both have a cost for each value, which dominates an export or a restore. These
// functions move rows as JSON text instead. They support text, numeric and boolean columns.

/** The JSON text of a row, with the keys of `columns`. */
export const buildJsonObject = (columns: Record<string, Column>): SQL<string> => {
  const members = Object.entries(columns).map(([key, { name, dataType }]) => {
    if (dataType === 'boolean') return `'${key}', json(iif(${name}, 'true', 'false'))`
    // One flipped bit turns text into a blob, for which `json_object` would fail the whole statement.
    return dataType === 'string' ? `'${key}', cast(${name} as text)` : `'${key}', ${name}`
  })
  return sql<string>`json_object(${sql.raw(members.join())})`
}

/** Runs a `query` that selects one `json_group_array`, and parses that array. */
export const selectJsonArray = async <Element>(transaction: Transaction, query: SQL): Promise<Element[]> =>
  (await transaction.values<[string]>(query)).flatMap(([json]) => JSON.parse(json) as Element[])

/** Inserts `rows` in order, with one statement and one parameter. An omitted value is stored as null. */
export const insertJsonRows = async <Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][]
): Promise<void> => {
  const columns = Object.entries<Column>(getTableColumns(table))
  const columnNames = sql.raw(columns.map(([, { name }]) => name).join())
  const elements = sql.raw(columns.map((_, index) => `value ->> ${index}`).join())
  const json = JSON.stringify(rows.map((row: Record<string, unknown>) => columns.map(([key]) => row[key])))
  await transaction.run(sql`insert into ${table} (${columnNames}) select ${elements} from json_each(${json})`)
}
