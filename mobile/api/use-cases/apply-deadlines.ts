import { findActiveSession } from '@/mobile/db/session.dao'
import { getTotalReps } from '@/mobile/domain/session/session'

import type { UnitOfWork } from '../unit-of-work'
import { commitSessionCommand } from './commit-session-command'
import { loadPlan } from './loaders'
import { observeFutureTimes } from './start-conditions'

/** `expiredSession` is the session that this call ended. */
type DeadlineReport = { expiredSession: { totalReps: number } | null }

/** Stores what time alone has changed: an expired session, an elapsed rest, or a clock that was set back. */
export const applyDeadlines = async (work: UnitOfWork): Promise<DeadlineReport> => {
  const session = await findActiveSession(work.transaction)
  const checked = session && (await commitSessionCommand(work, session, { type: 'checkDeadlines' }, work.now))
  const hasExpired = session && checked?.status !== 'inProgress'
  await observeFutureTimes(work, await loadPlan(work))
  return { expiredSession: hasExpired ? { totalReps: getTotalReps(session) } : null }
}
