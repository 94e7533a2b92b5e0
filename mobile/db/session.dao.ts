import { and, asc, desc, eq, getTableColumns, gt, gte, sql, type SQL } from 'drizzle-orm'

import { getElementAt } from '@/mobile/domain/arrays'
import type { SessionRecord } from '@/mobile/domain/backup/repair-backup'
import type { Session } from '@/mobile/domain/session/session'
import type { NewSession, StoredSession } from '@/mobile/domain/session/stored-session'

import type { Transaction } from './database'
import { buildJsonObject, insertJsonRows } from './json-rows'
import { IS_COMPLETED_PLAN, IS_COUNTED_RESULT, IS_HEALTH_PENDING, IS_IN_PROGRESS, sessions, setRecords } from './schema'
import { toHealthColumns, toSessionColumns, toSetRows, toStoredSession, type SessionRow } from './session-rows'

/** Sessions per statement, which bounds the size of a message to SQLite. */
const BATCH_SIZE = 250

const { sessionId: setSessionId, index: setIndex, ...setRecordColumns } = getTableColumns(setRecords)

const SELECT_SESSIONS = sql`
  select ${buildJsonObject(getTableColumns(sessions))}, (
    select json_group_array(${buildJsonObject(setRecordColumns)})
    from (select * from ${setRecords} where ${setSessionId} = ${sessions.id} order by ${setIndex})
  ) from ${sessions}`

const selectSessions = async (
  transaction: Transaction,
  { condition, order, limit }: { condition: SQL; order: SQL; limit: number }
): Promise<SessionRecord[]> => {
  const rows = await transaction.values<[string, string]>(
    sql`${SELECT_SESSIONS} where ${condition} order by ${order} limit ${limit}`
  )
  return rows.map(([rowJson, setsJson]) => {
    const row = JSON.parse(rowJson) as SessionRow
    const session = toStoredSession(row, JSON.parse(setsJson) as Session['sets'])
    return { storedTotalReps: row.totalReps, session }
  })
}

/** A negative `limit` means no limit. */
export const listNewestSessions = async (
  transaction: Transaction,
  condition: SQL,
  limit = -1
): Promise<StoredSession[]> =>
  (await selectSessions(transaction, { condition, order: desc(sessions.sequence), limit })).map(
    ({ session }) => session
  )

const findNewestSession = async (transaction: Transaction, condition: SQL): Promise<StoredSession | null> =>
  (await listNewestSessions(transaction, condition, 1))[0] ?? null

export const findSessionById = (transaction: Transaction, sessionId: string): Promise<StoredSession | null> =>
  findNewestSession(transaction, eq(sessions.id, sessionId))

export const findActiveSession = (transaction: Transaction): Promise<StoredSession | null> =>
  findNewestSession(transaction, IS_IN_PROGRESS)

export const findLastPlanSession = (transaction: Transaction): Promise<StoredSession | null> =>
  findNewestSession(transaction, IS_COMPLETED_PLAN)

export const findHealthPendingSession = (transaction: Transaction): Promise<StoredSession | null> =>
  findNewestSession(transaction, IS_HEALTH_PENDING)

/** The newest completed session of the same type that the app counted before this one. Takes one index seek. */
export const findPreviousResult = (transaction: Transaction, { id, type }: Session): Promise<StoredSession | null> => {
  const condition = sql`sequence = (
    select sequence from sessions indexed by sessions_results
    where ${IS_COUNTED_RESULT} and type = ${type} and sequence < (select sequence from sessions where id = ${id})
    order by sequence desc limit 1)`
  return findNewestSession(transaction, condition)
}

/** Calls `visitBatch` with every session, in creation order. */
export const visitSessionRecords = async (
  transaction: Transaction,
  visitBatch: (records: SessionRecord[]) => Promise<void> | void,
  batchSize = BATCH_SIZE
): Promise<void> => {
  let lastSequence: number | undefined = 0
  while (lastSequence !== undefined) {
    const condition: SQL = gt(sessions.sequence, lastSequence)
    const records = await selectSessions(transaction, { condition, order: asc(sessions.sequence), limit: batchSize })
    await visitBatch(records)
    lastSequence = records.at(-1)?.session.sequence
  }
}

export const listSetIndexes = async (transaction: Transaction, sessionId: string): Promise<number[]> => {
  const rows = await transaction
    .select({ setIndex })
    .from(setRecords)
    .where(eq(setSessionId, sessionId))
    .orderBy(setIndex)
  return rows.map(row => row.setIndex)
}

export const hasSessions = async (transaction: Transaction): Promise<boolean> =>
  (await transaction.select({ id: sessions.id }).from(sessions).limit(1)).length > 0

/**
 * The next number of the sequence that sessions and choices share. SQLite keeps the highest key that each
 * `autoincrement` table has ever held, so a deletion never frees a number.
 */
export const getNextSequence = async (transaction: Transaction): Promise<number> =>
  getElementAt(await transaction.values<[number]>(sql`select coalesce(max(seq), 0) + 1 from sqlite_sequence`), 0)[0]

/** A session without a `sequence` gets the next one. */
export const insertSessions = async (transaction: Transaction, newSessions: readonly NewSession[]): Promise<void> => {
  const firstSequence = await getNextSequence(transaction)
  for (let offset = 0; offset < newSessions.length; offset += BATCH_SIZE) {
    const batch = newSessions.slice(offset, offset + BATCH_SIZE)
    const sessionRows = batch.map((session, index) => ({
      sequence: session.sequence ?? firstSequence + offset + index,
      ...toSessionColumns(session),
      ...toHealthColumns(session.health),
    }))
    await insertJsonRows(transaction, sessions, sessionRows)
    await insertJsonRows(transaction, setRecords, batch.flatMap(toSetRows))
  }
}

/** Writes only the columns and sets that differ between `previous` and `next`, so a rep touches two rows. */
export const updateSession = async (transaction: Transaction, previous: Session, next: Session): Promise<void> => {
  const previousColumns: Record<string, unknown> = toSessionColumns(previous)
  const changes = Object.entries(toSessionColumns(next)).filter(([name, value]) => previousColumns[name] !== value)
  if (changes.length > 0) {
    await transaction.update(sessions).set(Object.fromEntries(changes)).where(eq(sessions.id, next.id))
  }
  const belongsToSession = eq(setRecords.sessionId, next.id)
  for (const [index, set] of next.sets.entries()) {
    if (set === previous.sets[index]) continue
    await transaction
      .update(setRecords)
      .set(set)
      .where(and(belongsToSession, eq(setRecords.index, index)))
  }
  if (next.sets.length < previous.sets.length) {
    await transaction.delete(setRecords).where(and(belongsToSession, gte(setRecords.index, next.sets.length)))
  }
}

export const deleteSession = async (transaction: Transaction, sessionId: string): Promise<void> => {
  await transaction.delete(sessions).where(eq(sessions.id, sessionId))
}
