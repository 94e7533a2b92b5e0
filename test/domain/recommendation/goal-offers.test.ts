import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createExpectedMove, createTrainee } from '@/test/support/trainee-fixture'

const createTraineeOnGoalDay = (column: number, maxSetReps: number) => {
  const trainee = createTrainee(10, { column, week: 8, day: 2 })
  trainee.recordSets(trainee.getSets().with(-1, maxSetReps))
  return trainee
}

describe('offers on the goal day', () => {
  it.each([
    { column: 1, recentBestReps: 60 },
    { column: 3, recentBestReps: 169 },
  ])('offers fitted sets for $recentBestReps in column $column', ({ column, recentBestReps }) => {
    expect(createTraineeOnGoalDay(column, recentBestReps).getOffer()).toMatchObject({
      reason: { type: 'goalOutOfRange', recentBestReps },
      choices: [{ type: 'fit', sets: [expect.any(Number)] }, KEEP_CHOICE],
    })
  })

  it('offers a day of the higher column that a retest can pass', () => {
    const trainee = createTraineeOnGoalDay(1, 50)
    trainee.takeTest('retest', 62)
    expect(trainee.getOffer()?.choices).toMatchObject([createExpectedMove(3, 2, 3), KEEP_CHOICE])
  })

  it('offers nothing at a recent best of 170', () => {
    expect(createTraineeOnGoalDay(3, 170).getOffer()).toBeNull()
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
      choices: [{ type: 'fit', sets: [85] }, KEEP_CHOICE],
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

  it('fits a maintenance session after three failures and raises it after a pass', () => {
    const trainee = createTrainee(200)
    trainee.answerOffer('maintain')
    trainee.failDay(3)
    trainee.answerOffer('fit')
    expect(trainee.getSets()).toEqual([37, 37, 37, 37, 37])
    trainee.passDay(0, 'tooEasy')
    expect(trainee.getSets()).toEqual([40, 40, 40, 40, 40])
  })
})
