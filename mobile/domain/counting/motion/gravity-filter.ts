import type { AccelerationSample } from '../counter-inputs'
import { blendVector, copyVector, getAngleDegrees, getMagnitude, type Vector } from './vector'

const TIME_CONSTANT_MS = 120
const STILL_TOLERANCE_DEGREES = 7
const STILL_TOLERANCE_G = 0.15
/** A longer interval between samples is a dropout, during which the phone may have moved. */
const MAX_SAMPLE_INTERVAL_MS = 350

type GravityFilter = {
  /** The low-pass filtered acceleration, updated in place. */
  gravity: Vector
  /** Returns how long the phone has been still, in milliseconds. */
  processSample: (sample: AccelerationSample) => number
}

export const createGravityFilter = (): GravityFilter => {
  const gravity = { x: 0, y: 0, z: 0 }
  const stillDirection = { x: 0, y: 0, z: 0 }
  let previousTimestampMs = -Infinity
  let stillDurationMs = 0

  const processSample = (sample: AccelerationSample): number => {
    const intervalMs = Math.abs(sample.timestampMs - previousTimestampMs)
    previousTimestampMs = sample.timestampMs
    blendVector(gravity, sample, 1 - Math.exp(-intervalMs / TIME_CONSTANT_MS))
    const isStill =
      intervalMs <= MAX_SAMPLE_INTERVAL_MS &&
      Math.abs(getMagnitude(gravity) - 1) <= STILL_TOLERANCE_G &&
      getAngleDegrees(gravity, stillDirection) <= STILL_TOLERANCE_DEGREES
    stillDurationMs = isStill ? stillDurationMs + intervalMs : 0
    if (!isStill) copyVector(stillDirection, gravity)
    return stillDurationMs
  }

  return { gravity, processSample }
}
