import { sql } from 'drizzle-orm'

import { FORECAST_SESSION_COUNT } from '@/mobile/domain/progress/forecast'
import type { Session } from '@/mobile/domain/session/session'
import { SESSION_TYPES } from '@/mobile/domain/session/session-kinds'

import type { Transaction } from './database'
import { IS_COUNTED_RESULT } from './schema'
import { listNewestSessions } from './session.dao'

/** The input of `computeForecast`. One index seek for each type skips any number of imported sessions. */
export const listForecastSessions = async (transaction: Transaction): Promise<Session[]> => {
  const subqueries = SESSION_TYPES.map(
    type => sql`select * from (
      select sequence from sessions indexed by sessions_results
      where ${IS_COUNTED_RESULT} and type = ${type} order by sequence desc limit ${FORECAST_SESSION_COUNT})`
  )
  const condition = sql`sequence in (${sql.join(subqueries, sql` union all `)})`
  return (await listNewestSessions(transaction, condition, FORECAST_SESSION_COUNT)).reverse()
}
