import { z } from 'zod/v3'

import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { MAX_BACKUP_BYTES, type Backup } from '@/mobile/domain/backup/backup-format'
import { summarizeBackup } from '@/mobile/domain/backup/backup-summary'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { formatSetsCsv } from '@/mobile/domain/backup/sets-csv'
import { integerSchema } from '@/mobile/domain/schemas'
import { toLocalDate } from '@/mobile/domain/time/local-date'
import type { PickedFile } from '@/mobile/services/file-exchange/file-exchange'

import { baseProcedure, createRouter } from '../trpc'
import { loadBackup, loadValidSessions } from '../use-cases/load-backup'
import { loadRestoreChanges } from '../use-cases/preview-restore'
import { restoreBackup } from '../use-cases/restore-backup'

const pickedFileSchema = z.object({
  sizeBytes: integerSchema.min(0),
  readText: z.custom<PickedFile['readText']>(value => typeof value === 'function'),
})

/** A picked file may be readable only once, and a restore must apply exactly what its preview showed. */
const backupsByReader = new WeakMap<PickedFile['readText'], Promise<Backup>>()

const readBackup = async (file: PickedFile): Promise<Backup> => {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new AppError('backupTooLarge', `sizeBytes ${file.sizeBytes} is above ${MAX_BACKUP_BYTES}`)
  }
  const handleReadError = (error: unknown): never => {
    backupsByReader.delete(file.readText)
    return rethrowAs('fileUnreadable')(error)
  }
  const backup = backupsByReader.get(file.readText) ?? file.readText().then(parseBackup, handleReadError)
  backupsByReader.set(file.readText, backup)
  return backup
}

export const backupRouter = createRouter({
  exportBackup: baseProcedure.mutation(async ({ ctx }) => {
    const { backup, ...repairCounts } = await ctx.runUnitOfWork(loadBackup)
    const fileName = `upfold-backup-${toLocalDate(backup.exportedAt)}.json`
    await ctx.services.fileExchange
      .shareFile({ fileName, mimeType: 'application/json', content: JSON.stringify(backup) })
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

  /** What a restore of the file would bring and what it would replace. Changes nothing. */
  previewRestore: baseProcedure.input(pickedFileSchema).query(async ({ ctx, input }) => {
    const backup = await readBackup(input)
    const changes = await ctx.runUnitOfWork(({ transaction }) => loadRestoreChanges(transaction, backup))
    return { ...summarizeBackup(backup), ...changes }
  }),

  restoreBackup: baseProcedure.input(pickedFileSchema).mutation(async ({ ctx, input }) => {
    const backup = await readBackup(input)
    await ctx.runUnitOfWork(work => restoreBackup(work, backup))
  }),
})
