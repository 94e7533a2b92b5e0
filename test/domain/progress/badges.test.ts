import { expect, it } from 'vitest'

import { listQualifiedBadges } from '@/mobile/domain/progress/badges'

const ZERO_METRICS = { planSessionCount: 0, totalReps: 0, bestSetReps: 0, streakWeeks: 0 }

it.each([
  ['firstSession', 'planSessionCount', 1],
  ['total100', 'totalReps', 100],
  ['total1000', 'totalReps', 1000],
  ['bestSet50', 'bestSetReps', 50],
  ['bestSet100', 'bestSetReps', 100],
  ['bestSet150', 'bestSetReps', 150],
  ['goal200', 'bestSetReps', 200],
  ['streak4', 'streakWeeks', 4],
])('awards %s from %s %i', (badgeCode, metric, threshold) => {
  expect(listQualifiedBadges({ ...ZERO_METRICS, [metric]: threshold - 1 })).not.toContain(badgeCode)
  expect(listQualifiedBadges({ ...ZERO_METRICS, [metric]: threshold })).toContain(badgeCode)
})
