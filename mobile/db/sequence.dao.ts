import { sql } from 'drizzle-orm'

import { getElementAt } from '@/mobile/domain/arrays'

import type { Transaction } from './database'

/**
 * The next number of the sequence that sessions and choices share. SQLite keeps the highest key that each
 * `autoincrement` table has ever held, so a deletion never frees a number.
 */
export const getNextSequence = async (transaction: Transaction): Promise<number> =>
  getElementAt(await transaction.values<[number]>(sql`select coalesce(max(seq), 0) + 1 from sqlite_sequence`), 0)[0]
