import { cloneVector, copyVector, getAngleDegrees, getCrossProduct, getMagnitude, type Vector } from './vector'

/** Breathing, coughing and laughing tilt the chest by less than this. */
const MIN_AMPLITUDE_DEGREES = 22
const ONSET_DEGREES = 10
/** A cycle ends when the tilt has returned to this fraction of its peak. */
const RETURN_RATIO = 0.35

/** One tilt away from the rest direction and back. */
export type TiltCycle = {
  amplitudeDegrees: number
  rotationAxis: Vector
  startedAtMs: number
  endedAtMs: number
  /** The mean acceleration near the peak, in g: above 1 when the peak is the lowest point of the movement. */
  peakAccelerationG: number
}

export type CycleDetector = {
  /** The direction of gravity between cycles. It follows a phone that slips. */
  restDirection: Vector
  /** Returns the cycle that this sample completes, if any. */
  processGravity: (gravity: Vector, timestampMs: number) => TiltCycle | null
  isInCycle: () => boolean
}

export const createCycleDetector = (initialDirection: Vector, createdAtMs: number): CycleDetector => {
  const restDirection = cloneVector(initialDirection)
  const peakDirection = cloneVector(initialDirection)
  let amplitudeDegrees = 0
  let startedAtMs = createdAtMs
  let weightedAccelerationSum = 0
  let weightSum = 0
  /** The largest angle from `peakDirection` since the previous cycle ended; null once the next has begun. */
  let descentDegrees: number | null = null

  const resetCycle = (timestampMs: number): void => {
    amplitudeDegrees = weightedAccelerationSum = weightSum = 0
    startedAtMs = timestampMs
  }

  const followDescent = (gravity: Vector): void => {
    if (descentDegrees === null) return
    const angleDegrees = getAngleDegrees(gravity, peakDirection)
    if (angleDegrees <= descentDegrees) return
    descentDegrees = angleDegrees
    copyVector(restDirection, gravity)
  }

  const isInCycle = (): boolean => amplitudeDegrees >= MIN_AMPLITUDE_DEGREES

  const processGravity = (gravity: Vector, timestampMs: number): TiltCycle | null => {
    followDescent(gravity)
    const tiltDegrees = getAngleDegrees(gravity, restDirection)
    if (tiltDegrees > amplitudeDegrees) {
      amplitudeDegrees = tiltDegrees
      if (isInCycle()) {
        descentDegrees = null
        copyVector(peakDirection, gravity)
      }
    }
    const weight = tiltDegrees ** 2
    weightedAccelerationSum += weight * getMagnitude(gravity)
    weightSum += weight

    if (!isInCycle()) {
      if (tiltDegrees < ONSET_DEGREES) resetCycle(timestampMs)
      return null
    }
    if (tiltDegrees > amplitudeDegrees * RETURN_RATIO) return null
    const cycle = {
      amplitudeDegrees,
      rotationAxis: getCrossProduct(restDirection, peakDirection),
      startedAtMs,
      endedAtMs: timestampMs,
      peakAccelerationG: weightedAccelerationSum / weightSum,
    }
    resetCycle(timestampMs)
    descentDegrees = 0
    followDescent(gravity)
    return cycle
  }

  return { restDirection, processGravity, isInCycle }
}
