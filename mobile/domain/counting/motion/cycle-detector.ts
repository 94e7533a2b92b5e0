import {
  blendVector,
  cloneVector,
  copyVector,
  getAngleDegrees,
  getCrossProduct,
  getDistance,
  getMagnitude,
  type Vector,
} from './vector'

/** Breathing, coughing and laughing tilt the chest by less than this. */
const MIN_AMPLITUDE_DEGREES = 22
const ONSET_DEGREES = 10
/** A cycle ends when the tilt has returned to this fraction of its peak. */
const RETURN_RATIO = 0.35
/** Smaller changes are sensor noise, which would lengthen the path of a slow rep. */
const MIN_PATH_STEP_G = 0.12

/** One tilt away from the rest direction and back. */
export type TiltCycle = {
  amplitudeDegrees: number
  rotationAxis: Vector
  startedAtMs: number
  endedAtMs: number
  /** The mean acceleration near the peak, in g: above 1 when the peak is the lowest point of the movement. */
  peakAccelerationG: number
  /** The length of the gravity vector's path over the amplitude in radians: about 1.5 for one smooth swing. */
  pathRatio: number
}

export type CycleDetector = {
  /** The direction of gravity between cycles. It follows a phone that slips. */
  restDirection: Vector
  /** Returns the cycle that this sample completes, if any. */
  processGravity: (gravity: Vector, timestampMs: number) => TiltCycle | null
  /** Moves `restDirection` toward a direction that the phone has held. */
  recordRest: (gravity: Vector) => void
  hasRested: () => boolean
  isInCycle: () => boolean
  /** When the phone was last near `restDirection`. */
  getStartTime: () => number
}

export const createCycleDetector = (initialDirection: Vector, createdAtMs: number): CycleDetector => {
  const restDirection = cloneVector(initialDirection)
  const peakDirection = cloneVector(initialDirection)
  const riseDirection = cloneVector(initialDirection)
  const pathEnd = cloneVector(initialDirection)
  let amplitudeDegrees = 0
  let startedAtMs = createdAtMs
  let weightedAccelerationSum = 0
  let weightSum = 0
  let pathLengthG = 0
  let hasRested = false
  /** The largest angle from `peakDirection` since the previous cycle ended; null once the descent is over. */
  let descentDegrees: number | null = null

  const resetCycle = (timestampMs: number): void => {
    amplitudeDegrees = weightedAccelerationSum = weightSum = pathLengthG = 0
    startedAtMs = timestampMs
  }

  const followDescent = (gravity: Vector): void => {
    if (descentDegrees === null) return
    const angleDegrees = getAngleDegrees(gravity, peakDirection)
    // After a dropout, a sample can be far from the previous peak because it is above it.
    if (angleDegrees <= descentDegrees || angleDegrees < getAngleDegrees(gravity, restDirection)) return
    descentDegrees = angleDegrees
    copyVector(restDirection, gravity)
  }

  const isInCycle = (): boolean => amplitudeDegrees >= MIN_AMPLITUDE_DEGREES

  const updatePeak = (gravity: Vector, tiltDegrees: number): void => {
    // The axis of a rotation near 180° is ill-defined, so it is measured earlier in the rise.
    if (!isInCycle() || tiltDegrees <= 90) copyVector(riseDirection, gravity)
    amplitudeDegrees = tiltDegrees
    if (!isInCycle()) return
    descentDegrees = null
    copyVector(peakDirection, gravity)
  }

  const accumulateStatistics = (gravity: Vector, tiltDegrees: number): void => {
    weightedAccelerationSum += tiltDegrees ** 2 * getMagnitude(gravity)
    weightSum += tiltDegrees ** 2
    const stepG = getDistance(gravity, pathEnd)
    if (stepG < MIN_PATH_STEP_G) return
    pathLengthG += stepG
    copyVector(pathEnd, gravity)
  }

  const processGravity = (gravity: Vector, timestampMs: number): TiltCycle | null => {
    followDescent(gravity)
    const tiltDegrees = getAngleDegrees(gravity, restDirection)
    if (tiltDegrees > amplitudeDegrees) updatePeak(gravity, tiltDegrees)
    accumulateStatistics(gravity, tiltDegrees)

    if (!isInCycle()) {
      if (tiltDegrees < ONSET_DEGREES) resetCycle(timestampMs)
      return null
    }
    if (tiltDegrees > amplitudeDegrees * RETURN_RATIO) return null
    const cycle = {
      amplitudeDegrees,
      rotationAxis: getCrossProduct(restDirection, riseDirection),
      startedAtMs,
      endedAtMs: timestampMs,
      peakAccelerationG: weightedAccelerationSum / weightSum,
      pathRatio: pathLengthG / ((amplitudeDegrees * Math.PI) / 180),
    }
    resetCycle(timestampMs)
    descentDegrees = 0
    followDescent(gravity)
    return cycle
  }

  const recordRest = (gravity: Vector): void => {
    // The sample that completes a rest can already be part of a slow rise.
    blendVector(restDirection, gravity, 0.5)
    descentDegrees = null
    hasRested = true
  }

  return {
    restDirection,
    processGravity,
    recordRest,
    hasRested: () => hasRested,
    isInCycle,
    getStartTime: () => startedAtMs,
  }
}
