import { GOAL_REPS } from '../plan/plan'

/** Best sets on the way to the goal, which is the last entry. */
export const MILESTONE_REPS = [10, 20, 30, 50, 75, 100, 150, GOAL_REPS] as const

/** Null once `bestSetReps` has reached the goal. */
export const findNextMilestone = (bestSetReps: number): number | null =>
  MILESTONE_REPS.find(reps => reps > bestSetReps) ?? null

/** The highest milestone above `previousBestReps` that `bestSetReps` reaches, or null. */
export const findNewMilestone = (previousBestReps: number, bestSetReps: number): number | null =>
  MILESTONE_REPS.findLast(reps => reps > previousBestReps && reps <= bestSetReps) ?? null
