export const SESSIONS_PER_STREAK_WEEK = 3

/**
 * Counts consecutive full weeks up to `currentWeekIndex`. The open week adds to the streak once it is full, and never
 * breaks it. `fullWeekIndexes` lists the weeks with at least `SESSIONS_PER_STREAK_WEEK` completed plan sessions.
 */
export const countStreakWeeks = (fullWeekIndexes: readonly number[], currentWeekIndex: number): number => {
  const fullWeeks = new Set(fullWeekIndexes)
  const lastWeekIndex = fullWeeks.has(currentWeekIndex) ? currentWeekIndex : currentWeekIndex - 1
  let weekCount = 0
  while (fullWeeks.has(lastWeekIndex - weekCount)) weekCount += 1
  return weekCount
}
