import { onTestFinished, vi } from 'vitest'

import { createFakeAccelerometer } from '@/dev/fakeAccelerometer'
import { createFakeSpeechRecognizer } from '@/dev/fakeSpeechRecognizer'
import { createPoseFrame, generateSitUpFrames, LYING_STANCE, projectStance } from '@/dev/synthetic-pose'
import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { getCurrentSet, getSetReps } from '@/mobile/domain/session/session'
import { DEFAULT_SETTINGS, type Settings } from '@/mobile/domain/settings/settings'
import { createWorkoutController } from '@/mobile/ui/workout/state/workout-controller'
import { startWorkoutRuntime } from '@/mobile/ui/workout/state/workout-runtime'

import { openPlacedApp } from '../support/test-app'

const SPEECH_MS_PER_CHARACTER = 60
const FRAME_INTERVAL_MS = 100

type WorkoutOptions = { countMode?: CountMode; setReps?: number[]; settings?: Partial<Settings> }

/** Week 1 Day 1 of column 2 (12-14-10-10-14) on fake timers. The last of `setReps` is the running set's count. */
export const startWorkout = async ({ countMode = 'tap', setReps = [0], settings }: WorkoutOptions = {}) => {
  const app = await openPlacedApp()
  const sessionId = await app.startSession()
  await app.performSets(sessionId, setReps.slice(0, -1))
  app.clock.advanceTime({ seconds: 60 })
  await app.recordCount(sessionId, setReps.length - 1, setReps.at(-1) ?? 0)
  vi.useFakeTimers({ now: app.clock.getTime() })
  vi.stubGlobal('requestAnimationFrame', (callback: () => void) => setTimeout(callback, 16))
  app.clock.getTime = () => Date.now()

  const speech: string[] = []
  const sounds: string[] = []
  const recognizer = createFakeSpeechRecognizer()
  const accelerometer = createFakeAccelerometer()
  const services = {
    clock: app.clock,
    accelerometer,
    speechRecognizer: recognizer,
    haptics: { playHaptic: () => {} },
    screenReader: { isEnabled: () => false, announceText: () => {} },
    soundPlayer: { prepareAudio: () => () => {}, playSound: (cue: string) => void sounds.push(cue) },
    wakeLock: { acquireLock: () => () => {} },
    speaker: {
      prepareEngine: () => {},
      stopSpeaking: () => {},
      speakText: (text: string) => {
        speech.push(text)
        return new Promise<void>(resolve => setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER))
      },
    },
  }
  const session = await app.getSession(sessionId)
  const controller = createWorkoutController({
    session: { ...session, sets: session.sets.map(set => ({ ...set, countMode })) },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    services,
    client: app.client,
  })
  const stopRuntime = startWorkoutRuntime(controller, services)
  onTestFinished(() => {
    stopRuntime()
    vi.useRealTimers()
  })
  const { getState } = controller.store

  let isBodyVisible = true
  const waitMs = async (durationMs: number) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      getState().processFrame?.(createPoseFrame(performance.now(), isBodyVisible ? projectStance(LYING_STANCE) : null))
      await vi.advanceTimersByTimeAsync(FRAME_INTERVAL_MS)
    }
  }
  const getRepCount = () => getCurrentSet(getState().session).actualReps
  const performRep = {
    tap: async () => {
      await waitMs(2000)
      controller.recordTap()
    },
    voice: async () => {
      await waitMs(2000)
      recognizer.emitTranscript(String(getRepCount() + 1))
    },
    motion: async () => {
      await waitMs(2000)
      accelerometer.performSitUps(1)
    },
    camera: async () => {
      await waitMs(2000)
      for (const frame of generateSitUpFrames(1, { startMs: performance.now() })) {
        getState().processFrame?.(frame)
        await vi.advanceTimersByTimeAsync(FRAME_INTERVAL_MS)
      }
    },
  }
  await waitMs(3000)

  return {
    app,
    speech,
    sounds,
    recognizer,
    waitMs,
    getRepCount,
    getSession: () => getState().session,
    getCountMode: () => getState().countMode,
    getExitReason: () => getState().exitReason,
    getStoredReps: async () => getSetReps(await app.getSession(sessionId)),
    isSensorActive: () => recognizer.isActive() || accelerometer.isActive() || getState().processFrame !== null,
    setBodyVisible: (isVisible: boolean) => void (isBodyVisible = isVisible),
    setForeground: controller.setForeground,
    touchCounter: controller.recordTap,
    pressUndo: controller.undoRep,
    pressFinish: controller.finishSet,
    performReps: async (repCount: number) => {
      for (let index = 0; index < repCount; index += 1) await performRep[getState().countMode]()
    },
  }
}
