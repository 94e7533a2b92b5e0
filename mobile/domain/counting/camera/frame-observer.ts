import type { PoseFrame } from '../counter-inputs'
import { extractBody, type Body } from './body'
import { MIN_AMPLITUDE, MIN_SINGLE_AMPLITUDE } from './rep-range'

const MIN_HIDDEN_DURATION_MS = 500
/** From this interval on, one frame can be all that a rep shows, so it cannot be told from a glitch. */
const SLOW_FRAME_INTERVAL_MS = 400

export type Observation = {
  /** The time since the previous frame; 0 when the clock was reset. */
  intervalMs: number
  isSlowFrame: boolean
  body: Body | null
  /** True when `body` has come up into view after lying hidden. */
  hasEmerged: boolean
}

/** A run of frames without a person. `firstBody` is the first end-on body after it. */
type Occlusion = { isLong: boolean; firstBody: Body | null }

/** In torso lengths. */
const getShoulderDescent = (from: Body | null, to: Body | null): number =>
  from && to ? (to.joints.shoulder[1] - from.joints.shoulder[1]) / to.torsoLength : 0

/**
 * From the feet or the head, the model can lose a trainee who lies flat. An end-on body that then appears is withheld
 * until it has stayed for half of `MIN_HIDDEN_DURATION_MS`, and has emerged if it rose meanwhile, or if it had
 * evidently lain and did not sink.
 */
export const createFrameObserver = (): ((frame: PoseFrame) => Observation) => {
  let previousTimestampMs = Infinity
  let hiddenMs = 0
  let occlusion: Occlusion | null = null
  /** Since the last occlusion. */
  let highestBody: Body | null = null
  let lastBody: Body | null = null
  let visibleMs = 0
  /** True when the body has appeared after an earlier occlusion, and has been end-on since. */
  let hasReappeared = false

  const hasSunk = (): boolean => getShoulderDescent(highestBody, lastBody) >= MIN_SINGLE_AMPLITUDE

  const processEmptyFrame = (intervalMs: number): void => {
    hiddenMs = Math.min(hiddenMs + intervalMs, MIN_HIDDEN_DURATION_MS)
    const hasLeftAtTop = lastBody !== null && lastBody.joints.shoulder[1] < lastBody.torsoLength / 2
    if (hasLeftAtTop) return
    if (hiddenMs === MIN_HIDDEN_DURATION_MS) occlusion = { isLong: true, firstBody: null }
    else if (hasSunk()) occlusion ??= { isLong: false, firstBody: null }
  }

  const detectEmergence = ({ isLong, firstBody }: Occlusion, body: Body): boolean => {
    // Somebody who was in view and vanishes once, without sinking, may only have covered the lens.
    const hasLain = isLong && (hasSunk() || hasReappeared || visibleMs < MIN_HIDDEN_DURATION_MS)
    hasReappeared = true
    return getShoulderDescent(firstBody, body) < (hasLain ? MIN_AMPLITUDE : -MIN_AMPLITUDE)
  }

  return frame => {
    const intervalMs = Math.max(frame.timestampMs - previousTimestampMs, 0)
    previousTimestampMs = frame.timestampMs
    const body = extractBody(frame)
    const observation = { intervalMs, isSlowFrame: intervalMs >= SLOW_FRAME_INTERVAL_MS, body, hasEmerged: false }
    if (!frame.keypoints) {
      processEmptyFrame(intervalMs)
      return observation
    }

    if (occlusion && !occlusion.firstBody && body?.isEndOn) {
      occlusion.firstBody = body
      hiddenMs = MIN_HIDDEN_DURATION_MS
    }
    hiddenMs = Math.max(hiddenMs - 2 * intervalMs, 0)
    if (hiddenMs > 0) return occlusion && body?.isEndOn ? { ...observation, body: null } : observation

    if (occlusion && body?.isEndOn) observation.hasEmerged = detectEmergence(occlusion, body)
    else if (body && !body.isEndOn) hasReappeared = false
    if (occlusion || !highestBody || getShoulderDescent(highestBody, body) < 0) highestBody = body
    lastBody = body ?? lastBody
    occlusion = null
    visibleMs += intervalMs
    return observation
  }
}
