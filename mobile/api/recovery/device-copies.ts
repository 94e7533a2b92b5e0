import pLimit from 'p-limit'

import { isRotationPending, setRotationPending } from '@/mobile/db/copy-rotation.dao'
import { findActiveSession, hasSessions } from '@/mobile/db/session.dao'
import { assertIntegrity, findCopyTime, saveCopy } from '@/mobile/db/snapshot'
import { ignoreCorruption, isCorruptionError } from '@/mobile/db/storage-error'
import type { Backup } from '@/mobile/domain/backup/backup-format'
import { isRecoverableError } from '@/mobile/domain/backup/recoverable-error'
import type { DatabaseName } from '@/mobile/services/sql-driver/sql-driver'

import { createUnitOfWork } from '../unit-of-work'
import { restoreBackup } from '../use-cases/restore-backup'
import { readDatabaseBackup, verifySnapshot, type Storage } from './read-snapshot'
import { rebuildDatabase } from './rebuild-database'

type ReplaceOptions = {
  isLatestCopy: boolean
  /** The live file has failed already, so it is set aside after any recoverable error, not only `databaseCorrupt`. */
  isRecovery: boolean
}

/** Everything that reads or writes a copy. Calls run one at a time, beside the live file's transactions. */
export type DeviceCopies = {
  /** Verifies the live file and saves it as the latest copy. Does nothing during a workout. */
  refreshLatestCopy: (signal: AbortSignal) => Promise<void>
  getEarlierCopyTime: () => Promise<number | null>
  readBackup: (source: DatabaseName | null) => Promise<Backup>
  /** Restores `backup`, and keeps the data that it replaces as the earlier copy. */
  replaceData: (backup: Backup, options: ReplaceOptions) => Promise<void>
  deleteAllFiles: () => Promise<void>
}

export const createDeviceCopies = (storage: Storage): DeviceCopies => {
  const { database, services } = storage
  const { clock, sqlDriver } = services
  const enqueueTask = pLimit(1)
  /** Undefined until it is read. Settings asks for it after every mutation. */
  let earlierCopyTime: number | null | undefined

  /** Repeating this after a kill is safe, because the latest copy is not overwritten while a rotation is pending. */
  const finishRotation = async (): Promise<void> => {
    if (!(await database.runTransaction(isRotationPending))) return
    earlierCopyTime = undefined
    const rotation = database.withSnapshot('latestCopy', async snapshot => {
      await assertIntegrity(snapshot)
      if (await hasSessions(snapshot.handle)) await saveCopy(sqlDriver, snapshot, 'earlierCopy', clock.getTime())
    })
    await rotation.catch(ignoreCorruption)
    await database.runTransaction(transaction => setRotationPending(transaction, false))
  }

  const saveLatestCopy = async (signal?: AbortSignal): Promise<void> => {
    await finishRotation()
    await database.withSnapshot('live', async snapshot => {
      await verifySnapshot(snapshot, signal)
      await saveCopy(sqlDriver, snapshot, 'latestCopy', clock.getTime())
    })
  }

  // The earlier copy is overwritten only after the commit, because it may be what is being restored.
  const replaceData: DeviceCopies['replaceData'] = async (backup, { isLatestCopy, isRecovery }) => {
    let holdsReplacedData = !isLatestCopy
    try {
      await saveLatestCopy()
      holdsReplacedData = true
      await database.runTransaction(async transaction => {
        await restoreBackup(createUnitOfWork(transaction, services), backup)
        await setRotationPending(transaction, true)
      })
    } catch (error) {
      if (!(isRecovery ? isRecoverableError(error) : isCorruptionError(error))) throw error
      await rebuildDatabase(storage, backup, holdsReplacedData)
    }
  }

  return {
    refreshLatestCopy: signal =>
      enqueueTask(async () => {
        if (!(await database.runTransaction(findActiveSession))) await saveLatestCopy(signal)
      }),
    getEarlierCopyTime: async () => {
      if (earlierCopyTime !== undefined) return earlierCopyTime
      return enqueueTask(async () => {
        await finishRotation()
        return (earlierCopyTime = await findCopyTime(sqlDriver, 'earlierCopy'))
      })
    },
    readBackup: source => enqueueTask(() => readDatabaseBackup(storage, source)),
    replaceData: (backup, options) =>
      enqueueTask(() => {
        earlierCopyTime = undefined
        return replaceData(backup, options)
      }),
    deleteAllFiles: () =>
      enqueueTask(() => {
        earlierCopyTime = undefined
        return database.deleteAllFiles()
      }),
  }
}
