import { z } from 'zod/v3'

import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { listAllSessions, listSessionIds } from '@/mobile/db/session.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { sumValues } from '@/mobile/domain/arrays'
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_MEGABYTES, type Backup } from '@/mobile/domain/backup/backup-format'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { formatSetsCsv } from '@/mobile/domain/backup/sets-csv'
import { integerSchema } from '@/mobile/domain/schemas'
import { getTotalReps } from '@/mobile/domain/session/session'
import { toLocalDate } from '@/mobile/domain/time/local-date'
import type { PickedFile } from '@/mobile/services/file-exchange/file-exchange'

import { baseProcedure, createRouter } from '../trpc'
import type { UnitOfWork } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'
import { restoreBackup } from '../use-cases/restore-backup'

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000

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

const loadBackup = async (work: UnitOfWork): Promise<Backup> => {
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

export const backupRouter = createRouter({
  exportBackup: baseProcedure.mutation(async ({ ctx }) => {
    const backup = await ctx.runUnitOfWork(loadBackup)
    const fileName = `upfold-backup-${toLocalDate(backup.exportedAt)}.json`
    await ctx.services.fileExchange
      .shareFile({ fileName, mimeType: 'application/json', content: JSON.stringify(backup) })
      .catch(rethrowAs('shareFailed'))
  }),

  exportCsv: baseProcedure.mutation(async ({ ctx }) => {
    const sessions = await ctx.runUnitOfWork(({ transaction }) => listAllSessions(transaction))
    const fileName = `upfold-sets-${toLocalDate(ctx.services.clock.getTime())}.csv`
    await ctx.services.fileExchange
      .shareFile({ fileName, mimeType: 'text/csv', content: formatSetsCsv(sessions) })
      .catch(rethrowAs('shareFailed'))
  }),

  /** What a restore of the file would bring and what it would replace. Changes nothing. */
  previewRestore: baseProcedure.input(pickedFileSchema).query(async ({ ctx, input }) => {
    const { exportedAt, plan, sessions, badges } = await readBackup(input)
    const localIds = new Set(await ctx.runUnitOfWork(({ transaction }) => listSessionIds(transaction)))
    return {
      exportedAt,
      plan,
      sessionCount: sessions.length,
      totalReps: sumValues(sessions.map(getTotalReps)),
      badgeCount: badges.length,
      localSessionCount: localIds.size,
      lostSessionCount: localIds.size - sessions.filter(({ id }) => localIds.has(id)).length,
    }
  }),

  restoreBackup: baseProcedure.input(pickedFileSchema).mutation(async ({ ctx, input }) => {
    const backup = await readBackup(input)
    await ctx.runUnitOfWork(work => restoreBackup(work, backup))
  }),
})
