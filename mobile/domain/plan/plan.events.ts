import { match } from 'ts-pattern'

import { getKindRules } from '../session/session-kinds'
import {
  createFit,
  fitAfterBreak,
  fitAfterExtraSet,
  fitAfterFailure,
  fitAfterRetest,
  fitAfterWeekEndTest,
  removeBounds,
  type Attempt,
} from './fitted-sets'
import { getColumnForTest, isSamePosition, type Position } from './plan'
import { findAbsence, type PlanState, type TestResult } from './plan-state'
import { applyBaseline, type Baseline } from './version-1'

/** Enough for `findAbsence` to skip sessions with a wrong date. */
export const RECENT_ACTIVITY_COUNT = 3

export type DayAfterPass = Position & Pick<PlanState, 'round' | 'endedWeek'>

/** All of the plan that a pass determines by itself. A maintenance pass leaves the day unchanged. */
type PassOutcome = Pick<PlanState, 'isFitted' | 'fit' | 'cooldownEndsAt'> & Partial<DayAfterPass>

export type PlanEvent =
  | { type: 'TimePassed'; time: number }
  | { type: 'SessionEnded'; sessionId: string; endedAt: number }
  | { type: 'SessionPassed'; sequence: number; outcome: PassOutcome }
  | { type: 'SessionFailed'; sequence: number; position: Position; isRoundEnd: boolean; attempt: Attempt }
  | { type: 'TestTaken'; test: TestResult }
  | { type: 'ExtraSetDone'; reps: number }
  | { type: 'GoalReached' }
  | { type: 'TraineePlaced'; testReps: number }
  | { type: 'PositionChosen'; sequence: number; position: Position }
  | { type: 'SizingChosen'; sequence: number; isFitted: boolean }
  | { type: 'MaintenanceStarted'; sequence: number }
  | { type: 'PlanReset'; sequence: number }
  | { type: 'BaselineAdopted'; baseline: Baseline }
  | { type: 'ChoiceMade'; createdAt: number; offerKeys: string[] }

/** Week 1 Day 1 of the round after `round`, in the column of the all-out set that ended it. */
export const getNextRound = (round: number, allOutReps: number): Position & { round: number } => ({
  column: getColumnForTest(allOutReps),
  week: 1,
  day: 1,
  round: round + 1,
})

const getAnchorChanges = (sequence: number): Partial<PlanState> => ({ anchorSequence: sequence, failureCount: 0 })

const getFailureChanges = (
  plan: PlanState,
  { sequence, position, isRoundEnd, attempt }: Extract<PlanEvent, { type: 'SessionFailed' }>
): Partial<PlanState> => {
  const changes = { fit: fitAfterFailure(plan.fit, attempt), latestTest: null, endedWeek: null }
  // A correction or a deletion can move the plan away from the day that was failed.
  if (!isSamePosition(plan, position)) return changes
  return isRoundEnd
    ? { ...changes, ...getAnchorChanges(sequence), ...getNextRound(plan.round, Math.max(...attempt.setReps)) }
    : { ...changes, failureCount: plan.failureCount + 1 }
}

const getFitAfterTest = ({ fit, isFitted }: PlanState, { kind, reps }: TestResult): PlanState['fit'] => {
  if (!isFitted) return createFit(reps)
  return getKindRules({ kind }).testEffect === 'adjust' ? fitAfterWeekEndTest(fit, reps) : fitAfterRetest(fit, reps)
}

const getChanges = (plan: PlanState, event: PlanEvent): Partial<PlanState> =>
  match(event)
    .returnType<Partial<PlanState>>()
    .with({ type: 'TimePassed' }, ({ time }) => ({
      fit: fitAfterBreak(plan.fit, findAbsence(plan, time)?.dayCount ?? 0),
    }))
    .with({ type: 'SessionEnded' }, ({ sessionId, endedAt }) => ({
      recentActivity: [...plan.recentActivity, { sessionId, endedAt }].slice(-RECENT_ACTIVITY_COUNT),
    }))
    .with({ type: 'SessionPassed' }, ({ sequence, outcome }) => ({
      ...getAnchorChanges(sequence),
      latestTest: null,
      endedWeek: null,
      answeredOfferKeys: [],
      lastChoiceAt: null,
      ...outcome,
    }))
    .with({ type: 'SessionFailed' }, failureEvent => getFailureChanges(plan, failureEvent))
    .with({ type: 'TestTaken' }, ({ test }) => ({ latestTest: test, fit: getFitAfterTest(plan, test) }))
    .with({ type: 'ExtraSetDone' }, ({ reps }) => ({ fit: fitAfterExtraSet(plan.fit, reps) }))
    .with({ type: 'GoalReached' }, () => (plan.phase === 'training' ? { phase: 'complete' } : {}))
    .with({ type: 'TraineePlaced' }, ({ testReps }) => ({
      column: getColumnForTest(testReps),
      initialTestReps: testReps,
      fit: createFit(testReps),
    }))
    .with({ type: 'PositionChosen' }, ({ sequence, position }) => ({ ...getAnchorChanges(sequence), ...position }))
    .with({ type: 'SizingChosen' }, ({ sequence, isFitted }) => ({ ...getAnchorChanges(sequence), isFitted }))
    .with({ type: 'MaintenanceStarted' }, ({ sequence }) =>
      plan.phase === 'complete'
        ? { ...getAnchorChanges(sequence), phase: 'maintenance', endedWeek: null, fit: removeBounds(plan.fit) }
        : {}
    )
    .with({ type: 'PlanReset' }, ({ sequence }) => ({
      ...getAnchorChanges(sequence),
      week: 1,
      day: 1,
      round: 1,
      phase: 'training',
      endedWeek: null,
      fit: plan.phase === 'training' ? plan.fit : removeBounds(plan.fit),
    }))
    .with({ type: 'BaselineAdopted' }, ({ baseline }) => applyBaseline(plan, baseline))
    .with({ type: 'ChoiceMade' }, ({ createdAt, offerKeys }) => ({
      lastChoiceAt: createdAt,
      answeredOfferKeys: [...plan.answeredOfferKeys, ...offerKeys],
    }))
    .exhaustive()

export const applyPlanEvents = (plan: PlanState, events: readonly PlanEvent[]): PlanState =>
  events.reduce((state, event) => ({ ...state, ...getChanges(state, event) }), plan)
