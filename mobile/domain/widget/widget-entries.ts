import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

import { getAvailability, type Availability } from '../plan/availability'
import { getCooldown } from '../plan/cooldown'
import { countStreakWeeks, SESSIONS_PER_STREAK_WEEK } from '../progress/streak'
import { getWeekIndex, toLocalDate } from '../time/local-date'
import type { WidgetSnapshot } from './widget-snapshot'

/** What the widgets show from `startsAt` until the next entry starts. */
export type WidgetEntry = {
  startsAt: number
  status: Availability
  /** Null when no cooldown is running at `startsAt`. */
  cooldownEndsAt: number | null
  streakWeeks: number
  weekReps: number
  weekSessionCount: number
}

/** Covers two Mondays. The streak is 0 from the second, so the last entry stays correct indefinitely. */
const TIMELINE_DAY_COUNT = 15

const getFullWeekIndexes = (snapshot: WidgetSnapshot, snapshotWeekIndex: number): number[] => {
  const lastFullWeekIndex = snapshotWeekIndex - (snapshot.weekSessionCount >= SESSIONS_PER_STREAK_WEEK ? 0 : 1)
  return Array.from({ length: snapshot.streakWeeks }, (_, offset) => lastFullWeekIndex - offset)
}

/** Projects `snapshot` to `time`, given that no session took place in between. */
export const getWidgetEntry = (snapshot: WidgetSnapshot, time: number): WidgetEntry => {
  const snapshotWeekIndex = getWeekIndex(toLocalDate(snapshot.updatedAt))
  // A clock that was set back must not break the streak.
  const weekIndex = Math.max(getWeekIndex(toLocalDate(time)), snapshotWeekIndex)
  const isSnapshotWeek = weekIndex === snapshotWeekIndex
  return {
    startsAt: time,
    status: getAvailability(snapshot, time),
    cooldownEndsAt: getCooldown(snapshot.cooldownEndsAt, time)?.endsAt ?? null,
    streakWeeks: countStreakWeeks(getFullWeekIndexes(snapshot, snapshotWeekIndex), weekIndex),
    weekReps: isSnapshotWeek ? snapshot.weekReps : 0,
    weekSessionCount: isSnapshotWeek ? snapshot.weekSessionCount : 0,
  }
}

/** Returns entries in ascending order for `updatedAt`, the end of the cooldown and each following local midnight. */
export const buildWidgetEntries = (snapshot: WidgetSnapshot): WidgetEntry[] => {
  const { updatedAt, cooldownEndsAt } = snapshot
  const startTimes = new Set([updatedAt])
  if (cooldownEndsAt !== null && cooldownEndsAt > updatedAt) startTimes.add(cooldownEndsAt)
  for (let dayOffset = 1; dayOffset <= TIMELINE_DAY_COUNT; dayOffset += 1) {
    startTimes.add(startOfDay(addDays(updatedAt, dayOffset)).getTime())
  }
  return [...startTimes].sort((left, right) => left - right).map(time => getWidgetEntry(snapshot, time))
}
