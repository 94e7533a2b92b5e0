import type { PoseFrame } from '../counter-inputs'
import { getDistance, type Body } from './body'
import { NO_BODY_TIMEOUT_MS } from './body-track'
import { diagnoseFrame, type CameraHint } from './camera-hint'
import type { Observation } from './frame-observer'
import { MIN_AMPLITUDE } from './rep-range'

/** Longer than a slow rep, and short enough for the hint to be spoken within 10 s. */
const HINT_TIMEOUT_MS = 8500
/** A rest, an absence or a low frame rate is ignored until it has lasted this long. */
const DEBOUNCE_DURATION_MS = 3000

/** The hints that can explain why no trainee is tracked at all. */
const SETUP_HINTS: readonly CameraHint[] = ['tooDark', 'tooClose', 'tooFar']

/** The frames since counting was last reliable, or since the hint was last chosen. */
type Period = { durationMs: number; trackedMs: number; durationsByDiagnosis: Map<CameraHint, number> }

const startPeriod = (): Period => ({ durationMs: 0, trackedMs: 0, durationsByDiagnosis: new Map() })

const selectHint = ({ durationsByDiagnosis }: Period, isTraineePresent: boolean): CameraHint | null => {
  const diagnoses = [...durationsByDiagnosis].sort((left, right) => right[1] - left[1]).map(([diagnosis]) => diagnosis)
  if (isTraineePresent) return diagnoses.find(diagnosis => diagnosis !== 'noBody') ?? null
  return SETUP_HINTS.find(hint => hint === diagnoses[0]) ?? null
}

/** A debounce timer: it runs up to `DEBOUNCE_DURATION_MS` while `isActive`, and back down to 0 otherwise. */
const advanceDebounce = (durationMs: number, isActive: boolean, intervalMs: number): number =>
  isActive ? Math.min(durationMs + intervalMs, DEBOUNCE_DURATION_MS) : Math.max(durationMs - intervalMs, 0)

/** `trackedBody` is the frame's body if it belongs to a track. */
type CountingOutcome = { trackedBody: Body | null; hasCounted: boolean }

type HintMonitor = (frame: PoseFrame, observation: Observation, outcome: CountingOutcome) => CameraHint | null

/**
 * Counting is reliable while the trainee rests in view, or makes reps that count and that most frames show. After
 * `HINT_TIMEOUT_MS` of anything else, the most frequent diagnosis of that period becomes the hint.
 */
export const createHintMonitor = (): HintMonitor => {
  let period = startPeriod()
  let hint: CameraHint | null = null
  let traineeBody: Body | null = null
  /** The body at the latest movement of its shoulders. */
  let restBody: Body | null = null
  let restMs = 0
  let untrackedMs = 0
  let lowFrameRateMs = 0
  let isFrameRateLow = false

  const detectRest = (body: Body | null, intervalMs: number): boolean => {
    restMs = advanceDebounce(restMs, body !== null, intervalMs)
    if (!body) return false
    if (!restBody || getDistance(restBody.joints.shoulder, body.joints.shoulder) > MIN_AMPLITUDE * body.torsoLength) {
      restBody = body
      restMs = 0
    }
    return restMs === DEBOUNCE_DURATION_MS
  }

  return (frame, observation, { trackedBody, hasCounted }) => {
    // A single pause of the camera must not complete any duration.
    const intervalMs = Math.min(observation.intervalMs, DEBOUNCE_DURATION_MS / 2)
    lowFrameRateMs = advanceDebounce(lowFrameRateMs, observation.isSlowFrame, intervalMs)
    // Hysteresis: it changes only at either end of the timer.
    isFrameRateLow = isFrameRateLow ? lowFrameRateMs > 0 : lowFrameRateMs === DEBOUNCE_DURATION_MS

    const hasArrived = trackedBody !== null && (traineeBody === null || untrackedMs >= HINT_TIMEOUT_MS)
    untrackedMs = trackedBody ? 0 : untrackedMs + intervalMs
    const isTraineePresent = untrackedMs < DEBOUNCE_DURATION_MS
    traineeBody = trackedBody ?? traineeBody

    const diagnosis = diagnoseFrame(frame, observation.body, traineeBody)
    period.durationsByDiagnosis.set(diagnosis, (period.durationsByDiagnosis.get(diagnosis) ?? 0) + intervalMs)
    period.durationMs += intervalMs
    if (trackedBody) period.trackedMs += intervalMs

    // An end-on trainee is hidden for much of each rep.
    const isMostlyTracked = trackedBody?.isEndOn || period.trackedMs >= period.durationMs / 2
    const isReliable = detectRest(trackedBody, intervalMs) || (hasCounted && isMostlyTracked)
    if (isReliable || hasArrived) {
      hint = null
      period = startPeriod()
    } else if (period.durationMs >= HINT_TIMEOUT_MS) {
      hint = selectHint(period, isTraineePresent)
      period = startPeriod()
    }

    if (untrackedMs >= NO_BODY_TIMEOUT_MS) return hint && SETUP_HINTS.includes(hint) ? hint : 'noBody'
    return hint ?? (isFrameRateLow && isTraineePresent ? 'lowFrameRate' : null)
  }
}
