/** The smallest rise of the torso that can be a crunch. */
export const MIN_REP_DEGREES = 12
/** Under half of the 70° between the hip angles 130° and 60°, so a torso that makes that movement always counts. */
const CERTAIN_REP_DEGREES = 30
const MIN_RANGE_FRACTION = 0.5
const TOP_RANGE_FRACTION = 0.8
const RANGE_SMOOTHING = 0.4
const MAX_TWITCH_DEGREES = 25
const TWITCH_RANGE_FRACTION = 0.35
const STEADY_RISE_COUNT = 3
const MIN_STEADY_SIMILARITY = 0.65
const MAX_STEADY_INTERVAL_MS = 6000

/** The trainee's range of movement, learned from the amplitudes of their reps. All amplitudes are in degrees. */
export type RepRange = {
  /** True when a rise of `amplitude` is large enough to be a rep. */
  isRep: (amplitude: number) => boolean
  /** True when a rise of `amplitude` has reached the usual top, so it can count before the torso stops. */
  isAtTop: (amplitude: number) => boolean
  /** True when `amplitude` shows that the only rep so far was a twitch; this rise then takes over its count. */
  replacesFirstRep: (amplitude: number) => boolean
  addRep: (amplitude: number) => void
  /** Returns the reps to add: 0, or all of a steady series of short rises, which then becomes the range. */
  addShortRise: (amplitude: number, timestampMs: number) => number
}

export const createRepRange = (): RepRange => {
  let rangeDegrees = 0
  let isProvisional = false
  let series = { riseCount: 0, amplitude: 0, timestampMs: 0 }

  const replacesFirstRep = (amplitude: number): boolean =>
    isProvisional && rangeDegrees < TWITCH_RANGE_FRACTION * amplitude

  return {
    isRep: amplitude =>
      amplitude >= Math.min(Math.max(MIN_REP_DEGREES, MIN_RANGE_FRACTION * rangeDegrees), CERTAIN_REP_DEGREES),
    isAtTop: amplitude => rangeDegrees > 0 && !isProvisional && amplitude >= TOP_RANGE_FRACTION * rangeDegrees,
    replacesFirstRep,
    addRep: amplitude => {
      const isFirstRep = rangeDegrees === 0 || replacesFirstRep(amplitude)
      rangeDegrees = isFirstRep ? amplitude : rangeDegrees + RANGE_SMOOTHING * (amplitude - rangeDegrees)
      isProvisional = isFirstRep && amplitude < MAX_TWITCH_DEGREES
      series.riseCount = 0
    },
    addShortRise: (amplitude, timestampMs) => {
      const isSteady =
        timestampMs - series.timestampMs <= MAX_STEADY_INTERVAL_MS &&
        Math.min(amplitude, series.amplitude) >= MIN_STEADY_SIMILARITY * Math.max(amplitude, series.amplitude)
      series = { riseCount: isSteady ? series.riseCount + 1 : 1, amplitude, timestampMs }
      if (series.riseCount < STEADY_RISE_COUNT) return 0
      rangeDegrees = amplitude
      series.riseCount = 0
      return STEADY_RISE_COUNT
    },
  }
}
