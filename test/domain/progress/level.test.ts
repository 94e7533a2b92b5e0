import { expect, it } from 'vitest'

import { getLevel, getLevelProgress } from '@/mobile/domain/progress/level'

it('is floor(sqrt(reps / 50)) + 1, capped at 20', () => {
  expect([0, 49, 50, 199, 200, 2010, 18_049, 18_050, 1e7].map(getLevel)).toEqual([1, 1, 2, 2, 3, 7, 19, 20, 20])
})

it('gives the reps to the next level', () => {
  expect(getLevelProgress(125)).toEqual({ level: 2, repsToNextLevel: 75, fraction: 0.5 })
  expect(getLevelProgress(18_050)).toEqual({ level: 20, repsToNextLevel: null, fraction: 1 })
})
