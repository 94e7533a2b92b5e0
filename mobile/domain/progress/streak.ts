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

/** The longest run of consecutive entries of `fullWeekIndexes`, which may be in any order. */
export const countLongestStreakWeeks = (fullWeekIndexes: readonly number[]): number => {
  const fullWeeks = new Set(fullWeekIndexes)
  let longestCount = 0
  for (const startIndex of fullWeekIndexes) {
    if (fullWeeks.has(startIndex - 1)) continue
    let weekCount = 1
    while (fullWeeks.has(startIndex + weekCount)) weekCount += 1
    longestCount = Math.max(longestCount, weekCount)
  }
  return longestCount
}
