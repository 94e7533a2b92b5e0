import { between, sql } from 'drizzle-orm'

import type { DateRange } from '@/mobile/domain/progress/periods'
import type { DayTotals } from '@/mobile/domain/progress/week-days'
import type { Session } from '@/mobile/domain/session/session'

import type { Transaction } from './database'
import { IS_COMPLETED_PLAN, IS_COUNTED_RESULT, sessions } from './schema'
import { listNewestSessions } from './session.dao'

/** One entry for each date of the range that has a session. */
export const listDayTotals = (transaction: Transaction, { startDate, endDate }: DateRange): Promise<DayTotals[]> =>
  transaction
    .select({
      localDate: sessions.localDate,
      workoutCount: sql<number>`count(*) filter (where ${IS_COMPLETED_PLAN})`,
      totalReps: sql<number>`sum(${sessions.totalReps})`,
    })
    .from(sessions)
    .where(between(sessions.localDate, startDate, endDate))
    .groupBy(sessions.localDate)

/** The newest completed session of the same type that the app counted before this one. Takes one index seek. */
export const findPreviousResult = async (transaction: Transaction, { id, type }: Session): Promise<Session | null> => {
  const condition = sql`sequence = (
    select sequence from sessions indexed by sessions_results
    where ${IS_COUNTED_RESULT} and type = ${type} and sequence < (select sequence from sessions where id = ${id})
    order by sequence desc limit 1)`
  return (await listNewestSessions(transaction, condition))[0] ?? null
}
