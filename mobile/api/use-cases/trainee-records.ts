import { listBadgeAwards } from '@/mobile/db/badge.dao'
import { getTotalsBeforeSession } from '@/mobile/db/statistics.dao'
import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import type { TraineeRecords } from '@/mobile/domain/progress/trainee-records'
import type { Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'

import type { UnitOfWork } from '../unit-of-work'
import { loadWeekProgress } from './loaders'

export const loadTraineeRecords = async (work: UnitOfWork, session: Session): Promise<TraineeRecords> => {
  const { streakWeeks, weekSessionCount } = await loadWeekProgress({ ...work, now: session.startedAt })
  const fillsWeek = getKindRules(session).isPlanWorkout && weekSessionCount + 1 === SESSIONS_PER_STREAK_WEEK
  return {
    ...(await getTotalsBeforeSession(work.transaction, session.id)),
    badgeCodes: (await listBadgeAwards(work.transaction)).map(({ badgeCode }) => badgeCode),
    streakWeeksOnCompletion: streakWeeks + (fillsWeek ? 1 : 0),
  }
}
