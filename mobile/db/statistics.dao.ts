import { between, count, gte, sql, type SQL } from 'drizzle-orm'

import { getElementAt } from '@/mobile/domain/arrays'
import { BUCKET_KEY_LENGTHS, type DateRange, type Period } from '@/mobile/domain/progress/periods'
import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import type { DayTotals } from '@/mobile/domain/progress/week-days'
import type { LocalDate } from '@/mobile/domain/time/local-date'

import type { Transaction } from './database'
import { selectJsonArray } from './json-rows'
import { IS_COMPLETED, IS_COMPLETED_PLAN, sessions } from './schema'
import { hasDatePrefix } from './sql-fragments'

// Reps and the best set include every stored rep; the counts include completed sessions only.
const TOTALS_COLUMNS = {
  totalReps: sql<number>`coalesce(sum(${sessions.totalReps}), 0)`,
  bestSetReps: sql<number>`coalesce(max(${sessions.bestSetReps}), 0)`,
  sessionCount: sql<number>`count(*) filter (where ${IS_COMPLETED})`,
  planSessionCount: sql<number>`count(*) filter (where ${IS_COMPLETED_PLAN})`,
  averageReps: sql<number>`coalesce(round(avg(${sessions.totalReps}) filter (where ${IS_COMPLETED})), 0)`,
}

export type Totals = Record<keyof typeof TOTALS_COLUMNS, number>
type RepTotals = Pick<Totals, 'totalReps' | 'bestSetReps'>
export type DatedReps = { date: LocalDate; reps: number }

const isInRange = ({ startDate, endDate }: DateRange): SQL => between(sessions.localDate, startDate, endDate)

export const getRangeTotals = async (transaction: Transaction, range: DateRange): Promise<Totals> =>
  getElementAt(await transaction.select(TOTALS_COLUMNS).from(sessions).where(isInRange(range)), 0)

/** One entry for each date of `range` that has a session. */
export const listDayTotals = (transaction: Transaction, range: DateRange): Promise<DayTotals[]> => {
  const { planSessionCount: workoutCount, totalReps } = TOTALS_COLUMNS
  return transaction
    .select({ localDate: sessions.localDate, workoutCount, totalReps })
    .from(sessions)
    .where(isInRange(range))
    .groupBy(sessions.localDate)
}

/** As a subquery of its own, `max` reads only the end of the index. */
const selectRepTotals = async (transaction: Transaction, whereClause?: SQL): Promise<RepTotals> => {
  const source = sql`from sessions indexed by sessions_by_reps ${whereClause}`
  const rows = await transaction.values<[number | null, number | null]>(
    sql`select (select sum(total_reps) ${source}), (select max(best_set_reps) ${source})`
  )
  const [totalReps, bestSetReps] = getElementAt(rows, 0)
  return { totalReps: totalReps ?? 0, bestSetReps: bestSetReps ?? 0 }
}

export const getAllTimeTotals = (transaction: Transaction): Promise<RepTotals> => selectRepTotals(transaction)

export const getTotalsBeforeSession = (transaction: Transaction, sessionId: string): Promise<RepTotals> =>
  selectRepTotals(transaction, sql`where sequence < (select sequence from sessions where id = ${sessionId})`)

export const countPlanSessions = (transaction: Transaction): Promise<number> =>
  transaction.$count(sessions, IS_COMPLETED_PLAN)

/** One entry for each bucket of `period`, dated at the bucket's start. */
export const listBucketReps = async (transaction: Transaction, period: Period): Promise<DatedReps[]> => {
  const keyLength = BUCKET_KEY_LENGTHS[period.bucketUnit]
  const bucketKeys = period.bucketStartDates.map(date => date.slice(0, keyLength))
  // One index range for each bucket, which needs no sort.
  const rows = await transaction.values<[number]>(sql`
    select (select coalesce(sum(total_reps), 0) from sessions where ${hasDatePrefix(sql`value`)})
    from json_each(${JSON.stringify(bucketKeys)}) order by key`)
  return period.bucketStartDates.map((date, index) => ({ date, reps: getElementAt(rows, index)[0] }))
}

/** The dates of the first and the last session, or null without any. */
export const findHistoryRange = async (transaction: Transaction): Promise<DateRange | null> => {
  const source = sql`from sessions indexed by sessions_by_date`
  const rows = await transaction.values<[LocalDate | null, LocalDate | null]>(
    sql`select (select min(local_date) ${source}), (select max(local_date) ${source})`
  )
  const [startDate, endDate] = getElementAt(rows, 0)
  return startDate === null || endDate === null ? null : { startDate, endDate }
}

export const listFullWeekIndexes = (transaction: Transaction): Promise<number[]> => {
  const fullWeeks = transaction
    .select({ weekIndex: sessions.weekIndex })
    .from(sessions)
    .where(IS_COMPLETED_PLAN)
    .groupBy(sessions.weekIndex)
    .having(gte(count(), SESSIONS_PER_STREAK_WEEK))
  // One JSON value crosses the native bridge faster than a row per week.
  return selectJsonArray(transaction, sql`select json_group_array(week_index) from ${fullWeeks}`)
}
