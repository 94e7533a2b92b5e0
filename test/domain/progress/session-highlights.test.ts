import { describe, expect, it } from 'vitest'

import { getRepChange, listHighlights } from '@/mobile/domain/progress/session-highlights'
import { createTestSession, finishSets } from '@/test/support/session-builders'

const finishWorkout = (lastSetReps: number) => finishSets([12, 14, 10, 10, lastSetReps])
const finishTest = (reps: number) => finishSets([reps], createTestSession('initialTest'))

describe('listHighlights', () => {
  it('orders the record, the badges from the hardest down, and the level', () => {
    expect(
      listHighlights(finishWorkout(55), { totalReps: 25, bestSetReps: 25 }, ['bestSet50', 'firstSession', 'total100'])
    ).toEqual([
      { type: 'bestSet', reps: 55, previousReps: 25, milestoneReps: 50 },
      { type: 'badge', code: 'bestSet50' },
      { type: 'badge', code: 'total100' },
      { type: 'badge', code: 'firstSession' },
      { type: 'level', level: 2 },
    ])
  })

  it.each([
    [25, []],
    [29, [{ type: 'bestSet', reps: 29, previousReps: 25, milestoneReps: null }]],
  ])('after a best set of 25, a set of %i gives %j', (reps, expectedHighlights) => {
    expect(listHighlights(finishWorkout(reps), { totalReps: 200, bestSetReps: 25 }, [])).toEqual(expectedHighlights)
  })

  it('treats the very first set as a record only when it reaches the goal', () => {
    const earlier = { totalReps: 0, bestSetReps: 0 }
    expect(listHighlights(finishTest(35), earlier, [])).toEqual([])
    expect(listHighlights(finishTest(200), earlier, [])[0]).toMatchObject({ type: 'bestSet', milestoneReps: 200 })
  })
})

describe('getRepChange', () => {
  it.each([
    [20, 4],
    [16, 0],
    [9, -7],
  ])('a last set of %i after one of 16 is a change of %i', (reps, expectedChange) => {
    expect(getRepChange(finishWorkout(reps), finishWorkout(16))).toBe(expectedChange)
  })

  it('is null for sessions that are not comparable', () => {
    const workout = finishWorkout(16)
    const extraSet = finishSets([10], createTestSession('extraSet'))
    expect(getRepChange(workout, null)).toBeNull()
    expect(getRepChange({ ...workout, status: 'abandoned' }, workout)).toBeNull()
    expect(getRepChange({ ...workout, sets: workout.sets.slice(-1) }, workout)).toBeNull()
    expect(getRepChange(extraSet, extraSet)).toBeNull()
  })
})
