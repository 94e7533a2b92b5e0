import { getMean, sumValues } from '@/mobile/domain/arrays'

import { getMedian, getPercentile } from '../statistics'
import { computeForecastMetrics, type ForecastMetrics } from './forecast-metrics'
import type { Outcome } from './simulate-trainee'
import { SESSIONS_PER_WEEK } from './trainee-model'

export type Metrics = ForecastMetrics & {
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

/** Both bounds are inclusive. */
type Target = [name: keyof Metrics, min: number, max: number]

/** For trainees who take every recommended choice. */
export const ACCEPTED_TARGETS: Target[] = [
  ['failedSessionRate', 0, 0.06],
  ['p95FailureRunLength', 0, 3],
  ['blockedTraineeCount', 0, 0],
  ['medianWeeksToGoal', 0, 26],
  ['testsPerSession', 0, 0.35],
  ['meanPeakExertion', 0.87, 1],
  ['planOffersPerSession', 0, 0.05],
  ['forecastRate', 0.9, 1],
  ['forecastMedianError', 0, 0.25],
  ['forecastCoverage', 0.75, 0.9],
]

export const SLOWING_TARGETS: Target[] = [['forecastCoverage', 0.7, 1]]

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

export const computeMetrics = (outcomes: readonly Omit<Outcome, 'trainee'>[]): Metrics => {
  const allAttempts = outcomes.flatMap(({ attempts }) => attempts)
  const failureRunLengths = outcomes.flatMap(({ attempts }) => listRunLengths(attempts.map(({ isFailed }) => isFailed)))
  const infeasibleRunLengths = outcomes.map(({ attempts }) =>
    Math.max(0, ...listRunLengths(attempts.map(({ isInfeasible }) => isInfeasible)))
  )
  const goalWeeks = outcomes.map(({ weeksToGoal }) => weeksToGoal ?? Infinity)
  return {
    failedSessionRate: sumValues(failureRunLengths) / allAttempts.length,
    p95FailureRunLength: failureRunLengths.length === 0 ? 0 : getPercentile(failureRunLengths, 95),
    blockedTraineeCount: infeasibleRunLengths.filter(runLength => runLength >= BLOCKED_RUN_LENGTH).length,
    maxInfeasibleRunLength: Math.max(...infeasibleRunLengths),
    goalRate: goalWeeks.filter(Number.isFinite).length / outcomes.length,
    medianWeeksToGoal: getMedian(goalWeeks),
    meanPeakExertion: getMean(allAttempts.map(({ peakExertion }) => peakExertion)),
    testsPerSession: sumValues(outcomes.map(({ testCount }) => testCount)) / allAttempts.length,
    planOffersPerSession: sumValues(outcomes.map(({ planOfferCount }) => planOfferCount)) / allAttempts.length,
    ...computeForecastMetrics(outcomes),
  }
}

export const listMissedTargets = (metrics: Metrics, targets: readonly Target[]): string[] =>
  targets
    .filter(([name, min, max]) => !(metrics[name] >= min && metrics[name] <= max))
    .map(([name, min, max]) => `${name} is ${metrics[name]}, outside ${min} to ${max}`)
