import type { AccelerationSample } from '../counter-inputs'
import { MAX_REPS_PER_SET, type RepCounter } from '../rep-counter'
import { createCycleDetector, type CycleDetector, type TiltCycle } from './cycle-detector'
import { createGravityFilter } from './gravity-filter'
import { createRepClassifier } from './rep-classifier'
import { getMagnitude, type Vector } from './vector'

const MIN_STILL_DURATION_MS = 400
/** The cosine of 30°, the largest slope at which the screen is taken as horizontal. */
const MIN_HORIZONTAL_COSINE = 0.87

const isScreenHorizontal = (gravity: Vector): boolean =>
  Math.abs(gravity.z) >= MIN_HORIZONTAL_COSINE * getMagnitude(gravity)

/**
 * Counts a rep when the chest has tilted away from the lying direction and returned to it.
 *
 * Stillness in the middle of a cycle is either a pause at the top or the real lying direction. A second detector
 * starts from there, and the first of the two to complete a cycle is kept.
 */
export const createMotionCounter = (
  startRepCount: number
): RepCounter<AccelerationSample> & { isTracking: () => boolean } => {
  const { gravity, processSample } = createGravityFilter()
  const { classifyCycle, hasCountedRep } = createRepClassifier()
  let repCount = startRepCount
  let detector: CycleDetector | null = null
  let alternateDetector: CycleDetector | null = null
  /** A first cycle with a pause in it. It may be lying down and a first rise, so it counts only if stillness follows. */
  let deferredCycle: TiltCycle | null = null
  let wasStill = false

  const completeCycle = (cycle: TiltCycle): void => {
    repCount = Math.min(repCount + classifyCycle(cycle), MAX_REPS_PER_SET)
    alternateDetector = deferredCycle = null
  }

  const handleStillness = (timestampMs: number): void => {
    if (detector?.isInCycle()) {
      if (!deferredCycle) alternateDetector = createCycleDetector(gravity, timestampMs)
      return
    }
    if (deferredCycle) completeCycle(deferredCycle)
    detector = createCycleDetector(gravity, timestampMs)
  }

  const detectCycles = (timestampMs: number): void => {
    if (!detector) return
    if (
      alternateDetector &&
      !hasCountedRep() &&
      isScreenHorizontal(alternateDetector.restDirection) &&
      !isScreenHorizontal(detector.restDirection)
    ) {
      detector = alternateDetector
      alternateDetector = null
    }
    const cycle = detector.processGravity(gravity, timestampMs)
    const alternateCycle = alternateDetector?.processGravity(gravity, timestampMs)
    if (alternateCycle) {
      detector = alternateDetector
      completeCycle(alternateCycle)
    } else if (cycle) {
      if (!alternateDetector || hasCountedRep() || isScreenHorizontal(detector.restDirection)) completeCycle(cycle)
      else deferredCycle ??= cycle
    }
  }

  const processInput = (sample: AccelerationSample): number => {
    if (!Number.isFinite(sample.timestampMs + sample.x + sample.y + sample.z)) return repCount
    const isStill = processSample(sample) >= MIN_STILL_DURATION_MS
    detectCycles(sample.timestampMs)
    if (isStill && !wasStill) handleStillness(sample.timestampMs)
    wasStill = isStill
    return repCount
  }

  const setRepCount = (count: number): void => {
    repCount = count
  }

  return { processInput, setRepCount, isTracking: () => detector !== null }
}
