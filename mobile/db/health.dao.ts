import { eq, inArray } from 'drizzle-orm'

import type { HealthSync } from '@/mobile/domain/health/health-sync'

import type { Transaction } from './database'
import { healthRemovals, sessions } from './schema'
import { toHealthColumns, toHealthSync } from './session-rows'

export type HealthRecord = { health: HealthSync; totalReps: number }

export const saveHealthSync = async (
  transaction: Transaction,
  sessionId: string,
  health: HealthSync
): Promise<void> => {
  await transaction.update(sessions).set(toHealthColumns(health)).where(eq(sessions.id, sessionId))
}

export const getHealthRecordsBySessionId = async (transaction: Transaction): Promise<Map<string, HealthRecord>> => {
  const { id, totalReps, healthSyncState, healthSampleId, healthVersion } = sessions
  const rows = await transaction
    .select({ id, totalReps, healthSyncState, healthSampleId, healthVersion })
    .from(sessions)
  return new Map(rows.map(row => [row.id, { health: toHealthSync(row), totalReps: row.totalReps }]))
}

export const listHealthRemovals = async (transaction: Transaction): Promise<string[]> =>
  (await transaction.select().from(healthRemovals)).map(({ sessionId }) => sessionId)

export const insertHealthRemoval = async (transaction: Transaction, sessionId: string): Promise<void> => {
  await transaction.insert(healthRemovals).values({ sessionId }).onConflictDoNothing()
}

export const deleteHealthRemoval = async (transaction: Transaction, sessionId: string): Promise<void> => {
  await transaction.delete(healthRemovals).where(eq(healthRemovals.sessionId, sessionId))
}

/** Cancels the removals of sessions that a restore has brought back. */
export const deleteObsoleteHealthRemovals = async (transaction: Transaction): Promise<void> => {
  await transaction
    .delete(healthRemovals)
    .where(inArray(healthRemovals.sessionId, transaction.select({ id: sessions.id }).from(sessions)))
}
