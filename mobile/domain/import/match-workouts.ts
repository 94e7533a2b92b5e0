import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { sumValues } from '../arrays'
import type { Session } from '../session/session'
import { groupItems } from './collections'
import type { FileWorkout } from './file-workout'
import { getNominalStart } from './past-workout'

export type StoredWorkout = Pick<Session, 'id' | 'kind' | 'localDate' | 'startedAt'> & { totalReps: number }

/** For a workout that overlaps a stored one but has other reps: `same` adds only the reps beyond the stored ones. */
export const OVERLAP_CHOICES = ['same', 'separate'] as const
export type OverlapChoice = (typeof OVERLAP_CHOICES)[number]

export type WorkoutMatch = {
  duplicateCount: number
  overlapCount: number
  /** What the import adds, in date order. */
  newWorkouts: Record<OverlapChoice, FileWorkout[]>
}

/** A spreadsheet drops the seconds of a file that was imported before. A gym workout starts well before its sit-ups. */
const getToleranceMs = ({ kind }: StoredWorkout): number =>
  kind === 'imported' ? millisecondsInMinute : 2 * millisecondsInHour

/** Both are on the same date. */
const mayOverlap = ({ startedAt }: FileWorkout, stored: StoredWorkout): boolean =>
  startedAt === null ||
  stored.startedAt === getNominalStart(stored.localDate) ||
  Math.abs(startedAt - stored.startedAt) < getToleranceMs(stored)

/** `setReps` without its first `droppedReps` reps. */
const dropLeadingReps = (setReps: readonly number[], droppedReps: number): number[] => {
  let cumulativeReps = 0
  return setReps.flatMap(reps => {
    cumulativeReps += reps
    const keptReps = Math.min(reps, cumulativeReps - droppedReps)
    return keptReps > 0 ? keptReps : []
  })
}

/**
 * `storedWorkouts` holds every session with an id or a date of `workouts`. A duplicate has a stored id, or the total of
 * a session that it may overlap. Each stored rep accounts for at most one rep of the file.
 */
export const matchWorkouts = (
  workouts: readonly FileWorkout[],
  storedWorkouts: readonly StoredWorkout[]
): WorkoutMatch => {
  const fileIds = new Set(workouts.map(({ id }) => id))
  const storedIds = new Set(storedWorkouts.map(({ id }) => id))
  const candidatesByDate = groupItems(
    storedWorkouts.filter(({ id }) => !fileIds.has(id)).map(stored => ({ stored, unmatchedReps: stored.totalReps })),
    ({ stored }) => stored.localDate
  )
  const listCandidates = (workout: FileWorkout): { unmatchedReps: number }[] =>
    (candidatesByDate.get(workout.localDate) ?? []).filter(
      ({ stored, unmatchedReps }) => unmatchedReps > 0 && mayOverlap(workout, stored)
    )

  const separate = workouts.filter(workout => {
    if (storedIds.has(workout.id)) return false
    const duplicate = listCandidates(workout).find(({ unmatchedReps }) => unmatchedReps === sumValues(workout.setReps))
    if (duplicate) duplicate.unmatchedReps = 0
    return !duplicate
  })
  const overlapCount = separate.filter(workout => listCandidates(workout).length > 0).length
  const same = separate.flatMap(workout => {
    let { setReps } = workout
    for (const candidate of listCandidates(workout)) {
      const matchedReps = Math.min(candidate.unmatchedReps, sumValues(setReps))
      candidate.unmatchedReps -= matchedReps
      setReps = dropLeadingReps(setReps, matchedReps)
    }
    return setReps.length > 0 ? { ...workout, setReps } : []
  })
  return { duplicateCount: workouts.length - separate.length, overlapCount, newWorkouts: { same, separate } }
}
