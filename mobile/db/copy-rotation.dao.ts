import { sql } from 'drizzle-orm'

import type { Transaction } from './database'

// The flag is the file header's `user_version`, which commits with its transaction.

/** Whether the latest copy holds replaced data, and has yet to become the earlier copy. */
export const isRotationPending = async (transaction: Transaction): Promise<boolean> =>
  (await transaction.values<[number]>(sql`pragma user_version`))[0]?.[0] === 1

export const setRotationPending = async (transaction: Transaction, isPending: boolean): Promise<void> => {
  await transaction.run(isPending ? sql`pragma user_version = 1` : sql`pragma user_version = 0`)
}
