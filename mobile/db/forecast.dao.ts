import { sql } from 'drizzle-orm'

import { FORECAST_SESSION_COUNT } from '@/mobile/domain/progress/forecast'
import type { Session } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { Transaction } from './database'
import { IS_COUNTED_RESULT } from './schema'
import { listNewestSessions } from './session.dao'

/** One index seek for each of `types` skips any number of other sessions. */
const listNewestResults = (transaction: Transaction, types: Session['type'][]): Promise<StoredSession[]> => {
  const subqueries = types.map(
    type => sql`select * from (
      select sequence from sessions indexed by sessions_results
      where ${IS_COUNTED_RESULT} and type = ${type} order by sequence desc limit ${FORECAST_SESSION_COUNT})`
  )
  const condition = sql`sequence in (${sql.join(subqueries, sql` union all `)})`
  return listNewestSessions(transaction, condition, FORECAST_SESSION_COUNT)
}

/** The input of `computeForecast`. Extra sets have their own limit, so that they displace no workout or test. */
export const listForecastSessions = async (transaction: Transaction): Promise<Session[]> => {
  const results = await listNewestResults(transaction, ['plan', 'test'])
  const extraSets = await listNewestResults(transaction, ['extra'])
  return [...results, ...extraSets].sort((first, second) => first.sequence - second.sequence)
}
