import { match } from 'ts-pattern'

import type { SkipReason } from '@/mobile/domain/import/extract-workouts'
import type { FileFormat } from '@/mobile/domain/import/file-formats'
import type { WorkoutSummary } from '@/mobile/domain/import/file-workout'
import { ImportRefusal, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@/mobile/domain/import/import-refusal'
import { MAX_WORKOUT_REPS } from '@/mobile/domain/import/past-workout'
import type { Exercise } from '@/mobile/domain/import/source-rows'
import type { Column } from '@/mobile/domain/import/table'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatCount, formatDate, formatNumber } from '@/mobile/text/locale-format'
import { describeError } from '@/mobile/ui/data/error-text'

export const FORMAT_NAMES: Record<FileFormat['name'], string> = {
  upfold: 'Upfold export',
  strong: 'Strong export',
  hevy: 'Hevy export',
  fitNotes: 'FitNotes export',
  loop: 'Loop Habit Tracker export',
  spreadsheet: 'Spreadsheet',
}

export const SKIP_REASON_NAMES: Record<SkipReason, string> = {
  unreadableReps: 'Not a clear number of reps',
  unreadableDate: 'Not a valid date',
  futureDate: 'Dated after today',
  extraCells: 'More numbers than columns',
  tooManyReps: `Over ${formatNumber(MAX_WORKOUT_REPS)} reps in one workout`,
  noDate: 'No date',
  noExercise: 'No exercise name',
  otherExercise: 'Another exercise',
  noReps: 'No reps',
  notASet: 'A note or a rest timer',
}

const describeRefusal = ({ code, rowNumber }: ImportRefusal): string =>
  match(code)
    .with('tooLarge', () => `It’s larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`)
    .with('tooManyRows', () => `It has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into smaller files.`)
    .with(
      'archiveFile',
      () => 'It’s a ZIP archive. Unzip it and choose the CSV file inside. From Loop, that’s Checkmarks.csv.'
    )
    .with('workbookFile', () => 'It’s a spreadsheet in its app’s own format. Open it there and save it as CSV.')
    .with('jsonFile', () => 'It’s not a CSV file. If it’s an Upfold backup, choose “Restore a backup” instead.')
    .with('binaryFile', () => 'It’s a picture, a document or a database. Upfold needs a CSV export.')
    .with('wrongEncoding', () => 'It’s saved as “Unicode text” (UTF-16). Save it again as “CSV UTF-8”.')
    .with('emptyFile', () => 'It’s empty. Export it again.')
    .with('headerOnly', () => 'It has column names but no rows below them. Export it again.')
    .with(
      'unclosedQuote',
      () => `Row ${rowNumber} opens a quotation mark that is never closed. Remove it and try again.`
    )
    .with(
      'noDates',
      () => 'No dates were found. Upfold needs a CSV file (UTF-8) with a column of dates, such as 2026-01-31.'
    )
    .with('noYear', () => 'Its dates have no year. Show the year in your spreadsheet, then save it as CSV again.')
    .with('multipleTables', () => 'It holds several tables. Copy your sit-ups into one table with one header row.')
    .with('noCounts', () => 'It has dates, but no column with numbers of reps.')
    .exhaustive()

export const describeImportError = (error: unknown): string =>
  error instanceof ImportRefusal ? describeRefusal(error) : describeError(error)

const MAX_CELL_LENGTH = 60

/** A value from the file, on one line and of bounded length. */
export const formatCell = (cell: string): string =>
  (cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell).replace(/\s+/g, ' ')

export const formatExerciseName = ({ name, isWeighted }: Exercise): string =>
  isWeighted ? `${formatCell(name)}, with a weight` : formatCell(name)

export const formatColumnName = ({ heading, index }: Column): string => formatCell(heading) || `Column ${index + 1}`

export const formatDateRange = ({ firstDate, lastDate }: WorkoutSummary): string =>
  [...new Set([firstDate, lastDate])].flatMap(date => (date ? formatDate(parseLocalDate(date)) : [])).join(' – ')

export const formatImportSize = ({ sessionCount, totalReps }: WorkoutSummary): string =>
  `${formatCount(sessionCount, 'workout')} · ${formatCount(totalReps, 'rep')}`
