import { AppError, getErrorCode, type ErrorCode } from '@/mobile/domain/app-error'

// expo-sqlite reports SQLite's result only as text.
const ERROR_PATTERNS: [ErrorCode, RegExp][] = [
  ['storageFull', /disk is full/i],
  ['databaseCorrupt', /malformed|not a database|unsupported file format|no such (table|column)/i],
]

export const throwStorageError = (cause: unknown): never => {
  const code = ERROR_PATTERNS.find(([, pattern]) => pattern.test(String(cause)))?.[0] ?? 'storageFailed'
  throw new AppError(code, `SQLite call failed with "${code}"`, { cause })
}

export const isCorruptionError = (error: unknown): boolean => getErrorCode(error) === 'databaseCorrupt'

/** A rejection handler that turns `databaseCorrupt` into null, and rethrows any other error. */
export const ignoreCorruption = (error: unknown): null => {
  if (!isCorruptionError(error)) throw error
  return null
}
