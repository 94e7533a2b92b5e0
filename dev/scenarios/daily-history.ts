import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { getElementAt } from '@/mobile/domain/arrays'
import { getColumnDays, isGoalDay, isSamePosition, pickPosition } from '@/mobile/domain/plan/plan'

import type { HistoryBuilder } from './history-builder'

export const SESSION_COUNTS = { oneWeek: 3, tenYears: 3650, hundredYears: 36_500 }

/**
 * Adds `sessionCount` passed sessions that cycle through column 2, the last one 25 h before `now`, and leaves the
 * trainee at Week 2 Day 2. They are one day apart, or closer where that would reach back before 1970.
 */
export const addDailyHistory = (builder: HistoryBuilder, sessionCount: number, now: number): void => {
  const planDays = getColumnDays(2).filter(planDay => !isGoalDay(planDay))
  const lastDayIndex = 3
  const lastStartedAt = now - 25 * millisecondsInHour
  const intervalMs = Math.min(millisecondsInDay, Math.floor(lastStartedAt / sessionCount))
  builder.addChoice({ type: 'placement', test: { id: null, reps: 25 } }, lastStartedAt - sessionCount * intervalMs)
  for (let sessionsAgo = sessionCount - 1; sessionsAgo >= 0; sessionsAgo -= 1) {
    const position = pickPosition(getElementAt(planDays, (lastDayIndex - sessionsAgo) % planDays.length))
    const startedAt = lastStartedAt - sessionsAgo * intervalMs
    if (!isSamePosition(builder.getPlan(startedAt), position)) builder.addChoice({ type: 'move', position }, startedAt)
    builder.addSession({ kind: 'day', startedAt })
  }
}
