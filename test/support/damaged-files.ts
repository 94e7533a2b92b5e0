import Sqlite from 'better-sqlite3'

import type { Backup } from '@/mobile/domain/backup/backup-format'

import { openTestApp, type TestApp } from './test-app'

export const PAGE_SIZE = 4096

export const zeroPage = (pageNumber: number) => (bytes: Buffer) =>
  bytes.fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE)

export const getRootPageNumber = (bytes: Buffer, name: string) =>
  Number(new Sqlite(bytes).prepare('select rootpage from sqlite_master where name = ?').pluck().get(name))

export const zeroRootPage = (name: string) => (bytes: Buffer) => zeroPage(getRootPageNumber(bytes, name))(bytes)

/** Launches a second app, offline, on the files of `app`, after `editFile` has changed the live one. */
export const cloneApp = async (app: TestApp, editFile: (bytes: Buffer) => Buffer | undefined = bytes => bytes) => {
  const databaseSource = editFile(app.sqlDriver.connection.serialize())
  const clone = await openTestApp({ databaseSource, copyFiles: app.sqlDriver.copyFiles })
  clone.clock.setTime(app.clock.getTime())
  clone.billing.setMode('unreachable')
  return clone
}

/** Everything that a backup holds, apart from its time. */
export const readBackupContent = async (app: TestApp) => {
  const { exportedAt, ...content } = JSON.parse(await app.exportBackup()) as Backup
  return content
}
