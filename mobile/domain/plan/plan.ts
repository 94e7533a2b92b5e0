import { z } from 'zod/v3'

import { getElementAt, sumValues } from '../arrays'
import { integerSchema } from '../schemas'
import planDays from './plan.json'

export const GOAL_REPS = 200
const COLUMN_COUNT = 3
export const WEEK_COUNT = 8
export const DAYS_PER_WEEK = 3
export const SETS_PER_DAY = 5
export const DAY_COUNT = WEEK_COUNT * DAYS_PER_WEEK
export const COLUMNS = Array.from({ length: COLUMN_COUNT }, (_, index) => index + 1)
export const WEEKS = Array.from({ length: WEEK_COUNT }, (_, index) => index + 1)

/** 200 reps over five sets. */
export const MAINTENANCE_SETS = [40, 40, 40, 40, 40] as const

/** The highest test result of columns 1 and 2. */
export const COLUMN_UPPER_BOUNDS = [20, 40] as const

/** The share of the earlier sets that is assumed to carry into the final set as fatigue. An estimate. */
const FATIGUE_PERCENT = 15
export const FATIGUE_SHARE = FATIGUE_PERCENT / 100
const ESTIMATED_SECONDS_PER_REP = 2.5

export const positionSchema = z.object({
  column: integerSchema.min(1).max(COLUMN_COUNT),
  week: integerSchema.min(1).max(WEEK_COUNT),
  day: integerSchema.min(1).max(DAYS_PER_WEEK),
})

export type Position = z.infer<typeof positionSchema>

/** The last entry of `sets` is the minimum of the max set. */
export type PlanDay = Position & { sets: readonly number[] }

export type DayFormat = 'day' | 'allOut' | 'maintenance'

export const pickPosition = ({ column, week, day }: Position): Position => ({ column, week, day })

/** Zero-based index of the day within its column. */
export const getDayIndex = ({ week, day }: Position): number => (week - 1) * DAYS_PER_WEEK + day - 1

export const isSamePosition = (first: Position, second: Position): boolean =>
  first.column === second.column && getDayIndex(first) === getDayIndex(second)

const DAYS_BY_COLUMN = COLUMNS.map(column => planDays.filter(planDay => planDay.column === column))

export const getColumnDays = (column: number): readonly PlanDay[] => DAYS_BY_COLUMN[column - 1] ?? []

export const getTableSets = (position: Position, isMaintenance = false): readonly number[] =>
  isMaintenance ? MAINTENANCE_SETS : getElementAt(getColumnDays(position.column), getDayIndex(position)).sets

export const isGoalDay = ({ week, day }: Position): boolean => week === WEEK_COUNT && day === DAYS_PER_WEEK

export const getDayFormat = (position: Position, isMaintenance: boolean): DayFormat => {
  if (isMaintenance) return 'maintenance'
  return isGoalDay(position) ? 'allOut' : 'day'
}

/** The goal day has no successor and maps to itself. */
export const getNextPosition = (position: Position): Position =>
  pickPosition(getColumnDays(position.column)[getDayIndex(position) + 1] ?? position)

export const getColumnForTest = (testReps: number): number =>
  COLUMN_UPPER_BOUNDS.filter(upperBound => testReps > upperBound).length + 1

/** The last of `sets`, plus the fatigue that the others carry into it. */
export const getLoad = (sets: readonly number[]): number =>
  getElementAt(sets, -1) + (sumValues(sets.slice(0, -1)) * FATIGUE_PERCENT) / 100

/** The test result that `sets` needs. */
export const getRequiredReps = (sets: readonly number[]): number => Math.ceil(getLoad(sets))

/** The test result that the reps of one session demonstrate. */
export const estimateTestReps = (setReps: readonly number[]): number => Math.max(getLoad(setReps), ...setReps)

export const estimateMinutes = (sets: readonly number[], restSeconds: number): number =>
  Math.ceil((sumValues(sets) * ESTIMATED_SECONDS_PER_REP + (sets.length - 1) * restSeconds) / 60)
