import { match } from 'ts-pattern'

import { clampReps } from '@/mobile/domain/counting/rep-counter'
import type { VoiceCommand } from '@/mobile/domain/counting/voice/voice-language'
import type { CountingFailure } from '@/mobile/services/counting-failure'

import { REST_COUNTDOWN_SECONDS } from '../coach/decide-feedback'
import { mergeChanges, TICK_INTERVAL_MS, type DeviceRequest } from '../runtime/devices'
import type { SourceStatus } from '../runtime/messages'
import { selectCountMode, selectIsSetRunning, selectRepCount, type WorkoutState } from '../workout-state'
import { promptTrainee, resetAutoFinish } from './idle-steps'
import { changeCountMode, extendRest, finishSet, recordCount, skipRest } from './session-steps'
import { addEffect, notifyCoach, updateState, type Step } from './step'

/** The camera and the accelerometer start this long before a set, so that they are tracking at its first rep. */
const SOURCE_LEAD_SECONDS = 5
const REJECTED_NUMBERS_PER_PROMPT = 2
/** A set in tap mode has no deadline but the session's expiry. */
const EXPIRY_TICK_INTERVAL_MS = 5000

/** A counted rep shows that the phone is in position, even if the source does not report that it is tracking. */
const IN_POSITION_STATE = {
  isReadinessPending: false,
  isPlacingPhone: false,
  sourceFaultStartTime: null,
  relockTime: null,
}

const applyRejectedNumbers = (step: Step, previousCount: number): Step => {
  const { rejectedNumberCount } = step.state.source
  if (rejectedNumberCount <= previousCount) return step
  const postponed = resetAutoFinish(step)
  const countPrompts = (count: number): number => Math.floor(count / REJECTED_NUMBERS_PER_PROMPT)
  const isPromptDue = countPrompts(rejectedNumberCount) > countPrompts(previousCount)
  return isPromptDue ? promptTrainee(postponed, 'NumbersRejected') : postponed
}

export const applySourceReport = (step: Step, status: Partial<SourceStatus>): Step => {
  const { state } = step
  if (!state.devices.sourceMode) return step
  const source = mergeChanges(state.source, status)
  const isPlacingPhone = state.isPlacingPhone && !source.isTracking
  const reported = updateState(step, { source, hasSourceReported: true, isPlacingPhone })
  if (!selectIsSetRunning(state)) return reported
  if (source.repCount === state.source.repCount) return applyRejectedNumbers(reported, state.source.rejectedNumberCount)
  return recordCount(updateState(reported, IN_POSITION_STATE), source.repCount)
}

export const undoRep = (step: Step): Step => recordCount(step, clampReps(selectRepCount(step.state) - 1))

export const applyVoiceCommand = (step: Step, command: VoiceCommand): Step => {
  if (step.state.devices.sourceMode !== 'voice') return step
  const isSetRunning = selectIsSetRunning(step.state)
  return match(command)
    .with('done', () => finishSet(step))
    .with('undo', () => (isSetRunning ? notifyCoach(undoRep(step), { type: 'UndoneByVoice' }) : step))
    .with('skip', () => skipRest(step))
    .with('moreTime', () => (isSetRunning ? step : notifyCoach(extendRest(step), { type: 'RestExtendedByVoice' })))
    .exhaustive()
}

/** Falls back to tap and keeps the count. */
export const applySourceFailure = (step: Step, countingFailure: CountingFailure): Step =>
  step.state.devices.sourceMode
    ? notifyCoach(updateState(changeCountMode(step, 'tap'), { countingFailure }), { type: 'CountingFailed' })
    : step

/** Makes the counter continue from the count on screen. At a set's start, that drops a movement begun in the rest. */
export const syncSourceCount = (step: Step, previous: WorkoutState): Step => {
  const { state } = step
  if (!state.devices.sourceMode || !selectIsSetRunning(state)) return step
  const repCount = selectRepCount(state)
  if (repCount === state.source.repCount && selectIsSetRunning(previous)) return step
  const source = { ...state.source, repCount }
  return addEffect(updateState(step, { source }), { type: 'setSourceCount', repCount })
}

const selectSourceRequest = (state: WorkoutState): DeviceRequest['source'] => {
  const mode = selectCountMode(state)
  if (mode === 'tap') return null
  const { session, restSecondsLeft } = state
  const request = { mode, key: `${mode}:${session.currentSetIndex}`, repCount: selectRepCount(state) }
  if (restSecondsLeft === null) return request
  if (mode !== 'voice') return restSecondsLeft <= SOURCE_LEAD_SECONDS ? request : null
  // The microphone listens for commands until the countdown. iOS would suppress the closing vibration while it records.
  return restSecondsLeft > REST_COUNTDOWN_SECONDS ? { ...request, key: `${request.key}:rest` } : null
}

export const selectDeviceRequest = (state: WorkoutState): DeviceRequest => {
  if (state.isPaused || state.session.status !== 'inProgress') {
    return { source: null, tickIntervalMs: null, isScreenAwake: !state.isPaused }
  }
  const source = selectSourceRequest(state)
  const tickIntervalMs = source || state.session.rest ? TICK_INTERVAL_MS : EXPIRY_TICK_INTERVAL_MS
  return { source, tickIntervalMs, isScreenAwake: true }
}
