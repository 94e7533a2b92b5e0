// Amplitudes are rises of a posture's `lift`, in torso lengths. From the side, 0.1 is about 5°.
/** The smallest rise that can be a crunch. */
export const MIN_AMPLITUDE = 0.13
/** A smaller rise counts only as one of a series. */
export const MIN_SINGLE_AMPLITUDE = 0.25
/** Less than any movement between the hip angles 130° and 60°, so that movement is always large enough. */
const FULL_AMPLITUDE = 1.5
const MIN_RANGE_FRACTION = 0.5
const TOP_RANGE_FRACTION = 0.8
/** A first rep below this fraction of the second was a twitch. */
const TWITCH_RANGE_FRACTION = 0.25
/** A steady series is this many similar short rises, each within `MAX_STEADY_INTERVAL_MS` of the one before. */
const STEADY_RISE_COUNT = 3
const MAX_STEADY_INTERVAL_MS = 6000

/** True when `amplitude` is not far short of `referenceAmplitude`, or of a full sit-up's. */
const isComparableAmplitude = (amplitude: number, referenceAmplitude: number): boolean =>
  amplitude >= MIN_RANGE_FRACTION * Math.min(referenceAmplitude, FULL_AMPLITUDE)

/** The trainee's range of movement, learned from the amplitudes of their reps. */
export type RepRange = {
  /** True when a rise of `amplitude` is large enough to be a rep. */
  isRep: (amplitude: number) => boolean
  /** True when a rise of `amplitude` has reached the usual top, so it can count before the torso stops. */
  isAtTop: (amplitude: number) => boolean
  /**
   * Returns the reps that a rep of `amplitude` adds. It is 0 when the only rep so far proves to be a twitch and is still
   * in the count. A first rep also adds the similar short rises before it.
   */
  countRep: (amplitude: number, timestampMs: number) => number
  /** Records that the trainee has removed the latest counted rep. */
  markRepUndone: () => void
  /** Learns from a counted rep once its cycle has ended. */
  addRep: (amplitude: number) => void
  /** Returns the reps to add: 0, or all of a steady series of short rises, which then becomes the range. */
  addShortRise: (amplitude: number, timestampMs: number) => number
}

export const createRepRange = (): RepRange => {
  let range: number | null = null
  /** True while `range` comes from one small rep, which may prove to be a twitch. */
  let isProvisional = false
  let isLatestRepUndone = false
  /** The short rises in a row that have not counted, with the amplitude and time of the latest. */
  let series = { riseCount: 0, amplitude: 0, timestampMs: 0 }

  const replacesFirstRep = (amplitude: number): boolean =>
    isProvisional && range !== null && range < TWITCH_RANGE_FRACTION * amplitude

  const countSimilarRises = (amplitude: number, timestampMs: number): number =>
    timestampMs - series.timestampMs <= MAX_STEADY_INTERVAL_MS &&
    isComparableAmplitude(amplitude, series.amplitude) &&
    isComparableAmplitude(series.amplitude, amplitude)
      ? series.riseCount
      : 0

  return {
    isRep: amplitude => (range === null ? amplitude >= MIN_SINGLE_AMPLITUDE : isComparableAmplitude(amplitude, range)),
    isAtTop: amplitude => !isProvisional && amplitude >= (range === null ? FULL_AMPLITUDE : TOP_RANGE_FRACTION * range),
    countRep: (amplitude, timestampMs) => {
      const isAlreadyInCount = replacesFirstRep(amplitude) && !isLatestRepUndone
      isLatestRepUndone = false
      if (range === null) return 1 + countSimilarRises(amplitude, timestampMs)
      return isAlreadyInCount ? 0 : 1
    },
    markRepUndone: () => {
      isLatestRepUndone = true
    },
    addRep: amplitude => {
      const previousRange = replacesFirstRep(amplitude) ? null : range
      range = previousRange === null ? amplitude : (previousRange + amplitude) / 2
      isProvisional = previousRange === null && !isComparableAmplitude(amplitude, FULL_AMPLITUDE)
      series.riseCount = 0
    },
    addShortRise: (amplitude, timestampMs) => {
      series = { riseCount: countSimilarRises(amplitude, timestampMs) + 1, amplitude, timestampMs }
      if (series.riseCount < STEADY_RISE_COUNT) return 0
      range = amplitude
      isProvisional = false
      series.riseCount = 0
      return STEADY_RISE_COUNT
    },
  }
}
