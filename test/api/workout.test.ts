import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'

import { getSetReps } from '@/mobile/domain/session/session'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { FAILING_REPS, openPlacedApp, openTestApp } from '@/test/support/test-app'

describe('first test', () => {
  it.each([
    { reps: 0, column: 1, phase: 'training' },
    { reps: 25, column: 2, phase: 'training' },
    { reps: 200, column: 3, phase: 'complete' },
  ])('of $reps gives column $column, with no cooldown, free workout or streak credit', async ({ reps, ...plan }) => {
    const app = await openTestApp()
    await app.performSets(await app.startSession('initialTest'), [reps])
    expect(await app.getOverview()).toMatchObject({
      plan: { ...plan, week: 1, day: 1, initialTestReps: reps },
      cooldown: null,
      weekSessionCount: 0,
      access: { freeWorkoutsLeft: 3 },
    })
    const badgeCodes = await app.listEarnedBadges()
    expect(badgeCodes).not.toContain('firstSession')
    expect(badgeCodes.includes('goal200')).toBe(reps === 200)
  })

  it('is required until one is completed, and rejected afterwards', async () => {
    const app = await openTestApp()
    await app.sendCommand(await app.startSession('initialTest'), { type: 'quit' })
    await expectRejectionWithoutWrites(app, 'testRequired', () => app.startSession())
    await expectRejectionWithoutWrites(app, 'testRequired', () => app.enterTest(30))
    await app.enterTest(25, 'initialTest')
    await expectRejectionWithoutWrites(app, 'testNotDue', () => app.startSession('initialTest'))
    await expectRejectionWithoutWrites(app, 'testNotDue', () => app.startSession('weekEndTest'))
  })
})

describe('typed test result', () => {
  it.each(['no running test', 'a running test', "the running test's id"])('is stored once with %s', async state => {
    const app = await openPlacedApp()
    const runningId = state === 'no running test' ? '' : await app.startSession('retest')
    const sessionId = state === "the running test's id" ? runningId : randomUUID()
    const enterResult = () => app.client.workout.enterTestResult.mutate({ sessionId, kind: 'retest', reps: 33 })
    expect(await Promise.all([enterResult(), enterResult()])).toEqual([{ sessionId }, { sessionId }])
    expect(await app.listHistory()).toMatchObject([{ id: sessionId, status: 'completed', totalReps: 33 }, {}])
  })

  it('never overwrites a workout', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.startSession()
    await expectRejectionWithoutWrites(app, 'sessionInProgress', () => app.enterTest(33))
    await expectRejectionWithoutWrites(app, 'invalidInput', () =>
      app.client.workout.enterTestResult.mutate({ sessionId, kind: 'retest', reps: 33 })
    )
  })
})

describe('plan session', () => {
  it('advances, starts the cooldown and reports its gains when passed', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.performWorkout([12, 14, 10, 10, 30])
    expect(await app.getOverview()).toMatchObject({ plan: { day: 2 }, cooldown: { status: 'done' }, weekReps: 101 })
    expect(await app.getReport(sessionId)).toMatchObject({
      session: { passed: true, activeMs: 240_000 },
      highlights: [
        { type: 'bestSet', reps: 30, previousReps: 25, milestoneReps: 30 },
        { type: 'badge', code: 'total100' },
        { type: 'badge', code: 'firstSession' },
        { type: 'level', level: 2 },
      ],
      badgeCodes: ['firstSession', 'total100'],
    })
    app.clock.advanceTime({ hours: 24, seconds: -1 })
    await expectRejectionWithoutWrites(app, 'cooldownActive', () => app.startSession())
    app.clock.advanceTime({ seconds: 1 })
    expect(await app.getSession(await app.startSession())).toMatchObject({ week: 1, day: 2 })
  })

  it('keeps the day, counts for the streak and uses a free workout when failed', async () => {
    const app = await openPlacedApp()
    await app.performWorkout(FAILING_REPS)
    expect(await app.getOverview()).toMatchObject({
      plan: { day: 1 },
      cooldown: null,
      weekSessionCount: 1,
      access: { freeWorkoutsLeft: 2 },
    })
  })

  it('takes effect once when every call is made twice at the same time', async () => {
    const app = await openPlacedApp()
    const [sessionId, secondId] = await Promise.all([app.startSession(), app.startSession()])
    expect(secondId).toBe(sessionId)
    for (const setIndex of [0, 1, 2, 3, 4]) {
      await Promise.all(
        [1, 2].flatMap(() => [app.recordCount(sessionId, setIndex, 20), app.finishSet(sessionId, setIndex)])
      )
      app.clock.advanceTime({ seconds: 60 })
    }
    expect(await app.getOverview()).toMatchObject({ plan: { day: 2 }, weekReps: 125, access: { freeWorkoutsLeft: 2 } })
  })

  it.each([
    { minutes: 119, status: 'inProgress', setReps: [12, 14, 7, 0, 0] },
    { minutes: 121, status: 'abandoned', setReps: [12, 14, 7] },
  ])('killed at set 3, rep 7 is $status after $minutes min', async ({ minutes, status, setReps }) => {
    const app = await openPlacedApp()
    const sessionId = await app.performWorkout([12, 14])
    app.clock.advanceTime({ seconds: 80 })
    await app.recordCount(sessionId, 2, 7)
    app.clock.advanceTime({ minutes })
    await app.relaunchApp()
    const session = await app.getSession(sessionId)
    expect([session.status, session.currentSetIndex, getSetReps(session)]).toEqual([status, 2, setReps])
    expect(await app.getOverview()).toMatchObject({ weekReps: 25 + 33, access: { freeWorkoutsLeft: 3 } })
    expect((await app.startSession()) === sessionId).toBe(status === 'inProgress')
  })

  it('rejects bad input', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.startSession()
    for (const reps of [-1, 301, 1.5, NaN])
      await expectRejectionWithoutWrites(app, 'invalidInput', () => app.recordCount(sessionId, 0, reps))
    await expectRejectionWithoutWrites(app, 'invalidInput', () => app.finishSet(sessionId, 100))
    await expectRejectionWithoutWrites(app, 'invalidInput', () => app.correctSet(sessionId, 0, 5))
    await expectRejectionWithoutWrites(app, 'sessionNotFound', () => app.recordCount(randomUUID(), 0, 1))
    await expectRejectionWithoutWrites(app, 'sessionNotFound', () => app.getReport(randomUUID()))
  })
})

describe('correction', () => {
  it('changes the result, position, cooldown, statistics, badges and health sample, both ways', async () => {
    const app = await openPlacedApp()
    await app.client.health.enableSync.mutate({})
    const sessionId = await app.performWorkout([12, 14, 10, 10, 55])
    const passedOverview = await app.getOverview()
    await app.correctSet(sessionId, 4, 5)
    await app.waitForEffects()
    expect(await app.getOverview()).toMatchObject({
      plan: { day: 1, failureCount: 1 },
      cooldown: null,
      weekReps: 76,
      bestSetReps: 25,
    })
    expect(await app.getReport(sessionId)).toMatchObject({ session: { passed: false }, badgeCodes: ['firstSession'] })
    expect(app.healthStore.getSamples()).toMatchObject([{ totalReps: 51 }])

    await app.correctSet(sessionId, 4, 55)
    await app.waitForEffects()
    expect(await app.getOverview()).toEqual(passedOverview)
    expect(await app.listEarnedBadges()).toEqual(['firstSession', 'total100', 'bestSet50'])
    expect(app.healthStore.getSamples()).toMatchObject([{ totalReps: 101 }])
  })

  it('keeps the rest deadline during a rest', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.performWorkout([9])
    const { rest } = await app.getSession(sessionId)
    app.clock.advanceTime({ seconds: 10 })
    await app.correctSet(sessionId, 0, 12)
    expect(await app.getOverview()).toMatchObject({ activeSession: { rest }, weekReps: 37 })
  })

  it('undoes a mistyped first test of 200', async () => {
    const app = await openTestApp()
    await app.correctSet(await app.enterTest(200, 'initialTest'), 0, 20)
    expect((await app.getOverview()).plan).toMatchObject({ phase: 'training', column: 1, initialTestReps: 20 })
    expect(await app.listEarnedBadges()).toEqual([])
  })

  it('awards no badge for the count of another session in progress', async () => {
    const app = await openTestApp()
    const testId = await app.enterTest(25, 'initialTest')
    await app.recordCount(await app.startSession(), 0, 50)
    await app.correctSet(testId, 0, 24)
    expect(await app.listEarnedBadges()).toEqual([])
  })

  it('cannot empty a completed workout', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.performWorkout([3, 0, 0, 0, 0])
    await expectRejectionWithoutWrites(app, 'sessionEmpty', () => app.correctSet(sessionId, 0, 0))
  })
})
