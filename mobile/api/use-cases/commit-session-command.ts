import { insertBadgeAwards } from '@/mobile/db/badge.dao'
import { appendChoice } from '@/mobile/db/choice.dao'
import { saveHealthSync } from '@/mobile/db/health.dao'
import { saveProfile } from '@/mobile/db/profile.dao'
import { findActiveSession, updateSession } from '@/mobile/db/session.dao'
import { consumeFreeWorkout } from '@/mobile/domain/entitlement/entitlement'
import { canHaveHealthSample } from '@/mobile/domain/health/health-span'
import { queueHealthWrite, reviseHealthSync } from '@/mobile/domain/health/health-sync'
import { decidePlacement } from '@/mobile/domain/plan/plan-choice'
import { listQualifiedBadges, type BadgeAward } from '@/mobile/domain/progress/badges'
import { getBestSetReps, getEndTime, isCompletedPlanSession, type Session } from '@/mobile/domain/session/session'
import { executeSessionCommand, type SessionCommand } from '@/mobile/domain/session/session.commands'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { UnitOfWork } from '../unit-of-work'
import { loadBadgeMetrics, loadProfile } from './loaders'
import { commitWithBadges, reassignBestSetBadges } from './revise-badges'

const createAward = (session: Session): Omit<BadgeAward, 'badgeCode'> => ({
  earnedAt: getEndTime(session),
  sessionId: session.id,
})

const commitClosure = async (work: UnitOfWork, stored: StoredSession, closed: Session): Promise<void> => {
  await updateSession(work.transaction, stored, closed)
  const profile = await loadProfile(work)
  const freeWorkoutsUsed = isCompletedPlanSession(closed)
    ? consumeFreeWorkout(profile.freeWorkoutsUsed)
    : profile.freeWorkoutsUsed
  await saveProfile(work.transaction, { ...profile, freeWorkoutsUsed })
  const placement = decidePlacement(closed)
  if (placement) await appendChoice(work.transaction, placement, getEndTime(closed))
  const badgeCodes = listQualifiedBadges(await loadBadgeMetrics(work))
  await insertBadgeAwards(
    work.transaction,
    badgeCodes.map(badgeCode => ({ badgeCode, ...createAward(closed) }))
  )
  if (canHaveHealthSample(closed) && profile.healthSyncEnabled) {
    await saveHealthSync(work.transaction, stored.id, queueHealthWrite(stored.health, work.now))
  }
}

const commitCorrection = async (work: UnitOfWork, stored: StoredSession, corrected: Session): Promise<void> => {
  await commitWithBadges(work, createAward(corrected), () => updateSession(work.transaction, stored, corrected))
  await reassignBestSetBadges(work, getBestSetReps(stored), getBestSetReps(corrected))
  await saveHealthSync(work.transaction, stored.id, reviseHealthSync(stored.health, work.now))
}

/** Runs `command` at `occurredAt`, and stores the resulting session and every record that depends on it. */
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
