import { gunzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'

import { getElementAt } from '@/mobile/domain/arrays'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { readFixture } from '@/test/support/fixtures'
import { getPlan, listPassIds } from '@/test/support/plan-actions'
import { openTestApp } from '@/test/support/test-app'

// Version 1 wrote each state: its database as hexadecimal text, its backup, and what its Today showed.
const STATES = JSON.parse(gunzipSync(readFixture('plans-v1.json.gz')).toString())

const openState = async (name: string) => {
  const app = await openTestApp({ databaseSource: Buffer.from(STATES[name].database, 'hex') })
  app.clock.setTime(STATES[name].backup.exportedAt)
  return app
}

it.each(Object.keys(STATES))('opens "%s" as it was, from the database and from the backup alike', async name => {
  const { overview, backup } = STATES[name]
  const app = await openState(name)
  const { lock: cooldown, plan, failureCount, ...expectedOverview } = overview
  expect(await app.getOverview()).toMatchObject({ ...expectedOverview, cooldown, plan: { ...plan, failureCount } })
  expect((await getPlan(app)).isFitted).toBe(backup.plan.scalePercent < 100)
  expect(JSON.parse(await app.exportBackup())).toEqual(parseBackup(JSON.stringify(backup)))
})

describe('a pass from version 1', () => {
  it.each([
    ['three passes', { column: 2, week: 1 }],
    ['pass after a move', { column: 3, week: 5 }],
    ['reset after 200', { column: 2, week: 1, phase: 'training' }],
  ])('offers its day again when it is deleted in "%s"', async (name, expectedPlan) => {
    const app = await openState(name)
    for (const [index, sessionId] of [...(await listPassIds(app)).entries()].reverse()) {
      await app.deleteSession(sessionId)
      expect(await getPlan(app)).toMatchObject({ ...expectedPlan, day: index + 1 })
    }
  })

  it('ends the cooldown when it is corrected to a failure, and restores it when that is undone', async () => {
    const app = await openState('locked')
    const expectedOverview = await app.getOverview()
    const sessionId = getElementAt(await listPassIds(app), -1)
    await app.correctSet(sessionId, 4, 1)
    expect(await app.getOverview()).toMatchObject({ plan: { day: 2, failureCount: 1 }, cooldown: null })
    await app.correctSet(sessionId, 4, 16)
    expect(await app.getOverview()).toEqual(expectedOverview)
  })

  it('keeps a scaled day when it is deleted', async () => {
    const app = await openState('scaled passes')
    await app.deleteSession(getElementAt(await listPassIds(app), -1))
    expect(await getPlan(app)).toMatchObject({ week: 1, day: 1, isFitted: true })
  })
})

it('advances when a failure from version 1 is corrected to a pass', async () => {
  const app = await openState('two failures')
  const { id } = getElementAt(await app.listHistory(), 0)
  for (const setIndex of [0, 1, 2, 3, 4]) await app.correctSet(id, setIndex, 20)
  expect(await getPlan(app)).toMatchObject({ day: 3, failureCount: 0 })
})

it.each(['complete', 'maintenance'])('reopens "%s" when its set of 200 is corrected', async name => {
  const app = await openState(name)
  const goalTest = (await app.listHistory()).find(({ type, totalReps }) => type === 'test' && totalReps === 200)
  await app.correctSet(String(goalTest?.id), 0, 45)
  expect((await getPlan(app)).phase).toBe('training')
})

it('moves on when a scaled session that was in progress is passed', async () => {
  const app = await openState('scaled session in progress')
  await app.performSets(await app.startSession(), [1, 2, 1, 1, 2])
  expect(await getPlan(app)).toMatchObject({ day: 2, isFitted: true })
})
