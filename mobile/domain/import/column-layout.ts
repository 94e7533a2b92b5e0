import { findBestItem, groupItems } from './collections'
import { detectFileFormat, type FileFormat } from './file-formats'
import { ImportError } from './import-error'
import { parseRepsCell } from './reps-cell'
import { isNamedDateColumn, type Column, type Table } from './table'
import {
  isAmbiguousHeading,
  isPersonHeading,
  isTotalLabel,
  matchExerciseName,
  matchTitle,
  normalizeLabel,
  type ColumnRole,
  type SitUpMatch,
} from './vocabulary'

/** An index is null when the file has no such column. */
export type ColumnLayout = {
  format: FileFormat
  /** Every column that the trainee can select as reps. */
  countColumns: Column[]
  /** The columns that hold sit-ups if `repColumnMatch` is `certain`, and a suggestion if it is `possible`. */
  repColumns: Column[]
  repColumnMatch: SitUpMatch
  /** For each column of reps per set, the column that holds its number of sets. */
  setCountIndexes: Map<number, number>
  /** A total beside the set columns. It may be their sum or a running total. */
  totalIndex: number | null
  exerciseIndex: number | null
  /** A column of a spreadsheet that names more than one person. */
  personIndex: number | null
  setOrderIndex: number | null
  unitIndex: number | null
  weightIndexes: number[]
  sessionIdIndex: number | null
  sessionStartIndex: number | null
}

type RepColumnChoice = Pick<ColumnLayout, 'repColumns' | 'repColumnMatch'>

/** From the most detailed. A total beside sets repeats their sum, or is a running total. */
const REP_ROLES: ColumnRole[] = ['setReps', 'reps', 'count', 'total']

const filterByRole = (columns: Column[], role: ColumnRole): Column[] => columns.filter(column => column.role === role)

/** `columns` all have the same movement, or none. */
const chooseByRole = (columns: Column[]): RepColumnChoice => {
  const repColumns = REP_ROLES.map(role => filterByRole(columns, role)).find(({ length }) => length > 0) ?? []
  const isCertain =
    repColumns[0]?.role === 'setReps' ? filterByRole(columns, 'reps').length === 0 : repColumns.length === 1
  return { repColumns, repColumnMatch: isCertain ? 'certain' : 'possible' }
}

const chooseSitUpColumns = (sitUpColumns: Column[], unnamedChoice: RepColumnChoice): RepColumnChoice => {
  // In "Set 1, Set 2, Total sit-ups", the total names the exercise of the other columns.
  const hasDetail = unnamedChoice.repColumns.some(({ role }) => role === 'setReps' || role === 'reps')
  if (hasDetail && sitUpColumns.every(({ role }) => role === 'total')) return unnamedChoice
  const choices = [...groupItems(sitUpColumns, ({ movement }) => movement).values()].map(chooseByRole)
  return {
    repColumns: sitUpColumns.filter(column => choices.some(({ repColumns }) => repColumns.includes(column))),
    repColumnMatch: choices.every(({ repColumnMatch }) => repColumnMatch === 'certain') ? 'certain' : 'possible',
  }
}

const hasCounts = ({ sampleCells }: Column): boolean => sampleCells.some(cell => parseRepsCell(cell)?.length)

const isMostlyCounts = ({ sampleCells }: Column): boolean =>
  2 * sampleCells.filter(cell => parseRepsCell(cell)).length > sampleCells.filter(cell => /\d/.test(cell)).length

/** For a table in which no heading or cell names plain sit-ups: `title` or the trainee has to. */
const chooseByTitle = (title: string, countColumns: Column[], unnamedChoice: RepColumnChoice): RepColumnChoice => {
  const ambiguousColumns = countColumns.filter(({ heading }) => isAmbiguousHeading(heading))
  if (ambiguousColumns.length > 0) return { repColumns: ambiguousColumns, repColumnMatch: 'possible' }

  const blankColumns = countColumns.filter(({ heading }) => heading === '')
  const choice: RepColumnChoice =
    unnamedChoice.repColumns.length > 0
      ? unnamedChoice
      : { repColumns: blankColumns, repColumnMatch: blankColumns.length === 1 ? 'certain' : 'possible' }
  const titleMatch = matchTitle(title)
  const hasOtherExercise = countColumns.some(({ heading, movement }) => movement || matchTitle(heading) === 'none')
  if (titleMatch === 'certain' && !hasOtherExercise) return choice
  return titleMatch === 'possible' && !hasOtherExercise && choice.repColumns.some(isMostlyCounts)
    ? { ...choice, repColumnMatch: 'possible' }
    : { repColumns: [], repColumnMatch: 'none' }
}

const findExerciseColumn = (columns: Column[]): Column | undefined => {
  const textColumns = columns.filter(
    ({ role, sampleCells }) => role !== 'notes' && sampleCells.some(cell => parseRepsCell(cell) === null)
  )
  const findSitUpNames = (candidates: Column[]): Column | undefined =>
    findBestItem(candidates, ({ sampleCells }) => sampleCells.filter(cell => matchExerciseName(cell) !== 'none').length)
  const namedColumns = filterByRole(textColumns, 'exercise')
  if (namedColumns.length > 0) return findSitUpNames(namedColumns) ?? namedColumns[0]
  return findSitUpNames(textColumns.filter(column => !hasCounts(column))) ?? filterByRole(textColumns, 'activity')[0]
}

const hasSeveralPeople = ({ heading, sampleCells }: Column): boolean =>
  isPersonHeading(heading) &&
  new Set(sampleCells.filter(cell => cell !== heading && !isTotalLabel(cell)).map(normalizeLabel)).size > 1

const mapSetCountColumns = (columns: Column[]): Map<number, number> => {
  const repColumns = filterByRole(columns, 'reps').concat(filterByRole(columns, 'count'))
  return new Map(
    filterByRole(columns, 'setCount').flatMap(({ index, movement }) => {
      const ownColumns = repColumns.filter(column => column.movement === movement)
      return (ownColumns.length > 0 ? ownColumns : repColumns).map(column => [column.index, index] as const)
    })
  )
}

/** A second column of dates or exercises between the rep columns would apply to only some of them. */
const assertSingleTable = (keyColumns: Column[], repColumns: Column[]): void => {
  const isBetweenRepColumns = (column: Column): boolean =>
    repColumns.some(({ index }) => index < column.index) && repColumns.some(({ index }) => index > column.index)
  if (keyColumns.length > 1 && keyColumns.some(isBetweenRepColumns)) throw new ImportError('multipleTables')
}

const findTotalColumn = (columns: Column[], [firstRepColumn]: Column[]): Column | undefined =>
  firstRepColumn?.role === 'setReps'
    ? filterByRole(columns, 'total').find(
        ({ movement }) => !firstRepColumn.movement || movement === firstRepColumn.movement
      )
    : undefined

/** Assigns each column its part. Throws an `ImportError` when no column can hold reps. */
export const findColumnLayout = (table: Table, fileName: string): ColumnLayout => {
  const columns = table.columns.filter(column => column !== table.dateColumn)
  const hasRepRole = ({ role }: Column): boolean => role !== null && REP_ROLES.includes(role)
  const countColumns = columns.filter(column => hasRepRole(column) || (column.role === null && hasCounts(column)))
  if (countColumns.length === 0) throw new ImportError('noCounts')

  const sitUpColumns = countColumns.filter(column => column.movement && hasRepRole(column))
  const exerciseColumn = sitUpColumns.length === 0 ? findExerciseColumn(columns) : undefined
  const unnamedChoice = chooseByRole(countColumns.filter(({ movement }) => !movement))
  const chooseRepColumns = (): RepColumnChoice => {
    if (sitUpColumns.length > 0) return chooseSitUpColumns(sitUpColumns, unnamedChoice)
    const title = `${fileName} ${table.title} ${table.dateColumn.heading}`
    return exerciseColumn ? unnamedChoice : chooseByTitle(title, countColumns, unnamedChoice)
  }
  const choice = chooseRepColumns()
  assertSingleTable(table.columns.filter(isNamedDateColumn), exerciseColumn ? choice.repColumns : countColumns)
  assertSingleTable(filterByRole(columns, 'exercise'), choice.repColumns)

  const headings = table.columns.map(({ heading }) => normalizeLabel(heading))
  const repCells = (choice.repColumns.length > 0 ? choice.repColumns : countColumns).flatMap(
    ({ sampleCells }) => sampleCells
  )
  const format = detectFileFormat({ headings, roles: columns.map(({ role }) => role), repCells, fileName })
  const personColumn =
    format.name === 'spreadsheet' ? columns.find(column => column !== exerciseColumn && hasSeveralPeople(column)) : null
  const findHeadingIndex = (heading: string | undefined): number | null =>
    table.columns.find(({ index }) => headings[index] === heading)?.index ?? null
  return {
    ...(format.holdsOnlySitUps ? unnamedChoice : choice),
    format,
    countColumns,
    setCountIndexes: mapSetCountColumns(columns),
    totalIndex: findTotalColumn(columns, choice.repColumns)?.index ?? null,
    exerciseIndex: exerciseColumn?.index ?? null,
    personIndex: personColumn?.index ?? null,
    setOrderIndex: filterByRole(columns, 'setOrder')[0]?.index ?? null,
    unitIndex: filterByRole(columns, 'unit')[0]?.index ?? null,
    weightIndexes: filterByRole(columns, 'weight').map(({ index }) => index),
    sessionIdIndex: findHeadingIndex(format.sessionHeadings?.id),
    sessionStartIndex: findHeadingIndex(format.sessionHeadings?.start),
  }
}
