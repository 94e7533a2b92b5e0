import type { Backup } from '@/mobile/domain/backup/backup-format'
import { getRestoreOutcome, summarizeBackup } from '@/mobile/domain/backup/backup-summary'
import type { DatabaseName } from '@/mobile/services/sql-driver/sql-driver'

import { readRestoreSource, restoreFromSource, restoreSourceSchema } from '../recovery/restore-source'
import { baseProcedure, createRouter } from '../trpc'

/** Whether a restore of `copy` would lose a session of `live`. */
const hasNewerSessions = (live: Backup, copy: Backup | null): boolean => {
  const copiedById = new Map(copy?.sessions.map(session => [session.id, session]))
  return live.sessions.some(session => getRestoreOutcome(session, copiedById.get(session.id)) === 'lost')
}

/** Replaces a damaged live file. No procedure needs that file to open. */
export const recoveryRouter = createRouter({
  /** The databases on the device that can be restored, the newest first. */
  listSources: baseProcedure.query(async ({ ctx }) => {
    const findBackup = (databaseName: DatabaseName): Promise<Backup | null> =>
      readRestoreSource(ctx.copies, { databaseName }).catch(() => null)
    const [live, latestCopy] = [await findBackup('live'), await findBackup('latestCopy')]
    const backups: [DatabaseName, Backup | null][] = [
      ['live', live && hasNewerSessions(live, latestCopy) ? live : null],
      ['latestCopy', latestCopy],
      ['earlierCopy', await findBackup('earlierCopy')],
    ]
    return backups.flatMap(([databaseName, backup]) => (backup ? { databaseName, ...summarizeBackup(backup) } : []))
  }),

  restoreSource: baseProcedure
    .input(restoreSourceSchema)
    .mutation(({ ctx, input }) => restoreFromSource(ctx.copies, input, { isRecovery: true })),

  /** Unlike "Delete all data", it keeps Pro, the free count, the damaged file and a copy. */
  startOver: baseProcedure.mutation(async ({ ctx: { copies } }) => {
    await copies.replaceData(await copies.readBackup(null), { isLatestCopy: false, isRecovery: true })
  }),
})
