import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { listAllSessions } from '@/mobile/db/session.dao'
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '@/mobile/domain/backup/backup-format'

import type { UnitOfWork } from '../unit-of-work'
import { loadProfile } from './loaders'

export const loadBackup = async (work: UnitOfWork): Promise<Backup> => {
  const { plan, settings, freeWorkoutsUsed } = await loadProfile(work)
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: work.now,
    plan,
    settings,
    freeWorkoutsUsed,
    badges: await listBadgeAwards(work.transaction),
    sessions: await listAllSessions(work.transaction),
  }
}
