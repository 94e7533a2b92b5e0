import { memoizeByText } from './collections'
import { findColumnLayout, type ColumnLayout } from './column-layout'
import { getCell, parseCsvRows, type CsvRow } from './csv-rows'
import { inferDateOrders, type DateOrder, type DateOrderEvidence } from './date-cell'
import { assertImportableFile } from './import-refusal'
import { scaleProgress, visitItems, type ProgressListener } from './progress'
import { findTable, type Table } from './table'
import { matchExerciseName, normalizeLabel, type SitUpMatch } from './vocabulary'

/** The rows that share a name, in any letter case. A sit-up name with a weight above zero is an exercise of its own. */
export type Exercise = { key: string; name: string; isWeighted: boolean; match: SitUpMatch; rowCount: number }

/** A row with the date and exercise that apply to it, which may be those of the row above. */
export type SourceRow = CsvRow & { dateCell: string; exercise: Exercise | null }

export type ImportAnswers = {
  exerciseKeys: string[]
  repColumnIndexes: number[]
  /** Whether the number in a "Sets" column multiplies the reps. */
  isSetCountFactor: boolean
  dateOrder: DateOrder
}

export type ImportQuestion = keyof ImportAnswers

/** All that a file says before the trainee has answered anything. */
export type ImportSource = DateOrderEvidence & {
  fileName: string
  table: Omit<Table, 'rows'>
  layout: ColumnLayout
  rows: SourceRow[]
  exercises: Exercise[]
  /** The answers that the file leaves open. Their defaults are only suggestions. */
  questions: ImportQuestion[]
  defaultAnswers: ImportAnswers
}

export type ImportFile = { fileName: string; sizeBytes: number; readText: () => Promise<string> }

/** Joins the parts of a name until the weight column no longer holds shifted text. */
const joinUnquotedName = (row: CsvRow, table: Table, layout: ColumnLayout): CsvRow => {
  const { exerciseIndex, weightIndexes } = layout
  if (exerciseIndex === null || row.cells.length <= (table.headerLength ?? Infinity)) return row
  if (!weightIndexes.some(index => /[a-z]{2}/i.test(getCell(row, index)))) return row
  const cells = row.cells.slice(0, table.columns.length)
  cells.splice(exerciseIndex, 2, cells.slice(exerciseIndex, exerciseIndex + 2).join())
  return joinUnquotedName({ ...row, cells }, table, layout)
}

const resolveRows = async (
  table: Table,
  layout: ColumnLayout,
  onProgress: ProgressListener
): Promise<Pick<ImportSource, 'rows' | 'exercises'>> => {
  const exercisesByKey = new Map<string, Exercise>()
  const describeName = memoizeByText(name => ({ words: normalizeLabel(name) || name, match: matchExerciseName(name) }))
  const resolveExercise = (name: string, row: CsvRow): Exercise => {
    const { words, match } = describeName(name)
    const isWeighted =
      match !== 'none' && layout.weightIndexes.some(index => parseFloat(getCell(row, index).replace(',', '.')) > 0)
    const key = isWeighted ? `${words} +weight` : words
    const exercise = exercisesByKey.get(key) ?? {
      key,
      name,
      isWeighted,
      match: isWeighted ? 'possible' : match,
      rowCount: 0,
    }
    exercise.rowCount += 1
    exercisesByKey.set(key, exercise)
    return exercise
  }

  const rows: SourceRow[] = []
  await visitItems(table.rows, onProgress, fileRow => {
    const row = layout.format.hasUnquotedNames ? joinUnquotedName(fileRow, table, layout) : fileRow
    const previousRow = rows.at(-1)
    // A log may write a date or a name only on its first row. A totals row has no name or set number, and inherits none.
    const hasSetOrder = getCell(row, layout.setOrderIndex) !== ''
    const name = getCell(row, layout.exerciseIndex) || (hasSetOrder && previousRow?.exercise?.name) || ''
    const dateCell = getCell(row, table.dateColumn.index) || ((name || hasSetOrder) && previousRow?.dateCell) || ''
    const exercise = name === '' ? null : resolveExercise(name, row)
    rows.push({ rowNumber: row.rowNumber, cells: row.cells, dateCell, exercise })
  })
  return { rows, exercises: [...exercisesByKey.values()] }
}

/** True beside a column such as "Sit-ups", which may be a total, or when "Sets" counts 1, 2 down the rows of a day. */
const isSetCountUnclear = (rows: SourceRow[], { columns }: Table, layout: ColumnLayout): boolean =>
  layout.repColumns.some(({ index, movement }) => {
    const setCountIndex = layout.setCountIndexes.get(index)
    if (setCountIndex === undefined) return false
    if (columns[setCountIndex]?.movement !== movement) return true
    const sitUpRows = rows.filter(row => row.exercise?.match !== 'none' && Number(getCell(row, setCountIndex)) > 0)
    const getSetCount = (row: SourceRow): number => Number(getCell(row, setCountIndex))
    const successorCount = sitUpRows.filter((row, rowIndex) => {
      const previous = sitUpRows[rowIndex - 1]
      const isSameGroup = previous?.dateCell === row.dateCell && previous.exercise === row.exercise
      return isSameGroup && getSetCount(row) === getSetCount(previous) + 1
    }).length
    return 2 * successorCount > sitUpRows.filter(row => getSetCount(row) > 1).length
  })

/** Reads `file` once. Rejects with an `ImportRefusal` when no answer could make it importable. */
export const readImportSource = async (file: ImportFile, onProgress?: ProgressListener): Promise<ImportSource> => {
  assertImportableFile(file)
  const table = findTable(await parseCsvRows(await file.readText(), scaleProgress(onProgress, 0, 0.7)))
  const layout = findColumnLayout(table, file.fileName)
  const { rows, exercises } = await resolveRows(table, layout, scaleProgress(onProgress, 0.7, 1))
  const evidence = inferDateOrders([...new Set(rows.map(({ dateCell }) => dateCell))])

  const listExerciseKeys = (match: SitUpMatch): string[] =>
    exercises.filter(exercise => exercise.match === match).map(({ key }) => key)
  const [certainKeys, possibleKeys] = [listExerciseKeys('certain'), listExerciseKeys('possible')]
  const isOpen: Record<ImportQuestion, boolean> = {
    exerciseKeys: possibleKeys.length > 0,
    repColumnIndexes: layout.repColumnMatch === 'possible',
    isSetCountFactor: isSetCountUnclear(rows, table, layout),
    dateOrder: evidence.dateOrders.length > 1,
  }
  const { rows: tableRows, ...tableDescription } = table
  return {
    ...evidence,
    fileName: file.fileName,
    table: tableDescription,
    layout,
    rows,
    exercises,
    questions: (Object.keys(isOpen) as ImportQuestion[]).filter(question => isOpen[question]),
    defaultAnswers: {
      exerciseKeys: certainKeys.length > 0 ? certainKeys : possibleKeys,
      repColumnIndexes: layout.repColumns.map(({ index }) => index),
      isSetCountFactor: true,
      dateOrder: evidence.dateOrders[0],
    },
  }
}

/** False when every exercise or column has another name. The trainee can still select one. */
export const mayHoldSitUps = ({ layout, exercises }: ImportSource): boolean =>
  layout.exerciseIndex === null ? layout.repColumnMatch !== 'none' : exercises.some(({ match }) => match !== 'none')
