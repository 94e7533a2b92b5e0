import { describe, expect, it } from 'vitest'

import { isGoalDay } from '@/mobile/domain/plan/plan'
import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createPlanDriver } from '@/scripts/simulate/plan-driver'
import { createTrainee } from '@/test/support/trainee-fixture'

describe('offers after the initial test', () => {
  it('offers nothing before the test', () => {
    expect(createPlanDriver().getOffer(0)).toBeNull()
  })

  it.each([
    [0, [1, 1, 1, 1, 1]],
    [4, [2, 2, 1, 1, 2]],
  ])('offers a test of %i the fitted sets %j, and applies them only when accepted', (testReps, sets) => {
    const trainee = createTrainee(testReps)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'testBelowDay', testReps, requiredReps: 6 },
      choices: [{ type: 'fit', sets }, KEEP_CHOICE],
    })
    expect(trainee.getSets()).toEqual([3, 4, 3, 3, 4])
    trainee.answerOffer('fit')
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
    expect(trainee.getPlan()).toMatchObject({ column, week: 1, day: 1 })
    expect(trainee.getOffer()).toBeNull()
  })

  it('offers a test of 120 heavier sets, and keeps the table’s when declined', () => {
    const trainee = createTrainee(120)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'testAboveDay', testReps: 120 },
      choices: [{ type: 'fit', sets: [33, 39, 28, 27, 83] }, KEEP_CHOICE],
    })
    trainee.answerOffer('keep')
    expect(trainee.getPlan()).toMatchObject({ column: 3, week: 1, day: 1, isFitted: false })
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
