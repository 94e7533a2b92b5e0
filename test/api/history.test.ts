import { describe, expect, it, vi } from 'vitest'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import { PERIOD_TYPES } from '@/mobile/domain/progress/periods'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { FAILING_REPS, openPlacedApp, openTestApp, passDays, type TestApp } from '@/test/support/test-app'

const getWeekBars = async (app: TestApp, periodsAgo = 0) =>
  (await app.client.progress.getPeriod.query({ type: 'week', periodsAgo })).buckets.map(({ reps }) => reps)

describe('statistics', () => {
  it.each(PERIOD_TYPES)('of the %s count every rep, and only completed sessions', async type => {
    const app = await openTestApp()
    const getPeriod = () => app.client.progress.getPeriod.query({ type, periodsAgo: 0 })
    expect(await getPeriod()).toMatchObject({ hasEarlierPeriod: false, totals: { totalReps: 0, averageReps: 0 } })
    await app.enterTest(26, 'initialTest')
    await app.sendCommand(await app.performWorkout([40]), { type: 'quit' })
    await app.performWorkout()
    const { totals, buckets } = await getPeriod()
    expect(totals).toMatchObject({ totalReps: 126, bestSetReps: 40, sessionCount: 2, averageReps: 43 })
    expect(sumValues(buckets.map(({ reps }) => reps))).toBe(126)
  })

  it('reach level 7 with 60 reps on top of 1,950, and award a badge once', async () => {
    const app = await openPlacedApp(30)
    for (const reps of Array<number>(10).fill(192)) await app.enterTest(reps)
    app.clock.advanceTime({ days: 1 })
    expect((await app.getReport(await app.performWorkout())).badgeCodes).toEqual(['firstSession'])
    expect(await app.listEarnedBadges()).toContain('total1000')
    expect(await app.getAchievements()).toMatchObject({
      level: { level: 7, repsToNextLevel: 440 },
      bestSets: [
        { date: '2027-01-04', reps: 30 },
        { date: '2027-01-04', reps: 192 },
      ],
    })
  })

  it('compare a running week with the same days of the week before, and today only once it has reps', async () => {
    const app = await openPlacedApp(25)
    const getComparison = async (periodsAgo = 0) =>
      (await app.client.progress.getPeriod.query({ type: 'week', periodsAgo })).comparison
    for (const reps of [30, 40]) {
      app.clock.advanceTime({ days: 2 })
      await app.enterTest(reps)
    }
    expect(await getComparison()).toBeNull()
    app.clock.setTime('2027-01-11T09:00')
    expect(await getComparison()).toBeNull()
    app.clock.setTime('2027-01-13T09:00')
    expect(await getComparison()).toMatchObject({ isPartial: true, endDate: '2027-01-05', totals: { totalReps: 25 } })
    await app.enterTest(41)
    expect(await getComparison()).toMatchObject({ isPartial: true, endDate: '2027-01-06', totals: { totalReps: 55 } })
    app.clock.setTime('2027-01-18T09:00')
    expect(await getComparison(1)).toMatchObject({ isPartial: false, totals: { totalReps: 95 } })
  })

  it('keep a Sunday in Los Angeles on Sunday in Tokyo, also past midnight', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles')
    const app = await openPlacedApp()
    for (const time of ['2027-01-17T20:00-08:00', '2027-01-17T23:58-08:00']) {
      app.clock.setTime(time)
      await app.performWorkout(FAILING_REPS)
    }
    vi.stubEnv('TZ', 'Asia/Tokyo')
    expect(await getWeekBars(app, 1)).toEqual([0, 0, 0, 0, 0, 0, 118])
    expect((await app.getOverview()).weekReps).toBe(0)
  })

  it('give a streak of 2 for Mon/Tue/Wed, then Fri/Sat/Sun, until a week is missed', async () => {
    const app = await openPlacedApp()
    await passDays(app, 3)
    app.clock.setTime('2027-01-15T09:00')
    await app.buyPro()
    await passDays(app, 3)
    expect(await app.getOverview()).toMatchObject({ streakWeeks: 2, weekSessionCount: 0 })
    app.clock.setTime('2027-01-25T00:00')
    expect((await app.getOverview()).streakWeeks).toBe(0)
  })

  it.each([-1, 0.5, 4053])('reject the year %d periods ago', async periodsAgo => {
    const app = await openPlacedApp()
    await expectRejectionWithoutWrites(app, 'invalidInput', () =>
      app.client.progress.getPeriod.query({ type: 'year', periodsAgo })
    )
  })
})

it('pages through sessions with equal start times, newest first, with no empty last page', async () => {
  const app = await openPlacedApp(0)
  for (let reps = 1; reps < 60; reps += 1) await app.enterTest(reps)
  const pages: ApiOutputs['history']['listSessions'][] = []
  do pages.push(await app.client.history.listSessions.query({ cursor: pages.at(-1)?.nextCursor }))
  while (pages.at(-1)?.nextCursor)
  expect(pages).toHaveLength(2)
  expect(pages.flatMap(({ entries }) => entries.map(({ totalReps }) => totalReps))).toEqual(
    [...Array(60).keys()].reverse()
  )
})

it('compares a workout with the previous workout that remains, never with a test', async () => {
  const app = await openPlacedApp()
  const sessionIds: string[] = []
  for (const lastSetReps of [5, 9, 8]) sessionIds.push(await app.performWorkout([12, 14, 10, 10, lastSetReps]))
  const listChanges = () => Promise.all(sessionIds.map(async id => (await app.getReport(id)).repChange))
  expect(await listChanges()).toEqual([null, 4, -1])
  for (const sessionId of sessionIds.splice(1, 1)) await app.deleteSession(sessionId)
  expect(await listChanges()).toEqual([null, 3])
})

describe('deleting a session', () => {
  it('updates the chart, streak and level, and keeps badges, the free count and a later position', async () => {
    const app = await openPlacedApp()
    const sessionId = getElementAt(await passDays(app, 3), 1)
    expect(await app.getOverview()).toMatchObject({ streakWeeks: 1, level: 3 })
    expect(await app.getReport(sessionId)).toMatchObject({ badgeCodes: ['total100'], planAfterDeletion: null })
    await Promise.all([app.deleteSession(sessionId), app.deleteSession(sessionId)])
    expect(await app.getOverview()).toMatchObject({
      streakWeeks: 0,
      level: 2,
      plan: { week: 2, day: 1 },
      access: { freeWorkoutsLeft: 0 },
    })
    expect(await getWeekBars(app)).toEqual([85, 0, 71, 0, 0, 0, 0])
    expect(await app.listEarnedBadges()).toEqual(['firstSession', 'total100'])
    expect((await app.dumpTables()).set_records).toHaveLength(11)
  })

  it('offers the day of the newest pass again and ends the cooldown', async () => {
    const app = await openPlacedApp()
    const sessionId = await app.performWorkout()
    expect((await app.getReport(sessionId)).planAfterDeletion).toMatchObject({ day: 1 })
    await app.deleteSession(sessionId)
    expect(await app.getOverview()).toMatchObject({ plan: { day: 1 }, cooldown: null })
  })
})
