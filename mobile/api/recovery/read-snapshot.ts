import { listChoices } from '@/mobile/db/choice.dao'
import type { Database } from '@/mobile/db/database'
import { applyMigrations } from '@/mobile/db/migrations'
import { findProfile } from '@/mobile/db/profile.dao'
import { visitSessionRecords } from '@/mobile/db/session.dao'
import { assertIntegrity, readCopyTime, type Snapshot } from '@/mobile/db/snapshot'
import { AppError } from '@/mobile/domain/app-error'
import type { Backup } from '@/mobile/domain/backup/backup-format'
import { isIntactSession, type SessionRecord } from '@/mobile/domain/backup/repair-backup'
import type { DatabaseName } from '@/mobile/services/sql-driver/sql-driver'

import { createUnitOfWork, type ApiServices } from '../unit-of-work'
import { loadBackup } from '../use-cases/load-backup'

export type Storage = { database: Database; services: ApiServices }

/** Small, so that a press is handled between two batches. */
const VERIFICATION_BATCH_SIZE = 25

/**
 * Throws `databaseCorrupt` for a damaged page, and for a missing or invalid row. The schema must be current. Once
 * `signal` is aborted, it rejects before the next batch: validation uses the JavaScript thread, as counting does.
 */
export const verifySnapshot = async (snapshot: Snapshot, signal?: AbortSignal): Promise<void> => {
  const assertIntactSessions = (records: SessionRecord[]): void => {
    if (signal?.aborted) throw new Error('signal is aborted')
    const record = records.find(record => !isIntactSession(record))
    if (record) throw new AppError('databaseCorrupt', `the session with sequence ${record.session.sequence} is invalid`)
  }
  await assertIntegrity(snapshot)
  await findProfile(snapshot.handle)
  const { damagedCount } = await listChoices(snapshot.handle)
  if (damagedCount > 0) throw new AppError('databaseCorrupt', `${damagedCount} rows of plan_choices are invalid`)
  await visitSessionRecords(snapshot.handle, assertIntactSessions, VERIFICATION_BATCH_SIZE)
}

/** What can be read of `source`, which may come from an earlier release. A null `source` gives a new install's data. */
export const readDatabaseBackup = ({ database, services }: Storage, source: DatabaseName | null): Promise<Backup> =>
  database.withSnapshot(source, async snapshot => {
    await applyMigrations(snapshot.executeSql)
    const { backup } = await loadBackup(createUnitOfWork(snapshot.handle, services))
    return { ...backup, exportedAt: (await readCopyTime(snapshot)) ?? backup.exportedAt }
  })
