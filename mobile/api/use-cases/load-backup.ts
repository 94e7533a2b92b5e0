import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { listChoices } from '@/mobile/db/choice.dao'
import { listSetIndexes, visitSessionRecords } from '@/mobile/db/session.dao'
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '@/mobile/domain/backup/backup-format'
import { isIntactSession, repairBackup, repairSession } from '@/mobile/domain/backup/repair-backup'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { UnitOfWork } from '../unit-of-work'
import { loadProfile } from './loaders'

/** The damaged records that were rebuilt, and those that had to be left out. */
export type RepairCounts = { repairedCount: number; omittedCount: number }

/** Every session that is intact or can be repaired, in creation order. */
export const loadValidSessions = async ({
  transaction,
  generateUuid,
}: UnitOfWork): Promise<RepairCounts & { sessions: StoredSession[] }> => {
  const result = { sessions: [] as StoredSession[], repairedCount: 0, omittedCount: 0 }
  await visitSessionRecords(transaction, async records => {
    for (const record of records) {
      if (isIntactSession(record)) {
        result.sessions.push(record.session)
        continue
      }
      const session = repairSession(record, await listSetIndexes(transaction, record.session.id), generateUuid)
      if (session) result.sessions.push(session)
      result[session ? 'repairedCount' : 'omittedCount'] += 1
    }
  })
  return result
}

/** A backup that the reader accepts. */
export const loadBackup = async (work: UnitOfWork): Promise<RepairCounts & { backup: Backup }> => {
  const { settings, freeWorkoutsUsed } = await loadProfile(work)
  const { sessions, ...sessionCounts } = await loadValidSessions(work)
  const { choices, damagedCount } = await listChoices(work.transaction)
  const { backup, omittedCount } = repairBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: work.now,
    settings,
    freeWorkoutsUsed,
    badges: await listBadgeAwards(work.transaction),
    choices,
    sessions,
  })
  return { backup, ...sessionCounts, omittedCount: sessionCounts.omittedCount + omittedCount + damagedCount }
}
