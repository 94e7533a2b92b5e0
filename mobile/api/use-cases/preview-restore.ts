import type { Transaction } from '@/mobile/db/database'
import { visitSessionRecords } from '@/mobile/db/session.dao'
import type { Backup } from '@/mobile/domain/backup/backup-format'
import { getRestoreOutcome } from '@/mobile/domain/backup/backup-summary'

export type RestoreChanges = { localSessionCount: number; lostSessionCount: number; changedSessionCount: number }

/** What a restore of `backup` would do to the stored sessions. */
export const loadRestoreChanges = async (transaction: Transaction, backup: Backup): Promise<RestoreChanges> => {
  const restoredById = new Map(backup.sessions.map(session => [session.id, session]))
  const counts = { kept: 0, changed: 0, lost: 0 }
  await visitSessionRecords(transaction, records => {
    for (const { session } of records) counts[getRestoreOutcome(session, restoredById.get(session.id))] += 1
  })
  const { kept, changed, lost } = counts
  return { localSessionCount: kept + changed + lost, lostSessionCount: lost, changedSessionCount: changed }
}
