import { and, asc, count, desc, eq, gt, gte, inArray, type SQL } from 'drizzle-orm'

import type { Position } from '@/mobile/domain/plan/plan'
import type { Session, SetRecord } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { Transaction } from './database'
import {
  IS_COMPLETED,
  IS_COMPLETED_PLAN,
  IS_HEALTH_PENDING,
  IS_IN_PROGRESS,
  IS_PASSED_DAY,
  sessions,
  setRecords,
} from './schema'
import {
  toHealthColumns,
  toSessionColumns,
  toSetRecord,
  toSetRows,
  toStoredSession,
  type SessionRow,
} from './session-rows'

/** Sessions per statement. Their sets stay below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 250

const attachSets = async (transaction: Transaction, rows: SessionRow[]): Promise<StoredSession[]> => {
  if (rows.length === 0) return []
  const setsBySessionId = new Map<string, SetRecord[]>(rows.map(({ id }) => [id, []]))
  const setRows = await transaction
    .select()
    .from(setRecords)
    .where(inArray(setRecords.sessionId, [...setsBySessionId.keys()]))
    .orderBy(setRecords.sessionId, setRecords.index)
  for (const setRow of setRows) setsBySessionId.get(setRow.sessionId)?.push(toSetRecord(setRow))
  return rows.map(row => toStoredSession(row, setsBySessionId.get(row.id) ?? []))
}

const listNewestSessions = async (transaction: Transaction, condition: SQL, limit: number): Promise<StoredSession[]> =>
  attachSets(
    transaction,
    await transaction.select().from(sessions).where(condition).orderBy(desc(sessions.sequence)).limit(limit)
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

export const listRecentCompletedSessions = (transaction: Transaction, limit: number): Promise<StoredSession[]> =>
  listNewestSessions(transaction, IS_COMPLETED, limit)

/** In creation order. */
export const listAllSessions = async (transaction: Transaction): Promise<StoredSession[]> => {
  const allSessions: StoredSession[] = []
  let lastSequence: number | undefined = 0
  while (lastSequence !== undefined) {
    const rows: SessionRow[] = await transaction
      .select()
      .from(sessions)
      .where(gt(sessions.sequence, lastSequence))
      .orderBy(asc(sessions.sequence))
      .limit(BATCH_SIZE)
    allSessions.push(...(await attachSets(transaction, rows)))
    lastSequence = rows.at(-1)?.sequence
  }
  return allSessions
}

export const listSessionIds = async (transaction: Transaction): Promise<string[]> =>
  (await transaction.select({ id: sessions.id }).from(sessions)).map(({ id }) => id)

export const countFailuresAtPosition = async (transaction: Transaction, positionId: string): Promise<number> => {
  const [row] = await transaction
    .select({ failureCount: count() })
    .from(sessions)
    .where(and(eq(sessions.positionId, positionId), IS_COMPLETED_PLAN, eq(sessions.passed, false)))
  return row?.failureCount ?? 0
}

export const listPassedPositions = (transaction: Transaction): Promise<Position[]> =>
  transaction
    .selectDistinct({ column: sessions.column, week: sessions.week, day: sessions.day })
    .from(sessions)
    .where(IS_PASSED_DAY)

export const insertSessions = async (
  transaction: Transaction,
  newSessions: readonly StoredSession[]
): Promise<void> => {
  for (let offset = 0; offset < newSessions.length; offset += BATCH_SIZE) {
    const batch = newSessions.slice(offset, offset + BATCH_SIZE)
    await transaction
      .insert(sessions)
      .values(batch.map(session => ({ ...toSessionColumns(session), ...toHealthColumns(session.health) })))
    await transaction.insert(setRecords).values(batch.flatMap(toSetRows))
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
