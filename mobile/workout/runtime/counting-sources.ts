import type { TrackedJoints } from '@/mobile/domain/counting/camera/body'
import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'
import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'
import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import type { Services } from '@/mobile/services/services'
import { startVoiceSession } from '@/mobile/services/speech-recognizer/voice-session'
import { getActiveLocale } from '@/mobile/text/active-locale'

import type { DeviceEvent } from './messages'

export type SourceServices = Pick<Services, 'accelerometer' | 'speechRecognizer'>

/** Counts a camera frame and returns the joints to draw on it. */
export type FrameProcessor = (frame: PoseFrame) => TrackedJoints | null

/** A device service connected to its counter. It only sends events. */
export type CountingSource = {
  setRepCount: (repCount: number) => void
  stopCounting?: () => void
  /** Declares that the app starts to say `text`. Returns the function to call at its end. */
  beginAppSpeech?: (text: string) => () => void
  processFrame?: FrameProcessor
}

type SourceStarter = (
  startRepCount: number,
  sendEvent: (event: DeviceEvent) => void,
  services: SourceServices
) => CountingSource

const startVoiceSource: SourceStarter = (startRepCount, sendEvent, { speechRecognizer }) => {
  const { stopListening, ...session } = startVoiceSession(speechRecognizer, getActiveLocale(), startRepCount, {
    onResult: ({ command, ...status }) => {
      sendEvent({ type: 'SourceReported', status })
      if (command) sendEvent({ type: 'CommandRecognized', command })
    },
    onListeningChange: isTracking => sendEvent({ type: 'SourceReported', status: { isTracking } }),
    onFailure: failure => sendEvent({ type: 'SourceFailed', failure }),
  })
  return { ...session, stopCounting: stopListening }
}

/** The camera itself runs while its preview is mounted, which the screen does while this is the running source. */
const startCameraSource: SourceStarter = (startRepCount, sendEvent) => {
  const counter = createCameraCounter(startRepCount)
  return {
    setRepCount: counter.setRepCount,
    processFrame: frame => {
      const repCount = counter.processInput(frame)
      const status = { repCount, isTracking: counter.isTracking(), cameraHint: counter.getHint() }
      sendEvent({ type: 'SourceReported', status })
      return counter.getTrackedJoints()
    },
  }
}

const startMotionSource: SourceStarter = (startRepCount, sendEvent, { accelerometer }) => {
  const counter = createMotionCounter(startRepCount)
  const stopCounting = accelerometer.startSampling({
    onSample: sample => {
      const repCount = counter.processInput(sample)
      const status = { repCount, isTracking: counter.isTracking(), isRejectingMovement: counter.isRejectingMovement() }
      sendEvent({ type: 'SourceReported', status })
    },
    onFailure: failure => sendEvent({ type: 'SourceFailed', failure }),
  })
  return { setRepCount: counter.setRepCount, stopCounting }
}

export const SOURCE_STARTERS: Record<HandsFreeMode, SourceStarter> = {
  voice: startVoiceSource,
  camera: startCameraSource,
  motion: startMotionSource,
}
