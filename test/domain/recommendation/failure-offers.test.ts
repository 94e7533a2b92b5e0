import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createTrainee } from '@/test/support/trainee-fixture'

describe('offers after failures', () => {
  it('offers nothing after one failure, a retest after two and fitted sets after three', () => {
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
      reason: { type: 'repeatedFailure' },
      choices: [{ type: 'fit', sets: [7, 8, 6, 6, 10] }, KEEP_CHOICE],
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

  it('resets the count after a pass', () => {
    const trainee = createTrainee(25)
    trainee.failDay()
    trainee.passDay()
    trainee.failDay()
    expect(trainee.getOffer()).toBeNull()
  })

  it('resets the count when fitted sets are chosen', () => {
    const trainee = createTrainee(25)
    trainee.failDay(3)
    trainee.answerOffer('fit')
    trainee.failDay(2)
    expect(trainee.getOffer()?.reason).toEqual({ type: 'secondFailure' })
  })

  it('lowers the day when an early set failed and the max set was strong', () => {
    const trainee = createTrainee(25)
    trainee.failDay(2)
    trainee.recordSets([12, 13, 10, 10, 60])
    expect(trainee.getOffer()?.choices[0]).toMatchObject({ sets: [9, 11, 8, 8, 13] })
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
