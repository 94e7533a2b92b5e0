import type { PoseFrame } from '../counter-inputs'
import { extractBody, type Body } from './body'
import { MIN_AMPLITUDE, MIN_SINGLE_AMPLITUDE } from './rep-range'

const LONG_OCCLUSION_MS = 500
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

/** In torso lengths; 0 when either body is missing. */
const getShoulderDescent = (from: Body | null, to: Body | null): number =>
  from && to ? (to.joints.shoulder[1] - from.joints.shoulder[1]) / to.torsoLength : 0

/**
 * From the feet or the head, the model can lose a trainee who lies flat. An end-on body that then appears is withheld
 * until it has stayed for half of `LONG_OCCLUSION_MS`, and has emerged if it rose meanwhile, or if it was
 * evidently lying and did not descend.
 */
export const createFrameObserver = (): ((frame: PoseFrame) => Observation) => {
  let previousTimestampMs = Infinity
  /** Grows to `LONG_OCCLUSION_MS` while the frames show nobody, and falls twice as fast while they show somebody. */
  let occlusionMs = 0
  let occlusion: Occlusion | null = null
  /** Since the last occlusion. */
  let highestBody: Body | null = null
  let lastBody: Body | null = null
  let visibleMs = 0
  /** True when the body has appeared after an earlier occlusion, and has been end-on since. */
  let hasReappeared = false

  const hasDescended = (): boolean => getShoulderDescent(highestBody, lastBody) >= MIN_SINGLE_AMPLITUDE

  const processEmptyFrame = (intervalMs: number): void => {
    occlusionMs = Math.min(occlusionMs + intervalMs, LONG_OCCLUSION_MS)
    // A trainee who rises out of the top of the frame is not lying.
    const hasLeftAtTop = lastBody !== null && lastBody.joints.shoulder[1] < lastBody.torsoLength / 2
    if (hasLeftAtTop) return
    if (occlusionMs === LONG_OCCLUSION_MS) occlusion = { isLong: true, firstBody: null }
    else if (hasDescended()) occlusion ??= { isLong: false, firstBody: null }
  }

  const detectEmergence = ({ isLong, firstBody }: Occlusion, body: Body): boolean => {
    // Somebody who was in view and vanishes once, without descending, may only have covered the lens.
    const wasLying = isLong && (hasDescended() || hasReappeared || visibleMs < LONG_OCCLUSION_MS)
    hasReappeared = true
    const descent = getShoulderDescent(firstBody, body)
    const hasRisen = descent < -MIN_AMPLITUDE
    return hasRisen || (wasLying && descent < MIN_AMPLITUDE)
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
      // However short the occlusion was, the body is withheld for the full time.
      occlusionMs = LONG_OCCLUSION_MS
    }
    occlusionMs = Math.max(occlusionMs - 2 * intervalMs, 0)
    if (occlusionMs > 0) return occlusion && body?.isEndOn ? { ...observation, body: null } : observation

    if (occlusion && body?.isEndOn) observation.hasEmerged = detectEmergence(occlusion, body)
    else if (body && !body.isEndOn) hasReappeared = false

    const isHighest = !highestBody || getShoulderDescent(highestBody, body) < 0
    if (occlusion || isHighest) highestBody = body
    lastBody = body ?? lastBody
    occlusion = null
    visibleMs += intervalMs
    return observation
  }
}
