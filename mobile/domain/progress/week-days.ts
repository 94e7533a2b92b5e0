import { endOfDay } from 'date-fns/endOfDay'

import { sumValues } from '../arrays'
import { getAvailability, type StartConditions } from '../plan/availability'
import { parseLocalDate, toLocalDate, type LocalDate } from '../time/local-date'
import { getCalendarPeriod } from './periods'
import { SESSIONS_PER_STREAK_WEEK } from './streak'

/** `workoutCount` counts completed plan sessions; `totalReps` includes every stored rep. */
export type DayTotals = { localDate: LocalDate; workoutCount: number; totalReps: number }

export type WeekDay = {
  localDate: LocalDate
  /** `active`: the day has reps, but no workout that counts for the streak. */
  status: 'done' | 'planned' | 'active' | 'empty'
  totalReps: number
  isToday: boolean
}

type WeekState = StartConditions & {
  dayTotals: readonly DayTotals[]
  /** ISO weekdays: 1 is Monday. */
  trainingWeekdays: readonly number[]
}

/**
 * Monday to Sunday of the week of `now`. Each remaining training day on which a workout can start is planned. When
 * those are too few for the streak, missed training days move to other open days, preferably not next to a workout.
 */
export const listWeekDays = ({ dayTotals, trainingWeekdays, ...conditions }: WeekState, now: number): WeekDay[] => {
  const today = toLocalDate(now)
  const days = getCalendarPeriod('week', 0, now).bucketStartDates.map((localDate, index) => {
    const { workoutCount = 0, totalReps = 0 } = dayTotals.find(totals => totals.localDate === localDate) ?? {}
    const availability = getAvailability(conditions, endOfDay(parseLocalDate(localDate)).getTime())
    const isOpen = workoutCount === 0 && localDate >= today && availability === 'ready'
    return { localDate, workoutCount, totalReps, isOpen, isPlanned: isOpen && trainingWeekdays.includes(index + 1) }
  })

  const hasWorkout = (index: number): boolean => Boolean(days[index]?.isPlanned || days[index]?.workoutCount)
  const targetCount = Math.min(SESSIONS_PER_STREAK_WEEK, trainingWeekdays.length)
  const scheduledCount = sumValues(days.map(day => day.workoutCount + Number(day.isPlanned)))
  for (let count = scheduledCount; count < targetCount; count += 1) {
    const substituteDay =
      days.find((day, index) => day.isOpen && ![index - 1, index, index + 1].some(hasWorkout)) ??
      days.find(day => day.isOpen && !day.isPlanned)
    if (substituteDay) substituteDay.isPlanned = true
  }

  return days.map(({ localDate, workoutCount, totalReps, isPlanned }): WeekDay => {
    const day = { localDate, totalReps, isToday: localDate === today }
    if (workoutCount > 0) return { ...day, status: 'done' }
    if (isPlanned) return { ...day, status: 'planned' }
    return { ...day, status: totalReps > 0 ? 'active' : 'empty' }
  })
}
