import { getPlanHistory } from '@/mobile/db/plan-history.dao'
import { findProfile } from '@/mobile/db/profile.dao'
import { findActiveSession, findSessionById } from '@/mobile/db/session.dao'
import { countPlanSessions, getAllTimeTotals, getRangeTotals, listFullWeekIndexes } from '@/mobile/db/statistics.dao'
import { AppError } from '@/mobile/domain/app-error'
import { derivePlan } from '@/mobile/domain/plan/derive-plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { createProfile, type Profile } from '@/mobile/domain/profile/profile'
import type { BadgeMetrics } from '@/mobile/domain/progress/badges'
import { getCalendarPeriod } from '@/mobile/domain/progress/periods'
import { countLongestStreakWeeks, countStreakWeeks } from '@/mobile/domain/progress/streak'
import { getExpiryTime } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'
import { getWeekIndex, toLocalDate } from '@/mobile/domain/time/local-date'

import type { UnitOfWork } from '../unit-of-work'

/** The stored profile, or a new one that the first write stores. */
export const loadProfile = async ({ transaction, now, generateUuid }: UnitOfWork): Promise<Profile> =>
  (await findProfile(transaction)) ?? createProfile(generateUuid(), now)

export const loadSession = async ({ transaction }: UnitOfWork, sessionId: string): Promise<StoredSession> => {
  const session = await findSessionById(transaction, sessionId)
  if (!session) throw new AppError('sessionNotFound', 'sessionId matches no session')
  return session
}

export const loadResumableSession = async ({ transaction, now }: UnitOfWork): Promise<StoredSession | null> => {
  const session = await findActiveSession(transaction)
  return session && now <= getExpiryTime(session, now) ? session : null
}

type Streaks = { streakWeeks: number; longestStreakWeeks: number }

const loadStreaks = async ({ transaction, now }: UnitOfWork): Promise<Streaks> => {
  const fullWeekIndexes = await listFullWeekIndexes(transaction)
  return {
    streakWeeks: countStreakWeeks(fullWeekIndexes, getWeekIndex(toLocalDate(now))),
    longestStreakWeeks: countLongestStreakWeeks(fullWeekIndexes),
  }
}

export const loadBadgeMetrics = async (work: UnitOfWork): Promise<BadgeMetrics> => ({
  ...(await getAllTimeTotals(work.transaction)),
  planSessionCount: await countPlanSessions(work.transaction),
  streakWeeks: (await loadStreaks(work)).streakWeeks,
})

type WeekProgress = Streaks & { weekReps: number; weekSessionCount: number }

export const loadWeekProgress = async (work: UnitOfWork): Promise<WeekProgress> => {
  const totals = await getRangeTotals(work.transaction, getCalendarPeriod('week', 0, work.now))
  return { ...(await loadStreaks(work)), weekReps: totals.totalReps, weekSessionCount: totals.planSessionCount }
}

export const loadPlan = async ({ transaction, now }: UnitOfWork): Promise<PlanState> =>
  derivePlan(await getPlanHistory(transaction), now)
