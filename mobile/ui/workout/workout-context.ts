import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { Runtime } from '@/mobile/workout/runtime/runtime'
import type { ScreenEvent } from '@/mobile/workout/workout-events'
import type { WorkoutState } from '@/mobile/workout/workout-state'

type WorkoutRuntime = Runtime<WorkoutState, ScreenEvent>

export const WorkoutContext = createContext<WorkoutRuntime | null>(null)

export const useWorkout = (): WorkoutRuntime => {
  const runtime = useContext(WorkoutContext)
  if (!runtime) throw new Error('useWorkout was called outside WorkoutContext')
  return runtime
}

export const useWorkoutState = <Slice>(selectSlice: (state: WorkoutState) => Slice): Slice =>
  useStore(useWorkout().store, selectSlice)
