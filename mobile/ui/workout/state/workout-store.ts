import { createStore, type StoreApi } from 'zustand'

import type { TrackedJoints } from '@/mobile/domain/counting/camera/body'
import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { getCurrentSet, isSetRunning, type Session } from '@/mobile/domain/session/session'
import type { CountingFailure } from '@/mobile/services/counting-failure'

/** Counts a camera frame and returns the joints to draw on it. */
export type FrameProcessor = (frame: PoseFrame) => TrackedJoints | null

export type WorkoutState = {
  /** Ahead of the database by the writes that are still in the outbox. */
  session: Session
  countMode: CountMode
  /** Null during a set. */
  restSecondsLeft: number | null
  isInForeground: boolean
  /** True while the set is being announced; the microphone waits for the end of it. */
  isAnnouncing: boolean
  /** The hands-free source hears or sees the trainee. */
  isTracking: boolean
  /** The count rests on a partial result that the recogniser can still revise. */
  isProvisional: boolean
  /** Set while the camera is needed. */
  processFrame: FrameProcessor | null
  isOutOfView: boolean
  /** The max set is about to end by itself. */
  isFinishImminent: boolean
  /** A long press has lifted the touch lock of motion mode for the moment. */
  isTouchUnlocked: boolean
  countingFailure: CountingFailure | null
  saveError: unknown
  /** Set once the session is closed and the outbox is empty. */
  exitReason: 'completed' | 'abandoned' | 'discarded' | null
}

export type WorkoutStore = StoreApi<WorkoutState>

export const getExitReason = ({ status }: Session): WorkoutState['exitReason'] =>
  status === 'inProgress' ? null : status

export const createWorkoutStore = (session: Session): WorkoutStore =>
  createStore<WorkoutState>(() => ({
    session,
    countMode: (session.sets.findLast(({ actualReps }) => actualReps > 0) ?? getCurrentSet(session)).countMode,
    restSecondsLeft: null,
    isInForeground: true,
    isAnnouncing: false,
    isTracking: false,
    isProvisional: false,
    processFrame: null,
    isOutOfView: false,
    isFinishImminent: false,
    isTouchUnlocked: false,
    countingFailure: null,
    saveError: null,
    exitReason: getExitReason(session),
  }))

/** The camera and the accelerometer start this long before a set, so that they are tracking at its first rep. */
const SOURCE_LEAD_SECONDS = 5

export const selectRepCount = ({ session }: WorkoutState): number => getCurrentSet(session).actualReps

/** The count at which the bar is full and the target cue plays. A test measures against the goal. */
export const selectTargetReps = ({ session }: WorkoutState): number =>
  session.type === 'test' ? GOAL_REPS : getCurrentSet(session).targetReps

export const selectIsSetRunning = ({ session }: WorkoutState): boolean => isSetRunning(session)

export const selectIsSetImminent = ({ restSecondsLeft }: WorkoutState): boolean =>
  restSecondsLeft !== null && restSecondsLeft <= SOURCE_LEAD_SECONDS

export const selectIsTouchLocked = ({ session, countMode, isTouchUnlocked }: WorkoutState): boolean =>
  session.status === 'inProgress' && countMode === 'motion' && !isTouchUnlocked
