import { plural, t } from '@lingui/core/macro'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getSessionGains } from '@/mobile/domain/progress/session-gains'
import { listNewBadges } from '@/mobile/domain/progress/trainee-records'
import { getBestSetReps, getTotalReps, isRoundEnd, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { getBadgeNames } from '@/mobile/text/badge-names'

import type { WorkoutInput } from '../workout-state'
import type { Sentence } from './feedback'

const listOutcomeSentences = (session: Session): Sentence[] => {
  const repsSentence = plural({ repCount: getTotalReps(session) }, { one: '# rep.', other: '# reps.' })
  const { isPlanWorkout, isTest } = getKindRules(session)
  if (!isPlanWorkout || isRoundEnd(session)) return [isTest ? t`Test finished.` : t`Set finished.`, repsSentence]
  return [
    t`Workout finished.`,
    repsSentence,
    session.passed ? t`Day passed.` : t`Not passed this time. Repeating a day is normal.`,
  ]
}

/** What is said when a session is completed. */
export const listResultSentences = ({ session, records }: WorkoutInput): Sentence[] => {
  const bestSetReps = getBestSetReps(session)
  if (bestSetReps >= GOAL_REPS && records.bestSetReps < GOAL_REPS) {
    return [
      plural(bestSetReps, { one: '# sit-up in a row.', other: '# sit-ups in a row.' }),
      t`You’ve reached the goal, and your plan is complete.`,
      t`Congratulations!`,
    ]
  }
  const { newBestSetReps, newLevel } = getSessionGains(session, records)
  const badgeNames = listNewBadges(session, records).map(code => getBadgeNames()[code])
  const badgeList = badgeNames.join(', ')
  return [
    ...listOutcomeSentences(session),
    newBestSetReps !== null &&
      (session.sets.length > 1 ? t`Your new record is ${newBestSetReps}.` : t`That’s a new record.`),
    badgeNames.length > 0 &&
      plural(
        { badgeCount: badgeNames.length },
        { one: `You’ve earned a badge: ${badgeList}.`, other: `You’ve earned # badges: ${badgeList}.` }
      ),
    newLevel !== null && t`You’re now level ${newLevel}.`,
  ]
}
