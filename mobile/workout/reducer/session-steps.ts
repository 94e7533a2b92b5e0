import { millisecondsInSecond } from 'date-fns/constants'
import { match } from 'ts-pattern'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { getCurrentSet, getRemainingRestSeconds, isOnLastSet, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import {
  executeSessionCommand,
  MAX_EXTENDED_REST_SECONDS,
  REST_EXTENSION_SECONDS,
  type SessionCommand,
} from '@/mobile/domain/session/session.commands'
import type { SessionEvent } from '@/mobile/domain/session/session.events'

import { INITIAL_PROBLEM_STATE } from '../coach/counting-problems'
import type { CoachEvent } from '../coach/decide-feedback'
import { INITIAL_SOURCE_STATUS } from '../runtime/devices'
import { INITIAL_IDLE_STATE, selectCountMode, selectIsSetRunning, selectRepCount } from '../workout-state'
import { addEffect, notifyCoach, updateState, type Step } from './step'

/** Restarts the wait for a rep, and announces it with `coachEvent`. Does nothing during a rest. */
const restartCounting = (step: Step, coachEvent: CoachEvent): Step => {
  const { state } = step
  if (!selectIsSetRunning(state)) return step
  const restarted = updateState(step, {
    ...INITIAL_IDLE_STATE,
    ...INITIAL_PROBLEM_STATE,
    hasCountedRep: false,
    isPaused: false,
    // Voice mode announces no readiness, because the microphone opens when the announcement ends.
    isReadinessPending: selectCountMode(state) !== 'voice' && !state.source.isTracking,
    relockTime: null,
  })
  return notifyCoach(restarted, coachEvent)
}

const applyCountChange = (step: Step, previousCount: number): Step => {
  const { hasCountedRep, silenceStartTime, source, dialog } = step.state
  const isRep = selectRepCount(step.state) > previousCount
  const changed = updateState(step, {
    ...INITIAL_IDLE_STATE,
    // A decrease can have no audible feedback, so it does not reset the silence timeout.
    silenceStartTime: isRep ? null : silenceStartTime,
    hasCountedRep: hasCountedRep || isRep,
    isProvisional: source.isProvisional,
    dialog: dialog?.type === 'emptyFinish' ? null : dialog,
  })
  return notifyCoach(changed, { type: 'CountChanged', previousCount })
}

const applySessionEvent = (step: Step, event: SessionEvent, command: SessionCommand, previous: Session): Step =>
  match(event.type)
    .with('CountRecorded', () => applyCountChange(step, getCurrentSet(previous).actualReps))
    .with('SetFinished', () => notifyCoach(updateState(step, { isPaused: false }), { type: 'SetFinished' }))
    .with('SetReopened', 'RestSkipped', () => restartCounting(step, { type: 'SetStarted' }))
    // A rest that ended in the background has had its notification.
    .with('RestElapsed', () => (command.type === 'resume' ? step : restartCounting(step, { type: 'RestElapsed' })))
    .with('SessionResumed', () => restartCounting(updateState(step, { isPlacingPhone: true }), { type: 'SetResumed' }))
    .with('SessionCompleted', () => notifyCoach(updateState(step, { dialog: null }), { type: 'SessionCompleted' }))
    .with('SessionAbandoned', 'SessionExpired', () => {
      const isEmptyFinish = command.type === 'finishSet'
      return notifyCoach(updateState(step, { dialog: null }), { type: 'SessionAbandoned', isEmptyFinish })
    })
    .with('CountModeChanged', 'SetCorrected', 'RestExtended', 'ClockRewound', () => step)
    .exhaustive()

/** Runs `command` on the workout's own session, so that the screen and the cues never wait for the database. */
export const runCommand = (step: Step, command: SessionCommand): Step => {
  const { session: previous } = step.state
  if (previous.status !== 'inProgress') return step
  const { time } = step.context
  const { session, events } = executeSessionCommand(previous, command, time)
  const restSecondsLeft = session.rest && getRemainingRestSeconds(session.rest, time)
  const updated = updateState(step, { session, restSecondsLeft })
  if (events.length === 0) return updated
  return events.reduce(
    (next, event) => applySessionEvent(next, event, command, previous),
    addEffect(updated, { type: 'enqueueWrite', write: { command, occurredAt: time, expectedSession: session } })
  )
}

export const recordCount = (step: Step, reps: number): Step => {
  const { state } = step
  if (!selectIsSetRunning(state) || reps === selectRepCount(state)) return step
  const setIndex = state.session.currentSetIndex
  return runCommand(step, { type: 'recordCount', setIndex, reps, countMode: selectCountMode(state) })
}

/** Ending the last set of a plan day at 0 reps fails the day permanently, so the first request opens a dialog. */
export const finishSet = (step: Step): Step => {
  const { state } = step
  const { session, settings, dialog } = state
  if (!selectIsSetRunning(state)) return step
  const isEmptyFinish = getKindRules(session).isPlanWorkout && isOnLastSet(session) && selectRepCount(state) === 0
  if (isEmptyFinish && dialog?.type !== 'emptyFinish') {
    const confirming = updateState(step, { ...INITIAL_IDLE_STATE, dialog: { type: 'emptyFinish' } })
    return notifyCoach(confirming, { type: 'EmptyFinishRequested' })
  }
  return runCommand(step, { type: 'finishSet', setIndex: session.currentSetIndex, restSeconds: settings.restSeconds })
}

export const skipRest = (step: Step): Step =>
  runCommand(step, { type: 'skipRest', setIndex: step.state.session.currentSetIndex })

export const extendRest = (step: Step): Step => {
  const { rest, currentSetIndex } = step.state.session
  if (!rest) return step
  const extendedSeconds = Math.round((rest.endsAt - rest.startedAt) / millisecondsInSecond) + REST_EXTENSION_SECONDS
  const restSeconds = Math.min(extendedSeconds, MAX_EXTENDED_REST_SECONDS)
  return runCommand(step, { type: 'extendRest', setIndex: currentSetIndex, restSeconds })
}

/** Derives the rest's countdown from its deadline. */
export const checkDeadlines = (step: Step): Step => {
  const checked = runCommand(step, { type: 'checkDeadlines' })
  const secondsLeft = checked.state.restSecondsLeft
  const hasTicked = secondsLeft !== null && secondsLeft !== step.state.restSecondsLeft
  return hasTicked ? notifyCoach(checked, { type: 'RestTicked', secondsLeft }) : checked
}

export const changeCountMode = (step: Step, countMode: CountMode): Step => {
  if (countMode === selectCountMode(step.state)) return step
  const reset = updateState(step, {
    source: INITIAL_SOURCE_STATUS,
    hasSourceReported: false,
    hasCountedRep: false,
    isPlacingPhone: true,
    relockTime: null,
  })
  const setIndex = step.state.session.currentSetIndex
  return restartCounting(runCommand(reset, { type: 'setCountMode', setIndex, countMode }), { type: 'CountModeChanged' })
}
