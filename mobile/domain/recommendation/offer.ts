import { match } from 'ts-pattern'

import { getTableSets, pickPosition, type Position } from '../plan/plan'
import type { PlanChoice } from '../plan/plan-choice'
import { getAssignedSets, type PlanState } from '../plan/plan-state'
import type { TestKind } from '../session/session-kinds'

export type MoveChoice = { type: 'move'; position: Position; sets: readonly number[] }

/** A `test` choice is not an answer: its offer stands until the test is completed. */
export type OfferAnswer =
  MoveChoice | { type: 'fit'; sets: readonly number[] } | { type: 'maintain' } | { type: 'keep' }

export type OfferChoice = OfferAnswer | { type: 'test'; kind: TestKind }

export type OfferReason =
  | { type: 'goalReached' }
  | { type: 'longAbsence'; dayCount: number }
  | {
      type: 'columnChange' | 'promotionOutOfRange' | 'testAboveDay' | 'testBelowDay'
      testReps: number
      requiredReps: number
    }
  | { type: 'goalOutOfRange'; recentBestReps: number }
  | { type: 'repeatedFailure' }
  | { type: 'secondFailure' }
  | { type: 'weekEnded'; week: number }

/** A proposed change of plan. The first of `choices` is the recommended one; no two have the same `type`. */
export type Offer = {
  key: string
  reason: OfferReason
  choices: OfferChoice[]
  /** The test whose result the offer follows from. */
  test?: { id: string; reps: number }
}

/** Returns null when the rule does not apply. */
export type OfferRule = (plan: PlanState, now: number) => Offer | null

export const KEEP_CHOICE = { type: 'keep' } as const

export const createMoveChoice = (position: Position): MoveChoice => ({
  type: 'move',
  position: pickPosition(position),
  sets: getTableSets(position),
})

export const createFitChoice = (plan: PlanState): OfferChoice => ({
  type: 'fit',
  sets: getAssignedSets({ ...plan, isFitted: true }),
})

/** The fact to store for `answer`. */
export const decideAnswer = ({ key: offerKey, test }: Offer, answer: OfferAnswer): PlanChoice =>
  match(answer)
    .returnType<PlanChoice>()
    .with({ type: 'move' }, ({ type, position }) => ({ type, position, offerKey, test }))
    .with({ type: 'fit' }, ({ type }) => ({ type, isFitted: true, offerKey, test }))
    .with({ type: 'maintain' }, { type: 'keep' }, ({ type }) => ({ type, offerKey }))
    .exhaustive()
