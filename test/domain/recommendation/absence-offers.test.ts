import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createTrainee } from '@/test/support/trainee-fixture'

const RETEST_CHOICE = { type: 'test', kind: 'retest' }

describe('offers after an absence', () => {
  it('offers nothing before 14 days', () => {
    const trainee = createTrainee(25, { week: 4 })
    trainee.advanceDays(13.99)
    expect(trainee.getOffer()).toBeNull()
  })

  it.each([14, 365])('offers a retest or fitted sets after %i days', dayCount => {
    const trainee = createTrainee(25, { week: 4 })
    trainee.passDay()
    trainee.advanceDays(dayCount)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'longAbsence', dayCount },
      choices: [RETEST_CHOICE, { type: 'fit' }, KEEP_CHOICE],
    })
  })

  it('counts an extra set as a session', () => {
    const trainee = createTrainee(25)
    trainee.advanceDays(10)
    trainee.performExtraSet(10)
    trainee.advanceDays(10)
    expect(trainee.getOffer()).toBeNull()
  })

  it.each(['keep', 'fit'] as const)('offers no other test after the answer "%s"', choiceType => {
    const trainee = createTrainee(25, { week: 4, day: 3 })
    trainee.passDay()
    trainee.advanceDays(14)
    trainee.answerOffer(choiceType)
    trainee.advanceDays(1)
    expect(trainee.getOffer()).toBeNull()
  })

  it('follows the retest with an offer that fits its result', () => {
    const trainee = createTrainee(25, { week: 4 })
    trainee.advanceDays(30)
    trainee.takeTest('retest', 35)
    expect(trainee.getOffer()?.reason).toEqual({ type: 'testBelowDay', testReps: 35, requiredReps: 49 })
  })
})
