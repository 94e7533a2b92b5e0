import { findEntitlement, saveEntitlement } from '@/mobile/db/entitlement.dao'
import { findObservationTime, replaceFutureTimes, saveObservationTime } from '@/mobile/db/future-time.dao'
import { getAccess, type Access, type BillingEntitlement } from '@/mobile/domain/entitlement/entitlement'
import { findPlanBlocker, type StartConditions } from '@/mobile/domain/plan/availability'
import { COOLDOWN_DURATION_MS } from '@/mobile/domain/plan/cooldown'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { Profile } from '@/mobile/domain/profile/profile'

import type { UnitOfWork } from '../unit-of-work'
import { loadPlan } from './loaders'

// The cooldown and the entitlement cache each last a fixed duration from a stored time. When that time is ahead of the
// clock, either can be the wrong one. The duration then runs from when this was first observed, and the stored time
// applies again once the clock has reached it.

const getCooldownStartTime = ({ cooldownEndsAt }: PlanState): number | null =>
  cooldownEndsAt === null ? null : cooldownEndsAt - COOLDOWN_DURATION_MS

const loadEffectiveTime = async ({ transaction, now }: UnitOfWork, storedTime: number): Promise<number> =>
  storedTime <= now ? storedTime : Math.min(now, (await findObservationTime(transaction, storedTime)) ?? now)

export const observeFutureTimes = async ({ transaction, now }: UnitOfWork, plan: PlanState): Promise<void> => {
  const storedTimes = [getCooldownStartTime(plan), (await findEntitlement(transaction))?.lastCheckedAt]
  const times = storedTimes.flatMap(time => (time && time > now ? time : []))
  await replaceFutureTimes(transaction, times, now)
}

/** `lastCheckedAt` never decreases, so a check while the clock is behind cannot expire the cache after its correction. */
export const cacheEntitlement = async (
  { transaction, now }: UnitOfWork,
  entitlement: BillingEntitlement
): Promise<void> => {
  const lastCheckedAt = Math.max(now, (await findEntitlement(transaction))?.lastCheckedAt ?? now)
  await saveEntitlement(transaction, { ...entitlement, lastCheckedAt })
  if (lastCheckedAt > now) await saveObservationTime(transaction, lastCheckedAt, now)
}

const loadAccess = async (work: UnitOfWork, { freeWorkoutsUsed }: Profile): Promise<Access> => {
  const cached = await findEntitlement(work.transaction)
  const entitlement = cached && { ...cached, lastCheckedAt: await loadEffectiveTime(work, cached.lastCheckedAt) }
  return getAccess(entitlement, freeWorkoutsUsed, work.now)
}

export const loadStartConditions = async (
  work: UnitOfWork,
  profile: Profile
): Promise<StartConditions & { plan: PlanState; access: Access }> => {
  const plan = await loadPlan(work)
  const access = await loadAccess(work, profile)
  const cooldownStartTime = getCooldownStartTime(plan)
  return {
    plan,
    access,
    blocker: findPlanBlocker(plan, access),
    cooldownEndsAt:
      cooldownStartTime === null ? null : (await loadEffectiveTime(work, cooldownStartTime)) + COOLDOWN_DURATION_MS,
  }
}
