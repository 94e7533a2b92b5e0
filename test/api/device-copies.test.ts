import { describe, expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { cloneApp, readBackupContent, zeroPage, zeroRootPage } from '@/test/support/damaged-files'
import { readFixture, readFixtureText } from '@/test/support/fixtures'
import { getRejectionCode, openPlacedApp, openTestApp, passDays, type TestApp } from '@/test/support/test-app'

/** A test and `dayCount` workouts, all of them in the latest copy. */
const openCopiedApp = async (dayCount: number) => {
  const app = await openPlacedApp()
  await passDays(app, dayCount)
  await app.waitUntilIdle()
  return app
}

const listSources = async (app: TestApp) =>
  (await app.client.recovery.listSources.query()).map(({ databaseName, sessionCount }) => [databaseName, sessionCount])

const restoreEarlierCopy = (app: TestApp) => app.client.backup.restoreBackup.mutate({ databaseName: 'earlierCopy' })

const damageCopy = (app: TestApp, editFile: (bytes: Buffer) => Buffer) =>
  app.sqlDriver.copyFiles.set('latestCopy', editFile(Buffer.from(app.sqlDriver.copyFiles.get('latestCopy') ?? [])))

describe('the latest copy', () => {
  it('follows a finished session once the app is idle, and never runs during one', async () => {
    const app = await openCopiedApp(0)
    const sessionId = await app.startSession()
    await app.waitUntilIdle()
    await app.performSets(sessionId, [20, 20, 20, 20, 20])
    await app.getReport(sessionId)
    expect(await listSources(app)).toContainEqual(['latestCopy', 1])
    await app.waitUntilIdle()
    expect(await app.client.recovery.listSources.query()).toMatchObject([
      { databaseName: 'latestCopy', sessionCount: 2, totalReps: 125, exportedAt: app.clock.getTime() },
    ])
  })

  it('blocks no query or write while it is being saved', async () => {
    const app = await openPlacedApp()
    const { openInMemory } = app.sqlDriver
    await new Promise<void>(resolve => {
      const saveAs = () => {
        resolve()
        return new Promise<void>(() => {})
      }
      app.sqlDriver.openInMemory = async source => ({ ...(await openInMemory(source)), saveAs })
      void app.waitUntilIdle()
    })
    await app.performWorkout()
    expect(await app.listHistory()).toHaveLength(2)
  })

  it('is aborted by the start of a session, and repeated after its end', async () => {
    const app = await openCopiedApp(0)
    await passDays(app, 1)
    const { openInMemory } = app.sqlDriver
    let sessionId = ''
    vi.spyOn(app.sqlDriver, 'openInMemory').mockImplementationOnce(async source => {
      const connection = await openInMemory(source)
      const executeSql = async (query, params) => {
        sessionId ||= await app.startSession('extraSet')
        return connection.executeSql(query, params)
      }
      return { ...connection, executeSql, saveAs: expect.unreachable }
    })
    await app.waitUntilIdle()
    expect(app.crashReporter.getReports()).toEqual([])
    await app.performSets(sessionId, [20])
    await app.waitUntilIdle()
    expect(await listSources(app)).toEqual([['latestCopy', 3]])
  })

  it('is written again after its own header is damaged', async () => {
    const app = await openCopiedApp(0)
    damageCopy(app, zeroPage(1))
    await app.enterForeground()
    await app.waitUntilIdle()
    expect([await listSources(app), app.isDamageReported()]).toEqual([[['latestCopy', 1]], false])
  })

  it('is offered when the live file is missing', async () => {
    const app = await cloneApp(await openCopiedApp(1), () => undefined)
    expect(await getRejectionCode(app.enterForeground())).toBe('databaseCorrupt')
    await app.waitUntilIdle()
    expect(await listSources(app)).toEqual([['latestCopy', 2]])
  })
})

describe('the earlier copy', () => {
  it('undoes a restore, up to the last rep before it, and that can be undone too', async () => {
    const app = await openCopiedApp(0)
    const [text, restoredContent] = [await app.exportBackup(), await readBackupContent(app)]
    await app.enterTest(30)
    const replacedContent = await readBackupContent(app)
    expect(await app.client.backup.getEarlierCopyTime.query()).toBeNull()
    await expectRejectionWithoutWrites(app, 'copyUnreadable', () => restoreEarlierCopy(app))
    await app.restoreBackup(text)
    for (const expectedContent of [replacedContent, restoredContent]) {
      expect(await app.client.backup.getEarlierCopyTime.query()).toBe(app.clock.getTime())
      await restoreEarlierCopy(app)
      expect(await readBackupContent(app)).toEqual(expectedContent)
    }
  })

  it('is made before a migration, and opens although its schema is older', async () => {
    const app = await openTestApp({ databaseSource: readFixture('database-v1.sqlite') })
    app.clock.setTime(JSON.parse(readFixtureText('backup-v1.json')).exportedAt)
    const expectedContent = await readBackupContent(app)
    for (const { id } of await app.listHistory()) await app.deleteSession(id)
    await app.waitUntilIdle()
    await restoreEarlierCopy(app)
    const { sessions, ...otherContent } = await readBackupContent(app)
    expect(expectedContent).toMatchObject({
      ...otherContent,
      sessions: sessions.map(({ health, ...fields }) => fields),
    })
  })

  it('is not replaced by a damaged latest copy', async () => {
    const original = await openCopiedApp(1)
    await original.restoreBackup(await original.exportBackup())
    await original.waitUntilIdle()
    const app = await cloneApp(original, zeroPage(1))
    damageCopy(app, zeroRootPage('set_records'))
    await app.client.recovery.startOver.mutate()
    await app.waitUntilIdle()
    expect(await listSources(app)).toEqual([['earlierCopy', 2]])
  })
})

describe('a new start', () => {
  it.each([
    ['the damaged file', zeroRootPage('sessions'), false],
    ['the copy', zeroPage(1), true],
  ])('takes Pro and the free count from %s', async (_, editFile, hasCopy) => {
    const original = await openCopiedApp(2)
    await original.buyPro()
    await original.waitUntilIdle()
    if (!hasCopy) original.sqlDriver.copyFiles.clear()
    const app = await cloneApp(original, editFile)
    await app.client.recovery.startOver.mutate()
    await app.waitUntilIdle()
    expect((await app.getOverview()).access).toMatchObject({ proStatus: 'active', freeWorkoutsLeft: 1 })
    expect([await app.listHistory(), app.sqlDriver.setAsideFiles.length]).toEqual([[], 1])
    expect(await listSources(app)).toEqual(hasCopy ? [['earlierCopy', 3]] : [])
  })

  it('leaves nothing behind once all data is deleted, even during a refresh of the copy', async () => {
    const app = await cloneApp(await openCopiedApp(1), zeroPage(1))
    await app.client.recovery.startOver.mutate()
    await app.enterTest(25, 'initialTest')
    await Promise.all([app.appHost.runIdleTasks(), app.client.lifecycle.deleteAllData.mutate()])
    expect([app.sqlDriver.copyFiles.size, app.sqlDriver.setAsideFiles.length]).toEqual([0, 0])
    expect(await app.client.backup.getEarlierCopyTime.query()).toBeNull()
  })
})

describe('a kill before any write', async () => {
  // The live file and the latest copy hold 2 sessions, and the earlier copy 3.
  const original = await openCopiedApp(2)
  await original.restoreBackup(await (await openCopiedApp(1)).exportBackup())
  await original.waitUntilIdle()
  const textOfOneSession = await (await openPlacedApp()).exportBackup()
  const openIntactApp = () => cloneApp(original)
  const openDamagedApp = () => cloneApp(original, zeroRootPage('sessions_id_unique'))
  const openUncopiedApp = async () => {
    const app = await openDamagedApp()
    app.sqlDriver.copyFiles.clear()
    return app
  }

  /** Each outcome lists the session counts that the trainee can still reach. The last is that of no kill. */
  it.each<[string, () => Promise<TestApp>, (app: TestApp) => Promise<unknown>, number[][]]>([
    [
      'a restore',
      openIntactApp,
      app => app.restoreBackup(textOfOneSession),
      [
        [2, 3],
        [1, 2],
      ],
    ],
    ['a restore of the earlier copy', openIntactApp, restoreEarlierCopy, [[2, 3]]],
    [
      'a recovery',
      openDamagedApp,
      app => app.client.recovery.restoreSource.mutate({ databaseName: 'latestCopy' }),
      [[2, 3]],
    ],
    [
      'a recovery with no copy',
      openUncopiedApp,
      app => app.client.recovery.restoreSource.mutate({ databaseName: 'live' }),
      [[2]],
    ],
    ['a new start', openDamagedApp, app => app.client.recovery.startOver.mutate(), [[2, 3], [2]]],
    ['a deletion of all data', openIntactApp, app => app.client.lifecycle.deleteAllData.mutate(), [[2, 3], [2], []]],
  ])('of %s leaves it done or undone', async (_, openApp, sendRequest, expectedOutcomes) => {
    for (let killIndex = 0, isKilled = true; isKilled; killIndex += 1) {
      const app = await openApp()
      let writeCount = 0
      isKilled = await new Promise((resolve, reject) => {
        app.sqlDriver.setWriteHook(() => {
          if (writeCount++ < killIndex) return
          app.sqlDriver.killProcess()
          resolve(true)
        })
        sendRequest(app)
          .then(app.waitUntilIdle)
          .then(() => resolve(false), reject)
      })
      const relaunchedApp = await cloneApp(app)
      await getRejectionCode(relaunchedApp.enterForeground())
      await relaunchedApp.waitUntilIdle()
      const sessionCounts = [...new Set((await listSources(relaunchedApp)).map(([, count]) => count))].sort()
      expect(expectedOutcomes.slice(isKilled ? 0 : -1), `write ${killIndex}`).toContainEqual(sessionCounts)
    }
  })
})
