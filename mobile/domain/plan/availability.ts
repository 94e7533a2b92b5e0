import type { Access } from '../entitlement/entitlement'
import { getLock } from './lock'
import type { PlanState } from './plan-state'

/** A condition that prevents plan sessions until the trainee acts. */
export type PlanBlocker = 'testRequired' | 'planComplete' | 'proRequired'

/** All that decides whether a plan session can start, now or at a later time. */
export type StartConditions = { blocker: PlanBlocker | null; lockEndsAt: number | null }

export type Availability = PlanBlocker | 'done' | 'restDay' | 'ready'

export const findPlanBlocker = (plan: PlanState, access: Access): PlanBlocker | null => {
  if (plan.initialTestReps === null) return 'testRequired'
  if (plan.phase === 'complete') return 'planComplete'
  return access.canStartPlanSession ? null : 'proRequired'
}

/** The one rule for Today, Start, reminders and widgets. The lock after the last free workout precedes the paywall. */
export const getAvailability = ({ blocker, lockEndsAt }: StartConditions, time: number): Availability =>
  blocker && blocker !== 'proRequired' ? blocker : (getLock(lockEndsAt, time)?.status ?? blocker ?? 'ready')
