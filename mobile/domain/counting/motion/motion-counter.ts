import type { AccelerationSample } from '../counter-inputs'
import { clampRepCount, type RepCounter } from '../rep-counter'
import { createCycleDetector, type CycleDetector, type TiltCycle } from './cycle-detector'
import { createGravityFilter, isScreenHorizontal, type Stillness } from './gravity-filter'
import { createRepClassifier, hasRepShape, MAX_REP_DURATION_MS, SIT_UP_DEGREES } from './rep-classifier'

/** The chest decelerates at the top of a rise, so the phone reads no more than gravity there. */
const MAX_UPWARD_PEAK_ACCELERATION_G = 1.01

/** How long a movement that did not count is reported. */
const REJECTION_DURATION_MS = 6000

const isUpwardSwing = (cycle: TiltCycle): boolean =>
  hasRepShape(cycle) && cycle.peakAccelerationG <= MAX_UPWARD_PEAK_ACCELERATION_G

/** A second hypothesis of the lying direction, taken from stillness in the middle of a cycle. */
type Alternative = {
  detector: CycleDetector
  /** Its first cycle. That may be part of one larger movement, so it is held until a second one follows. */
  firstCycle: TiltCycle | null
  /** The main detector's cycle across the stillness: a first rep with a pause, or lying down and a first rise. */
  deferredCycle: TiltCycle | null
}

const isReplaceable = ({ detector, deferredCycle }: Alternative): boolean =>
  detector.isInCycle() && !deferredCycle && !isScreenHorizontal(detector.restDirection)

/**
 * Counts a rep when the chest has tilted away from the lying direction and returned to it.
 *
 * The lying direction is where the phone was still. Stillness in the middle of a cycle is either a pause at the top
 * or the real lying direction, so both are tracked until the movement that follows decides between them.
 */
export const createMotionCounter = (
  startRepCount: number
): RepCounter<AccelerationSample> & { isTracking: () => boolean; isRejectingMovement: () => boolean } => {
  const { gravity, processSample } = createGravityFilter()
  const { classifyCycle, discardUnconfirmedCycle, hasCountedRep } = createRepClassifier()
  let repCount = startRepCount
  let rejectedAtMs = -Infinity
  let latestTimestampMs = 0
  let mainDetector: CycleDetector | null = null
  let alternative: Alternative | null = null

  const completeCycle = (cycle: TiltCycle): void => {
    const addedRepCount = classifyCycle(cycle)
    repCount = clampRepCount(repCount + addedRepCount)
    rejectedAtMs = addedRepCount > 0 ? -Infinity : cycle.endedAtMs
    alternative = null
  }

  /** Until a rep shows the lying direction, a horizontal screen is the best evidence of it, and a rest the next. */
  const shouldReplaceDetector = (detector: CycleDetector, stillness: Stillness, timestampMs: number): boolean => {
    if (!detector.isInCycle() || alternative?.firstCycle || alternative?.deferredCycle) return false
    if (timestampMs - detector.getStartTime() > MAX_REP_DURATION_MS) return !alternative?.detector.isInCycle()
    if (hasCountedRep()) return false
    const isHorizontal = isScreenHorizontal(gravity)
    return isHorizontal === isScreenHorizontal(detector.restDirection)
      ? stillness === 'rest' && !detector.hasRested()
      : isHorizontal && (stillness === 'rest' || !detector.hasRested())
  }

  const handleStillness = (stillness: Stillness, timestampMs: number): void => {
    if (!mainDetector || shouldReplaceDetector(mainDetector, stillness, timestampMs)) {
      mainDetector = createCycleDetector(gravity, timestampMs)
      alternative = null
    }
    if (!mainDetector.isInCycle()) {
      if (stillness === 'rest') mainDetector.recordRest(gravity)
      if (alternative?.deferredCycle && !isScreenHorizontal(alternative.detector.restDirection)) {
        completeCycle(alternative.deferredCycle)
      }
      return
    }
    if (!alternative || isReplaceable(alternative)) {
      alternative = { detector: createCycleDetector(gravity, timestampMs), firstCycle: null, deferredCycle: null }
    }
    if (stillness === 'rest' && !alternative.detector.isInCycle()) alternative.detector.recordRest(gravity)
  }

  const advanceMainDetector = (detector: CycleDetector, timestampMs: number): void => {
    const cycle = detector.processGravity(gravity, timestampMs)
    if (!cycle) return
    const isFromLying = hasCountedRep() || isScreenHorizontal(detector.restDirection) || isUpwardSwing(cycle)
    if (!alternative || isFromLying) completeCycle(cycle)
    else alternative.deferredCycle ??= cycle
  }

  const advanceAlternative = (detector: CycleDetector, hypothesis: Alternative, timestampMs: number): void => {
    const cycle = hypothesis.detector.processGravity(gravity, timestampMs)
    if (!cycle) return
    const { firstCycle, deferredCycle } = hypothesis
    const isHorizontal = isScreenHorizontal(hypothesis.detector.restDirection)
    // Measured from its lowest point, a squat looks like a crunch.
    if ((deferredCycle || !isHorizontal) && cycle.amplitudeDegrees < SIT_UP_DEGREES) {
      hypothesis.deferredCycle = null
      return
    }
    const isPreferred = isHorizontal && !hasCountedRep() && !isScreenHorizontal(detector.restDirection)
    if (!firstCycle && !deferredCycle && !isPreferred) {
      hypothesis.firstCycle = cycle
      return
    }
    mainDetector = hypothesis.detector
    if (firstCycle) completeCycle(firstCycle)
    completeCycle(cycle)
  }

  const processInput = (sample: AccelerationSample): number => {
    const { timestampMs } = sample
    if (!Number.isFinite(timestampMs + sample.x + sample.y + sample.z)) return repCount
    latestTimestampMs = timestampMs
    const stillness = processSample(sample)
    if (mainDetector) advanceMainDetector(mainDetector, timestampMs)
    if (mainDetector && alternative) advanceAlternative(mainDetector, alternative, timestampMs)
    if (stillness) handleStillness(stillness, timestampMs)
    return repCount
  }

  const setRepCount = (count: number): void => {
    repCount = count
    discardUnconfirmedCycle()
    if (!alternative) return
    alternative.firstCycle = null
    if (hasCountedRep()) return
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
