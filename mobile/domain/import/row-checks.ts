import { sumValues } from '../arrays'
import type { ColumnLayout } from './column-layout'
import { getCell } from './csv-rows'
import { parseRepsCell } from './reps-cell'
import type { SourceRow } from './source-rows'
import type { Table } from './table'

const TOTAL_SAMPLE_ROW_COUNT = 500

/** True beside a column such as "Sit-ups", which may be a total, or when "Sets" counts 1, 2 down the rows of a day. */
export const isSetCountAmbiguous = (rows: SourceRow[], { columns }: Table, layout: ColumnLayout): boolean =>
  layout.repColumns.some(({ index, movement }) => {
    const setCountIndex = layout.setCountIndexes.get(index)
    if (setCountIndex === undefined) return false
    if (columns[setCountIndex]?.movement !== movement) return true
    const getSetCount = (row: SourceRow): number => Number(getCell(row, setCountIndex))
    const sitUpRows = rows.filter(row => row.exercise?.match !== 'none' && getSetCount(row) > 0)
    const successorCount = sitUpRows.filter((row, rowIndex) => {
      const previous = sitUpRows[rowIndex - 1]
      const isSameGroup = previous?.dateCell === row.dateCell && previous.exercise === row.exercise
      return isSameGroup && getSetCount(row) === getSetCount(previous) + 1
    }).length
    return 2 * successorCount > sitUpRows.filter(row => getSetCount(row) > 1).length
  })

/** The share of rows whose total is the sum of their sets, or null when no row has both. */
export const getMatchingTotalShare = (rows: SourceRow[], { repColumns, totalIndex }: ColumnLayout): number | null => {
  const sumCells = (row: SourceRow, indexes: (number | null)[]): number =>
    sumValues(indexes.flatMap(index => parseRepsCell(getCell(row, index)) ?? []))
  const setIndexes = repColumns.map(({ index }) => index)
  const sums = rows
    .filter(row => row.exercise?.match !== 'none' && getCell(row, totalIndex) !== '')
    .slice(0, TOTAL_SAMPLE_ROW_COUNT)
    .map(row => ({ setSum: sumCells(row, setIndexes), total: sumCells(row, [totalIndex]) }))
    .filter(({ setSum, total }) => setSum > 0 && total > 0)
  return sums.length > 0 ? sums.filter(({ setSum, total }) => setSum === total).length / sums.length : null
}
