import type { z } from 'zod/v3'

import { AppError } from '../app-error'
import { clampReps } from '../counting/rep-counter'
import { healthSyncSchema, UNSYNCED_HEALTH } from '../health/health-sync'
import { badgeAwardSchema } from '../progress/badges'
import { getTotalReps, isPassedPlanSession, MAX_SETS_PER_SESSION, type SetRecord } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { storedSessionSchema, type StoredSession } from '../session/stored-session'
import { findCollectionConflict, findSessionConflict } from './backup-consistency'
import { backupSchema, type Backup } from './backup-format'

/** A session as it was read, unvalidated, with the total that its row holds apart from its sets. */
export type SessionRecord = { session: StoredSession; storedTotalReps: number }

const setSchema = storedSessionSchema.shape.sets.element

const matchesSchema = (schema: z.ZodTypeAny, value: unknown): boolean => schema.safeParse(value).success

export const isIntactSession = ({ session, storedTotalReps }: SessionRecord): boolean =>
  matchesSchema(storedSessionSchema, session) &&
  findSessionConflict(session) === null &&
  getTotalReps(session) === storedTotalReps

/** Replaces each missing or invalid set. The replacements share the reps that the other sets leave of the total. */
const rebuildSets = (
  { session, storedTotalReps }: SessionRecord,
  setIndexes: readonly number[],
  generateUuid: () => string
): SetRecord[] => {
  const validSets = session.sets.filter(set => matchesSchema(setSchema, set))
  const setCount = Math.min(MAX_SETS_PER_SESSION, Math.max(session.currentSetIndex, ...setIndexes) + 1)
  let missingReps = storedTotalReps - getTotalReps({ ...session, sets: validSets })
  return Array.from({ length: setCount }, (_, setIndex) => {
    const set = session.sets[setIndexes.indexOf(setIndex)]
    if (set && validSets.includes(set)) return set
    const actualReps = clampReps(missingReps)
    missingReps -= actualReps
    if (set && matchesSchema(setSchema, { ...set, actualReps })) return { ...set, actualReps }
    // The target is lost. This one keeps the session's result.
    const targetReps =
      getKindRules(session).setFormat !== 'assigned' ? 0 : session.passed ? actualReps : clampReps(actualReps + 1)
    return { id: generateUuid(), targetReps, actualReps, countMode: 'tap', restTakenSeconds: 0 }
  })
}

/** Recomputes what the intact values imply. `setIndexes` are those of `session.sets`. Null when that is not enough. */
export const repairSession = (
  record: SessionRecord,
  setIndexes: readonly number[],
  generateUuid: () => string
): StoredSession | null => {
  const { status, health } = record.session
  const { data: session } = storedSessionSchema.safeParse({
    ...record.session,
    sets: rebuildSets(record, setIndexes, generateUuid),
    health: status === 'completed' && matchesSchema(healthSyncSchema, health) ? health : UNSYNCED_HEALTH,
  })
  if (!session) return null
  const repaired: StoredSession = {
    ...session,
    type: getKindRules(session).type,
    passed: isPassedPlanSession(session),
    // A session cannot be resumed without its `targetReps`.
    status: status === 'inProgress' ? 'abandoned' : status,
    endedAt: Math.max(session.startedAt, session.endedAt ?? session.lastActivityAt),
    rest: null,
  }
  return findSessionConflict(repaired) === null ? repaired : null
}

/**
 * Drops invalid badges, and clears a badge's `sessionId` when that session is missing. Each session and choice of
 * `stored` must be valid already. Throws `databaseCorrupt` when `parseBackup` would reject the result.
 */
export const repairBackup = (stored: Backup): { backup: Backup; omittedCount: number } => {
  const { sessions } = stored
  const sessionIds = new Set(sessions.map(({ id }) => id))
  const badges = stored.badges
    .filter(badge => matchesSchema(badgeAwardSchema, badge))
    .map(badge => (badge.sessionId && sessionIds.has(badge.sessionId) ? badge : { ...badge, sessionId: null }))
  const { data, error } = backupSchema.safeParse({ ...stored, badges, sessions: [] })
  if (!data) throw new AppError('databaseCorrupt', 'stored data does not match the backup schema', { cause: error })
  const backup = { ...data, sessions }
  const conflict = sessionIds.size < sessions.length ? 'duplicateId' : findCollectionConflict(backup, sessionIds)
  if (conflict) throw new AppError('databaseCorrupt', `stored records have the conflict "${conflict}"`)
  return { backup, omittedCount: stored.badges.length - badges.length }
}
