import type { StartConditions } from '../plan/availability'

/** The state at `updatedAt`, from which every later widget entry is derived. */
export type WidgetSnapshot = StartConditions & {
  /** Includes the week of `updatedAt` once `weekSessionCount` has reached 3. */
  streakWeeks: number
  todayDone: boolean
  weekReps: number
  /** Completed plan sessions in the week of `updatedAt`. */
  weekSessionCount: number
  updatedAt: number
}
