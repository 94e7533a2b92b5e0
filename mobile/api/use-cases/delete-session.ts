import { savePlacementResult } from '@/mobile/db/choice.dao'
import { insertHealthRemoval } from '@/mobile/db/health.dao'
import { getPlanHistory } from '@/mobile/db/plan-history.dao'
import { deleteSession } from '@/mobile/db/session.dao'
import { derivePlan } from '@/mobile/domain/plan/derive-plan'
import { GOAL_REPS, isSamePosition } from '@/mobile/domain/plan/plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { getBestSetReps } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { UnitOfWork } from '../unit-of-work'
import { loadPlan } from './loaders'
import { reassignBestSetBadges } from './revise-badges'

export const commitSessionDeletion = async (work: UnitOfWork, session: StoredSession): Promise<void> => {
  const bestSetReps = getBestSetReps(session)
  await deleteSession(work.transaction, session.id)
  await savePlacementResult(work.transaction, session.id, bestSetReps)
  // Of all badges, only the goal's follows a deletion.
  if (bestSetReps >= GOAL_REPS) await reassignBestSetBadges(work, bestSetReps, GOAL_REPS - 1)
  // A write that is pending or marked failed can still have reached the health store.
  if (session.health.state !== 'off') await insertHealthRemoval(work.transaction, session.id)
}

/** The plan that `commitSessionDeletion` would leave, or null when its day, phase and sizing would stay. */
export const loadPlanAfterDeletion = async (work: UnitOfWork, session: StoredSession): Promise<PlanState | null> => {
  const { sessions, choices } = await getPlanHistory(work.transaction, session.sequence)
  const test = { id: session.id, reps: getBestSetReps(session) }
  const keptChoices = choices.map(choice =>
    choice.type === 'placement' && choice.test.id === test.id ? { ...choice, test } : choice
  )
  const [plan, nextPlan] = [await loadPlan(work), derivePlan({ sessions, choices: keptChoices }, work.now)]
  const isUnchanged =
    isSamePosition(plan, nextPlan) && plan.phase === nextPlan.phase && plan.isFitted === nextPlan.isFitted
  return isUnchanged ? null : nextPlan
}
