import { count, eq, isNotNull, sql } from 'drizzle-orm'

import type { HistorySize } from '@/mobile/domain/import/history-capacity'
import type { StoredWorkout } from '@/mobile/domain/import/match-workouts'
import type { Session } from '@/mobile/domain/session/session'
import type { LocalDate } from '@/mobile/domain/time/local-date'

import type { Transaction } from './database'
import { buildJsonObject, insertJsonRows, selectJsonArray } from './json-rows'
import { sessions, setRecords } from './schema'
import { toSessionColumns, toSetRows } from './session-rows'

const { id, kind, localDate, startedAt, totalReps } = sessions
const STORED_WORKOUT_JSON = buildJsonObject({ id, kind, localDate, startedAt, totalReps })

/** The sessions that have an id or a date of `workouts`. */
export const listStoredWorkouts = (
  transaction: Transaction,
  workouts: readonly Pick<Session, 'id' | 'localDate'>[]
): Promise<StoredWorkout[]> => {
  const query = sql`
    select json_group_array(${STORED_WORKOUT_JSON}) from ${sessions}
    where ${id} in (select value from json_each(${JSON.stringify(workouts.map(workout => workout.id))}))
      or ${localDate} in (select value from json_each(${JSON.stringify(workouts.map(workout => workout.localDate))}))`
  return selectJsonArray(transaction, query)
}

export const getHistorySize = async (transaction: Transaction): Promise<HistorySize> => ({
  sessionCount: await transaction.$count(sessions),
  setCount: await transaction.$count(setRecords),
})

type StoredImport = {
  importId: string
  importedAt: number
  sessionCount: number
  totalReps: number
  firstDate: LocalDate
  lastDate: LocalDate
}

/** What remains of each import, newest first. An imported session's `lastActivityAt` is the time of its import. */
export const listImports = async (transaction: Transaction): Promise<StoredImport[]> =>
  transaction
    .select({
      importId: sql<string>`${sessions.importId}`,
      importedAt: sql<number>`min(${sessions.lastActivityAt})`,
      sessionCount: count(),
      totalReps: sql<number>`sum(${totalReps})`,
      firstDate: sql<LocalDate>`min(${localDate})`,
      lastDate: sql<LocalDate>`max(${localDate})`,
    })
    .from(sessions)
    .where(isNotNull(sessions.importId))
    .groupBy(sessions.importId)
    .orderBy(sql`max(${sessions.sequence}) desc`)

export const deleteImportedSessions = async (transaction: Transaction, importId: string): Promise<void> => {
  await transaction.delete(sessions).where(eq(sessions.importId, importId))
}

/** Unlike `updateSession`, it can add sets. The session keeps its creation order. */
export const replaceLoggedSession = async (transaction: Transaction, session: Session): Promise<void> => {
  await transaction.update(sessions).set(toSessionColumns(session)).where(eq(id, session.id))
  await transaction.delete(setRecords).where(eq(setRecords.sessionId, session.id))
  await insertJsonRows(transaction, setRecords, toSetRows(session))
}
