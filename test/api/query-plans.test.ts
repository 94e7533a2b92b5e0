import { expect, it } from 'vitest'

import { openDailyHistoryApp } from '@/test/support/daily-history-app'
import { PROCEDURE_CASES } from '@/test/support/procedure-cases'

/** A sort, or a pass over a table that grows with the history or over one of its indexes. */
const UNBOUNDED_STEP_PATTERN = /TEMP B-TREE|AUTOMATIC|^SCAN (sessions|set_records|plan_choices)/

/** Pairs of a query and the step that it may use. */
const INTENDED_STEPS: [RegExp, RegExp][] = [
  // These partial indexes hold only the matching rows.
  [/./, /INDEX sessions_(in_progress|health_pending)/],
  // A new file is migrated after "Delete all data".
  [/__drizzle_migrations/, /TEMP B-TREE FOR ORDER BY/],
  // These stop at their limit.
  [/status = 'completed' order by "sessions"."sequence" desc limit/, /^SCAN sessions$/],
  [/order by "sessions"."local_date" desc.* limit/, /INDEX sessions_by_date/],
  // This sorts a chart's points, not sessions.
  [/json_each\(\?\) order by key$/, /TEMP B-TREE FOR ORDER BY/],
  // The list of imports sums their sessions and sorts the imports. An import counts the rows that a backup would hold.
  [/group by "sessions"."import_id"/, /INDEX sessions_by_import|TEMP B-TREE FOR ORDER BY/],
  [/^select count\(\*\) from "(sessions|set_records)"$/, /COVERING INDEX/],
  // An export reads every choice, and a new database runs the migrations.
  [/from "plan_choices" order by/, /^SCAN plan_choices$/],
  [/CREATE TABLE|INSERT INTO/, /./],
  // All-time aggregates read one narrow index.
  [/sum\(total_reps\)/, /COVERING INDEX sessions_by_reps/],
  [/count\(\*\)/, /COVERING INDEX sessions_by_week/],
]

const WHOLE_HISTORY_PATHS = [
  'backup.previewRestore',
  'backup.restoreBackup',
  'health.enableSync',
  'recovery.restoreSource',
  'recovery.startOver',
]

it.each(PROCEDURE_CASES)('$name and its effects use no unintended scan or sort', async ({ path, prepareCase }) => {
  const app = await openDailyHistoryApp(70)
  await app.client.health.enableSync.mutate({})
  await app.client.settings.updateSettings.mutate({ remindersEnabled: true })
  const sendRequest = await prepareCase(app)
  await app.waitForEffects()
  const steps: { query: string; detail: string }[] = []
  app.sqlDriver.setStatementHook((query, params) => {
    const statement = app.sqlDriver.connection.prepare<[unknown], { detail: string }>(`explain query plan ${query}`)
    steps.push(...statement.all(params).map(({ detail }) => ({ query, detail })))
  })
  await sendRequest(app)
  await app.waitForEffects()

  const unintendedSteps = steps.filter(
    ({ query, detail }) =>
      UNBOUNDED_STEP_PATTERN.test(detail) &&
      !(WHOLE_HISTORY_PATHS.includes(path) && detail.startsWith('SCAN')) &&
      !INTENDED_STEPS.some(([queryPattern, stepPattern]) => queryPattern.test(query) && stepPattern.test(detail))
  )
  expect(unintendedSteps).toEqual([])
  expect(app.crashReporter.getReports()).toEqual([])
})

it('deleting all data keeps every table and index', async () => {
  const app = await openDailyHistoryApp(3)
  const readSchema = () => app.sqlDriver.connection.prepare('select name, sql from sqlite_master order by name').all()
  const expectedSchema = readSchema()
  await app.client.lifecycle.deleteAllData.mutate()
  await app.waitForEffects()
  expect(readSchema()).toEqual(expectedSchema)
})
