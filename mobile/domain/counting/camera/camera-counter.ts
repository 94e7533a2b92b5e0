import type { PoseFrame } from '../counter-inputs'
import { clampReps, type RepCounter } from '../rep-counter'
import type { Body, TrackedJoints } from './body'
import { ABSENCE_TIMEOUT_MS, startBodyTrack, type BodyTrack } from './body-track'
import type { CameraHint } from './camera-hint'
import { createFrameObserver, type Observation } from './frame-observer'
import { createHintMonitor } from './hint-monitor'
import { createRepRange } from './rep-range'

const MAX_TRACK_COUNT = 3
const TRACKING_TIMEOUT_MS = 2000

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
  const observeFrame = createFrameObserver()
  const updateHint = createHintMonitor()
  let tracks: BodyTrack[] = []
  /** The track that made the last counted rep. */
  let traineeTrack: BodyTrack | null = null
  let trackedJoints: TrackedJoints | null = null
  let hint: CameraHint | null = null
  let nowMs = 0
  let repCount = clampReps(startRepCount)

  const setRepCount = (nextRepCount: number): void => {
    if (nextRepCount < repCount) range.markRepUndone()
    repCount = clampReps(nextRepCount)
  }

  /** Another person's rep counts, and makes them the trainee, only in the trainee's absence. */
  const acceptRep = (track: BodyTrack): boolean => {
    if (!traineeTrack || Math.abs(nowMs - traineeTrack.getLastSeenAtMs()) >= ABSENCE_TIMEOUT_MS) traineeTrack = track
    return traineeTrack === track
  }

  /** At `MAX_TRACK_COUNT`, evicts the least recently seen track other than the trainee's. */
  const addTrack = (newTrack: BodyTrack): void => {
    if (tracks.length === MAX_TRACK_COUNT) {
      const lastSeenTimesMs = tracks.map(track => (track === traineeTrack ? Infinity : track.getLastSeenAtMs()))
      tracks.splice(lastSeenTimesMs.indexOf(Math.min(...lastSeenTimesMs)), 1)
    }
    tracks.push(newTrack)
  }

  /** Gives `body` to the oldest track that accepts it, or to a new track. Returns the reps to add, or null for neither. */
  const assignBody = (body: Body, observation: Observation): number | null => {
    for (const track of tracks) {
      const addedRepCount = track.processBody(body, observation)
      if (addedRepCount !== null) return addedRepCount > 0 && acceptRep(track) ? addedRepCount : 0
    }
    const newTrack = startBodyTrack(body, observation, range)
    if (!newTrack) return null
    addTrack(newTrack)
    return 0
  }

  return {
    processInput: frame => {
      nowMs = frame.timestampMs
      tracks = tracks.filter(track => !track.isExpired(nowMs))
      const observation = observeFrame(frame)
      const { body } = observation
      const addedRepCount = body && assignBody(body, observation)
      const trackedBody = addedRepCount === null ? null : body
      trackedJoints = trackedBody?.joints ?? null
      hint = updateHint(frame, observation, { trackedBody, hasCounted: Boolean(addedRepCount) })
      setRepCount(repCount + (addedRepCount ?? 0))
      return repCount
    },
    setRepCount,
    isTracking: () =>
      tracks.some(track => track.isConfirmed() && nowMs - track.getLastSeenAtMs() <= TRACKING_TIMEOUT_MS),
    getTrackedJoints: () => trackedJoints,
    getHint: () => hint,
  }
}
