import { eq, inArray, ne, sql } from 'drizzle-orm'

import type { HealthSync } from '@/mobile/domain/health/health-sync'

import type { Transaction } from './database'
import { healthRemovals, sessions } from './schema'
import { toHealthColumns, toHealthSync } from './session-rows'

/** `setRepsKey` is the reps of each set, joined by commas. */
type HealthRecord = { health: HealthSync; setRepsKey: string }

const HAS_SAMPLE = ne(sessions.healthSyncState, 'off')

export const saveHealthSync = async (
  transaction: Transaction,
  sessionId: string,
  health: HealthSync
): Promise<void> => {
  await transaction.update(sessions).set(toHealthColumns(health)).where(eq(sessions.id, sessionId))
  // A removal that a restore has left queued would delete the new sample.
  if (health.state === 'pending') await deleteHealthRemoval(transaction, sessionId)
}

export const requeueFailedHealthWrites = async (transaction: Transaction): Promise<void> => {
  await transaction.update(sessions).set({ healthSyncState: 'pending' }).where(eq(sessions.healthSyncState, 'failed'))
}

/** Holds only the sessions that have or await a sample. */
export const getHealthRecordsBySessionId = async (transaction: Transaction): Promise<Map<string, HealthRecord>> => {
  const { id, healthSyncState, healthSampleId, healthVersion } = sessions
  const setRepsKey = sql<string>`(
    select group_concat(actual_reps)
    from (select actual_reps from set_records where session_id = sessions.id order by set_index))`
  const rows = await transaction
    .select({ id, setRepsKey, healthSyncState, healthSampleId, healthVersion })
    .from(sessions)
    .where(HAS_SAMPLE)
  return new Map(rows.map(row => [row.id, { health: toHealthSync(row), setRepsKey: row.setRepsKey }]))
}

export const listHealthRemovals = async (transaction: Transaction): Promise<string[]> =>
  (await transaction.select().from(healthRemovals)).map(({ sessionId }) => sessionId)

export const insertHealthRemoval = async (transaction: Transaction, sessionId: string): Promise<void> => {
  await transaction.insert(healthRemovals).values({ sessionId }).onConflictDoNothing()
}

export const deleteHealthRemoval = async (transaction: Transaction, sessionId: string): Promise<void> => {
  await transaction.delete(healthRemovals).where(eq(healthRemovals.sessionId, sessionId))
}

/** Cancels the removals of sessions that a restore has brought back with a sample. */
export const deleteObsoleteHealthRemovals = async (transaction: Transaction): Promise<void> => {
  await transaction
    .delete(healthRemovals)
    .where(inArray(healthRemovals.sessionId, transaction.select({ id: sessions.id }).from(sessions).where(HAS_SAMPLE)))
}
