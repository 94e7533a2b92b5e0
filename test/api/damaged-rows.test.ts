import { describe, expect, it } from 'vitest'

import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { getSetReps } from '@/mobile/domain/session/session'
import { FAILING_REPS, openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'
import { createPickedFile } from '@/test/support/test-services'

/** A test, a failed day and two passed days, in that order. */
const openTrainedApp = async () => {
  const app = await openPlacedApp()
  await app.client.settings.updateSettings.mutate({ theme: 'dark', restSeconds: 90 })
  await app.performWorkout(FAILING_REPS)
  await passDays(app, 2)
  return app
}

const exportFile = async (app: TestApp) => {
  const counts = await app.client.backup.exportBackup.mutate()
  const backup = parseBackup(String(app.fileExchange.sharedFiles.pop()?.content))
  const results = backup.sessions.map(session => [session.id, session.status, session.passed, getSetReps(session)])
  return { counts, backup, results }
}

const damageRows = async (app: TestApp, statement: string) => {
  await app.waitForEffects()
  app.sqlDriver.connection.exec(`pragma ignore_check_constraints = on; ${statement}`)
}

const selectId = (sessionIndex: number) => `(select id from sessions order by sequence limit 1 offset ${sessionIndex})`
const whereSet = (sessionIndex: number, setIndex: number) =>
  `where session_id = ${selectId(sessionIndex)} and set_index = ${setIndex}`

describe('an export', () => {
  it('repairs nothing in an intact database', async () => {
    expect((await exportFile(await openTrainedApp())).counts).toEqual({ repairedCount: 0, omittedCount: 0 })
  })

  it.each([
    ['the only set of a test missing', `delete from set_records ${whereSet(0, 0)}`],
    ['the set that failed a day missing', `delete from set_records ${whereSet(1, 4)}`],
    ['a middle set of the newest pass missing', `delete from set_records ${whereSet(3, 2)}`],
    ['impossible reps', `update set_records set actual_reps = 5000 ${whereSet(2, 1)}`],
    ['an unknown mode', `update set_records set count_mode = x'00ff' ${whereSet(2, 1)}`],
    ['a wrong result', `update sessions set passed = 1 where id = ${selectId(1)}`],
    ['no end time', `update sessions set ended_at = null where id = ${selectId(2)}`],
    ['an unknown health state', `update sessions set health_sync_state = '?' where id = ${selectId(2)}`],
  ])('keeps every rep and result with %s', async (_, statement) => {
    const app = await openTrainedApp()
    const { results } = await exportFile(app)
    await damageRows(app, statement)
    expect(await exportFile(app)).toMatchObject({ results, counts: { repairedCount: 1, omittedCount: 0 } })
  })

  it.each([`kind = '?'`, 'started_at = 1e18', `local_date = ''`, `current_set_index = 'x'`])(
    'omits only the session with %s, and counts it in omittedCount',
    async assignment => {
      const app = await openTrainedApp()
      const { results } = await exportFile(app)
      await damageRows(app, `update sessions set ${assignment} where id = ${selectId(1)}`)
      const counts = { repairedCount: 0, omittedCount: 1 }
      expect(await exportFile(app)).toMatchObject({ results: results.toSpliced(1, 1), counts })
      expect(await app.client.backup.exportCsv.mutate()).toEqual(counts)
    }
  )

  it('omits only an unknown badge', async () => {
    const app = await openTrainedApp()
    const { backup } = await exportFile(app)
    await damageRows(app, `insert into badge_awards values ('?', 0, null)`)
    expect(await exportFile(app)).toMatchObject({ backup, counts: { repairedCount: 0, omittedCount: 1 } })
  })
})

it.each([
  [`theme = 'sepia'`, { theme: 'system', restSeconds: 90 }],
  ['rest_seconds = -1', { theme: 'dark', restSeconds: 60 }],
  [`reminder_weekdays = '[1,'`, { theme: 'dark', reminderWeekdays: [1, 3, 5] }],
  [`reminder_weekdays = '[1,9]'`, { theme: 'dark', reminderWeekdays: [1, 3, 5] }],
  ['free_workouts_used = -7', { theme: 'dark' }],
])('opens Today, exports and restores with %s', async (assignment, expectedSettings) => {
  const app = await openTrainedApp()
  const expectedOverview = await app.getOverview()
  await damageRows(app, `update user_profile set ${assignment}`)
  expect(await app.client.settings.getSettings.query()).toMatchObject(expectedSettings)
  await app.restoreBackup(await app.exportBackup())
  expect(await app.getOverview()).toMatchObject({ plan: expectedOverview.plan, access: { freeWorkoutsLeft: 0 } })
})

it('previews a pass that the file holds unfinished as lost, and a correction as changed', async () => {
  const app = await openPlacedApp()
  const [correctedId] = await passDays(app, 1)
  await app.startSession()
  const file = createPickedFile(await app.exportBackup())
  await app.performWorkout()
  await app.correctSet(String(correctedId), 4, 20)
  expect(await app.client.backup.previewRestore.query(file)).toMatchObject({
    changes: { localSessionCount: 3, lostSessionCount: 1, changedSessionCount: 1 },
  })
})
