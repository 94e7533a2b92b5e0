import { onTestFinished, vi } from 'vitest'

import { createFakeCountingSource } from '@/dev/fake-counting-source'
import { createFakeSpeechRecognizer } from '@/dev/fake-speech-recognizer'
import { createSitUpSegments, generateMotionSamples, type MotionSegment } from '@/dev/synthetic-motion'
import { createPoseFrame, generateSitUpFrames, LYING_STANCE, projectStance } from '@/dev/synthetic-pose'
import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import type { AccelerationListener } from '@/mobile/services/accelerometer/accelerometer'
import { systemClock } from '@/mobile/services/clock/native/system-clock'
import type { FrameProcessor } from '@/mobile/workout/runtime/counting-sources'
import { START_TIME } from '@/test/support/test-clock'

export const SPEECH_MS_PER_CHARACTER = 60
const STEP_MS = 100
const SAMPLES_PER_STEP = 2
const LYING_KEYPOINTS = projectStance(LYING_STANCE)
const LYING_SAMPLE = { x: 0, y: 0, z: 1 }

/** A phone on fake timers, whose sensors report a trainee who lies still between reps. */
export const createFakeDevices = (processFrame: FrameProcessor) => {
  const recognizer = createFakeSpeechRecognizer()
  const accelerometer = createFakeCountingSource<AccelerationListener>()
  const status = { isBodyVisible: true, isScreenReaderEnabled: false, heldResourceCount: 0 }
  const output = {
    speech: [] as string[],
    duckedSpeech: [] as string[],
    sounds: [] as string[],
    haptics: [] as string[],
  }
  const pendingKeypoints: (typeof LYING_KEYPOINTS | null)[] = []
  const pendingSamples: (typeof LYING_SAMPLE)[] = []
  let endUtterance = () => {}

  const holdResource = () => {
    status.heldResourceCount += 1
    return () => void (status.heldResourceCount -= 1)
  }

  const speakText = (text: string, { ducksOtherAudio }: { ducksOtherAudio: boolean }) => {
    endUtterance()
    output.speech.push(text)
    if (ducksOtherAudio) output.duckedSpeech.push(text)
    return new Promise<void>(resolve => {
      endUtterance = resolve
      setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER)
    })
  }

  const waitMs = async (durationMs: number) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      const now = performance.now()
      const keypoints = pendingKeypoints.shift() ?? LYING_KEYPOINTS
      processFrame(createPoseFrame(now, status.isBodyVisible ? keypoints : null))
      for (let index = 0; index < SAMPLES_PER_STEP; index += 1) {
        const timestampMs = now + (index * STEP_MS) / SAMPLES_PER_STEP
        const sample = pendingSamples.shift() ?? LYING_SAMPLE
        accelerometer.getListener()?.onSample({ ...sample, timestampMs })
      }
      await vi.advanceTimersByTimeAsync(STEP_MS)
    }
  }

  const movePhone = (segments: MotionSegment[]) => {
    const sampleRateHz = (SAMPLES_PER_STEP * 1000) / STEP_MS
    pendingSamples.push(...generateMotionSamples([{ durationMs: 0, tiltDegrees: 0 }, ...segments], { sampleRateHz }))
    return waitMs((pendingSamples.length * STEP_MS) / SAMPLES_PER_STEP)
  }

  return {
    ...output,
    status,
    recognizer,
    accelerometer,
    waitMs,
    movePhone,
    performRep: async (mode: HandsFreeMode, repNumber: number) => {
      if (mode === 'motion') return movePhone(createSitUpSegments(1))
      if (mode === 'camera') {
        pendingKeypoints.push(...generateSitUpFrames(1).map(({ keypoints }) => keypoints))
        return waitMs(pendingKeypoints.length * STEP_MS)
      }
      await waitMs(2000)
      recognizer.emitTranscript(String(repNumber))
    },
    services: {
      accelerometer: {
        startSampling: (listener: AccelerationListener) => accelerometer.attachListener(listener, () => {}),
      },
      // A copy, so that a spy on it lasts for one test.
      clock: { ...systemClock },
      haptics: { playHaptic: (cue: string) => void output.haptics.push(cue) },
      screenReader: { isEnabled: () => status.isScreenReaderEnabled, announceText: () => {} },
      soundPlayer: { prepareAudio: holdResource, playSound: (cue: string) => void output.sounds.push(cue) },
      speaker: { prepareEngine: () => {}, stopSpeaking: () => endUtterance(), speakText },
      speechRecognizer: recognizer,
      wakeLock: { acquireLock: holdResource },
    },
  }
}

export const installFakeTimers = (now = START_TIME) => {
  vi.useFakeTimers({ now })
  onTestFinished(() => void vi.useRealTimers())
  vi.stubGlobal('requestAnimationFrame', (callback: () => void) => setTimeout(callback, 16))
}
