import { getLift, isCurledUp, isLying, type Posture } from './posture'
import { MIN_AMPLITUDE, MIN_SINGLE_AMPLITUDE, type RepRange } from './rep-range'

/** In torso lengths. A smaller change of `lift` is the model's noise. */
const LIFT_TOLERANCE = 0.05
/** A rise lasts longer than this, and a torso that gains nothing for this long has stopped. */
const MIN_PHASE_DURATION_MS = 300
/** The time over which the baseline adapts to a posture that is held. */
const SETTLING_DURATION_MS = 2000
/** The share of a rise that the shoulders must make themselves; lifting the head alone gives less. */
const MIN_SHOULDER_FRACTION = 0.4

/** One movement from lying, up, and back down. */
type Cycle = {
  baselineLift: number
  /** The last posture within `LIFT_TOLERANCE` of the baseline. */
  restPosture: Posture
  peakLift: number
  /** The largest amplitude at which the posture was that of a sit-up. */
  curlAmplitude: number
  /** The last `curlAmplitude` that gained `LIFT_TOLERANCE`. */
  progress: { amplitude: number; timestampMs: number }
  /** True when only the top of the rise is in view. */
  hasEmerged: boolean
  isCounted: boolean
}

const startCycle = (restPosture: Posture, baselineLift = restPosture.lift): Cycle => ({
  baselineLift,
  restPosture,
  peakLift: restPosture.lift,
  curlAmplitude: 0,
  progress: { amplitude: 0, timestampMs: restPosture.timestampMs },
  hasEmerged: false,
  isCounted: false,
})

/** The baseline follows a resting torso down at once and up slowly, so that noise and drift never add up to a rep. */
const getNextBaseline = ({ baselineLift, restPosture }: Cycle, { lift, timestampMs }: Posture): number => {
  const weight = Math.min((timestampMs - restPosture.timestampMs) / SETTLING_DURATION_MS, 1)
  return Math.min(lift, baselineLift + weight * (lift - baselineLift))
}

/** The part of the rise to `posture` that is a sit-up. Hips that drop, as after a glute bridge, add nothing to it. */
const measureCurl = ({ baselineLift, restPosture }: Cycle, posture: Posture, torsoLength: number): number => {
  if (!isCurledUp(posture)) return 0
  const getTravel = (joint: 'shoulder' | 'hip'): number =>
    getLift(restPosture.joints[joint], posture.joints[joint], posture.headDirection)
  const minShoulderTravel = MIN_SHOULDER_FRACTION * Math.min(posture.lift - restPosture.lift, torsoLength)
  if (getTravel('shoulder') < minShoulderTravel) return 0
  return (posture.lift - baselineLift + Math.min(getTravel('hip'), 0)) / torsoLength
}

/** Consumes one body's next posture and its smoothed `torsoLength`, and returns the number of reps that it completes. */
type RiseDetector = (posture: Posture, torsoLength: number) => number

/** The cycle of an end-on body that has come into view, having lain flat while it was hidden. */
const startEmergedCycle = (posture: Posture): Cycle => ({
  ...startCycle({ ...posture, joints: { ...posture.joints, shoulder: posture.joints.hip }, lift: 0 }),
  hasEmerged: true,
})

/** The first cycle starts at the first lying posture, or has already started if the body `hasEmerged`. */
export const createRiseDetector = (range: RepRange, hasEmerged: boolean): RiseDetector => {
  let cycle: Cycle | null = null

  return (posture, torsoLength) => {
    if (hasEmerged) cycle ??= startEmergedCycle(posture)
    if (!cycle) {
      if (isLying(posture)) cycle = startCycle(posture)
      return 0
    }
    const { timestampMs, lift } = posture
    cycle.peakLift = Math.max(cycle.peakLift, lift)
    cycle.curlAmplitude = Math.max(cycle.curlAmplitude, measureCurl(cycle, posture, torsoLength))

    const { baselineLift, peakLift, curlAmplitude } = cycle
    if (curlAmplitude >= cycle.progress.amplitude + LIFT_TOLERANCE) {
      cycle.progress = { amplitude: curlAmplitude, timestampMs }
    }
    const amplitude = (peakLift - baselineLift) / torsoLength
    if (amplitude < MIN_AMPLITUDE) {
      const isResting = lift <= baselineLift + LIFT_TOLERANCE * torsoLength
      if (isResting) cycle = startCycle(posture, getNextBaseline(cycle, posture))
      return 0
    }

    const stalledMs = timestampMs - cycle.progress.timestampMs
    const descent = (peakLift - lift) / torsoLength
    // A glitch or a moved phone can leave the baseline too low, so a smaller descent ends a long stay at the top.
    const hasDescended =
      descent >= amplitude / 2 || (stalledMs >= SETTLING_DURATION_MS && descent >= MIN_SINGLE_AMPLITUDE)
    const hasReachedTop =
      cycle.hasEmerged || hasDescended || stalledMs >= MIN_PHASE_DURATION_MS || range.isAtTop(curlAmplitude)
    const isRise =
      curlAmplitude >= MIN_AMPLITUDE &&
      (cycle.hasEmerged || timestampMs - cycle.restPosture.timestampMs > MIN_PHASE_DURATION_MS)

    let addedRepCount = 0
    if (!cycle.isCounted && isRise && hasReachedTop && range.isRep(curlAmplitude)) {
      cycle.isCounted = true
      addedRepCount = range.countRep(curlAmplitude, timestampMs)
    }
    if (hasDescended && isLying(posture)) {
      if (cycle.isCounted) range.addRep(curlAmplitude)
      else if (isRise) addedRepCount = range.addShortRise(curlAmplitude, timestampMs)
      cycle = startCycle(posture)
    }
    return addedRepCount
  }
}
