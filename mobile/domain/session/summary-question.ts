import { canHaveHealthSample } from '../health/health-span'
import type { PlanState } from '../plan/plan-state'
import { hasStoppedAtMinimum, isCompletedPlanSession, type Session } from './session'

export type SummaryQuestion = 'schedule' | 'effort' | 'health'

type QuestionState = {
  plan: PlanState
  isFirstWorkout: boolean
  isScheduleAnswered: boolean
  isHealthAnswered: boolean
}

/** True when the effort of `session` adjusts the next sets of `plan`. */
export const canRateEffort = (session: Session, plan: PlanState): boolean =>
  session.sizing === 'fitted' && plan.isFitted && plan.phase !== 'complete' && hasStoppedAtMinimum(session)

/** The one unanswered question of a completed workout's summary. A complete plan has its own offer instead. */
export const findDueQuestion = (session: Session, state: QuestionState): SummaryQuestion | null => {
  if (!isCompletedPlanSession(session) || state.plan.phase === 'complete') return null
  if (state.isFirstWorkout && !state.isScheduleAnswered) return 'schedule'
  if (canRateEffort(session, state.plan) && session.effort === null) return 'effort'
  return !state.isHealthAnswered && canHaveHealthSample(session) ? 'health' : null
}
