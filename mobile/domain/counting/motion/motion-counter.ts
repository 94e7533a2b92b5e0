import type { AccelerationSample } from '../counter-inputs'
import { clampReps, type RepCounter } from '../rep-counter'
import { createCycleDetector, type CycleDetector, type TiltCycle } from './cycle-detector'
import { createGravityFilter, isScreenHorizontal, type Stillness } from './gravity-filter'
import { createRepClassifier, isUpwardSwing, MAX_REP_DURATION_MS, SIT_UP_DEGREES } from './rep-classifier'

const REJECTION_DURATION_MS = 6000

type MotionCounter = RepCounter<AccelerationSample> & {
  /** Whether the phone has lain still, so that counting has started. */
  isTracking: () => boolean
  /** Whether a movement that did not count has ended in the last `REJECTION_DURATION_MS`, with no rep since. */
  isRejectingMovement: () => boolean
}

/** A second hypothesis of the lying direction, taken from stillness in the middle of a cycle. */
type Alternative = {
  detector: CycleDetector
  /** Its first cycle. That may be part of one larger movement, so it is held until a second one follows. */
  firstCycle: TiltCycle | null
  /** The main detector's cycle across the stillness: a first rep with a pause, or lying down and a first rise. */
  deferredCycle: TiltCycle | null
}

const hasTimedOut = (detector: CycleDetector, timestampMs: number): boolean =>
  timestampMs - detector.getStartedAtMs() > MAX_REP_DURATION_MS

/** Whether a newer stillness may replace the alternative: the phone has left it, and no current evidence supports it. */
const isReplaceable = ({ detector, firstCycle, deferredCycle }: Alternative, timestampMs: number): boolean => {
  const hasEvidence = firstCycle !== null || isScreenHorizontal(detector.restDirection)
  return detector.isInCycle() && !deferredCycle && (!hasEvidence || hasTimedOut(detector, timestampMs))
}

/**
 * Counts a rep when the chest has tilted away from the lying direction and returned to it.
 *
 * Each sample passes through three stages:
 * 1. `gravity-filter` estimates the direction of gravity, and reports when the phone becomes still.
 * 2. `cycle-detector` measures each tilt away from a direction in which the phone was still, and back.
 * 3. `rep-classifier` decides whether that cycle is a rep.
 *
 * The rest direction of `mainDetector` is taken as the lying direction. Stillness in the middle of its cycle is either
 * a pause at the top or the real lying direction, so `alternative` runs a second detector from there, until the
 * movement that follows decides between them.
 */
export const createMotionCounter = (startRepCount: number): MotionCounter => {
  const { gravity, processSample } = createGravityFilter()
  const { classifyCycle, applyCorrection, isSetEstablished } = createRepClassifier()
  let repCount = startRepCount
  let rejectedAtMs = -Infinity
  let latestTimestampMs = 0
  let mainDetector: CycleDetector | null = null
  let alternative: Alternative | null = null

  /** Classifies a cycle of the main detector, which ends the alternative. */
  const countCycle = (cycle: TiltCycle): void => {
    const addedRepCount = classifyCycle(cycle)
    repCount = clampReps(repCount + (addedRepCount ?? 0))
    rejectedAtMs = addedRepCount === null ? cycle.endedAtMs : -Infinity
    alternative = null
  }

  /** Until the set shows the lying direction, a horizontal screen is the best evidence of it, and a rest the next. */
  const shouldReplaceDetector = (detector: CycleDetector, stillness: Stillness, timestampMs: number): boolean => {
    const hasPendingCycle = Boolean(alternative?.firstCycle ?? alternative?.deferredCycle)
    if (!detector.isInCycle() || hasPendingCycle) return false
    const isHorizontal = isScreenHorizontal(gravity)
    const wasHorizontal = isScreenHorizontal(detector.restDirection)
    const hasSatUp = wasHorizontal && !isHorizontal

    // A cycle that never ends means that the phone was moved, unless the trainee is sitting up in the middle of a set.
    if (hasTimedOut(detector, timestampMs)) {
      const isSittingInSet = hasSatUp && isSetEstablished()
      return !isSittingInSet && !alternative?.detector.isInCycle()
    }
    if (hasSatUp || isSetEstablished()) return false

    // Either kind of evidence outweighs a direction in which the phone only paused. It takes both to outweigh a rest.
    const isResting = stillness === 'rest'
    const hasBecomeHorizontal = isHorizontal && !wasHorizontal
    return detector.hasRested() ? hasBecomeHorizontal && isResting : hasBecomeHorizontal || isResting
  }

  const handleStillness = (stillness: Stillness, timestampMs: number): void => {
    if (!mainDetector || shouldReplaceDetector(mainDetector, stillness, timestampMs)) {
      mainDetector = createCycleDetector(gravity, timestampMs)
      alternative = null
    }
    if (!mainDetector.isInCycle()) {
      if (stillness === 'rest') mainDetector.recordRest(gravity)
      // The phone is still at the main direction again, so the stillness within the deferred cycle was a pause at the top.
      if (alternative?.deferredCycle && !isScreenHorizontal(alternative.detector.restDirection)) {
        countCycle(alternative.deferredCycle)
      }
      return
    }
    if (!alternative || isReplaceable(alternative, timestampMs)) {
      alternative = { detector: createCycleDetector(gravity, timestampMs), firstCycle: null, deferredCycle: null }
    }
    if (stillness === 'rest' && !alternative.detector.isInCycle()) alternative.detector.recordRest(gravity)
  }

  /** A cycle is deferred while the alternative may be the real lying direction. */
  const advanceMainDetector = (timestampMs: number): void => {
    if (!mainDetector) return
    const cycle = mainDetector.processGravity(gravity, timestampMs)
    if (!cycle) return
    const isFromLying = isSetEstablished() || isScreenHorizontal(mainDetector.restDirection) || isUpwardSwing(cycle)
    if (!alternative || isFromLying) countCycle(cycle)
    else alternative.deferredCycle ??= cycle
  }

  /** The alternative replaces the main detector at its second cycle, or at its first if other evidence supports it. */
  const advanceAlternative = (timestampMs: number): void => {
    if (!mainDetector || !alternative) return
    const { detector, firstCycle, deferredCycle } = alternative
    const cycle = detector.processGravity(gravity, timestampMs)
    if (!cycle) return
    // `countCycle` clears this if the cycle counts.
    rejectedAtMs = timestampMs

    const isHorizontal = isScreenHorizontal(detector.restDirection)
    // Measured from its lowest point, a squat looks like a crunch.
    const mayBeSquat = cycle.amplitudeDegrees < SIT_UP_DEGREES && (deferredCycle !== null || !isHorizontal)
    if (mayBeSquat) {
      alternative.deferredCycle = null
      return
    }

    const isOnlyHorizontalDirection = isHorizontal && !isScreenHorizontal(mainDetector.restDirection)
    const isConfirmed =
      firstCycle !== null || deferredCycle !== null || (isOnlyHorizontalDirection && !isSetEstablished())
    if (!isConfirmed) {
      alternative.firstCycle = cycle
      return
    }

    mainDetector = detector
    if (firstCycle) countCycle(firstCycle)
    countCycle(cycle)
  }

  const processInput = (sample: AccelerationSample): number => {
    const { timestampMs } = sample
    if (!Number.isFinite(timestampMs + sample.x + sample.y + sample.z)) return repCount
    latestTimestampMs = timestampMs
    const stillness = processSample(sample)
    advanceMainDetector(timestampMs)
    advanceAlternative(timestampMs)
    if (stillness) handleStillness(stillness, timestampMs)
    return repCount
  }

  const setRepCount = (nextRepCount: number): void => {
    applyCorrection(Math.max(0, repCount - nextRepCount))
    repCount = nextRepCount
    if (!alternative) return
    alternative.firstCycle = null
    if (isSetEstablished()) return
    // A trainee who sits when the set begins is about to lie down, which must not complete a rep.
    mainDetector = alternative.detector
    alternative = null
  }

  return {
    processInput,
    setRepCount,
    isTracking: () => mainDetector !== null,
    isRejectingMovement: () => latestTimestampMs - rejectedAtMs < REJECTION_DURATION_MS,
  }
}
