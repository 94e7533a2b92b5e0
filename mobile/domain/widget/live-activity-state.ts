export type LiveActivityState = {
  /** For example "Week 2 · Day 1" or "Max test". */
  title: string
  /** One-based. During a rest, the set that follows it. */
  setNumber: number
  setCount: number
  /** Reps so far in the whole session. */
  totalReps: number
  /** Epoch milliseconds; null during a set. */
  rest: { startedAt: number; endsAt: number } | null
  /** Epoch milliseconds at which the session can no longer be resumed. */
  expiresAt: number
}
