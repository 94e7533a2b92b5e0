import { getAssignedSets, pickAssignment, type Assignment, type PlanState } from '../plan/plan-state'
import type { PlanEvent } from '../plan/plan.events'
import type { Session, TestKind } from '../session/session'

export type MoveChoice = { type: 'move'; assignment: Assignment; sets: number[] }

export type OfferChoice = MoveChoice | { type: 'test'; kind: TestKind } | { type: 'maintain' } | { type: 'keep' }

export type OfferReason =
  | { type: 'goalReached' }
  | { type: 'longAbsence'; dayCount: number }
  | { type: 'columnChange' | 'testAboveDay'; testReps: number }
  | { type: 'promotionOutOfRange' | 'testBelowDay'; testReps: number; requiredReps: number }
  | { type: 'goalOutOfRange'; recentBestReps: number }
  | { type: 'repeatedFailure'; failureCount: number }
  | { type: 'secondFailure' }
  | { type: 'weekEnded'; week: number }

/** A proposed change of plan. The first of `choices` is the recommended one; no two have the same `type`. */
export type Offer = { key: string; reason: OfferReason; choices: OfferChoice[] }

export type RecommendationContext = {
  plan: PlanState
  /** The latest `RECENT_SESSION_COUNT` completed sessions, newest first. */
  recentSessions: readonly Session[]
  lastPlanSession: Session | null
  /** Failed plan sessions since the last pass or change of position. */
  failureCount: number
  now: number
}

/** Returns null when the rule does not apply. */
export type OfferRule = (context: RecommendationContext) => Offer | null

export const RECENT_SESSION_COUNT = 3

export const KEEP_CHOICE: OfferChoice = { type: 'keep' }

export const createMoveChoice = (plan: PlanState, changes: Partial<Assignment>): MoveChoice => {
  const assignment = pickAssignment({ ...plan, ...changes })
  return { type: 'move', assignment, sets: getAssignedSets({ ...plan, ...assignment }) }
}

export const isOfferAnswered = (plan: PlanState, offer: Offer): boolean => plan.answeredOfferKeys.includes(offer.key)

/** A `test` choice is never answered: its offer stands until the test is completed. */
export const decideAnswerEvents = (offer: Offer, choice: OfferChoice, positionId: string): PlanEvent[] => {
  const events: PlanEvent[] = [{ type: 'OfferAnswered', payload: { offerKey: offer.key } }]
  if (choice.type === 'move') {
    events.push({ type: 'AssignmentChanged', payload: { assignment: choice.assignment, positionId } })
  }
  if (choice.type === 'maintain') events.push({ type: 'MaintenanceStarted', payload: { positionId } })
  return events
}
