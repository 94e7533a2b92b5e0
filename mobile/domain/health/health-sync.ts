import { z } from 'zod'

/** `pending` queues a write. The store upserts by session id, and replaces a sample only for a higher version. */
export const healthSyncSchema = z.object({
  state: z.enum(['pending', 'synced', 'failed', 'off']),
  sampleId: z.string().nullable(),
  version: z.int().min(1),
})

export type HealthSync = z.infer<typeof healthSyncSchema>

export const UNSYNCED_HEALTH: HealthSync = { state: 'off', sampleId: null, version: 1 }

/** Queues a replacement of the sample, if the session has or awaits one. */
export const reviseHealthSync = (health: HealthSync): HealthSync =>
  health.state === 'off' ? health : { ...health, state: 'pending', version: health.version + 1 }

/**
 * The sync state of a session from a backup. This device's own record of the same session wins. Otherwise the write
 * is repeated only when the trainee has opted in on this device; it cannot duplicate a sample.
 */
export const getRestoredHealthSync = (
  backupHealth: HealthSync,
  localRecord: { health: HealthSync; hasSameReps: boolean } | null,
  isSyncEnabled: boolean
): HealthSync => {
  if (localRecord) return localRecord.hasSameReps ? localRecord.health : reviseHealthSync(localRecord.health)
  return backupHealth.state !== 'off' && isSyncEnabled ? { ...backupHealth, state: 'pending' } : backupHealth
}
