import { expoSqlDriver } from '@/mobile/services/sql-driver/native/expo-sql-driver'
import type { SqlConnection, SqlDriver } from '@/mobile/services/sql-driver/sql-driver'

import { createMemoryCell, type StorageCell } from './storage-cell'

export const STORAGE_FAULTS = ['none', 'full', 'failing'] as const
type StorageFault = (typeof STORAGE_FAULTS)[number]

export type BrowserSqlDriver = SqlDriver & {
  /** `full` fails every write, and `failing` every read as well. */
  fault: StorageCell<StorageFault>
}

/** The production driver, with one connection for the page and a switch for storage faults. */
export const createBrowserSqlDriver = (): BrowserSqlDriver => {
  const fault = createMemoryCell<StorageFault>('none')
  let connection: Promise<SqlConnection> | undefined
  return {
    fault,
    openConnection: async () => {
      // After a failed open, expo-sqlite's web worker cannot open the file again until the page is reloaded.
      connection?.catch(() => location.reload())
      const { executeSql } = await (connection ??= expoSqlDriver.openConnection())
      return {
        executeSql: async (query, params) => {
          if (fault.getValue() === 'full' && /^(insert|update|delete|drop)/.test(query))
            throw new Error('database or disk is full')
          if (fault.getValue() === 'failing' && query !== 'rollback') throw new Error('disk I/O error')
          return executeSql(query, params)
        },
      }
    },
  }
}
