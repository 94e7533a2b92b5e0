import { desc, sql } from 'drizzle-orm'

import type { Transaction } from './database'
import { sessions } from './schema'
import type { SessionRow } from './session-rows'

const ENTRY_COLUMNS = {
  id: sessions.id,
  sequence: sessions.sequence,
  localDate: sessions.localDate,
  startedAt: sessions.startedAt,
  type: sessions.type,
  kind: sessions.kind,
  status: sessions.status,
  passed: sessions.passed,
  week: sessions.week,
  day: sessions.day,
  totalReps: sessions.totalReps,
}

export type HistoryEntry = Pick<SessionRow, keyof typeof ENTRY_COLUMNS>
export type HistoryCursor = Pick<SessionRow, 'localDate' | 'startedAt' | 'sequence'>

/** The newest `limit` entries before `cursor`. Keyset paging keeps the cost independent of the history's length. */
export const listHistoryEntries = (
  transaction: Transaction,
  cursor: HistoryCursor | null,
  limit: number
): Promise<HistoryEntry[]> => {
  const sortKey = sql`(${sessions.localDate}, ${sessions.startedAt}, ${sessions.sequence})`
  return transaction
    .select(ENTRY_COLUMNS)
    .from(sessions)
    .where(cursor ? sql`${sortKey} < (${cursor.localDate}, ${cursor.startedAt}, ${cursor.sequence})` : undefined)
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt), desc(sessions.sequence))
    .limit(limit)
}
