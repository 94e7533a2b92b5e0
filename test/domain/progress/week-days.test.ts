import { expect, it } from 'vitest'

import { listWeekDays } from '@/mobile/domain/progress/week-days'

/** 4 January 2027 is a Monday. */
const getTime = (weekday: number, hour = 18) => new Date(2027, 0, 3 + weekday, hour).getTime()
const createTotals = (weekday: number, workoutCount = 1) => ({
  localDate: `2027-01-0${3 + weekday}`,
  workoutCount,
  totalReps: 60,
})

const STATUS_SYMBOLS = { done: 'D', planned: 'P', active: 'a', empty: '.' }
const DEFAULT_STATE = { blocker: null, cooldownEndsAt: null, dayTotals: [], trainingWeekdays: [1, 3, 5] }

it.each<[string, number, Partial<Parameters<typeof listWeekDays>[0]>, string]>([
  ['plans the training days', 1, {}, 'P.P.P..'],
  ['marks a completed workout', 2, { dayTotals: [createTotals(1)] }, 'D.P.P..'],
  ['moves a missed day to a non-adjacent one', 4, { dayTotals: [createTotals(1)] }, 'D...P.P'],
  ['uses adjacent days when no other is open', 4, {}, '...PP.P'],
  ['plans no more days than remain', 7, {}, '......P'],
  ['does not count reps outside a workout', 2, { dayTotals: [createTotals(1, 0)] }, 'a.P.P.P'],
  [
    'plans a day on which the cooldown ends',
    3,
    { dayTotals: [createTotals(2)], cooldownEndsAt: getTime(3, 20) },
    '.DP.P..',
  ],
  [
    'skips a day that the cooldown covers',
    3,
    { dayTotals: [createTotals(2)], cooldownEndsAt: getTime(4, 0) },
    '.D..P.P',
  ],
  ['adds no day to a schedule of two', 1, { trainingWeekdays: [2, 6] }, '.P...P.'],
  ['plans every day of a schedule of five', 1, { trainingWeekdays: [1, 2, 3, 4, 5] }, 'PPPPP..'],
  ['plans nothing without training days', 1, { trainingWeekdays: [] }, '.......'],
  ['plans nothing that cannot start', 2, { blocker: 'proRequired', dayTotals: [createTotals(1)] }, 'D......'],
])('listWeekDays %s', (_, weekday, state, expectedSymbols) => {
  const days = listWeekDays({ ...DEFAULT_STATE, ...state }, getTime(weekday))
  expect(days.map(({ status }) => STATUS_SYMBOLS[status]).join('')).toBe(expectedSymbols)
  expect(days.findIndex(({ isToday }) => isToday)).toBe(weekday - 1)
})
