import { isCurledUp, isFullSitUp, isLying, isShoulderDriven, type Posture } from './posture'
import { MIN_REP_DEGREES, type RepRange } from './rep-range'

/** The torso is at rest while it stays within this angle of its baseline. */
const REST_BAND_DEGREES = 5
const BASELINE_TIME_CONSTANT_MS = 2000
const MIN_RISE_DURATION_MS = 350
/** The torso has stopped when it gains less than `MIN_PROGRESS_DEGREES` in `STALL_DURATION_MS`. */
const MIN_PROGRESS_DEGREES = 2
const STALL_DURATION_MS = 250
/** The share of its amplitude by which the torso must descend to end a cycle. */
const DESCENT_FRACTION = 0.5
/** After this time at the top, `MIN_REP_DEGREES` suffices: a glitch or a moved phone can leave the baseline too low. */
const DESCENT_TIMEOUT_MS = 2500
/** No hip movement rotates a lying torso this far, so such a rise counts even when the camera moves. */
const MAX_BRIDGE_DEGREES = 50
const MIN_CURL_FRACTION = 0.65
const CERTAIN_CURL_DEGREES = 35

/** One movement from lying, up, and back down. */
type Cycle = {
  baselineDegrees: number
  /** The last posture within `REST_BAND_DEGREES` of the baseline. */
  restPosture: Posture
  peakDegrees: number
  progressDegrees: number
  progressAtMs: number
  /** The largest amplitude at which the posture was that of a sit-up. */
  curlAmplitude: number
  isCounted: boolean
}

const startCycle = (restPosture: Posture, baselineDegrees = restPosture.torsoDegrees): Cycle => ({
  baselineDegrees,
  restPosture,
  peakDegrees: restPosture.torsoDegrees,
  progressDegrees: restPosture.torsoDegrees,
  progressAtMs: restPosture.body.timestampMs,
  curlAmplitude: 0,
  isCounted: false,
})

/** The baseline follows a resting torso down at once and up slowly, so that noise and drift never add up to a rep. */
const getNextBaseline = ({ baselineDegrees, restPosture }: Cycle, { torsoDegrees, body }: Posture): number => {
  const weight = Math.min((body.timestampMs - restPosture.body.timestampMs) / BASELINE_TIME_CONSTANT_MS, 1)
  return Math.min(torsoDegrees, baselineDegrees + weight * (torsoDegrees - baselineDegrees))
}

const extendCycle = (cycle: Cycle, posture: Posture): void => {
  const amplitude = posture.torsoDegrees - cycle.baselineDegrees
  cycle.peakDegrees = Math.max(cycle.peakDegrees, posture.torsoDegrees)
  if (posture.torsoDegrees >= cycle.progressDegrees + MIN_PROGRESS_DEGREES) {
    cycle.progressDegrees = posture.torsoDegrees
    cycle.progressAtMs = posture.body.timestampMs
  }
  const isHigherCurl =
    amplitude > cycle.curlAmplitude &&
    isCurledUp(posture) &&
    (amplitude > MAX_BRIDGE_DEGREES || isShoulderDriven(cycle.restPosture, posture))
  if (isHigherCurl) cycle.curlAmplitude = amplitude
}

/** False when the posture was that of a sit-up only at the start of the rise, before the arms took over. */
const isCurl = (curlAmplitude: number, amplitude: number): boolean =>
  curlAmplitude >= Math.max(MIN_REP_DEGREES, Math.min(MIN_CURL_FRACTION * amplitude, CERTAIN_CURL_DEGREES))

/** Returns a function that consumes one body's next posture and returns the number of reps that it completes. */
export const createRiseDetector = (range: RepRange): ((posture: Posture) => number) => {
  let cycle: Cycle | null = null

  return posture => {
    if (!cycle) {
      if (isLying(posture)) cycle = startCycle(posture)
      return 0
    }
    extendCycle(cycle, posture)

    const { timestampMs } = posture.body
    const { baselineDegrees, peakDegrees, curlAmplitude } = cycle
    const amplitude = peakDegrees - baselineDegrees
    if (amplitude < MIN_REP_DEGREES) {
      const isResting = posture.torsoDegrees <= baselineDegrees + REST_BAND_DEGREES
      if (isResting) cycle = startCycle(posture, getNextBaseline(cycle, posture))
      return 0
    }

    const stalledMs = timestampMs - cycle.progressAtMs
    const descentDegrees = peakDegrees - posture.torsoDegrees
    const hasDescended =
      descentDegrees >= DESCENT_FRACTION * amplitude ||
      (stalledMs >= DESCENT_TIMEOUT_MS && descentDegrees >= MIN_REP_DEGREES)
    const hasReachedTop =
      hasDescended ||
      stalledMs >= STALL_DURATION_MS ||
      range.isAtTop(curlAmplitude) ||
      isFullSitUp(cycle.restPosture, posture)
    const isRise =
      isCurl(curlAmplitude, amplitude) && timestampMs - cycle.restPosture.body.timestampMs >= MIN_RISE_DURATION_MS

    let addedRepCount = 0
    if (!cycle.isCounted && isRise && hasReachedTop && range.isRep(curlAmplitude)) {
      cycle.isCounted = true
      addedRepCount = range.replacesFirstRep(curlAmplitude) ? 0 : 1
    }
    if (hasDescended && isLying(posture)) {
      if (cycle.isCounted) range.addRep(curlAmplitude)
      else if (isRise) addedRepCount = range.addShortRise(curlAmplitude, timestampMs)
      cycle = startCycle(posture)
    }
    return addedRepCount
  }
}
