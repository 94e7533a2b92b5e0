import { getDistance, type Body } from './body'
import type { Observation } from './frame-observer'
import { isLying, isOnFloor, measurePosture } from './posture'
import type { RepRange } from './rep-range'
import { createRiseDetector } from './rise-detector'
import { createSpikeFilter } from './spike-filter'

const MAX_SCALE_RATIO = 1.8
const ANCHOR_TIME_CONSTANT_MS = 500
/** A person who has not been seen on the floor for this long is absent, not just misjudged by the model. */
export const ABSENCE_TIMEOUT_MS = 1000
export const NO_BODY_TIMEOUT_MS = 10_000

/** One person who has lain on the floor. The model reports one body a frame, and not always the same one. */
export type BodyTrack = {
  /** Returns the number of reps that `body` completes, or null when it is not this person on the floor. */
  processBody: (body: Body, observation: Observation) => number | null
  getLastSeenAtMs: () => number
  /** False while a single frame, which may be a glitch, is all that showed the person. */
  isConfirmed: () => boolean
  /** True once the person has got up or stayed out of view, or when `nowMs` shows that the clock was reset. */
  isExpired: (nowMs: number) => boolean
}

/** Returns null unless `firstBody` is lying, or has emerged and is on the floor. */
export const startBodyTrack = (firstBody: Body, { hasEmerged }: Observation, range: RepRange): BodyTrack | null => {
  const headDirection = firstBody.joints.shoulder[0] > firstBody.joints.knee[0] ? 1 : -1
  const firstPosture = measurePosture(firstBody, headDirection)
  if (!(hasEmerged ? isOnFloor(firstPosture) : isLying(firstPosture))) return null

  let filterSpikes = createSpikeFilter(firstPosture)
  let detectRise = createRiseDetector(range, hasEmerged)
  /** Where and how large the body was when it last lay. */
  let anchorHip = firstBody.joints.hip
  let anchorLength = firstBody.torsoLength
  let lastSeenAtMs = firstBody.timestampMs
  let offFloorSinceMs: number | null = null
  let hasLeftFloor = false

  const isAtAnchor = ({ joints, torsoLength }: Body): boolean =>
    getDistance(anchorHip, joints.hip) <= anchorLength &&
    Math.max(torsoLength / anchorLength, anchorLength / torsoLength) <= MAX_SCALE_RATIO

  const moveAnchor = ({ joints: { hip }, torsoLength, timestampMs }: Body): void => {
    const intervalMs = timestampMs - lastSeenAtMs
    const weight = intervalMs / (intervalMs + ANCHOR_TIME_CONSTANT_MS)
    const [x, y] = anchorHip
    anchorHip = [x + weight * (hip[0] - x), y + weight * (hip[1] - y), hip[2]]
    anchorLength += weight * (torsoLength - anchorLength)
  }

  const processBody = (body: Body, observation: Observation): number | null => {
    if (!isAtAnchor(body)) return null
    const posture = measurePosture(body, headDirection)
    if (!isOnFloor(posture)) {
      offFloorSinceMs ??= body.timestampMs
      if (body.timestampMs - offFloorSinceMs >= ABSENCE_TIMEOUT_MS) hasLeftFloor = true
      return null
    }
    if (body.isEndOn || isLying(posture)) moveAnchor(body)
    offFloorSinceMs = null
    lastSeenAtMs = body.timestampMs
    if (observation.hasEmerged) detectRise = createRiseDetector(range, true)
    if (observation.hasEmerged || observation.isSlowFrame) filterSpikes = createSpikeFilter(posture)
    return detectRise(filterSpikes(posture), anchorLength)
  }

  return {
    processBody,
    getLastSeenAtMs: () => lastSeenAtMs,
    isConfirmed: () => lastSeenAtMs > firstBody.timestampMs,
    isExpired: nowMs => hasLeftFloor || nowMs < lastSeenAtMs || nowMs - lastSeenAtMs > NO_BODY_TIMEOUT_MS,
  }
}
