import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes'
import { z } from 'zod/v3'

import { integerSchema } from '../schemas'

/** `pending` queues a write. The health store upserts by session id, and only a higher `version` replaces a sample. */
export const healthSyncSchema = z.object({
  state: z.enum(['pending', 'synced', 'failed', 'off']),
  sampleId: z.string().nullable(),
  version: integerSchema.min(1),
})

export type HealthSync = z.infer<typeof healthSyncSchema>

export const UNSYNCED_HEALTH: HealthSync = { state: 'off', sampleId: null, version: 1 }

/** The version follows the clock, because a restored session can hold a lower version than its sample does. */
export const queueHealthWrite = (health: HealthSync, now: number): HealthSync => ({
  ...health,
  state: 'pending',
  version: Math.max(health.version + 1, millisecondsToMinutes(now)),
})

/** Queues a replacement of the sample, if the session has or awaits one. */
export const reviseHealthSync = (health: HealthSync, now: number): HealthSync =>
  health.state === 'off' ? health : queueHealthWrite(health, now)

type RestoreContext = {
  localRecord: { health: HealthSync; hasSameReps: boolean } | null
  isSyncEnabled: boolean
  now: number
}

/**
 * The sync state of a session from a backup. `localRecord` takes precedence. Without one, the health store may lack
 * the sample: the write is repeated, which cannot duplicate it, or counts as failed until the trainee opts in.
 */
export const getRestoredHealthSync = (
  backupHealth: HealthSync,
  { localRecord, isSyncEnabled, now }: RestoreContext
): HealthSync => {
  if (localRecord && localRecord.health.state !== 'off') {
    return localRecord.hasSameReps ? localRecord.health : reviseHealthSync(localRecord.health, now)
  }
  const health = reviseHealthSync(backupHealth, now)
  return isSyncEnabled || health.state === 'off' ? health : { ...health, state: 'failed', sampleId: null }
}
