import { getColumnDays, getColumnForTest, getRequiredReps, isGoalDay } from '../plan/plan'
import { getAssignedSets, type PlanState, type TestResult } from '../plan/plan-state'
import { getKindRules } from '../session/session-kinds'
import { createFitChoice, createMoveChoice, KEEP_CHOICE, type MoveChoice, type Offer, type OfferRule } from './offer'

type Proposal = Pick<Offer, 'reason' | 'choices'>

/** A day that needs less than this share of a test result is too easy. */
const MIN_REQUIRED_SHARE = 0.6

const findMisfit = (sets: readonly number[], testReps: number): 'testBelowDay' | 'testAboveDay' | null => {
  const requiredReps = getRequiredReps(sets)
  if (requiredReps > testReps) return 'testBelowDay'
  return requiredReps < MIN_REQUIRED_SHARE * testReps ? 'testAboveDay' : null
}

/** An end-of-week test moves at most one column from the one in which the week ended. */
const getTargetColumn = (plan: PlanState, { kind, reps }: TestResult): number => {
  const bandColumn = getColumnForTest(reps)
  if (getKindRules({ kind }).testEffect !== 'adjust') return bandColumn
  const { column } = plan.endedWeek ?? plan
  return Math.min(column + 1, Math.max(column - 1, bandColumn))
}

/** The latest day of `column` that needs at most `testReps`, or its first day when there is none. */
const createPassableMove = (column: number, testReps: number): MoveChoice =>
  createMoveChoice(
    getColumnDays(column).findLast(({ sets }) => getRequiredReps(sets) <= testReps) ?? { column, week: 1, day: 1 }
  )

const proposeColumn = (plan: PlanState, test: TestResult): Proposal | null => {
  const column = getTargetColumn(plan, test)
  if (plan.phase !== 'training' || column === plan.column) return null
  const sameDayMove = createMoveChoice({ ...plan, column })
  const figures = { testReps: test.reps, requiredReps: getRequiredReps(sameDayMove.sets) }
  const isPassable = figures.requiredReps <= test.reps
  // The goal day is the same in every column, so staying there would not help.
  if (column > plan.column && !isPassable && !isGoalDay(plan)) {
    return { reason: { type: 'promotionOutOfRange', ...figures }, choices: [KEEP_CHOICE, sameDayMove] }
  }
  const move = isPassable ? sameDayMove : createPassableMove(column, test.reps)
  const fitChoices = findMisfit(move.sets, test.reps) ? [createFitChoice(plan)] : []
  return { reason: { type: 'columnChange', ...figures }, choices: [...fitChoices, move, KEEP_CHOICE] }
}

const proposeFittedSets = (plan: PlanState, { reps: testReps }: TestResult): Proposal | null => {
  const sets = getAssignedSets(plan)
  const type = findMisfit(sets, testReps)
  // The goal day has a rule of its own, and fitted sets never make maintenance heavier.
  if (!type || (plan.phase === 'training' ? isGoalDay(plan) : type === 'testAboveDay')) return null
  return {
    reason: { type, testReps, requiredReps: getRequiredReps(sets) },
    choices: [createFitChoice(plan), KEEP_CHOICE],
  }
}

/** A test brings an offer until the next plan session, or a change of the position or the sets. */
export const offerAfterTest: OfferRule = plan => {
  const test = plan.latestTest
  if (!test || test.sequence < plan.anchorSequence) return null
  // The key contains the result, so a corrected count brings a new offer.
  const createOffer = (proposal: Proposal | null): Offer | null =>
    proposal && {
      ...proposal,
      key: `${proposal.reason.type}:${test.id}:${test.reps}`,
      test: { id: test.id, reps: test.reps },
    }
  const columnOffer = createOffer(proposeColumn(plan, test))
  // Staying is the recommended answer to this offer, so it must not suppress the offer for the trainee's own column.
  const hasStayed =
    columnOffer?.reason.type === 'promotionOutOfRange' && plan.answeredOfferKeys.includes(columnOffer.key)
  return columnOffer && !hasStayed ? columnOffer : createOffer(proposeFittedSets(plan, test))
}
