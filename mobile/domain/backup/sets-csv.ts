import Papa from 'papaparse'

import type { Session } from '../session/session'

const CSV_FIELDS = [
  'date',
  'started_at_utc',
  'session_id',
  'session_type',
  'column',
  'week',
  'day',
  'status',
  'passed',
  'set',
  'target_reps',
  'actual_reps',
  'count_mode',
  'rest_seconds',
]

const createSessionRows = (session: Session): unknown[][] => {
  const isTest = session.type === 'test'
  const sessionCells = [
    session.localDate,
    new Date(session.startedAt).toISOString(),
    session.id,
    session.kind === 'maintenance' ? session.kind : session.type,
    ...(session.kind === 'day' ? [session.column, session.week, session.day] : [null, null, null]),
    session.status,
    isTest ? null : session.passed,
  ]
  return session.sets.map((set, index) => [
    ...sessionCells,
    index + 1,
    isTest ? null : set.targetReps,
    set.actualReps,
    set.countMode,
    set.restTakenSeconds,
  ])
}

/** One row per set. */
export const formatSetsCsv = (sessions: readonly Session[]): string =>
  Papa.unparse([CSV_FIELDS, ...sessions.flatMap(createSessionRows)], { escapeFormulae: true })
