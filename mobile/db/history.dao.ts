import { and, desc, sql } from 'drizzle-orm'

import type { FirstAttainment } from '@/mobile/domain/progress/record-chain'
import type { LocalDate, MonthKey } from '@/mobile/domain/time/local-date'

import type { Transaction } from './database'
import { buildJsonObject, selectJsonArray } from './json-rows'
import { IS_COMPLETED, sessions } from './schema'
import type { SessionRow } from './session-rows'
import { hasDatePrefix } from './sql-fragments'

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
export const listHistoryEntries = async (
  transaction: Transaction,
  { cursor, localDate, monthKey }: { cursor?: HistoryCursor | null; localDate?: LocalDate; monthKey?: MonthKey },
  limit: number
): Promise<HistoryEntry[]> => {
  const sortKey = sql`(${sessions.localDate}, ${sessions.startedAt}, ${sessions.sequence})`
  const datePrefix = localDate ?? monthKey
  const isBeforeCursor = cursor && sql`${sortKey} < (${cursor.localDate}, ${cursor.startedAt}, ${cursor.sequence})`
  const rows = await transaction
    .select({ json: buildJsonObject(ENTRY_COLUMNS) })
    .from(sessions)
    .where(and(isBeforeCursor ?? undefined, datePrefix ? hasDatePrefix(datePrefix) : undefined))
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt), desc(sessions.sequence))
    .limit(limit)
  return rows.map(({ json }) => JSON.parse(json) as HistoryEntry)
}

/** Takes three index seeks for each distinct best set, however long the history is. */
export const listFirstAttainments = (transaction: Transaction): Promise<FirstAttainment[]> => {
  const query = sql`
    select json_group_array(json_object(
      'reps', reps, 'sequence', (select min(sequence) from sessions where best_set_reps = reps),
      'date', (select local_date from sessions where best_set_reps = reps order by sequence limit 1)
    )) from (
      with recursive best_sets(reps) as (
        select max(best_set_reps) from sessions
        union all
        select (select max(best_set_reps) from sessions where best_set_reps < reps) from best_sets where reps > 0
      ) select reps from best_sets where reps > 0
    )`
  return selectJsonArray(transaction, query)
}

/** As in Progress, the reps include every stored rep, and the count includes completed sessions only. */
type MonthTotals = { sessionCount: number; totalReps: number }

export const getMonthTotals = async (
  transaction: Transaction,
  monthKeys: readonly MonthKey[]
): Promise<Record<MonthKey, MonthTotals>> => {
  const rows = await transaction.values<[MonthKey, string]>(sql`
    select value, (
      select json_object('sessionCount', count(*) filter (where ${IS_COMPLETED}), 'totalReps', coalesce(sum(total_reps), 0))
      from sessions where ${hasDatePrefix(sql`value`)}
    ) from json_each(${JSON.stringify([...new Set(monthKeys)])})`)
  return Object.fromEntries(rows.map(([monthKey, json]) => [monthKey, JSON.parse(json) as MonthTotals]))
}

type CalendarDay = MonthTotals & { localDate: LocalDate; hasTest: boolean; hasRecord: boolean }

/** The days of a month that have a session. */
export const listCalendarDays = (
  transaction: Transaction,
  monthKey: MonthKey,
  recordSequences: number[]
): Promise<CalendarDay[]> =>
  transaction
    .select({
      localDate: sessions.localDate,
      sessionCount: sql<number>`count(*) filter (where ${IS_COMPLETED})`,
      totalReps: sql<number>`sum(${sessions.totalReps})`,
      hasTest: sql`max(type = 'test' and ${IS_COMPLETED})`.mapWith(Boolean),
      hasRecord: sql`max(sequence in (select value from json_each(${JSON.stringify(recordSequences)})))`.mapWith(
        Boolean
      ),
    })
    .from(sessions)
    .where(hasDatePrefix(monthKey))
    .groupBy(sessions.localDate)
