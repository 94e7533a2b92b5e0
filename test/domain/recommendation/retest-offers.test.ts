import { describe, expect, it } from 'vitest'

import { KEEP_CHOICE } from '@/mobile/domain/recommendation/offer'
import { createExpectedMove, createTrainee } from '@/test/support/trainee-fixture'

const createTraineeAfterWeek = (column: number, week: number) => {
  const trainee = createTrainee(10, { column, week, day: 3 })
  trainee.passDay()
  return trainee
}

describe('the end-of-week test', () => {
  it('is recommended and can be skipped', () => {
    const trainee = createTraineeAfterWeek(2, 1)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'weekEnded', week: 1 },
      choices: [{ type: 'test', kind: 'weekEndTest' }, KEEP_CHOICE],
    })
    trainee.answerOffer('keep')
    expect(trainee.getOffer()).toBeNull()
    expect(trainee.getPlan()).toMatchObject({ column: 2, week: 2, day: 1 })
  })

  it('offers nothing when the result fits the next day', () => {
    const trainee = createTraineeAfterWeek(2, 1)
    trainee.takeTest('weekEndTest', 32)
    expect(trainee.getOffer()).toBeNull()
  })

  it.each([
    { column: 1, testReps: 30, expectedMove: createExpectedMove(2, 2, 1) },
    { column: 2, testReps: 52, expectedMove: createExpectedMove(3, 2, 1) },
    { column: 3, testReps: 40, expectedMove: createExpectedMove(2, 2, 1) },
    { column: 2, testReps: 16, expectedMove: createExpectedMove(1, 2, 1) },
    { column: 3, testReps: 25, expectedMove: createExpectedMove(2, 1, 2) },
  ])('offers the adjacent column for $testReps in column $column', ({ column, testReps, expectedMove }) => {
    const trainee = createTraineeAfterWeek(column, 1)
    trainee.takeTest('weekEndTest', testReps)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'columnChange', testReps },
      choices: [expectedMove, KEEP_CHOICE],
    })
    expect(trainee.getPlan().column).toBe(column)
  })

  it.each([
    { column: 1, results: [60, 90, 150] },
    { column: 3, results: [15, 8, 0] },
  ])('moves one column from column $column however often it is retaken', ({ column, results }) => {
    const trainee = createTraineeAfterWeek(column, 1)
    for (const testReps of results) {
      trainee.takeTest('weekEndTest', testReps)
      if (trainee.getOffer()?.choices.some(({ type }) => type === 'move')) trainee.answerOffer('move')
      expect(trainee.getPlan().column).toBe(2)
    }
  })

  it.each([
    { nextWeek: 5, requiredReps: 60 },
    { nextWeek: 6, requiredReps: 73 },
  ])('recommends staying in column 1 with 25 when week $nextWeek needs $requiredReps', ({ nextWeek, requiredReps }) => {
    const trainee = createTraineeAfterWeek(1, nextWeek - 1)
    trainee.takeTest('weekEndTest', 25)
    expect(trainee.getOffer()).toMatchObject({
      reason: { type: 'promotionOutOfRange', testReps: 25, requiredReps },
      choices: [KEEP_CHOICE, createExpectedMove(2, nextWeek, 1)],
    })
  })

  it('offers fitted sets after the trainee stays in a column whose next day is too hard', () => {
    const trainee = createTraineeAfterWeek(1, 5)
    trainee.takeTest('weekEndTest', 25)
    trainee.answerOffer('keep')
    expect(trainee.getOffer()?.reason).toEqual({ type: 'testBelowDay', testReps: 25, requiredReps: 37 })
    trainee.answerOffer('keep')
    expect(trainee.getOffer()).toBeNull()
  })

  it('offers nothing else after a declined demotion', () => {
    const trainee = createTraineeAfterWeek(2, 1)
    trainee.takeTest('weekEndTest', 15)
    trainee.answerOffer('keep')
    expect(trainee.getOffer()).toBeNull()
  })
})

describe('a retest', () => {
  it.each([
    { column: 1, testReps: 120, expectedChoices: [{ type: 'fit' }, createExpectedMove(3, 3, 1)] },
    { column: 3, testReps: 10, expectedChoices: [createExpectedMove(1, 2, 1)] },
  ])('proposes a move of two columns for $testReps in column $column', ({ column, testReps, expectedChoices }) => {
    const trainee = createTrainee(10, { column, week: 3 })
    trainee.takeTest('retest', testReps)
    expect(trainee.getOffer()?.choices).toMatchObject([...expectedChoices, KEEP_CHOICE])
    trainee.answerOffer('keep')
    expect(trainee.getPlan()).toMatchObject({ column, week: 3, day: 1 })
    expect(trainee.getOffer()).toBeNull()
  })

  it('accepts a result of 0 and starts no cooldown', () => {
    const trainee = createTrainee(50)
    trainee.takeTest('retest', 0)
    expect(trainee.getOffer()?.choices[0]).toMatchObject({ type: 'fit', sets: [1, 1, 1, 1, 1] })
    expect(trainee.getPlan().cooldownEndsAt).toBeNull()
  })
})
