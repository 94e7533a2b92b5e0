import { parseISO } from 'date-fns/parseISO'

import { sumValues } from '../arrays'
import { idSchema } from '../schemas'
import { toLocalDate, type LocalDate } from '../time/local-date'
import { memoizeByText } from './collections'
import { getCell } from './csv-rows'
import { parseDateCell } from './date-cell'
import { deriveWorkoutId, type FileWorkout } from './file-workout'
import type { ImportAnswers, ImportSource } from './import-source'
import { isNearDate, MAX_WORKOUT_REPS, MIN_WORKOUT_DATE } from './past-workout'
import { scaleProgress, visitItems, type ProgressListener } from './progress'
import { parseRepsCell, repeatSet } from './reps-cell'
import type { SourceRow } from './source-rows'
import { isTotalLabel, MAX_LABEL_LENGTH } from './vocabulary'

/** A row with one of these may hold sit-ups, so the trainee should check it. */
const FAULT_REASONS = ['unreadableReps', 'unreadableDate', 'futureDate', 'extraCells', 'tooManyReps'] as const

/** In display order. */
export const SKIP_REASONS = [...FAULT_REASONS, 'noDate', 'noExercise', 'otherExercise', 'noReps', 'notASet'] as const

export type SkipReason = (typeof SKIP_REASONS)[number]

export const isFaultReason = (reason: SkipReason): boolean => FAULT_REASONS.some(faultReason => faultReason === reason)

/** `cell` is the value at fault, or empty. After `unreadableReps`, the row's other rep cells are still imported. */
type SkippedRow = { rowNumber: number; reason: SkipReason; cell: string }

export type Extraction = { workouts: FileWorkout[]; skippedRows: SkippedRow[] }

type RowDate = Pick<FileWorkout, 'localDate' | 'startedAt'>
type WorkoutDraft = RowDate & { id: string | null; setReps: number[]; totalReps: number }
type SkipRow = (row: SourceRow, reason: SkipReason, cell: string) => void

const TIME_UNIT_PATTERN = /^(s$|sec|min)/i

const createDateReader = (
  { layout }: ImportSource,
  { dateOrder }: ImportAnswers,
  now: number
): ((cell: string) => RowDate | SkipReason) => {
  const today = toLocalDate(now)
  return memoizeByText(cell => {
    if (isTotalLabel(cell)) return 'noDate'
    const date = parseDateCell(cell, dateOrder, now)
    if (!date) return /\d/.test(cell) ? 'unreadableDate' : 'noDate'
    const localDate = toLocalDate(date.time)
    if (localDate < MIN_WORKOUT_DATE) return 'unreadableDate'
    if (localDate > today) return 'futureDate'
    return { localDate, startedAt: layout.format.hasWorkoutTimes && date.hasTimeOfDay ? date.time : null }
  })
}

/** The returned function gives a row's sets. It reports every row without sets, and every unreadable cell. */
const createSetReader = (
  { layout, table, rowSumIndex }: ImportSource,
  { repColumnIndexes, isSetCountFactor }: ImportAnswers,
  skipRow: SkipRow
): ((row: SourceRow) => number[]) => {
  const parseReps = memoizeByText(layout.format.parseReps ?? parseRepsCell)
  const headerLength = table.headerLength ?? Infinity

  const readColumn = (row: SourceRow, index: number): { cell: string; sets: number[] | null } => {
    const cell = getCell(row, index)
    const sets = parseReps(cell)
    const setCountCell = isSetCountFactor ? getCell(row, layout.setCountIndexes.get(index) ?? null) : ''
    if (sets?.length !== 1 || setCountCell === '') return { cell, sets }
    const setCounts = parseReps(setCountCell)
    const isReadable = setCounts !== null && setCounts.length <= 1
    return {
      cell: `${setCountCell} × ${cell}`,
      sets: isReadable ? repeatSet(sumValues(setCounts), sumValues(sets)) : null,
    }
  }

  return row => {
    // Numbers past the header come from an unquoted list of sets. Only in the last column is it clear where it ends.
    const extraCells = row.cells.slice(headerLength).map(cell => cell.trim())
    const hasExtraNumbers = extraCells.some(Boolean) && extraCells.every(cell => /^\d*$/.test(cell))
    if (hasExtraNumbers && !repColumnIndexes.includes(headerLength - 1)) {
      skipRow(row, 'extraCells', extraCells.join(', '))
      return []
    }
    const extraIndexes = hasExtraNumbers ? extraCells.map((_, offset) => headerLength + offset) : []
    const hasOnlyTotal = rowSumIndex !== null && repColumnIndexes.every(index => getCell(row, index) === '')
    const indexes = hasOnlyTotal ? [rowSumIndex] : [...new Set([...repColumnIndexes, ...extraIndexes])]
    const results = indexes.map(index => readColumn(row, index))
    const unreadableCells = results.filter(({ sets }) => sets === null).map(({ cell }) => cell)
    const setReps = results.flatMap(({ sets }) => sets ?? [])
    if (unreadableCells.length > 0) skipRow(row, 'unreadableReps', unreadableCells.join(', '))
    else if (setReps.length === 0) skipRow(row, 'noReps', results[0]?.cell ?? '')
    return setReps
  }
}

/** The start in Upfold's own export, unless the date beside it was edited. */
const parseSessionStart = (cell: string, localDate: LocalDate): number | null => {
  const time = parseISO(cell).getTime()
  return isNearDate(time, localDate) ? time : null
}

const compareWorkouts = (first: RowDate, second: RowDate): number =>
  Number(first.localDate > second.localDate) - Number(first.localDate < second.localDate) ||
  (first.startedAt ?? 0) - (second.startedAt ?? 0)

/** The workouts of `source` in date order. Every row adds sets or appears in `skippedRows`. */
export const extractWorkouts = async (
  source: ImportSource,
  answers: ImportAnswers,
  now: number,
  onProgress?: ProgressListener
): Promise<Extraction> => {
  const { layout } = source
  const skippedRows: SkippedRow[] = []
  const skipRow: SkipRow = ({ rowNumber }, reason, cell) =>
    void skippedRows.push({ rowNumber, reason, cell: cell.slice(0, MAX_LABEL_LENGTH) })
  const readDate = createDateReader(source, answers, now)
  const readSets = createSetReader(source, answers, skipRow)
  const readSessionId = memoizeByText(cell => idSchema.safeParse(cell.toLowerCase()).data ?? null)
  const exerciseKeys = new Set(answers.exerciseKeys)
  const drafts = new Map<string | number, WorkoutDraft>()

  await visitItems(source.rows, scaleProgress(onProgress, 0, 0.9), row => {
    if (row.exercise && !exerciseKeys.has(row.exercise.key)) return skipRow(row, 'otherExercise', row.exercise.name)
    const setOrderCell = getCell(row, layout.setOrderIndex)
    if (layout.format.nonSetPattern?.test(setOrderCell)) return skipRow(row, 'notASet', setOrderCell)
    const date = readDate(row.dateCell)
    if (typeof date === 'string') return skipRow(row, date, row.dateCell)
    if (layout.exerciseIndex !== null && !row.exercise) return skipRow(row, 'noExercise', '')
    const unit = getCell(row, layout.unitIndex)
    if (TIME_UNIT_PATTERN.test(unit)) return skipRow(row, 'unreadableReps', unit)
    const setReps = readSets(row)
    if (setReps.length === 0) return

    const idCell = getCell(row, layout.sessionIdIndex)
    const id = readSessionId(idCell)
    const key = id ?? date.startedAt ?? date.localDate
    const draft = drafts.get(key) ?? {
      id,
      localDate: date.localDate,
      startedAt: id ? parseSessionStart(getCell(row, layout.sessionStartIndex), date.localDate) : date.startedAt,
      setReps: [],
      totalReps: 0,
    }
    const rowReps = sumValues(setReps)
    if (draft.totalReps + rowReps > MAX_WORKOUT_REPS) return skipRow(row, 'tooManyReps', String(rowReps))
    draft.setReps.push(...setReps)
    draft.totalReps += rowReps
    drafts.set(key, draft)
  })

  const workouts: FileWorkout[] = []
  const usedIds = new Set(Array.from(drafts.values(), ({ id }) => id))
  await visitItems([...drafts.values()], scaleProgress(onProgress, 0.9, 1), ({ id: fileId, totalReps, ...workout }) => {
    const id = fileId ?? deriveWorkoutId(workout, usedIds)
    usedIds.add(id)
    workouts.push({ ...workout, id })
  })
  return { workouts: workouts.sort(compareWorkouts), skippedRows }
}
