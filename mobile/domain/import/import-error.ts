export const MAX_IMPORT_MEGABYTES = 50
export const MAX_IMPORT_ROWS = 500_000

export type ImportErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'archiveFile'
  | 'workbookFile'
  | 'jsonFile'
  | 'binaryFile'
  | 'wrongEncoding'
  | 'emptyFile'
  | 'unclosedQuote'
  | 'headerOnly'
  | 'noDates'
  | 'noYear'
  | 'multipleTables'
  | 'noCounts'

/** A file that no answer can make readable. */
export class ImportError extends Error {
  override readonly name = 'ImportError'
  readonly code: ImportErrorCode
  readonly rowNumber: number | undefined

  constructor(code: ImportErrorCode, rowNumber?: number) {
    super(`import file was rejected with "${code}"${rowNumber === undefined ? '' : ` at row ${rowNumber}`}`)
    this.code = code
    this.rowNumber = rowNumber
  }
}

const UNSUPPORTED_EXTENSIONS: [ImportErrorCode, RegExp][] = [
  ['archiveFile', /\.zip$/i],
  ['workbookFile', /\.(xlsx?|xlsm|ods|numbers)$/i],
  ['jsonFile', /\.json$/i],
  ['binaryFile', /\.(pdf|docx?|jpe?g|png|heic|mp4|mov|db|sqlite|fitnotes)$/i],
]

/** Throws for an unsupported `fileName` or `sizeBytes`, so that such a file is never read. */
export const assertImportableFile = ({ fileName, sizeBytes }: { fileName: string; sizeBytes: number }): void => {
  const code = UNSUPPORTED_EXTENSIONS.find(([, pattern]) => pattern.test(fileName))?.[0]
  if (code) throw new ImportError(code)
  if (sizeBytes > MAX_IMPORT_MEGABYTES * 1_000_000) throw new ImportError('tooLarge')
}
