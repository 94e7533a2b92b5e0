import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { getElementAt } from '@/mobile/domain/arrays'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import { getAssignedSets, type Assignment } from '@/mobile/domain/plan/plan-state'
import type { OfferChoice } from '@/mobile/domain/recommendation/offer'
import { getEndTime, type TestKind } from '@/mobile/domain/session/session'
import { createPlanDriver } from '@/scripts/simulate/plan-driver'

export const createExpectedMove = (column: number, week: number, day: number) => ({
  type: 'move',
  assignment: { column, week, day, scalePercent: 100 },
})

/** A trainee who has completed the initial test and, when `assignment` is given, has been moved to it. */
export const createTrainee = (initialTestReps: number, assignment?: Partial<Assignment>) => {
  const driver = createPlanDriver()
  let now = Date.UTC(2027, 0, 4)

  const getSets = () => getAssignedSets(driver.getPlan())
  const getOffer = () => driver.getOffer(now)
  const runSession = (request: SessionRequest, setReps: number[], delayMs: number) => {
    now = getEndTime(driver.runSession(request, setReps, now + delayMs))
  }
  const recordSets = (setReps: number[]) => runSession('plan', setReps, millisecondsInDay)
  const takeTest = (kind: TestKind, reps: number) => runSession(kind, [reps], millisecondsInHour)

  takeTest('initialTest', initialTestReps)
  if (assignment) driver.updatePlan(assignment)

  return {
    getPlan: driver.getPlan,
    getSets,
    getOffer,
    recordSets,
    takeTest,
    passDay: () => recordSets(getSets()),
    /** Misses the final set by one rep, `failureCount` times. */
    failDay: (failureCount = 1) => {
      const setReps = getSets().with(-1, getElementAt(getSets(), -1) - 1)
      for (let index = 0; index < failureCount; index += 1) recordSets(setReps)
    },
    advanceDays: (dayCount: number) => {
      now += dayCount * millisecondsInDay
    },
    answerOffer: (choiceType: OfferChoice['type']) => {
      const offer = getOffer()
      const choice = offer?.choices.find(({ type }) => type === choiceType)
      if (!offer || !choice) throw new Error(`choiceType "${choiceType}" is not offered`)
      driver.answerOffer(offer, choice)
    },
  }
}
