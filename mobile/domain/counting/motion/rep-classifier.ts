import type { TiltCycle } from './cycle-detector'
import { getAngleDegrees } from './vector'

/** A first cycle of this amplitude is a sit-up. A smaller one is a crunch only if it is repeated. */
const SIT_UP_DEGREES = 55
/** A squat or a stoop tilts the chest by less than this. */
const MAX_SQUAT_DEGREES = 85
const MAX_PEAK_ACCELERATION_G = 1.03
const MIN_DURATION_MS = 300
const MAX_FIRST_DURATION_MS = 6_000
const MAX_DURATION_MS = 20_000
const MAX_AXIS_DEVIATION_DEGREES = 45
const MIN_AMPLITUDE_RATIO = 0.5
const MIN_REPEAT_AMPLITUDE_RATIO = 0.7
const MIN_REPEAT_DURATION_RATIO = 0.5
const MAX_REPEAT_INTERVAL_MS = 6_000

const getDuration = (cycle: TiltCycle): number => cycle.endedAtMs - cycle.startedAtMs

const getRatio = (left: number, right: number): number => Math.min(left, right) / Math.max(left, right)

const hasSameAxis = (left: TiltCycle, right: TiltCycle): boolean =>
  getAngleDegrees(left.rotationAxis, right.rotationAxis) <= MAX_AXIS_DEVIATION_DEGREES

const isPlausibleRep = (cycle: TiltCycle): boolean => {
  const isSquat = cycle.amplitudeDegrees < MAX_SQUAT_DEGREES && cycle.peakAccelerationG > MAX_PEAK_ACCELERATION_G
  return !isSquat && getDuration(cycle) >= MIN_DURATION_MS && getDuration(cycle) <= MAX_DURATION_MS
}

const isEvidentRep = (cycle: TiltCycle, previousRep: TiltCycle | null): boolean =>
  previousRep
    ? hasSameAxis(cycle, previousRep) &&
      cycle.amplitudeDegrees >= Math.min(SIT_UP_DEGREES, previousRep.amplitudeDegrees * MIN_AMPLITUDE_RATIO)
    : cycle.amplitudeDegrees >= SIT_UP_DEGREES && getDuration(cycle) <= MAX_FIRST_DURATION_MS

const isRepetition = (cycle: TiltCycle, previousCycle: TiltCycle): boolean =>
  hasSameAxis(cycle, previousCycle) &&
  cycle.startedAtMs - previousCycle.endedAtMs <= MAX_REPEAT_INTERVAL_MS &&
  getRatio(cycle.amplitudeDegrees, previousCycle.amplitudeDegrees) >= MIN_REPEAT_AMPLITUDE_RATIO &&
  getRatio(getDuration(cycle), getDuration(previousCycle)) >= MIN_REPEAT_DURATION_RATIO

type RepClassifier = {
  /** Returns the reps that `cycle` adds: 2 when it repeats, and so confirms, a cycle that had not counted. */
  classifyCycle: (cycle: TiltCycle) => number
  hasCountedRep: () => boolean
}

export const createRepClassifier = (): RepClassifier => {
  let previousRep: TiltCycle | null = null
  let unconfirmedCycle: TiltCycle | null = null

  const classifyCycle = (cycle: TiltCycle): number => {
    if (!isPlausibleRep(cycle)) return 0
    const confirmsCycle = unconfirmedCycle !== null && isRepetition(cycle, unconfirmedCycle)
    if (!confirmsCycle && !isEvidentRep(cycle, previousRep)) {
      unconfirmedCycle = cycle
      return 0
    }
    previousRep = cycle
    unconfirmedCycle = null
    return confirmsCycle ? 2 : 1
  }

  return { classifyCycle, hasCountedRep: () => previousRep !== null }
}
