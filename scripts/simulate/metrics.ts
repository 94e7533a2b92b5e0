import { sumValues } from '@/mobile/domain/arrays'

import type { Outcome } from './simulate-trainee'
import { SESSIONS_PER_WEEK } from './trainee-model'

export type Metrics = {
  failedSessionRate: number
  p95FailureRunLength: number
  blockedTraineeCount: number
  maxInfeasibleRunLength: number
  goalRate: number
  /** Over all trainees; `Infinity` when fewer than half reached 200. */
  medianWeeksToGoal: number
  meanPeakExertion: number
  testsPerSession: number
  planOffersPerSession: number
}

/** A trainee is blocked after this many consecutive infeasible sessions: four weeks of training. */
const BLOCKED_RUN_LENGTH = 4 * SESSIONS_PER_WEEK

/** Inclusive bounds on the metrics of trainees who take every recommended choice. */
const TARGETS: [name: keyof Metrics, min: number, max: number][] = [
  ['failedSessionRate', 0, 0.06],
  ['p95FailureRunLength', 0, 3],
  ['blockedTraineeCount', 0, 0],
  ['medianWeeksToGoal', 0, 26],
  ['testsPerSession', 0, 0.35],
  ['meanPeakExertion', 0.87, 1],
  ['planOffersPerSession', 0, 0.05],
]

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
    testsPerSession: sumValues(outcomes.map(({ testCount }) => testCount)) / allAttempts.length,
    planOffersPerSession: sumValues(outcomes.map(({ planOfferCount }) => planOfferCount)) / allAttempts.length,
  }
}

export const listMissedTargets = (accepted: Metrics): string[] =>
  TARGETS.filter(([name, min, max]) => !(accepted[name] >= min && accepted[name] <= max)).map(
    ([name, min, max]) => `accepted.${name} is ${accepted[name]}, outside the range ${min} to ${max}`
  )
