import { expect, it } from 'vitest'

import { sumValues } from '@/mobile/domain/arrays'
import { toLocalDate, toMonthKey } from '@/mobile/domain/time/local-date'
import { importCsv, savePastWorkout } from '@/test/support/import-actions'
import { openScenarioApp } from '@/test/support/plan-actions'
import { openPlacedApp } from '@/test/support/test-app'

it('marks the sessions whose report shows a personal best', async () => {
  const app = await openPlacedApp(25)
  const sessionIds = []
  for (const reps of [40, 30, 40, 45]) sessionIds.push(await app.enterTest(reps))
  await savePastWorkout(app, '2026-01-05', [90])
  const listRecordReps = async () => {
    const entries = await app.listHistory()
    for (const { id, isRecord } of entries)
      expect(isRecord).toBe((await app.getReport(id)).highlights[0]?.type === 'bestSet')
    return entries.filter(({ isRecord }) => isRecord).map(({ totalReps }) => totalReps)
  }
  expect(await listRecordReps()).toEqual([45, 40])
  await app.deleteSession(sessionIds[0])
  expect(await listRecordReps()).toEqual([45, 40, 30])
})

it('totals the whole of each month on a page', async () => {
  const app = await openPlacedApp()
  const rows = Array.from({ length: 59 }, (_, index) => `${toLocalDate(new Date(2026, 0, index + 1))},10`)
  await importCsv(app, ['Date,Sit-ups', ...rows].join('\n'))
  expect((await app.client.history.listSessions.query({})).monthTotals).toEqual({
    '2027-01': { sessionCount: 1, totalReps: 25 },
    '2026-02': { sessionCount: 28, totalReps: 280 },
    '2026-01': { sessionCount: 31, totalReps: 310 },
  })
})

it('gives a month the same totals in the list, the calendar and Progress', async () => {
  const { client } = await openScenarioApp('beginner-week-12')
  const { totals, startDate } = await client.progress.getPeriod.query({ type: 'month', periodsAgo: 1 })
  const monthKey = toMonthKey(startDate)
  const days = await client.history.listCalendarDays.query({ monthKey })
  const calendarTotals = {
    sessionCount: sumValues(days.map(day => day.sessionCount)),
    totalReps: sumValues(days.map(day => day.totalReps)),
  }
  expect(calendarTotals.sessionCount).toBeGreaterThan(12)
  expect(totals).toMatchObject(calendarTotals)
  expect((await client.history.listSessions.query({})).monthTotals[monthKey]).toEqual(calendarTotals)
})

it('gives each calendar day its reps and marks, and lists the sessions of one day or month', async () => {
  const app = await openPlacedApp(25)
  const testDate = toLocalDate(app.clock.getTime())
  app.clock.advanceTime({ hours: 24 })
  const localDate = toLocalDate(app.clock.getTime())
  await app.performExtraSet(30)
  await savePastWorkout(app, localDate, [50])
  await savePastWorkout(app, '2026-12-31', [5])
  expect(await app.client.history.listCalendarDays.query({ monthKey: '2027-01' })).toEqual([
    { localDate: testDate, sessionCount: 1, totalReps: 25, hasTest: true, hasRecord: false },
    { localDate, sessionCount: 2, totalReps: 80, hasTest: false, hasRecord: true },
  ])
  const { entries } = await app.client.history.listSessions.query({ localDate })
  expect(entries.map(({ kind }) => kind).sort()).toEqual(['added', 'extraSet'])
  expect((await app.client.history.listSessions.query({ monthKey: '2026-12' })).entries).toMatchObject([
    { totalReps: 5 },
  ])
})
