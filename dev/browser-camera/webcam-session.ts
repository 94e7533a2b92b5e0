import type { CountingFailure } from '@/mobile/services/counting-failure'
import { FRAME_INTERVAL_MS, MAX_FRAME_SIZE } from '@/mobile/services/pose-camera/frame-format'
import type { PosePreviewProps } from '@/mobile/services/pose-camera/pose-camera'

/** Inference runs on the main thread; this pause lets the page paint and handle input on a slow machine. */
const MIN_IDLE_MS = 10

const FAILURES_BY_ERROR_NAME: Record<string, CountingFailure> = {
  NotAllowedError: 'cameraDenied',
  SecurityError: 'cameraDenied',
  NotReadableError: 'cameraInUse',
}

const getFailure = (error: unknown): CountingFailure =>
  (error instanceof Error ? FAILURES_BY_ERROR_NAME[error.name] : undefined) ?? 'cameraUnavailable'

/** Plays the webcam in `video` and reports its poses. The returned function releases the webcam. */
export const startWebcamSession = (video: HTMLVideoElement, { onFrame, onFailure }: PosePreviewProps): (() => void) => {
  let tracks: MediaStreamTrack[] = []
  let isStopped = false

  const stopSession = (): void => {
    isStopped = true
    for (const track of tracks) track.stop()
  }

  const failSession = (failure: CountingFailure): void => {
    if (isStopped) return
    stopSession()
    onFailure(failure)
  }

  const runSession = async (): Promise<void> => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: MAX_FRAME_SIZE } })
    tracks = stream.getTracks()
    if (isStopped) return stopSession()
    for (const track of tracks) track.addEventListener('ended', () => failSession('cameraUnavailable'))
    video.srcObject = stream

    const [estimatePose] = await Promise.all([
      import('./load-pose-estimator').then(({ loadPoseEstimator }) => loadPoseEstimator()).catch(() => null),
      video.play(),
    ])
    if (!estimatePose) return failSession('modelLoadFailed')

    while (!isStopped) {
      const frame = await estimatePose(video)
      if (!isStopped) onFrame(frame)
      const idleMs = Math.max(frame.timestampMs + FRAME_INTERVAL_MS - performance.now(), MIN_IDLE_MS)
      await new Promise(resolve => setTimeout(resolve, idleMs))
    }
  }

  runSession().catch((error: unknown) => failSession(getFailure(error)))
  return stopSession
}
