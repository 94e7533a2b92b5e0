import fc from 'fast-check'

import { getElementAt } from '@/mobile/domain/arrays'
import { EFFORTS } from '@/mobile/domain/plan/fitted-sets'

import type { Trainee } from './trainee-fixture'

type Action = (trainee: Trainee) => void

export const testRepsArbitrary = fc.oneof(fc.nat(45), fc.nat(205))

export const positionArbitrary = fc.record({
  column: fc.integer({ min: 1, max: 3 }),
  week: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.constant(8)),
  day: fc.integer({ min: 1, max: 3 }),
})

const passArbitrary = fc.tuple(fc.nat(12), fc.constantFrom(undefined, ...EFFORTS)).map<Action>(
  ([extraReps, effort]) =>
    trainee =>
      trainee.passDay(extraReps, effort)
)

const answerArbitrary = fc.tuple(fc.nat(5), testRepsArbitrary).map<Action>(([choiceIndex, testReps]) => trainee => {
  const choices = trainee.getOffer()?.choices
  if (!choices) return
  const choice = getElementAt(choices, choiceIndex % choices.length)
  if (choice.type === 'test') trainee.takeTest(choice.kind, testReps)
  else trainee.answerOffer(choice.type)
})

const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: passArbitrary },
  { weight: 3, arbitrary: answerArbitrary },
  fc.tuple(fc.nat(130), fc.integer({ min: 1, max: 3 })).map<Action>(([percent, sessionCount]) => trainee => {
    for (let index = 0; index < sessionCount && trainee.getPlan().phase !== 'complete'; index += 1) {
      trainee.recordSets(trainee.getSets().map(reps => Math.floor((reps * percent) / 100)))
    }
  }),
  fc.nat(40).map<Action>(dayCount => trainee => trainee.advanceDays(dayCount)),
  testRepsArbitrary.map<Action>(reps => trainee => trainee.takeTest('retest', reps)),
  testRepsArbitrary.map<Action>(reps => trainee => trainee.performExtraSet(reps)),
  fc
    .constantFrom(
      { type: 'fit', isFitted: true } as const,
      { type: 'fit', isFitted: false } as const,
      { type: 'reset' } as const
    )
    .map<Action>(choice => trainee => trainee.addChoice(choice))
)

export const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 30, size: 'max' })

/** Starts maintenance whenever the plan is complete, and calls `beforeAction` before each action. */
export const runActions = (trainee: Trainee, actions: readonly Action[], beforeAction?: () => void) => {
  for (const runAction of actions) {
    if (trainee.getPlan().phase === 'complete') trainee.answerOffer('maintain')
    beforeAction?.()
    runAction(trainee)
  }
}
