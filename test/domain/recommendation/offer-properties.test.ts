import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { sumValues } from '@/mobile/domain/arrays'
import { getRequiredReps, pickPosition } from '@/mobile/domain/plan/plan'
import type { Offer } from '@/mobile/domain/recommendation/offer'
import { actionsArbitrary, positionArbitrary, runActions, testRepsArbitrary } from '@/test/support/trainee-actions'
import { createTrainee, type Trainee } from '@/test/support/trainee-fixture'

/** What 1-1-1-1-1 needs. No easier session exists. */
const MIN_REQUIRED_REPS = 2

/** Calls `checkOffer` with every offer that can be declined, over seeded random histories. */
const checkAllOffers = (checkOffer: (offer: Offer, trainee: Trainee) => void) => {
  expect.hasAssertions()
  fc.assert(
    fc.property(testRepsArbitrary, positionArbitrary, actionsArbitrary, (testReps, position, actions) => {
      const trainee = createTrainee(testReps, position)
      runActions(trainee, actions, () => {
        const offer = trainee.getOffer()
        if (offer) checkOffer(offer, trainee)
      })
    }),
    { seed: 6, numRuns: 100 }
  )
}

describe('every offer', () => {
  it('has distinct choice types, and is only a test while sets are fitted', () => {
    checkAllOffers(({ choices }, trainee) => {
      const choiceTypes = choices.map(({ type }) => type)
      expect(choiceTypes).toEqual(trainee.getPlan().isFitted ? ['test', 'keep'] : [...new Set(choiceTypes)])
    })
  })

  it('recommends only sets that the test could pass, and no heavier ones after failures', () => {
    checkAllOffers(({ reason, choices: [choice] }, trainee) => {
      if (!choice || !('sets' in choice)) return
      if ('testReps' in reason) {
        // This is the test's result, unless a better extra set followed.
        const { recentBestReps } = trainee.getPlan().fit
        expect(getRequiredReps(choice.sets)).toBeLessThanOrEqual(Math.max(recentBestReps, MIN_REQUIRED_REPS))
      } else {
        expect(sumValues(choice.sets)).toBeLessThanOrEqual(sumValues(trainee.getSets()))
      }
    })
  })

  it('leaves the position and the sets unchanged when declined, and is followed by no other offer', () => {
    checkAllOffers(({ choices }, trainee) => {
      const expectedDay = [pickPosition(trainee.getPlan()), trainee.getSets()]
      trainee.answerOffer('keep')
      expect([pickPosition(trainee.getPlan()), trainee.getSets()]).toEqual(expectedDay)
      if (choices[0]?.type !== 'keep') expect(trainee.getOffer()).toBeNull()
    })
  })

  it.each(['move', 'fit'] as const)('assigns the sets that its %s choice lists, with no further offer', choiceType => {
    checkAllOffers(({ choices }, trainee) => {
      const choice = choices.find(({ type }) => type === choiceType)
      if (!choice) return
      trainee.answerOffer(choiceType)
      expect(choice).toMatchObject({ sets: trainee.getSets() })
      expect(trainee.getOffer()).toBeNull()
    })
  })
})
