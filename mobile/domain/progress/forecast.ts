import { GOAL_REPS } from '../plan/plan'
import { getKindRules } from '../session/session-kinds'
import { findNextMilestone } from './milestones'
import { fitTrend, REPS_OFFSET, type SessionResult, type Trend } from './trend'

/** About ten weeks of workouts and tests. */
export const FORECAST_SESSION_COUNT = 40

/** No later date is given. */
export const FORECAST_HORIZON_WEEKS = 156

/** The weekly growth that is assumed until results outweigh it. An estimate. */
const PRIOR_RATE = 0.07
const PRIOR_PRECISION = 1 / 0.035 ** 2

/** The share of growth that remains after future breaks, at each point of the range. */
const ADHERENCE = { early: 0.97, expected: 0.9, late: 0.8 }

const MIN_TREND_WEEKS = 2
const MIN_WEEKLY_RATE = 0.004
const MAX_WEEKS_SINCE_RECORD = 6

/** Whole weeks from now until a best set of `reps`. A null lies beyond `FORECAST_HORIZON_WEEKS`. */
export type TargetForecast = {
  reps: number
  minWeeks: number | null
  /** At the present pace. */
  expectedWeeks: number | null
  maxWeeks: number | null
}

export type Forecast =
  | { status: 'noResults' | 'flat' | 'goalReached' }
  | {
      status: 'projected'
      /** True while the range rests mostly on `PRIOR_RATE`. */
      isProvisional: boolean
      milestone: TargetForecast
      goal: TargetForecast
    }

const isFlat = ({ spanWeeks, weeksSinceRecord, weeklyRate, ratePrecision }: Trend): boolean =>
  spanWeeks >= MIN_TREND_WEEKS &&
  (weeklyRate < Math.max(MIN_WEEKLY_RATE, ratePrecision ** -0.5) || weeksSinceRecord > MAX_WEEKS_SINCE_RECORD)

const limitToHorizon = (weeks: number): number | null => (weeks <= FORECAST_HORIZON_WEEKS ? weeks : null)

/**
 * The early end keeps the relative gain of a high rate. The late end starts from a low rate that falls with the
 * square root of the reps, because real gains slow down.
 */
const projectTarget = (reps: number, currentReps: number, rate: number, rateDeviation: number): TargetForecast => {
  const growthFactor = Math.max(1, (reps + REPS_OFFSET) / (currentReps + REPS_OFFSET))
  const rateFactor = 1 + rateDeviation / rate
  const minWeeks = Math.max(1, Math.round(Math.log(growthFactor) / (rate * rateFactor * ADHERENCE.early)))
  const expectedWeeks = Math.max(minWeeks, Math.ceil(Math.log(growthFactor) / (rate * ADHERENCE.expected)))
  const maxWeeks = 1 + Math.ceil((2 * (Math.sqrt(growthFactor) - 1) * rateFactor) / (rate * ADHERENCE.late))
  return {
    reps,
    minWeeks: limitToHorizon(minWeeks),
    expectedWeeks: limitToHorizon(expectedWeeks),
    maxWeeks: limitToHorizon(Math.max(expectedWeeks + 2, maxWeeks)),
  }
}

/** The last `FORECAST_SESSION_COUNT` workouts and tests, and the extra sets since the first of them. */
const selectRecentSessions = (sessions: readonly SessionResult[]): readonly SessionResult[] => {
  const [firstSession] = sessions
    .filter(session => getKindRules(session).type !== 'extra')
    .slice(-FORECAST_SESSION_COUNT)
  return firstSession ? sessions.slice(sessions.indexOf(firstSession)) : []
}

/** `sessions` are completed, counted by the app and in creation order. */
export const computeForecast = (sessions: readonly SessionResult[], bestSetReps: number): Forecast => {
  const milestoneReps = findNextMilestone(bestSetReps)
  if (milestoneReps === null) return { status: 'goalReached' }
  const trend = fitTrend(selectRecentSessions(sessions))
  if (!trend) return { status: 'noResults' }
  if (isFlat(trend)) return { status: 'flat' }
  const precision = PRIOR_PRECISION + trend.ratePrecision
  const rate = (PRIOR_RATE * PRIOR_PRECISION + trend.weeklyRate * trend.ratePrecision) / precision
  if (rate < MIN_WEEKLY_RATE) return { status: 'flat' }
  const projectReps = (reps: number): TargetForecast =>
    projectTarget(reps, trend.estimateCurrentReps(rate), rate, precision ** -0.5)
  return {
    status: 'projected',
    isProvisional: trend.ratePrecision < PRIOR_PRECISION,
    milestone: projectReps(milestoneReps),
    goal: projectReps(GOAL_REPS),
  }
}
