import { getColumnDays, getRequiredReps, isGoalDay, pickPosition, type PlanDay, type Position } from '../plan/plan'
import { getFullSets, type PlanState } from '../plan/plan-state'
import { FULL_SCALE, getComfortableReps, getFittingScale } from '../plan/scaling'
import { createMoveChoice, type MoveChoice } from './offer'

export const createDayMove = (plan: PlanState, position: Position): MoveChoice =>
  createMoveChoice(plan, { ...pickPosition(position), scalePercent: FULL_SCALE })

/** The current day, scaled to `testReps`. */
export const createScaledMove = (plan: PlanState, testReps: number): MoveChoice =>
  createMoveChoice(plan, { scalePercent: getFittingScale(getFullSets(plan), testReps) })

const getFittingDays = (column: number, maxRequiredReps: number): PlanDay[] =>
  getColumnDays(column).filter(planDay => !isGoalDay(planDay) && getRequiredReps(planDay.sets) <= maxRequiredReps)

/** The latest day of `column` that needs at most `testReps`, or its first day scaled when there is none. */
export const createFittingMove = (plan: PlanState, column: number, testReps: number): MoveChoice => {
  const fittingDay = getFittingDays(column, testReps).at(-1)
  return fittingDay ? createDayMove(plan, fittingDay) : createScaledMove({ ...plan, column, week: 1, day: 1 }, testReps)
}

/** The first day of the latest week that `testReps` can start comfortably. */
export const findLatestFittingWeek = (column: number, testReps: number): PlanDay | undefined =>
  getFittingDays(column, getComfortableReps(testReps)).findLast(({ day }) => day === 1)
