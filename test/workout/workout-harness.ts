import { onTestFinished } from 'vitest'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import { getSetReps } from '@/mobile/domain/session/session'
import type { Settings } from '@/mobile/domain/settings/settings'
import { loadBriefing } from '@/mobile/workout/load-briefing'
import { reduceWorkout } from '@/mobile/workout/reduce-workout'
import { createRuntime } from '@/mobile/workout/runtime/runtime'
import { createWorkoutState, selectCountMode, selectRepCount } from '@/mobile/workout/workout-state'
import { openPlacedApp, openTestApp, type TestApp } from '@/test/support/test-app'

import { createFakeDevices, installFakeTimers } from './fake-devices'

export const HANDS_FREE_MODES = ['voice', 'camera', 'motion'] as const
/** The sets of the default workout, which follows a first test of 25. */
export const TARGET_REPS = [12, 14, 10, 10, 14]

/** Runs the stored session as the workout screen does, until its first announcement has ended. */
const openWorkout = async (app: TestApp, sessionId: string, isBodyVisible: boolean) => {
  const { client } = app
  const devices = createFakeDevices(frame => runtime.processFrame(frame))
  devices.status.isBodyVisible = isBodyVisible
  const initialState = createWorkoutState({
    ...(await loadBriefing(client, sessionId)),
    settings: await client.settings.getSettings.query(),
  })
  const runtime = createRuntime(reduceWorkout, initialState, { services: devices.services, client })
  const { sendEvent } = runtime
  const { getState } = runtime.store
  const closeScreen = () => sendEvent({ type: 'VisibilityChanged', visibility: 'closed' })
  const waitForSilence = async () => {
    do await devices.waitMs(100)
    while (getState().speechKind !== null)
  }
  onTestFinished(closeScreen)
  sendEvent({ type: 'VisibilityChanged', visibility: 'foreground' })
  await waitForSilence()

  const getRepCount = () => selectRepCount(getState())
  const touchCounter = () => sendEvent({ type: 'CounterTouched' })
  return {
    ...devices,
    app,
    sendEvent,
    getState,
    getRepCount,
    touchCounter,
    closeScreen,
    waitForSilence,
    getSession: () => getState().session,
    getCountMode: () => selectCountMode(getState()),
    getExitReason: () => getState().exitReason,
    getStoredReps: async () => getSetReps(await app.getSession(sessionId)),
    isSensorActive: () =>
      devices.recognizer.isActive() || devices.accelerometer.isActive() || getState().devices.sourceMode === 'camera',
    setBodyVisible: (isVisible: boolean) => void (devices.status.isBodyVisible = isVisible),
    setForeground: (isInForeground: boolean) =>
      sendEvent({ type: 'VisibilityChanged', visibility: isInForeground ? 'foreground' : 'background' }),
    pressUndo: () => sendEvent({ type: 'UndoPressed' }),
    pressFinish: () => sendEvent({ type: 'FinishPressed' }),
    /** Says each of `transcripts` after a pause of 2 s. */
    sayPhrases: async (...transcripts: string[]) => {
      for (const transcript of transcripts) {
        await devices.waitMs(2000)
        devices.recognizer.emitTranscript(transcript)
      }
    },
    performReps: async (repCount: number) => {
      for (let index = 0; index < repCount; index += 1) {
        const countMode = selectCountMode(getState())
        if (countMode === 'tap') await devices.waitMs(2000).then(touchCounter)
        else await devices.performRep(countMode, getRepCount() + 1)
      }
    },
    restartApp: async () => {
      closeScreen()
      await devices.waitMs(1000)
      return openWorkout(app, sessionId, true)
    },
  }
}

type WorkoutOptions = {
  app?: TestApp
  request?: SessionRequest
  countMode?: CountMode
  /** The reps of the finished sets, then the count of the running one. */
  setReps?: number[]
  settings?: Partial<Settings>
  isBodyVisible?: boolean
}

/** A workout on the real API and fake timers. */
export const startWorkout = async (options: WorkoutOptions = {}) => {
  const { request = 'plan', countMode = 'tap', setReps = [0], settings, isBodyVisible = true } = options
  const app = options.app ?? (await (request === 'initialTest' ? openTestApp() : openPlacedApp()))
  await app.client.settings.updateSettings.mutate({ ...settings, defaultCountMode: countMode })
  const sessionId = await app.startSession(request)
  for (const [setIndex, reps] of setReps.entries()) {
    if (setIndex > 0) await app.finishSet(sessionId, setIndex - 1)
    app.clock.advanceTime({ seconds: 60 })
    await app.sendCommand(sessionId, { type: 'recordCount', setIndex, reps, countMode })
  }
  installFakeTimers(app.clock.getTime())
  app.clock.getTime = () => Date.now()
  return openWorkout(app, sessionId, isBodyVisible)
}
