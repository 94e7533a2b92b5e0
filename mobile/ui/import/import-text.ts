import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import type { SkipReason } from '@/mobile/domain/import/extract-workouts'
import type { FileFormat } from '@/mobile/domain/import/file-formats'
import type { WorkoutSummary } from '@/mobile/domain/import/file-workout'
import { ImportError, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@/mobile/domain/import/import-error'
import type { ImportSource } from '@/mobile/domain/import/import-source'
import { MAX_WORKOUT_REPS } from '@/mobile/domain/import/past-workout'
import type { Exercise } from '@/mobile/domain/import/source-rows'
import type { Column } from '@/mobile/domain/import/table'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { describeError } from '@/mobile/text/error-text'
import { formatDate } from '@/mobile/text/locale-format'
import { formatReps } from '@/mobile/text/session-text'

const getFormatNames = (): Record<FileFormat['name'], string> => ({
  upfold: t`Upfold export`,
  strong: t`Strong export`,
  hevy: t`Hevy export`,
  fitNotes: t`FitNotes export`,
  loop: t`Loop Habit Tracker export`,
  spreadsheet: t`Spreadsheet`,
})

export const getFormatName = ({ layout }: ImportSource): string => getFormatNames()[layout.format.name]

export const getSkipReasonNames = (): Record<SkipReason, string> => ({
  unreadableReps: t`Not a clear number of reps`,
  unreadableDate: t`Not a valid date`,
  futureDate: t`Dated after today`,
  extraCells: t`More numbers than columns`,
  tooManyReps: plural(
    { reps: MAX_WORKOUT_REPS },
    { one: 'Over # rep in one workout', other: 'Over # reps in one workout' }
  ),
  noDate: t`No date`,
  noExercise: t`No exercise name`,
  otherExercise: t`Another exercise`,
  noReps: t`No reps`,
  notASet: t`A note or a rest timer`,
})

const describeImportErrorCode = ({ code, rowNumber }: ImportError): string =>
  match(code)
    .with('tooLarge', () => t`It’s larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`)
    .with('tooManyRows', () =>
      plural(
        { rowCount: MAX_IMPORT_ROWS },
        {
          one: 'It has more than # row. Split it into smaller files.',
          other: 'It has more than # rows. Split it into smaller files.',
        }
      )
    )
    .with(
      'archiveFile',
      () => t`It’s a ZIP archive. Unzip it and choose the CSV file inside. From Loop, that’s Checkmarks.csv.`
    )
    .with('workbookFile', () => t`It’s a spreadsheet in its app’s own format. Open it there and save it as CSV.`)
    .with('jsonFile', () => t`It’s not a CSV file. If it’s an Upfold backup, choose “Restore a backup” instead.`)
    .with('binaryFile', () => t`It’s a picture, a document or a database. Upfold needs a CSV export.`)
    .with('wrongEncoding', () => t`It’s saved as “Unicode text” (UTF-16). Save it again as “CSV UTF-8”.`)
    .with('emptyFile', () => t`It’s empty. Export it again.`)
    .with('headerOnly', () => t`It has column names but no rows below them. Export it again.`)
    .with(
      'unclosedQuote',
      () =>
        t`Row ${{ rowNumber: String(rowNumber) }} opens a quotation mark that is never closed. Remove it and try again.`
    )
    .with(
      'noDates',
      () => t`No dates were found. Upfold needs a CSV file (UTF-8) with a column of dates, such as 2026-01-31.`
    )
    .with('noYear', () => t`Its dates have no year. Show the year in your spreadsheet, then save it as CSV again.`)
    .with('multipleTables', () => t`It holds several tables. Copy your sit-ups into one table with one header row.`)
    .with('noCounts', () => t`It has dates, but no column with numbers of reps.`)
    .exhaustive()

export const describeImportError = (error: unknown): string =>
  error instanceof ImportError ? describeImportErrorCode(error) : describeError(error)

const MAX_CELL_LENGTH = 60

/** A value from the file, on one line and of bounded length. */
export const formatCell = (cell: string): string =>
  (cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell).replace(/\s+/g, ' ')

export const formatExerciseName = ({ name, isWeighted }: Exercise): string =>
  isWeighted ? t`${{ exerciseName: formatCell(name) }}, with a weight` : formatCell(name)

export const formatColumnName = ({ heading, index }: Column): string =>
  formatCell(heading) || t({ message: `Column ${{ columnNumber: index + 1 }}`, context: 'spreadsheet' })

export const formatDateRange = ({ firstDate, lastDate }: WorkoutSummary): string =>
  [...new Set([firstDate, lastDate])].flatMap(date => (date ? formatDate(parseLocalDate(date)) : [])).join(' – ')

export const formatImportSize = ({ sessionCount, totalReps }: WorkoutSummary): string =>
  `${plural({ workoutCount: sessionCount }, { one: '# workout', other: '# workouts' })} · ${formatReps(totalReps)}`
