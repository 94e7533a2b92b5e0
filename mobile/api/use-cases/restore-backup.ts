import { insertBadgeAwards } from '@/mobile/db/badge.dao'
import { insertChoices } from '@/mobile/db/choice.dao'
import { deleteTrainingHistory } from '@/mobile/db/erasure.dao'
import { deleteObsoleteHealthRemovals, getHealthRecordsBySessionId, insertHealthRemoval } from '@/mobile/db/health.dao'
import { saveProfile } from '@/mobile/db/profile.dao'
import { insertSessions } from '@/mobile/db/session.dao'
import { getRestoredFreeCount, type Backup } from '@/mobile/domain/backup/backup-format'
import { getRestoredHealthSync } from '@/mobile/domain/health/health-sync'
import { getSetReps } from '@/mobile/domain/session/session'

import type { UnitOfWork } from '../unit-of-work'
import { applyDeadlines } from './apply-deadlines'
import { loadProfile } from './loaders'

/** Replaces the history, badges, choices and settings. The entitlement and the health opt-in stay this device's. */
export const restoreBackup = async (work: UnitOfWork, backup: Backup): Promise<void> => {
  const { transaction } = work
  const profile = await loadProfile(work)
  const localRecords = await getHealthRecordsBySessionId(transaction)
  const sessions = backup.sessions.map(session => {
    if (session.status !== 'completed') return session
    const record = localRecords.get(session.id)
    const localRecord = record ? { ...record, hasSameReps: record.setRepsKey === getSetReps(session).join() } : null
    const context = { localRecord, isSyncEnabled: profile.healthSyncEnabled, now: work.now }
    return { ...session, health: getRestoredHealthSync(session.health, context) }
  })
  await deleteTrainingHistory(transaction)
  await insertSessions(transaction, sessions)
  await insertChoices(transaction, backup.choices)
  await insertBadgeAwards(transaction, backup.badges)
  await deleteObsoleteHealthRemovals(transaction)
  // A session that was completed only after the export is unfinished again, and loses its sample.
  for (const { id, status } of sessions) {
    if (status !== 'completed' && localRecords.has(id)) await insertHealthRemoval(transaction, id)
  }
  const freeWorkoutsUsed = getRestoredFreeCount(backup, profile.freeWorkoutsUsed)
  await saveProfile(transaction, { ...profile, settings: backup.settings, freeWorkoutsUsed })
  await applyDeadlines(work)
}
