import { millisecondsInHour } from 'date-fns/constants'
import { z } from 'zod/v3'

import { sumValues } from '../arrays'
import { MAX_REPS_PER_SET } from '../counting/rep-counter'
import { idSchema, integerSchema, localDateSchema } from '../schemas'
import { MAX_SETS_PER_SESSION } from '../session/session'
import type { LocalDate } from '../time/local-date'

/** Any time on this date is after the epoch in every zone. */
export const MIN_WORKOUT_DATE = '1971-01-01'
export const MAX_WORKOUT_REPS = MAX_SETS_PER_SESSION * MAX_REPS_PER_SET

/** A workout that the app did not count: typed in, or read from a file. An entry of `setReps` may be a day's total. */
export const pastWorkoutSchema = z.object({
  id: idSchema,
  localDate: localDateSchema.refine(localDate => localDate >= MIN_WORKOUT_DATE),
  setReps: z
    .array(integerSchema.positive())
    .min(1)
    .refine(setReps => sumValues(setReps) <= MAX_WORKOUT_REPS),
})

export type PastWorkout = z.infer<typeof pastWorkoutSchema>

const splitReps = (reps: number): number[] =>
  Array.from({ length: Math.ceil(reps / MAX_REPS_PER_SET) }, (_, index) =>
    Math.min(MAX_REPS_PER_SET, reps - index * MAX_REPS_PER_SET)
  )

/** Sets with the same total that a session can hold. Too many sets are merged, and a count above the limit is split. */
export const fitSetsToSession = (setReps: readonly number[]): number[] => {
  const splitSets = setReps.flatMap(splitReps)
  return splitSets.length <= MAX_SETS_PER_SESSION ? splitSets : splitReps(sumValues(setReps))
}

/** The stored start of a workout whose time of day is unknown: noon UTC, which does not depend on the device's zone. */
export const getNominalStart = (localDate: LocalDate): number => Date.parse(localDate) + 12 * millisecondsInHour

/** Whether `time` falls on `localDate` in some time zone. Offsets reach 14 hours. */
export const isNearDate = (time: number, localDate: LocalDate): boolean =>
  Math.abs(time - getNominalStart(localDate)) <= (12 + 14) * millisecondsInHour
