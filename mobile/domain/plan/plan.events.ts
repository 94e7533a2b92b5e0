import { match } from 'ts-pattern'

import { getColumnForTest } from './plan'
import type { Assignment, PlanState } from './plan-state'
import { FULL_SCALE } from './scaling'

/** More than the number of offers that can be due at one time. */
const MAX_ANSWERED_OFFER_KEYS = 8

type PassPayload = { assignment: Assignment; positionId: string; lockEndsAt: number }

export type PlanEvent =
  | { type: 'TraineePlaced'; payload: { testReps: number; positionId: string } }
  | { type: 'DayPassed'; payload: PassPayload }
  | { type: 'ScaledDayPassed'; payload: PassPayload }
  | { type: 'GoalReached'; payload: { positionId: string } }
  | {
      type: 'ResultReverted'
      payload: { assignment: Assignment; positionId: string; phase: PlanState['phase']; lockEndsAt: number | null }
    }
  | { type: 'AssignmentChanged'; payload: { assignment: Assignment; positionId: string } }
  | { type: 'MaintenanceStarted'; payload: { positionId: string } }
  | { type: 'PlanReset'; payload: { positionId: string } }
  | { type: 'OfferAnswered'; payload: { offerKey: string } }

const FIRST_DAY = { week: 1, day: 1, scalePercent: FULL_SCALE, phase: 'training' } as const

const getChanges = (plan: PlanState, event: PlanEvent): Partial<PlanState> =>
  match(event)
    .returnType<Partial<PlanState>>()
    .with({ type: 'TraineePlaced' }, ({ payload: { testReps, positionId } }) => ({
      ...FIRST_DAY,
      column: getColumnForTest(testReps),
      initialTestReps: testReps,
      positionId,
    }))
    .with(
      { type: 'DayPassed' },
      { type: 'ScaledDayPassed' },
      { type: 'ResultReverted' },
      { type: 'AssignmentChanged' },
      ({ payload: { assignment, ...changes } }) => ({ ...assignment, ...changes })
    )
    .with({ type: 'GoalReached' }, ({ payload }) => ({ ...payload, phase: 'complete', scalePercent: FULL_SCALE }))
    .with({ type: 'MaintenanceStarted' }, ({ payload }) => ({ ...payload, phase: 'maintenance' }))
    .with({ type: 'PlanReset' }, ({ payload }) => ({ ...payload, ...FIRST_DAY }))
    .with({ type: 'OfferAnswered' }, ({ payload }) => ({
      answeredOfferKeys: [...plan.answeredOfferKeys, payload.offerKey].slice(-MAX_ANSWERED_OFFER_KEYS),
    }))
    .exhaustive()

export const applyPlanEvents = (plan: PlanState, events: readonly PlanEvent[]): PlanState =>
  events.reduce((state, event) => ({ ...state, ...getChanges(state, event) }), plan)
