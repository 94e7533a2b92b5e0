import { getBestSetReps, getTotalReps, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { listQualifiedBadges, type BadgeCode } from './badges'

/** Where the trainee stood before a session that is still in progress. */
export type TraineeRecords = {
  totalReps: number
  bestSetReps: number
  badgeCodes: BadgeCode[]
  /** The streak that completing the session would give. */
  streakWeeksOnCompletion: number
}

/** The badges that the completed `session` earns. */
export const listNewBadges = (session: Session, records: TraineeRecords): BadgeCode[] =>
  listQualifiedBadges({
    totalReps: records.totalReps + getTotalReps(session),
    bestSetReps: Math.max(records.bestSetReps, getBestSetReps(session)),
    planSessionCount: getKindRules(session).isPlanWorkout ? 1 : 0,
    streakWeeks: records.streakWeeksOnCompletion,
  }).filter(code => !records.badgeCodes.includes(code))
