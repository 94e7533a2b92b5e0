import type { AccelerationSample } from '../counter-inputs'
import { blendVector, cloneVector, copyVector, getAngleDegrees, getDistance, getMagnitude, type Vector } from './vector'

const TIME_CONSTANT_MS = 120
/** Smaller changes of direction and of acceleration are noise and breathing. */
export const STILL_TOLERANCE_DEGREES = 12
export const STILL_TOLERANCE_G = 0.12
const MIN_PAUSE_MS = 400
export const MIN_REST_MS = 1200
/** A horizontal screen is itself evidence of lying, so a shorter pause suffices, at any acceleration. */
const MIN_HORIZONTAL_PAUSE_MS = 220
/** The cosine of 26°, the largest slope at which the screen is taken as horizontal. */
const MIN_HORIZONTAL_COSINE = 0.9

export const isScreenHorizontal = (gravity: Vector): boolean =>
  Math.abs(gravity.z) > MIN_HORIZONTAL_COSINE * getMagnitude(gravity)

/** A pause can also be the turning point of a slow movement; a rest is a position that the trainee holds. */
export type Stillness = 'pause' | 'rest'

const getMinPauseMs = (isHorizontal: boolean, isRepeatedSample: boolean): number => {
  if (isHorizontal) return MIN_HORIZONTAL_PAUSE_MS
  // A stalled sensor repeats its last sample, so identical samples take longer to show stillness.
  return isRepeatedSample ? MIN_REST_MS : MIN_PAUSE_MS
}

type GravityFilter = {
  /** The low-pass filtered acceleration, updated in place. */
  gravity: Vector
  /** Returns a level of stillness at the sample that reaches it, and null at every other sample. */
  processSample: (sample: AccelerationSample) => Stillness | null
}

export const createGravityFilter = (): GravityFilter => {
  const gravity = { x: 0, y: 0, z: 0 }
  const stillDirection = cloneVector(gravity)
  const previousSample = cloneVector(gravity)
  let previousTimestampMs = -Infinity
  let stillDurationMs = 0
  let stillness: Stillness | null = null

  const processSample = (sample: AccelerationSample): Stillness | null => {
    const intervalMs = Math.abs(sample.timestampMs - previousTimestampMs)
    const isRepeatedSample = getDistance(sample, previousSample) === 0
    previousTimestampMs = sample.timestampMs
    copyVector(previousSample, sample)
    blendVector(gravity, sample, 1 - Math.exp(-intervalMs / TIME_CONSTANT_MS))

    const isHorizontal = isScreenHorizontal(gravity)
    // During a dropout, the phone may have moved.
    const followsDropout = intervalMs >= MIN_PAUSE_MS
    const isAccelerating = !isHorizontal && Math.abs(getMagnitude(gravity) - 1) > STILL_TOLERANCE_G
    if (followsDropout || isAccelerating || getAngleDegrees(gravity, stillDirection) > STILL_TOLERANCE_DEGREES) {
      copyVector(stillDirection, gravity)
      stillDurationMs = 0
      stillness = null
      return null
    }

    stillDurationMs += intervalMs
    const previousStillness = stillness
    if (stillDurationMs >= MIN_REST_MS) stillness = 'rest'
    else if (stillDurationMs >= getMinPauseMs(isHorizontal, isRepeatedSample)) stillness = 'pause'
    return stillness === previousStillness ? null : stillness
  }

  return { gravity, processSample }
}
