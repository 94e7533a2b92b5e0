import { createContext, useContext, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import type { Session } from '@/mobile/domain/session/session'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings } from '@/mobile/ui/data/use-settings'

import { createWorkoutController, type WorkoutController } from './state/workout-controller'
import { startWorkoutRuntime } from './state/workout-runtime'
import type { WorkoutState } from './state/workout-store'

export const ControllerContext = createContext<WorkoutController | null>(null)

/** Creates the controller for `session` and runs it while the caller is mounted. */
export const useRunningWorkout = (session: Session): WorkoutController => {
  const services = useServices()
  const settings = useSettings()
  const client = useApiClient()
  const [controller] = useState(() => createWorkoutController({ session, settings, services, client }))
  useEffect(() => {
    const stopRuntime = startWorkoutRuntime(controller, services)
    const subscription = AppState.addEventListener('change', appState => {
      // iOS is "inactive" under the control centre or a permission dialog, where it still shows no notification.
      const isInForeground = appState !== 'background'
      if (isInForeground !== controller.store.getState().isInForeground) controller.setForeground(isInForeground)
    })
    return () => {
      subscription.remove()
      stopRuntime()
    }
  }, [controller, services])
  return controller
}

export const useWorkoutController = (): WorkoutController => {
  const controller = useContext(ControllerContext)
  if (!controller) throw new Error('useWorkoutController was called outside ControllerContext')
  return controller
}

export const useWorkoutState = <Slice>(selectSlice: (state: WorkoutState) => Slice): Slice =>
  useStore(useWorkoutController().store, selectSlice)
