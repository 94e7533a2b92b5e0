import { FORECAST_HORIZON_WEEKS, type Forecast } from '@/mobile/domain/progress/forecast'

import { getMedian } from '../statistics'

/** `week` is the week of the simulation in which the forecast was made. */
export type ForecastRecord = Forecast & { week: number }

export type ForecastMetrics = { forecastRate: number; forecastMedianError: number; forecastCoverage: number }

type ForecastOutcome = { forecast: ForecastRecord | null; weeksToGoal: number | null }

/**
 * The error and the coverage are over the trainees who were given a date. One who did not reach 200 within
 * `SIMULATED_WEEK_COUNT` has an infinite error, and is covered only by a range with no late end.
 */
export const computeForecastMetrics = (outcomes: readonly ForecastOutcome[]): ForecastMetrics => {
  const scores = outcomes.flatMap(({ forecast, weeksToGoal }) => {
    if (forecast?.status !== 'projected' || forecast.goal.minWeeks === null) return []
    const { minWeeks, expectedWeeks, maxWeeks } = forecast.goal
    if (weeksToGoal === null) return { error: Infinity, isCovered: maxWeeks === null }
    const actualWeeks = Math.max(1, weeksToGoal - forecast.week)
    return {
      error: Math.abs((expectedWeeks ?? FORECAST_HORIZON_WEEKS) - actualWeeks) / actualWeeks,
      isCovered: actualWeeks >= minWeeks && actualWeeks <= (maxWeeks ?? Infinity),
    }
  })
  return {
    forecastRate: scores.length / outcomes.filter(({ forecast }) => forecast).length,
    forecastMedianError: getMedian(scores.map(({ error }) => error)),
    forecastCoverage: scores.filter(({ isCovered }) => isCovered).length / scores.length,
  }
}
