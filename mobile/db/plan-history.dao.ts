import { sql, type SQL } from 'drizzle-orm'

import type { PlanHistory } from '@/mobile/domain/plan/derive-plan'
import { getColumnDays, pickPosition } from '@/mobile/domain/plan/plan'
import { getTestId, type PlanChoice } from '@/mobile/domain/plan/plan-choice'
import { RECENT_ACTIVITY_COUNT } from '@/mobile/domain/plan/plan.events'
import type { PassedDay } from '@/mobile/domain/plan/timeline'

import { listChoices } from './choice.dao'
import type { Transaction } from './database'
import { HAS_GOAL_SET, IS_COUNTED_RESULT, IS_PASSED, IS_PASSED_DAY } from './schema'
import { listNewestSessions } from './session.dao'
import { buildUnionAll, RESULT_TYPES } from './sql-fragments'

/** A later pass does not supersede these. */
const PERMANENT_CHOICE_TYPES: PlanChoice['type'][] = ['placement', 'reset', 'maintain', 'baseline']
/** Bounds the work for a trainee who goes on for years without a pass, for example with extra sets alone. */
const MAX_RESULTS_PER_TYPE = 60

/**
 * The records that `derivePlan` needs, each found by an index seek. A pass determines the position and the fit by
 * itself, so of the records before it only the permanent choices and the sets of 200 matter. With `excludedSequence`,
 * the history is that after the deletion of this session.
 */
export const getPlanHistory = async (transaction: Transaction, excludedSequence = 0): Promise<PlanHistory> => {
  const selectSequences = (indexName: string, condition: SQL, order: SQL): SQL => sql`
    select sequence from sessions indexed by ${sql.raw(indexName)}
    where ${condition} and sequence != ${excludedSequence} order by sequence ${order}`

  const newestDayPass = selectSequences('sessions_day_passes', IS_PASSED_DAY, sql`desc limit 1`)
  const { choices } = await listChoices(
    transaction,
    sql`sequence in (
      select sequence from plan_choices where type in ${PERMANENT_CHOICE_TYPES}
      union all select sequence from plan_choices where sequence > coalesce((${newestDayPass}), 0))`
  )

  const oldestNeededPass = selectSequences(
    'sessions_passes',
    IS_PASSED,
    sql`desc limit 1 offset ${RECENT_ACTIVITY_COUNT - 1}`
  )
  const recentResults = RESULT_TYPES.map(type =>
    selectSequences(
      'sessions_results',
      sql`${IS_COUNTED_RESULT} and type = ${type} and sequence >= coalesce((${oldestNeededPass}), 0)`,
      sql`desc limit ${MAX_RESULTS_PER_TYPE}`
    )
  )
  const permanentSequences = choices.flatMap(({ type, sequence }) =>
    PERMANENT_CHOICE_TYPES.includes(type) ? sequence : []
  )
  const firstGoalSets = sql`
    select (${selectSequences('sessions_goal_sets', sql`${HAS_GOAL_SET} and sequence > value`, sql`asc limit 1`)})
    from json_each(${JSON.stringify([0, ...permanentSequences])})`
  const testsOfChoices = sql`
    select sequence from sessions where id in (select value from json_each(${JSON.stringify(choices.map(getTestId))}))`
  const sequences = buildUnionAll([newestDayPass, ...recentResults, firstGoalSets, testsOfChoices])
  return { choices, sessions: await listNewestSessions(transaction, sql`sequence in (${sequences})`) }
}

/** The newest pass of each week and day. */
export const listPassedDays = async (transaction: Transaction): Promise<PassedDay[]> => {
  const rows = await transaction.values<[string | null]>(sql`
    select (
      select json_object('column', plan_column, 'week', week, 'day', day, 'round', round, 'sets', (
        select json_group_array(target_reps)
        from (select target_reps from set_records where session_id = sessions.id order by set_index)))
      from sessions indexed by sessions_passed_days
      where ${IS_PASSED_DAY} and week = value ->> 'week' and day = value ->> 'day' order by sequence desc limit 1
    ) from json_each(${JSON.stringify(getColumnDays(1).map(pickPosition))})`)
  return rows.flatMap(([json]) => (json === null ? [] : (JSON.parse(json) as PassedDay)))
}
