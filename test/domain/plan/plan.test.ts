import { describe, expect, it } from 'vitest'

import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import {
  getColumnDays,
  getColumnForTest,
  getNextPosition,
  getRequiredReps,
  getTableSets,
} from '@/mobile/domain/plan/plan'

describe.each([1, 2, 3])('column %i', column => {
  const planDays = getColumnDays(column)

  it('has 8 weeks of 3 days in order, with five sets a day and [200] on the last', () => {
    const expectedDays = [1, 2, 3, 4, 5, 6, 7, 8].flatMap(week => [1, 2, 3].map(day => ({ week, day })))
    expect(planDays).toMatchObject(expectedDays)
    expect(planDays.slice(0, 23).map(({ sets }) => sets.length)).toEqual(Array(23).fill(5))
    expect(getTableSets({ column, week: 8, day: 3 })).toEqual([200])
  })

  it('never lowers a set, raises sets 1 to 4 by at most 3, and the total by at most 6 reps or 10%', () => {
    for (let dayIndex = 1; dayIndex < 23; dayIndex += 1) {
      const previousSets = getElementAt(planDays, dayIndex - 1).sets
      const increments = getElementAt(planDays, dayIndex).sets.map(
        (reps, index) => reps - getElementAt(previousSets, index)
      )
      expect(Math.min(...increments)).toBeGreaterThanOrEqual(0)
      expect(Math.max(...increments.slice(0, 4))).toBeLessThanOrEqual(3)
      expect(sumValues(increments)).toBeGreaterThan(0)
      expect(sumValues(increments)).toBeLessThanOrEqual(Math.max(6, sumValues(previousSets) / 10))
    }
  })
})

it('opens at 6, 21 and 41 required reps, with 12-14-10-10-14 in column 2', () => {
  const firstDays = [1, 2, 3].map(column => getTableSets({ column, week: 1, day: 1 }))
  expect(firstDays.map(getRequiredReps)).toEqual([6, 21, 41])
  expect(firstDays[1]).toEqual([12, 14, 10, 10, 14])
})

it.each([
  { sets: [5, 5, 5, 5, 10], expectedReps: 13 },
  { sets: [6, 5, 5, 5, 10], expectedReps: 14 },
  { sets: [200], expectedReps: 200 },
])('requires $expectedReps reps for $sets', ({ sets, expectedReps }) => {
  expect(getRequiredReps(sets)).toBe(expectedReps)
})

it('places 0 to 20 in column 1, 21 to 40 in column 2, and more in column 3', () => {
  expect([0, 20, 21, 40, 41, 300].map(getColumnForTest)).toEqual([1, 1, 2, 2, 3, 3])
})

it('advances across a week and stops at the goal day', () => {
  expect(getNextPosition({ column: 2, week: 1, day: 3 })).toEqual({ column: 2, week: 2, day: 1 })
  expect(getNextPosition({ column: 2, week: 8, day: 3 })).toEqual({ column: 2, week: 8, day: 3 })
})
