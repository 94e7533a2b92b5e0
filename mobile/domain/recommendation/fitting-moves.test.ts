import { describe, expect, it } from 'vitest'

import { createPlanState } from '../plan/plan-state'
import { createFittingMove, findLatestFittingWeek } from './fitting-moves'

const PLAN = createPlanState('position')

describe('createFittingMove', () => {
  it.each([
    { column: 2, testReps: 60, week: 5, day: 1 },
    { column: 2, testReps: 59, week: 4, day: 3 },
    { column: 1, testReps: 6, week: 1, day: 1 },
    { column: 3, testReps: 300, week: 8, day: 2 },
  ])('gives week $week day $day for $testReps in column $column', ({ testReps, ...position }) => {
    expect(createFittingMove(PLAN, position.column, testReps).assignment).toEqual({ ...position, scalePercent: 100 })
  })

  it('scales the first day when no day fits', () => {
    expect(createFittingMove({ ...PLAN, column: 2, week: 4 }, 1, 4)).toMatchObject({
      assignment: { column: 1, week: 1, day: 1 },
      sets: [1, 2, 1, 1, 2],
    })
  })
})

describe('findLatestFittingWeek', () => {
  it.each([
    [120, 5],
    [117, 5],
    [116, 4],
    [199, 8],
  ])('gives a test of %i week %i of column 3', (testReps, week) => {
    expect(findLatestFittingWeek(3, testReps)).toMatchObject({ column: 3, week, day: 1 })
  })

  it('returns undefined when the first day needs more than 85% of testReps', () => {
    expect(findLatestFittingWeek(3, 48)).toBeUndefined()
  })
})
