import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../../counting-failure'
import type { PoseCamera, PosePreviewProps } from '../pose-camera'
import { loadCameraFeed, type LoadedFeed } from './load-camera-feed'

const Preview = ({ onFrame, onFailure }: PosePreviewProps): ReactElement | null => {
  const [feed, setFeed] = useState<LoadedFeed | CountingFailure | null>(null)
  useEffect(() => {
    void loadCameraFeed().then(setFeed)
  }, [])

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

  // Memoised, because the parent may render on every frame.
  return useMemo(
    () =>
      feed === null || typeof feed === 'string' ? null : (
        <feed.Feed resources={feed.resources} onFrame={reportFrame} onFailure={setFeed} />
      ),
    [feed, reportFrame]
  )
}

export const visionPoseCamera: PoseCamera = { Preview }
