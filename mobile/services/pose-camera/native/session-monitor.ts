import { VisionCamera, type InterruptionReason } from 'react-native-vision-camera'

import type { CountingFailure } from '../../counting-failure'
import type { CrashReporter } from '../../crash-reporter/crash-reporter'

/** Both platforms resume an interrupted session by themselves; one that resumes within this time has not failed. */
const INTERRUPTION_TIMEOUT_MS = 3000

type SessionMonitor = {
  reportSessionError: (error: Error) => void
  reportFrameError: (error: unknown, failure: CountingFailure) => void
  startInterruption: (reason: InterruptionReason) => void
  endInterruption: () => void
}

const getInterruptionFailure = (reason: InterruptionReason): CountingFailure =>
  reason === 'video-device-not-available-due-to-system-pressure' || reason === 'sensitive-content-mitigation-activated'
    ? 'cameraUnavailable'
    : 'cameraInUse'

/** Maps a camera session's events to failures. Android reports a camera in use as an `unknown` interruption. */
export const createSessionMonitor = (
  { reportError }: CrashReporter,
  onFailure: (failure: CountingFailure) => void
): SessionMonitor => {
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined

  return {
    reportSessionError: error => {
      if (VisionCamera.cameraPermissionStatus !== 'authorized') return onFailure('cameraDenied')
      reportError(error, 'camera.session')
      onFailure('cameraUnavailable')
    },
    reportFrameError: (error, failure) => {
      reportError(error, 'camera.processFrame')
      onFailure(failure)
    },
    startInterruption: reason => {
      if (reason === 'video-device-not-available-in-background') return
      interruptionTimer ??= setTimeout(() => onFailure(getInterruptionFailure(reason)), INTERRUPTION_TIMEOUT_MS)
    },
    endInterruption: () => {
      clearTimeout(interruptionTimer)
      interruptionTimer = undefined
    },
  }
}
