import Papa from 'papaparse'
import { beforeAll, describe, expect, it, vi } from 'vitest'

import type { Backup } from '@/mobile/domain/backup/backup-format'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { openDailyHistoryApp } from '@/test/support/daily-history-app'
import { openPlacedApp, openTestApp, passDays, type TestApp } from '@/test/support/test-app'
import { createPickedFile } from '@/test/support/test-services'

const readScreens = (app: TestApp) => Promise.all([app.getOverview(), app.getAchievements(), app.listHistory()])

it('restores column 2, Week 4 Day 2 after Delete all data, twice, with no duplicate', async () => {
  const app = await openPlacedApp()
  await app.client.settings.updateSettings.mutate({ theme: 'dark', restSeconds: 90 })
  await passDays(app, 3)
  await app.buyPro()
  await passDays(app, 7)
  await app.client.billing.refreshEntitlement.mutate()
  const expectedScreens = await readScreens(app)
  expect(expectedScreens[0]).toMatchObject({ plan: { column: 2, week: 4, day: 2 }, streakWeeks: 2 })
  const text = await app.exportBackup()
  await app.client.lifecycle.deleteAllData.mutate()
  await app.client.billing.refreshEntitlement.mutate()
  for (const restoreNumber of [1, 2]) {
    await app.restoreBackup(text)
    expect(await readScreens(app), `restore ${restoreNumber}`).toEqual(expectedScreens)
    expect(await app.exportBackup()).toBe(text)
  }
})

describe('restore', () => {
  let text: string

  beforeAll(async () => {
    const app = await openPlacedApp()
    await app.buyPro()
    await app.client.health.enableSync.mutate({})
    await passDays(app, 2)
    text = await app.exportBackup()
  })

  it('previews without a write, and reads the file only once', async () => {
    const app = await openPlacedApp()
    const tablesBefore = await app.dumpTables()
    const readText = vi.fn().mockResolvedValueOnce(text).mockRejectedValue(new Error('file was deleted after reading'))
    const file = { sizeBytes: text.length, readText }
    expect(await app.client.backup.previewRestore.query(file)).toMatchObject({
      plan: { column: 2, week: 1, day: 3 },
      sessionCount: 3,
      totalReps: 150,
      badgeCount: 2,
      changes: { localSessionCount: 1, lostSessionCount: 1 },
    })
    expect(await app.dumpTables()).toEqual(tablesBefore)
    await app.client.backup.restoreBackup.mutate(file)
    expect(await app.client.backup.previewRestore.query(file)).toMatchObject({
      changes: { localSessionCount: 3, lostSessionCount: 0 },
    })
  })

  it('never grants Pro, health access or free workouts, even from an edited file', async () => {
    const app = await openTestApp()
    const entitlement = { product: 'lifetime', active: true, lastCheckedAt: app.clock.getTime() }
    await app.restoreBackup(JSON.stringify({ ...JSON.parse(text), entitlement, freeWorkoutsUsed: 0 }))
    expect((await app.getOverview()).access).toMatchObject({ proStatus: 'none', freeWorkoutsLeft: 1 })
    await app.waitForEffects()
    expect(app.healthStore.getSamples()).toEqual([])
  })

  it('marks synced sessions as not saved on a new phone, and writes them once sync is turned on', async () => {
    const app = await openTestApp()
    const listWorkoutStates = async () => {
      await app.waitForEffects()
      const { sessions }: Backup = JSON.parse(await app.exportBackup())
      return sessions.slice(1).map(({ health }) => health.state)
    }
    await app.restoreBackup(text)
    expect(await listWorkoutStates()).toEqual(['failed', 'failed'])
    await app.client.health.enableSync.mutate({})
    expect(await listWorkoutStates()).toEqual(['synced', 'synced'])
    expect(app.healthStore.getSamples()).toHaveLength(2)
  })

  it("never lowers this device's free count", async () => {
    const app = await openPlacedApp()
    await passDays(app, 3)
    await app.restoreBackup(text)
    await expectRejectionWithoutWrites(app, 'proRequired', () => app.startSession())
  })

  it('rejects an invalid file with its error code, and changes nothing', async () => {
    const app = await openPlacedApp()
    for (const [expectedCode, badText] of [
      ['backupEmpty', ''],
      ['backupTruncated', text.slice(0, -100)],
      ['backupForeign', 'date,reps\r\n'],
      ['backupNewer', text.replace('"version":2', '"version":3')],
      ['backupInconsistent', text.replace('"passed":true', '"passed":false')],
    ] as const) {
      await expectRejectionWithoutWrites(app, expectedCode, () =>
        app.client.backup.previewRestore.query(createPickedFile(badText))
      )
      await expectRejectionWithoutWrites(app, expectedCode, () => app.restoreBackup(badText))
    }
  })

  it('rejects a file over 50 MB unread, and reads again after a failed read', async () => {
    const app = await openPlacedApp()
    const readText = vi.fn().mockRejectedValueOnce(new Error('readText failed')).mockResolvedValue(text)
    const restoreFile = (sizeBytes: number) => app.client.backup.restoreBackup.mutate({ sizeBytes, readText })
    await expectRejectionWithoutWrites(app, 'backupTooLarge', () => restoreFile(50_000_001))
    expect(readText).not.toHaveBeenCalled()
    await expectRejectionWithoutWrites(app, 'fileUnreadable', () => restoreFile(50_000_000))
    await restoreFile(50_000_000)
  })
})

it('exports every batch in order, at a size that keeps a hundred years 10% under the limit', async () => {
  const sessionCount = 730
  const backup: Backup = JSON.parse(await (await openDailyHistoryApp(sessionCount)).exportBackup())
  const dates = backup.sessions.map(({ localDate }) => localDate)
  expect([...new Set(dates)].sort()).toEqual(dates)
  expect(dates).toHaveLength(sessionCount)
  for (const session of backup.sessions) session.health = { state: 'synced', sampleId: session.id, version: 50_000_000 }
  expect((Buffer.byteLength(JSON.stringify(backup)) / sessionCount) * 36_500).toBeLessThan(45_000_000)
})

it('exports a CSV row for each set', async () => {
  const app = await openTestApp()
  const testId = await app.enterTest(25, 'initialTest')
  const sessionId = await app.performWorkout([13, 14, 10, 10, 20])
  await app.client.backup.exportCsv.mutate()
  const [file] = app.fileExchange.sharedFiles
  expect(file).toMatchObject({ fileName: 'upfold-sets-2027-01-04.csv', mimeType: 'text/csv' })
  expect(file?.content.split('\r\n').slice(0, 3)).toEqual([
    'date,started_at_utc,session_id,session_type,column,week,day,status,passed,set,target_reps,actual_reps,count_mode,rest_seconds',
    `2027-01-04,2027-01-04T09:00:00.000Z,${testId},test,,,,completed,,1,,25,tap,0`,
    `2027-01-04,2027-01-04T09:00:00.000Z,${sessionId},plan,2,1,1,completed,true,1,12,13,tap,60`,
  ])
  expect(Papa.parse(String(file?.content), { header: true })).toMatchObject({ errors: [], data: { length: 6 } })
})

it('shares no file that the reader would reject for its size', async () => {
  const app = await openPlacedApp()
  app.sqlDriver.connection.exec('update sessions set health_sample_id = hex(zeroblob(60000))')
  await expectRejectionWithoutWrites(app, 'exportTooLarge', app.exportBackup)
  expect(app.fileExchange.sharedFiles).toEqual([])
})

it('rejects with shareFailed when shareFile fails', async () => {
  const app = await openPlacedApp()
  vi.spyOn(app.fileExchange, 'shareFile').mockRejectedValue(new Error('shareFile failed'))
  await expectRejectionWithoutWrites(app, 'shareFailed', app.exportBackup)
  await expectRejectionWithoutWrites(app, 'shareFailed', () => app.client.backup.exportCsv.mutate())
})
