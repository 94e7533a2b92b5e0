import { expect, it } from 'vitest'

import bundledMigrations from '@/drizzle/migrations'
import { applyMigrations } from '@/mobile/db/migrations'
import { createExecutor } from '@/mobile/db/sql-executor'
import { readFixture } from '@/test/support/fixtures'
import { createSqliteDriver } from '@/test/support/sqlite-driver'
import { getRejectionCode } from '@/test/support/test-app'

const appendMigration = (statements: string[]) => {
  const { journal, migrations } = bundledMigrations
  const entry = { idx: 9999, version: '6', when: Date.UTC(2200, 0), tag: '9999_test', breakpoints: true }
  return {
    journal: { ...journal, entries: [...journal.entries, entry] },
    migrations: { ...migrations, m9999: statements.join('--> statement-breakpoint') },
  }
}

const openFixture = async () => {
  const executeSql = createExecutor(await createSqliteDriver(readFixture('database-v1.sqlite')).openConnection())
  await executeSql('pragma foreign_keys = on')
  return { executeSql, countSets: () => executeSql('select count(*) from set_records') }
}

it('keeps every set through a migration that rebuilds the sessions table', async () => {
  const { executeSql, countSets } = await openFixture()
  const expectedCount = await countSets()
  const migrations = appendMigration([
    'pragma foreign_keys = off',
    'create table new_sessions as select * from sessions',
    'drop table sessions',
    'alter table new_sessions rename to sessions',
    'create unique index rebuilt_sessions_id on sessions (id)',
    'create unique index rebuilt_sessions_sequence on sessions (sequence)',
    'pragma foreign_keys = on',
  ])
  await applyMigrations(executeSql, { migrations })
  expect(await countSets()).toEqual(expectedCount)
})

it('rolls back a migration that leaves sets without their session', async () => {
  const { executeSql } = await openFixture()
  const expectedRows = await executeSql('select * from sessions')
  const migrations = appendMigration(['delete from sessions'])
  expect(await getRejectionCode(applyMigrations(executeSql, { migrations }))).toBe('unexpected')
  expect(await executeSql('select * from sessions')).toEqual(expectedRows)
})
