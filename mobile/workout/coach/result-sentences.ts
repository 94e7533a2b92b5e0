import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getSessionGains } from '@/mobile/domain/progress/session-gains'
import { listNewBadges } from '@/mobile/domain/progress/trainee-records'
import { getBestSetReps, getTotalReps, isRoundEnd, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { BADGE_NAMES } from '@/mobile/text/badge-names'
import { formatCount } from '@/mobile/text/locale-format'

import type { WorkoutInput } from '../workout-state'
import type { Sentence } from './feedback'

const describeOutcome = (session: Session): string => {
  const reps = formatCount(getTotalReps(session), 'rep')
  const { isPlanWorkout, isTest } = getKindRules(session)
  if (!isPlanWorkout || isRoundEnd(session)) return isTest ? `Test finished. ${reps}.` : `Set finished. ${reps}.`
  return session.passed
    ? `Workout finished. ${reps}. Day passed.`
    : `Workout finished. ${reps}. Not passed this time. Repeating a day is normal.`
}

/** What is said when a session is completed. */
export const listResultSentences = ({ session, records }: WorkoutInput): Sentence[] => {
  const bestSetReps = getBestSetReps(session)
  if (bestSetReps >= GOAL_REPS && records.bestSetReps < GOAL_REPS) {
    return [
      `${bestSetReps} sit-ups in a row.`,
      'You’ve reached the goal, and your plan is complete.',
      'Congratulations!',
    ]
  }
  const { newBestSetReps, newLevel } = getSessionGains(session, records)
  const badgeNames = listNewBadges(session, records).map(code => BADGE_NAMES[code])
  return [
    describeOutcome(session),
    newBestSetReps !== null &&
      (session.sets.length > 1 ? `Your new record is ${newBestSetReps}.` : 'That’s a new record.'),
    badgeNames.length === 1 && `You’ve earned a badge: ${badgeNames[0]}.`,
    badgeNames.length > 1 && `You’ve earned ${badgeNames.length} badges: ${badgeNames.join(', ')}.`,
    newLevel !== null && `You’re now level ${newLevel}.`,
  ]
}
