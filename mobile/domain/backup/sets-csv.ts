import Papa from 'papaparse'

import type { Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'

const LINE_SEPARATOR = '\r\n'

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
  const { csvType, isPlanDay, isPlanWorkout, setFormat } = getKindRules(session)
  const sessionCells = [
    session.localDate,
    new Date(session.startedAt).toISOString(),
    session.id,
    csvType,
    ...(isPlanDay ? [session.column, session.week, session.day] : [null, null, null]),
    session.status,
    isPlanWorkout ? session.passed : null,
  ]
  return session.sets.map((set, index) => [
    ...sessionCells,
    index + 1,
    setFormat === 'assigned' ? set.targetReps : null,
    set.actualReps,
    ...(setFormat === 'entered' ? [null, null] : [set.countMode, set.restTakenSeconds]),
  ])
}

/** Papa concatenates cell by cell. Joining its lines releases those fragments, which would otherwise fill the heap. */
const formatRows = (rows: unknown[][]): string =>
  rows.map(row => Papa.unparse([row], { escapeFormulae: true })).join(LINE_SEPARATOR)

/** One row per set. */
export const formatSetsCsv = (sessions: readonly Session[]): string =>
  [formatRows([CSV_FIELDS]), ...sessions.map(session => formatRows(createSessionRows(session)))].join(LINE_SEPARATOR)
