import { millisecondsInWeek } from 'date-fns/constants'
import fc from 'fast-check'
import { expect, it } from 'vitest'

import { computeForecast } from '@/mobile/domain/progress/forecast'

const createResult = (kind, week, setReps) => ({
  kind,
  passed: kind === 'day',
  startedAt: week * millisecondsInWeek,
  sets: setReps.map(actualReps => ({ actualReps })),
})
const createWeeklyTests = testReps => testReps.map((reps, week) => createResult('retest', week, [reps]))
const forecastResults = results =>
  computeForecast(results, Math.max(0, ...results.flatMap(({ sets }) => sets.map(set => set.actualReps))))
const forecastTests = testReps => forecastResults(createWeeklyTests(testReps))

it('starts wide and provisional, and narrows with results', () => {
  const [first, later] = [forecastTests([25]), forecastTests([25, 27, 30, 32, 35, 38, 41, 45])]
  expect(first).toMatchObject({ isProvisional: true, milestone: { reps: 30 }, goal: { reps: 200 } })
  expect(later).toMatchObject({ isProvisional: false, milestone: { reps: 50 } })
  expect(first.goal.maxWeeks / first.goal.minWeeks).toBeGreaterThan(4)
  expect(later.goal.maxWeeks / later.goal.minWeeks).toBeLessThan(2.5)
})

it('gives a slower trainee a later date', () => {
  const [slow, fast] = [forecastTests([40, 41, 43, 44, 46, 47, 48]), forecastTests([26, 29, 32, 35, 39, 43, 48])]
  expect(slow.goal.expectedWeeks).toBeGreaterThan(2 * fast.goal.expectedWeeks)
})

it.each([
  ['noResults', []],
  ['flat', [30, 30, 30]],
  ['flat', [30, 32, 29, 31, 30, 31]],
  ['flat', [40, 36, 33, 30]],
  ['flat', [20, 25, 30, 40, 40, 39, 40, 38, 40, 40, 39]],
  ['goalReached', [150, 200]],
])('is %s for the weekly tests %j', (status, testReps) => {
  expect(forecastTests(testReps)).toEqual({ status })
})

it('ignores an easy extra set and an easy workout', () => {
  const tests = createWeeklyTests([80, 86, 93, 99])
  const easyResults = [createResult('extraSet', 3.1, [20]), createResult('day', 3.2, [12, 14, 10, 10, 14])]
  expect(forecastResults([...tests, ...easyResults])).toEqual(forecastResults(tests))
})

it('ignores an extra set below the workouts when there is no recent test', () => {
  const workouts = [30, 33, 36, 40].map((reps, week) => createResult('day', week, [20, 20, 20, 20, reps]))
  expect(
    forecastResults([...workouts, createResult('extraSet', 3.1, [10]), createResult('extraSet', 4, [30])])
  ).toEqual(forecastResults(workouts))
})

it('counts a break as one week', () => {
  const tests = createWeeklyTests([30, 33, 36])
  expect(forecastResults([...tests, createResult('retest', 30, [39])])).toEqual(forecastTests([30, 33, 36, 39]))
})

it('orders every range, for any results and clock', () => {
  const resultArbitrary = fc
    .tuple(fc.constantFrom('day', 'retest', 'extraSet'), fc.integer({ min: -9, max: 600 }), fc.nat(199))
    .map(([kind, week, reps]) => createResult(kind, week / 3, [reps]))
  const property = fc.property(fc.array(resultArbitrary), results => {
    const { status, milestone, goal } = forecastResults(results)
    fc.pre(status === 'projected')
    for (const { minWeeks, expectedWeeks, maxWeeks } of [milestone, goal]) {
      const weeks = [1, minWeeks, expectedWeeks, maxWeeks, goal.maxWeeks].map(value => value ?? Infinity)
      expect(weeks.every((value, index) => index === 0 || value >= weeks[index - 1])).toBe(true)
    }
  })
  fc.assert(property, { seed: 1 })
})
