import { addWeeks } from 'date-fns/addWeeks'
import { millisecondsInWeek } from 'date-fns/constants'

import { getElementAt } from '../arrays'
import { GOAL_REPS } from '../plan/plan'
import { parseLocalDate, toLocalDate, type LocalDate } from '../time/local-date'
import { FORECAST_HORIZON_WEEKS, type Forecast } from './forecast'
import { findNextMilestone } from './milestones'

/** The least share of the width that the past and the estimate each get, however unequal their durations are. */
const MIN_SECTION_FRACTION = 0.3
/** The space below the first best set, as a share of the range above it. */
const BOTTOM_MARGIN_FRACTION = 0.25

type BestSet = { date: LocalDate; reps: number }

/** Coordinates run from 0 to 1: `x` from the left, and `y` from the bottom. */
export type PlotPoint = { x: number; y: number }

export type BestSetPlot = {
  /** At least one, in ascending order of both coordinates. */
  points: (PlotPoint & BestSet)[]
  todayX: number
  /** The next milestone, or the goal once it is reached. */
  target: { reps: number; y: number }
  /** The estimate reaches `target` between `startX` and the right edge, which is `endDate`, or later if `isOpenEnded`. */
  band: { startX: number; endDate: LocalDate; isOpenEnded: boolean } | null
}

/** A wrong clock can date a record before an earlier one, or after `today`. */
const clampDates = (bestSets: readonly BestSet[], today: LocalDate): BestSet[] => {
  let latestDate = ''
  return bestSets.map(({ date, reps }) => {
    if (date > latestDate) latestDate = date < today ? date : today
    return { date: latestDate, reps }
  })
}

const getPastFraction = (pastWeeks: number, futureWeeks: number): number =>
  Math.min(1 - MIN_SECTION_FRACTION, Math.max(MIN_SECTION_FRACTION, pastWeeks / (pastWeeks + futureWeeks)))

/** A first test of 0, or one that was deleted, is no stored best set, but the gain is still measured from it. */
export const prependInitialTest = (
  bestSets: readonly BestSet[],
  initialTestReps: number | null
): readonly BestSet[] => {
  const [first] = bestSets
  return first && initialTestReps !== null && initialTestReps < first.reps
    ? [{ date: first.date, reps: initialTestReps }, ...bestSets]
    : bestSets
}

/** `bestSets` ascend in reps. Without any, the plot starts today at 0. */
export const computeBestSetPlot = (bestSets: readonly BestSet[], forecast: Forecast, today: LocalDate): BestSetPlot => {
  const sets = bestSets.length > 0 ? clampDates(bestSets, today) : [{ date: today, reps: 0 }]
  const [first, last] = [getElementAt(sets, 0), getElementAt(sets, -1)]

  const targetReps = findNextMilestone(last.reps) ?? GOAL_REPS
  const [minReps, maxReps] = [Math.min(first.reps, targetReps), Math.max(last.reps, targetReps)]
  const bottomReps = minReps < maxReps ? Math.max(0, minReps - (maxReps - minReps) * BOTTOM_MARGIN_FRACTION) : 0
  const getY = (reps: number): number => (reps - bottomReps) / (maxReps - bottomReps)

  const getElapsedWeeks = (date: LocalDate): number => (Date.parse(date) - Date.parse(first.date)) / millisecondsInWeek
  const pastWeeks = getElapsedWeeks(today)
  const createPlot = (todayX: number, band: BestSetPlot['band']): BestSetPlot => ({
    points: sets.map((set, index) => {
      const fraction = pastWeeks > 0 ? getElapsedWeeks(set.date) / pastWeeks : index / Math.max(1, sets.length - 1)
      return { ...set, x: fraction * todayX, y: getY(set.reps) }
    }),
    todayX,
    target: { reps: targetReps, y: getY(targetReps) },
    band,
  })

  if (forecast.status !== 'projected' || forecast.milestone.minWeeks === null) return createPlot(1, null)
  const { minWeeks, maxWeeks } = forecast.milestone
  const futureWeeks = maxWeeks ?? FORECAST_HORIZON_WEEKS
  const todayX = pastWeeks === 0 && sets.length === 1 ? 0 : getPastFraction(pastWeeks, futureWeeks)
  return createPlot(todayX, {
    startX: todayX + ((1 - todayX) * minWeeks) / futureWeeks,
    endDate: toLocalDate(addWeeks(parseLocalDate(today), futureWeeks)),
    isOpenEnded: maxWeeks === null,
  })
}
