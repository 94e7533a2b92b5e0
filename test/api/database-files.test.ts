import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { expect, it, onTestFinished } from 'vitest'

import { openApi } from '@/mobile/api/open-api'
import { readFixture, readFixtureText } from '@/test/support/fixtures'
import { getRejectionCode, openTestApp, type TestApp } from '@/test/support/test-app'
import { createTestServices } from '@/test/support/test-services'

const databaseBytes = readFixture('database-v1.sqlite')
const backupText = readFixtureText('backup-v1.json')
const { version, plan, ...backupContent } = JSON.parse(backupText, (key, value) =>
  key === 'scalePercent' || key === 'positionId' ? undefined : value
)

const expectFixtureContent = async (app: TestApp, sessions = backupContent.sessions) => {
  const { voiceEnabled: speechEnabled, ...settings } = backupContent.settings
  expect(JSON.parse(await app.exportBackup())).toMatchObject({
    ...backupContent,
    settings: { ...settings, speechEnabled },
    sessions,
  })
  expect((await app.getAchievements()).metrics).toMatchObject({ totalReps: 780, planSessionCount: 5, streakWeeks: 1 })
  expect(await app.getOverview()).toMatchObject({
    plan: { phase: 'maintenance', column: plan.column, week: plan.week, day: plan.day },
    activeSession: { currentSetIndex: 1 },
  })
  const kinds = new Set((await app.listHistory()).map(({ kind }) => kind))
  expect(kinds).toEqual(new Set(['initialTest', 'day', 'weekEndTest', 'retest', 'maintenance']))
}

const createNewerDatabase = () =>
  new Sqlite(databaseBytes)
    .exec(`insert into __drizzle_migrations (hash, created_at) values ('', ${Date.UTC(2200, 0)})`)
    .serialize()

it('opens a version 1 database with every record', async () => {
  const app = await openTestApp({ databaseSource: databaseBytes })
  app.clock.setTime(backupContent.exportedAt)
  expect(await app.dumpTables()).toMatchObject({ health_removals: [{}], widget_snapshot: [{ streak_weeks: 1 }] })
  expect((await app.getOverview()).access).toMatchObject({ proStatus: 'active', product: 'yearly' })
  await expectFixtureContent(app)
})

it('opens a version 2 database and restores a version 2 backup with every record', async () => {
  const text = readFixtureText('backup-v2.json')
  const { version, ...expectedContent } = JSON.parse(text)
  const openedApp = await openTestApp({ databaseSource: readFixture('database-v2.sqlite') })
  const restoredApp = await openTestApp()
  for (const app of [openedApp, restoredApp]) app.clock.setTime(expectedContent.exportedAt)
  await restoredApp.restoreBackup(text)
  for (const app of [openedApp, restoredApp]) {
    expect(JSON.parse(await app.exportBackup())).toMatchObject(expectedContent)
    expect(await app.getOverview()).toMatchObject({
      plan: { phase: 'training', column: 3, week: 2, day: 1, isFitted: true },
      activeSession: { currentSetIndex: 1 },
    })
    expect(new Set((await app.listHistory()).map(({ kind }) => kind)).size).toBe(8)
  }
})

it('restores a version 1 backup with every record', async () => {
  const app = await openTestApp()
  app.clock.setTime(backupContent.exportedAt)
  await app.restoreBackup(backupText)
  // A sample's state belongs to the phone that wrote it.
  await expectFixtureContent(
    app,
    backupContent.sessions.map(({ health, ...fields }) => fields)
  )
})

it.each([
  ['a newer database', 'databaseNewer', createNewerDatabase()],
  ['a damaged header', 'databaseCorrupt', Buffer.from(databaseBytes).fill(0xff, 0, 16)],
  ['damaged pages', 'databaseCorrupt', Buffer.from(databaseBytes).fill(0xff, 1024)],
  ['a truncated database', 'databaseCorrupt', databaseBytes.subarray(0, 5000)],
])('rejects %s with %s and changes no byte', async (_, expectedCode, bytes) => {
  const directory = mkdtempSync(join(tmpdir(), 'upfold-'))
  const filePath = join(directory, 'upfold.db')
  writeFileSync(filePath, bytes)
  const services = createTestServices({ databaseSource: filePath })
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const launchApp = () => openApi(services).client.lifecycle.applyDeadlines.mutate()
  expect([await getRejectionCode(launchApp()), await getRejectionCode(launchApp())]).toEqual([
    expectedCode,
    expectedCode,
  ])
  services.sqlDriver.connection.close()
  expect(readFileSync(filePath).equals(bytes)).toBe(true)
  expect(readdirSync(directory)).toEqual(['upfold.db'])
})
