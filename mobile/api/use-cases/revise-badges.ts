import { deleteBadgeAwards, findFirstBestSet, insertBadgeAwards } from '@/mobile/db/badge.dao'
import { BADGE_RULES, diffBadges, type BadgeAward } from '@/mobile/domain/progress/badges'

import type { UnitOfWork } from '../unit-of-work'
import { loadBadgeMetrics } from './loaders'

/** Runs `changeHistory`, then awards and withdraws the badges whose threshold it crossed. */
export const commitWithBadges = async (
  work: UnitOfWork,
  award: Omit<BadgeAward, 'badgeCode'>,
  changeHistory: () => Promise<void>
): Promise<void> => {
  const previousMetrics = await loadBadgeMetrics(work)
  await changeHistory()
  const { gained, lost } = diffBadges(previousMetrics, await loadBadgeMetrics(work))
  await deleteBadgeAwards(work.transaction, lost)
  await insertBadgeAwards(
    work.transaction,
    gained.map(badgeCode => ({ badgeCode, ...award }))
  )
}

/**
 * Gives each best-set badge whose threshold lies between `previousReps` and `reps` to the first session that earns it,
 * or withdraws it when none does.
 */
export const reassignBestSetBadges = async (
  { transaction }: UnitOfWork,
  previousReps: number,
  reps: number
): Promise<void> => {
  const [lowerReps, upperReps] = [Math.min(previousReps, reps), Math.max(previousReps, reps)]
  for (const { code: badgeCode, metric, threshold } of BADGE_RULES) {
    if (metric !== 'bestSetReps' || threshold <= lowerReps || threshold > upperReps) continue
    const award = await findFirstBestSet(transaction, threshold)
    await deleteBadgeAwards(transaction, [badgeCode])
    if (award) await insertBadgeAwards(transaction, [{ badgeCode, ...award }])
  }
}
