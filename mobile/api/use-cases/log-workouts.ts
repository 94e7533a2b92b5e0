import {
  deleteImportedSessions,
  getHistorySize,
  listStoredWorkouts,
  replaceLoggedSession,
} from '@/mobile/db/import.dao'
import { saveProfile } from '@/mobile/db/profile.dao'
import { findSessionById, insertSessions } from '@/mobile/db/session.dao'
import { AppError } from '@/mobile/domain/app-error'
import { sumValues } from '@/mobile/domain/arrays'
import { UNSYNCED_HEALTH } from '@/mobile/domain/health/health-sync'
import { summarizeWorkouts, type FileWorkout, type WorkoutSummary } from '@/mobile/domain/import/file-workout'
import { fitsInBackup } from '@/mobile/domain/import/history-capacity'
import {
  matchWorkouts,
  type OverlapChoice,
  type StoredWorkout,
  type WorkoutMatch,
} from '@/mobile/domain/import/match-workouts'
import { fitSetsToSession, getNominalStart, type PastWorkout } from '@/mobile/domain/import/past-workout'
import { scaleProgress, visitBatches, type ProgressListener } from '@/mobile/domain/import/progress'
import { createLoggedSession } from '@/mobile/domain/session/logged-session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import type { NewSession } from '@/mobile/domain/session/stored-session'
import { toLocalDate } from '@/mobile/domain/time/local-date'

import type { UnitOfWork } from '../unit-of-work'
import { loadProfile } from './loaders'
import { commitWithBadges } from './revise-badges'

const createStoredSession = (work: UnitOfWork, workout: FileWorkout, importId: string | null): NewSession => {
  const fields = {
    ...workout,
    importId,
    kind: importId === null ? 'added' : 'imported',
    startedAt: workout.startedAt ?? getNominalStart(workout.localDate),
    setReps: fitSetsToSession(workout.setReps),
  } as const
  return { ...createLoggedSession(fields, work.generateUuid), lastActivityAt: work.now, health: UNSYNCED_HEALTH }
}

const assertPastDates = (workouts: readonly PastWorkout[], now: number): void => {
  const today = toLocalDate(now)
  if (workouts.some(({ localDate }) => localDate > today)) throw new AppError('futureDate', 'localDate is after today')
}

/** Adds `workout`, or replaces the date and sets of the added or imported session that has its id. */
export const savePastWorkout = async (work: UnitOfWork, workout: PastWorkout): Promise<void> => {
  const { transaction } = work
  const stored = await findSessionById(transaction, workout.id)
  if (stored && getKindRules(stored).setFormat !== 'entered') {
    throw new AppError('invalidInput', `id belongs to a session of kind "${stored.kind}"`)
  }
  const startedAt = stored?.localDate === workout.localDate ? stored.startedAt : null
  if (startedAt === null) assertPastDates([workout], work.now)
  const session = createStoredSession(work, { ...workout, startedAt }, stored?.importId ?? null)
  await commitWithBadges(work, { earnedAt: work.now, sessionId: workout.id }, () =>
    stored
      ? replaceLoggedSession(transaction, { ...session, lastActivityAt: stored.lastActivityAt })
      : insertSessions(transaction, [session])
  )
}

export const loadWorkoutMatch = async (
  { transaction }: UnitOfWork,
  workouts: readonly FileWorkout[],
  onProgress: ProgressListener | undefined
): Promise<WorkoutMatch> => {
  const storedById = new Map<string, StoredWorkout>()
  await visitBatches(workouts, onProgress, async batch => {
    for (const stored of await listStoredWorkouts(transaction, batch)) storedById.set(stored.id, stored)
  })
  return matchWorkouts(workouts, [...storedById.values()])
}

export const assertHistoryCapacity = async (work: UnitOfWork, newWorkouts: readonly FileWorkout[]): Promise<void> => {
  if (newWorkouts.length === 0) return
  const storedSize = await getHistorySize(work.transaction)
  const sessionCount = storedSize.sessionCount + newWorkouts.length
  const setCount = storedSize.setCount + sumValues(newWorkouts.map(({ setReps }) => fitSetsToSession(setReps).length))
  if (!fitsInBackup({ sessionCount, setCount })) {
    throw new AppError('historyFull', `${sessionCount} sessions with ${setCount} sets do not fit in a backup`)
  }
}

type ImportRequest = {
  importId: string
  workouts: readonly FileWorkout[]
  overlapChoice: OverlapChoice
  onProgress?: ProgressListener
}

/** Resolves to the summary of what it added. */
export const importWorkouts = async (work: UnitOfWork, request: ImportRequest): Promise<WorkoutSummary> => {
  const { importId, workouts, onProgress } = request
  assertPastDates(workouts, work.now)
  const match = await loadWorkoutMatch(work, workouts, scaleProgress(onProgress, 0, 0.1))
  const newWorkouts = match.newWorkouts[request.overlapChoice]
  await assertHistoryCapacity(work, newWorkouts)
  // An import can be the first write.
  await saveProfile(work.transaction, await loadProfile(work))
  await commitWithBadges(work, { earnedAt: work.now, sessionId: null }, () =>
    visitBatches(newWorkouts, scaleProgress(onProgress, 0.1, 1), batch =>
      insertSessions(
        work.transaction,
        batch.map(workout => createStoredSession(work, workout, importId))
      )
    )
  )
  return summarizeWorkouts(newWorkouts)
}

export const undoImport = (work: UnitOfWork, importId: string): Promise<void> =>
  commitWithBadges(work, { earnedAt: work.now, sessionId: null }, () =>
    deleteImportedSessions(work.transaction, importId)
  )
