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
/** Two ranges or times are taken as equal when the smaller is at least this fraction of the larger. */
const MIN_EQUAL_RATIO = 0.8
/** Below this fraction, they belong to different movements. */
const MIN_SIMILAR_RATIO = 0.5
/** Up to this many reps are withdrawn when the set shows that they were part of getting down. */
const MAX_WITHDRAWN_REP_COUNT = 2

/** A set's own range and tempo. */
type SetProfile = Pick<
  TiltCycle,
  'amplitudeDegrees' | 'durationMs' | 'riseMs' | 'restDirection' | 'rotationAxis' | 'endedAtMs'
> & {
  repCount: number
  /** The part of `repCount` that the trainee has not undone. */
  countedRepCount: number
  /** The time between the ends of the latest two reps; Infinity after the first. */
  periodMs: number
}

/**
 * `amplitudeDegrees` and `durationMs` follow the latest reps. `riseMs` is the mean of all, so that the slow reps at the
 * end of a set stay above it.
 */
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
    countedRepCount: (profile?.countedRepCount ?? 0) + 1,
  }
}

const getRatio = (left: number, right: number): number => Math.min(left, right) / Math.max(left, right)

const getAxisDeviationDegrees = (cycle: TiltCycle, other: TiltCycle | SetProfile): number =>
  getAngleDegrees(cycle.rotationAxis, other.rotationAxis)

const hasSameAxis = (cycle: TiltCycle, other: TiltCycle | SetProfile): boolean =>
  getAxisDeviationDegrees(cycle, other) <= MAX_DEVIATION_DEGREES

/** From the end of `earlier` to the start of `cycle`. */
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
  cycle.amplitudeDegrees >= profile.amplitudeDegrees * MIN_EQUAL_RATIO

const hasUsualDuration = (cycle: TiltCycle, { durationMs }: SetProfile): boolean =>
  cycle.durationMs <= Math.max(durationMs / MIN_SIMILAR_RATIO, durationMs + MIN_REST_MS)

/**
 * Only a fatigued rep takes much longer than the set's others, and it rises more slowly than they do. Getting up and
 * tilting the phone to read it rise as quickly as a rep, and then stay up.
 */
const isFatiguedRep = (cycle: TiltCycle, profile: SetProfile): boolean =>
  cycle.riseMs > profile.riseMs / MIN_EQUAL_RATIO &&
  cycle.durationMs <= MAX_REP_DURATION_MS &&
  cycle.pathRatio <= MAX_RELAXED_PATH_RATIO

const risesNoFaster = (cycle: TiltCycle, profile: SetProfile): boolean =>
  cycle.riseMs >= profile.riseMs * MIN_EQUAL_RATIO

/** Part of the set's range is a rep if it comes at the set's period, or if its rise takes as long as a full one. */
const isPartialRep = (cycle: TiltCycle, profile: SetProfile): boolean => {
  const hasSimilarRange = cycle.amplitudeDegrees >= profile.amplitudeDegrees * MIN_SIMILAR_RATIO
  const isWithinPeriod = cycle.endedAtMs - profile.endedAtMs <= profile.periodMs / MIN_EQUAL_RATIO
  return hasSimilarRange && isSmooth(cycle) && (isWithinPeriod || risesNoFaster(cycle, profile))
}

const continuesSet = (cycle: TiltCycle, profile: SetProfile): boolean =>
  hasSameAxis(cycle, profile) &&
  (hasFullRange(cycle, profile) || isPartialRep(cycle, profile)) &&
  (hasUsualDuration(cycle, profile) || isFatiguedRep(cycle, profile))

const isRepetition = (cycle: TiltCycle, earlierCycle: TiltCycle): boolean =>
  hasRepShape(cycle) &&
  hasRepShape(earlierCycle) &&
  hasSameAxis(cycle, earlierCycle) &&
  getRatio(cycle.amplitudeDegrees, earlierCycle.amplitudeDegrees) >= MIN_EQUAL_RATIO &&
  getGapMs(earlierCycle, cycle) <= MAX_REP_DURATION_MS

/** Whether `nextRep` shows that what has counted so far was getting down or placing the phone. */
const shouldWithdrawReps = (profile: SetProfile, nextRep: TiltCycle): boolean => {
  const deviationDegrees = getAxisDeviationDegrees(nextRep, profile)
  // The opposite axis, soon after, is the same movement measured from its other end, so the reps were real.
  const wasMeasuredFromTop =
    deviationDegrees >= 180 - MAX_DEVIATION_DEGREES && getGapMs(profile, nextRep) <= MAX_REP_DURATION_MS / 2
  if (profile.repCount > MAX_WITHDRAWN_REP_COUNT || wasMeasuredFromTop) return false
  // The screen was further from horizontal between the earlier cycles than it is now.
  const wasUpright =
    getAngleDegrees(profile.restDirection, nextRep.restDirection) > MAX_DEVIATION_DEGREES &&
    Math.abs(profile.restDirection.z) < Math.abs(nextRep.restDirection.z)
  const hadFarSmallerRange = profile.amplitudeDegrees < nextRep.amplitudeDegrees * MIN_SIMILAR_RATIO
  // After two equal reps, another axis means that the phone was turned.
  const wasOtherMovement = profile.repCount === 1 && deviationDegrees > MAX_DEVIATION_DEGREES
  return wasUpright || hadFarSmallerRange || wasOtherMovement
}

/** Whether two cycles of the same shape start a set, or change its range or tempo. */
const startsNewPattern = (cycle: TiltCycle, earlierCycle: TiltCycle, profile: SetProfile | null): boolean => {
  if (getRatio(cycle.durationMs, earlierCycle.durationMs) < MIN_SIMILAR_RATIO) return false
  if (!profile || profile.repCount === 1) return true
  // A movement that differs in both range and tempo is the trainee tilting the phone to read it again.
  return hasFullRange(cycle, profile) || hasUsualDuration(cycle, profile)
}

/** The reps among `cycle` and the cycle before it, if that one has not counted. */
const findReps = (cycle: TiltCycle, unconfirmedCycle: TiltCycle | null, profile: SetProfile | null): TiltCycle[] => {
  const isRep = profile && !shouldWithdrawReps(profile, cycle) ? continuesSet(cycle, profile) : isFirstSitUp(cycle)
  if (unconfirmedCycle && isRepetition(cycle, unconfirmedCycle)) {
    // The earlier cycle rose no more quickly than a rep, so it was one with a rest at the top.
    const followsRestAtTop = profile && isRep && risesNoFaster(unconfirmedCycle, profile)
    if (followsRestAtTop || startsNewPattern(cycle, unconfirmedCycle, profile)) return [unconfirmedCycle, cycle]
  }
  return isRep ? [cycle] : []
}

type RepClassifier = {
  /** Returns the change to the count, or null if `cycle` is rejected. It can confirm or withdraw earlier cycles. */
  classifyCycle: (cycle: TiltCycle) => number | null
  /** Discards the cycles that a later one could still confirm or replace. Undone reps are never withdrawn again. */
  applyCorrection: (undoneRepCount: number) => void
  /** Whether two reps have shown the lying direction. */
  isSetEstablished: () => boolean
}

export const createRepClassifier = (): RepClassifier => {
  let profile: SetProfile | null = null
  /** The latest cycle, if it was rejected. It still counts if the next cycle repeats it. */
  let unconfirmedCycle: TiltCycle | null = null

  const isSetEstablished = (): boolean => profile !== null && profile.repCount > 1

  const classifyCycle = (cycle: TiltCycle): number | null => {
    const reps = findReps(cycle, unconfirmedCycle, profile)
    const [firstRep] = reps
    unconfirmedCycle = firstRep ? null : cycle
    if (!firstRep) return null
    let withdrawnRepCount = 0
    if (profile && shouldWithdrawReps(profile, firstRep)) {
      withdrawnRepCount = profile.countedRepCount
      profile = null
    }
    for (const rep of reps) profile = addRepToProfile(profile, rep)
    return reps.length - withdrawnRepCount
  }

  const applyCorrection = (undoneRepCount: number): void => {
    unconfirmedCycle = null
    if (!isSetEstablished()) profile = null
    if (profile) profile.countedRepCount = Math.max(0, profile.countedRepCount - undoneRepCount)
  }

  return { classifyCycle, applyCorrection, isSetEstablished }
}
