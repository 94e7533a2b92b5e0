import { describe, expect, it } from 'vitest'

import { getTrainedCapacity, performSets } from '@/scripts/simulate/trainee-model'

const PHYSIOLOGY = { weeklyGain: 0.1, weeklyLoss: 0.04, fatigueRetention: 0.5, lastingFatigueShare: 0, maxSetEffort: 0 }

describe('performSets', () => {
  it('subtracts the retained fatigue from the next set', () => {
    expect(performSets(PHYSIOLOGY, 20, [20, 20])).toEqual({ setReps: [20, 10], peakExertion: 1 })
  })

  it.each([
    [0, 5],
    [0.5, 20],
    [1, 35],
  ])('at maxSetEffort %d does %i reps in the max set', (maxSetEffort, expectedReps) => {
    expect(performSets({ ...PHYSIOLOGY, maxSetEffort }, 40, [10, 5]).setReps).toEqual([10, expectedReps])
  })
})

describe('getTrainedCapacity', () => {
  it('gains weeklyGain over three hard sessions', () => {
    const capacity = [1, 0.9, 0.8].reduce((reps, exertion) => getTrainedCapacity(PHYSIOLOGY, reps, exertion), 100)
    expect(capacity).toBeCloseTo(110)
  })

  it('gains a quarter as much at a peakExertion of 0.2', () => {
    const getGain = (peakExertion: number) => getTrainedCapacity(PHYSIOLOGY, 100, peakExertion) - 100
    expect(getGain(0.2)).toBeCloseTo(getGain(1) / 4)
  })
})
