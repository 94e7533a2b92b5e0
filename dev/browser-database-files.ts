import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import { LIVE_FILE_NAME, type DatabaseFiles } from '@/mobile/services/sql-driver/native/create-sql-driver'

// In a browser, expo-sqlite has one worker and a pool of six files with opaque names. The copies are therefore plain
// files beside that pool, and a damaged file is set aside by copying the pool.

const POOL_DIRECTORY_NAME = 'expo-sqlite'
const COPY_DIRECTORY_NAME = 'upfold-copies'

const openDirectory = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true })

const openFile = async (fileName: string): Promise<FileSystemFileHandle> =>
  (await openDirectory(COPY_DIRECTORY_NAME)).getFileHandle(fileName, { create: true })

/** The browser replaces the file atomically, on `close`. */
const writeFile = async (fileName: string, content: Blob): Promise<void> => {
  const stream = await (await openFile(fileName)).createWritable()
  await stream.write(content)
  await stream.close()
}

const deleteLiveFile = async (): Promise<void> => {
  for (const fileName of [LIVE_FILE_NAME, `${LIVE_FILE_NAME}-journal`]) await deleteDatabaseAsync(fileName)
}

export const overwriteDatabase = async (destDatabase: SQLiteDatabase, bytes: Uint8Array): Promise<void> => {
  const sourceDatabase = await deserializeDatabaseAsync(bytes)
  await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() => sourceDatabase.closeAsync())
}

export const browserDatabaseFiles: DatabaseFiles = {
  loadCopy: async (name, destination) => {
    const file = await (await openFile(name)).getFile()
    if (file.size > 0) await overwriteDatabase(destination, new Uint8Array(await file.arrayBuffer()))
  },
  saveCopy: async (name, source) =>
    writeFile(name, new Blob([(await source.serializeAsync()) as Uint8Array<ArrayBuffer>])),
  setAsideLiveFile: async () => {
    const prefix = `damaged-${Date.now()}`
    for await (const handle of (await openDirectory(POOL_DIRECTORY_NAME)).values()) {
      if (handle instanceof FileSystemFileHandle) await writeFile(`${prefix}-${handle.name}`, await handle.getFile())
    }
    await deleteLiveFile()
  },
  deleteCopy: async name => (await openDirectory(COPY_DIRECTORY_NAME)).removeEntry(name),
  deleteAllFiles: async () => {
    const { name } = await openDirectory(COPY_DIRECTORY_NAME)
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true })
    await deleteLiveFile()
  },
}
