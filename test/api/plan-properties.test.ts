import fc from 'fast-check'
import { expect, it } from 'vitest'

import { getElementAt } from '@/mobile/domain/arrays'
import type { Backup } from '@/mobile/domain/backup/backup-format'
import { derivePlan } from '@/mobile/domain/plan/derive-plan'
import { getPlan } from '@/test/support/plan-actions'
import { openTestApp, type TestApp } from '@/test/support/test-app'
import { actionsArbitrary, runActions, testRepsArbitrary } from '@/test/support/trainee-actions'
import { createTrainee } from '@/test/support/trainee-fixture'

const RUN_OPTIONS = { seed: Number(process.env.FUZZ_SEED ?? 12), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20) }
const TEST_OPTIONS = { timeout: Math.max(60_000, RUN_OPTIONS.numRuns * 1000) }

const backupArbitrary = fc.tuple(testRepsArbitrary, actionsArbitrary).map(([testReps, actions]) => {
  const trainee = createTrainee(testReps)
  runActions(trainee, actions)
  return trainee.createBackup()
})

/** A deletion when `reps` is null. `sessionsAgo` prefers the newest sessions, on which the plan rests. */
const editsArbitrary = fc.uniqueArray(
  fc.record({
    sessionsAgo: fc.oneof(fc.nat(3), fc.nat(20)),
    reps: fc.option(fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 190, max: 210 })), { freq: 3 }),
  }),
  { minLength: 2, maxLength: 5, selector: ({ sessionsAgo }) => sessionsAgo }
)

const applyEdits = async (app: TestApp, backup: Backup, edits: { sessionsAgo: number; reps: number | null }[]) => {
  for (const { sessionsAgo, reps } of edits) {
    const session = backup.sessions.at(-1 - sessionsAgo)
    if (!session) continue
    if (reps === null) await app.deleteSession(session.id)
    else await app.correctSet(session.id, session.sets.length - 1, reps)
  }
}

const restoreAtExportTime = async (app: TestApp, backup: Backup) => {
  app.clock.setTime(backup.exportedAt)
  await app.restoreBackup(JSON.stringify(backup))
}

it('ends in the plan of the whole history, whatever the order of corrections and deletions', TEST_OPTIONS, async () => {
  const app = await openTestApp()
  const property = fc.asyncProperty(backupArbitrary, editsArbitrary, async (backup, edits) => {
    await restoreAtExportTime(app, backup)
    await applyEdits(app, backup, edits)
    const plan = await getPlan(app)
    expect(plan).toEqual(derivePlan(JSON.parse(await app.exportBackup()), backup.exportedAt))

    await restoreAtExportTime(app, backup)
    await applyEdits(app, backup, [...edits].reverse())
    expect(await getPlan(app)).toEqual(plan)
  })
  await fc.assert(property, RUN_OPTIONS)
})

it('is unchanged by corrections that are undone', TEST_OPTIONS, async () => {
  const app = await openTestApp()
  const property = fc.asyncProperty(backupArbitrary, editsArbitrary, async (backup, edits) => {
    await restoreAtExportTime(app, backup)
    const expectedOverview = await app.getOverview()
    const expectedBadges = await app.listEarnedBadges()
    const corrections = edits.filter(({ sessionsAgo, reps }) => reps !== null && sessionsAgo < backup.sessions.length)
    const reversals = corrections.map(({ sessionsAgo }) => ({
      sessionsAgo,
      reps: getElementAt(getElementAt(backup.sessions, -1 - sessionsAgo).sets, -1).actualReps,
    }))
    await applyEdits(app, backup, [...corrections, ...reversals])
    expect(await app.getOverview()).toEqual(expectedOverview)
    expect(await app.listEarnedBadges()).toEqual(expectedBadges)
  })
  await fc.assert(property, RUN_OPTIONS)
})

it('gives the same position whatever the clock showed', () => {
  const property = fc.property(backupArbitrary, fc.infiniteStream(fc.nat(2 ** 31 - 1)), (backup, seconds) => {
    const drawTime = () => seconds.next().value * 1000
    const history = {
      sessions: backup.sessions.map(session => ({ ...session, startedAt: drawTime(), endedAt: drawTime() })),
      choices: backup.choices.map(choice => ({ ...choice, createdAt: drawTime() })),
    }
    const { column, week, day, round, phase, isFitted, failureCount } = derivePlan(backup, backup.exportedAt)
    expect(derivePlan(history, drawTime())).toMatchObject({ column, week, day, round, phase, isFitted, failureCount })
  })
  fc.assert(property, RUN_OPTIONS)
})
