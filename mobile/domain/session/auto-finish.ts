import { getCurrentSet, hasReachedTarget, isOnLastSet, isSetRunning, type Session } from './session'

/** Long enough for a recogniser to revise a partial result. */
const PROVISIONAL_DELAY_MS = 2000
/** Lets the target cue play before the rest is announced. */
const CONFIRMED_DELAY_MS = 800
const MAX_SET_IDLE_MS = 10_000
const MAX_SET_WARNING_MS = 6000

type SourceState = {
  /** False while the trainee is out of view or the recogniser is down. */
  isTracking: boolean
  /** True while the count rests on a partial result. */
  isProvisional: boolean
}

/** Delays from the last change of the count or of the source's state. */
type AutoFinishDelays = { finishDelayMs: number; warningDelayMs: number | null }

/** When a hands-free set ends by itself, or null while only the trainee can end it. */
export const getAutoFinishDelays = (session: Session, source: SourceState): AutoFinishDelays | null => {
  if (!isSetRunning(session) || session.type === 'test' || !hasReachedTarget(getCurrentSet(session))) return null
  if (isOnLastSet(session)) {
    return source.isTracking ? { finishDelayMs: MAX_SET_IDLE_MS, warningDelayMs: MAX_SET_WARNING_MS } : null
  }
  return { finishDelayMs: source.isProvisional ? PROVISIONAL_DELAY_MS : CONFIRMED_DELAY_MS, warningDelayMs: null }
}
