import { sql, type SQL } from 'drizzle-orm'

import type { Session } from '@/mobile/domain/session/session'

/** The values of `type` that the index `sessions_results` holds. */
export const RESULT_TYPES: Session['type'][] = ['plan', 'test', 'extra']

/** "~" sorts after every character of a date. */
export const hasDatePrefix = (prefix: string | SQL): SQL => sql`local_date between ${prefix} and ${prefix} || '~'`

/** Each of `subqueries` keeps its own `order by` and `limit`. */
export const buildUnionAll = (subqueries: SQL[]): SQL =>
  sql.join(
    subqueries.map(subquery => sql`select * from (${subquery})`),
    sql` union all `
  )
