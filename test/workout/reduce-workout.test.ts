import fc from 'fast-check'
import { expect, it } from 'vitest'

import { clampReps, COUNT_MODES } from '@/mobile/domain/counting/rep-counter'
import { getSetReps, isSetRunning } from '@/mobile/domain/session/session'
import { executeSessionCommand } from '@/mobile/domain/session/session.commands'
import { DEFAULT_SETTINGS, SPOKEN_REPS_OPTIONS } from '@/mobile/domain/settings/settings'
import { reduceWorkout } from '@/mobile/workout/reduce-workout'
import type { Effect } from '@/mobile/workout/runtime/messages'
import type { WorkoutEvent } from '@/mobile/workout/workout-events'
import { createWorkoutState, selectCountMode } from '@/mobile/workout/workout-state'
import { createTestSession } from '@/test/support/session-builders'
import { START_TIME } from '@/test/support/test-clock'

import { SPEECH_MS_PER_CHARACTER } from './fake-devices'

const SEED = Number(process.env.FUZZ_SEED ?? 13)
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 300)
/** Longer than the app's tick interval, which can only delay a prompt. */
const TICK_MS = 500
const SILENCE_LIMIT_MS = 20_000

const withWeight = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ weight, arbitrary })
const createEventArbitrary = (type: string, fields = {}) => fc.record({ type: fc.constant(type), ...fields })
const createTypeArbitrary = (...types: string[]) => fc.constantFrom(...types).map(type => ({ type }))

const dialogArbitrary = fc.constantFrom('quit', 'countMode', 'changeSet')
const statusArbitrary = fc.oneof(
  withWeight(4, fc.constant({ isTracking: true, cameraHint: null, isRejectingMovement: false })),
  fc.record({ isTracking: fc.boolean(), isProvisional: fc.boolean(), rejectedNumberCount: fc.nat(4) }),
  fc.record({ cameraHint: fc.constantFrom('noBody', 'tooDark', null), isRejectingMovement: fc.boolean() })
)

/** `Wait`, `SourceCounted` and `OpenDialog` stand for events that depend on the state. */
const actionArbitrary = fc.oneof(
  withWeight(40, createEventArbitrary('SourceCounted', { repCountChange: fc.constantFrom(1, 1, 1, 2, 6, -1) })),
  withWeight(40, createEventArbitrary('Wait', { durationMs: fc.constantFrom(500, 1000, 5000, 9500, 16_000, 40_000) })),
  withWeight(30, createEventArbitrary('SourceReported', { status: statusArbitrary })),
  withWeight(
    15,
    createTypeArbitrary('CounterTouched', 'CounterTouched', 'UndoPressed', 'SkipPressed', 'TouchUnlocked')
  ),
  withWeight(
    12,
    createTypeArbitrary('FinishPressed', 'ExtendPressed', 'ResumePressed', 'BackPressed', 'ReopenPressed')
  ),
  withWeight(6, createTypeArbitrary('DialogClosed')),
  withWeight(3, createEventArbitrary('OpenDialog', { dialogType: dialogArbitrary })),
  withWeight(3, createEventArbitrary('CorrectionSaved', { reps: fc.nat(20) })),
  withWeight(5, createEventArbitrary('CountModeChosen', { countMode: fc.constantFrom(...COUNT_MODES) })),
  withWeight(
    8,
    createEventArbitrary('CommandRecognized', { command: fc.constantFrom('done', 'undo', 'skip', 'moreTime') })
  ),
  withWeight(1, createEventArbitrary('SourceFailed', { failure: fc.constant('sensorUnavailable') })),
  withWeight(2, createEventArbitrary('VisibilityChanged', { visibility: fc.constantFrom('background', 'closed') })),
  withWeight(10, createEventArbitrary('VisibilityChanged', { visibility: fc.constant('foreground') }))
)

const scenarioArbitrary = fc.record({
  kind: fc.constantFrom('day', 'day', 'day', 'retest', 'extraSet'),
  countMode: fc.constantFrom(...COUNT_MODES),
  settings: fc.record({ speechEnabled: fc.boolean(), spokenReps: fc.constantFrom(...SPOKEN_REPS_OPTIONS) }),
  actions: fc.array(actionArbitrary, { maxLength: 120, size: 'max' }),
  ending: fc.constantFrom('idle', 'quit', 'close'),
})

/** Simulates the executor from the effects alone, and checks every transition against its own count of the reps. */
const createSimulator = ({ kind, countMode, settings }) => {
  const emptySession = createTestSession(kind)
  let storedSession = { ...emptySession, sets: emptySession.sets.map(set => ({ ...set, countMode })) }
  let state = createWorkoutState({
    session: storedSession,
    settings: { ...DEFAULT_SETTINGS, ...settings, restSeconds: 30 },
    records: { totalReps: 25, bestSetReps: 25, badgeCodes: [], streakWeeksOnCompletion: 0 },
  })
  const expectedReps = getSetReps(storedSession)
  const resources = { source: null, isTicking: false, isAudioOpen: false, isScreenAwake: false }
  const times = { now: 0, lastTouch: -Infinity, lastSound: 0, speechEnd: Infinity }
  const counts = { autoFinishCount: 0, pauseCount: 0 }

  const executeEffect = (effect: Effect) => {
    if (effect.type === 'startSource') resources.source = { ...effect, isTracking: false }
    if (effect.type === 'stopSource') resources.source = null
    if (effect.type === 'setSourceCount') resources.source.repCount = effect.repCount
    if (effect.type === 'setTickInterval') resources.isTicking = effect.tickIntervalMs !== null
    if (effect.type === 'setAudioOpen') resources.isAudioOpen = effect.isAudioOpen
    if (effect.type === 'setScreenAwake') resources.isScreenAwake = effect.isScreenAwake
    if (effect.type === 'speakUtterance')
      times.speechEnd = times.now + effect.utterance.text.length * SPEECH_MS_PER_CHARACTER
    if (effect.type === 'speakUtterance' || effect.type === 'playSound') times.lastSound = times.now
    if (effect.type === 'enqueueWrite') {
      storedSession = executeSessionCommand(storedSession, effect.write.command, effect.write.occurredAt).session
    }
  }

  const updateExpectedReps = (event: WorkoutEvent) => {
    const { session, dialog, isPaused, isPlacingPhone } = state
    const setIndex = session.currentSetIndex
    const addReps = (repCount: number) => {
      if (isSetRunning(session)) expectedReps[setIndex] = clampReps(expectedReps[setIndex] + repCount)
    }
    const mode = selectCountMode(state)
    const isTouchIgnored = mode === 'motion' || (mode === 'camera' && isPlacingPhone)
    if (event.type === 'CounterTouched' && times.now - times.lastTouch >= 400 && (isPaused || !isTouchIgnored)) {
      times.lastTouch = times.now
      if (!isPaused) addReps(1)
    }
    if (event.type === 'UndoPressed') addReps(-1)
    if (event.type === 'CommandRecognized' && event.command === 'undo' && resources.source?.mode === 'voice')
      addReps(-1)
    if (event.type === 'CorrectionSaved' && dialog?.type === 'changeSet') expectedReps[dialog.setIndex] = event.reps
    if (event.type === 'SourceReported' && resources.source) {
      addReps((event.status.repCount ?? resources.source.repCount) - resources.source.repCount)
      Object.assign(resources.source, event.status)
    }
  }

  const sendEvent = (event: WorkoutEvent) => {
    updateExpectedReps(event)
    const previous = state
    const source = resources.source
    const context = { time: START_TIME + times.now, monotonicTime: times.now, isScreenReaderEnabled: false }
    const transition = reduceWorkout(state, { ...event, context })
    state = transition.state
    transition.effects.forEach(executeEffect)

    const storedReps = getSetReps(storedSession)
    if (expectedReps.some((reps, index) => reps !== (storedReps[index] ?? 0))) expect(storedReps).toEqual(expectedReps)

    const isRequested = ['FinishPressed', 'QuitConfirmed', 'CommandRecognized'].includes(event.type)
    if (isSetRunning(previous.session) && !isSetRunning(state.session) && !isRequested) {
      counts.autoFinishCount += 1
      const { actualReps, targetReps } = state.session.sets[previous.session.currentSetIndex]
      const isIdleTimeout = state.session.rest === null || actualReps < targetReps
      expect([source?.isTracking, previous.visibility, actualReps > 0]).toEqual([true, 'foreground', true])
      if (isIdleTimeout) expect(source.cameraHint || source.isRejectingMovement).toBeFalsy()
    }

    if (state.isPaused && !previous.isPaused) counts.pauseCount += 1
    const isStopped = state.isPaused || state.visibility === 'closed' || state.session.status !== 'inProgress'
    if (isStopped && (resources.source || resources.isTicking)) expect.fail(`${event.type} left a resource running`)

    const isWaiting =
      !isStopped && previous.visibility === 'foreground' && !previous.isPaused && isSetRunning(state.session)
    if (!isWaiting || selectCountMode(state) === 'tap') times.lastSound = times.now
    if (times.now - times.lastSound > SILENCE_LIMIT_MS) expect.fail(`silent for ${times.now - times.lastSound} ms`)
  }

  const waitMs = (durationMs: number) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      times.now += TICK_MS
      if (times.now >= times.speechEnd) {
        Object.assign(times, { speechEnd: Infinity, lastSound: times.now })
        sendEvent({ type: 'SpeechEnded' })
      }
      if (resources.isTicking) sendEvent({ type: 'Ticked' })
    }
  }

  const runAction = action => {
    const { rest, currentSetIndex } = state.session
    if (action.type === 'Wait') return waitMs(action.durationMs)
    if (action.type === 'SourceCounted') {
      const repCount = clampReps((resources.source?.repCount ?? 0) + action.repCountChange)
      return sendEvent({ type: 'SourceReported', status: { repCount } })
    }
    if (action.type !== 'OpenDialog') return sendEvent(action)
    if (action.dialogType === 'changeSet' && !rest) return
    sendEvent({ type: 'DialogOpened', dialog: { type: action.dialogType, setIndex: currentSetIndex - 1 } })
  }

  return { resources, counts, runAction, sendEvent, waitMs, getSessions: () => [state.session, storedSession] }
}

it('loses no rep, ends no set without tracking, is never silent for 20 s and leaves nothing running', () => {
  const countsByRun = []
  const property = fc.property(scenarioArbitrary, ({ actions, ending, ...setup }) => {
    const { resources, counts, runAction, sendEvent, waitMs, getSessions } = createSimulator(setup)
    sendEvent({ type: 'VisibilityChanged', visibility: 'foreground' })
    actions.forEach(runAction)
    sendEvent({ type: 'VisibilityChanged', visibility: 'foreground' })
    if (ending === 'quit') sendEvent({ type: 'QuitConfirmed' })
    if (ending === 'idle') {
      waitMs(300_000)
      expect(resources.source).toBeNull()
    }
    sendEvent({ type: 'VisibilityChanged', visibility: 'closed' })
    expect(resources).toEqual({ source: null, isTicking: false, isAudioOpen: false, isScreenAwake: false })
    const [session, storedSession] = getSessions()
    expect(storedSession).toEqual(session)
    countsByRun.push(counts)
  })
  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
  expect(countsByRun.filter(({ autoFinishCount }) => autoFinishCount > 0).length).toBeGreaterThan(RUN_COUNT / 5)
  expect(countsByRun.filter(({ pauseCount }) => pauseCount > 0).length).toBeGreaterThan(RUN_COUNT / 5)
})

it('keeps a source that awaits its permission when Android reports the dialog as the background', () => {
  const session = createTestSession()
  const records = { totalReps: 0, bestSetReps: 0, badgeCodes: [], streakWeeksOnCompletion: 0 }
  let state = createWorkoutState({ session, records, settings: DEFAULT_SETTINGS })
  const context = { time: START_TIME, monotonicTime: 0, isScreenReaderEnabled: false }
  const events: WorkoutEvent[] = [
    { type: 'VisibilityChanged', visibility: 'foreground' },
    { type: 'CountModeChosen', countMode: 'voice' },
    { type: 'SpeechEnded' },
    { type: 'VisibilityChanged', visibility: 'background' },
    { type: 'VisibilityChanged', visibility: 'foreground' },
    { type: 'SourceFailed', failure: 'microphoneDenied' },
  ]
  const effectTypes = events.flatMap(event => {
    const transition = reduceWorkout(state, { ...event, context })
    state = transition.state
    return transition.effects.map(({ type }) => type)
  })
  expect(effectTypes.filter(type => type.endsWith('Source'))).toEqual(['startSource', 'stopSource'])
  expect(state.countingFailure).toBe('microphoneDenied')
})
