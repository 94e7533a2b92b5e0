import { millisecondsInWeek } from 'date-fns/constants'

import { getMean, sumValues } from '../arrays'
import { estimateTestReps } from '../plan/plan'
import type { Session, SetRecord } from '../session/session'
import { getKindRules } from '../session/session-kinds'

/** Growth is measured on `log(reps + REPS_OFFSET)`, so that one rep is not a large share of a result near 0. */
export const REPS_OFFSET = 5

/** The day-to-day standard deviation of a logarithmic result. A workout shows the maximum less directly. */
const TEST_DEVIATION = 0.07
const WORKOUT_DEVIATION = 0.14

/** A passed workout below this share of the latest test was too easy to show the maximum. */
const MIN_WORKOUT_SHARE = 0.6

export type SessionResult = Pick<Session, 'kind' | 'passed' | 'startedAt'> & { sets: Pick<SetRecord, 'actualReps'>[] }

type Observation = { week: number; logReps: number; isTest: boolean }

export type Trend = {
  /** The training time from the first to the last result. */
  spanWeeks: number
  weeksSinceRecord: number
  /** The weekly growth that fits the results best, and the inverse of its variance. Both are 0 for a single result. */
  weeklyRate: number
  ratePrecision: number
  /** The present maximum, given that it has grown at `weeklyRate`. */
  estimateCurrentReps: (weeklyRate: number) => number
}

/** A gap counts as at most one week, so that neither a break nor a wrong clock reads as slow progress. */
const listObservations = (sessions: readonly SessionResult[]): Observation[] => {
  let week = 0
  let latestTestReps = 0
  let bestReps = 0
  return sessions.flatMap((session, index) => {
    const gapMs = session.startedAt - (sessions[index - 1] ?? session).startedAt
    week += Math.min(1, Math.max(0, gapMs / millisecondsInWeek))
    const { isTest, isPlanWorkout } = getKindRules(session)
    const reps = estimateTestReps(session.sets.map(({ actualReps }) => actualReps))
    const isSubmaximal = isPlanWorkout
      ? session.passed && reps < MIN_WORKOUT_SHARE * latestTestReps
      : !isTest && reps <= bestReps
    if (isSubmaximal) return []
    bestReps = Math.max(bestReps, reps)
    if (!isPlanWorkout) latestTestReps = reps
    return { week, logReps: Math.log(reps + REPS_OFFSET), isTest: !isPlanWorkout }
  })
}

type SeriesFit = { meanWeek: number; meanLogReps: number; precision: number; covariance: number; recordWeek: number }

const fitSeries = (series: readonly Observation[], deviation: number): SeriesFit => {
  const meanWeek = getMean(series.map(({ week }) => week))
  const meanLogReps = getMean(series.map(({ logReps }) => logReps))
  return {
    meanWeek,
    meanLogReps,
    precision: sumValues(series.map(({ week }) => (week - meanWeek) ** 2)) / deviation ** 2,
    covariance:
      sumValues(series.map(({ week, logReps }) => (week - meanWeek) * (logReps - meanLogReps))) / deviation ** 2,
    recordWeek: series.reduce((record, next) => (next.logReps > record.logReps ? next : record)).week,
  }
}

/**
 * A weighted least-squares line through `sessions`, which are completed, counted live and in creation order. Tests and
 * workouts share its slope, and each have their own level. Null when there is no result.
 */
export const fitTrend = (sessions: readonly SessionResult[]): Trend | null => {
  const observations = listObservations(sessions)
  const lastWeek = observations.at(-1)?.week
  if (lastWeek === undefined) return null
  const fits = [true, false].flatMap(isTest => {
    const series = observations.filter(observation => observation.isTest === isTest)
    return series.length > 0 ? fitSeries(series, isTest ? TEST_DEVIATION : WORKOUT_DEVIATION) : []
  })
  const ratePrecision = sumValues(fits.map(({ precision }) => precision))
  return {
    spanWeeks: lastWeek,
    weeksSinceRecord: lastWeek - Math.max(...fits.map(({ recordWeek }) => recordWeek)),
    weeklyRate: ratePrecision > 0 ? sumValues(fits.map(({ covariance }) => covariance)) / ratePrecision : 0,
    ratePrecision,
    estimateCurrentReps: weeklyRate =>
      Math.exp(Math.max(...fits.map(fit => fit.meanLogReps + weeklyRate * (lastWeek - fit.meanWeek)))) - REPS_OFFSET,
  }
}
