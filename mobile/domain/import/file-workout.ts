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
 * and so finds the session even after it was corrected or moved. Two workouts of a file can share those digits, as in
 * the hour that repeats when daylight saving time ends, so `collisionCount` rises until the id is not in `usedIds`.
 */
export const deriveWorkoutId = (
  workout: Omit<FileWorkout, 'id'>,
  usedIds: ReadonlySet<string | null>,
  collisionCount = 0
): string => {
  const { localDate, startedAt, setReps } = workout
  const timeDigits = startedAt === null ? 'ffff-8fff' : lightFormat(startedAt, 'HHmm-80ss')
  const totalDigits = String(sumValues(setReps)).padStart(12, '0')
  const id = `${localDate.replaceAll('-', '')}-${timeDigits}-${8000 + collisionCount}-${totalDigits}`
  return usedIds.has(id) ? deriveWorkoutId(workout, usedIds, collisionCount + 1) : id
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
