import type { Database } from 'better-sqlite3'
import { describe, expect, it } from 'vitest'

import { openApi } from '@/mobile/api/open-api'
import { getElementAt } from '@/mobile/domain/arrays'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { createDailyBackupText, openDailyHistoryApp } from '@/test/support/daily-history-app'
import { isMutation, PROCEDURE_CASES, ROUTER_PROCEDURES } from '@/test/support/procedure-cases'
import type { TestSqlDriver } from '@/test/support/sqlite-driver'
import { getRejectionCode, openPlacedApp, openTestApp, type TestApp } from '@/test/support/test-app'
import { createTestServices } from '@/test/support/test-services'

const IO_ERROR = { message: 'disk I/O error', code: 'storageFailed' }
const FULL_DISK = { message: 'database or disk is full', code: 'storageFull' }

type Fault = typeof IO_ERROR & { name: string; rollsBack?: true; isPersistent?: true; keepsConnection?: true }

const FAULTS: Fault[] = [
  { name: 'an I/O error', ...IO_ERROR },
  { name: 'a full disk', ...FULL_DISK },
  { name: 'an automatic rollback', ...FULL_DISK, rollsBack: true, keepsConnection: true },
  { name: 'a failing rollback', ...IO_ERROR, isPersistent: true, keepsConnection: true },
  { name: 'a failing rollback and a kill', ...IO_ERROR, isPersistent: true },
]

const EFFECT_FAULTS = FAULTS.filter(fault => fault.keepsConnection)

/** One pass fails every statement once, with the fault kinds in rotation. All offsets give every kind at every statement. */
const ROTATION_OFFSETS = process.env.FAULT_INJECTION === 'all' ? [...FAULTS.keys()] : [0]

const selectFault = (faults: Fault[], rotationIndex: number) => getElementAt(faults, rotationIndex % faults.length)

/** A recovery handles a fault by replacing the file. device-copies.test.ts interrupts it at each write. */
const MUTATION_CASES = PROCEDURE_CASES.filter(({ path }) => isMutation(path) && !path.startsWith('recovery.'))

/** Between them, these cases reach every statement of the effects. The others stop at their commit. */
const EFFECT_CASE_PATHS = ['health.enableSync', 'history.deleteSession', 'settings.updateSettings']

/** Fails the statement at `failureIndex`. The returned function tells whether that statement was reached. */
const injectFault = (sqlDriver: TestSqlDriver, fault: Fault, failureIndex: number) => {
  let statementCount = 0
  sqlDriver.setStatementHook(() => {
    const index = statementCount++
    if (index < failureIndex || (index > failureIndex && !fault.isPersistent)) return
    if (fault.rollsBack && sqlDriver.connection.inTransaction) sqlDriver.connection.exec('rollback')
    throw new Error(fault.message)
  })
  return () => {
    sqlDriver.setStatementHook(null)
    return statementCount > failureIndex
  }
}

/** The tables once the effects have caught up, which includes Retry for a health write that the fault hit. */
const dumpSettledTables = async (app: TestApp) => {
  await app.enterForeground()
  const query = `select id from sessions where health_sync_state = 'failed'`
  for (const sessionId of app.sqlDriver.connection.prepare<[], string>(query).pluck().all()) {
    await app.client.health.retryWrite.mutate({ sessionId })
  }
  return app.dumpTables()
}

it('has a case for every procedure of the router', () => {
  expect(new Set(PROCEDURE_CASES.map(({ path }) => path))).toEqual(new Set(Object.keys(ROUTER_PROCEDURES)))
})

describe('a failure at every statement of a mutation and its effects', () => {
  it.each(MUTATION_CASES.map((mutationCase, caseIndex) => ({ ...mutationCase, caseIndex })))(
    'leaves $name undone or done, and a retry succeeds',
    async ({ path, prepareCase, caseIndex }) => {
      const preparedApp = await openDailyHistoryApp(1)
      const sendRequest = await prepareCase(preparedApp)
      const tablesBefore = await preparedApp.dumpTables()
      const databaseSource = preparedApp.sqlDriver.connection.serialize()
      let uuidCount = 0
      const generateUuid = () => `00000000-0000-4000-8000-${String(uuidCount++).padStart(12, '0')}`
      const openCopy = async () => {
        const app = await openTestApp({ databaseSource, generateUuid })
        app.clock.setTime(preparedApp.clock.getTime())
        return app
      }
      const runRequest = async (app: TestApp) => {
        uuidCount = 0
        const errorCode = await getRejectionCode(sendRequest(app))
        await app.waitForEffects()
        return errorCode
      }
      const referenceApp = await openCopy()
      expect(await runRequest(referenceApp)).toBeNull()
      const tablesAfter = await dumpSettledTables(referenceApp)

      for (const offset of ROTATION_OFFSETS) {
        for (let failureIndex = 0, isCommitted = false; ; failureIndex += 1) {
          const fault = selectFault(isCommitted ? EFFECT_FAULTS : FAULTS, caseIndex + offset + failureIndex)
          const label = `${fault.name} at statement ${failureIndex}`
          const app = await openCopy()
          const removeFault = injectFault(app.sqlDriver, fault, failureIndex)
          const errorCode = await runRequest(app)
          const isReached = removeFault()
          if (!fault.keepsConnection) await app.reopenApi()
          if (errorCode !== null) {
            expect(errorCode, label).toBe(fault.code)
            await app.listHistory()
            expect(await app.dumpTables(), label).toEqual(tablesBefore)
            expect(await runRequest(app), label).toBeNull()
          }
          expect(await dumpSettledTables(app), label).toEqual(tablesAfter)
          expect(app.sqlDriver.connection.inTransaction, label).toBe(false)
          app.sqlDriver.connection.close()
          isCommitted = errorCode === null
          if (!isReached || (isCommitted && !EFFECT_CASE_PATHS.includes(path))) break
        }
      }
    }
  )
})

it.each(ROTATION_OFFSETS)('opens after a fault at any statement of the first launch (offset %i)', async offset => {
  for (let failureIndex = 0, isReached = true; isReached; failureIndex += 1) {
    const fault = selectFault(FAULTS, offset + failureIndex)
    const services = createTestServices()
    const removeFault = injectFault(services.sqlDriver, fault, failureIndex)
    const errorCode = await getRejectionCode(openApi(services).client.settings.getSettings.query())
    isReached = removeFault()
    expect(errorCode, `${fault.name} at statement ${failureIndex}`).toBe(isReached ? fault.code : null)
    services.sqlDriver.killProcess()
    const { client } = openApi(services)
    expect((await client.today.getOverview.query()).plan.initialTestReps).toBeNull()
  }
})

describe('a database at its max_page_count', () => {
  // SQLite raises a limit below the current size to that size.
  const setPageLimit = (connection: Database, pageCount: number) => connection.pragma(`max_page_count = ${pageCount}`)

  it('keeps the history through a restore that does not fit', async () => {
    const app = await openPlacedApp()
    const text = createDailyBackupText(300)
    setPageLimit(app.sqlDriver.connection, 1)
    await expectRejectionWithoutWrites(app, 'storageFull', () => app.restoreBackup(text))
    setPageLimit(app.sqlDriver.connection, 100_000)
    await app.restoreBackup(text)
    expect((await app.getAchievements()).metrics.planSessionCount).toBe(300)
  })

  it('stores whole sessions until it is full, and stays readable', async () => {
    const app = await openPlacedApp(10)
    setPageLimit(app.sqlDriver.connection, 1)
    let sessionCount = 1
    while ((await getRejectionCode(app.enterTest(10))) === null) sessionCount += 1
    await expectRejectionWithoutWrites(app, 'storageFull', () => app.enterTest(10))
    expect((await app.getAchievements()).metrics.totalReps).toBe(sessionCount * 10)
    setPageLimit(app.sqlDriver.connection, 100_000)
    await app.enterTest(10)
    expect((await app.dumpTables()).set_records).toHaveLength(sessionCount + 1)
  })
})
