import { isScreenHorizontal, STILL_TOLERANCE_DEGREES, STILL_TOLERANCE_G } from './gravity-filter'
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
/** A cycle ends when the tilt has returned to this fraction of its peak. */
const RETURN_RATIO = 0.35

/** One tilt away from the rest direction and back. */
export type TiltCycle = {
  amplitudeDegrees: number
  restDirection: Vector
  rotationAxis: Vector
  /** The duration of the middle part of the rise, which no pause at either end lengthens. */
  riseMs: number
  /** The time above `RETURN_RATIO` of the amplitude. */
  durationMs: number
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
  /** When this cycle's tilt first reached each whole degree, interpolated between samples. */
  const crossingTimesMs = new Float64Array(181)
  let previousTimestampMs = createdAtMs
  let maxDescentDegrees = 0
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

  /** A cycle ends before the chest is down, so `restDirection` follows the remaining descent to its lowest point. */
  const followDescent = (gravity: Vector): void => {
    if (descentDegrees === null) return
    const angleDegrees = getAngleDegrees(gravity, peakDirection)
    if (angleDegrees > maxDescentDegrees) {
      descentDegrees = null
      return
    }
    // After a dropout, a sample can be far from the previous peak because it is above it.
    if (angleDegrees <= descentDegrees || angleDegrees < getAngleDegrees(gravity, restDirection)) return
    descentDegrees = angleDegrees
    copyVector(restDirection, gravity)
  }

  const isInCycle = (): boolean => amplitudeDegrees >= MIN_AMPLITUDE_DEGREES

  /** When the rise passed `amplitudeRatio` of its amplitude. */
  const getCrossingTime = (amplitudeRatio: number): number =>
    crossingTimesMs[Math.round(amplitudeDegrees * amplitudeRatio)] ?? startedAtMs

  /** Records a tilt above the cycle's amplitude so far. */
  const updatePeak = (gravity: Vector, tiltDegrees: number, timestampMs: number): void => {
    const msPerDegree = (timestampMs - previousTimestampMs) / (tiltDegrees - amplitudeDegrees)
    for (let degrees = Math.ceil(amplitudeDegrees); degrees <= tiltDegrees; degrees++) {
      crossingTimesMs[degrees] = timestampMs - (tiltDegrees - degrees) * msPerDegree
    }
    // The axis of a rotation near 180° is ill-defined, so it is measured earlier in the rise.
    if (!isInCycle() || tiltDegrees <= 90) copyVector(riseDirection, gravity)
    amplitudeDegrees = tiltDegrees
    if (!isInCycle()) return
    descentDegrees = null
    copyVector(peakDirection, gravity)
  }

  const accumulateStatistics = (gravity: Vector, tiltDegrees: number): void => {
    // Weighting by the squared tilt makes the samples near the peak dominate the mean.
    weightedAccelerationSum += tiltDegrees ** 2 * getMagnitude(gravity)
    weightSum += tiltDegrees ** 2
    const stepG = getDistance(gravity, pathEnd)
    // Noise would lengthen the path of a slow rep.
    if (stepG < STILL_TOLERANCE_G) return
    pathLengthG += stepG
    copyVector(pathEnd, gravity)
  }

  const processGravity = (gravity: Vector, timestampMs: number): TiltCycle | null => {
    followDescent(gravity)
    const tiltDegrees = getAngleDegrees(gravity, restDirection)
    if (tiltDegrees > amplitudeDegrees) updatePeak(gravity, tiltDegrees, timestampMs)
    accumulateStatistics(gravity, tiltDegrees)
    previousTimestampMs = timestampMs

    if (!isInCycle()) {
      if (tiltDegrees < STILL_TOLERANCE_DEGREES) resetCycle(timestampMs)
      return null
    }
    if (tiltDegrees > amplitudeDegrees * RETURN_RATIO) return null
    const cycle = {
      amplitudeDegrees,
      restDirection: cloneVector(restDirection),
      rotationAxis: getCrossProduct(restDirection, riseDirection),
      riseMs: getCrossingTime(1 - RETURN_RATIO / 2) - getCrossingTime(RETURN_RATIO),
      durationMs: timestampMs - getCrossingTime(RETURN_RATIO),
      endedAtMs: timestampMs,
      peakAccelerationG: weightedAccelerationSum / weightSum,
      pathRatio: pathLengthG / ((amplitudeDegrees * Math.PI) / 180),
    }
    // From lying, a much deeper descent is the rise of a rep. From standing, it is the way down to the floor.
    maxDescentDegrees = isScreenHorizontal(restDirection) ? amplitudeDegrees + MIN_AMPLITUDE_DEGREES : Infinity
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
