import { expect, it } from 'vitest'

import { openScenarioApp } from '@/test/support/plan-actions'
import { openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'

it.each<[string, (app: TestApp) => Promise<unknown>]>([
  ['ready', app => passDays(app, 2)],
  ['done', app => app.performWorkout()],
  ['restDay', app => app.performWorkout().then(() => app.clock.advanceTime({ hours: 20 }))],
  ['proRequired', app => passDays(app, 3)],
  ['planComplete', app => app.enterTest(200)],
])('is free on %s, and keeps the position, cooldown, streak and free count', async (availability, prepareApp) => {
  const app = await openPlacedApp()
  await prepareApp(app)
  const { plan, sets, offer, cooldown, streakWeeks, weekSessionCount, weekReps, access } = await app.getOverview()
  const { phase, column, week, day } = plan
  await app.performExtraSet(20)
  expect(await app.getOverview()).toMatchObject({
    availability,
    plan: { phase, column, week, day },
    sets,
    offer,
    cooldown,
    streakWeeks,
    weekSessionCount,
    weekReps: weekReps + 20,
    access,
  })
})

it('counts for the best set, badges, health and the goal, and brings no offer', async () => {
  const app = await openScenarioApp('week-3')
  await app.client.health.enableSync.mutate({})
  const sessionId = await app.startSession('extraSet')
  app.clock.advanceTime({ minutes: 3 })
  await app.performSets(sessionId, [100])
  await app.waitForEffects()
  expect(await app.getOverview()).toMatchObject({ bestSetReps: 100, offer: null })
  expect(await app.listEarnedBadges()).toContain('bestSet100')
  expect(app.healthStore.getSamples()).toMatchObject([{ sessionId, totalReps: 100 }])

  await app.performExtraSet(200)
  expect((await app.getOverview()).plan.phase).toBe('complete')
})
