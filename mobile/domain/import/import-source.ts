import { findColumnLayout, type ColumnLayout } from './column-layout'
import { parseCsvRows } from './csv-rows'
import { inferDateOrders, type DateOrder, type DateOrderEvidence } from './date-cell'
import { assertImportableFile } from './import-error'
import { scaleProgress, type ProgressListener } from './progress'
import { getMatchingTotalShare, isSetCountAmbiguous } from './row-checks'
import { resolveRows, type Exercise, type SourceRow } from './source-rows'
import { findTable, type Table } from './table'
import type { SitUpMatch } from './vocabulary'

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
  /** The column that sums a row's sets. It gives the reps of a row whose set cells are empty. */
  rowSumIndex: number | null
  /** The answers that the file leaves open. Their defaults are only suggestions. */
  questions: ImportQuestion[]
  defaultAnswers: ImportAnswers
}

export type ImportFile = { fileName: string; sizeBytes: number; readText: () => Promise<string> }

const selectQuestions = (isSelected: Record<ImportQuestion, boolean>): ImportQuestion[] =>
  (Object.keys(isSelected) as ImportQuestion[]).filter(question => isSelected[question])

/** Reads `file` once. Rejects with an `ImportError` when no answer could make it importable. */
export const readImportSource = async (file: ImportFile, onProgress?: ProgressListener): Promise<ImportSource> => {
  assertImportableFile(file)
  const table = findTable(await parseCsvRows(await file.readText(), scaleProgress(onProgress, 0, 0.7)))
  const layout = findColumnLayout(table, file.fileName)
  const { rows, exercises } = await resolveRows(table, layout, scaleProgress(onProgress, 0.7, 1))
  const evidence = inferDateOrders([...new Set(rows.map(({ dateCell }) => dateCell))])

  const listExerciseKeys = (match: SitUpMatch): string[] =>
    exercises.filter(exercise => exercise.match === match).map(({ key }) => key)
  const [certainKeys, possibleKeys] = [listExerciseKeys('certain'), listExerciseKeys('possible')]
  const matchingTotalShare = getMatchingTotalShare(rows, layout)
  const questions = selectQuestions({
    exerciseKeys: possibleKeys.length > 0,
    repColumnIndexes: layout.repColumnMatch === 'possible' || matchingTotalShare === 0,
    isSetCountFactor: isSetCountAmbiguous(rows, table, layout),
    dateOrder: evidence.dateOrders.length > 1,
  })
  const { rows: tableRows, ...tableDescription } = table
  return {
    ...evidence,
    fileName: file.fileName,
    table: tableDescription,
    layout,
    rows,
    exercises,
    rowSumIndex: (matchingTotalShare ?? 1) > 0.5 ? layout.totalIndex : null,
    questions,
    defaultAnswers: {
      exerciseKeys: certainKeys.length > 0 || layout.personIndex !== null ? certainKeys : possibleKeys,
      repColumnIndexes: layout.repColumns.map(({ index }) => index),
      isSetCountFactor: true,
      dateOrder: evidence.dateOrders[0],
    },
  }
}

/** False when every exercise or column has another name. The trainee can still select one. */
export const mayHoldSitUps = ({ layout, exercises }: ImportSource): boolean =>
  layout.exerciseIndex === null ? layout.repColumnMatch !== 'none' : exercises.some(({ match }) => match !== 'none')

/** The answers that affect the result, whether or not the file left them open. */
export const listEditableQuestions = (source: ImportSource, answers: ImportAnswers): ImportQuestion[] =>
  selectQuestions({
    exerciseKeys: source.exercises.length > 0,
    repColumnIndexes: true,
    isSetCountFactor: answers.repColumnIndexes.some(index => source.layout.setCountIndexes.has(index)),
    dateOrder: source.dateOrders.length > 1,
  })
