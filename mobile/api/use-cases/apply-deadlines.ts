import { findEntitlement, saveEntitlement } from '@/mobile/db/entitlement.dao'
import { findProfile, saveProfile } from '@/mobile/db/profile.dao'
import { getLock } from '@/mobile/domain/plan/lock'

import type { UnitOfWork } from '../unit-of-work'
import { commitActiveSessionCommand } from './commit-session-command'

/**
 * Stores what time alone has changed: an expired session or an elapsed rest. After the clock was set back, it also
 * moves the lock and the entitlement check to the present, so that neither outlasts its duration.
 */
export const applyDeadlines = async (work: UnitOfWork): Promise<void> => {
  const { transaction, now } = work
  await commitActiveSessionCommand(work, { type: 'checkDeadlines' })
  const profile = await findProfile(transaction)
  const lock = profile && getLock(profile.plan.lockEndsAt, now)
  if (lock && lock.endsAt !== profile.plan.lockEndsAt) {
    await saveProfile(transaction, { ...profile, plan: { ...profile.plan, lockEndsAt: lock.endsAt } })
  }
  const entitlement = await findEntitlement(transaction)
  if (entitlement && entitlement.lastCheckedAt > now) {
    await saveEntitlement(transaction, { ...entitlement, lastCheckedAt: now })
  }
}
