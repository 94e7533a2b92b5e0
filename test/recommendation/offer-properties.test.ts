import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import { getRequiredReps } from '@/mobile/domain/plan/plan'
import { assignmentSchema, pickAssignment } from '@/mobile/domain/plan/plan-state'
import type { Offer } from '@/mobile/domain/recommendation/offer'

import { createTrainee } from './trainee-fixture'

type Trainee = ReturnType<typeof createTrainee>
type Action = (trainee: Trainee) => void

/** What 1-1-1-1-1 needs. No easier session exists. */
const MIN_REQUIRED_REPS = 2

const testRepsArbitrary = fc.oneof(fc.nat(45), fc.nat(205))

const assignmentArbitrary = fc.record({
  column: fc.integer({ min: 1, max: 3 }),
  week: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.constant(8)),
  day: fc.integer({ min: 1, max: 3 }),
})

const actionArbitrary = fc.oneof(
  fc.constant<Action>(trainee => trainee.passDay()),
  fc.tuple(fc.nat(130), fc.integer({ min: 1, max: 3 })).map<Action>(([percent, sessionCount]) => trainee => {
    for (let index = 0; index < sessionCount && trainee.getPlan().phase !== 'complete'; index += 1) {
      trainee.recordSets(trainee.getSets().map(reps => Math.floor((reps * percent) / 100)))
    }
  }),
  fc.nat(40).map<Action>(dayCount => trainee => trainee.advanceDays(dayCount)),
  testRepsArbitrary.map<Action>(testReps => trainee => trainee.takeTest('retest', testReps)),
  fc.tuple(fc.nat(5), testRepsArbitrary).map<Action>(([choiceIndex, testReps]) => trainee => {
    const choices = trainee.getOffer()?.choices
    if (!choices) return
    const choice = getElementAt(choices, choiceIndex % choices.length)
    if (choice.type === 'test') trainee.takeTest(choice.kind, testReps)
    else trainee.answerOffer(choice.type)
  })
)

/** Calls `checkOffer` with every offer that can be declined, over seeded random histories. */
const checkAllOffers = (checkOffer: (offer: Offer, trainee: Trainee) => void) => {
  expect.hasAssertions()
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 25 })
  fc.assert(
    fc.property(testRepsArbitrary, assignmentArbitrary, actionsArbitrary, (testReps, assignment, actions) => {
      const trainee = createTrainee(testReps, assignment)
      for (const runAction of actions) {
        const offer = trainee.getOffer()
        if (offer?.reason.type === 'goalReached') trainee.answerOffer('maintain')
        else if (offer) checkOffer(offer, trainee)
        runAction(trainee)
      }
    }),
    { seed: 6, numRuns: 100 }
  )
}

describe('every offer', () => {
  it('has distinct choice types and only valid moves that change the assignment', () => {
    checkAllOffers(({ choices }, trainee) => {
      expect(new Set(choices.map(({ type }) => type)).size).toBe(choices.length)
      for (const { assignment, sets } of choices.filter(choice => choice.type === 'move')) {
        expect(assignmentSchema.parse(assignment)).not.toEqual(pickAssignment(trainee.getPlan()))
        expect(Math.min(...sets)).toBeGreaterThanOrEqual(1)
      }
    })
  })

  it('recommends only a move that the result could pass', () => {
    checkAllOffers(({ reason, choices: [choice] }, trainee) => {
      if (choice?.type !== 'move') return
      if ('testReps' in reason || 'recentBestReps' in reason) {
        const resultReps = 'testReps' in reason ? reason.testReps : reason.recentBestReps
        expect(getRequiredReps(choice.sets)).toBeLessThanOrEqual(Math.max(resultReps, MIN_REQUIRED_REPS))
      } else {
        expect(sumValues(choice.sets)).toBeLessThan(sumValues(trainee.getSets()))
      }
    })
  })

  it('leaves the assignment unchanged when declined, and is followed by no other offer', () => {
    checkAllOffers(({ choices }, trainee) => {
      const assignment = pickAssignment(trainee.getPlan())
      trainee.answerOffer('keep')
      expect(pickAssignment(trainee.getPlan())).toEqual(assignment)
      if (choices[0]?.type !== 'keep') expect(trainee.getOffer()).toBeNull()
    })
  })

  it('assigns the sets that its move lists, and is followed by no other offer', () => {
    checkAllOffers(({ choices }, trainee) => {
      const move = choices.find(choice => choice.type === 'move')
      if (!move) return
      trainee.answerOffer('move')
      expect(trainee.getSets()).toEqual(move.sets)
      expect(trainee.getOffer()).toBeNull()
    })
  })
})
