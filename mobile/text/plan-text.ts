import { plural, t } from '@lingui/core/macro'

import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import { COLUMN_UPPER_BOUNDS, GOAL_REPS, isGoalDay } from '@/mobile/domain/plan/plan'
import type { PlanState } from '@/mobile/domain/plan/plan-state'

import { formatPlanDay } from './session-text'

export const getFitLabel = (): string => t`Fit the sets to me`

export const getColumnName = (column: number): string =>
  getElementAt([t`Beginner`, t`Intermediate`, t`Advanced`], column - 1)

export const formatColumn = (column: number): string => t`${{ columnName: getColumnName(column) }} · Column ${column}`

/** Where the sets come from. */
export const formatPlanSource = ({ isFitted, round, column }: PlanState): string =>
  isFitted ? t`Fitted sets · Round ${round}` : formatColumn(column)

/** What is special about the next fitted session, or null. */
export const describeFit = (plan: PlanState): string | null => {
  if (!plan.isFitted) return null
  if (plan.phase === 'training' && isGoalDay(plan))
    return t`Do as many as you can. Your next round starts from the result.`
  if (plan.fit.easedAfter === 'break') return t`Welcome back. Your sets are lighter after the break.`
  return plan.fit.easedAfter === 'failure' ? t`Your sets are lighter, to fit your last workout.` : null
}

export const formatPlanTitle = (plan: PlanState): string =>
  ({ training: formatPlanDay(plan), complete: t`Plan complete`, maintenance: t`Maintenance` })[plan.phase]

/** The last set's target is a minimum. */
export const formatSetTargets = (sets: readonly number[]): string[] =>
  sets.map((reps, index) =>
    index === sets.length - 1 && reps < GOAL_REPS
      ? t({ message: `max ${reps}+`, comment: 'The last set: as many as possible, at least this number.' })
      : String(reps)
  )

export const formatSetsTotal = (sets: readonly number[]): string => {
  const totalReps = sumValues(sets)
  if (sets.length > 1) return plural(totalReps, { one: '#+ rep', other: '#+ reps' })
  return totalReps < GOAL_REPS
    ? t`One all-out set`
    : plural(totalReps, { one: '# rep in a row', other: '# reps in a row' })
}

/** The test results that place a trainee in `column`, such as "21–40". */
export const formatColumnRange = (column: number): string => {
  const lowerBound = (COLUMN_UPPER_BOUNDS[column - 2] ?? -1) + 1
  const upperBound = COLUMN_UPPER_BOUNDS[column - 1]
  return upperBound === undefined ? `${lowerBound}+` : `${lowerBound}–${upperBound}`
}
