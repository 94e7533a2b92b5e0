import { is } from 'drizzle-orm'
import { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Transaction } from './database'
import * as schema from './schema'

/** Children go first, which spares SQLite a foreign-key action for each session. */
export const deleteTrainingHistory = async (transaction: Transaction): Promise<void> => {
  for (const table of [schema.badgeAwards, schema.setRecords, schema.sessions]) await transaction.delete(table)
}

export const deleteAllRows = async (transaction: Transaction): Promise<void> => {
  await deleteTrainingHistory(transaction)
  for (const table of Object.values(schema)) if (is(table, SQLiteTable)) await transaction.delete(table)
}
