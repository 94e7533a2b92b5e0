import { millisecondsInMinute } from 'date-fns/constants'
import { endOfISOWeek } from 'date-fns/endOfISOWeek'

import { COOLDOWN_DURATION_MS } from '../plan/cooldown'
import { SESSIONS_PER_STREAK_WEEK } from './streak'

const SESSION_ALLOWANCE_MS = 30 * millisecondsInMinute

type WeekState = { weekSessionCount: number; streakWeeks: number; cooldownEndsAt: number | null; now: number }

/**
 * The latest start of the next session that still leaves room for the week's third one, when the cooldowns leave less
 * than a day to spare. Null when the slack is a day or more or not positive, when the week is full, and when
 * `weekSessionCount` and `streakWeeks` are both 0.
 */
export const getStreakDeadline = ({ weekSessionCount, streakWeeks, cooldownEndsAt, now }: WeekState): number | null => {
  const remainingCount = SESSIONS_PER_STREAK_WEEK - weekSessionCount
  if (remainingCount <= 0 || (weekSessionCount === 0 && streakWeeks === 0)) return null
  const deadline = endOfISOWeek(now).getTime() - (remainingCount - 1) * (COOLDOWN_DURATION_MS + SESSION_ALLOWANCE_MS)
  const slackMs = deadline - (cooldownEndsAt ?? now)
  return slackMs > 0 && slackMs < COOLDOWN_DURATION_MS ? deadline : null
}
