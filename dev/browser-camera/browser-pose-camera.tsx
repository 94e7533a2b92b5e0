import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react'

import type { PoseCamera, PosePreviewProps } from '@/mobile/services/pose-camera/pose-camera'

import { startWebcamSession } from './webcam-session'

const Preview = ({ onFrame, onFailure }: PosePreviewProps): ReactElement => {
  const videoRef = useRef<HTMLVideoElement>(null)
  const reportFrame = useEffectEvent(onFrame)
  const reportFailure = useEffectEvent(onFailure)
  useEffect(() => {
    if (!videoRef.current) return
    return startWebcamSession(videoRef.current, { onFrame: reportFrame, onFailure: reportFailure })
  }, [])

  return <video ref={videoRef} style={videoStyle} aria-hidden muted playsInline />
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  transform: 'scaleX(-1)',
}

export const browserPoseCamera: PoseCamera = { Preview }
