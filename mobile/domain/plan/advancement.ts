import { getBestSetReps, getEndTime, getSetReps, isPassedPlanSession, type Session } from '../session/session'
import { LOCK_DURATION_MS } from './lock'
import { DAYS_PER_WEEK, getNextPosition, getPlanSets, GOAL_REPS, pickPosition } from './plan'
import { MAINTENANCE_SETS, pickAssignment, type PlanState } from './plan-state'
import { applyPlanEvents, type PlanEvent } from './plan.events'
import { FULL_SCALE, getRaisedScale } from './scaling'

export const getUnscaledSets = (session: Session): readonly number[] =>
  session.kind === 'maintenance' ? MAINTENANCE_SETS : getPlanSets(session)

/** True also for a scaled session whose reps met the unscaled targets. */
const isPassedInFull = (session: Session): boolean =>
  isPassedPlanSession(session) &&
  getUnscaledSets(session).every((targetReps, index) => (session.sets[index]?.actualReps ?? 0) >= targetReps)

export const hasEndedPlanWeek = (session: Session): boolean =>
  session.kind === 'day' && session.day === DAYS_PER_WEEK && isPassedInFull(session)

const createPassEvent = (session: Session): PlanEvent => {
  const payload = { positionId: session.id, lockEndsAt: getEndTime(session) + LOCK_DURATION_MS }
  if (!isPassedInFull(session)) {
    const scalePercent = getRaisedScale(getUnscaledSets(session), session.scalePercent, getSetReps(session))
    return { type: 'ScaledDayPassed', payload: { ...payload, assignment: { ...pickPosition(session), scalePercent } } }
  }
  const position = session.kind === 'maintenance' ? pickPosition(session) : getNextPosition(session)
  return { type: 'DayPassed', payload: { ...payload, assignment: { ...position, scalePercent: FULL_SCALE } } }
}

const decideGoalEvents = (plan: PlanState, session: Session): PlanEvent[] =>
  plan.phase === 'training' && getBestSetReps(session) >= GOAL_REPS
    ? [{ type: 'GoalReached', payload: { positionId: session.id } }]
    : []

/** What a completed or abandoned `session` does to the plan. */
export const decideResultEvents = (plan: PlanState, session: Session): PlanEvent[] => {
  const goalEvents = decideGoalEvents(plan, session)
  // `initialTestReps` is already set when the test that placed the trainee is being corrected.
  const hasResult = session.status === 'completed' || goalEvents.length > 0 || plan.initialTestReps !== null
  if (session.kind === 'initialTest' && hasResult) {
    const payload = { testReps: getBestSetReps(session), positionId: session.id }
    return [{ type: 'TraineePlaced', payload }, ...goalEvents]
  }
  return isPassedPlanSession(session) ? [createPassEvent(session), ...goalEvents] : goalEvents
}

/** Undoes the result of `session`, unless the position has changed since. */
const decideRevertEvents = (plan: PlanState, session: Session): PlanEvent[] => {
  if (plan.positionId !== session.id) return []
  const payload = {
    assignment: pickAssignment(session),
    positionId: session.positionId,
    phase: session.kind === 'maintenance' ? 'maintenance' : 'training',
    lockEndsAt: isPassedPlanSession(session) ? null : plan.lockEndsAt,
  } as const
  return [{ type: 'ResultReverted', payload }]
}

export const decideDeletionEvents = (plan: PlanState, session: Session): PlanEvent[] =>
  isPassedPlanSession(session) ? decideRevertEvents(plan, session) : []

/** Replaces the result of `original` by that of `corrected`. A position that has changed since is kept. */
export const decideCorrectionEvents = (plan: PlanState, original: Session, corrected: Session): PlanEvent[] => {
  const revertEvents = decideRevertEvents(plan, original)
  const revertedPlan = applyPlanEvents(plan, revertEvents)
  if (revertedPlan.positionId === original.positionId) {
    return [...revertEvents, ...decideResultEvents(revertedPlan, corrected)]
  }
  // A goal that `original` had already reached must not complete a plan that was reset since.
  return getBestSetReps(original) < GOAL_REPS ? decideGoalEvents(plan, corrected) : []
}
