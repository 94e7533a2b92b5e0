import { sumValues } from '@/mobile/domain/arrays'
import { COLUMN_UPPER_BOUNDS } from '@/mobile/domain/plan/plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { formatCount } from '@/mobile/text/locale-format'
import { formatPlanDay } from '@/mobile/text/session-text'

export const formatPlanTitle = (plan: PlanState): string =>
  ({ training: formatPlanDay(plan), complete: 'Plan complete', maintenance: 'Maintenance' })[plan.phase]

/** The last of several sets. Its target is a minimum. */
export const isMaxSet = (setIndex: number, setCount: number): boolean => setIndex > 0 && setIndex === setCount - 1

export const formatSetTargets = (sets: readonly number[]): string[] =>
  sets.map((reps, index) => (isMaxSet(index, sets.length) ? `max ${reps}+` : String(reps)))

export const formatSetsTotal = (sets: readonly number[]): string =>
  sets.length === 1 ? `${formatCount(sumValues(sets), 'rep')} in a row` : `${sumValues(sets)}+ reps`

/** The test results that place a trainee in `column`, such as "21–40". */
export const formatColumnRange = (column: number): string => {
  const lowerBound = (COLUMN_UPPER_BOUNDS[column - 2] ?? -1) + 1
  const upperBound = COLUMN_UPPER_BOUNDS[column - 1]
  return upperBound === undefined ? `${lowerBound}+` : `${lowerBound}–${upperBound}`
}
