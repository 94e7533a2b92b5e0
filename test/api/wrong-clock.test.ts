import { millisecondsInDay } from 'date-fns/constants'
import { describe, expect, it } from 'vitest'

import { openPlacedApp, passDays } from '@/test/support/test-app'

const YEAR_HOURS = 365 * 24

/** A Lifetime buyer, offline, who has used the free workouts and has just passed a day. */
const openAppInCooldown = async () => {
  const app = await openPlacedApp()
  await passDays(app, 3)
  await app.buyPro()
  await app.performWorkout()
  app.billing.setMode('unreachable')
  return app
}

const relaunchWithOffset = async (app, offsetHours) => {
  app.clock.advanceTime({ hours: offsetHours })
  await app.relaunchApp()
}

describe.each([1, 30, YEAR_HOURS])('after one launch with the clock %i h behind', offsetHours => {
  it('the cooldown and the entitlement are unchanged', async () => {
    const app = await openAppInCooldown()
    const expectedOverview = await app.getOverview()
    await relaunchWithOffset(app, -offsetHours)
    await relaunchWithOffset(app, offsetHours)
    expect(await app.getOverview()).toEqual(expectedOverview)
    expect((await app.dumpTables()).future_times).toEqual([])
  })

  it('a workout keeps the reps of that launch and its expiry time', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.startSession()
    await app.recordCount(sessionId, 0, 6)
    await relaunchWithOffset(app, -offsetHours)
    await app.recordCount(sessionId, 0, 7)
    await relaunchWithOffset(app, offsetHours + 2)
    expect((await app.getOverview()).activeSession?.sets[0].actualReps).toBe(7)
    app.clock.advanceTime({ minutes: 1 })
    await app.relaunchApp()
    expect((await app.getSession(sessionId)).status).toBe('abandoned')
  })
})

it('keeps the cooldown and the entitlement after one launch with the clock a year ahead', async () => {
  const app = await openAppInCooldown()
  const expectedOverview = await app.getOverview()
  await relaunchWithOffset(app, YEAR_HOURS)
  await relaunchWithOffset(app, -YEAR_HOURS)
  expect(await app.getOverview()).toEqual(expectedOverview)
})

it('limits the cooldown to 24 h and the entitlement cache to 7 days while the clock stays a year behind', async () => {
  const app = await openAppInCooldown()
  await relaunchWithOffset(app, -YEAR_HOURS)
  const expectedEndTime = app.clock.getTime() + millisecondsInDay
  await relaunchWithOffset(app, 23)
  expect((await app.getOverview()).cooldown?.endsAt).toBe(expectedEndTime)
  await relaunchWithOffset(app, 1)
  expect((await app.getOverview()).availability).toBe('ready')
  await app.sendCommand(await app.startSession(), { type: 'quit' })
  await relaunchWithOffset(app, 7 * 24)
  expect((await app.getOverview()).access.proStatus).toBe('unconfirmed')
})

it('keeps Pro offline after an entitlement check with the clock a year behind', async () => {
  const app = await openPlacedApp()
  await app.buyPro()
  await relaunchWithOffset(app, -YEAR_HOURS)
  await app.client.billing.refreshEntitlement.mutate()
  await relaunchWithOffset(app, YEAR_HOURS)
  expect((await app.getOverview()).access.proStatus).toBe('active')
})

it('caches the entitlement for 7 days from each check after one with the clock a year ahead', async () => {
  const app = await openPlacedApp()
  await relaunchWithOffset(app, YEAR_HOURS)
  await app.buyPro()
  await relaunchWithOffset(app, -YEAR_HOURS)
  await relaunchWithOffset(app, 6 * 24)
  await app.client.billing.refreshEntitlement.mutate()
  await relaunchWithOffset(app, 6 * 24)
  expect((await app.getOverview()).access.proStatus).toBe('active')
  await relaunchWithOffset(app, 2 * 24)
  expect((await app.getOverview()).access.proStatus).toBe('unconfirmed')
})
