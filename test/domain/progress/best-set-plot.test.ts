import { expect, it } from 'vitest'

import { computeBestSetPlot, prependInitialTest } from '@/mobile/domain/progress/best-set-plot'

const TODAY = '2027-01-07'

const createForecast = (minWeeks, maxWeeks) => ({ status: 'projected', milestone: { minWeeks, maxWeeks } })
const computePlot = (entries, forecast) =>
  computeBestSetPlot(
    entries.map(([date, reps]) => ({ date, reps })),
    forecast,
    TODAY
  )

it('scales to the next milestone, with one time scale for the past and the estimate', () => {
  expect(
    computePlot(
      [
        ['2026-10-15', 6],
        [TODAY, 24],
      ],
      createForecast(6, 12)
    )
  ).toMatchObject({
    points: [
      { x: 0, y: 0.2 },
      { x: 0.5, y: 0.8 },
    ],
    todayX: 0.5,
    target: { reps: 30, y: 1 },
    band: { startX: 0.75, endDate: '2027-04-01', isOpenEnded: false },
  })
})

it.each([
  [TODAY, 0],
  ['2027-01-06', 0.3],
  ['2017-01-07', 0.7],
])('with a first result on %s, puts today at %d', (date, todayX) => {
  expect(computePlot([[date, 25]], createForecast(2, 6)).todayX).toBe(todayX)
})

it.each([{ status: 'flat' }, createForecast(null, null)])('gives the whole width to the past for %j', forecast => {
  expect(computePlot([['2026-10-15', 25]], forecast)).toMatchObject({ todayX: 1, band: null })
})

it.each([
  [0, [0, 4]],
  [4, [4]],
  [null, [4]],
])('starts from a first test of %s with %j', (initialTestReps, expectedReps) => {
  expect(prependInitialTest([{ date: TODAY, reps: 4 }], initialTestReps).map(({ reps }) => reps)).toEqual(expectedReps)
})

it('starts at 0 without a best set', () => {
  expect(computePlot([], { status: 'noResults' })).toMatchObject({ points: [{ x: 0, y: 0 }], target: { reps: 10 } })
})

it.each([
  [[[TODAY, 200]]],
  [[[TODAY, 300]]],
  [
    [
      ['2026-01-01', 150],
      [TODAY, 240],
    ],
  ],
  [
    [
      ['2026-12-01', 5],
      ['2020-01-01', 6],
      ['2031-01-01', 7],
      ['2026-12-09', 8],
    ],
  ],
])('keeps %j in order and inside the plot', entries => {
  const { points, target } = computePlot(entries, { status: 'flat' })
  const xValues = points.map(({ x }) => x)
  expect(xValues).toEqual([...xValues].sort())
  expect([...xValues, ...points.map(({ y }) => y), target.y].every(value => value >= 0 && value <= 1)).toBe(true)
})
