import { rethrowAs } from '@/mobile/domain/app-error'
import { formatBackup } from '@/mobile/domain/backup/backup-format'
import { summarizeBackup } from '@/mobile/domain/backup/backup-summary'
import { formatSetsCsv } from '@/mobile/domain/backup/sets-csv'
import { toLocalDate } from '@/mobile/domain/time/local-date'

import { readRestoreSource, restoreFromSource, restoreSourceSchema } from '../recovery/restore-source'
import { baseProcedure, createRouter } from '../trpc'
import { loadBackup, loadValidSessions } from '../use-cases/load-backup'
import { loadRestoreChanges } from '../use-cases/preview-restore'

export const backupRouter = createRouter({
  exportBackup: baseProcedure.mutation(async ({ ctx }) => {
    const { backup, ...repairCounts } = await ctx.runUnitOfWork(loadBackup)
    const fileName = `upfold-backup-${toLocalDate(backup.exportedAt)}.json`
    await ctx.services.fileExchange
      .shareFile({ fileName, mimeType: 'application/json', content: formatBackup(backup) })
      .catch(rethrowAs('shareFailed'))
    return repairCounts
  }),

  exportCsv: baseProcedure.mutation(async ({ ctx }) => {
    const { sessions, ...repairCounts } = await ctx.runUnitOfWork(loadValidSessions)
    const fileName = `upfold-sets-${toLocalDate(ctx.services.clock.getTime())}.csv`
    await ctx.services.fileExchange
      .shareFile({ fileName, mimeType: 'text/csv', content: formatSetsCsv(sessions) })
      .catch(rethrowAs('shareFailed'))
    return repairCounts
  }),

  /** The time of the copy from before the last restore, migration or new start, or null when there is none. */
  getEarlierCopyTime: baseProcedure.query(({ ctx }) => ctx.copies.getEarlierCopyTime()),

  /** What a restore would bring and what it would replace. Changes nothing. */
  previewRestore: baseProcedure.input(restoreSourceSchema).query(async ({ ctx, input }) => {
    const backup = await readRestoreSource(ctx.copies, input)
    // A restore replaces an unreadable live file, so a read error must not fail its preview.
    const changes = await ctx.database
      .runTransaction(transaction => loadRestoreChanges(transaction, backup))
      .catch(() => null)
    return { ...summarizeBackup(backup), changes }
  }),

  restoreBackup: baseProcedure
    .input(restoreSourceSchema)
    .mutation(({ ctx, input }) => restoreFromSource(ctx.copies, input, { isRecovery: false })),
})
