import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { getElementAt, sumValues } from '../arrays'
import { getColumnDays, getPlanSets, getRequiredReps } from './plan'
import { MAINTENANCE_SETS } from './plan-state'
import { estimateTestReps, FULL_SCALE, getComfortableReps, getFittingScale, getRaisedScale, scaleSets } from './scaling'

const PROPERTY_OPTIONS = { seed: 6, numRuns: 100 }
const FIRST_SETS = getPlanSets({ column: 1, week: 1, day: 1 })

const setsArbitrary = fc.constantFrom<readonly number[]>(
  MAINTENANCE_SETS,
  ...[1, 2, 3].flatMap(getColumnDays).map(({ sets }) => sets)
)
const scaleArbitrary = fc.integer({ min: 1, max: FULL_SCALE })
const testRepsArbitrary = fc.integer({ min: 0, max: 300 })

describe('scaleSets', () => {
  it('rounds each set to the nearest rep', () => {
    expect(scaleSets([12, 14, 10, 10, 14], 60)).toEqual([7, 8, 6, 6, 8])
  })

  it('keeps every set between 1 and its full target', () => {
    fc.assert(
      fc.property(setsArbitrary, scaleArbitrary, (sets, scalePercent) => {
        for (const [index, reps] of scaleSets(sets, scalePercent).entries()) {
          expect(reps).toBeGreaterThanOrEqual(1)
          expect(reps).toBeLessThanOrEqual(getElementAt(sets, index))
        }
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('estimateTestReps', () => {
  it('adds 15% of sets 1 to 4 to the final set', () => {
    expect(estimateTestReps([12, 14, 10, 10, 20])).toBe(27)
  })

  it('is at least the best set', () => {
    expect(estimateTestReps([12, 14, 2, 0, 0])).toBe(14)
  })
})

describe('getFittingScale', () => {
  it.each([
    [0, [1, 1, 1, 1, 1]],
    [4, [1, 2, 1, 1, 2]],
    [5, [2, 2, 2, 2, 2]],
  ])('scales the first day for a test of %i to %j', (testReps, expectedSets) => {
    expect(scaleSets(FIRST_SETS, getFittingScale(FIRST_SETS, testReps))).toEqual(expectedSets)
  })

  it('returns the largest scale that needs at most 85% of testReps, or the easiest sets', () => {
    fc.assert(
      fc.property(setsArbitrary, testRepsArbitrary, (sets, testReps) => {
        const scalePercent = getFittingScale(sets, testReps)
        const isFitting = (percent: number) => getRequiredReps(scaleSets(sets, percent)) <= getComfortableReps(testReps)
        if (!isFitting(scalePercent)) expect(scaleSets(sets, scalePercent)).toEqual(scaleSets(sets, 1))
        expect(scalePercent < FULL_SCALE && isFitting(scalePercent + 1)).toBe(false)
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('getRaisedScale', () => {
  it('adds 3 points after an exact pass', () => {
    expect(getRaisedScale([200], 80, [160])).toBe(83)
  })

  it('rises further when the max set exceeded its minimum', () => {
    expect(getRaisedScale([200], 50, [160])).toBe(68)
    expect(getRaisedScale(FIRST_SETS, 37, [1, 1, 1, 1, 10])).toBe(FULL_SCALE)
  })

  it('adds reps with each pass, lowers no set and ends at the full day', () => {
    fc.assert(
      fc.property(setsArbitrary, testRepsArbitrary, fc.nat(5), (sets, testReps, extraReps) => {
        let scalePercent = getFittingScale(sets, testReps % getRequiredReps(sets))
        while (scalePercent < FULL_SCALE) {
          const passedSets = scaleSets(sets, scalePercent)
          scalePercent = getRaisedScale(
            sets,
            scalePercent,
            passedSets.with(-1, getElementAt(passedSets, -1) + extraReps)
          )
          const raisedSets = scaleSets(sets, scalePercent)
          expect(sumValues(raisedSets)).toBeGreaterThan(sumValues(passedSets))
          expect(raisedSets.filter((reps, index) => reps < getElementAt(passedSets, index))).toEqual([])
        }
        expect(scaleSets(sets, scalePercent)).toEqual(sets)
      }),
      PROPERTY_OPTIONS
    )
  })
})
