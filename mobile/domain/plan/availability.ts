import type { Access } from '../entitlement/entitlement'
import { getCooldown } from './cooldown'
import type { PlanState } from './plan-state'

/** A condition that prevents plan sessions until the trainee acts. */
export type PlanBlocker = 'testRequired' | 'planComplete' | 'proRequired'

/** All that decides whether a plan session can start, now or at a later time. */
export type StartConditions = { blocker: PlanBlocker | null; cooldownEndsAt: number | null }

export type Availability = PlanBlocker | 'done' | 'restDay' | 'ready'

export const findPlanBlocker = (plan: PlanState, access: Access): PlanBlocker | null => {
  if (plan.initialTestReps === null) return 'testRequired'
  if (plan.phase === 'complete') return 'planComplete'
  return access.canStartPlanSession ? null : 'proRequired'
}

/** The one rule for Today, Start, reminders and widgets. A running cooldown takes precedence over `proRequired`. */
export const getAvailability = ({ blocker, cooldownEndsAt }: StartConditions, time: number): Availability => {
  if (blocker && blocker !== 'proRequired') return blocker
  return getCooldown(cooldownEndsAt, time)?.status ?? blocker ?? 'ready'
}
