import type { PoseFrame } from '../counter-inputs'
import { clampRepCount, type RepCounter } from '../rep-counter'
import { extractBody, type Body, type TrackedJoints } from './body'
import { startBodyTrack, type BodyTrack } from './body-track'
import type { CameraHint } from './camera-hint'
import { createRepRange } from './rep-range'

const MAX_TRACK_COUNT = 3
const MIN_TRACKING_DURATION_MS = 200
const TRACKING_TIMEOUT_MS = 2000
const NO_BODY_TIMEOUT_MS = 10_000
/** Another person's rep counts, and makes them the trainee, only after the trainee was out of view this long. */
const HANDOVER_TIMEOUT_MS = 800

export type CameraCounter = RepCounter<PoseFrame> & {
  /** True when a body has been seen lying and was in view within `TRACKING_TIMEOUT_MS` of the last frame. */
  isTracking: () => boolean
  /** The joints used in the last frame, or null when it showed no tracked body. */
  getTrackedJoints: () => TrackedJoints | null
  /** Why counting is unreliable as of the last frame, or null. It stays until its cause is gone. */
  getHint: () => CameraHint | null
}

export const createCameraCounter = (startRepCount: number): CameraCounter => {
  const range = createRepRange()
  let tracks: BodyTrack[] = []
  /** The track that made the last counted rep. */
  let traineeTrack: BodyTrack | null = null
  let trackedJoints: TrackedJoints | null = null
  let nowMs = 0
  let trackedAtMs: number | null = null
  let repCount = 0

  const setRepCount = (nextRepCount: number): void => {
    repCount = clampRepCount(nextRepCount)
  }

  const addReps = (track: BodyTrack, addedRepCount: number): void => {
    if (
      traineeTrack &&
      traineeTrack !== track &&
      Math.abs(nowMs - traineeTrack.getLastSeenAtMs()) < HANDOVER_TIMEOUT_MS
    )
      return
    traineeTrack = track
    setRepCount(repCount + addedRepCount)
  }

  const addTrack = (newTrack: BodyTrack): void => {
    if (tracks.length === MAX_TRACK_COUNT) {
      const lastSeenTimes = tracks.map(track => (track === traineeTrack ? Infinity : track.getLastSeenAtMs()))
      tracks.splice(lastSeenTimes.indexOf(Math.min(...lastSeenTimes)), 1)
    }
    tracks.push(newTrack)
  }

  /** Gives `body` to the oldest track that accepts it, or to a new track. Returns false when there is neither. */
  const assignBody = (body: Body): boolean => {
    for (const track of tracks) {
      const addedRepCount = track.processBody(body)
      if (addedRepCount === null) continue
      if (addedRepCount > 0) addReps(track, addedRepCount)
      return true
    }
    const newTrack = startBodyTrack(body, range)
    if (newTrack) addTrack(newTrack)
    return newTrack !== null
  }

  setRepCount(startRepCount)
  return {
    processInput: frame => {
      nowMs = frame.timestampMs
      tracks = tracks.filter(track => !track.isExpired(nowMs))
      const body = extractBody(frame)
      trackedJoints = body && assignBody(body) ? body.joints : null
      if (trackedJoints || trackedAtMs === null) trackedAtMs = nowMs
      return repCount
    },
    setRepCount,
    isTracking: () =>
      tracks.some(
        track =>
          track.getLastSeenAtMs() - track.getFirstSeenAtMs() >= MIN_TRACKING_DURATION_MS &&
          nowMs - track.getLastSeenAtMs() <= TRACKING_TIMEOUT_MS
      ),
    getTrackedJoints: () => trackedJoints,
    getHint: () => (nowMs - (trackedAtMs ?? nowMs) >= NO_BODY_TIMEOUT_MS ? 'noBody' : null),
  }
}
