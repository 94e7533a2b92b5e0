import { z } from 'zod/v3'

import { FREE_WORKOUT_LIMIT } from '../entitlement/entitlement'
import { storedChoiceSchema } from '../plan/plan-choice'
import { badgeAwardSchema } from '../progress/badges'
import { integerSchema, timeSchema } from '../schemas'
import { getKindRules } from '../session/session-kinds'
import { storedSessionSchema } from '../session/stored-session'
import { settingsSchema } from '../settings/settings'

export const BACKUP_FORMAT = 'upfold-backup'
export const BACKUP_VERSION = 2
export const MAX_BACKUP_MEGABYTES = 50
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timeSchema,
  settings: settingsSchema,
  freeWorkoutsUsed: integerSchema.min(0).max(FREE_WORKOUT_LIMIT),
  badges: z.array(badgeAwardSchema),
  /** Both are in the order of `sequence`. */
  choices: z.array(storedChoiceSchema),
  sessions: z.array(storedSessionSchema),
})

export type Backup = z.infer<typeof backupSchema>

/** A restore never lowers the free count, even from an edited file. */
export const getRestoredFreeCount = (backup: Backup, localFreeWorkoutsUsed: number): number => {
  const completedCount = backup.sessions.filter(
    session => getKindRules(session).isPlanWorkout && session.status === 'completed'
  ).length
  return Math.max(localFreeWorkoutsUsed, backup.freeWorkoutsUsed, Math.min(FREE_WORKOUT_LIMIT, completedCount))
}
