/** The state at `updatedAt`, from which every later widget entry is derived. */
export type WidgetSnapshot = {
  /** Includes the week of `updatedAt` once `weekSessionCount` has reached 3. */
  streakWeeks: number
  todayDone: boolean
  weekReps: number
  /** Completed plan sessions in the week of `updatedAt`. */
  weekSessionCount: number
  /** End of the 24 h lock in epoch milliseconds, or null when no lock is running. */
  lockEndsAt: number | null
  updatedAt: number
}
