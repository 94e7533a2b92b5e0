import { sql } from 'drizzle-orm'

import { FORECAST_SESSION_COUNT } from '@/mobile/domain/progress/forecast'
import type { SessionResult } from '@/mobile/domain/progress/trend'

import type { Transaction } from './database'
import { buildJsonObject, selectJsonArray } from './json-rows'
import { IS_COUNTED_RESULT, sessions } from './schema'
import { buildUnionAll, RESULT_TYPES } from './sql-fragments'

const RESULT_JSON = buildJsonObject({ kind: sessions.kind, passed: sessions.passed, startedAt: sessions.startedAt })

/**
 * The input of `computeForecast`, in creation order. Each session type has its own index seek and limit, so that extra
 * sets displace no workout or test.
 */
export const listForecastSessions = (transaction: Transaction): Promise<SessionResult[]> => {
  const subqueries = RESULT_TYPES.map(
    type => sql`
      select sequence from sessions indexed by sessions_results
      where ${IS_COUNTED_RESULT} and type = ${type} order by sequence desc limit ${FORECAST_SESSION_COUNT}`
  )
  const query = sql`
    select json_group_array(json_insert(${RESULT_JSON}, '$.sets', json((
      select json_group_array(json_object('actualReps', actual_reps))
      from (select actual_reps from set_records where session_id = results.id order by set_index)
    )))) from (
      select * from sessions where sequence in (${buildUnionAll(subqueries)}) order by sequence
    ) as results`
  return selectJsonArray(transaction, query)
}
