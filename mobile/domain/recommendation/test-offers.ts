import { sumValues } from '../arrays'
import { getColumnForTest, getRequiredReps, isGoalDay } from '../plan/plan'
import { getAssignedSets, type PlanState } from '../plan/plan-state'
import { getBestSetReps, type Session } from '../session/session'
import { createDayMove, createFittingMove, createScaledMove, findLatestFittingWeek } from './fitting-moves'
import { isOfferAnswered, KEEP_CHOICE, type Offer, type OfferRule, type RecommendationContext } from './offer'

type Proposal = Omit<Offer, 'key'>

/** An end-of-week test moves at most one column from the one in which the week ended. */
const getTargetColumn = (test: Session, lastPlanSession: Session | null): number => {
  const bandColumn = getColumnForTest(getBestSetReps(test))
  if (test.kind !== 'weekEndTest') return bandColumn
  const { column } = lastPlanSession ?? test
  return Math.min(column + 1, Math.max(column - 1, bandColumn))
}

const proposeLaterWeek = (plan: PlanState, column: number, testReps: number): Proposal | null => {
  const firstDay = findLatestFittingWeek(column, testReps)
  if (plan.phase !== 'training' || !firstDay || firstDay.week <= plan.week) return null
  return { reason: { type: 'testAboveDay', testReps }, choices: [createDayMove(plan, firstDay), KEEP_CHOICE] }
}

const proposeColumn = (plan: PlanState, column: number, testReps: number): Proposal | null => {
  if (plan.phase !== 'training' || column === plan.column) return null
  const sameDayMove = createDayMove(plan, { ...plan, column })
  const requiredReps = getRequiredReps(sameDayMove.sets)
  const reason = { type: 'columnChange', testReps } as const
  if (requiredReps <= testReps) {
    const laterWeek = column > plan.column ? proposeLaterWeek(plan, column, testReps) : null
    return laterWeek ?? { reason, choices: [sameDayMove, KEEP_CHOICE] }
  }
  if (column < plan.column) return { reason, choices: [createFittingMove(plan, column, testReps), KEEP_CHOICE] }
  // The goal day is the same in every column, so a promotion there would change nothing.
  if (isGoalDay(plan)) return null
  return { reason: { type: 'promotionOutOfRange', testReps, requiredReps }, choices: [KEEP_CHOICE, sameDayMove] }
}

const proposeScale = (plan: PlanState, testReps: number): Proposal | null => {
  const assignedSets = getAssignedSets(plan)
  const requiredReps = getRequiredReps(assignedSets)
  const move = createScaledMove(plan, testReps)
  const repDifference = sumValues(move.sets) - sumValues(assignedSets)
  const choices = [move, KEEP_CHOICE]
  if (repDifference > 0) return { reason: { type: 'testAboveDay', testReps }, choices }
  if (repDifference === 0 || requiredReps <= testReps) return null
  return { reason: { type: 'testBelowDay', testReps, requiredReps }, choices }
}

/** A test produces offers while it is the newest session and the position is unchanged. */
export const findCurrentTest = ({ plan, recentSessions: [session] }: RecommendationContext): Session | null =>
  session?.type === 'test' && [session.id, session.positionId].includes(plan.positionId) ? session : null

/** The key contains the result, so a corrected count produces a new offer. */
const createTestOffer = (test: Session, proposal: Proposal | null): Offer | null =>
  proposal && { ...proposal, key: `${proposal.reason.type}:${test.id}:${getBestSetReps(test)}` }

export const offerColumnChange: OfferRule = context => {
  const test = findCurrentTest(context)
  if (!test) return null
  const { plan, lastPlanSession } = context
  const offer = createTestOffer(test, proposeColumn(plan, getTargetColumn(test, lastPlanSession), getBestSetReps(test)))
  // Staying is the recommended answer to this offer, so it must not suppress the offers within the column.
  return offer?.reason.type === 'promotionOutOfRange' && isOfferAnswered(plan, offer) ? null : offer
}

export const offerMoveWithinColumn: OfferRule = context => {
  const test = findCurrentTest(context)
  if (!test) return null
  const { plan } = context
  const testReps = getBestSetReps(test)
  return createTestOffer(test, proposeLaterWeek(plan, plan.column, testReps) ?? proposeScale(plan, testReps))
}
