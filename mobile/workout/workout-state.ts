import type { CountMode, HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import type { TraineeRecords } from '@/mobile/domain/progress/trainee-records'
import {
  getCountMode,
  getCurrentSet,
  getSetReps,
  isOnLastSet,
  isSetRunning,
  type Session,
} from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import type { Settings } from '@/mobile/domain/settings/settings'
import type { CountingFailure } from '@/mobile/services/counting-failure'

import { INITIAL_PROBLEM_STATE, type ProblemState } from './coach/counting-problems'
import { INITIAL_DEVICE_STATE, type DeviceState } from './runtime/devices'
import type { SaveFailure } from './runtime/messages'

export type WorkoutDialog =
  | { type: 'quit' }
  | { type: 'countMode' }
  | { type: 'emptyFinish' }
  | { type: 'changeSet'; setIndex: number }
  | { type: 'countingCheck'; mode: HandsFreeMode }

/** The wait for the next hands-free rep. Times are monotonic, and null while their timeout is not running. */
type IdleState = {
  /** The start of the timeout after which the set ends by itself. */
  idleStartTime: number | null
  /** The last rep, prompt or end of an announcement. */
  silenceStartTime: number | null
  /** Prompts since the last rep. */
  promptCount: number
  /** The trainee has been warned that the set is about to end. */
  isFinishImminent: boolean
}

export const INITIAL_IDLE_STATE: IdleState = {
  idleStartTime: null,
  silenceStartTime: null,
  promptCount: 0,
  isFinishImminent: false,
}

export type WorkoutInput = { session: Session; records: TraineeRecords; settings: Settings }

/** `session` is ahead of the database by the writes that are still in the outbox. */
export type WorkoutState = WorkoutInput &
  DeviceState &
  IdleState &
  ProblemState & {
    /** Null during a set. */
    restSecondsLeft: number | null
    /** A rep was counted since the set started, was reopened or was resumed. */
    hasCountedRep: boolean
    /** The last rep came from a partial result, which the recognizer can revise even after it has settled. */
    isProvisional: boolean
    /** Monotonic. */
    lastTapTime: number
    /** The trainee has yet to hear that the source is tracking. */
    isReadinessPending: boolean
    /** No tracking, rep or problem since the last resume or mode change. Camera mode ignores touches meanwhile. */
    isPlacingPhone: boolean
    /** `MAX_PROMPT_COUNT` prompts were followed by no rep. */
    isPaused: boolean
    /** The monotonic time at which the touch lock of motion mode returns, or null while it is on. */
    relockTime: number | null
    dialog: WorkoutDialog | null
    countingFailure: CountingFailure | null
    saveFailure: SaveFailure | null
    /** Set once the session is closed and the outbox is empty. */
    exitReason: 'completed' | 'abandoned' | 'discarded' | null
  }

export const getExitReason = ({ status }: Session): WorkoutState['exitReason'] =>
  status === 'inProgress' ? null : status

export const createWorkoutState = (input: WorkoutInput): WorkoutState => ({
  ...input,
  ...INITIAL_DEVICE_STATE,
  ...INITIAL_IDLE_STATE,
  ...INITIAL_PROBLEM_STATE,
  restSecondsLeft: null,
  hasCountedRep: false,
  isProvisional: false,
  lastTapTime: -Infinity,
  isReadinessPending: false,
  isPlacingPhone: true,
  isPaused: false,
  relockTime: null,
  dialog: null,
  countingFailure: null,
  saveFailure: null,
  exitReason: getExitReason(input.session),
})

export const selectCountMode = ({ session }: WorkoutInput): CountMode => getCountMode(session)

export const selectRepCount = ({ session }: WorkoutInput): number => getCurrentSet(session).actualReps

export const selectIsSetRunning = ({ session }: WorkoutInput): boolean => isSetRunning(session)

/** The best set before the current one, or 0 for a trainee with no earlier session. */
export const selectBestSetReps = ({ session, records }: WorkoutInput): number => {
  if (records.bestSetReps === 0) return 0
  return Math.max(records.bestSetReps, ...getSetReps(session).slice(0, session.currentSetIndex))
}

/** The number to beat in a max set or a test, and otherwise null. */
export const selectRepsToBeat = (state: WorkoutInput): number | null =>
  (isOnLastSet(state.session) && selectBestSetReps(state)) || null

/** The count at which the bar is full. A set with no target measures against a new record, or else the goal. */
export const selectTargetReps = (state: WorkoutInput): number => {
  if (getKindRules(state.session).setFormat !== 'open') return getCurrentSet(state.session).targetReps
  return state.records.bestSetReps > 0 ? state.records.bestSetReps + 1 : GOAL_REPS
}

export const selectTargetFraction = (state: WorkoutState): number =>
  Math.min(1, selectRepCount(state) / selectTargetReps(state))

export const selectIsTargetReached = (state: WorkoutState): boolean => selectRepCount(state) >= selectTargetReps(state)

export const selectIsRecordBeaten = (state: WorkoutState): boolean =>
  selectRepCount(state) > (selectRepsToBeat(state) ?? Infinity)

export const selectIsTouchLocked = (state: WorkoutState): boolean =>
  state.session.status === 'inProgress' &&
  selectCountMode(state) === 'motion' &&
  state.relockTime === null &&
  state.dialog === null
