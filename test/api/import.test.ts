import { describe, expect, it, vi } from 'vitest'

import { estimateBackupBytes } from '@/mobile/domain/import/history-capacity'
import { getSetReps } from '@/mobile/domain/session/session'
import { toLocalDate } from '@/mobile/domain/time/local-date'
import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { readFixtureText } from '@/test/support/fixtures'
import { exportCsv, importCsv, previewCsv, savePastWorkout } from '@/test/support/import-actions'
import { getRejectionCode, openPlacedApp, openTestApp, passDays } from '@/test/support/test-app'

const STRONG_CSV = readFixtureText('import/strong-ios.csv')

const createSheet = (...rows) => ['Date,Sit-ups', ...rows].join('\n')
const getTotalReps = async app => (await app.getAchievements()).metrics.totalReps
const listDatedReps = async app => (await app.listHistory()).map(entry => `${entry.localDate}: ${entry.totalReps}`)
const undoImport = (app, { importId }) => app.client.import.undoImport.mutate({ importId })

/** A test, a plan day, an extra set, an added workout and three imported ones. */
const openMixedApp = async () => {
  const app = await openPlacedApp()
  await passDays(app, 1)
  await app.performExtraSet(20)
  await savePastWorkout(app, '2026-01-05', [5, 6, 7, 8, 9, 410])
  await importCsv(app, STRONG_CSV)
  return app
}

describe('import', () => {
  it('counts for totals and their badges, and for nothing else', async () => {
    const app = await openPlacedApp()
    await app.client.health.enableSync.mutate({})
    await app.performWorkout()
    const { level, ...overview } = await app.getOverview()
    const totalReps = await getTotalReps(app)

    await importCsv(app, createSheet('2024-03-04,700', '2024-03-05,250', '2024-03-06,250'))

    expect(await app.getOverview()).toEqual({ ...overview, level: 6 })
    expect(await getTotalReps(app)).toBe(totalReps + 1200)
    expect(await app.listEarnedBadges()).toEqual(['firstSession', 'total100', 'total1000'])
    const session = await app.getSession((await app.listHistory()).at(-1).id)
    expect([session.kind, getSetReps(session), session.health.state]).toEqual(['imported', [300, 300, 100], 'off'])
  })

  it('leaves the best-set chart as it was', async () => {
    const app = await openPlacedApp()
    await passDays(app, 3)
    const { bestSets } = await app.getAchievements()
    await importCsv(app, STRONG_CSV)
    expect(bestSets).toEqual([{ date: '2027-01-04', reps: 25 }])
    expect((await app.getAchievements()).bestSets).toEqual(bestSets)
  })

  it('is undone as a whole, later too, with the badges that depended on it', async () => {
    const app = await openPlacedApp()
    const largeImport = await importCsv(app, createSheet('2023-03-04,400', '2023-03-05,400'))
    await importCsv(app, STRONG_CSV)
    const importedAt = app.clock.getTime()
    await passDays(app, 1)
    expect(await app.listEarnedBadges()).toContain('total1000')
    expect((await app.client.import.listImports.query())[1]).toEqual({ ...largeImport, importedAt })

    await undoImport(app, largeImport)

    expect(await getTotalReps(app)).toBe(25 + 145 + 60)
    expect(await app.listEarnedBadges()).toEqual(['firstSession', 'total100'])
    expect(await app.client.import.listImports.query()).toMatchObject([{ sessionCount: 3, totalReps: 145 }])
  })

  it('works before the first test, and its backup restores', async () => {
    const app = await openTestApp()
    await importCsv(app, STRONG_CSV)
    const otherApp = await openTestApp()
    await otherApp.restoreBackup(await app.exportBackup())
    await otherApp.enterTest(25, 'initialTest')
    expect(await otherApp.getOverview()).toMatchObject({ plan: { column: 2, week: 1, day: 1 }, bestSetReps: 25 })
    expect(await getTotalReps(otherApp)).toBe(170)
  })

  it('rejects what would not fit in a backup, and changes nothing', async () => {
    const app = await openPlacedApp()
    const text = createSheet(
      ...Array.from({ length: 3600 }, (_, day) => `${toLocalDate(new Date(2010, 0, day))},100x100`)
    )
    await expectRejectionWithoutWrites(app, 'historyFull', () => previewCsv(app, text))
    await expectRejectionWithoutWrites(app, 'historyFull', () => importCsv(app, text))
  })

  it.each([1, 100])('does not underestimate the backup of a session with %i sets', async setCount => {
    const app = await openTestApp()
    await importCsv(app, createSheet(`2024-03-04,${setCount}x300`))
    const { sessions } = JSON.parse(await app.exportBackup())
    expect(JSON.stringify(sessions).length).toBeLessThan(estimateBackupBytes({ sessionCount: 1, setCount }))
  })
})

describe('duplicates', () => {
  it('adds nothing the second time, also after a correction, a move and a change of zone', async () => {
    const app = await openPlacedApp()
    await importCsv(app, STRONG_CSV)
    await savePastWorkout(app, '2025-01-01', [99], (await app.listHistory()).at(-1).id)
    const history = await app.listHistory()
    vi.stubEnv('TZ', 'Asia/Tokyo')
    expect(await previewCsv(app, STRONG_CSV)).toMatchObject({ duplicateCount: 3, overlapCount: 0 })
    expect(await importCsv(app, STRONG_CSV, { overlapChoice: 'separate' })).toMatchObject({ sessionCount: 0 })
    expect(await app.listHistory()).toEqual(history)
  })

  it('recognizes a file that a spreadsheet saved again without seconds', async () => {
    const app = await openPlacedApp()
    await importCsv(app, STRONG_CSV)
    expect(await previewCsv(app, STRONG_CSV.replace(/(\d\d:\d\d):\d\d/g, '$1'))).toMatchObject({ duplicateCount: 3 })
  })

  it('keeps two equal workouts at different times of one day', async () => {
    const app = await openPlacedApp()
    const createFile = time => `Date,Workout Name,Exercise Name,Reps\n2024-03-04 ${time},Abs,Crunch,20`
    await importCsv(app, createFile('07:00:00'))
    expect(await importCsv(app, createFile('08:00:00'))).toMatchObject({ sessionCount: 1, totalReps: 20 })
  })

  it.each([
    [
      'a repeated daylight saving hour',
      'Date,Workout Name,Exercise Name,Reps\n2024-11-03T05:30:00Z,Abs,Crunch,20\n2024-11-03T06:30:00Z,Abs,Crunch,20',
    ],
    [
      'an exported row copied without its session_id',
      'date,session_id,actual_reps\n2024-11-03,,20\n2024-11-03,20241103-ffff-8fff-8000-000000000020,20',
    ],
  ])('gives distinct ids to two equal workouts from %s', async (_, text) => {
    vi.stubEnv('TZ', 'America/New_York')
    const app = await openPlacedApp()
    expect(await importCsv(app, text)).toMatchObject({ sessionCount: 2, totalReps: 40 })
    expect(await previewCsv(app, text)).toMatchObject({ duplicateCount: 2, overlapCount: 0 })
  })

  it('recognizes a workout that was added by hand', async () => {
    const app = await openPlacedApp()
    await savePastWorkout(app, '2024-05-21', [55])
    expect(await importCsv(app, STRONG_CSV)).toMatchObject({ sessionCount: 2, totalReps: 90 })
  })

  it.each([
    ['same', 35],
    ['separate', 55],
  ])("adds a day's grown total as %s workouts, once", async (overlapChoice, totalReps) => {
    const app = await openPlacedApp()
    await importCsv(app, createSheet('2024-03-04,20'))
    const text = createSheet('2024-03-04,55')
    expect(await previewCsv(app, text)).toMatchObject({
      overlapCount: 1,
      additions: { [overlapChoice]: { totalReps } },
    })
    expect(await importCsv(app, text, { overlapChoice })).toMatchObject({ totalReps })
    expect(await previewCsv(app, text)).toMatchObject({ duplicateCount: 1, overlapCount: 0 })
  })

  it("adds nothing from this phone's own export, and all of it on another phone", async () => {
    const app = await openMixedApp()
    const text = await exportCsv(app)
    expect(new Set(text.split('\r\n').map(line => line.split(',')[3]))).toEqual(
      new Set(['session_type', 'test', 'plan', 'extra', 'added', 'imported'])
    )
    expect(await previewCsv(app, text)).toMatchObject({ duplicateCount: 7, overlapCount: 0 })
    const otherApp = await openTestApp()
    otherApp.clock.setTime(app.clock.getTime())
    await importCsv(otherApp, text)
    expect(await listDatedReps(otherApp)).toEqual(await listDatedReps(app))
    expect(await previewCsv(otherApp, STRONG_CSV)).toMatchObject({ duplicateCount: 3 })
  })
})

it('a backup carries every kind, and its imports can still be undone', async () => {
  const app = await openMixedApp()
  const otherApp = await openTestApp()
  otherApp.clock.setTime(app.clock.getTime())
  await otherApp.restoreBackup(await app.exportBackup())
  expect(await exportCsv(otherApp)).toBe(await exportCsv(app))
  await undoImport(otherApp, (await otherApp.client.import.listImports.query())[0])
  expect(await getTotalReps(otherApp)).toBe((await getTotalReps(app)) - 145)
})

describe('past workout', () => {
  it('leaves the overview unchanged, however old it is', async () => {
    const app = await openPlacedApp()
    await passDays(app, 1)
    const overview = await app.getOverview()
    await savePastWorkout(app, '2025-11-29', [10])
    expect(await app.getOverview()).toEqual(overview)
  })

  it('is stored once, corrected, moved and deleted', async () => {
    const app = await openPlacedApp()
    const [testEntry] = await listDatedReps(app)
    const id = await savePastWorkout(app, '2026-01-05', [50, 40])
    await savePastWorkout(app, '2026-01-05', [50, 40], id)
    expect(await listDatedReps(app)).toEqual([testEntry, '2026-01-05: 90'])
    expect(await app.listEarnedBadges()).toEqual(['total100'])

    await savePastWorkout(app, '2025-12-31', [5, 4, 3], id)
    expect(await listDatedReps(app)).toEqual([testEntry, '2025-12-31: 12'])
    expect(getSetReps(await app.getSession(id))).toEqual([5, 4, 3])
    expect(await app.listEarnedBadges()).toEqual([])

    await app.deleteSession(id)
    expect(await listDatedReps(app)).toEqual([testEntry])
  })

  it.each([
    ['futureDate', '2099-01-01', [10]],
    ['invalidInput', '1969-01-01', [10]],
    ['invalidInput', '2026-02-30', [10]],
    ['invalidInput', '2026-01-05', []],
    ['invalidInput', '2026-01-05', [0]],
    ['invalidInput', '2026-01-05', [30_001]],
  ])('is rejected with %s for %s and %j', async (code, localDate, setReps) => {
    expect(await getRejectionCode(savePastWorkout(await openPlacedApp(), localDate, setReps))).toBe(code)
  })

  it('cannot replace a session that the app counted', async () => {
    const app = await openPlacedApp()
    const [{ id }] = await app.listHistory()
    expect(await getRejectionCode(savePastWorkout(app, '2026-01-05', [10], id))).toBe('invalidInput')
  })
})
