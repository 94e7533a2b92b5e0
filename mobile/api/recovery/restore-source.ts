import { z } from 'zod/v3'

import { ignoreCorruption } from '@/mobile/db/storage-error'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { MAX_BACKUP_BYTES, type Backup } from '@/mobile/domain/backup/backup-format'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { integerSchema } from '@/mobile/domain/schemas'
import type { PickedFile } from '@/mobile/services/file-exchange/file-exchange'
import { DATABASE_NAMES } from '@/mobile/services/sql-driver/sql-driver'

import type { DeviceCopies } from './device-copies'

const fileSourceSchema = z.object({
  sizeBytes: integerSchema.min(0),
  readText: z.custom<PickedFile['readText']>(value => typeof value === 'function'),
})

/** A picked backup file, or a database on the device. `live` is what can still be read of a damaged file. */
export const restoreSourceSchema = z.union([fileSourceSchema, z.object({ databaseName: z.enum(DATABASE_NAMES) })])

export type RestoreSource = z.infer<typeof restoreSourceSchema>

/** A picked file may be readable only once, and a restore must apply exactly what its preview showed. */
const backupsByReader = new WeakMap<PickedFile['readText'], Promise<Backup>>()

const readBackupFile = async (file: z.infer<typeof fileSourceSchema>): Promise<Backup> => {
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

export const readRestoreSource = async (copies: DeviceCopies, source: RestoreSource): Promise<Backup> => {
  if (!('databaseName' in source)) return readBackupFile(source)
  const backup = await copies.readBackup(source.databaseName).catch(ignoreCorruption)
  if (!backup?.sessions.length) throw new AppError('copyUnreadable', `${source.databaseName} is damaged or empty`)
  return backup
}

export const restoreFromSource = async (
  copies: DeviceCopies,
  source: RestoreSource,
  { isRecovery }: { isRecovery: boolean }
): Promise<void> => {
  const isLatestCopy = 'databaseName' in source && source.databaseName === 'latestCopy'
  await copies.replaceData(await readRestoreSource(copies, source), { isLatestCopy, isRecovery })
}
