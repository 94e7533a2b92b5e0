import { getTableName, sql } from 'drizzle-orm'

import type { Transaction } from './database'
import * as schema from './schema'

/** Children first, so that dropping `sessions` runs no foreign-key action. */
const HISTORY_TABLES = [schema.badgeAwards, schema.setRecords, schema.sessions, schema.planChoices]

/** Drops and recreates the tables: with foreign keys on, `delete` removes each row from each index separately. */
export const deleteTrainingHistory = async (transaction: Transaction): Promise<void> => {
  const definitions = await transaction.values<[string]>(sql`
    select sql from sqlite_master
    where tbl_name in ${HISTORY_TABLES.map(getTableName)} and sql is not null order by rowid`)
  for (const table of HISTORY_TABLES) await transaction.run(sql`drop table ${table}`)
  for (const [definition] of definitions) await transaction.run(sql.raw(definition))
}
