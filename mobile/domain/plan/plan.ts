import { z } from 'zod/v3'

import { getElementAt, sumValues } from '../arrays'
import { integerSchema } from '../schemas'
import planDays from './plan.json'

export const GOAL_REPS = 200
export const COLUMN_COUNT = 3
export const WEEK_COUNT = 8
export const DAYS_PER_WEEK = 3
export const SETS_PER_DAY = 5

/** The highest test result of columns 1 and 2. */
export const COLUMN_UPPER_BOUNDS = [20, 40] as const

/** The share of the earlier sets that is assumed to carry into the final set as fatigue. An estimate. */
const FATIGUE_PERCENT = 15
const ESTIMATED_SECONDS_PER_REP = 2.5

export const positionSchema = z.object({
  column: integerSchema.min(1).max(COLUMN_COUNT),
  week: integerSchema.min(1).max(WEEK_COUNT),
  day: integerSchema.min(1).max(DAYS_PER_WEEK),
})

export type Position = z.infer<typeof positionSchema>

/** The last entry of `sets` is the minimum of the max set. */
export type PlanDay = Position & { sets: readonly number[] }

export const pickPosition = ({ column, week, day }: Position): Position => ({ column, week, day })

/** Zero-based index of the day within its column. */
export const getDayIndex = ({ week, day }: Position): number => (week - 1) * DAYS_PER_WEEK + day - 1

export const getColumnDays = (column: number): PlanDay[] => planDays.filter(planDay => planDay.column === column)

export const getPlanSets = (position: Position): readonly number[] =>
  getElementAt(getColumnDays(position.column), getDayIndex(position)).sets

export const isGoalDay = ({ week, day }: Position): boolean => week === WEEK_COUNT && day === DAYS_PER_WEEK

/** The goal day has no successor and maps to itself. */
export const getNextPosition = (position: Position): Position =>
  pickPosition(getColumnDays(position.column)[getDayIndex(position) + 1] ?? position)

export const getColumnForTest = (testReps: number): number =>
  COLUMN_UPPER_BOUNDS.filter(upperBound => testReps > upperBound).length + 1

/** The test result that `sets` needs. Applied to the reps that were done, it estimates the trainee's test result. */
export const getRequiredReps = (sets: readonly number[]): number =>
  getElementAt(sets, -1) + Math.ceil((sumValues(sets.slice(0, -1)) * FATIGUE_PERCENT) / 100)

export const estimateMinutes = (sets: readonly number[], restSeconds: number): number =>
  Math.ceil((sumValues(sets) * ESTIMATED_SECONDS_PER_REP + (sets.length - 1) * restSeconds) / 60)
