import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import { fitAfterFailure } from '@/mobile/domain/plan/fitted-sets'
import { getLoad, GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getBestSetReps } from '@/mobile/domain/session/session'
import { actionsArbitrary, positionArbitrary, runActions, testRepsArbitrary } from '@/test/support/trainee-actions'
import { createTrainee, type Trainee } from '@/test/support/trainee-fixture'

const createFittedTrainee = (...args: Parameters<typeof createTrainee>) => {
  const trainee = createTrainee(...args)
  trainee.addChoice({ type: 'fit', isFitted: true })
  return trainee
}

/** Calls `checkTrainee` at the end of seeded random histories, with fitted sets on and no break under way. */
const checkAllTrainees = (checkTrainee: (trainee: Trainee) => void) => {
  expect.hasAssertions()
  fc.assert(
    fc.property(testRepsArbitrary, positionArbitrary, actionsArbitrary, (testReps, position, actions) => {
      const trainee = createFittedTrainee(testReps, position)
      runActions(trainee, [...actions, () => trainee.addChoice({ type: 'fit', isFitted: true })])
      trainee.performExtraSet(1)
      checkTrainee(trainee)
    }),
    { seed: 12, numRuns: 100 }
  )
}

const listSteps = (before: number[], after: number[]) => after.map((reps, index) => reps - getElementAt(before, index))

it('starts near 85% of every test result, and never lower for a higher one', () => {
  let previousSets = createFittedTrainee(0).getSets()
  expect(previousSets).toEqual([1, 1, 1, 1, 1])
  for (let testReps = 2; testReps < GOAL_REPS; testReps += 1) {
    const sets = createFittedTrainee(testReps).getSets()
    expect(Math.abs(getLoad(sets) - 0.85 * testReps)).toBeLessThan(1)
    expect(Math.min(...listSteps(previousSets, sets))).toBeGreaterThanOrEqual(0)
    previousSets = sets
  }
})

describe('after any history', () => {
  it.each([0, 25])('a pass with %i reps to spare lowers no set, and raises sets 1–4 by at most 3', extraReps => {
    checkAllTrainees(trainee => {
      const passedSets = trainee.getSets()
      trainee.passDay(extraReps)
      const nextSets = trainee.getSets()
      if (nextSets.length !== passedSets.length || trainee.getPlan().phase === 'complete') return
      const steps = listSteps(passedSets, nextSets)
      expect(Math.min(...steps)).toBeGreaterThanOrEqual(0)
      expect(Math.max(...steps.slice(0, -1))).toBeLessThanOrEqual(3)
      expect(sumValues(steps)).toBeLessThanOrEqual(Math.max(7, sumValues(passedSets) / 10))
    })
  })

  it('a failure raises no set, and lowers the total unless the max set is already 1', () => {
    checkAllTrainees(trainee => {
      const failedSets = trainee.getSets()
      if (failedSets.length === 1) return
      trainee.failDay()
      const steps = listSteps(failedSets, trainee.getSets())
      expect(Math.max(...steps)).toBeLessThanOrEqual(0)
      expect(sumValues(steps)).toBeLessThan(failedSets.at(-1) === 1 ? 1 : 0)
    })
  })

  it('a record in a test lowers no set', () => {
    checkAllTrainees(trainee => {
      const recordReps = Math.max(...trainee.createBackup().sessions.map(getBestSetReps)) + 1
      if (recordReps >= GOAL_REPS) return
      const sets = trainee.getSets()
      trainee.takeTest(trainee.getPlan().endedWeek ? 'weekEndTest' : 'retest', recordReps)
      expect(Math.min(...listSteps(sets, trainee.getSets()))).toBeGreaterThanOrEqual(0)
    })
  })

  it('an easy extra set changes neither the sets nor the offer', () => {
    checkAllTrainees(trainee => {
      const expectedState = [trainee.getSets(), trainee.getOffer()]
      trainee.performExtraSet(1)
      expect([trainee.getSets(), trainee.getOffer()]).toEqual(expectedState)
    })
  })
})

it('moves on with every pass, through one all-out set into a new round that is no easier', () => {
  const trainee = createFittedTrainee(5)
  const assignedSets = []
  for (let dayIndex = 0; dayIndex < 24; dayIndex += 1) {
    expect(trainee.getPlan()).toMatchObject({ round: 1, week: Math.floor(dayIndex / 3) + 1, day: (dayIndex % 3) + 1 })
    assignedSets.push(trainee.getSets())
    trainee.passDay()
  }
  expect(assignedSets.at(-1)).toHaveLength(1)
  expect(trainee.getPlan()).toMatchObject({ phase: 'training', round: 2, week: 1, day: 1 })
  expect(sumValues(trainee.getSets())).toBeGreaterThanOrEqual(sumValues(getElementAt(assignedSets, -2)))
  expect(trainee.getOffer()).toBeNull()
})

it.each([
  [10, { phase: 'training', round: 2, column: 1, week: 1, day: 1, failureCount: 0 }],
  [199, { phase: 'training', round: 2, column: 3, week: 1, day: 1 }],
  [200, { phase: 'complete', round: 1 }],
])('follows an all-out set of %i with %o', (reps, expectedPlan) => {
  const trainee = createFittedTrainee(30, { week: 8, day: 3 })
  trainee.recordSets([reps])
  expect(trainee.getPlan()).toMatchObject(expectedPlan)
})

it('keeps the sets of a pass after a weak end-of-week test', () => {
  const trainee = createFittedTrainee(60, { day: 3 })
  const passedSets = trainee.getSets()
  trainee.passDay()
  trainee.takeTest('weekEndTest', 10)
  expect(trainee.getSets()).toEqual(passedSets)
  expect(trainee.getOffer()).toBeNull()
})

it('keeps the sets of a pass after a low retest, and drops to that result after one failure', () => {
  const trainee = createFittedTrainee(60)
  const passedSets = trainee.getSets()
  trainee.passDay()
  trainee.takeTest('retest', 20)
  expect(trainee.getSets()).toEqual(passedSets)
  const fit = fitAfterFailure(trainee.getPlan().fit, { targets: passedSets, setReps: [18, 12, 10, 8, 8] })
  expect(fit.estimatedReps).toBe(20)
})

it.each([
  [20, 'failDay'],
  [120, 'passDay'],
] as const)('refits to a retest of %i in one step after %s', (testReps, actionName) => {
  const trainee = createFittedTrainee(60)
  trainee[actionName]()
  trainee.takeTest('retest', testReps)
  expect(trainee.getSets()).toEqual(createFittedTrainee(testReps).getSets())
})

it.each([
  [8, 1],
  [9, 0.95],
  [28, 0.81],
  [365, 0.5],
])('is, after %i days away, at about %d of the last pass, with no offer', (dayCount, expectedShare) => {
  const trainee = createFittedTrainee(150)
  const passedLoad = getLoad(trainee.getSets())
  trainee.passDay(0, 'tooHard')
  trainee.advanceDays(dayCount)
  expect(getLoad(trainee.getSets()) / passedLoad).toBeCloseTo(expectedShare, 1)
  expect(trainee.getPlan().fit.easedAfter).toBe(expectedShare < 1 ? 'break' : null)
  expect(trainee.getOffer()).toBeNull()
})

it('loses at most a quarter for a session that stops in its first set', () => {
  const trainee = createFittedTrainee(100)
  trainee.recordSets([3, 0, 0, 0, 0])
  expect(trainee.getPlan().fit.estimatedReps).toBeCloseTo(75, 0)
})

it('still offers a retest after two failures', () => {
  const trainee = createFittedTrainee(30)
  trainee.failDay(2)
  expect(trainee.getOffer()?.reason).toEqual({ type: 'secondFailure' })
})

it('lowers the sets after a break from the retest, not from the pass before it', () => {
  const trainee = createFittedTrainee(30)
  trainee.passDay()
  trainee.takeTest('retest', 100)
  trainee.advanceDays(10)
  expect(trainee.getSets()).toEqual(createFittedTrainee(95).getSets())
})

it('takes a passed day of the table as proof of its load', () => {
  const trainee = createTrainee(25, { week: 6 })
  const passedLoad = getLoad(trainee.getSets())
  trainee.passDay()
  expect(trainee.getPlan().fit.estimatedReps).toBeGreaterThan(passedLoad)
})
