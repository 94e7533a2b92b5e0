import { inspect } from 'node:util'
import { expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { openPlacedApp } from '@/test/support/test-app'

it('reports database and validation errors without a rep count, id or SQL parameter', async () => {
  const app = await openPlacedApp()
  const sessionId = await app.startSession()
  const reportError = vi.spyOn(app.crashReporter, 'reportError')
  app.sqlDriver.connection.exec(
    `create trigger reject_update before update on set_records begin select raise(abort, 'rejected'); end`
  )
  await expectRejectionWithoutWrites(app, 'storageFailed', () => app.recordCount(sessionId, 0, 287))
  await expectRejectionWithoutWrites(app, 'invalidInput', () =>
    app.client.settings.updateSettings.mutate({ [sessionId]: 287 })
  )
  for (const [error] of reportError.mock.calls) expect(inspect(error)).toContain(sessionId)

  const reports = app.crashReporter.getReports()
  expect(reports.map(({ operation }) => operation)).toEqual(['workout.recordCount', 'settings.updateSettings'])
  const textWithoutLocations = JSON.stringify(reports).replace(/[^\s("]+:\d+:\d+/g, '')
  expect(textWithoutLocations).not.toMatch(/287|[0-9a-f]{8}-|params|actual_reps/)
})

it('does not report an expected domain error', async () => {
  const app = await openPlacedApp()
  await app.performWorkout()
  await expectRejectionWithoutWrites(app, 'cooldownActive', () => app.startSession())
  await expectRejectionWithoutWrites(app, 'backupForeign', () => app.restoreBackup('[]'))
  expect(app.crashReporter.getReports()).toEqual([])
})
