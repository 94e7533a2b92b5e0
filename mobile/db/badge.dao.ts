import { and, eq, inArray } from 'drizzle-orm'

import type { BadgeAward, BadgeCode } from '@/mobile/domain/progress/badges'

import type { Transaction } from './database'
import { badgeAwards } from './schema'

export const listBadgeAwards = (transaction: Transaction): Promise<BadgeAward[]> =>
  transaction.select().from(badgeAwards)

/** A badge that is already awarded keeps its date and session. */
export const insertBadgeAwards = async (transaction: Transaction, awards: BadgeAward[]): Promise<void> => {
  if (awards.length > 0) await transaction.insert(badgeAwards).values(awards).onConflictDoNothing()
}

export const deleteBadgeAwards = async (
  transaction: Transaction,
  sessionId: string,
  badgeCodes: BadgeCode[]
): Promise<void> => {
  if (badgeCodes.length === 0) return
  await transaction
    .delete(badgeAwards)
    .where(and(eq(badgeAwards.sessionId, sessionId), inArray(badgeAwards.badgeCode, badgeCodes)))
}

/** Whichever session earned them. */
export const withdrawBadgeAwards = async (transaction: Transaction, badgeCodes: BadgeCode[]): Promise<void> => {
  if (badgeCodes.length > 0) await transaction.delete(badgeAwards).where(inArray(badgeAwards.badgeCode, badgeCodes))
}
