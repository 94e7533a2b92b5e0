import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'

import { createExpectedMove, createTrainee } from './trainee-fixture'

const RETEST_CHOICE = { type: 'test', kind: 'retest' }

describe('offers after an absence', () => {
  it('offers nothing before 14 days', () => {
    const trainee = createTrainee(25, { week: 4 })
    trainee.advanceDays(13.99)
    expect(trainee.getOffer()).toBeNull()
  })

  it.each([
    [14, 3],
    [27, 3],
    [28, 2],
    [365, 1],
  ])('offers, %i days after week 4, a retest or week %i', (dayCount, week) => {
    const trainee = createTrainee(25, { week: 4 })
    trainee.passDay()
    trainee.advanceDays(dayCount)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'longAbsence', dayCount },
      choices: [RETEST_CHOICE, createExpectedMove(2, week, 1), KEEP_CHOICE],
    })
  })

  it('offers no earlier week in week 1 or in maintenance', () => {
    const maintainingTrainee = createTrainee(200, { week: 8 })
    maintainingTrainee.answerOffer('maintain')
    for (const trainee of [createTrainee(25), maintainingTrainee]) {
      trainee.advanceDays(30)
      expect(trainee.getOffer()?.choices).toEqual([RETEST_CHOICE, KEEP_CHOICE])
    }
  })

  it('keeps the scale, so the earlier week is not harder than a scaled day', () => {
    const trainee = createTrainee(25, { week: 4, scalePercent: 40 })
    trainee.advanceDays(14)
    trainee.answerOffer('move')
    expect(trainee.getPlan()).toMatchObject({ week: 3, day: 1, scalePercent: 40 })
  })

  it.each(['keep', 'move'] as const)('offers no other test after the answer "%s"', choiceType => {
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
