import { findBestItem } from './collections'
import { countKnownHeadings, getCell, HEADER_SEARCH_ROW_COUNT, type CsvRow } from './csv-rows'
import { isDateCell, isDateWithoutYear, isNumberList } from './date-cell'
import { ImportError } from './import-error'
import { parseRepsCell } from './reps-cell'
import { classifyLabel, matchTitle, normalizeLabel, type LabelMeaning } from './vocabulary'

export type Column = LabelMeaning & {
  index: number
  /** Empty when the file has none for this column. */
  heading: string
  /** Distinct, non-empty values from rows spread over the file. */
  sampleCells: string[]
}

export type Table = {
  /** The text above the header. */
  title: string
  columns: Column[]
  /** The number of cells in the header, or null without a header. */
  headerLength: number | null
  dateColumn: Column
  rows: CsvRow[]
  /** The file has a column for each date, so each `rowNumber` is a column number. */
  isTransposed: boolean
}

const SAMPLE_ROW_COUNT = 2000
const DATE_SAMPLE_COUNT = 30
const MAX_COLUMN_COUNT = 500

const listNonEmptyCells = ({ cells }: CsvRow): string[] =>
  cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => cell.trim())
    .filter(Boolean)

const isUnambiguousDate = (cell: string): boolean => !isNumberList(cell) && isDateCell(cell)

type LeadingRow = CsvRow & { hasDate: boolean }

/** The rows that are searched for the header. Parsing dates is slow, so each row is tested once. */
const listLeadingRows = (rows: CsvRow[]): LeadingRow[] =>
  rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => ({ ...row, hasDate: listNonEmptyCells(row).some(isUnambiguousDate) }))

/** The index of a row of dates that has only rows without dates below it, or -1. */
const findDateRowIndex = (leadingRows: LeadingRow[]): number => {
  const index = leadingRows.findLastIndex(({ hasDate }) => hasDate)
  const row = leadingRows[index]
  if (!row || index === leadingRows.length - 1) return -1
  const cells = listNonEmptyCells(row)
  const dateCount = cells.filter(isUnambiguousDate).length
  return dateCount >= 2 && dateCount >= cells.length / 2 ? index : -1
}

const getMaxLength = (rows: CsvRow[]): number => Math.max(0, ...rows.map(({ cells }) => cells.length))

const transposeRows = (rows: CsvRow[]): CsvRow[] =>
  Array.from({ length: getMaxLength(rows) }, (_, index) => ({
    rowNumber: index + 1,
    cells: rows.map(row => getCell(row, index)),
  })).filter(({ cells }) => cells.some(Boolean))

/** The row with the most known headings, else the fullest row above the first date, else -1. */
const findHeaderIndex = (leadingRows: LeadingRow[]): number => {
  const firstDateIndex = leadingRows.findIndex(({ hasDate }) => hasDate)
  const rowsAboveDates = leadingRows.slice(0, Math.max(0, firstDateIndex)).reverse()
  const undatedRows = leadingRows.filter(({ hasDate }) => !hasDate)
  const header =
    findBestItem(undatedRows, row => countKnownHeadings(row.cells) - 1) ??
    findBestItem(rowsAboveDates, row => listNonEmptyCells(row).length) ??
    undatedRows.find(row => listNonEmptyCells(row).some(cell => classifyLabel(cell).role === 'date'))
  return header ? leadingRows.indexOf(header) : -1
}

/** Prefixes a repeated heading with its group in the row above, which a merged cell names only in its first column. */
const qualifyHeadings = (header: CsvRow, groupRow: CsvRow | undefined): string[] => {
  const headings = header.cells.slice(0, MAX_COLUMN_COUNT).map(cell => cell.trim())
  let group = ''
  return headings.map((heading, index) => {
    group = (groupRow && getCell(groupRow, index)) || group
    const isRepeated = heading !== '' && headings.indexOf(heading) !== headings.lastIndexOf(heading)
    return isRepeated ? `${group} ${heading}`.trim() : heading
  })
}

const createColumns = (headings: string[], rows: CsvRow[]): Column[] => {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT)
  const sampleRows = rows.filter((_, index) => index < HEADER_SEARCH_ROW_COUNT || index % stride === 0)
  const length = Math.min(MAX_COLUMN_COUNT, Math.max(headings.length, getMaxLength(sampleRows)))
  return Array.from({ length }, (_, index) => {
    const heading = headings[index] ?? ''
    const sampleCells = [...new Set(sampleRows.map(row => getCell(row, index)))].filter(Boolean)
    const { role, movement } = classifyLabel(heading)
    const listsSets = role === 'setCount' && sampleCells.some(cell => (parseRepsCell(cell)?.length ?? 0) > 1)
    return { role: listsSets ? 'reps' : role, movement, index, heading, sampleCells }
  })
}

const countSampleCells = ({ sampleCells }: Column, predicate: (cell: string) => boolean): number =>
  sampleCells.slice(0, DATE_SAMPLE_COUNT).filter(predicate).length

export const isNamedDateColumn = (column: Column): boolean =>
  column.role === 'date' && countSampleCells(column, isDateCell) > 0

const findDateColumn = (columns: Column[]): Column => {
  // Sets such as "12/10/10" look like dates. A first column headed "Sit-ups" has the table's title as its heading.
  const otherColumns = columns.filter(({ role, index }) => role !== 'notes' && (role !== 'reps' || index === 0))
  const isMostlyDates = (column: Column): boolean =>
    2 * countSampleCells(column, isUnambiguousDate) >= Math.max(1, countSampleCells(column, Boolean))
  const dateColumn = columns.find(isNamedDateColumn) ?? otherColumns.find(isMostlyDates)
  if (dateColumn) return dateColumn
  const lacksYear = otherColumns.some(column => countSampleCells(column, isDateWithoutYear) > 0)
  throw new ImportError(lacksYear ? 'noYear' : 'noDates')
}

/** A header may repeat, as it does for each month. With other headings or another exercise's title, it starts a table. */
const assertSingleHeader = (header: CsvRow, rows: CsvRow[], dateColumn: Column): void => {
  const getWords = (row: CsvRow): string => listNonEmptyCells(row).map(normalizeLabel).join()
  const dateHeading = getCell(header, dateColumn.index)
  const hasSecondTable = rows.some((row, index) => {
    if (dateHeading === '' || getCell(row, dateColumn.index) !== dateHeading) return false
    const [title = '', ...otherCells] = listNonEmptyCells(rows[index - 1] ?? header)
    return getWords(row) !== getWords(header) || (otherCells.length === 0 && matchTitle(title) === 'none')
  })
  if (hasSecondTable) throw new ImportError('multipleTables')
}

/** Locates the header and the dates among `fileRows`. Throws an `ImportError` unless they hold one dated table. */
export const findTable = (fileRows: CsvRow[]): Table => {
  if (fileRows.length === 0) throw new ImportError('emptyFile')
  const leadingFileRows = listLeadingRows(fileRows)
  const dateRowIndex = findDateRowIndex(leadingFileRows)
  const isTransposed = dateRowIndex >= 0
  const allRows = isTransposed ? transposeRows(fileRows.slice(dateRowIndex, MAX_COLUMN_COUNT)) : fileRows

  const headerIndex = findHeaderIndex(isTransposed ? listLeadingRows(allRows) : leadingFileRows)
  const header = allRows[headerIndex]
  const rows = allRows.slice(headerIndex + 1)
  if (rows.length === 0) throw new ImportError('headerOnly')

  const columns = createColumns(header ? qualifyHeadings(header, allRows[headerIndex - 1]) : [], rows)
  const dateColumn = findDateColumn(columns)
  if (header) assertSingleHeader(header, rows, dateColumn)
  const titleRows = fileRows.slice(0, Math.max(0, isTransposed ? dateRowIndex : headerIndex))
  return {
    title: titleRows.flatMap(listNonEmptyCells).join(' '),
    columns,
    // A row of one cell is a title over a table that has no header.
    headerLength: header && header.cells.length > 1 ? header.cells.length : null,
    dateColumn,
    rows,
    isTransposed,
  }
}
