import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'
import { expect, it } from 'vitest'

import { verifySnapshot } from '@/mobile/api/recovery/read-snapshot'
import { withSnapshot } from '@/mobile/db/snapshot'
import { sumValues } from '@/mobile/domain/arrays'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { getTotalReps } from '@/mobile/domain/session/session'
import { openTestApp } from '@/test/support/test-app'

import { STEP_POOL } from './random-steps'
import { drawElement, type RunState } from './run-state'
import {
  computeStatistics,
  createTraineeModel,
  findRunningSession,
  isGoalReached,
  isPassed,
  sumReps,
} from './trainee-model'

const STEP_COUNT = Number(process.env.FUZZ_STEP_COUNT ?? 200)
const SEEDS = (process.env.FUZZ_SEEDS ?? '1,2').split(',').map(Number)
/** Every new state is exported and read back; a restore into a second database follows at this interval. */
const RESTORE_INTERVAL = 10

const expectStatisticsToMatch = async ({ app, model }: Pick<RunState, 'app' | 'model'>) => {
  const { totalReps, planSessionCount, ...overview } = computeStatistics(model, app.clock.getTime())
  expect(await app.getOverview()).toMatchObject({
    ...overview,
    plan: { phase: expect.stringMatching(isGoalReached(model) ? /complete|maintenance/ : /training/) },
    access: { freeWorkoutsLeft: 3 - model.freeWorkoutsUsed },
  })
  const { metrics, badges } = await app.getAchievements()
  expect(metrics).toMatchObject({ totalReps, planSessionCount })
  const earnedCodes = badges.filter(({ earnedAt }) => earnedAt !== null).map(({ code }) => code)
  expect(earnedCodes.sort()).toEqual([...model.badgeCodes].sort())
  const completedSessions = model.sessions.filter(({ status }) => status === 'completed')
  const sessionCount = completedSessions.length
  const { totals, buckets } = await app.client.progress.getPeriod.query({ type: 'allTime', periodsAgo: 0 })
  expect(totals).toMatchObject({
    totalReps,
    sessionCount,
    averageReps: Math.round(sumReps(completedSessions) / (sessionCount || 1)),
  })
  expect(sumValues(buckets.map(({ reps }) => reps))).toBe(totalReps)
}

const expectDeviceToMatch = ({ app, model, expectedSampleReps }: RunState) => {
  if (app.liveActivity.getFaultMode() === 'none') {
    expect(app.liveActivity.getActivity() !== null).toBe(findRunningSession(model) !== undefined)
  }
  const snapshot = app.widgetPublisher.getSnapshot()
  if (snapshot && app.widgetPublisher.getFaultMode() === 'none') {
    const { streakWeeks, weekReps } = computeStatistics(model, app.clock.getTime())
    expect(snapshot).toMatchObject({ streakWeeks, weekReps })
  }
  if (app.healthStore.getFaultMode() === 'none') {
    const query = `select id from sessions where health_sync_state = 'failed'`
    const failedIds = app.sqlDriver.connection.prepare(query).pluck().all()
    const sampleReps = new Map(app.healthStore.getSamples().map(sample => [sample.sessionId, sample.totalReps]))
    expect(
      [...expectedSampleReps].filter(([id, reps]) => sampleReps.get(id) !== reps && !failedIds.includes(id))
    ).toEqual([])
  }
  expect(
    app.crashReporter.getReports().filter(({ operation }) => !/^effect\.|^health\.\w+Workout$/.test(operation))
  ).toEqual([])
}

const expectBackupToMatch = async ({ app, model }: RunState, shouldRestore: boolean) => {
  const text = await app.exportBackup()
  const storedRows = parseBackup(text).sessions.map(session =>
    [session.id, session.status, session.localDate, session.passed, getTotalReps(session)].join()
  )
  expect(storedRows).toEqual(
    model.sessions.map(session =>
      [session.id, session.status, session.localDate, isPassed(session), sumReps([session])].join()
    )
  )
  if (!shouldRestore) return
  const secondApp = await openTestApp()
  secondApp.clock.setTime(app.clock.getTime())
  await secondApp.restoreBackup(text)
  await expectStatisticsToMatch({ app: secondApp, model })
  await secondApp.waitForEffects()
  secondApp.sqlDriver.connection.close()
}

it.each(SEEDS)(
  `agrees with a plain recomputation over ${STEP_COUNT} random steps from seed %i`,
  { timeout: 60_000 + STEP_COUNT * 1000 },
  async seed => {
    const generator = xoroshiro128plus(seed)
    const app = await openTestApp()
    await app.client.health.enableSync.mutate({})
    const state: RunState = {
      app,
      model: createTraineeModel(),
      backups: [],
      expectedSampleReps: new Map(),
      drawInteger: (min, max) => unsafeUniformIntDistribution(min, max, generator),
    }
    let exportedStateKey = ''
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const { name, runStep } = drawElement(state, STEP_POOL)
      try {
        await runStep(state)
        await app.waitForEffects()
        expectDeviceToMatch(state)
        // An export repairs an invalid row, so only this detects a state that would open the recovery screen.
        await withSnapshot(app.sqlDriver.openInMemory('live'), verifySnapshot)
        const profileRow = app.sqlDriver.connection.prepare('select * from user_profile').get()
        const choiceCount = app.sqlDriver.connection.prepare('select count(*) from plan_choices').pluck().get()
        const stateKey = JSON.stringify([profileRow, choiceCount, state.model.sessions, name === 'restoreBackup'])
        if (stateKey !== exportedStateKey) await expectBackupToMatch(state, stepIndex % RESTORE_INTERVAL === 0)
        exportedStateKey = stateKey
        await expectStatisticsToMatch(state)
      } catch (cause) {
        throw new Error(`step ${stepIndex} (${name}) of seed ${seed} failed`, { cause })
      }
    }
  }
)
