import { expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { answerOffer, getOfferKey, getPlan } from '@/test/support/plan-actions'
import { FAILING_REPS, openPlacedApp, passDays } from '@/test/support/test-app'

it.each([
  { testReps: 10, column: 1 },
  { testReps: 25, column: 2 },
  { testReps: 45, column: 3 },
])('leads through all 24 days of column $column to the goal badge and maintenance', async ({ testReps, column }) => {
  const app = await openPlacedApp(testReps)
  await app.buyPro()
  for (let week = 1; week <= 8; week += 1) {
    for (const day of [1, 2, 3]) {
      expect(await getPlan(app)).toMatchObject({ column, week, day, phase: 'training' })
      expect(await app.listEarnedBadges()).not.toContain('goal200')
      await app.performWorkout()
      app.clock.advanceTime({ days: day === 3 ? 3 : 2 })
      await app.client.billing.refreshEntitlement.mutate()
    }
  }
  expect(await app.listEarnedBadges()).toHaveLength(8)
  expect(await app.getOverview()).toMatchObject({ plan: { phase: 'complete' }, streakWeeks: 8 })
  expect((await app.client.plan.getPlan.query()).days.filter(({ status }) => status === 'passed')).toHaveLength(24)
  await expectRejectionWithoutWrites(app, 'planComplete', () => app.startSession())

  await answerOffer(app, 'maintain')
  await passDays(app, 3)
  expect(await app.getOverview()).toMatchObject({ plan: { phase: 'maintenance' }, streakWeeks: 9 })
})

it('suggests a retest after two failures, and does not count an abandoned session', async () => {
  const app = await openPlacedApp()
  await app.performWorkout(FAILING_REPS)
  await app.sendCommand(await app.performWorkout([3]), { type: 'quit' })
  expect(await app.getOverview()).toMatchObject({ plan: { failureCount: 1 }, offer: null })
  await app.performWorkout(FAILING_REPS)
  expect((await app.getOverview()).offer?.choices).toContainEqual({ type: 'test', kind: 'retest' })
  await app.performWorkout()
  expect((await getPlan(app)).failureCount).toBe(0)
})

it('changes the plan only when an offer is accepted, and once on a double press', async () => {
  const app = await openPlacedApp(10)
  await app.enterTest(120)
  expect(await getPlan(app)).toMatchObject({ column: 1, week: 1 })
  const offerKey = await getOfferKey(app)
  const { mutate: sendAnswer } = app.client.plan.answerOffer
  await expectRejectionWithoutWrites(app, 'offerExpired', () => sendAnswer({ offerKey: 'stale', choiceType: 'move' }))
  await expectRejectionWithoutWrites(app, 'invalidInput', () => sendAnswer({ offerKey, choiceType: 'maintain' }))
  await Promise.all([1, 2].map(() => sendAnswer({ offerKey, choiceType: 'move' })))
  expect(await getPlan(app)).toMatchObject({ column: 3, week: 1, day: 1 })
  await app.startSession()
  await expectRejectionWithoutWrites(app, 'sessionInProgress', () => sendAnswer({ offerKey, choiceType: 'keep' }))
})

it('moves at most one column however often the end-of-week test is retaken', async () => {
  const app = await openPlacedApp(10)
  await passDays(app, 3)
  for (const reps of [45, 46]) {
    await app.enterTest(reps, 'weekEndTest')
    const { offer } = await app.getOverview()
    if (offer?.reason.type === 'columnChange') await answerOffer(app, 'move')
    expect((await getPlan(app)).column).toBe(2)
  }
})

it('lets the end-of-week test be skipped', async () => {
  const app = await openPlacedApp()
  await passDays(app, 3)
  expect((await app.getOverview()).offer?.reason).toMatchObject({ type: 'weekEnded', week: 1 })
  await answerOffer(app, 'keep')
  expect(await app.getOverview()).toMatchObject({ offer: null, plan: { column: 2, week: 2, day: 1 } })
})

it('resets the position and the failure count only', async () => {
  const app = await openPlacedApp()
  await app.buyPro()
  await passDays(app, 1)
  await app.performWorkout(FAILING_REPS)
  const { plan_choices, ...otherTables } = await app.dumpTables()
  await app.client.plan.resetPlan.mutate()
  expect(await app.dumpTables()).toMatchObject(otherTables)
  expect(await app.getOverview()).toMatchObject({
    plan: { column: 2, week: 1, day: 1, failureCount: 0 },
    access: { freeWorkoutsLeft: 1 },
  })
})

it('has a cooldown of 24 elapsed hours across daylight saving', async () => {
  vi.stubEnv('TZ', 'America/New_York')
  const app = await openPlacedApp()
  app.clock.setTime('2027-03-13T17:56')
  await app.performWorkout()
  expect((await app.getOverview()).cooldown?.endsAt).toBe(Date.parse('2027-03-14T19:00-04:00'))
})

it('ends the cooldown 24 h after the clock was set back a year', async () => {
  const app = await openPlacedApp()
  await app.performWorkout()
  app.clock.advanceTime({ years: -1 })
  await app.enterForeground()
  app.clock.advanceTime({ hours: 24 })
  expect((await app.getOverview()).cooldown).toBeNull()
})
