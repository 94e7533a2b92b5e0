import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'

import { createTrainee } from './trainee-fixture'

describe('offers after failures', () => {
  it('offers nothing after one failure, a retest after two and a scaled day after three', () => {
    const trainee = createTrainee(25)
    trainee.failDay()
    expect(trainee.getOffer()).toBeNull()
    trainee.failDay()
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'secondFailure' },
      choices: [{ type: 'test', kind: 'retest' }, KEEP_CHOICE],
    })
    trainee.recordSets([12, 14, 10, 10, 8])
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'repeatedFailure', failureCount: 3 },
      choices: [{ type: 'move', assignment: { column: 2, week: 1, day: 1 }, sets: [6, 8, 5, 5, 8] }, KEEP_CHOICE],
    })
    expect(trainee.getSets()).toEqual([12, 14, 10, 10, 14])
  })

  it('withdraws the retest once it is taken', () => {
    const trainee = createTrainee(25)
    trainee.failDay(2)
    trainee.takeTest('retest', 25)
    expect(trainee.getOffer()).toBeNull()
  })

  it('does not count an abandoned session', () => {
    const trainee = createTrainee(25)
    trainee.failDay()
    trainee.recordSets([0, 0, 0, 0, 0])
    expect(trainee.getOffer()).toBeNull()
  })

  it.each([100, 50])('resets the count after a pass at scale %i', scalePercent => {
    const trainee = createTrainee(25, { scalePercent })
    trainee.failDay()
    trainee.passDay()
    trainee.failDay()
    expect(trainee.getOffer()).toBeNull()
  })

  it('resets the count after an accepted move', () => {
    const trainee = createTrainee(25)
    trainee.failDay(3)
    trainee.answerOffer('move')
    trainee.failDay(2)
    expect(trainee.getOffer()?.reason).toEqual({ type: 'secondFailure' })
  })

  it('lowers the day when an early set failed and the max set was strong', () => {
    const trainee = createTrainee(25)
    trainee.failDay(2)
    trainee.recordSets([12, 13, 10, 10, 60])
    expect(trainee.getOffer()?.choices[0]).toMatchObject({ sets: [10, 11, 8, 8, 11] })
  })

  it('offers no scaled day when every set is already 1', () => {
    const trainee = createTrainee(0)
    trainee.answerOffer('move')
    trainee.failDay(3)
    expect(trainee.getOffer()).toBeNull()
  })

  it('repeats a declined offer only after three more failures', () => {
    const trainee = createTrainee(25)
    const offeredFailureCounts = []
    for (let failureCount = 1; failureCount <= 10; failureCount += 1) {
      trainee.failDay()
      while (trainee.getOffer()) {
        offeredFailureCounts.push(failureCount)
        trainee.answerOffer('keep')
      }
    }
    expect(offeredFailureCounts).toEqual([2, 3, 6, 9])
  })
})
