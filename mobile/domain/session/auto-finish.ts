import { getCurrentSet, hasReachedTarget, isOnLastSet, isSetRunning, type Session } from './session'
import { getKindRules } from './session-kinds'

/** Delays from the last rep, or from the end of whatever last kept the set open. */
type AutoFinishDelays = { finishDelayMs: number; warningDelayMs: number | null }

/** Lets the target cue play before the rest is announced. */
const CONFIRMED_TARGET_DELAYS = { finishDelayMs: 800, warningDelayMs: null }
/** Long enough for a recognizer to revise a partial result. */
const PROVISIONAL_TARGET_DELAYS = { finishDelayMs: 2000, warningDelayMs: null }
const MAX_SET_DELAYS = { finishDelayMs: 10_000, warningDelayMs: 6000 }
const IDLE_DELAYS = { finishDelayMs: 30_000, warningDelayMs: 15_000 }

type CountingState = {
  /** False while the trainee is out of view or the recognizer is down. */
  isTracking: boolean
  /** True while the count rests on a partial result. */
  isProvisional: boolean
  /** True while the counter rejects movement or cannot count reliably, so that the trainee may still be working. */
  isMissingReps: boolean
  /** False for a set that was reopened or resumed and has had no rep since. */
  hasCountedRep: boolean
}

/** When a hands-free set ends by itself, or null while it does not. */
export const getAutoFinishDelays = (session: Session, counting: CountingState): AutoFinishDelays | null => {
  const set = getCurrentSet(session)
  if (!isSetRunning(session) || !counting.isTracking || set.actualReps === 0) return null
  const isAtTarget = getKindRules(session).setFormat === 'assigned' && hasReachedTarget(set)
  if (isAtTarget && !isOnLastSet(session) && counting.hasCountedRep) {
    return counting.isProvisional ? PROVISIONAL_TARGET_DELAYS : CONFIRMED_TARGET_DELAYS
  }
  if (counting.isMissingReps) return null
  return isAtTarget && isOnLastSet(session) ? MAX_SET_DELAYS : IDLE_DELAYS
}
