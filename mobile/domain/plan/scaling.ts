import { sumValues } from '../arrays'
import { integerSchema } from '../schemas'
import { getRequiredReps } from './plan'

export const FULL_SCALE = 100

/** A day fits comfortably when it needs at most this share of the trainee's result. */
const COMFORT_PERCENT = 85
const MIN_SCALE_STEP = 3

const SCALE_PERCENTS = Array.from({ length: FULL_SCALE }, (_, index) => index + 1)

export const scalePercentSchema = integerSchema.min(1).max(FULL_SCALE)

export const scaleSets = (sets: readonly number[], scalePercent: number): number[] =>
  sets.map(reps => Math.max(1, Math.round((reps * scalePercent) / FULL_SCALE)))

export const getComfortableReps = (testReps: number): number => (testReps * COMFORT_PERCENT) / 100

/** The test result that the reps of one session demonstrate. */
export const estimateTestReps = (setReps: readonly number[]): number => Math.max(getRequiredReps(setReps), ...setReps)

/** A scale that rounds to the full sets is the full scale. */
const normalizeScale = (sets: readonly number[], scalePercent: number): number =>
  sumValues(scaleSets(sets, scalePercent)) === sumValues(sets) ? FULL_SCALE : scalePercent

/** The largest scale at which `sets` fits `testReps` comfortably, or the easiest one when none does. */
export const getFittingScale = (sets: readonly number[], testReps: number): number => {
  const easiestTotal = sumValues(scaleSets(sets, 1))
  const fittingPercents = SCALE_PERCENTS.filter(percent => {
    const scaledSets = scaleSets(sets, percent)
    return getRequiredReps(scaledSets) <= getComfortableReps(testReps) || sumValues(scaledSets) === easiestTotal
  })
  return normalizeScale(sets, Math.max(...fittingPercents))
}

/** The scale after a pass at `scalePercent`: always more reps, and further up when `setReps` showed a reserve. */
export const getRaisedScale = (sets: readonly number[], scalePercent: number, setReps: readonly number[]): number => {
  const passedTotal = sumValues(scaleSets(sets, scalePercent))
  const nextPercent =
    SCALE_PERCENTS.find(
      percent => percent >= scalePercent + MIN_SCALE_STEP && sumValues(scaleSets(sets, percent)) > passedTotal
    ) ?? FULL_SCALE
  return normalizeScale(sets, Math.max(nextPercent, getFittingScale(sets, estimateTestReps(setReps))))
}
