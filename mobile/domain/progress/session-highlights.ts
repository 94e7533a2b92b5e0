import { GOAL_REPS } from '../plan/plan'
import { getBestSetReps, getTotalReps, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { BADGE_RULES, type BadgeCode } from './badges'
import { findNewMilestone } from './milestones'
import { getSessionGains, type EarlierTotals } from './session-gains'

/** A milestone is a record that reaches one, and the goal is the last milestone. */
type BestSetHighlight = {
  type: 'bestSet'
  reps: number
  /** 0 when the very first set reaches the goal. */
  previousReps: number
  milestoneReps: number | null
}

type AwardHighlight = { type: 'badge'; code: BadgeCode } | { type: 'level'; level: number }

export type Highlight = BestSetHighlight | AwardHighlight

/** What `session` achieved, best first: its record, its badges from the hardest down, then its level. */
export const listHighlights = (
  session: Session,
  earlier: EarlierTotals,
  badgeCodes: readonly BadgeCode[]
): Highlight[] => {
  const { newBestSetReps, newLevel } = getSessionGains(session, earlier)
  const reps = getBestSetReps(session)
  const milestoneReps = findNewMilestone(earlier.bestSetReps, reps)
  const highlights = BADGE_RULES.filter(({ code }) => badgeCodes.includes(code))
    .map(({ code }): Highlight => ({ type: 'badge', code }))
    .reverse()
  if (newBestSetReps !== null || milestoneReps === GOAL_REPS) {
    highlights.unshift({ type: 'bestSet', reps, previousReps: earlier.bestSetReps, milestoneReps })
  }
  if (newLevel !== null) highlights.push({ type: 'level', level: newLevel })
  return highlights
}

/**
 * The change in total reps from `previous`, the completed session of the same type before `session`. Null when they
 * are not comparable: an unfinished session, an extra set, or one all-out set against five sets.
 */
export const getRepChange = (session: Session, previous: Session | null): number | null => {
  const { isPlanWorkout, isTest } = getKindRules(session)
  if (session.status !== 'completed' || !(isPlanWorkout || isTest)) return null
  return previous?.sets.length === session.sets.length ? getTotalReps(session) - getTotalReps(previous) : null
}
