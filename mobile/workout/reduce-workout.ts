import { match } from 'ts-pattern'

import { decideFeedback } from './coach/decide-feedback'
import { applyFeedback, type Feedback } from './coach/feedback'
import { superviseSet } from './reducer/idle-steps'
import {
  changeFinishedSet,
  changeVisibility,
  checkRelock,
  closeDialog,
  openDialog,
  postponeRelock,
  resumeFromPause,
  touchCounter,
  unlockTouch,
} from './reducer/screen-steps'
import { changeCountMode, checkDeadlines, extendRest, finishSet, runCommand, skipRest } from './reducer/session-steps'
import {
  applySourceFailure,
  applySourceReport,
  applyVoiceCommand,
  selectDeviceRequest,
  syncSourceCount,
  undoRep,
} from './reducer/source-steps'
import { addEffect, notifyCoach, updateState, type Step } from './reducer/step'
import { reconcileDevices } from './runtime/devices'
import type { Reducer } from './runtime/messages'
import type { WorkoutEvent } from './workout-events'
import { getExitReason, type WorkoutState } from './workout-state'

const applyEvent = (step: Step, event: WorkoutEvent): Step => {
  const { state } = step
  return match(event)
    .with({ type: 'CounterTouched' }, () => touchCounter(step))
    .with({ type: 'Ticked' }, () => (state.visibility === 'foreground' ? checkRelock(checkDeadlines(step)) : step))
    .with({ type: 'SourceReported' }, ({ status }) => applySourceReport(step, status))
    .with({ type: 'CommandRecognized' }, ({ command }) => applyVoiceCommand(step, command))
    .with({ type: 'SourceFailed' }, ({ failure }) => applySourceFailure(step, failure))
    .with({ type: 'SpeechEnded' }, () => updateState(step, { speechKind: null }))
    .with({ type: 'VisibilityChanged' }, ({ visibility }) => changeVisibility(step, visibility))
    .with({ type: 'UndoPressed' }, () => undoRep(postponeRelock(step)))
    .with({ type: 'FinishPressed' }, () => finishSet(postponeRelock(step)))
    .with({ type: 'SkipPressed' }, () => skipRest(step))
    .with({ type: 'ExtendPressed' }, () => extendRest(postponeRelock(step)))
    .with({ type: 'ResumePressed' }, () => resumeFromPause(step))
    .with({ type: 'TouchUnlocked' }, () => unlockTouch(step))
    .with({ type: 'ReopenPressed' }, () => changeFinishedSet(step, setIndex => ({ type: 'reopenSet', setIndex })))
    .with({ type: 'CorrectionSaved' }, ({ reps }) =>
      changeFinishedSet(step, setIndex => ({ type: 'correctSet', setIndex, reps }))
    )
    .with({ type: 'CountModeChosen' }, ({ countMode }) =>
      changeCountMode(updateState(closeDialog(step), { countingFailure: null }), countMode)
    )
    .with({ type: 'BackPressed' }, () => (state.dialog ? closeDialog(step) : openDialog(step, { type: 'quit' })))
    .with({ type: 'DialogOpened' }, ({ dialog }) => openDialog(step, dialog))
    .with({ type: 'DialogClosed' }, () => closeDialog(step))
    .with({ type: 'FailureDismissed' }, () => updateState(step, { countingFailure: null }))
    .with({ type: 'QuitConfirmed' }, () => runCommand(step, { type: 'quit' }))
    .with({ type: 'RetryPressed' }, () => addEffect(step, { type: 'flushWrites' }))
    .with({ type: 'DiscardConfirmed' }, () =>
      addEffect(updateState(step, { dialog: null, exitReason: 'discarded' }), { type: 'discardWrites' })
    )
    .with({ type: 'WriteFailed' }, ({ saveFailure }) =>
      updateState(state.saveFailure ? step : notifyCoach(step, { type: 'SaveFailed' }), { saveFailure })
    )
    .with({ type: 'WritesDrained' }, () =>
      updateState(step, { saveFailure: null, exitReason: state.exitReason ?? getExitReason(state.session) })
    )
    .exhaustive()
}

/** The whole behavior of a running workout. */
export const reduceWorkout: Reducer<WorkoutState, WorkoutEvent> = (state, event) => {
  const { context } = event
  const applied = applyEvent({ state, context, coachEvents: [], effects: [] }, event)
  const step = syncSourceCount(superviseSet(applied), state)
  // Speech never queues, so the last utterance for an event replaces any earlier one.
  const feedback = step.coachEvents.reduce<Feedback>(
    (merged, coachEvent) => ({ ...merged, ...decideFeedback(step.state, coachEvent, context.isScreenReaderEnabled) }),
    {}
  )
  const spoken = applyFeedback(step.state, feedback, context)
  const reconciled = reconcileDevices(spoken.state, selectDeviceRequest(spoken.state))
  return { state: reconciled.state, effects: [...step.effects, ...reconciled.effects, ...spoken.effects] }
}
