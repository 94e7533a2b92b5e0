import { getDistance, type Body } from './body'
import { isLying, isOnFloor, measurePosture } from './posture'
import type { RepRange } from './rep-range'
import { createRiseDetector } from './rise-detector'
import { createSpikeFilter } from './spike-filter'

/** In torso lengths, from where the body last lay. */
const MAX_HIP_DISPLACEMENT = 1
const MAX_SCALE_RATIO = 1.8
const ANCHOR_TIME_CONSTANT_MS = 500
const OFF_FLOOR_TIMEOUT_MS = 1500
const OCCLUSION_TIMEOUT_MS = 10_000

/** One person who was seen lying. The model reports one body a frame, and not always the same one. */
export type BodyTrack = {
  /** Returns the number of reps that `body` completes, or null when it is not this person on the floor. */
  processBody: (body: Body) => number | null
  getFirstSeenAtMs: () => number
  getLastSeenAtMs: () => number
  /** True once the person has got up or stayed out of view, or when `nowMs` shows that the clock was reset. */
  isExpired: (nowMs: number) => boolean
}

/** Returns null unless `firstBody` is lying. */
export const startBodyTrack = (firstBody: Body, range: RepRange): BodyTrack | null => {
  const headDirection = firstBody.joints.shoulder[0] > firstBody.joints.hip[0] ? 1 : -1
  const firstPosture = measurePosture(firstBody, headDirection)
  if (!isLying(firstPosture)) return null

  const filterSpikes = createSpikeFilter(firstPosture)
  const detectRise = createRiseDetector(range)
  let anchorHip = firstBody.joints.hip
  let anchorLength = firstBody.torsoLength
  let lastSeenAtMs = firstBody.timestampMs
  let offFloorSinceMs: number | null = null
  let hasLeftFloor = false

  const isAtAnchor = ({ joints, torsoLength }: Body): boolean =>
    getDistance(anchorHip, joints.hip) <= MAX_HIP_DISPLACEMENT * anchorLength &&
    Math.max(torsoLength / anchorLength, anchorLength / torsoLength) <= MAX_SCALE_RATIO

  const moveAnchor = ({ joints: { hip }, torsoLength, timestampMs }: Body): void => {
    const weight = Math.min((timestampMs - lastSeenAtMs) / ANCHOR_TIME_CONSTANT_MS, 0.5)
    const [x, y] = anchorHip
    anchorHip = [x + weight * (hip[0] - x), y + weight * (hip[1] - y), hip[2]]
    anchorLength += weight * (torsoLength - anchorLength)
  }

  const processBody = (body: Body): number | null => {
    if (!isAtAnchor(body)) return null
    const posture = measurePosture(body, headDirection)
    if (!isOnFloor(posture)) {
      offFloorSinceMs ??= body.timestampMs
      if (body.timestampMs - offFloorSinceMs >= OFF_FLOOR_TIMEOUT_MS) hasLeftFloor = true
      return null
    }
    if (isLying(posture)) moveAnchor(body)
    offFloorSinceMs = null
    lastSeenAtMs = body.timestampMs
    return detectRise(filterSpikes(posture))
  }

  return {
    processBody,
    getFirstSeenAtMs: () => firstBody.timestampMs,
    getLastSeenAtMs: () => lastSeenAtMs,
    isExpired: nowMs => hasLeftFloor || nowMs < lastSeenAtMs || nowMs - lastSeenAtMs > OCCLUSION_TIMEOUT_MS,
  }
}
