import type { TiltCycle } from './cycle-detector'
import { MIN_REST_MS } from './gravity-filter'
import { addRepToProfile, type SetProfile } from './set-profile'
import { getAngleDegrees } from './vector'

/** A first cycle of this amplitude is a sit-up. A smaller one is a crunch only if it is repeated. */
export const SIT_UP_DEGREES = 55
/** A squat or a stoop tilts the chest by less than this. */
const MAX_SQUAT_DEGREES = 85
/** The chest decelerates at the top of a rise, so the phone reads no more than gravity there. */
const MAX_PEAK_ACCELERATION_G = 1.02
const MAX_PATH_RATIO = 2.5
const MAX_DEVIATION_DEGREES = 45
const MIN_REP_DURATION_MS = 300
/** A trainee who stays up for longer than this has got up, unless more reps follow. */
export const MAX_REP_DURATION_MS = 12_000
/** Without a stay at the top, `durationMs` is at most this multiple of `riseMs`. */
const MAX_DURATION_PER_RISE = 4
/** Two ranges or times are equal from the first ratio up, and belong to different movements below the second. */
const EQUAL_RATIO = 0.8
const SIMILAR_RATIO = 0.5
/** Up to this many reps are withdrawn when the set shows that they were part of getting down. */
const MAX_WITHDRAWN_REP_COUNT = 2

const getRatio = (left: number, right: number): number => Math.min(left, right) / Math.max(left, right)

const getAxisDeviation = (cycle: TiltCycle, other: TiltCycle | SetProfile): number =>
  getAngleDegrees(cycle.rotationAxis, other.rotationAxis)

const getGapMs = (earlier: TiltCycle | SetProfile, cycle: TiltCycle): number =>
  cycle.endedAtMs - cycle.durationMs - earlier.endedAtMs

/** Walking and handling the phone are jerky. */
const isSmooth = ({ pathRatio, durationMs }: TiltCycle): boolean =>
  pathRatio <= MAX_PATH_RATIO && durationMs >= MIN_REP_DURATION_MS

/** The chest rises in a sit-up, and sinks in a squat. */
export const isUpwardSwing = (cycle: TiltCycle): boolean =>
  isSmooth(cycle) && cycle.peakAccelerationG <= MAX_PEAK_ACCELERATION_G

const hasRepShape = (cycle: TiltCycle): boolean =>
  cycle.amplitudeDegrees > MAX_SQUAT_DEGREES ? isSmooth(cycle) : isUpwardSwing(cycle)

const isFirstSitUp = (cycle: TiltCycle): boolean =>
  hasRepShape(cycle) &&
  cycle.amplitudeDegrees >= SIT_UP_DEGREES &&
  cycle.durationMs <= cycle.riseMs * MAX_DURATION_PER_RISE + MIN_REST_MS

const hasFullRange = (cycle: TiltCycle, profile: SetProfile): boolean =>
  cycle.amplitudeDegrees >= profile.amplitudeDegrees * EQUAL_RATIO

const keepsTempo = (cycle: TiltCycle, { durationMs }: SetProfile): boolean =>
  cycle.durationMs <= Math.max(durationMs / SIMILAR_RATIO, durationMs + MIN_REST_MS)

/**
 * Only a tired rep takes much longer than the set's others, and it rises more slowly than they do. Getting up and
 * tilting the phone to read it rise as quickly as a rep, and then stay up.
 */
const continuesSet = (cycle: TiltCycle, profile: SetProfile): boolean => {
  const isTired =
    cycle.riseMs > profile.riseMs / EQUAL_RATIO &&
    cycle.durationMs <= MAX_REP_DURATION_MS &&
    cycle.pathRatio <= MAX_PATH_RATIO / EQUAL_RATIO
  const isOnTime = cycle.endedAtMs - profile.endedAtMs <= profile.periodMs / EQUAL_RATIO
  const isShortRep =
    cycle.amplitudeDegrees >= profile.amplitudeDegrees * SIMILAR_RATIO &&
    (isOnTime || cycle.riseMs >= profile.riseMs * EQUAL_RATIO) &&
    isSmooth(cycle)
  return (
    getAxisDeviation(cycle, profile) <= MAX_DEVIATION_DEGREES &&
    (hasFullRange(cycle, profile) || isShortRep) &&
    (keepsTempo(cycle, profile) || isTired)
  )
}

const isRepetition = (cycle: TiltCycle, earlierCycle: TiltCycle): boolean =>
  hasRepShape(cycle) &&
  hasRepShape(earlierCycle) &&
  getAxisDeviation(cycle, earlierCycle) <= MAX_DEVIATION_DEGREES &&
  getRatio(cycle.amplitudeDegrees, earlierCycle.amplitudeDegrees) >= EQUAL_RATIO &&
  getGapMs(earlierCycle, cycle) <= MAX_REP_DURATION_MS

/** Whether `nextRep` shows that what has counted so far was getting down or placing the phone. */
const isFalseStart = (profile: SetProfile, nextRep: TiltCycle): boolean => {
  const deviationDegrees = getAxisDeviation(nextRep, profile)
  const wasMeasuredFromTop =
    deviationDegrees >= 180 - MAX_DEVIATION_DEGREES && getGapMs(profile, nextRep) <= MAX_REP_DURATION_MS / 2
  if (profile.repCount > MAX_WITHDRAWN_REP_COUNT || wasMeasuredFromTop) return false
  const wasUpright =
    getAngleDegrees(profile.restDirection, nextRep.restDirection) > MAX_DEVIATION_DEGREES &&
    Math.abs(profile.restDirection.z) < Math.abs(nextRep.restDirection.z)
  const wasFarShorter = profile.amplitudeDegrees < nextRep.amplitudeDegrees * SIMILAR_RATIO
  // After two equal reps, another axis means that the phone was turned.
  const wasOtherMovement = profile.repCount === 1 && deviationDegrees > MAX_DEVIATION_DEGREES
  return wasUpright || wasFarShorter || wasOtherMovement
}

/** The reps among `cycle` and the cycle before it, if that one has not counted. */
const findReps = (cycle: TiltCycle, unconfirmedCycle: TiltCycle | null, profile: SetProfile | null): TiltCycle[] => {
  const isRep = profile && !isFalseStart(profile, cycle) ? continuesSet(cycle, profile) : isFirstSitUp(cycle)
  if (unconfirmedCycle && isRepetition(cycle, unconfirmedCycle)) {
    const followsRestAtTop = profile && isRep && unconfirmedCycle.riseMs >= profile.riseMs * EQUAL_RATIO
    // A trainee changes the range or the tempo. A movement that differs in both is another look at the phone.
    const isNewMovement =
      getRatio(cycle.durationMs, unconfirmedCycle.durationMs) >= SIMILAR_RATIO &&
      (!profile || profile.repCount === 1 || hasFullRange(cycle, profile) || keepsTempo(cycle, profile))
    if (followsRestAtTop || isNewMovement) return [unconfirmedCycle, cycle]
  }
  return isRep ? [cycle] : []
}

type RepClassifier = {
  /** Returns the change to the count, or null if `cycle` is rejected. It can confirm or withdraw earlier cycles. */
  classifyCycle: (cycle: TiltCycle) => number | null
  /** Forgets the cycles that a later one could still confirm or replace. */
  discardUnconfirmedCycles: () => void
  /** Whether two reps have shown the lying direction. */
  isSetEstablished: () => boolean
}

export const createRepClassifier = (): RepClassifier => {
  let profile: SetProfile | null = null
  let unconfirmedCycle: TiltCycle | null = null

  const isSetEstablished = (): boolean => profile !== null && profile.repCount > 1

  const classifyCycle = (cycle: TiltCycle): number | null => {
    const reps = findReps(cycle, unconfirmedCycle, profile)
    const [firstRep] = reps
    unconfirmedCycle = firstRep ? null : cycle
    if (!firstRep) return null
    const withdrawnRepCount = profile && isFalseStart(profile, firstRep) ? profile.repCount : 0
    profile = reps.reduce(addRepToProfile, withdrawnRepCount > 0 ? null : profile)
    return reps.length - withdrawnRepCount
  }

  const discardUnconfirmedCycles = (): void => {
    unconfirmedCycle = null
    if (!isSetEstablished()) profile = null
  }

  return { classifyCycle, discardUnconfirmedCycles, isSetEstablished }
}
