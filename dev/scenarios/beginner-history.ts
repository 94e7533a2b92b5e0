import { daysInWeek, millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { getElementAt } from '@/mobile/domain/arrays'
import { DAYS_PER_WEEK, getLoad } from '@/mobile/domain/plan/plan'

import { addToMaxSet, type HistoryBuilder } from './history-builder'

/** What the trainee can do in one set on the Monday of each week. */
const WEEKLY_MAX_REPS = [5, 6, 7, 8, 10, 10, 12, 13, 15, 16, 18, 20]
/** The session that is failed by one rep. */
const FAILED_SESSION_INDEX = 16

/** Twelve weeks of fitted sets on Monday, Wednesday and Friday, up to the day before `now`, which is a Thursday. */
export const addBeginnerHistory = (builder: HistoryBuilder, now: number): void => {
  const firstStartedAt = now - ((WEEKLY_MAX_REPS.length - 1) * daysInWeek + 3) * millisecondsInDay - millisecondsInHour
  for (let sessionIndex = 0; sessionIndex < WEEKLY_MAX_REPS.length * DAYS_PER_WEEK - 1; sessionIndex += 1) {
    const weekIndex = Math.floor(sessionIndex / DAYS_PER_WEEK)
    const maxReps = getElementAt(WEEKLY_MAX_REPS, weekIndex)
    const startedAt = firstStartedAt + (weekIndex * daysInWeek + (sessionIndex % DAYS_PER_WEEK) * 2) * millisecondsInDay
    const testScript = { startedAt: startedAt - 9 * millisecondsInHour, getSetReps: () => [maxReps] }
    if (sessionIndex === 0) {
      builder.addSession({ kind: 'initialTest', ...testScript })
      builder.addChoice({ type: 'fit', isFitted: true }, startedAt)
    }
    if (builder.getPlan(startedAt).endedWeek) builder.addSession({ kind: 'weekEndTest', ...testScript })
    const getSetReps = (targets: number[]): number[] => {
      const extraReps = sessionIndex === FAILED_SESSION_INDEX ? -1 : Math.max(0, Math.round(maxReps - getLoad(targets)))
      return addToMaxSet(targets, extraReps)
    }
    builder.addSession({ kind: 'day', startedAt, getSetReps })
  }
}
