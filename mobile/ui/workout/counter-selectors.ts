import { selectRepCount, selectRepsToBeat, selectTargetReps, type WorkoutState } from '@/mobile/workout/workout-state'

export const selectTargetFraction = (state: WorkoutState): number =>
  Math.min(1, selectRepCount(state) / selectTargetReps(state))

export const selectIsTargetReached = (state: WorkoutState): boolean => selectRepCount(state) >= selectTargetReps(state)

export const selectIsRecordBeaten = (state: WorkoutState): boolean =>
  selectRepCount(state) > (selectRepsToBeat(state) ?? Infinity)
