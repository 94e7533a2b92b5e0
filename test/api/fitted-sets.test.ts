import { expect, it } from 'vitest'

import { sumValues } from '@/mobile/domain/arrays'
import type { Effort } from '@/mobile/domain/plan/fitted-sets'
import { getSetTargets } from '@/mobile/domain/session/session'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { getPlan, openScenarioApp } from '@/test/support/plan-actions'
import { openPlacedApp, type TestApp } from '@/test/support/test-app'

const setFittedSets = (app: TestApp, isFitted: boolean) => app.client.plan.setFittedSets.mutate({ isFitted })

it('switches on once for a double press, and off again at the same position', async () => {
  const app = await openPlacedApp(40)
  await Promise.all([setFittedSets(app, true), setFittedSets(app, true)])
  expect((await app.dumpTables()).plan_choices).toMatchObject([{ type: 'placement' }, { type: 'fit' }])
  expect((await app.getOverview()).sets).toEqual([14, 17, 12, 12, 26])
  await app.performWorkout()
  await setFittedSets(app, false)
  expect(await app.getOverview()).toMatchObject({ plan: { day: 2 }, sets: [13, 15, 11, 10, 16], offer: null })
})

it('leaves the sets of a session in progress, and applies from the next one', async () => {
  const app = await openPlacedApp(40)
  const sessionId = await app.startSession()
  await setFittedSets(app, true)
  await app.performSets(sessionId, [12, 14, 10, 10, 14])
  expect(await getPlan(app)).toMatchObject({ day: 2, isFitted: true })
})

it('shows the same sets in Today, Plan, the workout and History, also after a break', async () => {
  const app = await openScenarioApp('beginner-week-12')
  expect(await app.getOverview()).toMatchObject({
    plan: { initialTestReps: 5, round: 2 },
    bestSetReps: 20,
    offer: null,
  })
  app.clock.advanceTime({ days: 21 })
  await app.client.billing.refreshEntitlement.mutate()
  const { sets } = await app.getOverview()
  const findLastDay = async (status: string) =>
    (await app.client.plan.getPlan.query()).days.findLast(planDay => planDay.status === status)
  expect(await findLastDay('current')).toMatchObject({ sets })
  const { session } = await app.getReport(await app.performWorkout())
  expect(getSetTargets(session)).toEqual(sets)
  expect(await findLastDay('passed')).toMatchObject({ sets })
})

it('sizes the next sets by the effort, which can be changed', async () => {
  const app = await openPlacedApp(60)
  await setFittedSets(app, true)
  const passedTotal = sumValues((await app.getOverview()).sets)
  const sessionId = await app.performWorkout()
  const rateEffort = async (effort: Effort) => {
    await app.client.plan.rateEffort.mutate({ sessionId, effort })
    return sumValues((await app.getOverview()).sets)
  }
  expect(await rateEffort('tooHard')).toBe(passedTotal)
  expect(await rateEffort('right')).toBeGreaterThan(passedTotal)
  expect(await rateEffort('tooEasy')).toBeGreaterThan(await rateEffort('right'))
})

it('rejects an effort for a session with the table’s sets', async () => {
  const app = await openPlacedApp()
  const sessionId = await app.performWorkout()
  await expectRejectionWithoutWrites(app, 'invalidInput', () =>
    app.client.plan.rateEffort.mutate({ sessionId, effort: 'right' })
  )
})

it('applies no break before an extra set that a wrong clock dated ten years ahead', async () => {
  const app = await openPlacedApp(60)
  await setFittedSets(app, true)
  const { sets } = await app.getOverview()
  app.clock.advanceTime({ years: 10 })
  await app.performExtraSet(10)
  app.clock.advanceTime({ years: -10 })
  expect((await app.getOverview()).sets).toEqual(sets)
})
