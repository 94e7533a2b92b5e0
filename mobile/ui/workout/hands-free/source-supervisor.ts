import type { CountMode } from '@/mobile/domain/counting/rep-counter'

import type { WorkoutController } from '../state/workout-controller'
import { selectIsSetRunning } from '../state/workout-store'
import { cameraSource } from './camera-source'
import type { CountingSource, SourceServices } from './counting-source'
import { motionSource } from './motion-source'
import { voiceSource } from './voice-source'

const COUNTING_SOURCES: Record<CountMode, CountingSource | null> = {
  tap: null,
  voice: voiceSource,
  camera: cameraSource,
  motion: motionSource,
}

/** Runs the source of the current mode exactly while it is needed. Returns a function that stops it. */
export const startSourceSupervisor = (controller: WorkoutController, services: SourceServices): (() => void) => {
  const { store, feedback } = controller
  let mode = { name: store.getState().countMode, hasReported: false, isReadyAnnounced: false }
  let runKey: string | null = null
  let stopSource: (() => void) | undefined
  let isSwitching = false

  const reportTracking = (isTracking: boolean): void => {
    const isFirstReport = !mode.hasReported
    mode.hasReported = true
    if (isFirstReport || isTracking !== store.getState().isTracking) store.setState({ isTracking })
  }

  const announceReadiness = (readyText: string): void => {
    const state = store.getState()
    if (state.isOutOfView) mode.isReadyAnnounced = false
    else if (!mode.isReadyAnnounced && state.isTracking && !state.isAnnouncing && selectIsSetRunning(state)) {
      mode.isReadyAnnounced = true
      void feedback.speakText(readyText)
    }
  }

  const reconcileSource = (): void => {
    // Starting or stopping a source changes the store, which calls this function again.
    if (isSwitching) return
    const state = store.getState()
    if (state.countMode !== mode.name) mode = { name: state.countMode, hasReported: false, isReadyAnnounced: false }
    const source = COUNTING_SOURCES[state.countMode]
    const currentKey = `${state.countMode}:${state.session.currentSetIndex}`
    // Android reports its permission dialog as the background. Stopping then would ask again on return, endlessly.
    const isAwaitingPermission = runKey === currentKey && !mode.hasReported
    const neededSource =
      source?.isNeeded(state, isAwaitingPermission) && (state.isInForeground || isAwaitingPermission) ? source : null
    const neededKey = neededSource && currentKey
    if (neededKey === runKey) {
      if (neededSource?.readyText) announceReadiness(neededSource.readyText)
      return
    }
    isSwitching = true
    runKey = neededKey
    // With no rest to start in, the source needs a moment, and the trainee must hear when it counts.
    if (selectIsSetRunning(state)) mode.isReadyAnnounced = false
    stopSource?.()
    store.setState({ isTracking: false, isProvisional: false })
    stopSource = neededSource?.startCounting({ controller, services, reportTracking })
    isSwitching = false
    reconcileSource()
  }

  const unsubscribe = store.subscribe(reconcileSource)
  reconcileSource()
  return () => {
    unsubscribe()
    stopSource?.()
  }
}
