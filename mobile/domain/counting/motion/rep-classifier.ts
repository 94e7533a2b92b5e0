import type { TiltCycle } from './cycle-detector'
import { getAngleDegrees } from './vector'

/** A first cycle of this amplitude is a sit-up. A smaller one is a crunch only if it is repeated. */
export const SIT_UP_DEGREES = 55
/** A squat or a stoop tilts the chest by less than this. */
const MAX_SQUAT_DEGREES = 85
const MAX_PEAK_ACCELERATION_G = 1.03
const MAX_FIRST_PATH_RATIO = 2.2
const MAX_PATH_RATIO = 2.8
const MAX_TIRED_PATH_RATIO = 4
const MIN_DURATION_MS = 300
const MAX_FIRST_DURATION_MS = 6_000
export const MAX_REP_DURATION_MS = 20_000
const MAX_AXIS_DEVIATION_DEGREES = 45
const MIN_AMPLITUDE_RATIO = 0.5
const MIN_REPEAT_AMPLITUDE_RATIO = 0.7
const MIN_REPEAT_DURATION_RATIO = 0.5
const MAX_REPEAT_INTERVAL_MS = 8_000

const getDuration = (cycle: TiltCycle): number => cycle.endedAtMs - cycle.startedAtMs

const getRatio = (left: number, right: number): number => Math.min(left, right) / Math.max(left, right)

const hasSameAxis = (left: TiltCycle, right: TiltCycle): boolean =>
  getAngleDegrees(left.rotationAxis, right.rotationAxis) <= MAX_AXIS_DEVIATION_DEGREES

const hasRepDuration = (cycle: TiltCycle): boolean =>
  getDuration(cycle) >= MIN_DURATION_MS && getDuration(cycle) <= MAX_REP_DURATION_MS

/** One smooth swing in which the chest rises: walking and handling are jerky, and the chest sinks in a squat. */
export const hasRepShape = ({ amplitudeDegrees, peakAccelerationG, pathRatio }: TiltCycle): boolean =>
  pathRatio <= MAX_PATH_RATIO && (amplitudeDegrees > MAX_SQUAT_DEGREES || peakAccelerationG <= MAX_PEAK_ACCELERATION_G)

const matchesPreviousRep = (cycle: TiltCycle, previousRep: TiltCycle): boolean => {
  if (!hasSameAxis(cycle, previousRep)) return false
  // A tired trainee shakes and stalls, so an established movement of full range may be less smooth.
  if (cycle.amplitudeDegrees >= SIT_UP_DEGREES) return cycle.pathRatio <= MAX_TIRED_PATH_RATIO
  return hasRepShape(cycle) && cycle.amplitudeDegrees >= previousRep.amplitudeDegrees * MIN_AMPLITUDE_RATIO
}

const isFirstSitUp = (cycle: TiltCycle): boolean =>
  hasRepShape(cycle) &&
  cycle.pathRatio <= MAX_FIRST_PATH_RATIO &&
  cycle.amplitudeDegrees >= SIT_UP_DEGREES &&
  getDuration(cycle) <= MAX_FIRST_DURATION_MS

const isRepeatable = (cycle: TiltCycle): boolean =>
  cycle.amplitudeDegrees > MAX_SQUAT_DEGREES ? cycle.pathRatio <= MAX_TIRED_PATH_RATIO : hasRepShape(cycle)

const isRepetition = (cycle: TiltCycle, previousCycle: TiltCycle): boolean =>
  hasSameAxis(cycle, previousCycle) &&
  isRepeatable(cycle) &&
  isRepeatable(previousCycle) &&
  cycle.startedAtMs - previousCycle.endedAtMs <= MAX_REPEAT_INTERVAL_MS &&
  getRatio(cycle.amplitudeDegrees, previousCycle.amplitudeDegrees) >= MIN_REPEAT_AMPLITUDE_RATIO &&
  getRatio(getDuration(cycle), getDuration(previousCycle)) >= MIN_REPEAT_DURATION_RATIO

type RepClassifier = {
  /** Returns the reps that `cycle` adds: 2 when it repeats, and so confirms, a cycle that had not counted. */
  classifyCycle: (cycle: TiltCycle) => number
  discardUnconfirmedCycle: () => void
  hasCountedRep: () => boolean
}

export const createRepClassifier = (): RepClassifier => {
  let previousRep: TiltCycle | null = null
  let unconfirmedCycle: TiltCycle | null = null

  const classifyCycle = (cycle: TiltCycle): number => {
    const isRep = previousRep ? matchesPreviousRep(cycle, previousRep) : isFirstSitUp(cycle)
    const confirmsCycle = unconfirmedCycle !== null && isRepetition(cycle, unconfirmedCycle)
    if (!hasRepDuration(cycle) || !(isRep || confirmsCycle)) {
      unconfirmedCycle = cycle
      return 0
    }
    previousRep = cycle
    unconfirmedCycle = null
    return confirmsCycle ? 2 : 1
  }

  const discardUnconfirmedCycle = (): void => {
    unconfirmedCycle = null
  }

  return { classifyCycle, discardUnconfirmedCycle, hasCountedRep: () => previousRep !== null }
}
