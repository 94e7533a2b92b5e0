import { sumValues } from '../arrays'
import { getColumnForTest, getRequiredReps, isGoalDay } from '../plan/plan'
import { getAssignedSets, type PlanState } from '../plan/plan-state'
import { getBestSetReps, type Session } from '../session/session'
import { createDayMove, createScaledMove, findLatestFittingDay, findLatestFittingWeek } from './fitting-moves'
import { KEEP_CHOICE, type MoveChoice, type Offer, type RecommendationContext } from './offer'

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

/** The hardest session of `column` that `testReps` can pass. */
const createFittingMove = (plan: PlanState, column: number, testReps: number): MoveChoice => {
  const fittingDay = findLatestFittingDay(column, testReps)
  return fittingDay ? createDayMove(plan, fittingDay) : createScaledMove({ ...plan, column, week: 1, day: 1 }, testReps)
}

const proposeColumn = (plan: PlanState, column: number, testReps: number): Proposal | null => {
  if (plan.phase !== 'training' || column === plan.column) return null
  const isPromotion = column > plan.column
  const sameDayMove = createDayMove(plan, { ...plan, column })
  const requiredReps = getRequiredReps(sameDayMove.sets)
  if (isPromotion && requiredReps > testReps) {
    // The goal day is the same in every column, so a promotion there would change nothing.
    if (isGoalDay(plan)) return null
    return { reason: { type: 'promotionOutOfRange', testReps, requiredReps }, choices: [KEEP_CHOICE, sameDayMove] }
  }
  const laterWeek = isPromotion ? proposeLaterWeek(plan, column, testReps) : null
  const move = requiredReps > testReps ? createFittingMove(plan, column, testReps) : sameDayMove
  return laterWeek ?? { reason: { type: 'columnChange', testReps }, choices: [move, KEEP_CHOICE] }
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

/** The offers that follow from a test, while it is the newest session and the position is unchanged. */
export const listTestOffers = ({
  plan,
  recentSessions: [test],
  lastPlanSession,
}: RecommendationContext): { position: Offer | null; level: Offer | null } => {
  if (test?.type !== 'test' || ![test.id, test.positionId].includes(plan.positionId)) {
    return { position: null, level: null }
  }
  const testReps = getBestSetReps(test)
  const addKey = (proposal: Proposal | null): Offer | null =>
    proposal && { ...proposal, key: `${proposal.reason.type}:${test.id}:${testReps}` }
  return {
    position: addKey(proposeColumn(plan, getTargetColumn(test, lastPlanSession), testReps)),
    level: addKey(proposeLaterWeek(plan, plan.column, testReps) ?? proposeScale(plan, testReps)),
  }
}
