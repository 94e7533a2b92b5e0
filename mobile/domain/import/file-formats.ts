import type { parseRepsCell } from './reps-cell'
import type { ColumnRole } from './vocabulary'

/** `headings` are normalized. `repCells` holds the distinct, non-empty values of the columns that may hold reps. */
type FormatEvidence = { headings: string[]; roles: (ColumnRole | null)[]; repCells: string[]; fileName: string }

/** What an app's export does differently from a plain spreadsheet. */
export type FileFormat = {
  name: 'upfold' | 'hevy' | 'fitNotes' | 'strong' | 'loop' | 'spreadsheet'
  matchesFile: (evidence: FormatEvidence) => boolean
  /** The file names no exercise, because the app has only one. */
  holdsOnlySitUps?: boolean
  /** The time in the date cell identifies a workout. Otherwise a date is one workout. */
  hasWorkoutTimes?: boolean
  /** The headings of a session's UUID and of its start in ISO 8601. */
  sessionHeadings?: { id: string; start: string }
  /** Values of the set order column that mark a row as no set. */
  nonSetPattern?: RegExp
  /** A comma in an exercise name is not quoted, and shifts the later cells. */
  hasUnquotedNames?: boolean
  /** Replaces `parseRepsCell`. */
  parseReps?: typeof parseRepsCell
}

const LOOP_COUNT_SCALE = 1000
const LOOP_STATUS_PATTERN = /^(unknown|no|skip|yes_auto|yes_manual|(-1|[0-3])([.,]0)?)$/i
const LOOP_ONLY_PATTERN = /^(unknown|yes_auto|yes_manual|-1)$/i
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([^\d]\d{3})+$/

const parseLoopValue = (cell: string): number =>
  Number(GROUPED_NUMBER_PATTERN.test(cell) ? cell.replace(/\D/g, '') : cell.replace(',', '.')) / LOOP_COUNT_SCALE

/** A spreadsheet can hold only thousands too, so one more sign of Loop is required. */
const isLoopFile = ({ headings, repCells, fileName }: FormatEvidence): boolean => {
  const valueCells = repCells.filter(cell => LOOP_STATUS_PATTERN.test(cell) || Number.isFinite(parseLoopValue(cell)))
  return (
    valueCells.length > repCells.length / 2 &&
    valueCells.every(cell => LOOP_STATUS_PATTERN.test(cell) || parseLoopValue(cell) >= 1) &&
    (headings.at(-1) === '' ||
      /checkmarks/i.test(fileName) ||
      valueCells.some(cell => LOOP_ONLY_PATTERN.test(cell) || /^\d{2,}000$/.test(cell)))
  )
}

const requireHeadings =
  (...requiredHeadings: string[]): FileFormat['matchesFile'] =>
  ({ headings }) =>
    requiredHeadings.every(heading => headings.includes(heading))

/** "Workout Name" in the languages of Strong's header. */
const WORKOUT_NAME_PATTERN = /^(workout name|nom\w* d.* (entrainement|seance|entrenamiento|treino|allenamento))$/

const APP_FORMATS: FileFormat[] = [
  {
    name: 'upfold',
    matchesFile: requireHeadings('session id', 'actual reps'),
    holdsOnlySitUps: true,
    sessionHeadings: { id: 'session id', start: 'started at utc' },
  },
  { name: 'hevy', matchesFile: requireHeadings('start time', 'exercise title'), hasWorkoutTimes: true },
  {
    name: 'fitNotes',
    matchesFile: requireHeadings('exercise', 'category', 'reps', 'distance'),
    hasUnquotedNames: true,
  },
  {
    name: 'strong',
    matchesFile: ({ headings, roles }) =>
      roles.includes('exercise') && headings.some(heading => WORKOUT_NAME_PATTERN.test(heading)),
    hasWorkoutTimes: true,
    nonSetPattern: /^(rest timer|note)$/i,
  },
  {
    name: 'loop',
    matchesFile: isLoopFile,
    parseReps: cell => {
      if (cell === '' || LOOP_STATUS_PATTERN.test(cell)) return []
      const reps = parseLoopValue(cell)
      return Number.isInteger(reps) && reps > 0 ? [reps] : null
    },
  },
]

const SPREADSHEET_FORMAT: FileFormat = { name: 'spreadsheet', matchesFile: () => true }

export const detectFileFormat = (evidence: FormatEvidence): FileFormat =>
  APP_FORMATS.find(format => format.matchesFile(evidence)) ?? SPREADSHEET_FORMAT
