import { AppError } from '../app-error'
import type { Access } from '../entitlement/entitlement'
import type { Session, SessionKind, TestKind } from '../session/session'
import { hasEndedPlanWeek } from './advancement'
import { getLock } from './lock'
import type { PlanState } from './plan-state'

export type SessionRequest = 'plan' | TestKind

type StartContext = { plan: PlanState; access: Access; lastPlanSession: Session | null; now: number }

/** The kind of session that `request` starts. Throws an `AppError` when the rules refuse it. */
export const resolveSessionKind = (
  request: SessionRequest,
  { plan, access, lastPlanSession, now }: StartContext
): SessionKind => {
  if (plan.initialTestReps === null) {
    if (request === 'initialTest') return request
    throw new AppError('testRequired', `request "${request}" needs a completed initialTest`)
  }
  if (request === 'initialTest') throw new AppError('testNotDue', 'initialTestReps is already set')
  if (request === 'weekEndTest' && !(lastPlanSession && hasEndedPlanWeek(lastPlanSession))) {
    throw new AppError('testNotDue', 'the last plan session did not end a plan week')
  }
  if (request !== 'plan') return request
  if (plan.phase === 'complete') throw new AppError('planComplete', 'phase "complete" has no session')
  if (getLock(plan.lockEndsAt, now)) throw new AppError('planLocked', 'lockEndsAt is in the future')
  if (!access.canStartPlanSession) throw new AppError('proRequired', `proStatus is "${access.proStatus}"`)
  return plan.phase === 'maintenance' ? 'maintenance' : 'day'
}
