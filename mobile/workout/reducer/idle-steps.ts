import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { getAutoFinishDelays } from '@/mobile/domain/session/auto-finish'

import { detectProblem, INITIAL_PROBLEM_STATE } from '../coach/counting-problems'
import { MAX_PROMPT_COUNT, MAX_SILENCE_MS } from '../coach/feedback'
import { INITIAL_IDLE_STATE, selectCountMode, selectIsSetRunning } from '../workout-state'
import { finishSet } from './session-steps'
import { notifyCoach, updateState, type Step } from './step'

const NOT_WAITING_STATE = { ...INITIAL_IDLE_STATE, ...INITIAL_PROBLEM_STATE }

/** Clears the timeout after which the set ends by itself, and its warning. */
export const resetAutoFinish = (step: Step): Step => updateState(step, { idleStartTime: null, isFinishImminent: false })

/** Every prompt counts toward the pause, so no fault can keep the sensors on and speech running indefinitely. */
export const promptTrainee = (step: Step, type: 'PromptDue' | 'FinishImminent' | 'NumbersRejected'): Step => {
  const { promptCount } = step.state
  if (promptCount >= MAX_PROMPT_COUNT) return step
  const prompted = updateState(step, {
    promptCount: promptCount + 1,
    silenceStartTime: step.context.monotonicTime,
    isFinishImminent: type === 'FinishImminent',
    isReadinessPending: !step.state.source.isTracking,
  })
  return notifyCoach(prompted, { type })
}

const checkSource = (step: Step, mode: HandsFreeMode): Step => {
  const { state, context } = step
  const { sourceFaultStartTime, problem } = detectProblem(mode, state, context.monotonicTime)
  const checked = updateState(step, { sourceFaultStartTime, problem, isPlacingPhone: state.isPlacingPhone && !problem })
  if (problem) return problem === state.problem ? checked : promptTrainee(checked, 'PromptDue')
  if (!state.isReadinessPending || !state.source.isTracking) return checked
  const ready = updateState(checked, { isReadinessPending: false, silenceStartTime: context.monotonicTime })
  return notifyCoach(ready, { type: 'SourceReady' })
}

const checkAutoFinish = (step: Step): Step => {
  const { session, source, dialog, hasCountedRep, isProvisional, isFinishImminent } = step.state
  const isMissingReps = source.cameraHint !== null || source.isRejectingMovement
  const countingState = { isTracking: source.isTracking, isProvisional, isMissingReps, hasCountedRep }
  const delays = dialog ? null : getAutoFinishDelays(session, countingState)
  if (!delays) return resetAutoFinish(step)

  const now = step.context.monotonicTime
  const idleStartTime = step.state.idleStartTime ?? now
  const { warningDelayMs, finishDelayMs } = delays
  if (warningDelayMs !== null && !isFinishImminent && now - idleStartTime >= warningDelayMs) {
    // A late tick must not shorten the time between the warning and the end.
    return promptTrainee(updateState(step, { idleStartTime: now - warningDelayMs }), 'FinishImminent')
  }
  return now - idleStartTime >= finishDelayMs ? finishSet(step) : updateState(step, { idleStartTime })
}

const checkSilence = (step: Step): Step => {
  const now = step.context.monotonicTime
  const { promptCount, isFinishImminent } = step.state
  const silenceStartTime = step.state.silenceStartTime ?? now
  if (isFinishImminent || now - silenceStartTime < MAX_SILENCE_MS) return updateState(step, { silenceStartTime })
  if (promptCount < MAX_PROMPT_COUNT) return promptTrainee(step, 'PromptDue')
  return notifyCoach(updateState(step, { ...NOT_WAITING_STATE, isPaused: true }), { type: 'Paused' })
}

/** Runs after every event. While a hands-free set waits for a rep, it prompts, ends the set or pauses. */
export const superviseSet = (step: Step): Step => {
  const { state } = step
  const mode = selectCountMode(state)
  if (mode === 'tap' || !selectIsSetRunning(state) || state.visibility !== 'foreground' || state.isPaused) {
    return updateState(step, NOT_WAITING_STATE)
  }
  // The timeouts start when the announcement ends.
  if (state.speechKind === 'announcement') return updateState(step, { idleStartTime: null, silenceStartTime: null })
  // A prompt from `checkSource` would replace this event's own feedback, so that check waits for the next event.
  const next = checkAutoFinish(step.coachEvents.length > 0 ? step : checkSource(step, mode))
  return selectIsSetRunning(next.state) ? checkSilence(next) : updateState(next, NOT_WAITING_STATE)
}
