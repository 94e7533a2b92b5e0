import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'
import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

export const SUNDAY_EVENING = Date.UTC(2027, 0, 10, 18)

export const DONE_SNAPSHOT: WidgetSnapshot = {
  streakWeeks: 3,
  todayDone: true,
  blocker: null,
  weekReps: 1240,
  weekSessionCount: 3,
  cooldownEndsAt: Date.UTC(2027, 0, 11, 18),
  updatedAt: SUNDAY_EVENING,
}

export const SET_STATE: LiveActivityState = {
  title: 'Week 2 · Day 1',
  setNumber: 3,
  setCount: 5,
  totalReps: 33,
  rest: null,
  expiresAt: SUNDAY_EVENING + 7_200_000,
}

export const REST = { startedAt: SUNDAY_EVENING, endsAt: SUNDAY_EVENING + 60_000 }

export const REST_STATE: LiveActivityState = { ...SET_STATE, setNumber: 4, totalReps: 36, rest: REST }
