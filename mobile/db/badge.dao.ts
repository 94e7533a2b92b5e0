import { inArray, sql } from 'drizzle-orm'

import type { BadgeAward, BadgeCode } from '@/mobile/domain/progress/badges'

import type { Transaction } from './database'
import { badgeAwards, IS_IN_PROGRESS, sessions } from './schema'

export const listBadgeAwards = (transaction: Transaction): Promise<BadgeAward[]> =>
  transaction.select().from(badgeAwards)

/** A badge that is already awarded keeps its date and session. */
export const insertBadgeAwards = async (transaction: Transaction, awards: BadgeAward[]): Promise<void> => {
  if (awards.length > 0) await transaction.insert(badgeAwards).values(awards).onConflictDoNothing()
}

export const deleteBadgeAwards = async (transaction: Transaction, badgeCodes: BadgeCode[]): Promise<void> => {
  if (badgeCodes.length > 0) await transaction.delete(badgeAwards).where(inArray(badgeAwards.badgeCode, badgeCodes))
}

/** The first closed session whose best set is `minReps` or more. */
export const findFirstBestSet = async (
  transaction: Transaction,
  minReps: number
): Promise<Omit<BadgeAward, 'badgeCode'> | null> => {
  const condition = sql`sequence = (
    select min(sequence) from sessions indexed by sessions_by_reps
    where best_set_reps >= ${minReps} and sequence is not (select sequence from sessions where ${IS_IN_PROGRESS}))`
  const columns = { sessionId: sessions.id, earnedAt: sql<number>`${sessions.endedAt}` }
  return (await transaction.select(columns).from(sessions).where(condition).get()) ?? null
}
