import type { Posture } from './posture'

/** Angular acceleration of a torso at a turning point, in degrees per second squared. */
const TURNING_ACCELERATION = 500
const MAX_INTERVAL_MS = 400
/** The overshoot allowed to a torso that was not moving toward it; too small to be a rep. */
const RESTING_OVERSHOOT_DEGREES = 8

const getIntervalSeconds = (earlier: Posture, later: Posture): number =>
  Math.min(later.body.timestampMs - earlier.body.timestampMs, MAX_INTERVAL_MS) / 1000

/**
 * Returns a filter with a delay of one sample. It limits each `torsoDegrees` to the range of its two neighbours plus
 * what a moving torso can overshoot in the time between them: nearly a median at 10 frames a second, while at 3 it
 * keeps a turning point that only one frame shows.
 */
export const createSpikeFilter = (firstPosture: Posture): ((next: Posture) => Posture) => {
  let previous: Posture | null = null
  let current = firstPosture
  let previousStepDegrees = 0

  return next => {
    const maxOvershoot = previous
      ? (TURNING_ACCELERATION / 2) * getIntervalSeconds(previous, current) * getIntervalSeconds(current, next)
      : 0
    const getOvershoot = (direction: 1 | -1): number =>
      Math.min(maxOvershoot, RESTING_OVERSHOOT_DEGREES + Math.max(direction * previousStepDegrees, 0))
    const previousDegrees = (previous ?? next).torsoDegrees
    const minDegrees = Math.min(previousDegrees, next.torsoDegrees) - getOvershoot(-1)
    const maxDegrees = Math.max(previousDegrees, next.torsoDegrees) + getOvershoot(1)
    const torsoDegrees = Math.min(Math.max(current.torsoDegrees, minDegrees), maxDegrees)

    previousStepDegrees = torsoDegrees - previousDegrees
    previous = torsoDegrees === current.torsoDegrees ? current : { ...current, torsoDegrees }
    current = next
    return previous
  }
}
