import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import { FRAME_INTERVAL_MS } from '@/mobile/services/pose-camera/frame-format'
import type { PoseCamera, PosePreviewProps } from '@/mobile/services/pose-camera/pose-camera'

import { createFakeCountingSource, type FakeSourceControls } from './fake-counting-source'
import { createPoseFrame, generateSitUpFrames, LYING_STANCE, projectStance } from './synthetic-pose'

export type FakePoseCamera = PoseCamera &
  FakeSourceControls & {
    /** Synchronously emits the frames of `reps` sit-ups. All timestamps are virtual. */
    performSitUps: (reps: number) => void
    setBodyVisible: (isVisible: boolean) => void
    /** Dark frames show no body. */
    setDark: (isDark: boolean) => void
  }

export const createFakePoseCamera = (): FakePoseCamera => {
  const { attachListener, getListener, ...controls } = createFakeCountingSource<PosePreviewProps>()
  let isBodyVisible = true
  let isDark = false
  let nextTimestampMs = 0

  const emitFrame = (frame: PoseFrame): void => {
    nextTimestampMs = frame.timestampMs + FRAME_INTERVAL_MS
    getListener()?.onFrame({
      ...frame,
      brightness: isDark ? 0 : 1,
      keypoints: isBodyVisible && !isDark ? frame.keypoints : null,
    })
  }

  const emitLyingFrame = (): void => emitFrame(createPoseFrame(nextTimestampMs, projectStance(LYING_STANCE)))

  const startFrames = (listener: PosePreviewProps): (() => void) => {
    const detachListener = attachListener(listener, emitLyingFrame)
    const timer = setInterval(emitLyingFrame, FRAME_INTERVAL_MS)
    return () => {
      clearInterval(timer)
      detachListener()
    }
  }

  const Preview = ({ onFrame, onFailure }: PosePreviewProps): ReactElement => {
    const reportFrame = useEffectEvent(onFrame)
    const reportFailure = useEffectEvent(onFailure)
    useEffect(() => startFrames({ onFrame: reportFrame, onFailure: reportFailure }), [])
    return <View style={StyleSheet.absoluteFill} />
  }

  return {
    ...controls,
    Preview,
    performSitUps: reps => generateSitUpFrames(reps, { startMs: nextTimestampMs }).forEach(emitFrame),
    setBodyVisible: isVisible => {
      isBodyVisible = isVisible
    },
    setDark: nextIsDark => {
      isDark = nextIsDark
    },
  }
}
