import { daysInWeek } from 'date-fns/constants'

import { sumValues } from '../arrays'
import { MAX_REPS_PER_SET } from '../counting/rep-counter'
import { estimateTestReps, FATIGUE_SHARE, getLoad, GOAL_REPS, MAINTENANCE_SETS, type DayFormat } from './plan'

export const EFFORTS = ['tooEasy', 'right', 'tooHard'] as const

export type Effort = (typeof EFFORTS)[number]

/** The state of the controller that sizes fitted sets. */
export type Fit = {
  /** The estimated result of a test, rounded to hundredths. */
  estimatedReps: number
  /** The best set since the start of the newest pass. A result up to it cannot be a record. */
  recentBestReps: number
  /** Bounds on each set of the next session. */
  minSets: readonly number[] | null
  maxSets: readonly number[] | null
  easedAfter: 'failure' | 'break' | null
}

export type Attempt = { targets: readonly number[]; setReps: readonly number[] }

/** The load of a session, as a share of `estimatedReps`. */
const LOAD_SHARE = 0.85
/** Sets 1–4 relative to their mean, as in the plan table. */
const FIXED_SET_WEIGHTS = [1.04, 1.22, 0.88, 0.86]

/** The gain that is assumed after a pass, relative to `estimatedReps` or to `MIN_GAIN_BASE_REPS`. */
const GAIN_BY_EFFORT: Record<Effort, number> = { tooEasy: 0.1, right: 0.02, tooHard: 0 }
const MIN_GAIN_BASE_REPS = 10
const MIN_TRAINING_SHARE = 0.5

/** The weight of one result against the estimate. Both are below 1 because results vary from day to day. */
const SESSION_WEIGHT = 0.4
const TEST_WEIGHT = 0.6

const MAX_STEP_SHARE = 0.1
const MAX_FIXED_SET_STEP = 3
const MIN_MAX_SET_STEP = 2

/** A failure leaves the estimate between these shares of the one that its targets imply. */
const FAILURE_RETENTION = { min: 0.75, max: 0.94 }
/** A failure tends to fall on a weak day, so the estimate is taken this far above its reps. */
const WEAK_DAY_FACTOR = 1.12

/** Above the gap between weekly sessions. */
const MIN_BREAK_DAYS = 9
const WEEKLY_BREAK_RETENTION = 0.95
const MIN_BREAK_RETENTION = 0.5

/** A session stores the estimate, so it has to survive JSON and SQLite unchanged. */
const toEstimate = (reps: number): number => Math.min(MAX_REPS_PER_SET, Math.round(reps * 100) / 100)

/** Five sets that need `load`. As in the table, the share of sets 1–4 falls as `load` grows. No set falls with it. */
const createDaySets = (load: number): number[] => {
  const meanReps = Math.min(0.48 * load, 0.9 * load ** 0.77)
  const fixedSets = FIXED_SET_WEIGHTS.map(weight => weight * meanReps)
  return [...fixedSets, load - FATIGUE_SHARE * sumValues(fixedSets)].map(reps => Math.max(1, Math.round(reps)))
}

const createMaintenanceSets = (load: number): number[] =>
  MAINTENANCE_SETS.map(reps => Math.max(1, Math.round(reps * Math.min(1, load / getLoad(MAINTENANCE_SETS)))))

/** The minimum of the all-out set that replaces `daySets`: the lowest load whose sets have as many reps. */
const getAllOutMinimum = (daySets: readonly number[]): number => {
  let load = 1
  while (load < GOAL_REPS - 1 && sumValues(createDaySets(load)) < sumValues(daySets)) load += 1
  return load
}

/** The five sets that `targets` stands for. */
const expandTargets = (targets: readonly number[]): readonly number[] =>
  targets.length === 1 ? createDaySets(getLoad(targets)) : targets

const applyBounds = ({ minSets, maxSets }: Fit, sets: readonly number[]): number[] => {
  const [lowerBounds, upperBounds] = [minSets, maxSets].map(bounds => (bounds?.length === sets.length ? bounds : null))
  return sets.map((reps, index) => Math.max(lowerBounds?.[index] ?? 1, Math.min(reps, upperBounds?.[index] ?? reps)))
}

export const getFittedSets = (fit: Fit, format: DayFormat): number[] => {
  const load = Math.min(GOAL_REPS, LOAD_SHARE * fit.estimatedReps)
  const sets = applyBounds(fit, format === 'maintenance' ? createMaintenanceSets(load) : createDaySets(load))
  return format === 'allOut' ? applyBounds(fit, [getAllOutMinimum(sets)]) : sets
}

/** A fit from one test result alone. */
export const createFit = (testReps: number): Fit => ({
  estimatedReps: testReps,
  recentBestReps: testReps,
  minSets: null,
  maxSets: null,
  easedAfter: null,
})

const getImpliedReps = (sets: readonly number[]): number => getLoad(sets) / LOAD_SHARE

/** A fit whose next session is exactly `sets`. */
export const createPinnedFit = (sets: readonly number[]): Fit => ({
  ...createFit(Math.max(...sets)),
  estimatedReps: toEstimate(getImpliedReps(sets)),
  minSets: sets,
  maxSets: sets,
})

export const removeBounds = (fit: Fit): Fit => ({ ...fit, minSets: null, maxSets: null, easedAfter: null })

const blendEstimate = (estimatedReps: number, resultReps: number, weight: number): number =>
  toEstimate(estimatedReps + weight * (resultReps - estimatedReps))

const addLargestStep = (sets: readonly number[]): number[] =>
  sets.map((reps, index) => {
    const step = Math.floor(reps * MAX_STEP_SHARE)
    const isMaxSet = index === sets.length - 1
    return reps + (isMaxSet ? Math.max(MIN_MAX_SET_STEP, step) : Math.min(MAX_FIXED_SET_STEP, Math.max(1, step)))
  })

/** Depends on the passed session alone. `startEstimate` is the estimate that it stores, which version 1 did not. */
export const fitAfterPass = ({ targets, setReps }: Attempt, startEstimate: number | null, effort: Effort): Fit => {
  const resultReps = estimateTestReps(setReps)
  const baseReps = Math.max(
    startEstimate ?? resultReps,
    effort === 'tooEasy' ? getImpliedReps(targets) : getLoad(targets)
  )
  // Sets far below the estimate are no evidence of a gain.
  const gain = getLoad(targets) < MIN_TRAINING_SHARE * baseReps ? 0 : GAIN_BY_EFFORT[effort]
  const grownReps = toEstimate(baseReps + gain * Math.max(baseReps, MIN_GAIN_BASE_REPS))
  const minSets = expandTargets(targets)
  return {
    estimatedReps: Math.max(grownReps, blendEstimate(grownReps, resultReps, SESSION_WEIGHT)),
    recentBestReps: Math.max(...setReps),
    minSets,
    maxSets: effort === 'tooHard' ? minSets : addLargestStep(minSets),
    easedAfter: null,
  }
}

export const fitAfterFailure = (fit: Fit, { targets, setReps }: Attempt): Fit => {
  const resultReps = estimateTestReps(setReps)
  const attemptedReps = Math.min(fit.estimatedReps, getImpliedReps(targets))
  const upperBound = Math.min(Math.max(fit.estimatedReps, resultReps), FAILURE_RETENTION.max * getImpliedReps(targets))
  return {
    estimatedReps: toEstimate(
      Math.min(upperBound, Math.max(FAILURE_RETENTION.min * attemptedReps, WEAK_DAY_FACTOR * resultReps))
    ),
    recentBestReps: Math.max(fit.recentBestReps, ...setReps),
    minSets: null,
    maxSets: expandTargets(targets).map((reps, index, { length }) => (index === length - 1 ? reps - 1 : reps)),
    easedAfter: 'failure',
  }
}

/** The bounds stay, so a weak result only delays the next increase. */
export const fitAfterWeekEndTest = (fit: Fit, reps: number): Fit => {
  const estimatedReps = blendEstimate(fit.estimatedReps, reps, TEST_WEIGHT)
  if (reps <= fit.recentBestReps) return { ...fit, estimatedReps }
  return { ...fit, estimatedReps, recentBestReps: reps, minSets: getFittedSets(fit, 'day') }
}

/** Refits in one step, but not below the sets of a pass that no failure or break has followed. */
export const fitAfterRetest = ({ estimatedReps, recentBestReps, minSets }: Fit, reps: number): Fit => ({
  ...createFit(reps > recentBestReps ? Math.max(estimatedReps, reps) : reps),
  recentBestReps: Math.max(recentBestReps, reps),
  minSets,
})

export const fitAfterExtraSet = (fit: Fit, reps: number): Fit => ({
  ...fit,
  estimatedReps: Math.max(fit.estimatedReps, blendEstimate(fit.estimatedReps, reps, TEST_WEIGHT)),
  recentBestReps: Math.max(fit.recentBestReps, reps),
})

/** `dayCount` is the time without a session. */
export const fitAfterBreak = (fit: Fit, dayCount: number): Fit => {
  if (dayCount < MIN_BREAK_DAYS) return fit
  const retention = Math.max(MIN_BREAK_RETENTION, WEEKLY_BREAK_RETENTION ** Math.floor(dayCount / daysInWeek))
  return {
    ...fit,
    estimatedReps: toEstimate(retention * fit.estimatedReps),
    minSets: null,
    // Below the last sets, whatever gain was assumed after them. A retest has left no bound.
    maxSets: fit.maxSets && (fit.minSets ?? fit.maxSets).map(reps => Math.floor(retention * reps)),
    easedAfter: 'break',
  }
}
