import { expect, it } from 'vitest'

import { getStreakDeadline } from '@/mobile/domain/progress/streak-deadline'
import { toLocalDate } from '@/mobile/domain/time/local-date'

// 10 January 2027 is a Sunday.
it.each([
  { now: '2027-01-07T12:00', weekSessionCount: 0, expectedDate: null },
  { now: '2027-01-08T12:00', weekSessionCount: 0, expectedDate: '2027-01-08' },
  { now: '2027-01-08T12:00', weekSessionCount: 0, streakWeeks: 0, expectedDate: null },
  { now: '2027-01-09T12:00', weekSessionCount: 0, expectedDate: null },
  { now: '2027-01-09T12:00', weekSessionCount: 1, expectedDate: '2027-01-09' },
  { now: '2027-01-09T12:00', weekSessionCount: 2, expectedDate: null },
  { now: '2027-01-09T21:00', weekSessionCount: 2, cooldownEnd: '2027-01-10T20:00', expectedDate: '2027-01-10' },
  { now: '2027-01-10T09:00', weekSessionCount: 2, cooldownEnd: '2027-01-11T08:00', expectedDate: null },
  { now: '2027-01-10T12:00', weekSessionCount: 3, expectedDate: null },
])('at $now with $weekSessionCount sessions falls on $expectedDate', ({ now, cooldownEnd, expectedDate, ...week }) => {
  const cooldownEndsAt = cooldownEnd ? Date.parse(cooldownEnd) : null
  const deadline = getStreakDeadline({ streakWeeks: 2, ...week, cooldownEndsAt, now: Date.parse(now) })
  expect(deadline && toLocalDate(deadline)).toBe(expectedDate)
})
