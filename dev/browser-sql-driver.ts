import {
  createSqlDriver,
  LIVE_FILE_NAME,
  openDatabaseFile,
} from '@/mobile/services/sql-driver/native/create-sql-driver'
import type { SqlDriver } from '@/mobile/services/sql-driver/sql-driver'

import { browserDatabaseFiles, overwriteDatabase } from './browser-database-files'
import { createMemoryCell, type StorageCell } from './storage-cell'

export const STORAGE_FAULTS = ['none', 'full', 'failing'] as const
type StorageFault = (typeof STORAGE_FAULTS)[number]

/** A table that every screen reads, a table that few do, and an index, whose loss costs no data. */
export const DAMAGE_TARGETS = ['sessions', 'badge_awards', 'sessions_id_unique'] as const

export type BrowserSqlDriver = SqlDriver & {
  /** `full` fails every write, and `failing` every read as well. */
  fault: StorageCell<StorageFault>
  /** Overwrites the root page of the table or index `name` in the live file with zeros. */
  damageFile: (name: (typeof DAMAGE_TARGETS)[number]) => Promise<void>
}

const damageFile: BrowserSqlDriver['damageFile'] = async name => {
  const database = await openDatabaseFile(LIVE_FILE_NAME)
  try {
    const page = await database.getFirstAsync<{ start: number; size: number }>(
      'select (rootpage - 1) * page_size as start, page_size as size from sqlite_master, pragma_page_size where name = ?',
      name
    )
    if (!page) throw new Error(`name "${name}" matches no table or index`)
    await overwriteDatabase(database, (await database.serializeAsync()).fill(0, page.start, page.start + page.size))
  } finally {
    await database.closeAsync()
  }
}

/** The production driver on the browser's files, with switches for storage faults. */
export const createBrowserSqlDriver = (): BrowserSqlDriver => {
  const sqlDriver = createSqlDriver(browserDatabaseFiles)
  const fault = createMemoryCell<StorageFault>('none')
  return {
    ...sqlDriver,
    fault,
    damageFile,
    openConnection: async () => {
      const { executeSql } = await sqlDriver.openConnection()
      return {
        executeSql: async (query, params) => {
          if (fault.getValue() === 'full' && /^(insert|update|delete|drop)/.test(query)) {
            throw new Error('database or disk is full')
          }
          if (fault.getValue() === 'failing' && query !== 'rollback') throw new Error('disk I/O error')
          return executeSql(query, params)
        },
      }
    },
  }
}
