import { sumValues } from '@/mobile/domain/arrays'

import type { Outcome, Policy } from './simulate-trainee'
import { SESSIONS_PER_WEEK } from './trainee-model'

export type TargetMetrics = { failedSessionRate: number; p95FailureRunLength: number; blockedTraineeCount: number }

type Metrics = TargetMetrics & {
  maxInfeasibleRunLength: number
  goalRate: number
  /** Over all trainees; `Infinity` when fewer than half reached 200. */
  medianWeeksToGoal: number
  meanPeakExertion: number
  offersPerSession: number
}

/** A trainee is blocked after this many consecutive infeasible sessions: four weeks of training. */
const BLOCKED_RUN_LENGTH = 4 * SESSIONS_PER_WEEK
const MAX_FAILURE_RATE_RATIO = 0.5
const MAX_P95_FAILURE_RUN_LENGTH = 3

/** The length of each maximal run of `true` in `flags`. */
const listRunLengths = (flags: readonly boolean[]): number[] => {
  const runLengths: number[] = []
  let startIndex = 0
  for (const [index, flag] of flags.entries()) {
    if (!flag) startIndex = index + 1
    else if (!flags[index + 1]) runLengths.push(index + 1 - startIndex)
  }
  return runLengths
}

/** Nearest-rank percentile; 0 when `values` is empty. */
const getPercentile = (values: readonly number[], percent: number): number =>
  Float64Array.from(values).sort()[Math.ceil((values.length * percent) / 100) - 1] ?? 0

export const computeMetrics = (outcomes: readonly Omit<Outcome, 'trainee'>[]): Metrics => {
  const allAttempts = outcomes.flatMap(({ attempts }) => attempts)
  const failureRunLengths = outcomes.flatMap(({ attempts }) => listRunLengths(attempts.map(({ isFailed }) => isFailed)))
  const infeasibleRunLengths = outcomes.map(({ attempts }) =>
    Math.max(0, ...listRunLengths(attempts.map(({ isInfeasible }) => isInfeasible)))
  )
  const goalWeeks = outcomes.map(({ weeksToGoal }) => weeksToGoal ?? Infinity)
  return {
    failedSessionRate: sumValues(failureRunLengths) / allAttempts.length,
    p95FailureRunLength: getPercentile(failureRunLengths, 95),
    blockedTraineeCount: infeasibleRunLengths.filter(runLength => runLength >= BLOCKED_RUN_LENGTH).length,
    maxInfeasibleRunLength: Math.max(...infeasibleRunLengths),
    goalRate: goalWeeks.filter(Number.isFinite).length / outcomes.length,
    medianWeeksToGoal: getPercentile(goalWeeks, 50),
    meanPeakExertion: sumValues(allAttempts.map(({ peakExertion }) => peakExertion)) / allAttempts.length,
    offersPerSession: sumValues(outcomes.map(({ offerCount }) => offerCount)) / allAttempts.length,
  }
}

export const listMissedTargets = ({ declined, accepted }: Record<Policy, TargetMetrics>): string[] => {
  const limits = [
    ['failedSessionRate', declined.failedSessionRate * MAX_FAILURE_RATE_RATIO],
    ['p95FailureRunLength', MAX_P95_FAILURE_RUN_LENGTH],
    ['blockedTraineeCount', 0],
  ] as const
  return limits
    .filter(([name, limit]) => accepted[name] > limit)
    .map(([name, limit]) => `accepted.${name} is ${accepted[name]}, above the limit of ${limit}`)
}
