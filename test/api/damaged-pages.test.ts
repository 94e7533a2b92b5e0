import Sqlite from 'better-sqlite3'
import { describe, expect, it } from 'vitest'

import { getElementAt } from '@/mobile/domain/arrays'
import { openDailyHistoryApp } from '@/test/support/daily-history-app'
import {
  cloneApp,
  getRootPageNumber,
  PAGE_SIZE,
  readBackupContent,
  zeroPage,
  zeroRootPage,
} from '@/test/support/damaged-files'
import { createRange } from '@/test/support/ranges'
import { sampleCases } from '@/test/support/sample-cases'
import { getRejectionCode, openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'

const restoreFirstSource = async (app: TestApp) => {
  const { databaseName } = getElementAt(await app.client.recovery.listSources.query(), 0)
  await app.client.backup.previewRestore.query({ databaseName })
  await app.client.recovery.restoreSource.mutate({ databaseName })
  return databaseName
}

const expectIntactFile = (app: TestApp) =>
  expect(app.sqlDriver.connection.pragma('integrity_check', { simple: true })).toBe('ok')

describe('a file of about 60 pages', async () => {
  const original = await openDailyHistoryApp(130)
  await original.waitUntilIdle()
  const [expectedContent, backupText] = [await readBackupContent(original), await original.exportBackup()]
  const pageCount = original.sqlDriver.connection.serialize().length / PAGE_SIZE
  const pageNumbers = sampleCases(createRange(1, pageCount), 6)

  it('has that size', () => expect(pageCount).toBeGreaterThanOrEqual(55))

  it.each(pageNumbers)('restores its history and Pro from the copy, with page %i zeroed', async pageNumber => {
    const app = await cloneApp(original, zeroPage(pageNumber))
    await getRejectionCode(app.enterForeground())
    await app.waitUntilIdle()
    // Only a free page holds nothing that can be damaged.
    if (app.isDamageReported()) {
      expect(app.sqlDriver.copyFiles.get('latestCopy')).toBe(original.sqlDriver.copyFiles.get('latestCopy'))
      const damagedFile = app.sqlDriver.connection
      expect(await restoreFirstSource(app)).toBe('latestCopy')
      expect(app.sqlDriver.setAsideFiles).toEqual([damagedFile])
    }
    expect(await readBackupContent(app)).toEqual(expectedContent)
    await app.performWorkout()
    expectIntactFile(app)
  })

  it.each(pageNumbers)('restores a backup file, or deletes all data, with page %i zeroed', async pageNumber => {
    const restoredApp = await cloneApp(original, zeroPage(pageNumber))
    restoredApp.sqlDriver.copyFiles.clear()
    await restoredApp.restoreBackup(backupText)
    expect(await readBackupContent(restoredApp)).toEqual(expectedContent)
    expectIntactFile(restoredApp)

    const erasedApp = await cloneApp(original, zeroPage(pageNumber))
    await erasedApp.client.lifecycle.deleteAllData.mutate()
    expect(await erasedApp.listHistory()).toEqual([])
    expectIntactFile(erasedApp)
  })
})

describe('damage that the launch does not read', async () => {
  const original = await openPlacedApp()
  const earlierBytes = original.sqlDriver.connection.serialize()
  await passDays(original, 2)
  await original.waitUntilIdle()
  const expectedContent = await readBackupContent(original)

  it.each<[string, string, (app: TestApp) => Promise<unknown>]>([
    ['one screen', 'badge_awards', app => app.getAchievements()],
    ['one write', 'sqlite_autoindex_badge_awards_1', app => app.performWorkout()],
  ])('is reported as soon as %s reads it', async (_, name, useApp) => {
    const app = await cloneApp(original, zeroRootPage(name))
    await app.getOverview()
    expect(app.isDamageReported()).toBe(false)
    expect([await getRejectionCode(useApp(app)), app.isDamageReported()]).toEqual(['databaseCorrupt', true])
  })

  it('keeps every rep of the workout that detected it, when only an index is damaged', async () => {
    const app = await cloneApp(original, zeroRootPage('sqlite_autoindex_badge_awards_1'))
    await getRejectionCode(app.performWorkout([20, 21, 22, 23, 24]))
    expect(await restoreFirstSource(app)).toBe('live')
    const { activeSession } = await app.getOverview()
    expect(activeSession?.sets.map(({ actualReps }) => actualReps)).toEqual([20, 21, 22, 23, 24])
  })

  const revertIndexPage = (bytes: Buffer) => {
    const offset = (getRootPageNumber(bytes, 'sessions_by_date') - 1) * PAGE_SIZE
    earlierBytes.copy(bytes, offset, offset, offset + PAGE_SIZE)
    return bytes
  }
  const runStatement = (statement: string) => (bytes: Buffer) =>
    new Sqlite(bytes).exec(`pragma foreign_keys = off; ${statement}`).serialize()

  it.each([
    ['an index that has lost rows', revertIndexPage],
    ['a changed rep count', runStatement('update set_records set actual_reps = actual_reps + 16 where set_index = 4')],
    ['a missing set', runStatement('delete from set_records where rowid = 3')],
    ['a missing session', runStatement('delete from sessions where rowid = (select max(rowid) from sessions)')],
  ])('finds %s, which no read reports, and keeps the copy', async (_, editFile) => {
    const app = await cloneApp(original, editFile)
    await Promise.all([app.enterForeground(), app.getOverview(), app.listHistory(), app.getAchievements()])
    expect(app.isDamageReported()).toBe(false)
    await app.waitUntilIdle()
    expect(app.isDamageReported()).toBe(true)
    expect(await restoreFirstSource(app)).toBe('latestCopy')
    expect(await readBackupContent(app)).toEqual(expectedContent)
  })
})
