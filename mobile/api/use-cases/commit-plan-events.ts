import { saveProfile } from '@/mobile/db/profile.dao'
import { applyPlanEvents, type PlanEvent } from '@/mobile/domain/plan/plan.events'
import type { Profile } from '@/mobile/domain/profile/profile'

import type { UnitOfWork } from '../unit-of-work'

/** Stores `profile` with `events` applied to its plan. */
export const commitPlanEvents = (work: UnitOfWork, profile: Profile, events: readonly PlanEvent[]): Promise<void> =>
  saveProfile(work.transaction, { ...profile, plan: applyPlanEvents(profile.plan, events) })
