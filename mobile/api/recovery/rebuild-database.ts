import { setRotationPending } from '@/mobile/db/copy-rotation.dao'
import type { Transaction } from '@/mobile/db/database'
import { findEntitlement, saveEntitlement } from '@/mobile/db/entitlement.dao'
import { applyMigrations } from '@/mobile/db/migrations'
import { findDeviceState, saveProfile } from '@/mobile/db/profile.dao'
import { readCopyTime, saveCopy } from '@/mobile/db/snapshot'
import { ignoreCorruption } from '@/mobile/db/storage-error'
import type { Backup } from '@/mobile/domain/backup/backup-format'
import { DATABASE_NAMES } from '@/mobile/services/sql-driver/sql-driver'

import { createUnitOfWork, type UnitOfWork } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'
import { restoreBackup } from '../use-cases/restore-backup'
import { verifySnapshot, type Storage } from './read-snapshot'

/** The result of `findValue` for the newest file in which it neither fails nor returns null. */
const findNewestValue = async <Value>(
  { database }: Storage,
  findValue: (transaction: Transaction) => Promise<Value | null>
): Promise<Value | null> => {
  for (const name of DATABASE_NAMES) {
    const value = await database.withSnapshot(name, ({ handle }) => findValue(handle)).catch(() => null)
    if (value) return value
  }
  return null
}

/** Pro, the free count and the health opt-in belong to the device, and outlive its damaged file. */
const copyDeviceState = async (storage: Storage, work: UnitOfWork): Promise<void> => {
  const entitlement = await findNewestValue(storage, findEntitlement)
  if (entitlement) await saveEntitlement(work.transaction, entitlement)
  const deviceState = await findNewestValue(storage, findDeviceState)
  await saveProfile(work.transaction, { ...(await loadProfile(work)), ...deviceState })
}

const hasIntactLatestCopy = async ({ database }: Storage): Promise<boolean> => {
  const request = database.withSnapshot('latestCopy', async snapshot => {
    await applyMigrations(snapshot.executeSql)
    await verifySnapshot(snapshot)
    return readCopyTime(snapshot)
  })
  return (await request.catch(ignoreCorruption)) !== null
}

/**
 * Restores `backup` in memory, over the latest copy for its health records, and makes that the live file. With
 * `shouldRotate`, the latest copy becomes the earlier one afterwards.
 */
export const rebuildDatabase = async (storage: Storage, backup: Backup, shouldRotate: boolean): Promise<void> => {
  const { database, services } = storage
  const hasCopy = await hasIntactLatestCopy(storage)
  await database.withSnapshot(hasCopy ? 'latestCopy' : null, async snapshot => {
    await applyMigrations(snapshot.executeSql)
    const work = createUnitOfWork(snapshot.handle, services)
    await copyDeviceState(storage, work)
    await restoreBackup(work, backup)
    await setRotationPending(work.transaction, hasCopy && shouldRotate)
    // There is no live file for a moment, so a copy has to exist by then.
    if (!hasCopy) await saveCopy(services.sqlDriver, snapshot, 'latestCopy', work.now)
    await database.replaceLiveFile(snapshot)
  })
}
