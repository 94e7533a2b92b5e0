import { randomUUID } from 'node:crypto'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { addToMaxSet } from '@/dev/scenarios/history-builder'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import type { Effort } from '@/mobile/domain/plan/fitted-sets'
import { pickPosition, type Position } from '@/mobile/domain/plan/plan'
import type { PlanChoice } from '@/mobile/domain/plan/plan-choice'
import { getAssignedSets } from '@/mobile/domain/plan/plan-state'
import type { OfferAnswer } from '@/mobile/domain/recommendation/offer'
import { getEndTime } from '@/mobile/domain/session/session'
import type { TestKind } from '@/mobile/domain/session/session-kinds'
import { createPlanDriver } from '@/scripts/simulate/plan-driver'

export const createExpectedMove = (column: number, week: number, day: number) => ({
  type: 'move',
  position: { column, week, day },
})

/** A trainee who has completed the initial test and, when `position` is given, has been moved to it. */
export const createTrainee = (initialTestReps: number, position?: Partial<Position>) => {
  const driver = createPlanDriver(randomUUID)
  let now = Date.UTC(2027, 0, 4)

  const getPlan = () => driver.getPlan(now)
  const addChoice = (choice: PlanChoice) => driver.addChoice(choice, now)
  const getSets = () => getAssignedSets(getPlan())
  const getOffer = () => driver.getOffer(now)
  const runSession = (request: SessionRequest, setReps: number[], delayMs: number, effort?: Effort) => {
    now = getEndTime(driver.runSession(request, setReps, now + delayMs, effort))
  }
  const recordSets = (setReps: number[]) => runSession('plan', setReps, millisecondsInDay)
  const performDay = (extraReps: number, effort?: Effort) => {
    now += millisecondsInDay
    runSession('plan', addToMaxSet(getSets(), extraReps), 0, effort)
  }
  const takeTest = (kind: TestKind, reps: number) => runSession(kind, [reps], millisecondsInHour)

  takeTest('initialTest', initialTestReps)
  if (position) addChoice({ type: 'move', position: pickPosition({ ...getPlan(), ...position }) })

  return {
    getPlan,
    addChoice,
    getSets,
    getOffer,
    recordSets,
    takeTest,
    createBackup: () => driver.createBackup(now),
    performExtraSet: (reps: number) => runSession('extraSet', [reps], 0),
    passDay: (extraReps = 0, effort?: Effort) => performDay(extraReps, effort),
    /** Fails the max set by one rep, `failureCount` times. */
    failDay: (failureCount = 1) => {
      for (let index = 0; index < failureCount; index += 1) performDay(-1)
    },
    advanceDays: (dayCount: number) => {
      now += dayCount * millisecondsInDay
    },
    answerOffer: (choiceType: OfferAnswer['type']) => {
      const offer = getOffer()
      const choice = offer?.choices.find(({ type }) => type === choiceType)
      if (!offer || !choice || choice.type === 'test') throw new Error(`choiceType "${choiceType}" is not offered`)
      driver.answerOffer(offer, choice, now)
    },
  }
}

export type Trainee = ReturnType<typeof createTrainee>
