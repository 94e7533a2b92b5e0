import { z } from 'zod/v3'

import { AppError } from '../app-error'
import { FREE_WORKOUT_LIMIT } from '../entitlement/entitlement'
import { storedChoiceSchema } from '../plan/plan-choice'
import { badgeAwardSchema } from '../progress/badges'
import { integerSchema, timeSchema } from '../schemas'
import { isCompletedPlanSession } from '../session/session'
import { storedSessionSchema } from '../session/stored-session'
import { settingsSchema } from '../settings/settings'
import { findRecordSpans } from './split-json'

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
  const completedCount = backup.sessions.filter(isCompletedPlanSession).length
  return Math.max(localFreeWorkoutsUsed, backup.freeWorkoutsUsed, Math.min(FREE_WORKOUT_LIMIT, completedCount))
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g
/** A UTF-16 code unit takes at most three bytes of UTF-8. */
const MAX_EXTRA_BYTES = 2

/** The file text of a valid `backup`. Throws `exportTooLarge` when it exceeds a size limit of the reader. */
export const formatBackup = (backup: Backup): string => {
  const text = JSON.stringify(backup)
  try {
    const maxSizeBytes = text.length + (text.match(NON_ASCII_PATTERN)?.length ?? 0) * MAX_EXTRA_BYTES
    if (maxSizeBytes > MAX_BACKUP_BYTES) throw new RangeError(`${maxSizeBytes} bytes are above ${MAX_BACKUP_BYTES}`)
    findRecordSpans(text)
  } catch (cause) {
    throw new AppError('exportTooLarge', 'backup exceeds a limit of the reader', { cause })
  }
  return text
}
