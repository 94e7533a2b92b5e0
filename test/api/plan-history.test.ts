import { describe, expect, it } from 'vitest'

import { getElementAt } from '@/mobile/domain/arrays'
import { getRequiredReps } from '@/mobile/domain/plan/plan'
import { savePastWorkout } from '@/test/support/import-actions'
import { answerOffer, getPlan, listPassIds, openScenarioApp } from '@/test/support/plan-actions'
import { FAILING_REPS, openPlacedApp, openTestApp, passDays, type TestApp } from '@/test/support/test-app'

const openWithFirstTest = async (testReps: number) => {
  const app = await openTestApp()
  await app.buyPro()
  return { app, testId: await app.enterTest(testReps, 'initialTest') }
}

const getOfferReason = async (app: TestApp) => (await app.getOverview()).offer?.reason

describe('a correction', () => {
  it('of an old set to 200 and then to 20 keeps the position', async () => {
    const app = await openScenarioApp('week-4')
    const sessionId = getElementAt(await listPassIds(app), 0)
    await app.correctSet(sessionId, 4, 200)
    expect((await getPlan(app)).phase).toBe('complete')
    await app.correctSet(sessionId, 4, 20)
    expect(await getPlan(app)).toMatchObject({ phase: 'training', week: 4, day: 2 })
  })

  it('of a first test from 120 to 12 withdraws the choice made on it, and undoing it restores the choice', async () => {
    const { app, testId } = await openWithFirstTest(120)
    await answerOffer(app, 'fit')
    const expectedOverview = await app.getOverview()
    await app.correctSet(testId, 0, 12)
    expect(await app.getOverview()).toMatchObject({
      plan: { column: 1, isFitted: false },
      sets: [3, 4, 3, 3, 4],
      offer: { reason: { testReps: 12 } },
    })
    await app.correctSet(testId, 0, 120)
    expect(await app.getOverview()).toEqual(expectedOverview)
  })

  it('of a test keeps the choice made on it once a day has been passed', async () => {
    const app = await openPlacedApp(25)
    const testId = await app.enterTest(45)
    await answerOffer(app, 'move')
    await passDays(app, 1)
    await app.correctSet(testId, 0, 25)
    expect(await getPlan(app)).toMatchObject({ column: 3, day: 2 })
  })

  it('of a first test from 250 to 25 ends maintenance, and a later 200 completes the plan anew', async () => {
    const { app, testId } = await openWithFirstTest(250)
    await answerOffer(app, 'maintain')
    await passDays(app, 1)
    await app.correctSet(testId, 0, 25)
    expect(await getPlan(app)).toMatchObject({ phase: 'training', column: 2, week: 1, day: 1 })
    await app.enterTest(200)
    expect((await getPlan(app)).phase).toBe('complete')
  })

  it('of one of two sets of 200 keeps the plan complete, and moves the goal badge to the other', async () => {
    const app = await openPlacedApp()
    const [firstId, secondId] = [await app.enterTest(200), await app.enterTest(205)]
    await app.correctSet(firstId, 0, 198)
    expect((await getPlan(app)).phase).toBe('complete')
    expect((await app.getReport(secondId)).badgeCodes).toEqual(['goal200'])
    await app.correctSet(firstId, 0, 200)
    expect((await app.getReport(firstId)).badgeCodes).toContain('goal200')
  })

  it('of two sets of 60 to 16 withdraws the best-set badge', async () => {
    const app = await openPlacedApp()
    const testIds = [await app.enterTest(60), await app.enterTest(60)]
    for (const testId of testIds) {
      expect(await app.listEarnedBadges()).toContain('bestSet50')
      await app.correctSet(testId, 0, 16)
    }
    expect(await app.listEarnedBadges()).toEqual([])
  })

  it('of a set of 200 from before a reset leaves the plan open', async () => {
    const app = await openPlacedApp()
    const testId = await app.enterTest(205)
    await app.client.plan.resetPlan.mutate()
    await app.correctSet(testId, 0, 204)
    expect((await getPlan(app)).phase).toBe('training')
  })

  it('of a first test that was quit at 200 places the trainee by the new count', async () => {
    const app = await openTestApp()
    const testId = await app.startSession('initialTest')
    await app.recordCount(testId, 0, 200)
    await app.sendCommand(testId, { type: 'quit' })
    await app.correctSet(testId, 0, 30)
    expect(await getPlan(app)).toMatchObject({ phase: 'training', column: 2, initialTestReps: 30 })
  })
})

describe('a deletion', () => {
  it('of a retest of 200 reopens the plan at its position, and removes only the goal badge', async () => {
    const app = await openScenarioApp('week-4')
    const testId = await app.enterTest(200)
    const expectedPlan = { phase: 'training', week: 4, day: 2 }
    expect((await app.getReport(testId)).planAfterDeletion).toMatchObject(expectedPlan)
    await app.deleteSession(testId)
    expect(await getPlan(app)).toMatchObject(expectedPlan)
    expect((await app.listEarnedBadges()).at(-1)).toBe('bestSet150')
  })

  it.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])('of three passes in the order %j gives Day 1', async order => {
    const app = await openPlacedApp()
    const sessionIds = await passDays(app, 3)
    for (const index of order) await app.deleteSession(getElementAt(sessionIds, index))
    expect(await getPlan(app)).toMatchObject({ week: 1, day: 1 })
  })

  it('of the first test keeps the placement by its last count', async () => {
    const { app, testId } = await openWithFirstTest(250)
    await app.correctSet(testId, 0, 25)
    expect((await app.getReport(testId)).planAfterDeletion).toBeNull()
    await app.deleteSession(testId)
    expect(await getPlan(app)).toMatchObject({ column: 2, initialTestReps: 25 })
  })

  it('of a pass does not count the next day’s failure against its day', async () => {
    const app = await openPlacedApp()
    const [passId] = await passDays(app, 1)
    await app.performWorkout(FAILING_REPS)
    await app.deleteSession(String(passId))
    expect(await getPlan(app)).toMatchObject({ day: 1, failureCount: 0 })
  })

  it('frees no sequence number', async () => {
    const app = await openPlacedApp()
    const deleted = await app.getSession(await app.enterTest(30))
    await app.deleteSession(deleted.id)
    await app.client.plan.resetPlan.mutate()
    expect((await app.getSession(await app.startSession())).sequence).toBe(deleted.sequence + 2)
  })
})

it('recommends sets that fit a retest of 20 after two failures', async () => {
  const app = await openScenarioApp('two-failures')
  await app.enterTest(20)
  expect((await app.getOverview()).offer?.choices.map(({ type }) => type)).toEqual(['fit', 'move', 'keep'])
  await answerOffer(app, 'fit')
  expect(getRequiredReps((await app.getOverview()).sets)).toBe(17)
})

describe('the absence offer', () => {
  it('returns 200 days after it was declined', async () => {
    const app = await openScenarioApp('long-absence')
    await answerOffer(app, 'keep')
    app.clock.advanceTime({ days: 13 })
    expect(await getOfferReason(app)).toBeUndefined()
    app.clock.advanceTime({ days: 187 })
    expect(await getOfferReason(app)).toEqual({ type: 'longAbsence', dayCount: 220 })
  })

  it.each([10, -10])('is neither caused nor suppressed by a session dated %i years away', async years => {
    const app = await openPlacedApp()
    app.clock.advanceTime({ years })
    await app.performWorkout()
    app.clock.advanceTime({ years: -years })
    expect(await getOfferReason(app)).toBeUndefined()
    app.clock.advanceTime({ days: 30 })
    expect(await getOfferReason(app)).toEqual({ type: 'longAbsence', dayCount: 30 })
  })

  it('is neither caused nor suppressed by an added workout', async () => {
    const app = await openPlacedApp()
    await savePastWorkout(app, '2025-11-28', [20])
    expect(await getOfferReason(app)).toBeUndefined()
    app.clock.advanceTime({ days: 30 })
    await savePastWorkout(app, '2025-11-29', [20])
    expect(await getOfferReason(app)).toEqual({ type: 'longAbsence', dayCount: 30 })
  })
})

it('lists the days passed before a promotion as passed, with the sets that they had', async () => {
  const app = await openScenarioApp('week-ended')
  await app.enterTest(55, 'weekEndTest')
  await answerOffer(app, 'move')
  expect((await app.client.plan.getPlan.query()).days.slice(2, 5)).toMatchObject([
    { status: 'passed', column: 2, sets: [14, 16, 12, 11, 18] },
    { status: 'current', column: 3, sets: [26, 30, 22, 21, 37] },
    { status: 'upcoming', column: 3 },
  ])
})

it('keeps the best set and the forecast through a promotion', async () => {
  const app = await openScenarioApp('week-ended')
  await app.enterTest(55, 'weekEndTest')
  const { forecast } = await app.getOverview()
  await answerOffer(app, 'move')
  expect(await app.getOverview()).toMatchObject({ plan: { column: 3 }, bestSetReps: 55, forecast })
})
