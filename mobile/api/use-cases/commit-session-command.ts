import { deleteBadgeAwards, insertBadgeAwards } from '@/mobile/db/badge.dao'
import { saveHealthSync } from '@/mobile/db/health.dao'
import { findActiveSession, updateSession } from '@/mobile/db/session.dao'
import { consumeFreeWorkout } from '@/mobile/domain/entitlement/entitlement'
import { canHaveHealthSample } from '@/mobile/domain/health/health-span'
import { queueHealthWrite, reviseHealthSync } from '@/mobile/domain/health/health-sync'
import { decideCorrectionEvents, decideResultEvents } from '@/mobile/domain/plan/advancement'
import { diffBadges, listQualifiedBadges, type BadgeCode } from '@/mobile/domain/progress/badges'
import { getEndTime, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { executeSessionCommand, type SessionCommand } from '@/mobile/domain/session/session.commands'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { UnitOfWork } from '../unit-of-work'
import { commitPlanEvents } from './commit-plan-events'
import { loadBadgeMetrics, loadProfile } from './loaders'

const awardBadges = (work: UnitOfWork, session: Session, badgeCodes: BadgeCode[]): Promise<void> =>
  insertBadgeAwards(
    work.transaction,
    badgeCodes.map(badgeCode => ({ badgeCode, earnedAt: getEndTime(session), sessionId: session.id }))
  )

const commitClosure = async (work: UnitOfWork, stored: StoredSession, closed: Session): Promise<void> => {
  await updateSession(work.transaction, stored, closed)
  const profile = await loadProfile(work)
  const { isPlanWorkout } = getKindRules(closed)
  const isCompleted = closed.status === 'completed'
  const freeWorkoutsUsed =
    isCompleted && isPlanWorkout ? consumeFreeWorkout(profile.freeWorkoutsUsed) : profile.freeWorkoutsUsed
  await commitPlanEvents(work, { ...profile, freeWorkoutsUsed }, decideResultEvents(profile.plan, closed))
  await awardBadges(work, closed, listQualifiedBadges(await loadBadgeMetrics(work)))
  if (canHaveHealthSample(closed) && profile.healthSyncEnabled) {
    await saveHealthSync(work.transaction, stored.id, queueHealthWrite(stored.health, work.now))
  }
}

const commitCorrection = async (work: UnitOfWork, stored: StoredSession, corrected: Session): Promise<void> => {
  const previousMetrics = await loadBadgeMetrics(work)
  await updateSession(work.transaction, stored, corrected)
  const profile = await loadProfile(work)
  await commitPlanEvents(work, profile, decideCorrectionEvents(profile.plan, stored, corrected))
  const { gained, lost } = diffBadges(previousMetrics, await loadBadgeMetrics(work))
  await deleteBadgeAwards(work.transaction, stored.id, lost)
  await awardBadges(work, corrected, gained)
  await saveHealthSync(work.transaction, stored.id, reviseHealthSync(stored.health, work.now))
}

/** Runs `command` at `occurredAt` and stores its events with all that follows from them. */
export const commitSessionCommand = async (
  work: UnitOfWork,
  stored: StoredSession,
  command: SessionCommand,
  occurredAt: number
): Promise<Session> => {
  const { session, events } = executeSessionCommand(stored, command, occurredAt)
  if (events.length === 0) return session
  if (stored.status !== 'inProgress') await commitCorrection(work, stored, session)
  else if (session.status !== 'inProgress') await commitClosure(work, stored, session)
  else await updateSession(work.transaction, stored, session)
  return session
}

/** Runs `command` on the session in progress, if any, and returns it if it is still in progress. */
export const commitActiveSessionCommand = async (
  work: UnitOfWork,
  command: SessionCommand
): Promise<Session | null> => {
  const stored = await findActiveSession(work.transaction)
  const session = stored && (await commitSessionCommand(work, stored, command, work.now))
  return session?.status === 'inProgress' ? session : null
}
