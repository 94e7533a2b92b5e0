import { expect, it } from 'vitest'

import { findNewMilestone, findNextMilestone } from '@/mobile/domain/progress/milestones'
import { createRange } from '@/test/support/ranges'

it('has seven milestones before the goal, and none after it', () => {
  expect([...new Set(createRange(0, 200).map(findNextMilestone))]).toEqual([10, 20, 30, 50, 75, 100, 150, 200, null])
})

it.each([
  [9, 10, 10],
  [10, 19, null],
  [25, 80, 75],
  [200, 300, null],
])('a best set that rises from %i to %i reaches the milestone %s', (previousBestReps, bestSetReps, expectedReps) => {
  expect(findNewMilestone(previousBestReps, bestSetReps)).toBe(expectedReps)
})
