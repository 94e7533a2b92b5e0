import { groupItems, memoizeByText } from './collections'
import type { ColumnLayout } from './column-layout'
import { getCell, type CsvRow } from './csv-rows'
import { visitItems, type ProgressListener } from './progress'
import type { Table } from './table'
import { classifyLabel, matchExerciseName, normalizeLabel, type SitUpMatch } from './vocabulary'

/**
 * The rows that share a name, in any letter case. A sit-up name with a weight above zero is an exercise of its own, and
 * so is that of each person in a shared sheet.
 */
export type Exercise = { key: string; name: string; isWeighted: boolean; match: SitUpMatch; rowCount: number }

/** A row with the date and exercise that apply to it, which may be those of the row above. */
export type SourceRow = CsvRow & { dateCell: string; exercise: Exercise | null }

/** Joins the parts of a name until the weight column no longer holds shifted text. */
const joinUnquotedName = (row: CsvRow, table: Table, layout: ColumnLayout): CsvRow => {
  const { exerciseIndex, weightIndexes } = layout
  if (exerciseIndex === null || row.cells.length <= (table.headerLength ?? Infinity)) return row
  if (!weightIndexes.some(index => /[a-z]{2}/i.test(getCell(row, index)))) return row
  const cells = row.cells.slice(0, table.columns.length)
  cells.splice(exerciseIndex, 2, cells.slice(exerciseIndex, exerciseIndex + 2).join())
  return joinUnquotedName({ ...row, cells }, table, layout)
}

/** Sit-ups, then their variations, then the rest, each in the file's order. */
const sortExercises = (exercises: Exercise[]): Exercise[] => {
  const groups = groupItems(exercises, ({ match, name }) =>
    match === 'none' && classifyLabel(name).movement ? 'variation' : match
  )
  return (['certain', 'possible', 'variation', 'none'] as const).flatMap(group => groups.get(group) ?? [])
}

export const resolveRows = async (
  table: Table,
  layout: ColumnLayout,
  onProgress: ProgressListener
): Promise<{ rows: SourceRow[]; exercises: Exercise[] }> => {
  const exercisesByKey = new Map<string, Exercise>()
  const describeName = memoizeByText(name => ({ words: normalizeLabel(name) || name, match: matchExerciseName(name) }))
  const resolveExercise = (exerciseCell: string, personCell: string, row: CsvRow): Exercise => {
    const name = [exerciseCell, personCell].filter(Boolean).join(' · ')
    const { words } = describeName(name)
    const match = exerciseCell === '' ? 'possible' : describeName(exerciseCell).match
    const isWeighted =
      match !== 'none' && layout.weightIndexes.some(index => parseFloat(getCell(row, index).replace(',', '.')) > 0)
    const key = isWeighted ? `${words} +weight` : words
    const exercise = exercisesByKey.get(key) ?? {
      key,
      name,
      isWeighted,
      match: match === 'certain' && (isWeighted || personCell !== '') ? 'possible' : match,
      rowCount: 0,
    }
    exercise.rowCount += 1
    exercisesByKey.set(key, exercise)
    return exercise
  }

  const rows: SourceRow[] = []
  let name = ''
  let personCell = ''
  await visitItems(table.rows, onProgress, fileRow => {
    const row = layout.format.hasUnquotedNames ? joinUnquotedName(fileRow, table, layout) : fileRow
    const previousRow = rows.at(-1)
    // A log may write a date or a name only on its first row. A totals row has no name or set number, and inherits none.
    const hasSetOrder = getCell(row, layout.setOrderIndex) !== ''
    name = getCell(row, layout.exerciseIndex) || (hasSetOrder ? name : '')
    personCell = getCell(row, layout.personIndex) || personCell
    const dateCell = getCell(row, table.dateColumn.index) || ((name || hasSetOrder) && previousRow?.dateCell) || ''
    const hasExercise = (layout.exerciseIndex === null ? personCell : name) !== ''
    const exercise = hasExercise ? resolveExercise(name, personCell, row) : null
    rows.push({ rowNumber: row.rowNumber, cells: row.cells, dateCell, exercise })
  })
  return { rows, exercises: sortExercises([...exercisesByKey.values()]) }
}
