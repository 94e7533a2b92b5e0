import { describe, expect, it } from 'vitest'

import { isGoalDay } from '@/mobile/domain/plan/plan'
import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createPlanDriver } from '@/scripts/simulate/plan-driver'

import { createExpectedMove, createTrainee } from './trainee-fixture'

describe('offers after the initial test', () => {
  it('offers nothing before the test', () => {
    expect(createPlanDriver().getOffer(0)).toBeNull()
  })

  it.each([
    [0, [1, 1, 1, 1, 1]],
    [4, [1, 2, 1, 1, 2]],
  ])('offers a test of %i the first day scaled to %j, and applies it only when accepted', (testReps, sets) => {
    const trainee = createTrainee(testReps)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'testBelowDay', testReps, requiredReps: 6 },
      choices: [{ type: 'move', assignment: { column: 1, week: 1, day: 1 }, sets }, KEEP_CHOICE],
    })
    expect(trainee.getSets()).toEqual([3, 4, 3, 3, 4])
    trainee.answerOffer('move')
    expect(trainee.getSets()).toEqual(sets)
    expect(trainee.getOffer()).toBeNull()
  })

  it.each([
    [6, 1],
    [21, 2],
    [25, 2],
    [41, 3],
  ])('places a test of %i in column %i with no offer', (testReps, column) => {
    const trainee = createTrainee(testReps)
    expect(trainee.getPlan()).toMatchObject({ column, week: 1, day: 1, scalePercent: 100 })
    expect(trainee.getOffer()).toBeNull()
  })

  it('offers a test of 120 column 3, week 5, and keeps week 1 when declined', () => {
    const trainee = createTrainee(120)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'testAboveDay', testReps: 120 },
      choices: [createExpectedMove(3, 5, 1), KEEP_CHOICE],
    })
    trainee.answerOffer('keep')
    expect(trainee.getPlan()).toMatchObject({ column: 3, week: 1, day: 1 })
    expect(trainee.getOffer()).toBeNull()
  })

  it('withdraws an unanswered offer after the next session', () => {
    const trainee = createTrainee(120)
    trainee.passDay()
    expect(trainee.getOffer()).toBeNull()
  })

  it('offers only end-of-week tests until the goal day when a test of 25 is followed by the listed reps', () => {
    const trainee = createTrainee(25)
    const reasons = []
    while (!isGoalDay(trainee.getPlan())) {
      for (let offer = trainee.getOffer(); offer; offer = trainee.getOffer()) {
        reasons.push(offer.reason)
        trainee.answerOffer('keep')
      }
      trainee.passDay()
    }
    expect(reasons).toEqual([1, 2, 3, 4, 5, 6, 7].map(week => ({ type: 'weekEnded', week })))
    expect(trainee.getOffer()?.reason).toEqual({ type: 'goalOutOfRange', recentBestReps: 85 })
  })
})

describe('a scaled day', () => {
  it('rises with each pass and advances the plan only after a pass in full', () => {
    const trainee = createTrainee(0)
    trainee.answerOffer('move')
    const passedSets = []
    while (trainee.getPlan().day === 1) {
      passedSets.push(trainee.getSets().join('-'))
      trainee.passDay()
    }
    expect(passedSets).toEqual(['1-1-1-1-1', '1-2-1-1-2', '2-2-2-2-2', '2-3-2-2-3', '3-3-3-3-3', '3-4-3-3-4'])
    expect(trainee.getPlan()).toMatchObject({ week: 1, day: 2, scalePercent: 100 })
  })

  it('advances the plan at once when the reps meet the full targets', () => {
    const trainee = createTrainee(4)
    trainee.answerOffer('move')
    trainee.recordSets([3, 4, 3, 3, 4])
    expect(trainee.getPlan()).toMatchObject({ day: 2, scalePercent: 100 })
  })

  it('does not end the plan week', () => {
    const trainee = createTrainee(25, { day: 3, scalePercent: 60 })
    trainee.passDay()
    expect(trainee.getOffer()).toBeNull()
  })
})
