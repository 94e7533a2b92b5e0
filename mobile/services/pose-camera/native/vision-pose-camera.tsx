import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../../counting-failure'
import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { PoseCamera, PosePreviewProps } from '../pose-camera'
import { loadCameraFeed, type LoadedFeed } from './load-camera-feed'

type VisionPreviewProps = PosePreviewProps & { crashReporter: CrashReporter }

const VisionPreview = ({ crashReporter, onFrame, onFailure }: VisionPreviewProps): ReactElement | null => {
  const [feed, setFeed] = useState<LoadedFeed | CountingFailure | null>(null)
  useEffect(() => {
    const feedPromise = loadCameraFeed(crashReporter)
    void feedPromise.then(setFeed)
    return () => void feedPromise.then(loadedFeed => typeof loadedFeed !== 'string' && loadedFeed.releaseResources())
  }, [crashReporter])

  // Reported from an effect, after the render that unmounted the camera.
  const reportFailure = useEffectEvent(onFailure)
  useEffect(() => {
    if (typeof feed === 'string') reportFailure(feed)
  }, [feed])

  // The frame thread can deliver one more frame after unmounting; the cleared ref discards it.
  const onFrameRef = useRef<PosePreviewProps['onFrame'] | null>(null)
  useEffect(() => {
    onFrameRef.current = onFrame
    return () => {
      onFrameRef.current = null
    }
  }, [onFrame])
  const reportFrame = useCallback((frame: PoseFrame) => onFrameRef.current?.(frame), [])

  // Memoized, because the parent may render on every frame.
  return useMemo(
    () =>
      feed === null || typeof feed === 'string' ? null : (
        <feed.Feed resources={feed.resources} crashReporter={crashReporter} onFrame={reportFrame} onFailure={setFeed} />
      ),
    [feed, crashReporter, reportFrame]
  )
}

export const createVisionPoseCamera = (crashReporter: CrashReporter): PoseCamera => ({
  Preview: props => <VisionPreview {...props} crashReporter={crashReporter} />,
})
