import { expect, it } from 'vitest'

import { countLongestStreakWeeks, countStreakWeeks } from '@/mobile/domain/progress/streak'
import { getWeekIndex } from '@/mobile/domain/time/local-date'

const FULL_WEEKS = ['2026-12-07', '2026-12-21', '2026-12-28', '2027-01-04'].map(getWeekIndex)

it.each([
  ['2027-01-10', 3],
  ['2027-01-11', 3],
  ['2027-01-17', 3],
  ['2027-01-18', 0],
  ['2026-12-27', 1],
])('on %s the streak is %i', (today, expectedWeeks) => {
  expect(countStreakWeeks(FULL_WEEKS, getWeekIndex(today))).toBe(expectedWeeks)
})

it.each([
  [[], 0],
  [[7], 1],
  [[1, 2, 3, 5, 6], 3],
  [[9, 1, 8, 2, 7, 10], 4],
])('the longest streak of the weeks %j is %i', (weekIndexes, expectedCount) => {
  expect(countLongestStreakWeeks(weekIndexes)).toBe(expectedCount)
})
