import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import type { CountingFailure } from '@/mobile/services/counting-failure'
import { FRAME_INTERVAL_MS } from '@/mobile/services/pose-camera/frame-interval'
import type { PoseCamera, PosePreviewProps } from '@/mobile/services/pose-camera/pose-camera'

import { createPoseFrame, generateSitUpFrames, LYING_STANCE, projectStance } from './synthetic-pose'

export type FakePoseCamera = PoseCamera & {
  /** Synchronously emits the frames of `repCount` sit-ups. All timestamps are virtual. */
  performSitUps: (repCount: number) => void
  setBodyVisible: (isVisible: boolean) => void
  /** Fails a mounted preview at once, and every later mount until it is called with null. */
  setFailure: (failure: CountingFailure | null) => void
  isActive: () => boolean
}

export const createFakePoseCamera = (): FakePoseCamera => {
  const listeners = new Set<PosePreviewProps>()
  let currentFailure: CountingFailure | null = null
  let isBodyVisible = true
  let nextTimestampMs = 0

  const emitFrame = (frame: PoseFrame): void => {
    nextTimestampMs = frame.timestampMs + FRAME_INTERVAL_MS
    for (const { onFrame } of listeners) onFrame(isBodyVisible ? frame : { ...frame, keypoints: null })
  }

  const emitFailure = (): void => {
    if (!currentFailure) return
    const failedListeners = [...listeners]
    listeners.clear()
    for (const { onFailure } of failedListeners) onFailure(currentFailure)
  }

  const subscribe = (listener: PosePreviewProps): (() => void) => {
    listeners.add(listener)
    emitFailure()
    const timer = setInterval(
      () => emitFrame(createPoseFrame(nextTimestampMs, projectStance(LYING_STANCE))),
      FRAME_INTERVAL_MS
    )
    return () => {
      clearInterval(timer)
      listeners.delete(listener)
    }
  }

  const Preview = ({ onFrame, onFailure }: PosePreviewProps): ReactElement => {
    const reportFrame = useEffectEvent(onFrame)
    const reportFailure = useEffectEvent(onFailure)
    useEffect(() => subscribe({ onFrame: reportFrame, onFailure: reportFailure }), [])
    return <View style={StyleSheet.absoluteFill} />
  }

  return {
    Preview,
    performSitUps: repCount => generateSitUpFrames(repCount, { startMs: nextTimestampMs }).forEach(emitFrame),
    setBodyVisible: isVisible => {
      isBodyVisible = isVisible
    },
    setFailure: failure => {
      currentFailure = failure
      emitFailure()
    },
    isActive: () => listeners.size > 0,
  }
}
