import { t } from '@lingui/core/macro'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { findNewMilestone } from '@/mobile/domain/progress/milestones'
import { getCurrentSet, isOnLastSet } from '@/mobile/domain/session/session'
import type { Settings } from '@/mobile/domain/settings/settings'
import type { FeedbackCue } from '@/mobile/services/feedback-cue'

import { selectBestSetReps, selectCountMode, selectRepCount, type WorkoutState } from '../workout-state'
import { saySentences, type Feedback } from './feedback'

/** The texts of the remarks spell this number out. */
const REMARK_LEAD_REPS = 3
/** In a shorter set, "last three" would come with the first rep. */
const MIN_REPS_FOR_LAST_REPS_REMARK = 5

const SPOKEN_REP_INTERVALS: Record<Settings['spokenReps'], number> = { everyRep: 1, everyFifth: 5, never: Infinity }

/** `text` is null for the rep that completes a set with a fixed target. */
type Remark = { text: string | null; cue?: FeedbackCue }

/** At most one remark for a rep, the rarest first, so that it ends before the next rep. */
const findRemark = (state: WorkoutState, previousCount: number): Remark | null => {
  const repCount = selectRepCount(state)
  const { targetReps } = getCurrentSet(state.session)
  const bestSetReps = selectBestSetReps(state)
  const isLastSet = isOnLastSet(state.session)
  const hasReached = (reps: number): boolean => previousCount < reps && reps <= repCount
  const isApproaching = (reps: number): boolean =>
    reps >= MIN_REPS_FOR_LAST_REPS_REMARK && repCount === reps - REMARK_LEAD_REPS

  // In a first test every rep would be a record.
  if (bestSetReps > 0) {
    const isMilestone = findNewMilestone(Math.max(bestSetReps, previousCount), repCount) !== null
    if (hasReached(bestSetReps + 1)) {
      return { text: isMilestone ? t`New record, and a milestone!` : t`New record!`, cue: 'record' }
    }
    if (isMilestone) return { text: t`That’s a milestone!`, cue: 'record' }
  }
  const cue = hasReached(targetReps) ? 'targetReached' : undefined
  // No remark starts with a number: after the count, "20. Three to go" would be heard as 23.
  if (isApproaching(GOAL_REPS)) return { text: t`Just three to the goal.`, cue }
  if (isLastSet && isApproaching(bestSetReps + 1)) return { text: t`Just three to a record.`, cue }
  if (cue) return { text: isLastSet ? t`Now keep going!` : null, cue }
  if (!isApproaching(targetReps)) return null
  if (isLastSet) return { text: t`Just three to the minimum.` }
  // The echo filter would discard the trainee's "three" as the last word of this remark.
  const endsWithExpectedNumber = selectCountMode(state) === 'voice' && repCount + 1 === REMARK_LEAD_REPS
  return endsWithExpectedNumber ? null : { text: t`Last three.` }
}

export const decideRepFeedback = (
  state: WorkoutState,
  previousCount: number,
  isScreenReaderEnabled: boolean
): Feedback => {
  const repCount = selectRepCount(state)
  const isRep = repCount > previousCount
  const countMode = selectCountMode(state)
  const isDeferred = countMode === 'tap'
  if (previousCount < GOAL_REPS && repCount >= GOAL_REPS) {
    return { cue: 'goal', isDeferred, ...saySentences('priority', t`${{ goalReps: GOAL_REPS }} in a row! You did it!`) }
  }

  const { speechEnabled, spokenReps } = state.settings
  const interval = SPOKEN_REP_INTERVALS[spokenReps]
  const canSpeak = state.speechKind !== 'priority'
  const remark = isRep ? findRemark(state, previousCount) : null
  // The trainee, a screen reader or, a moment later, the announcement of the rest says the number.
  const isNumberRedundant =
    countMode === 'voice' || isScreenReaderEnabled || (countMode !== 'tap' && remark?.text === null)
  const isNumberDue = Math.floor(repCount / interval) !== Math.floor(previousCount / interval)
  const isNumberSpoken = canSpeak && speechEnabled && isNumberDue && !isNumberRedundant
  const cue = remark?.cue ?? (isRep && !isNumberSpoken ? 'rep' : undefined)
  const feedback = { cue, haptic: cue ?? 'rep', isDeferred }
  if (canSpeak && remark?.text) {
    return { ...feedback, ...saySentences('instruction', isNumberSpoken && `${repCount}.`, remark.text) }
  }
  return isNumberSpoken ? { ...feedback, ...saySentences('count', String(repCount)) } : feedback
}
