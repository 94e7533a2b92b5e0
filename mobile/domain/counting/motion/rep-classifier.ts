import type { TiltCycle } from './cycle-detector'
import { MIN_REST_MS } from './gravity-filter'
import { getAngleDegrees } from './vector'

/** A first cycle of this amplitude is a sit-up. A smaller one is a crunch only if it is repeated. */
export const SIT_UP_DEGREES = 55
/** A squat or a stoop tilts the chest by less than this. */
const MAX_SQUAT_DEGREES = 85
/** The chest decelerates at the top of a rise, so the phone reads no more than gravity there. */
const MAX_PEAK_ACCELERATION_G = 1.02
/** A cycle with a longer `pathRatio` is jerky. A slow rep is allowed some tremor. */
const MAX_PATH_RATIO = 2.5
const MAX_RELAXED_PATH_RATIO = 3.125
/** Two axes or directions within this angle are the same. */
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

/** A set's own range and tempo. */
type SetProfile = Pick<
  TiltCycle,
  'amplitudeDegrees' | 'durationMs' | 'riseMs' | 'restDirection' | 'rotationAxis' | 'endedAtMs'
> & {
  repCount: number
  /** The time between the ends of the latest two reps; Infinity after the first. */
  periodMs: number
}

/** Range and duration follow the latest reps. The rise is the mean of all, so that the slow reps at the end of a set stay above it. */
const addRepToProfile = (profile: SetProfile | null, rep: TiltCycle): SetProfile => {
  const { amplitudeDegrees, durationMs, riseMs } = profile ?? rep
  const repCount = (profile?.repCount ?? 0) + 1
  return {
    amplitudeDegrees: (amplitudeDegrees + rep.amplitudeDegrees) / 2,
    durationMs: (durationMs + rep.durationMs) / 2,
    riseMs: riseMs + (rep.riseMs - riseMs) / repCount,
    restDirection: rep.restDirection,
    rotationAxis: rep.rotationAxis,
    endedAtMs: rep.endedAtMs,
    periodMs: profile ? rep.endedAtMs - profile.endedAtMs : Infinity,
    repCount,
  }
}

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
 * Only a fatigued rep takes much longer than the set's others, and it rises more slowly than they do. Getting up and
 * tilting the phone to read it rise as quickly as a rep, and then stay up.
 */
const continuesSet = (cycle: TiltCycle, profile: SetProfile): boolean => {
  const isSlowRep =
    cycle.riseMs > profile.riseMs / EQUAL_RATIO &&
    cycle.durationMs <= MAX_REP_DURATION_MS &&
    cycle.pathRatio <= MAX_RELAXED_PATH_RATIO
  const isOnTime = cycle.endedAtMs - profile.endedAtMs <= profile.periodMs / EQUAL_RATIO
  const isShortRep =
    cycle.amplitudeDegrees >= profile.amplitudeDegrees * SIMILAR_RATIO &&
    (isOnTime || cycle.riseMs >= profile.riseMs * EQUAL_RATIO) &&
    isSmooth(cycle)
  return (
    getAxisDeviation(cycle, profile) <= MAX_DEVIATION_DEGREES &&
    (hasFullRange(cycle, profile) || isShortRep) &&
    (keepsTempo(cycle, profile) || isSlowRep)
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
  // The opposite axis, soon after, is the same movement measured from its other end, so the reps were real.
  const wasMeasuredFromTop =
    deviationDegrees >= 180 - MAX_DEVIATION_DEGREES && getGapMs(profile, nextRep) <= MAX_REP_DURATION_MS / 2
  if (profile.repCount > MAX_WITHDRAWN_REP_COUNT || wasMeasuredFromTop) return false
  // The screen was further from horizontal between the earlier cycles than it is now.
  const wasUpright =
    getAngleDegrees(profile.restDirection, nextRep.restDirection) > MAX_DEVIATION_DEGREES &&
    Math.abs(profile.restDirection.z) < Math.abs(nextRep.restDirection.z)
  const wasFarShorter = profile.amplitudeDegrees < nextRep.amplitudeDegrees * SIMILAR_RATIO
  // After two equal reps, another axis means that the phone was turned.
  const wasOtherMovement = profile.repCount === 1 && deviationDegrees > MAX_DEVIATION_DEGREES
  return wasUpright || wasFarShorter || wasOtherMovement
}

/** Whether two cycles of the same shape start a set, or change its range or tempo. */
const startsNewPattern = (cycle: TiltCycle, earlierCycle: TiltCycle, profile: SetProfile | null): boolean => {
  if (getRatio(cycle.durationMs, earlierCycle.durationMs) < SIMILAR_RATIO) return false
  if (!profile || profile.repCount === 1) return true
  // A movement that differs in both range and tempo is another look at the phone.
  return hasFullRange(cycle, profile) || keepsTempo(cycle, profile)
}

/** The reps among `cycle` and the cycle before it, if that one has not counted. */
const findReps = (cycle: TiltCycle, unconfirmedCycle: TiltCycle | null, profile: SetProfile | null): TiltCycle[] => {
  const isRep = profile && !isFalseStart(profile, cycle) ? continuesSet(cycle, profile) : isFirstSitUp(cycle)
  if (unconfirmedCycle && isRepetition(cycle, unconfirmedCycle)) {
    // The earlier cycle rose no more quickly than a rep, so it was one with a rest at the top.
    const followsRestAtTop = profile && isRep && unconfirmedCycle.riseMs >= profile.riseMs * EQUAL_RATIO
    if (followsRestAtTop || startsNewPattern(cycle, unconfirmedCycle, profile)) return [unconfirmedCycle, cycle]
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
