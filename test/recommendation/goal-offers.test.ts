import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'

import { createExpectedMove, createTrainee } from './trainee-fixture'

const createTraineeOnGoalDay = (column: number, maxSetReps: number) => {
  const trainee = createTrainee(10, { column, week: 8, day: 2 })
  trainee.recordSets(trainee.getSets().with(-1, maxSetReps))
  return trainee
}

describe('offers on the goal day', () => {
  it.each([
    { column: 1, recentBestReps: 60, expectedMove: createExpectedMove(2, 5, 1) },
    { column: 2, recentBestReps: 100, expectedMove: createExpectedMove(3, 5, 1) },
    { column: 3, recentBestReps: 169, expectedMove: createExpectedMove(3, 8, 2) },
  ])('offers a fitting day for $recentBestReps in column $column', ({ column, recentBestReps, expectedMove }) => {
    expect(createTraineeOnGoalDay(column, recentBestReps).getOffer()).toMatchObject({
      reason: { type: 'goalOutOfRange', recentBestReps },
      choices: [expectedMove, KEEP_CHOICE],
    })
  })

  it('offers nothing at a recent best of 170', () => {
    expect(createTraineeOnGoalDay(3, 170).getOffer()).toBeNull()
  })

  it('offers nothing when every session has been deleted', () => {
    const plan = createTraineeOnGoalDay(3, 150).getPlan()
    expect(recommendOffer({ plan, recentSessions: [], lastPlanSession: null, failureCount: 0, now: 0 })).toBeNull()
  })

  it('keeps the attempt available', () => {
    const trainee = createTraineeOnGoalDay(1, 60)
    expect(trainee.getSets()).toEqual([200])
    trainee.passDay()
    expect(trainee.getPlan().phase).toBe('complete')
  })

  it('repeats a declined offer only at the third failed attempt', () => {
    const trainee = createTraineeOnGoalDay(1, 60)
    trainee.answerOffer('keep')
    const reasonTypes = [61, 62, 63].map(reps => {
      trainee.recordSets([reps])
      return trainee.getOffer()?.reason.type
    })
    expect(reasonTypes).toEqual([undefined, 'secondFailure', 'goalOutOfRange'])
    trainee.answerOffer('keep')
    expect(trainee.getOffer()).toBeNull()
  })

  it('uses a new test result instead of the better sets before it', () => {
    const trainee = createTraineeOnGoalDay(3, 150)
    trainee.answerOffer('keep')
    trainee.takeTest('retest', 100)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'goalOutOfRange', recentBestReps: 100 },
      choices: [createExpectedMove(3, 5, 1), KEEP_CHOICE],
    })
  })

  it('offers a scaled single set after a test from 170 to 199', () => {
    const trainee = createTraineeOnGoalDay(2, 100)
    trainee.takeTest('retest', 180)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'testBelowDay' },
      choices: [{ sets: [152] }, KEEP_CHOICE],
    })
  })
})

describe('offers after 200', () => {
  it('offers maintenance after an initial test of 200', () => {
    const trainee = createTrainee(200)
    expect(trainee.getOffer()).toMatchObject({ reason: { type: 'goalReached' }, choices: [{ type: 'maintain' }] })
    trainee.answerOffer('maintain')
    for (let index = 0; index < 4; index += 1) {
      expect(trainee.getSets()).toEqual([40, 40, 40, 40, 40])
      expect(trainee.getOffer()).toBeNull()
      trainee.passDay()
    }
  })

  it('completes the plan for one set of 200, but not for a total of 200', () => {
    const trainee = createTrainee(25)
    trainee.recordSets([40, 40, 40, 40, 40])
    expect(trainee.getOffer()).toBeNull()
    trainee.recordSets([200, 0, 0, 0, 0])
    expect(trainee.getOffer()?.reason).toEqual({ type: 'goalReached' })
  })

  it('scales a maintenance session after three failures and raises it after a pass', () => {
    const trainee = createTrainee(200)
    trainee.answerOffer('maintain')
    trainee.failDay(3)
    trainee.answerOffer('move')
    expect(trainee.getSets()).toEqual([33, 33, 33, 33, 33])
    trainee.passDay()
    expect(trainee.getSets()).toEqual([34, 34, 34, 34, 34])
  })
})
