import { lightFormat } from 'date-fns/lightFormat'
import type { z } from 'zod/v3'

import { sumValues } from '../arrays'
import { timeSchema } from '../schemas'
import type { LocalDate } from '../time/local-date'
import { pastWorkoutSchema } from './past-workout'

/** `startedAt` is null when the file has only dates. */
export const fileWorkoutSchema = pastWorkoutSchema.extend({ startedAt: timeSchema.nullable() })

export type FileWorkout = z.infer<typeof fileWorkoutSchema>

/**
 * A version 8 UUID whose digits are the workout's date, wall-clock time and total. A later import derives the same id,
 * and so finds the session even after it was corrected or moved.
 */
export const deriveWorkoutId = ({ localDate, startedAt, setReps }: Omit<FileWorkout, 'id'>): string => {
  const timeDigits = startedAt === null ? 'ffff-8fff' : lightFormat(startedAt, 'HHmm-80ss')
  return `${localDate.replaceAll('-', '')}-${timeDigits}-8000-${String(sumValues(setReps)).padStart(12, '0')}`
}

export type WorkoutSummary = {
  sessionCount: number
  totalReps: number
  firstDate: LocalDate | null
  lastDate: LocalDate | null
}

/** `workouts` are in date order. */
export const summarizeWorkouts = (workouts: readonly FileWorkout[]): WorkoutSummary => ({
  sessionCount: workouts.length,
  totalReps: sumValues(workouts.map(({ setReps }) => sumValues(setReps))),
  firstDate: workouts[0]?.localDate ?? null,
  lastDate: workouts.at(-1)?.localDate ?? null,
})
