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
  /** Whether `recordRest` has been called. Until then, only a pause supports `restDirection`. */
  hasRested: () => boolean
  /** Whether the tilt has reached `MIN_AMPLITUDE_DEGREES` and has not returned yet. */
  isInCycle: () => boolean
  /** When the phone was last near `restDirection`. */
  getStartedAtMs: () => number
}

export const createCycleDetector = (initialDirection: Vector, createdAtMs: number): CycleDetector => {
  const restDirection = cloneVector(initialDirection)
  let hasRested = false
  let previousTimestampMs = createdAtMs

  // The current cycle.
  let startedAtMs = createdAtMs
  let amplitudeDegrees = 0
  const peakDirection = cloneVector(initialDirection)
  /** The direction during the rise from which `rotationAxis` is computed. */
  const riseDirection = cloneVector(initialDirection)
  /** When the tilt first reached each whole degree from 0 to 180, interpolated between samples. */
  const crossingTimesMs = new Float64Array(181)
  let weightedAccelerationSum = 0
  let weightSum = 0
  let pathLengthG = 0
  const pathEnd = cloneVector(initialDirection)

  // The descent that remains of the previous cycle.
  /** The largest angle from `peakDirection` since that cycle ended; null once the descent is over. */
  let descentDegrees: number | null = null
  let maxDescentDegrees = 0

  const resetCycle = (timestampMs: number): void => {
    amplitudeDegrees = weightedAccelerationSum = weightSum = pathLengthG = 0
    startedAtMs = timestampMs
  }

  /** A cycle ends before the chest is down, so `restDirection` follows the remaining descent to its lowest point. */
  const followDescent = (gravity: Vector): void => {
    if (descentDegrees === null) return
    const degreesFromPeak = getAngleDegrees(gravity, peakDirection)
    if (degreesFromPeak > maxDescentDegrees) {
      descentDegrees = null
      return
    }
    if (degreesFromPeak <= descentDegrees) return
    // After a dropout, a sample can be far from the previous peak because it is above it.
    const isNearerPeakThanRest = degreesFromPeak < getAngleDegrees(gravity, restDirection)
    if (isNearerPeakThanRest) return
    descentDegrees = degreesFromPeak
    copyVector(restDirection, gravity)
  }

  const isInCycle = (): boolean => amplitudeDegrees >= MIN_AMPLITUDE_DEGREES

  /** When the rise passed `amplitudeRatio` of its amplitude. */
  const getCrossingTimeMs = (amplitudeRatio: number): number =>
    crossingTimesMs[Math.round(amplitudeDegrees * amplitudeRatio)] as number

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

  const measureCycle = (endedAtMs: number): TiltCycle => {
    const riseStartMs = getCrossingTimeMs(RETURN_RATIO)
    const riseEndMs = getCrossingTimeMs(1 - RETURN_RATIO / 2)
    const amplitudeRadians = (amplitudeDegrees * Math.PI) / 180
    return {
      amplitudeDegrees,
      restDirection: cloneVector(restDirection),
      rotationAxis: getCrossProduct(restDirection, riseDirection),
      riseMs: riseEndMs - riseStartMs,
      durationMs: endedAtMs - riseStartMs,
      endedAtMs,
      peakAccelerationG: weightedAccelerationSum / weightSum,
      pathRatio: pathLengthG / amplitudeRadians,
    }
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

    const cycle = measureCycle(timestampMs)
    resetCycle(timestampMs)
    // From lying, a much deeper descent is the rise of a rep. From standing, it is the way down to the floor.
    maxDescentDegrees = isScreenHorizontal(restDirection) ? cycle.amplitudeDegrees + MIN_AMPLITUDE_DEGREES : Infinity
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
    getStartedAtMs: () => startedAtMs,
  }
}
