import Papa from 'papaparse'

import { findBestItem } from './collections'
import { ImportError, MAX_IMPORT_ROWS } from './import-error'
import type { ProgressListener } from './progress'
import { classifyLabel } from './vocabulary'

/** `rowNumber` counts from 1 and includes empty rows, as a spreadsheet does. */
export type CsvRow = { rowNumber: number; cells: string[] }

/** The header is one of this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 50
const HEADER_SEARCH_COLUMN_COUNT = 100
/** A spreadsheet can pad a file with empty rows, up to its limit of 1,048,576. */
const MAX_LINE_COUNT = 1_100_000
const CHUNK_LENGTH = 128 * 1024

/** Empty for a column that the row or the file lacks. */
export const getCell = ({ cells }: CsvRow, columnIndex: number | null): string =>
  columnIndex === null ? '' : (cells[columnIndex]?.trim() ?? '')

export const countKnownHeadings = (cells: readonly string[]): number =>
  cells.slice(0, HEADER_SEARCH_COLUMN_COUNT).filter(cell => !/^\s*-?\d/.test(cell) && classifyLabel(cell).role).length

/** Papa guesses from the header alone, if there is one: titles and uneven rows mislead its guess from the whole file. */
const guessDelimiter = (text: string): string | undefined => {
  const lines = text.slice(0, CHUNK_LENGTH).split('\n', HEADER_SEARCH_ROW_COUNT)
  const results = lines.map(line => Papa.parse<string[]>(line)).filter(({ errors }) => errors.length === 0)
  return findBestItem(results, ({ data }) => countKnownHeadings(data.flat()))?.meta.delimiter
}

/** A stray quote matters only when its cell has consumed the following lines. */
const findUnclosedQuoteIndex = ({ data, errors }: Papa.ParseResult<string[]>): number | undefined =>
  errors.find(
    ({ code, row }) =>
      code === 'MissingQuotes' || (code === 'InvalidQuotes' && data[row ?? 0]?.some(cell => cell.includes('\n')))
  )?.row

/** The rows of `fileText` that are not empty. Rejects with an `ImportError`. */
export const parseCsvRows = (fileText: string, onProgress: ProgressListener): Promise<CsvRow[]> =>
  new Promise((resolve, reject) => {
    // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
    if (/\0[^\0]\0/.test(fileText.slice(0, CHUNK_LENGTH))) throw new ImportError('wrongEncoding')
    // Papa accepts one kind of line end in a file, and no space before an opening quote.
    const text = fileText.replace(/\r\n?/g, '\n').replace(/([,;]) "/g, '$1"')
    const rows: CsvRow[] = []
    let rowCount = 0

    const appendChunk = async (chunk: Papa.ParseResult<string[]>): Promise<void> => {
      const quoteIndex = findUnclosedQuoteIndex(chunk)
      if (quoteIndex !== undefined) throw new ImportError('unclosedQuote', rowCount + quoteIndex + 1)
      for (const cells of chunk.data) {
        rowCount += 1
        if (cells.some(cell => cell.trim() !== '')) rows.push({ rowNumber: rowCount, cells })
      }
      if (rows.length > MAX_IMPORT_ROWS || rowCount > MAX_LINE_COUNT) throw new ImportError('tooManyRows')
      await onProgress(chunk.meta.cursor / Math.max(1, text.length))
    }

    Papa.parse<string[]>(text, {
      delimiter: guessDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause()
        appendChunk(chunk).then(parser.resume).catch(reject)
      },
      complete: () => resolve(rows),
    })
  })
